import { act, screen, waitFor } from '@testing-library/react-native';
import { change, ownerWithBaby } from '../support/caller';
import { storePhoto } from '../support/pictures';
import { go, openPhone, press, server } from './support/phone';

/** Stores drafts as release 0.1.1 did, and reads them as the app does when it starts. */
async function startWith(drafts: Record<string, object>) {
  const { writeValue } = jest.requireActual('@/lib/core/db/key-values');
  const session = jest.requireActual('@/lib/core/session/state').currentSession();
  await session.store.write(async (tx) => {
    for (const [key, draft] of Object.entries(drafts)) await writeValue(tx, `family.draft.${key}`, draft);
  });
  await act(() => jest.requireActual('@/lib/kit/forms/draft-store').loadDrafts(session));
}

test('the drafts that release 0.1.1 stored open in every form', async () => {
  const owner = await ownerWithBaby(server.url);
  const { babyId, family } = owner;
  const snow = { babyId, title: 'Snow', date: '2024-03-01', note: '', photoId: null, sourceKey: null };
  const milestone = change('milestone', { ...snow, note: 'A newer note' });
  await owner.store([milestone]);
  await openPhone({ email: owner.email });

  const id = '018e1349-0000-7000-8000-000000000000';
  const place = { placeName: 'Rome', lat: null, lng: null };
  const memo = { id, familyId: family.id, text: '', dueAt: null, done: false };
  await startWith({
    [`milestone.${milestone.id}`]: {
      ...snow,
      title: 'Big snow',
      id: milestone.id,
      opened: { ...snow, id: milestone.id },
    },
    [`diary.${babyId}`]: {
      id,
      opened: null,
      date: '2024-03-04',
      mood: null,
      subject: 'me',
      text: 'Rain',
      photoIds: [],
      ...place,
    },
    [`record.${babyId}.formula.ml`]: {
      start: { date: '2024-03-04', time: '09:10', source: null },
      note: 'Sleepy',
      values: { ml: { text: '75' } },
    },
    'memo.new': { text: 'Wipes', timed: true, date: '2024-03-09', time: '11:00', opened: memo },
    'ledger.new': { kind: 'income', amount: '12,5', category: null, date: '2024-03-02', note: 'Gift' },
    'baby.new': { name: 'Leo' },
  });

  for (const [path, ...values] of [
    [`/milestones/edit/${milestone.id}`, 'Big snow', 'A newer note'],
    ['/diary/new', 'Rain', 'Rome', '2024-03-04'],
    ['/record/new/formula', '75', 'Sleepy', '2024-03-04', '09:10'],
    ['/memos/new', 'Wipes', '2024-03-09', '11:00'],
    ['/ledger/new', '12,5', 'Gift', '2024-03-02'],
    ['/settings/babies/new', 'Leo'],
  ]) {
    await go(path);
    for (const value of values) expect(await screen.findByDisplayValue(value)).toBeOnTheScreen();
    await press('Back');
  }
});

test("the one photo of an earlier release's milestone draft is shown and saved", async () => {
  const owner = await ownerWithBaby(server.url);
  const photoId = await storePhoto(server.url, owner);
  await openPhone({ email: owner.email });
  await startWith({ [`milestone.new.${owner.babyId}`]: { title: 'Snow', date: '2024-03-01', photoId } });
  await go('/milestones/new');
  await screen.findByRole('button', { name: 'Remove photo' });
  await press('Save');
  await waitFor(async () =>
    expect(await owner.entries('milestone')).toMatchObject([{ photoIds: [photoId] }]),
  );
});
