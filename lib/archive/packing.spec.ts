import { strFromU8, unzipSync } from 'fflate';
import { parse } from 'papaparse';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { newFamily } from '@/e2e/support/archive';
import { change } from '@/e2e/support/caller';
import { storePhoto } from '@/e2e/support/pictures';
import { startServer } from '@/e2e/support/server';
import { noisyJpeg } from '@/e2e/support/uploads';
import { writeValue } from '@/lib/core/db/key-values';
import { removeBaby } from '@/lib/family/removal';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const textsIn = (zip) =>
  Object.fromEntries(Object.entries(unzipSync(zip)).map(([name, bytes]) => [name, strFromU8(bytes)]));
const rowsOf = (csv) => parse(csv, { header: true }).data;
const noon = new Date('2024-03-06T12:00').toISOString();

test('holds each entity as JSON and as a spreadsheet, in which what people typed stays text', async () => {
  const ann = await newFamily(server.url);
  const { familyId, babyId } = ann;
  const typed = '=1+1, "<script>"';
  await ann.saveDay({ title: typed, date: '2024-02-12', note: 'One\nTwo', photoIds: [await ann.pick()] });
  await ann.create('record', { babyId, type: 'formula', time: noon, ml: 120, note: typed });
  await ann.create('diary', { familyId, babyId, date: noon, text: typed });
  const memoId = await ann.create('memo', { familyId, text: typed, dueAt: noon, done: false });
  await ann.create('ledger', {
    familyId,
    kind: 'expense',
    category: 'food',
    amount: 4.5,
    date: '2024-03-06',
    note: typed,
  });

  const files = textsIn((await ann.exportAll()).zip);
  expect(JSON.parse(files['entries/memo.json'])).toEqual([
    { id: memoId, familyId, text: typed, dueAt: noon, done: false, authorId: ann.userId },
  ]);
  const sheets = Object.entries(files).filter(([name]) => name.endsWith('.csv'));
  const [inert, photo] = [`'${typed}`, 'photos/2024-02-12-1-1-script.jpg'];
  expect(Object.fromEntries(sheets.map(([name, csv]) => [name, rowsOf(csv)]))).toMatchObject({
    'spreadsheets/Babies.csv': [{ Name: 'Mia', 'Birth date': '2024-01-01' }],
    'spreadsheets/Care-Mia.csv': [{ Date: '2024-03-06', Time: '12:00', Note: inert, 'Formula (ml)': '120' }],
    'spreadsheets/Milestones.csv': [{ Baby: 'Mia', Title: inert, Note: 'One\nTwo', Photos: photo }],
    'spreadsheets/Diary.csv': [{ Date: '2024-03-06 12:00', Text: inert }],
    'spreadsheets/Memos.csv': [{ Text: inert, Due: '2024-03-06 12:00', Done: 'No' }],
    'spreadsheets/Ledger.csv': [{ Kind: 'expense', Amount: '4.5', Note: inert }],
  });
  expect(files['index.html']).toContain('=1+1, &quot;&lt;script&gt;&quot;');
  expect(files['index.html']).not.toContain('<script');
});

test('holds no code, address or draft, and nothing that was deleted', async () => {
  const ann = await newFamily(server.url);
  const noah = await ann.create('baby', {
    familyId: ann.familyId,
    name: 'Hidden',
    sex: 'boy',
    birthDate: '2024-01-01',
  });
  await ann.saveDay({ title: 'Hidden', photoIds: [await ann.pick()] }, noah);
  await ann.store.write((tx) => removeBaby(tx, noah));
  await ann.remove('milestone', await ann.saveDay({ title: 'Hidden', photoIds: [await ann.pick()] }));
  await ann.store.write((tx) => writeValue(tx, 'family.draft.memo', { text: 'Hidden' }));
  const [id, ben] = [await ann.saveDay({ title: 'Kept' }), await ann.partner()];
  await ann.settle();
  await ben.sync();
  await ann.edit('milestone', id, { note: 'Hidden' });
  await ann.sync();
  await ben.edit('milestone', id, { note: 'Kept too' });
  await ben.sync();
  await ann.sync();

  const { zip, entries, photos } = await ann.exportAll();
  expect({ entries, photos }).toEqual({ entries: 2, photos: 0 });
  const all = JSON.stringify(textsIn(zip));
  expect(all).toContain('Kept too');
  for (const secret of [
    'Hidden',
    '@example.com',
    ann.owner.family.inviteCode,
    ...Object.values(ann.tokens).filter((token) => token.length),
  ])
    expect(all).not.toContain(secret);
});

test('gives photos names that differ on any file system, and stay in their folder', async () => {
  const ann = await newFamily(server.url);
  for (const title of ['Café', 'CAFE\u0301', 'café 2', '../../会走路了', '👶'])
    await ann.saveDay({ title, date: '2024-02-12', photoIds: [await ann.pick(), await ann.pick()] });
  const names = Object.keys(unzipSync((await ann.exportAll()).zip)).filter((name) => name.endsWith('.jpg'));
  expect(new Set(names.map((name) => name.normalize('NFD').toLowerCase())).size).toBe(10);
  expect(names).toEqual(
    expect.arrayContaining(['photos/2024-02-12-会走路了.jpg', 'photos/2024-02-12-2.jpg']),
  );
  for (const name of names) expect(name).toMatch(/^photos\/2024-02-12[\p{L}\d-]*\.jpg$/u);
});

test('holds each of many records once, though one is saved meanwhile', async () => {
  const ann = await newFamily(server.url);
  const feed = (minute) => ({
    babyId: ann.babyId,
    type: 'formula',
    ml: 90,
    time: new Date(Date.UTC(2024, 0, 2, 0, minute)),
  });
  await ann.owner.store(Array.from({ length: 4100 }, (_, index) => change('record', feed(index * 60))));
  await ann.sync();
  const [{ id }] = await ann.list('record', ann.babyId);
  let edits = 0;
  const onPiece = () => ann.edit('record', id, { time: feed(edits++ % 2 ? 1 : 200_000).time.toISOString() });
  const records = JSON.parse(textsIn((await ann.exportAll({ onPiece })).zip)['entries/record.json']);
  expect([records.length, new Set(records.map((record) => record.id)).size]).toEqual([4100, 4100]);
});

describe('photos that only the server has', () => {
  const COUNT = 12;
  let ann, pictures;
  beforeEach(async () => {
    ann = await newFamily(server.url);
    // One is larger than the pieces in which the ZIP is written.
    pictures = await Promise.all(
      Array.from({ length: COUNT }, (_, index) => noisyJpeg(index ? 32 : 900, 600)),
    );
    const photoIds = [];
    for (const picture of pictures) photoIds.push(await storePhoto(server.url, ann.owner, picture));
    await ann.saveDay({ photoIds });
    await ann.sync();
  });

  /** Exports over a link on which `answer` stands between the phone and each photo. */
  async function exportedOver(answer, options = {}) {
    const link = { calls: 0 };
    ann.network = (request, send) =>
      request.url.startsWith('/photos/') ? answer(request, send, ++link.calls) : send(request);
    return { ...(await ann.exportAll(options)), ...link };
  }

  test('are fetched a few at a time, and not kept on the phone', async () => {
    const askedAtPiece = [0];
    let asked = 0;
    const { zip } = await exportedOver((request, send, call) => ((asked = call), send(request)), {
      onPiece: () => askedAtPiece.push(asked),
    });
    const photos = Object.entries(unzipSync(zip)).filter(([name]) => name.startsWith('photos/'));
    expect(photos.map(([, bytes], index) => pictures[index].equals(bytes))).toEqual(pictures.map(() => true));
    expect(Math.max(...askedAtPiece.slice(1).map((count, index) => count - askedAtPiece[index]))).toBe(3);
    expect(ann.files.size).toBe(0);
  });

  test('are asked for again after a failure, and counted if they cannot be had', async () => {
    const { zip, ...packed } = await exportedOver(async (request, send, call) => {
      if (call === 1) return send({ ...request, url: `/photos/${ann.babyId}` });
      return call === 2 ? Buffer.from('<html>Sign in to the Wi-Fi') : send(request);
    });
    expect(packed).toMatchObject({ photos: COUNT - 1, missingPhotos: 1 });
    expect(textsIn(zip)['index.html']).toContain('A photo could not be fetched.');
  });

  test('are not waited for one by one on a dead link', async () => {
    const silence = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));
    const { missingPhotos, calls } = await exportedOver(silence, { silenceMs: 20 });
    expect(missingPhotos).toBe(COUNT);
    expect(calls).toBeLessThan(COUNT);
  });

  test("wait out the server's limit on calls", async () => {
    let liftedAt;
    const tooMany = { isAxiosError: true, response: { status: 429, headers: { 'retry-after': '1' } } };
    const limited = (request, send, call) =>
      call > 4 && Date.now() < (liftedAt ??= Date.now() + 900) ? Promise.reject(tooMany) : send(request);
    expect(await exportedOver(limited)).toMatchObject({ photos: COUNT, missingPhotos: 0 });
  });
});
