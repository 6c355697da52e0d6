import * as fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { liveThrough, newFamily, opened } from '@/e2e/support/archive';
import { isPush, syncAll } from '@/e2e/support/headless-phone';
import { startDurableServer, startServer } from '@/e2e/support/server';
import { setBirthMeasure, settleBirthRecords } from '@/lib/family/birth-records';
import { listBabies, removeBaby } from '@/lib/family/removal';
import { settleSavedDays } from '@/lib/milestones/saved-days';
import { seededRandom } from '@/scripts/sample/random';

vi.mock('expo-crypto', () => import('node:crypto'));
vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));

const FIXTURES = path.join(import.meta.dirname, 'fixtures');
const DAY_100 = { title: '100 days', sourceKey: 'day:dayNumber:100' };

let server, zip, whole;
beforeAll(async () => void (server = await startServer()));
// A phone lives only within a test.
beforeEach(async () => {
  if (zip) return;
  const ann = await livedFamily();
  [{ zip }, whole] = [await ann.exportAll(), await ann.onServer()];
});
afterAll(() => server.stop());

async function livedFamily({ seed = 1, twins = false, texts = ['Zoë’s café'] } = {}) {
  const [phone, random] = [await newFamily(server.url), seededRandom(seed)];
  const noah = { familyId: phone.familyId, name: 'Noah', sex: 'boy', birthDate: '2024-01-01' };
  for (const babyId of twins ? [phone.babyId, await phone.create('baby', noah)] : [phone.babyId])
    await liveThrough(phone, babyId, random, () => random.pick(texts).replace('ID', phone.babyId));
  await phone.settle();
  return phone;
}

const daysOf = async (phone, key) =>
  (await phone.list('milestone', phone.babyId)).filter(({ sourceKey }) => sourceKey === key);

async function weighAtBirth(phone, kg) {
  const baby = await phone.find('baby', phone.babyId);
  await phone.store.write((tx) => setBirthMeasure(tx, baby, 'kg', kg));
}

/** The archive after `change` has been at its files. */
function repacked(change) {
  const files = unzipSync(zip);
  return zipSync(change(files) ?? files);
}
const rewritten = (name, rewrite) =>
  repacked((files) => ({ ...files, [name]: strToU8(rewrite(strFromU8(files[name]))) }));
const renamed = (files, rename) =>
  Object.fromEntries(Object.entries(files).map(([name, bytes]) => [rename(name), bytes]));

describe('in another family', () => {
  test('the entries are equal but for ids and authors, and the photos have the same bytes', async () => {
    const typed = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 20 }).map((text) => `“${text}”`),
      fc.constantFrom('ID', '../../a', '=1+1', '<b>', 'a\n"b",c', '会走路了 👶').map((text) => `${text} x`),
    );
    const lives = fc.record({
      seed: fc.nat(),
      twins: fc.boolean(),
      texts: fc.array(typed, { minLength: 1 }),
    });
    await fc.assert(
      fc.asyncProperty(lives, async (life) => {
        const [ann, moved] = [await livedFamily(life), await newFamily(server.url)];
        const before = await ann.onServer();
        const exported = await ann.exportAll();
        expect(await moved.importAll(exported.zip)).toMatchObject({
          added: exported.entries - 1,
          leftOut: [],
        });
        await moved.settle();
        expect(await moved.onServer()).toEqual(before);

        expect(await moved.importAll(exported.zip)).toMatchObject({ added: 0, leftOut: [] });
        for (const back of [exported, await moved.exportAll()])
          expect(await ann.importAll(back.zip)).toMatchObject({ added: 0, leftOut: [] });
        expect([await ann.waiting(), await moved.waiting()]).toEqual([0, 0]);
      }),
      { seed: 16, numRuns: 6, endOnFailure: true },
    );
  });

  test("the same file on the partner's phone neither undoes an edit nor revives a deletion", async () => {
    const ann = await newFamily(server.url);
    const offline = await ann.partner();
    await ann.importAll(zip);
    await ann.edit('milestone', (await daysOf(ann, 'birth'))[0].id, { note: 'Rewritten' });
    await ann.edit('baby', ann.babyId, { dueDate: null });
    await ann.remove('milestone', (await daysOf(ann, DAY_100.sourceKey))[0].id);
    await ann.settle();

    const ben = await ann.partner();
    expect((await ben.importAll(zip)).added).toBe(0);
    expect(await ben.waiting()).toBe(0);

    const story = await ann.list('milestone', ann.babyId);
    await offline.importAll(zip);
    await syncAll(offline, ann);
    for (const phone of [ann, offline]) expect(await phone.list('milestone', ann.babyId)).toEqual(story);
  });

  test("what an offline partner's import adds to the baby and the birth beats no edit of them", async () => {
    const ann = await newFamily(server.url);
    const birthId = await ann.saveDay({ sourceKey: 'birth' });
    await ann.sync();
    const offline = await ann.partner();
    await ann.importAll(zip);
    await ann.edit('baby', ann.babyId, { birthTime: '05:30' });
    await ann.remove('milestone', birthId);
    await ann.settle();

    await offline.importAll(zip);
    await syncAll(offline, ann);
    for (const phone of [ann, offline]) {
      expect((await phone.find('baby', ann.babyId)).birthTime).toBe('05:30');
      expect(await daysOf(phone, 'birth')).toEqual([]);
    }
  });

  test('a day and a birth weight that an offline partner saves meanwhile are not doubled', async () => {
    const ann = await newFamily(server.url);
    const ben = await ann.partner();
    await ben.saveDay(DAY_100);
    await weighAtBirth(ben, 3.3);
    await ann.importAll(zip);
    await syncAll(ann, ben);

    expect(await daysOf(ann, DAY_100.sourceKey)).toHaveLength(1);
    expect((await ann.list('record', ann.babyId)).filter(({ bornAt }) => bornAt)).toMatchObject([
      { kg: 3.3 },
    ]);
  });

  test('a birth that the family has saved gains the note and the photos, and keeps its own weight', async () => {
    const [old, ann] = [await newFamily(server.url), await newFamily(server.url)];
    const photoId = await old.pick();
    const milestoneId = await old.saveDay({ sourceKey: 'birth', note: 'At dawn', photoIds: [photoId] });
    await old.edit('baby', old.babyId, { birthTime: '04:12', portrait: { milestoneId, photoId } });
    await old.saveDay({ title: 'First bath' });
    await weighAtBirth(old, 3.45);
    await ann.saveDay({ sourceKey: 'birth', note: 'It snowed', photoIds: [await ann.pick()] });
    await weighAtBirth(ann, 3.5);

    const { leftOut } = await ann.importAll((await old.exportAll()).zip);
    await Promise.all([old.settle(), ann.settle()]);
    const [birth, another] = await daysOf(ann, 'birth');
    expect([birth.note, another]).toEqual(['It snowed\n\nAt dawn', undefined]);
    expect(await ann.served(birth.photoIds[1])).toEqual(await old.served(photoId));
    expect(await ann.find('baby', ann.babyId)).toMatchObject({
      birthTime: '04:12',
      portrait: { milestoneId: birth.id, photoId: birth.photoIds[1] },
    });
    expect(await ann.list('record', ann.babyId)).toMatchObject([{ kg: 3.5 }]);
    expect(leftOut).toMatchObject([
      { text: 'Weight: 3.45 kg', problem: { code: 'archive.problems.ownStands' } },
    ]);
  });

  test('so does a day that the partner saves while the photos come in', async () => {
    const [old, ann] = [await newFamily(server.url), await newFamily(server.url)];
    await old.saveDay({ ...DAY_100, note: 'A cake', photoIds: [await old.pick()] });
    await old.saveDay({ title: 'First bath' });
    const ben = await ann.partner();
    const onPhoto = () => ben.saveDay({ ...DAY_100, note: 'Balloons' }).then(() => syncAll(ben, ann));
    await ann.importAll((await old.exportAll()).zip, { onPhoto });
    await syncAll(ann, ben);
    expect(await daysOf(ben, DAY_100.sourceKey)).toMatchObject([
      { note: 'Balloons\n\nA cake', photoIds: [expect.any(String)] },
    ]);
  });

  test("a day that the family had saved and deleted does not keep the archive's out", async () => {
    const ann = await newFamily(server.url);
    await ann.remove('milestone', await ann.saveDay(DAY_100));
    await ann.importAll(zip);
    await ann.settle();
    expect(await ann.onServer()).toEqual(whole);

    await ann.remove('milestone', (await daysOf(ann, DAY_100.sourceKey))[0].id);
    expect((await ann.importAll(zip)).added).toBe(0);
  });

  test('an import to the wrong baby is undone without a trace, and can be made to a new one', async () => {
    const ann = await newFamily(server.url, { name: 'Leo', birthDate: '2021-05-05' });
    const before = await ann.find('baby', ann.babyId);
    const { leftOut } = await ann.importAll(zip, { babies: { Mia: ann.babyId } });
    expect(leftOut).toMatchObject([{ text: 'Mia: Born 1 January 2024' }]);
    // The app moves the birth, its weight and Day 100 to Leo's dates by itself, which is nobody's edit.
    await Promise.all([settleSavedDays(ann.store), settleBirthRecords(ann.store)]);
    await ann.settle();
    expect(await daysOf(ann, 'birth')).toMatchObject([{ date: '2021-05-05' }]);
    expect((await ann.undoImport()).spared).toBe(0);
    await ann.settle();
    expect([await ann.find('baby', ann.babyId), await ann.list('milestone', ann.babyId)]).toEqual([
      before,
      [],
    ]);

    await ann.importAll(zip);
    const mia = async () => (await ann.store.read(listBabies)).find(({ name }) => name === 'Mia');
    const { id } = await mia();
    await ann.store.write((tx) => removeBaby(tx, id));
    await ann.importAll(zip);
    expect(await ann.list('milestone', (await mia()).id)).toHaveLength(5);
  });

  test('an import that was cut short is finished by the same file', async () => {
    const [ann, cut] = [await newFamily(server.url), new AbortController()];
    await ann.importAll(zip, { signal: cut.signal, onPhoto: () => cut.abort() });
    await ann.importAll(zip);
    await ann.settle();
    expect(await ann.onServer()).toEqual(whole);
  });

  test("another tracker's file that the old family had imported adds nothing", async () => {
    const [old, ann] = [await newFamily(server.url), await newFamily(server.url)];
    expect(await old.importMadeUp('nara')).toBeGreaterThan(5);
    await ann.importAll((await old.exportAll()).zip);
    expect(await ann.importMadeUp('nara')).toBe(0);
  });

  test('two children who go to one baby lose none of their days', async () => {
    const [old, ann] = [await livedFamily({ twins: true }), await newFamily(server.url)];
    await ann.importAll((await old.exportAll()).zip, { babies: { Noah: ann.babyId } });
    expect(await ann.list('milestone', ann.babyId)).toHaveLength(10);
  });

  test('a child who is left out brings neither entries nor photos', async () => {
    const [old, ann] = [await livedFamily({ twins: true }), await newFamily(server.url)];
    await ann.importAll((await old.exportAll()).zip, { babies: { Noah: null } });
    const shown = [...(await ann.list('milestone', ann.babyId)), ...(await ann.list('diary', ann.babyId))];
    expect([await ann.list('baby'), shown].map(({ length }) => length)).toEqual([1, 6]);
    expect(ann.files.size).toBe(shown.flatMap(({ photoIds }) => photoIds).length);
  });
});

test('as a backup, it brings back a photo that the server has lost and no phone has', async () => {
  const home = await startDurableServer();
  onTestFinished(home.stop);
  const ann = await newFamily(home.url);
  const { photoId } = await ann.addMilestone();
  await ann.settle();
  const [bytes, exported] = [await ann.served(photoId), await ann.exportAll()];
  ann.files.clear();

  rmSync(path.join(home.env.DATA_DIR, 'photos', ann.familyId), { recursive: true });
  expect(await ann.served(photoId)).toBeNull();
  expect((await ann.importAll(exported.zip)).added).toBe(0);
  await ann.settle();
  expect(await ann.served(photoId)).toEqual(bytes);
});

test.each(readdirSync(FIXTURES))('an archive written by release %s comes in whole', async (release) => {
  const read = (file) => readFileSync(path.join(FIXTURES, release, file));
  const ann = await newFamily(server.url);
  expect((await ann.importAll(read('export.zip'))).leftOut).toEqual([]);
  await ann.settle();
  expect(await ann.onServer()).toMatchObject(JSON.parse(read('expected.json').toString()));
});

describe('a file that people have been at', () => {
  test.each(
    Object.entries({
      'packed again on a Mac': () =>
        repacked((files) => ({
          ...renamed(files, (name) => `__MACOSX/Our copy/${name}`.replace(/[^/]+$/, '._$&')),
          ...renamed(files, (name) => `Our copy/${name}`.normalize('NFD')),
        })),
      'packed again on Windows': () =>
        repacked((files) => renamed(files, (name) => name.replaceAll('/', '\\').replace(/[ëé]/g, '_'))),
      'saved by Notepad': () =>
        rewritten('entries/record.json', (text) => `\ufeff${text.replaceAll('\n', '\r\n')}`),
    }),
  )('comes in whole when it was %s', async (_how, make) => {
    const ann = await newFamily(server.url);
    expect((await ann.importAll(make())).leftOut).toEqual([]);
    await ann.settle();
    expect(await ann.onServer()).toEqual(whole);
  });

  test('lists a photo that is missing or no picture, and takes it from a whole copy later', async () => {
    const ann = await newFamily(server.url);
    const [gone, spoilt] = Object.keys(unzipSync(zip)).filter((name) => name.startsWith('photos/'));
    const lacking = repacked(({ [gone]: _, ...files }) => ({ ...files, [spoilt]: strToU8('<html>') }));
    const { leftOut, problems } = await ann.importAll(lacking);
    expect(leftOut.map(({ file }) => file).sort()).toEqual([gone, spoilt].sort());
    expect(problems.sort()).toEqual(['badPhoto', 'lacksPhoto']);

    await ann.importAll(zip);
    await ann.settle();
    expect(await ann.onServer()).toEqual(whole);
  });

  test('lists an entry that cannot be kept by its line, and keeps the rest', async () => {
    const ann = await newFamily(server.url);
    const spoilt = rewritten('entries/memo.json', (text) => {
      const [memo] = JSON.parse(text);
      const lines = [null, { ...memo, text: '' }, { ...memo, babyId: ann.babyId }, memo, memo];
      return `[\n${lines.map((line) => JSON.stringify(line)).join(',\n')}\n]`;
    });
    const { leftOut, problems } = await ann.importAll(spoilt);
    expect(problems).toEqual(['noId', 'brokenRule', 'noBaby', 'sameId']);
    expect(leftOut).toMatchObject([2, 3, 4, 6].map((line) => ({ file: 'entries/memo.json', line })));
    expect(await ann.list('memo')).toHaveLength(1);
  });

  test.each([
    [
      'newer',
      () => rewritten('baby-growth-log.json', (text) => text.replace('"version": 1', '"version": 2')),
    ],
    ['damaged', () => rewritten('entries/record.json', (text) => text.slice(0, 100))],
    ['lacksFile', () => repacked((files) => void delete files['entries/diary.json'])],
    ['several', () => repacked((files) => ({ ...files, ...renamed(files, (name) => `older/${name}`) }))],
  ])('is refused as %s', async (code, make) => {
    expect((await opened(make())).problem.code).toBe(`archive.problems.${code}`);
  });

  test('keeps the fields of a later release, with their ids following, and lists its entities', async () => {
    const ann = await newFamily(server.url);
    const later = repacked((files) => {
      const [manifest, [memo], [baby]] = [
        'baby-growth-log.json',
        'entries/memo.json',
        'entries/baby.json',
      ].map((name) => JSON.parse(strFromU8(files[name])));
      const write = (name, value) => (files[name] = strToU8(JSON.stringify(value)));
      write('baby-growth-log.json', {
        ...manifest,
        dataFormat: 99,
        entries: { ...manifest.entries, wish: 'wish.json' },
      });
      write('entries/memo.json', [{ ...memo, about: { babies: [baby.id] } }]);
      write('wish.json', [{}]);
    });
    expect((await ann.importAll(later)).problems).toEqual(['laterKind']);
    expect(await ann.list('memo')).toMatchObject([{ about: { babies: [ann.babyId] } }]);
  });
});

test("the next feed goes out alone, ahead of the archive's entries and photos", async () => {
  const ann = await newFamily(server.url);
  const { babyId } = ann;
  ann.network = () => Promise.reject(new Error('Offline'));
  await ann.importAll(zip);
  await ann.create('record', { babyId, type: 'formula', time: '2025-06-02T03:00:00Z', ml: 90 });
  const pushes = [];
  ann.network = (request, send) => {
    if (request.url.startsWith('/photos')) return Promise.reject(new Error('Too slow'));
    if (isPush(request)) pushes.push(request.data.changes.map(({ entity }) => entity));
    return send(request);
  };
  await ann.sync();
  expect(pushes[0].filter((entity) => entity !== 'baby')).toEqual(['record']);
  expect(pushes[1]).toContain('photo');
});
