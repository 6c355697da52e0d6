import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { addDays, localDateOf, localInstantOf } from '@/domain/calendar';
import { DATA_FORMAT } from '@/domain/entities/formats';
import { parseBirth, typedBirth } from '@/domain/family/birth';
import { METRIC } from '@/domain/units';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { storePhoto } from '@/e2e/support/pictures';
import { startServer } from '@/e2e/support/server';
import { settleBirthRecords } from '@/lib/family/birth-records';
import { readBirth, readPortrait, saveBirth } from './birth';

vi.mock('expo-localization', () => import('@/e2e/native/stand-ins/expo-localization'));
vi.mock('expo-crypto', () => import('node:crypto'));

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const at = (date, hour, minute) => localInstantOf(date, hour, minute).toISOString();

async function family(fields = {}) {
  const owner = await ownerWithBaby(server.url, fields);
  const mum = await syncedPhone(server.url, owner);
  const dad = await syncedPhone(server.url, await coCaregiver(server.url, owner.family));
  const read = async (phone, what) => {
    const baby = await phone.find('baby', owner.babyId);
    return phone.store.read((db) => what(db, baby));
  };
  const open = async (phone) => (await read(phone, readBirth)).birth;
  const save = async (phone, changes, form?) => {
    const opened = form ?? (await open(phone));
    await phone.store.write((tx) => saveBirth(tx, opened, { ...opened, ...changes }));
  };
  return { owner, mum, dad, read, open, save };
}

/** Release 0.1.1 sends these four fields, and names no format. */
function oldEdit({ family: { id: familyId }, babyId }, fields) {
  return change('baby', { familyId, name: 'Mia', sex: 'girl', ...fields }, { id: babyId });
}

describe('the birth', () => {
  test('filled in on two offline phones, is one milestone with both photos, and one weight', async () => {
    const { owner, mum, dad, open, save } = await family();
    const photos = [await storePhoto(server.url, owner), await storePhoto(server.url, owner)];
    await syncAll(mum, dad);
    await save(mum, { birthTime: '04:12', kg: 3.45, note: 'Snow outside', photoIds: [photos[0]] });
    await save(dad, { kg: 3.45, cm: 51, note: 'So much hair', photoIds: [photos[1]] });
    await syncAll(mum, dad);
    await settleBirthRecords(dad.store);
    await syncAll(dad, mum);

    const [milestone, ...others] = await owner.entries('milestone');
    expect([milestone.sourceKey, milestone.date, others]).toEqual(['birth', '2024-01-01', []]);
    expect(milestone.photoIds.sort()).toEqual(photos.sort());
    expect(milestone.note.split('\n\n').sort()).toEqual(['Snow outside', 'So much hair']);
    const time = at('2024-01-01', 4, 12);
    expect(await owner.entries('record')).toMatchObject([{ time }, { time }]);
    expect(await open(mum)).toMatchObject({ birthTime: '04:12', kg: 3.45, cm: 51 });
  });

  test('takes a weight that was logged that day for its own, and moves only that one with the date', async () => {
    const { owner, mum, open, save } = await family();
    const weight = { babyId: owner.babyId, type: 'weight' };
    await mum.create('record', { ...weight, kg: 3.4, time: at('2024-01-01', 9, 30) });
    await mum.create('record', { ...weight, kg: 3.3, time: at('2024-01-05', 9, 30) });
    expect((await open(mum)).kg).toBe(3.4);
    await save(mum, { birthDate: '2024-01-02' });
    expect(await mum.list('record', owner.babyId)).toMatchObject([
      { kg: 3.3, time: at('2024-01-05', 9, 30) },
      { kg: 3.4, time: at('2024-01-02', 9, 30) },
    ]);
  });

  test('from a form left open, keeps what the other phone has added; an emptied weight can be typed again', async () => {
    const { owner, mum, dad, open, save } = await family();
    const form = await open(mum);
    await save(dad, { cm: 51, note: 'So much hair' });
    await syncAll(dad, mum);
    await save(mum, { kg: 3.45 }, form);
    expect(await open(mum)).toMatchObject({ kg: 3.45, cm: 51, note: 'So much hair' });
    await save(mum, { kg: null });
    expect(await mum.list('record', owner.babyId)).toMatchObject([{ cm: 51 }]);
    await save(mum, { kg: 3.5 });
    expect((await open(mum)).kg).toBe(3.5);
  });

  test('follows a birth date that release 0.1.1 corrects', async () => {
    const { owner, mum, open, save } = await family();
    await save(mum, { birthTime: '04:12', kg: 3.45 });
    await mum.sync();
    await owner.store([oldEdit(owner, { birthDate: '2024-01-04' })]);
    await mum.sync();
    await settleBirthRecords(mum.store);
    expect(await mum.list('record', owner.babyId)).toMatchObject([{ time: at('2024-01-04', 4, 12) }]);
    expect(await open(mum)).toMatchObject({ birthTime: '04:12', kg: 3.45 });
  });

  test('with a corrected date, does not bring back a weight that was deleted before', async () => {
    const { owner, mum, dad, save } = await family();
    await save(mum, { kg: 3.45 });
    await syncAll(mum, dad);
    await save(mum, { kg: null });
    dad.now = () => Date.now() + 1000;
    await save(dad, { birthDate: '2024-01-02' });
    await syncAll(dad, mum);
    expect(await owner.entries('record')).toEqual([]);
  });

  test('keeps an untouched weight exactly in pounds, and refuses a time that has yet to come', async () => {
    const { mum, open, save } = await family();
    await save(mum, { kg: 3.457 });
    const opened = await open(mum);
    const typed = typedBirth(opened, { ...METRIC, weight: 'lb', length: 'in' }, false);
    const now = Date.parse(at('2024-01-01', 10, 0));
    expect(parseBirth({ cm: { ...typed.cm, text: '20' } }, opened, now).values).toMatchObject({
      kg: 3.457,
      cm: 50.8,
    });
    expect(parseBirth({ birthTime: '10:30' }, opened, now).problems).toEqual({
      birthTime: { code: 'care.problems.future' },
    });
  });

  test('gives the portrait, unless the family has picked a photo that is still in the story', async () => {
    const { owner, mum, read, save } = await family();
    const [cover, later] = [await storePhoto(server.url, owner), await storePhoto(server.url, owner)];
    await mum.sync();
    expect(await read(mum, readPortrait)).toBeNull();
    await save(mum, { photoIds: [cover] });
    const smile = { babyId: owner.babyId, title: 'Smile', date: '2024-02-12', photoIds: [later] };
    const milestoneId = await mum.create('milestone', smile);
    await mum.edit('baby', owner.babyId, { portrait: { milestoneId, photoId: later } });
    expect(await read(mum, readPortrait)).toBe(later);
    await mum.remove('milestone', milestoneId);
    expect(await read(mum, readPortrait)).toBe(cover);
  });
});

describe('an expected baby', () => {
  const inDays = (days) => addDays(localDateOf(Date.now()), days);
  const dueIn = (days) => ({ sex: null, born: false, birthDate: inDays(days), dueDate: inDays(days) });

  test.each([
    ['due in 300 days', dueIn(300), 200],
    ['due in a year', dueIn(365), 422],
    ['born, without a sex', { ...dueIn(-1), born: true }, 422],
    ['born, next month', { ...dueIn(30), born: true, sex: 'boy' }, 422],
  ])('who is %s is answered by the server as it should be', async (_, fields, status) => {
    const owner = await ownerWithBaby(server.url);
    const changes = [change('baby', { familyId: owner.family.id, name: 'Bean', ...fields })];
    const { body } = await owner.send('POST', '/sync', { changes, format: DATA_FORMAT });
    expect(body.results[0].status).toBe(status);
  });

  test.each([
    ['mum', {}],
    ['dad', {}],
    ['mum', { sex: null }],
    ['dad', { sex: null }],
  ])('stays born when %s syncs first and a later edit moves the due date (%j)', async (first, more) => {
    const phones = await family({ ...dueIn(20), sex: 'girl' });
    const { owner, mum, dad } = phones;
    await mum.edit('baby', owner.babyId, { born: true, birthDate: inDays(-1) });
    dad.now = () => Date.now() + 1000;
    await dad.edit('baby', owner.babyId, { birthDate: inDays(1), dueDate: inDays(1), ...more });
    await syncAll(phones[first], mum, dad);
    const born = { born: true, sex: 'girl', birthDate: inDays(-1), dueDate: inDays(1) };
    for (const phone of [mum, dad])
      expect([await phone.find('baby', owner.babyId), await phone.waiting()]).toMatchObject([born, 0]);
  });

  test('is due on the due date again when an Undo of the birth crosses a correction of it', async () => {
    const { owner, mum, dad } = await family({ birthDate: inDays(-1), dueDate: inDays(20) });
    await mum.edit('baby', owner.babyId, dueIn(20));
    dad.now = () => Date.now() + 1000;
    await dad.edit('baby', owner.babyId, { birthDate: inDays(-2) });
    await syncAll(mum, dad);
    expect(await owner.entries('baby')).toMatchObject([dueIn(20)]);
  });

  test.each([
    ['leaves the date of an overdue one: still expected', -5, -5, { born: false, dueDate: inDays(-5) }],
    ['types a later day: a new due date', 60, 50, { born: false, dueDate: inDays(50) }],
    ['types a day that has come: the birth', 30, 0, { born: true, dueDate: inDays(30) }],
  ])('and a phone of release 0.1.1 that %s', async (_, due, typed, after) => {
    const owner = await ownerWithBaby(server.url, dueIn(due));
    const edit = oldEdit(owner, { birthDate: inDays(typed) });
    // The second is the retry after a lost answer.
    await owner.store([edit]);
    await owner.store([edit]);
    expect(await owner.entries('baby')).toMatchObject([{ ...after, birthDate: inDays(typed) }]);
  });
});
