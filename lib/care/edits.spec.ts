import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { change, ownerWithBaby } from '@/e2e/support/caller';
import { syncedPhone } from '@/e2e/support/headless-phone';
import { LIMITS } from '@/e2e/support/record-limits';
import { startServer } from '@/e2e/support/server';
import { addRecord, changeRecord } from './edits';
import { earlierRecords } from './queries';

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
