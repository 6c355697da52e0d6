import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { elapsedSeconds, recordOfTimer } from '@/domain/care/timers';
import { coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { startServer } from '@/e2e/support/server';
import { latestFeed, openTimer } from './queries';
import { pauseTimer, resumeTimer, startTimer, stopTimer, stopTimerAs } from './timers';

vi.mock('expo-crypto', () => import('node:crypto'));

const START = Date.parse('2024-03-06T10:00:00Z');
const iso = (minutes) => new Date(START + minutes * 60_000).toISOString();
let server, owner, babyId, mum, dad, now;

beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await ownerWithBaby(server.url);
  babyId = owner.babyId;
  dad = await syncedPhone(server.url, await coCaregiver(server.url, owner.family));
  mum = await syncedPhone(server.url, owner);
  mum.now = dad.now = () => now;
});

/** Runs a write on a phone, that many minutes after 10:00. */
function at(minutes, phone, write, ...values) {
  now = START + minutes * 60_000;
  return phone.store.write((tx) => write(tx, ...values));
}
const timerOn = (phone, type = 'breast', baby = babyId) =>
  phone.store.read((db) => openTimer(db, baby, type));
const stop = async (minutes, phone, type?) => at(minutes, phone, stopTimer, await timerOn(phone, type));
const records = (phone) => phone.list('record', babyId);

async function startShared() {
  await at(0, mum, startTimer, babyId, 'breast', 'left');
  await syncAll(mum, dad);
  return timerOn(mum);
}

test('left 5 min, a pause of 3 and right 4 make one record that starts with the timer', async () => {
  const { id } = await startShared();
  await at(5, mum, pauseTimer, babyId, 'breast');
  await at(8, mum, startTimer, babyId, 'breast', 'right');
  await stop(12, mum);
  expect(await records(mum)).toMatchObject([
    { id, time: iso(0), leftSec: 300, rightSec: 240, lastSide: 'right' },
  ]);
  expect(await mum.list('timer', babyId)).toEqual([]);
});

test('starting one side pauses the other, and starting it twice changes nothing', async () => {
  await startShared();
  await at(1, mum, startTimer, babyId, 'breast', 'left');
  await at(2, mum, startTimer, babyId, 'breast', 'right');
  await at(5, mum, startTimer, babyId, 'breast', 'left');
  await stop(6, mum);
  expect(await records(mum)).toMatchObject([{ leftSec: 180, rightSec: 180, lastSide: 'left' }]);
});

test('a sleep leaves out its pauses', async () => {
  await at(0, mum, startTimer, babyId, 'sleep', null);
  await at(30, mum, pauseTimer, babyId, 'sleep');
  await at(40, mum, startTimer, babyId, 'sleep', null);
  await stop(60, mum, 'sleep');
  expect(await records(mum)).toMatchObject([{ type: 'sleep', time: iso(0), endTime: iso(50) }]);
});

test('twins have a timer each', async () => {
  const twin = await mum.create('baby', {
    familyId: owner.family.id,
    name: 'Leo',
    sex: 'boy',
    birthDate: '2024-01-01',
  });
  await startShared();
  await at(3, mum, startTimer, twin, 'breast', 'right');
  await stop(5, mum);
  expect(await records(mum)).toMatchObject([{ leftSec: 300, rightSec: 0 }]);
  expect(elapsedSeconds(await timerOn(mum, 'breast', twin), now)).toBe(120);
});

test('two phones that stop it make one record', async () => {
  await startShared();
  await stop(10, mum);
  await stop(11, dad);
  await syncAll(mum, dad);
  expect(await owner.entries('record')).toHaveLength(1);
  expect(await records(mum)).toEqual(await records(dad));
  expect(await timerOn(dad)).toBeNull();
});

test.each([
  ['kept', [{ leftSec: 600, rightSec: 0 }]],
  ['deleted', []],
])(
  'a timer revived by a late offline edit neither shows nor saves again, with its record %s',
  async (fate, left) => {
    const timer = await startShared();
    await stop(10, mum);
    if (fate === 'deleted') await mum.remove('record', timer.id);
    await mum.sync();
    await at(20, dad, startTimer, babyId, 'breast', 'right');
    await syncAll(dad, mum);
    expect(await owner.entries('timer')).toMatchObject([{ id: timer.id }]);

    for (const phone of [mum, dad, await syncedPhone(server.url, owner)]) {
      expect(await timerOn(phone)).toBeNull();
      expect(await at(30, phone, stopTimer, timer)).toEqual({ outcome: 'gone' });
      expect(await records(phone)).toMatchObject(left);
      expect((await at(30, phone, latestFeed, babyId, now))?.record).not.toBeNull();
    }
    await at(40, dad, startTimer, babyId, 'breast', 'left');
    expect((await timerOn(dad)).stretches).toEqual([{ side: 'left', from: iso(40), to: null }]);
  },
);

test.each([
  ['first', () => [mum, dad]],
  ['last', () => [dad, mum]],
])('a feed stopped at 15 minutes stays so after a Stop at 78, when it is sent %s', async (_, inOrder) => {
  const { id } = await startShared();
  await stop(15, mum);
  await mum.edit('record', id, { note: 'Sleepy' });
  await stop(78, dad);
  await syncAll(...inOrder());
  for (const phone of [mum, dad]) {
    expect(await records(phone)).toMatchObject([{ leftSec: 900, note: 'Sleepy' }]);
    expect(await phone.notices()).toEqual([]);
  }
});

test('a note typed while another phone stopped the timer joins its record', async () => {
  const timer = await startShared();
  const shown = recordOfTimer(timer, START + 5 * 60_000);
  await stop(9, dad);
  await syncAll(dad, mum);
  await at(10, mum, stopTimerAs, timer.id, shown, {
    time: shown.time,
    leftSec: 300,
    rightSec: 0,
    note: 'Sleepy',
  });
  expect(await records(mum)).toMatchObject([{ leftSec: 540, note: 'Sleepy' }]);
});

test.each([
  ['breast', 'left', 120],
  ['sleep', null, 14 * 60],
])('a %s timer is saved unasked only up to its believable length', async (type, side, minutes) => {
  await at(0, mum, startTimer, babyId, type, side);
  expect(await stop(minutes + 1, mum, type)).toEqual({ outcome: 'forgotten' });
  expect(await records(mum)).toEqual([]);
  expect(await stop(minutes, mum, type)).toMatchObject({ outcome: 'saved' });
});

test('a phone whose clock is behind the starter still saves a valid record', async () => {
  await startShared();
  await stop(-1, dad);
  await dad.sync();
  expect(await owner.entries('record')).toMatchObject([{ leftSec: 1, rightSec: 0 }]);
});

test('undoing a stop takes the record away and lets the timer run on', async () => {
  await startShared();
  const { timer } = await stop(5, mum);
  await at(6, mum, resumeTimer, timer);
  await syncAll(mum, dad);
  await stop(8, dad);
  expect(await records(dad)).toMatchObject([{ time: iso(0), leftSec: 480 }]);
});

test('the latest feed may be a running timer, but not one dated ahead by a wrong clock', async () => {
  const bottle = (minutes) => mum.create('record', { babyId, type: 'formula', time: iso(minutes), ml: 90 });
  const latest = (minutes) => at(minutes, mum, latestFeed, babyId, START + minutes * 60_000);
  expect(await latest(0)).toBeNull();
  await bottle(-60);
  await bottle(600);
  expect(await latest(0)).toMatchObject({ time: iso(-60), record: { ml: 90 } });
  await startShared();
  expect(await latest(5)).toEqual({ time: iso(0), record: null });
});
