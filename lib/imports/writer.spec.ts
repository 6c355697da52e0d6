import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { definitionOf } from '@/domain/entities';
import { coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { isPush, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { longExport, madeUpFiles } from '@/e2e/support/imports';
import { startServer } from '@/e2e/support/server';
import { readExports } from '@/e2e/support/tracker-files';
import { attach } from '@/lib/core/sync/account';
import { settleSavedDays } from '@/lib/milestones/saved-days';
import { listImports, undoImport, writeImport } from './writer';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));
vi.mock('expo-crypto', () => import('@/e2e/native/stand-ins/expo-crypto'));

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const bringIn = (phone, entries, options?) =>
  writeImport(phone.store, { source: 'Huckleberry', entries }, options);
const importsOn = (phone) => phone.store.read(listImports);
const undo = async (phone) => undoImport(phone.store, (await importsOn(phone))[0].id);

/** Two caregivers' phones, and an export for their baby. */
async function couple(rows = 5) {
  const owner = await ownerWithBaby(server.url);
  const { babyId, family } = owner;
  const phones = [
    await syncedPhone(server.url, owner),
    await syncedPhone(server.url, await coCaregiver(server.url, family)),
  ];
  let time = Date.now();
  for (const phone of phones) phone.now = () => (time += 10);
  const read = async (files, answers = {}) =>
    (await readExports(files, { babyId, familyId: family.id, ...answers })).entries;

  /** The records, once both phones and the server agree on them. */
  async function settled() {
    await syncAll(...phones);
    const records = await owner.entries('record');
    const byId = (list) => Object.fromEntries(list.map(({ authorId, ...record }) => [record.id, record]));
    for (const phone of phones) {
      expect(byId(await phone.list('record', babyId))).toEqual(byId(records));
      expect([await phone.waiting(), await phone.notices()]).toEqual([0, []]);
    }
    expect(await owner.entries('conflict')).toEqual([]);
    return records;
  }
  const files = { 'export.csv': longExport(rows) };
  return { mum: phones[0], dad: phones[1], owner, files, read, entries: await read(files), settled };
}

describe('the same file again', () => {
  test('adds nothing on either phone, and a newer export only its new rows', async () => {
    const { mum, dad, entries, read, settled } = await couple();
    expect([await bringIn(mum, entries), await bringIn(mum, entries)]).toEqual([5, 0]);
    await bringIn(dad, entries);
    expect(await settled()).toHaveLength(5);
    expect(await bringIn(dad, await read({ 'newer.csv': longExport(7) }))).toBe(2);
    expect(await settled()).toHaveLength(7);
  });

  test('is new to another family on the same server', async () => {
    for (const { mum, entries, settled } of [await couple(), await couple()]) {
      await bringIn(mum, entries);
      expect(await settled()).toHaveLength(5);
    }
  });

  test.each(['heard of them', 'was offline', 'reaches the server first'])(
    'undoes no edit and no deletion, from a phone that %s',
    async (how) => {
      const { mum, dad, entries, settled } = await couple(2);
      await bringIn(mum, entries);
      await mum.edit('record', entries[0].id, { note: 'Corrected' });
      await mum.remove('record', entries[1].id);
      if (how !== 'reaches the server first') await mum.sync();
      if (how === 'heard of them') await dad.sync();
      await bringIn(dad, entries);
      await dad.sync();
      expect(await bringIn(mum, entries)).toBe(0);
      expect(await settled()).toMatchObject([{ note: 'Corrected' }]);
    },
  );

  test("brings the family's pumping once, though it is in each twin's file", async () => {
    const { mum, owner, read } = await couple();
    const twin = await mum.create('baby', {
      familyId: owner.family.id,
      name: 'Ada',
      sex: 'girl',
      birthDate: '2024-01-01',
    });
    const allBabyIds = [owner.babyId, twin];
    const added = [];
    for (const babyId of allBabyIds)
      added.push(await bringIn(mum, await read(madeUpFiles('nara'), { babyId, allBabyIds })));
    expect(added).toEqual([10, 9]);
  });
});

describe('Undo', () => {
  test('spares what was edited here, on the other phone, and offline', async () => {
    const { mum, dad, entries, settled } = await couple();
    await bringIn(mum, entries);
    await settled();
    await mum.edit('record', entries[0].id, { note: 'Here' });
    await dad.edit('record', entries[1].id, { note: 'Not yet heard of' });
    await dad.sync();
    await dad.edit('record', entries[2].id, { note: 'Offline' });
    expect(await undo(mum)).toEqual({ removed: 4, spared: 1 });
    expect((await settled()).map(({ note }) => note).sort()).toEqual(['Here', 'Not yet heard of', 'Offline']);
    expect(await importsOn(mum)).toEqual([]);
  });

  test.each(['before the Undo is sent', 'after it', 'on the other phone', 'on a phone that saw neither'])(
    'lets the import be made again in another zone, %s',
    async (when) => {
      const { mum, dad, entries, files, read, settled } = await couple(1);
      await bringIn(mum, entries);
      await mum.sync();
      await undo(mum);
      if (when !== 'before the Undo is sent') await mum.sync();
      if (when === 'on the other phone') expect(await settled()).toEqual([]);
      await bringIn(when.includes('phone') ? dad : mum, await read(files, { zone: 'Asia/Tokyo' }));
      expect(await settled()).toMatchObject([{ time: '2025-05-31T15:00:00.000Z' }]);
    },
  );

  test('holds, and reports no lost words, when the phone has to attach to its server anew', async () => {
    const { mum, entries, settled } = await couple();
    await bringIn(mum, entries);
    await settled();
    await undo(mum);
    await mum.store.write(attach);
    expect(await settled()).toEqual([]);
  });
});

describe('a long import', () => {
  test('that is cut off is finished by the same file, and undone as one', async () => {
    const { mum, entries } = await couple(2500);
    const stop = new AbortController();
    const first = await bringIn(mum, entries, { signal: stop.signal, onProgress: () => stop.abort() });
    expect(first).toBeLessThan(2500);
    mum.launch();
    expect(await importsOn(mum)).toMatchObject([{ added: first, finished: false }]);
    expect(await bringIn(mum, entries)).toBe(2500 - first);
    expect(await importsOn(mum)).toMatchObject([{ added: 2500, finished: true }]);
    expect(await undo(mum)).toEqual({ removed: 2500, spared: 0 });
  });

  test('lets a feed be saved before it ends, and sent ahead of it', async () => {
    const { mum, owner, entries, settled } = await couple(2500);
    const feed = () =>
      mum.create('record', { babyId: owner.babyId, type: 'formula', time: '2025-06-02T03:00:00Z', ml: 90 });
    const events = [];
    let saved;
    await bringIn(mum, entries, {
      onProgress(share) {
        events.push(share);
        saved ??= feed().then(() => events.push('feed'));
      },
    });
    expect(events).toEqual([0.5, 'feed', 1]);

    const pushes = [];
    mum.network = async (request, send) => {
      if (isPush(request) && pushes.push(request.data.changes.length) === 2) await feed();
      return send(request);
    };
    expect(await settled()).toHaveLength(2502);
    expect(pushes).toEqual([1, 500, 1, 500, 500, 500, 500]);
  });
});

test('Undo takes away a milestone that the app itself has since taken for a birthday', async () => {
  const { owner, mum, settled } = await couple();
  const typed = { babyId: owner.babyId, title: 'First birthday', date: '2025-01-01' };
  const payload = definitionOf('milestone').schema.parse(typed);
  await bringIn(mum, [{ entity: 'milestone', id: randomUUID(), payload }]);
  await settleSavedDays(mum.store);
  await settled();
  expect(await owner.entries('milestone')).toMatchObject([{ sourceKey: 'day:birthday:1' }]);
  expect(await undo(mum)).toEqual({ removed: 1, spared: 0 });
  await settled();
  expect(await owner.entries('milestone')).toEqual([]);
});
