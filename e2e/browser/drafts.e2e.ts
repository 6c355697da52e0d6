import { AxeBuilder } from '@axe-core/playwright';
import { button, expect, field, tab, test, text } from '../support/browser';
import { change } from '../support/caller';
import { fill, radio, record, rows, save, setTime } from '../support/care';

const time = '2024-03-06T10:00:00Z';
const OTHER_VERSION = 'Meanwhile, this was changed to:';

const stored = (entity, payload) => change(entity, payload, { updatedAt: '2024-03-05T10:00:00.000Z' });

/** Another caregiver's edit. */
async function editElsewhere(owner, entry, fields) {
  entry.updatedAt = new Date(Date.parse(entry.updatedAt) + 1000).toISOString();
  Object.assign(entry.payload, fields);
  await owner.store([entry]);
}

async function openFromMore(page, name) {
  await tab(page, 'More').click();
  await button(page, new RegExp(`^${name}`)).click();
}

test('a draft holds only what was touched, and shows both versions of a field that changed since', async ({
  openPhone,
  owner,
}) => {
  const milestone = stored('milestone', { babyId: owner.babyId, title: 'Snow', date: '2024-03-05' });
  await owner.store([milestone]);
  const page = await openPhone({ email: owner.email, time, path: `/milestones/${milestone.id}` });
  await button(page, 'Edit').click();
  await fill(page, { Title: 'Big snow' });
  await button(page, 'Back').click();
  await editElsewhere(owner, milestone, { note: 'On the balcony' });
  await expect(text(page, 'On the balcony')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(field(page, 'Title')).toHaveValue('Big snow');
  await expect(field(page, 'Note')).toHaveValue('On the balcony');
  await fill(page, { Note: 'On the balcony, at noon' });
  await expect(text(page, OTHER_VERSION)).toBeHidden();

  await editElsewhere(owner, milestone, { title: 'Sleet', note: 'She ate some' });
  await expect(text(page, OTHER_VERSION)).toHaveCount(2);
  await expect(text(page, 'She ate some')).toBeVisible();
  await expect(field(page, 'Title')).toBeInViewport({ ratio: 1 });
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Keep both').click();
  await button(page, 'Keep mine').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('milestone'))
    .toMatchObject([{ title: 'Big snow', note: 'She ate some\n\nOn the balcony, at noon' }]);
});

test('every other form shows both versions too, and follows what was not touched', async ({
  openPhone,
  owner,
}) => {
  const [familyId, babyId] = [owner.family.id, owner.babyId];
  const feed = stored('record', { babyId, type: 'formula', time, ml: 90 });
  const diary = stored('diary', { familyId, babyId, date: time, text: 'Park' });
  const memo = stored('memo', { familyId, text: 'Wipes', done: false });
  const ledger = stored('ledger', {
    familyId,
    kind: 'expense',
    amount: 5,
    category: 'food',
    date: '2024-03-05',
  });
  const baby = {
    ...stored('baby', { familyId, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' }),
    id: babyId,
  };
  await owner.store([feed, diary, memo, ledger, baby]);
  const page = await openPhone({ email: owner.email, time });

  for (const [entry, path, label, name, [other, value], alsoChanged] of [
    [feed, 'record', 'Note', 'note', ['Amount', '120'], { ml: 120 }],
    [diary, 'diary', 'Text', 'text', ['Place', 'Rome'], { placeName: 'Rome' }],
    [memo, 'memos', 'Memo', 'text', ['Time', '18:00'], { dueAt: '2024-03-06T18:00:00.000Z' }],
    [ledger, 'ledger', 'Note', 'note', ['Amount', '7.00'], { amount: 7 }],
    [
      baby,
      'settings/babies',
      "Baby's name",
      'name',
      ['Birth date', '2024-01-02'],
      { birthDate: '2024-01-02' },
    ],
  ] as const) {
    await page.goto(`/${path}/edit/${entry.id}`);
    await field(page, label).fill('Mine');
    await editElsewhere(owner, entry, { [name]: 'Theirs', ...alsoChanged });
    await expect(text(page, /^Theirs$/)).toBeVisible();
    await expect(field(page, label)).toHaveValue('Mine');
    await expect(field(page, other)).toHaveValue(value);
    await button(page, 'Use this').click();
    await expect(field(page, label)).toHaveValue('Theirs');
    await expect(text(page, OTHER_VERSION)).toBeHidden();
  }
});

test('saving without answering keeps the other words readable, and a mood of a later release stays', async ({
  openPhone,
  owner,
}) => {
  const fields = { familyId: owner.family.id, babyId: owner.babyId, date: time, mood: 'proud' };
  const diary = stored('diary', { ...fields, text: 'Park' });
  const sendLater = (entry) => owner.send('POST', '/sync', { format: 99, changes: [entry] });
  await sendLater(diary);
  const page = await openPhone({ email: owner.email, time, path: `/diary/edit/${diary.id}` });
  await fill(page, { Text: 'Ducks' });
  await sendLater({ ...diary, updatedAt: '2024-03-05T11:00:00.000Z', payload: { ...fields, text: 'A dog' } });
  await expect(text(page, 'A dog')).toBeVisible();
  await button(page, 'Save').click();
  await expect.poll(() => owner.entries('diary')).toMatchObject([{ text: 'Ducks', mood: 'proud' }]);
  await page.goto('/sync-status');
  await expect(text(page, 'A dog')).toBeVisible();
});

test('a draft without content is dropped, and one from an earlier day names that day', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time });
  await openFromMore(page, 'Ledger');
  await button(page, 'Add entry').click();
  await radio(page, 'Food').click();
  await button(page, 'Back').click();
  await setTime(page, '2024-03-08T10:00:00Z');
  await button(page, 'Add entry').click();
  await expect(field(page, 'Date')).toHaveValue('2024-03-08');
  await expect(radio(page, 'Food')).not.toBeChecked();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await openFromMore(page, 'Diary');
  await button(page, 'Write an entry').last().click();
  await radio(page, 'Happy').click();
  await radio(page, 'Happy').click();
  await button(page, 'Back').click();
  await setTime(page, '2024-03-10T10:00:00Z');
  await button(page, 'Write an entry').last().click();
  await expect(field(page, 'Date')).toHaveValue('2024-03-10');
  await expect(button(page, 'Start over')).toBeHidden();

  await fill(page, { Text: 'Rain' });
  await button(page, 'Back').click();
  await setTime(page, '2024-03-12T10:00:00Z');
  await button(page, 'Write an entry').last().click();
  await expect(text(page, /^This draft is dated Sunday,? 10 March 2024/)).toBeInViewport();
  await button(page, 'Use today').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => owner.entries('diary'))
    .toMatchObject([{ text: 'Rain', date: '2024-03-12T10:00:00.000Z' }]);
});

test('an untouched time follows the clock, and a typed one is the last time that the clock showed it', async ({
  openPhone,
  owner,
}) => {
  const page = await openPhone({ email: owner.email, time: '2024-03-06T02:00:00Z' });
  async function feed(openedAt, savedAt, typed) {
    await setTime(page, `${openedAt}:00Z`);
    await tab(page, 'Home').click();
    await button(page, 'Formula').click();
    await expect(field(page, 'Time')).toHaveValue(openedAt.slice(-5));
    await fill(page, { Amount: '90' });
    await setTime(page, `${savedAt}:00Z`);
    await expect(field(page, 'Time')).toHaveValue(savedAt.slice(-5));
    await fill(page, typed);
    await save(page);
  }
  await feed('2024-03-06T02:00', '2024-03-06T05:00', {});
  await feed('2024-03-06T23:57', '2024-03-07T00:12', { Time: '00:05' });
  await feed('2024-03-07T00:13', '2024-03-07T00:14', { Time: '23:50' });
  await expect
    .poll(async () => (await owner.entries('record')).map((saved) => saved.time.slice(0, 16)).sort())
    .toEqual(['2024-03-06T05:00', '2024-03-06T23:50', '2024-03-07T00:05']);

  // The minute turns between the tap on the field and the first digit.
  await page.goto('/record/new/formula');
  await field(page, 'Time').focus();
  await setTime(page, '2024-03-07T00:15:00Z');
  await page.clock.runFor(2000);
  await page.keyboard.type('0010');
  await expect(field(page, 'Time')).toHaveValue('00:10');
});

test('Undo brings back the draft, Start over can be undone, and Recently deleted keeps the rest', async ({
  openPhone,
  owner,
}) => {
  const [familyId, babyId] = [owner.family.id, owner.babyId];
  const titles = ['Snow', 'Swim'];
  await owner.store([
    stored('diary', { familyId, babyId, date: time, text: 'Park' }),
    record(owner, 'formula', '2024-03-06T08:00:00Z', { ml: 120 }),
    ...titles.map((title) => stored('milestone', { babyId, title, date: '2024-03-05' })),
  ]);
  const [{ id }] = await owner.entries('diary');
  const page = await openPhone({ email: owner.email, time, path: `/diary/edit/${id}` });
  await fill(page, { Text: 'Park, and ducks' });
  await button(page, 'Delete entry').click();
  await button(page, 'Undo').click();
  await expect(text(page, 'Park')).toBeVisible();
  await page.goto(`/diary/edit/${id}`);
  await expect(field(page, 'Text')).toHaveValue('Park, and ducks');
  await button(page, 'Start over').click();
  await expect(field(page, 'Text')).toHaveValue('Park');
  await button(page, 'Undo').click();
  await expect(field(page, 'Text')).toHaveValue('Park, and ducks');
  await button(page, 'Start over').click();
  await expect(button(page, 'Undo')).toBeVisible();

  await page.goto('/timeline');
  await rows(page).click();
  await button(page, 'Delete entry').click();
  await button(page, 'Delete').click();
  await tab(page, 'Milestones').click();
  for (const title of titles) {
    await button(page, new RegExp(`^${title}`)).click();
    await button(page, 'Delete').click();
  }
  await expect(button(page, 'Undo')).toBeVisible();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 1000));
  await button(page, 'Add a milestone').first().click();
  await expect(field(page, 'Title')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();
  await page.clock.resume();
  await button(page, 'Back').click();

  await openFromMore(page, 'Recently deleted');
  const cards = page.getByRole('group');
  await expect(cards).toHaveText([/Swim/, /Snow/, /120 ml/, /Park, and ducks/]);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Delete for good').first().click();
  await button(page, 'Delete').click();
  await expect(cards).toHaveCount(3);
  await button(page, 'Bring back').first().click();
  await expect(cards).toHaveCount(2);
  await expect.poll(() => owner.entries('milestone')).toMatchObject([{ title: 'Snow' }]);
  await button(page, 'Bring back').last().click();
  await expect(field(page, 'Text')).toHaveValue('Park, and ducks');
});

test("a done memo's form promises no notification, and a day's ledger entries keep their order", async ({
  openPhone,
  owner,
}) => {
  const memo = stored('memo', {
    familyId: owner.family.id,
    text: 'Wipes',
    dueAt: '2024-03-07T09:00:00Z',
    done: true,
  });
  await owner.store([memo]);
  const page = await openPhone({ email: owner.email, time, path: `/memos/edit/${memo.id}` });
  await expect(text(page, 'This memo is done, so no notification will come.')).toBeVisible();
  await expect(text(page, 'are notified')).toBeHidden();

  await page.goto('/ledger');
  const amounts = ['1', '2', '3', '4', '5'];
  for (const Amount of amounts) {
    await button(page, 'Add entry').click();
    await fill(page, { Amount });
    await radio(page, 'Food').click();
    await button(page, 'Save').click();
  }
  await expect(button(page, /^Food, Expense/)).toHaveText(
    amounts.reverse().map((amount) => new RegExp(`${amount}\\.00`)),
  );
});
