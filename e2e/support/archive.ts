import { createHash, randomUUID } from 'node:crypto';
import { fileOfBytes, listZip } from '@/domain/archive/zip-reader';
import { addDays } from '@/domain/calendar';
import { ENTITY_NAMES } from '@/domain/entities';
import { NEW_BABY } from '@/domain/imports/incoming';
import { reminderIdOf } from '@/domain/reminders/feeds';
import { packArchive } from '@/lib/archive/packing';
import { PhotoSource } from '@/lib/archive/photo-source';
import { openArchive } from '@/lib/archive/reading';
import { addRecord } from '@/lib/care/edits';
import { setBirthMeasure } from '@/lib/family/birth-records';
import { listBabies } from '@/lib/family/removal';
import { listImports, undoImport, writeImport } from '@/lib/imports/writer';
import { unitsChoice } from '@/lib/kit/text/units';
import { saveMilestone } from '@/lib/milestones/edits';
import { attachPhotos } from '@/lib/photos/entries';
import { sampleLog } from '@/scripts/sample/records';
import { coCaregiver, ownerWithBaby } from './caller';
import { madeUpFiles } from './imports';
import { eventually, photoPhone } from './photo-phone';
import { servedPhoto } from './pictures';
import { readExports } from './tracker-files';

const POINTER = /[\da-f-]{36}$/;

export const opened = async (zip: Uint8Array) =>
  openArchive('ours.zip', await listZip(fileOfBytes('ours.zip', zip)));

/** A phone without screens that exports and imports. */
export async function archivePhone(url, owner, user = owner) {
  const phone = await photoPhone(url, owner, user);
  const [familyId, folder] = [owner.family.id, phone.photos.folder];
  return Object.assign(phone, {
    owner,
    familyId,
    babyId: owner.babyId,
    partner: async () => archivePhone(url, owner, await coCaregiver(url, owner.family)),
    served: (id) => servedPhoto(url, user, id),
    async saveDay(fields, babyId = owner.babyId) {
      const day = { title: 'A day', date: '2024-04-09', ...fields };
      return (await phone.store.write((tx) => saveMilestone(tx, babyId, day, randomUUID()))).id;
    },
    /** Until the server has every entry and photo. */
    async settle() {
      await eventually(phone.unsent).toBe(0);
      await phone.sync();
    },

    async exportAll({ signal = new AbortController().signal, silenceMs = 20_000, onPiece = () => {} } = {}) {
      const pieces = [];
      const packed = await packArchive({
        store: phone.store,
        familyId,
        photos: new PhotoSource(phone.api, folder, signal, { silenceMs, retryMs: 1 }),
        style: { units: unitsChoice.get(), decimalComma: false },
        async append(piece) {
          pieces.push(piece);
          await onPiece();
        },
        onProgress() {},
      });
      return { ...packed, zip: Buffer.concat(pieces) };
    },

    /** Each child goes to the baby that `babies` gives for its name, or to its namesake, or is added. */
    async importAll(zip, { babies = {}, signal = undefined, onPhoto = () => {} } = {}) {
      const { value: archive } = await opened(zip);
      const own = Object.fromEntries((await phone.store.read(listBabies)).map(({ name, id }) => [name, id]));
      const choiceFor = (name) => ({ [name]: NEW_BABY, ...own, ...babies })[name];
      const babyIds = Object.fromEntries(archive.children.map(({ key, name }) => [key, choiceFor(name)]));
      const [storage, to] = [
        { ...phone, folder },
        { familyId, babyIds },
      ];
      const { entries, leftOut } = await archive.contents(phone.store, to);
      leftOut.push(...(await archive.prepare(storage, to, signal)));
      async function before(entry) {
        leftOut.push(...(await archive.bringPhotos(storage, to, [entry])));
        await onPhoto();
      }
      const options = { signal, before, first: archive.completeOwn };
      const added = await writeImport(phone.store, { source: 'ours', entries }, options);
      return { added, leftOut, problems: leftOut.map(({ problem }) => problem.code.split('.').at(-1)) };
    },
    async importMadeUp(source) {
      const { entries } = await readExports(madeUpFiles(source), { familyId, babyId: owner.babyId });
      return writeImport(phone.store, { source, entries });
    },
    undoImport: async () => undoImport(phone.store, (await phone.store.read(listImports))[0].id),

    /** All that the server has of the family. Each id reads as what it points to, and a photo's as its bytes. */
    async onServer() {
      const entries = [];
      for (const entity of ENTITY_NAMES)
        for (const { authorId, objectKey, ...entry } of await user.entries(entity))
          entries.push({ entity, ...entry });
      const meanings = new Map([
        [familyId, 'the family'],
        [user.userId, 'the user'],
      ]);
      for (const { entity, id, babyId, type, time, date, name, title, text, amount } of entries) {
        const digest =
          entity === 'photo' &&
          createHash('md5')
            .update(await servedPhoto(url, user, id))
            .digest('hex');
        const parts = [meanings.get(babyId), entity, type, time, date, name, title, text, amount, digest];
        meanings.set(id, parts.filter(Boolean).join(' '));
      }
      const meant = (_key, value) =>
        value?.replace?.(POINTER, (id) => meanings.get(id) ?? 'nothing') ?? value;
      return JSON.parse(JSON.stringify(entries), meant).sort((a, b) => (a.id < b.id ? -1 : 1));
    },
  });
}

export const newFamily = async (url, baby?) => archivePhone(url, await ownerWithBaby(url, baby));

/** Gives a baby every kind of entry and every kind of link between entries. `words()` is what people type. */
export async function liveThrough(phone, babyId, random, words: () => string) {
  const { store, familyId, userId } = phone;
  const photos = (least) => Promise.all(Array.from({ length: random.whole(least, 2) }, phone.pick));
  const day = async (fields, least = 0) =>
    phone.saveDay({ note: words(), photoIds: await photos(least), ...fields }, babyId);
  const care = (type, time, values, withDiaper?) =>
    store.write((tx) =>
      addRecord(tx, { id: randomUUID(), babyId, type }, { time, note: words(), ...values }, withDiaper),
    );

  await day({ title: 'Born', sourceKey: 'birth' });
  await day({ title: '100 days', sourceKey: 'day:dayNumber:100' });
  const smile = await day({ title: words(), date: addDays('2024-02-01', random.whole(0, 27)) }, 1);
  await day({ title: 'A year on', date: '2025-02-12', sourceKey: `day:anniversary:1:${smile}` });
  await day({ title: words(), date: '2040-09-01', planned: true });
  const portrait = { milestoneId: smile, photoId: (await phone.find('milestone', smile)).photoIds.at(-1) };
  await phone.edit('baby', babyId, { portrait, birthTime: '04:12', dueDate: '2024-01-09' });
  const baby = await phone.find('baby', babyId);
  await store.write((tx) => setBirthMeasure(tx, baby, 'kg', random.whole(2500, 4000) / 1000));

  const now = Date.UTC(2024, 0, random.whole(5, 300));
  for (const fields of sampleLog('2024-01-01', now, random.whole(10, 25), random).records)
    await phone.create('record', { babyId, ...fields });
  await care('urine', '2024-03-06T09:00:00.000Z', { amount: 'small' }, true);
  await care(
    'stool',
    '2024-03-06T09:01:00.000Z',
    { amount: 'large', color: 'green', form: 'soft', curds: true },
    true,
  );
  await care('solids', '2024-07-01T12:00:00.000Z', { foods: [words(), 'Pear'], reaction: 'loved' });
  await care('medicine', '2024-07-02T12:00:00.000Z', { name: words(), dose: '2.5 ml' });
  await phone.create('timer', { babyId, type: 'sleep', stretches: [{ from: '2024-07-02T19:00:00.000Z' }] });
  await phone.create(
    'reminder',
    { babyId, userId, intervalMin: 150, enabled: true },
    reminderIdOf(userId, babyId),
  );

  const place = { placeName: words(), lat: 51.5, lng: -0.12 };
  const date = '2024-03-06T12:00:00.000Z';
  const photoIds = await photos(1);
  await store.write((tx) => attachPhotos(tx, photoIds));
  await phone.create('diary', { familyId, babyId, date, mood: 'calm', text: words(), ...place, photoIds });
  await phone.create('memo', {
    familyId,
    text: `${baby.name}: ${words()}`,
    dueAt: date,
    done: random.chance(0.5),
  });
  const spent = { kind: 'expense', category: 'food', amount: random.whole(1, 99_999) / 100 };
  await phone.create('ledger', { familyId, date: '2024-03-06', note: words(), ...spent });
}
