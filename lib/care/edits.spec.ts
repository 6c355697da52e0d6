import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { change, ownerWithBaby } from '@/e2e/support/caller';
import { syncedPhone } from '@/e2e/support/headless-phone';
import { LIMITS } from '@/e2e/support/record-limits';
import { startServer } from '@/e2e/support/server';
import { bringBack, deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import { leavingShared } from './diapers';
import { addRecord, changeRecord, takeBackRecord } from './edits';
import { earlierRecords } from './earlier';
import { overlappingSleep } from './queries';

vi.mock('expo-crypto', () => import('node:crypto'));

const TIME = '2024-03-06T10:00:00.000Z';
let server, owner, babyId, phone;

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await ownerWithBaby(server.url);
  babyId = owner.babyId;
  phone = await syncedPhone(server.url, owner);
});

async function add(type, values, withDiaper?) {
  const identity = { id: randomUUID(), babyId, type };
  await phone.store.write((tx) => addRecord(tx, identity, { time: TIME, note: '', ...values }, withDiaper));
  return phone.find('record', identity.id);
}
const edit = (record, values, withDiaper?) =>
  phone.store.write((tx) => changeRecord(tx, record, { time: record.time, ...values }, withDiaper));
const diapers = async () => (await phone.list('record', babyId)).filter(({ type }) => type === 'diaper');

describe('a linked diaper', () => {
  test('takes the time of its source and the last kind used', async () => {
    await add('diaper', { time: '2024-03-06T08:00:00Z', kind: 'cloth', wet: true, dirty: true });
    const urine = await add('urine', { amount: 'small' }, true);
    expect((await diapers())[0]).toMatchObject({
      time: TIME,
      kind: 'cloth',
      wet: true,
      dirty: false,
      linkedRecordId: urine.id,
    });
  });

  test('follows an edited time, and otherwise keeps its own', async () => {
    const urine = await add('urine', { amount: 'small' }, true);
    await edit((await diapers())[0], { time: '2024-03-06T10:05:00.000Z' });
    await edit(urine, { amount: 'large' });
    expect(await diapers()).toMatchObject([{ time: '2024-03-06T10:05:00.000Z' }]);
    await edit(urine, { time: '2024-03-01T07:00:00.000Z' });
    expect(await diapers()).toMatchObject([{ time: '2024-03-01T07:00:00.000Z' }]);
  });

  test('goes along to another baby', async () => {
    const twin = { familyId: owner.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-01' };
    const leoId = await phone.create('baby', twin);
    await edit(await add('urine', { amount: 'small' }, true), { babyId: leoId }, true);
    expect(await phone.list('record', babyId)).toEqual([]);
    expect((await phone.list('record', leoId)).map(({ type }) => type).sort()).toEqual(['diaper', 'urine']);
  });

  test('can be added and taken away later, and is never doubled', async () => {
    const stool = await add('stool', { color: 'green', amount: 'small', form: 'loose', curds: true });
    await edit(stool, {}, true);
    await edit(stool, {}, true);
    expect(await diapers()).toMatchObject([{ kind: 'disposable', wet: false, dirty: true }]);
    await edit(stool, {}, false);
    expect(await diapers()).toEqual([]);
  });
});

const at = (clock) => new Date(`2024-03-06T${clock}Z`).toISOString();

describe('urine and stool', () => {
  const addUrine = (clock) => add('urine', { time: at(clock), amount: 'small' }, true);
  const addStool = (clock) =>
    add('stool', { time: at(clock), color: 'green', amount: 'small', form: 'soft', curds: false }, true);
  const shown = async () =>
    (await diapers())
      .reverse()
      .map(({ time, wet, dirty }) =>
        [time.slice(11, 16), wet && 'wet', dirty && 'dirty'].filter(Boolean).join(' '),
      );

  test('within five minutes are one diaper, on every phone; later, or twice of one type, they are not', async () => {
    await addUrine('10:00');
    await addStool('10:05:40');
    await addStool('10:04');
    await addStool('12:00');
    await addUrine('12:06');
    await addUrine('12:07');
    const expected = ['10:00 wet dirty', '10:04 dirty', '12:00 dirty', '12:06 wet', '12:07 wet'];
    expect(await shown()).toEqual(expected);
    await phone.sync();
    phone = await syncedPhone(server.url, owner);
    expect(await shown()).toEqual(expected);
    expect((await diapers()).at(-1).sharedWithId).toEqual(expect.any(String));
  });

  test('leave the diaper to the other when one is undone, or has its switch turned off', async () => {
    const urine = await addUrine('10:00');
    const [{ id }] = await diapers();
    const undone = await addStool('10:02');
    await phone.store.write((tx) => takeBackRecord(tx, [undone.id, id]));
    expect(await shown()).toEqual(['10:00 wet']);

    const stool = await addStool('10:03');
    await edit(urine, {}, false);
    expect(await shown()).toEqual(['10:03 dirty']);
    await phone.store.write((tx) => takeBackRecord(tx, [stool.id, id]));
    expect(await shown()).toEqual([]);
  });

  test.each([
    [0, '10:02 dirty'],
    [1, '10:00 wet'],
  ])('have their diaper whole again when a deleted one is brought back (%#)', async (which, left) => {
    const source = [await addUrine('10:00'), await addStool('10:02')][which];
    const [before] = await diapers();
    const deletion = await phone.store.write(async (tx) =>
      deleteKeeping(tx, 'record', [source.id], await leavingShared(tx, before, source)),
    );
    expect(await shown()).toEqual([left]);
    await edit((await diapers())[0], { kind: 'cloth' });
    await phone.store.write((tx) => bringBack(tx, deletion));
    expect(await diapers()).toEqual([{ ...before, kind: 'cloth' }]);
  });

  test('split and join their diaper as their times are edited', async () => {
    const [urine, stool] = [await addUrine('10:00'), await addStool('10:02')];
    const move = async ({ id }, clock) => edit(await phone.find('record', id), { time: at(clock) });
    await move(urine, '09:58');
    expect(await shown()).toEqual(['09:58 wet dirty']);
    await move(urine, '08:00');
    expect(await shown()).toEqual(['08:00 wet', '10:02 dirty']);
    await move(stool, '08:01');
    expect(await shown()).toEqual(['08:00 wet dirty']);

    const leoId = await phone.create('baby', {
      familyId: owner.family.id,
      name: 'Leo',
      sex: 'boy',
      birthDate: '2024-01-01',
    });
    await edit(await phone.find('record', stool.id), { babyId: leoId });
    expect(await shown()).toEqual(['08:00 wet']);
    babyId = leoId;
    expect(await shown()).toEqual(['08:01 dirty']);
  });
});

test('readings of one minute are compared in the order of saving, and an edit keeps it', async () => {
  const readings = [];
  // The first has the seconds of the clock, and the others a typed time.
  for (const clock of ['10:00:40', ...Array(7).fill('10:00')])
    readings.push(await add('weight', { time: at(clock), kg: 3 + readings.length }));
  await edit(readings[2], { note: 'Dressed' });
  const earlier = await Promise.all(readings.map((one) => phone.store.read((db) => earlierRecords(db, one))));
  expect(earlier.map(({ previous }) => previous?.kg)).toEqual([undefined, 3, 4, 5, 6, 7, 8, 9]);
  expect(new Set(readings.map(({ time }) => time.slice(11, 16)))).toEqual(new Set(['10:00']));
});

test('a sleep overlaps one that shares a minute of it, but neither its neighbours nor itself', async () => {
  const night = await add('sleep', { time: '2024-03-05T20:00:00.000Z', endTime: at('06:00:40') });
  const overlapped = async (time, endTime, more = {}) =>
    (await phone.store.read((db) => overlappingSleep(db, { babyId, time, endTime, ...more })))?.id;
  expect(await overlapped(at('05:59'), at('07:00'))).toBe(night.id);
  expect(await overlapped(at('01:00'), at('02:00'))).toBe(night.id);
  expect(await overlapped('2024-03-05T19:00:00.000Z', at('07:00'))).toBe(night.id);
  expect(await overlapped(at('06:00'), at('07:00'))).toBeUndefined();
  expect(await overlapped('2024-03-05T19:00:00.000Z', night.time)).toBeUndefined();
  expect(await overlapped(at('01:00'), at('02:00'), { id: night.id })).toBeUndefined();
  expect(await overlapped(at('01:00'), at('02:00'), { babyId: randomUUID() })).toBeUndefined();
});

test('earlier readings go by their times, whatever the order of typing', async () => {
  const weigh = (day, kg) => add('weight', { time: `2024-${day}T12:00:00Z`, kg });
  const compared = async (record) => {
    const { previous, previousMonth } = await phone.store.read((db) => earlierRecords(db, record));
    return [previous?.kg, previousMonth?.kg];
  };
  const march = await weigh('03-20', 6);
  const january = await weigh('01-15', 4);
  expect(await compared(march)).toEqual([4, undefined]);
  await weigh('03-02', 5.5);
  const february = await weigh('02-25', 5.2);
  await weigh('02-03', 4.6);
  expect(await compared(march)).toEqual([5.5, 5.2]);
  await phone.remove('record', february.id);
  expect(await compared(march)).toEqual([5.5, 4.6]);
  expect(await compared(january)).toEqual([undefined, undefined]);
});

describe('the server', () => {
  async function push(type, fields) {
    const changes = [change('record', { babyId, type, time: TIME, ...fields })];
    const [{ status, error }] = (await owner.send('POST', '/sync', { changes })).body.results;
    return status === 200 ? 'stored' : `${status} ${error.message}`;
  }

  test.each(LIMITS)('takes $type $name at its limits, and names them just past', async (limit) => {
    const { type, name, inside, outside } = limit;
    const others = Object.fromEntries(LIMITS.filter((one) => one.type === type).map((one) => [one.name, 10]));
    for (const value of inside) expect(await push(type, { ...others, [name]: value })).toBe('stored');
    for (const value of outside) {
      expect(await push(type, { ...others, [name]: value })).toBe(
        `422 ${name}: must be from ${inside[0]} to ${inside[1]}`,
      );
    }
  });

  const stool = { color: 'white', amount: 'large', form: 'hard', curds: false };
  test.each([
    ['sleep', { endTime: '2024-03-07T06:00:00Z' }, { endTime: '2024-03-07T06:00:01Z' }, '20 hours at most'],
    ['sleep', { endTime: '2024-03-06T10:00:01Z' }, { endTime: TIME }, 'must be after time'],
    ['sleep', { endTime: '2024-03-06T11:00:00Z' }, { endTime: null }, 'endTime'],
    ['breast', { leftSec: 0, rightSec: 1 }, { rightSec: 0 }, 'more than 0'],
    ['pump', { leftMl: 1, rightMl: 0 }, { leftMl: 0 }, 'more than 0'],
    ['formula', { ml: 90 }, { ml: 90.5 }, 'ml'],
    ['stool', stool, { color: 'blue' }, 'color'],
    ['urine', { amount: 'small' }, { amount: 'huge' }, 'amount'],
    ['urine', { amount: 'small', note: '👶'.repeat(200) }, { note: '👶'.repeat(201) }, '0 to 200 characters'],
    ['diaper', { kind: 'pull-up', wet: false, dirty: false }, { kind: 'paper' }, 'kind'],
  ])(
    'takes a valid %s, and names what is wrong with one just past it (%#)',
    async (type, valid, wrong, cause) => {
      expect(await push(type, valid)).toBe('stored');
      expect(await push(type, { ...valid, ...wrong })).toMatch(new RegExp(`^422 .*${cause}`));
    },
  );
});
