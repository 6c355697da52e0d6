import { act, screen, waitFor } from '@testing-library/react-native';
import { change, ownerWithBaby } from '../support/caller';
import { fillDisk } from '../support/full-disk';
import { jpeg } from '../support/pictures';
import { File } from './stand-ins/expo-file-system';
import { decoded, ImageManipulator } from './stand-ins/expo-image-manipulator';
import * as picker from './stand-ins/expo-image-picker';
import { opened } from './stand-ins/expo-sqlite';
import { go, openPhone, press, server, type } from './support/phone';

const PATH = '/milestones/from-photos';
const DAYS = ['2024:02:01', '2024:03:02', '2024:05:18'];
const manipulate = ImageManipulator.manipulate.getMockImplementation();
afterEach(() => ImageManipulator.manipulate.mockImplementation(manipulate));

async function openRoll() {
  const owner = await ownerWithBaby(server.url);
  await openPhone({ email: owner.email, path: PATH });
  return owner;
}

/** Has the picker answer with a different picture for each day, and returns their addresses. */
async function offer(days) {
  const pictures = days.map(async (day, index) => ({
    bytes: await jpeg({ width: 100 + index }),
    exif: day ? { DateTimeOriginal: `${day} 23:30:00` } : {},
  }));
  const answer = picker.chosen(...(await Promise.all<{ bytes: Buffer }>(pictures)));
  picker.launchImageLibraryAsync.mockResolvedValueOnce(answer);
  return answer.assets.map(({ uri }) => uri);
}

const expectTitles = (owner, titles) =>
  waitFor(async () =>
    expect((await owner.entries('milestone')).map(({ title }) => title).sort()).toEqual(titles),
  );

test('photos are decoded one at a time, sorted by their tags and saved together', async () => {
  const owner = await openRoll();
  const heldAtEachDecode = [];
  ImageManipulator.manipulate.mockImplementation((source) => {
    const context = manipulate(source);
    if (typeof source !== 'string') return context;
    return {
      ...context,
      renderAsync: () => context.renderAsync().finally(() => heldAtEachDecode.push(decoded.size)),
    };
  });
  await offer([...DAYS, null]);
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Save 3 days' });
  expect(picker.launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ selectionLimit: 100, exif: true }),
  );
  expect([heldAtEachDecode, decoded.size]).toEqual([[1, 1, 1, 1], 0]);

  await press(/^Change When was this/);
  await type('Date', '2024-04-09');
  await press('Done');
  await press('Save 4 days');
  await expectTitles(owner, ['1 month old', '2 months old', 'A Saturday in May', 'Day 100']);
  expect(picker.copies.exists).toBe(false);
});

test('what is done is stored as it goes, and after a Stop the rest can be chosen again', async () => {
  await openRoll();
  const uris = await offer(DAYS);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  ImageManipulator.manipulate.mockImplementation((source) => {
    const context = manipulate(source);
    return source === uris[1]
      ? { ...context, renderAsync: () => released.then(context.renderAsync) }
      : context;
  });
  await press('Choose photos');
  await screen.findByText('Preparing 2 of 3');
  const stored = opened.at(-1).prepare("SELECT value FROM facts WHERE name GLOB 'family.draft.*'").pluck();
  await waitFor(() =>
    expect(JSON.parse(stored.get()).touched).toMatchObject({ photoIds: [expect.any(String)], remaining: 2 }),
  );

  await press('Back');
  await go(PATH);
  await press('Stop');
  await act(async () => release());
  await screen.findByText(/^2 of the photos you chose were not added/);

  await offer(DAYS);
  await press('Choose more photos');
  await screen.findByRole('button', { name: 'Save 3 days' });
  expect(screen.getByText('1 photo was already here or in the story.')).toBeOnTheScreen();
});

test('a full disk keeps the draft, both while photos are added and on Save', async () => {
  const owner = await openRoll();
  const days = [...'23456789'].map((month) => `2024:0${month}:01`);
  await offer(days);
  await press('Choose photos');
  await screen.findByRole('button', { name: 'Save 8 days' });

  await offer(DAYS);
  const write = jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device');
  });
  await press('Choose more photos');
  await screen.findByText(/^3 photos could not be stored/);
  write.mockRestore();

  const logged = jest.spyOn(console, 'error').mockImplementation();
  const freeDisk = fillDisk(opened.at(-1));
  await press('Save 8 days');
  await screen.findByText(jest.requireActual('@/lib/kit/text/i18n').t('common.saveFailed'));
  freeDisk();
  logged.mockRestore();
  await press('Save 8 days');
  await expectTitles(owner, ['1 month old', ...[...'2345678'].map((months) => `${months} months old`)]);
});

test("Undo leads back to the list, also from the twin's story", async () => {
  const owner = await ownerWithBaby(server.url);
  await owner.store([
    change('baby', { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-02' }),
  ]);
  await openPhone({ email: owner.email, path: PATH });
  await offer(DAYS);
  await press('Choose photos');
  await press('Save 3 days');
  await screen.findByText('Saved 3 days');
  await press('Mia, switch baby');
  await screen.findByRole('button', { name: 'Leo, switch baby' });
  await press('Undo');
  expect(await screen.findByRole('button', { name: 'Save 3 days' })).toBeOnTheScreen();
});
