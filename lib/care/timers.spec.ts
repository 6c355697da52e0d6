import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { withSides, withStart } from '@/domain/care/timer-corrections';
import { elapsedSeconds, splitForgotten } from '@/domain/care/timers';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { startServer } from '@/e2e/support/server';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import { keepSettlingStops } from './crossed-stops';
import { latestFeed, openTimer } from './queries';
import { noteTimer, takeNotesFromOldDrafts } from './timer-notes';
import { correctTimer, pauseTimer, resumeTimer, startTimer, stopTimer, stopTimerAs } from './timers';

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
  now = START;
  mum.now = dad.now = () => now;
  [mum, dad].forEach(keepSettlingStops);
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

const sleeps = async (phone) => (await records(phone)).map(({ time, endTime }) => [time, endTime]).reverse();
const note = async (minutes, phone, text, type?) =>
  at(minutes, phone, noteTimer, await timerOn(phone, type), text);
const correct = async (minutes, phone, correction, type?) =>
  at(minutes, phone, correctTimer, await timerOn(phone, type), correction);

async function startShared(type = 'breast') {
  await at(0, mum, startTimer, babyId, type, type === 'breast' ? 'left' : null);
  await syncAll(mum, dad);
  return timerOn(mum, type);
}

async function wake(phone, from, until) {
  await at(from, phone, pauseTimer, babyId, 'sleep');
  await at(until, phone, startTimer, babyId, 'sleep', null);
}

/** Syncs until what each phone put right has gone round, and checks both, with no timer and no notice left. */
async function expectOnBoth(phones, check) {
  await syncAll(...phones, ...phones);
  for (const phone of phones) {
    await check(phone);
    expect(await phone.notices()).toEqual([]);
    expect([await timerOn(phone), await timerOn(phone, 'sleep')]).toEqual([null, null]);
  }
}

const ORDERS = [
  ['Mum', () => [mum, dad]],
  ['Dad', () => [dad, mum]],
];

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
  await stop(9, dad);
  await syncAll(dad, mum);
  await at(10, mum, noteTimer, timer, 'Sleep');
  await at(10, mum, noteTimer, timer, 'Sleepy');
  expect(await records(mum)).toMatchObject([{ leftSec: 540, note: 'Sleepy' }]);
});

test.each([
  ['breast', 'left', 120],
  ['sleep', null, 14 * 60],
])('a %s timer is saved unasked only up to its believable length', async (type, side, minutes) => {
  await at(0, mum, startTimer, babyId, type, side);
  expect(await stop(minutes + 1, mum, type)).toEqual({ outcome: 'ask' });
  expect(await at(minutes + 1, mum, startTimer, babyId, type, side)).toEqual({ outcome: 'ask' });
  expect(await records(mum)).toEqual([]);
  expect(await stop(minutes, mum, type)).toMatchObject({ outcome: 'saved' });
});

test("a forgotten timer's typed length keeps what another phone did meanwhile", async () => {
  const timer = await startShared();
  const forgotten = splitForgotten(timer, START + 600 * 60_000);
  const typed = (values) => ({ time: iso(0), leftSec: 1200, rightSec: 0, note: '', ...values });
  await note(601, mum, 'Hiccups');
  await syncAll(mum, dad);
  await at(602, dad, stopTimerAs, timer, forgotten, typed({}));
  await syncAll(dad, mum);
  expect(await records(mum)).toMatchObject([{ leftSec: 1200, note: 'Hiccups' }]);
  await at(603, mum, stopTimerAs, timer, forgotten, typed({ leftSec: 900 }));
  expect(await records(mum)).toMatchObject([{ leftSec: 900, note: 'Hiccups' }]);
});

test('a phone whose clock is behind the starter still saves a valid record', async () => {
  await startShared();
  await stop(-1, dad);
  await dad.sync();
  expect(await owner.entries('record')).toMatchObject([{ leftSec: 1, rightSec: 0 }]);
});

test('undoing a stop takes the record away and lets the timer run on', async () => {
  await startShared();
  await at(6, mum, resumeTimer, await stop(5, mum));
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

test('a pull with no crossed Stop in it opens no write besides its own', async () => {
  await startShared('sleep');
  await wake(mum, 240, 300);
  await stop(600, mum, 'sleep');
  await syncAll(mum, dad);
  await mum.create('record', { babyId, type: 'formula', time: iso(600), ml: 90 });
  await mum.sync();
  const write = vi.spyOn(dad.store, 'write');
  await dad.exchange.pull();
  await dad.store.vacuum();
  expect(await records(dad)).toHaveLength(3);
  expect(write).toHaveBeenCalledOnce();
});

describe('corrections', () => {
  test("a running sleep's start moves back on every phone, and it runs on", async () => {
    await startShared('sleep');
    await correct(5, mum, (timer, time) => withStart(timer, iso(-20), time), 'sleep');
    await syncAll(mum, dad);
    expect(await records(dad)).toEqual([]);
    await stop(30, dad, 'sleep');
    expect(await sleeps(dad)).toEqual([[iso(-20), iso(30)]]);
  });

  test('a side is set while the other runs on, and a note typed offline meanwhile stays', async () => {
    await startShared();
    await at(10, mum, startTimer, babyId, 'breast', 'right');
    await correct(12, mum, (timer, time) => withSides(timer, { left: 240 }, time));
    await note(13, dad, 'Hiccups');
    await syncAll(mum, dad);
    await stop(15, dad);
    expect(await records(dad)).toMatchObject([
      { time: iso(0), leftSec: 240, rightSec: 300, lastSide: 'right', note: 'Hiccups' },
    ]);
  });

  test('a correction that comes after a Stop brings no timer back', async () => {
    const timer = await startShared();
    await stop(5, mum);
    await at(6, mum, correctTimer, timer, (latest, time) => withStart(latest, iso(-5), time));
    expect(await mum.list('timer', babyId)).toEqual([]);
  });
});

describe('a feed that was paused and left', () => {
  test('after over an hour, Start saves it and begins another, which the reminder counts from', async () => {
    const old = await startShared();
    await note(5, mum, 'Dozed off');
    await at(10, mum, pauseTimer, babyId, 'breast');
    expect(await at(290, mum, startTimer, babyId, 'breast', 'right')).toMatchObject({ outcome: 'saved' });
    expect(await records(mum)).toMatchObject([
      { id: old.id, time: iso(0), leftSec: 600, rightSec: 0, note: 'Dozed off' },
    ]);
    expect(await timerOn(mum)).toMatchObject({
      note: '',
      stretches: [{ side: 'right', from: iso(290), to: null }],
    });
    expect(await at(291, mum, latestFeed, babyId, now)).toEqual({ time: iso(290), record: null });
  });

  test('up to an hour, it goes on', async () => {
    await startShared();
    await at(10, mum, pauseTimer, babyId, 'breast');
    await at(70, mum, startTimer, babyId, 'breast', 'right');
    await stop(75, mum);
    expect(await records(mum)).toMatchObject([{ time: iso(0), leftSec: 600, rightSec: 300 }]);
  });
});

describe('a paused sleep', () => {
  const NIGHT = [
    [iso(0), iso(240)],
    [iso(300), iso(600)],
  ];

  test('is saved as its stretches, and Undo takes them all back', async () => {
    await startShared('sleep');
    await note(1, mum, 'Teething', 'sleep');
    await wake(mum, 240, 300);
    const saved = await stop(600, mum, 'sleep');
    await syncAll(mum, dad);
    expect(await sleeps(dad)).toEqual(NIGHT);
    expect((await records(dad)).map((record) => record.note)).toEqual(['', 'Teething']);

    await at(601, mum, resumeTimer, saved);
    await syncAll(mum, dad);
    expect(await records(dad)).toEqual([]);
    expect(await timerOn(dad, 'sleep')).toMatchObject({ stretches: saved.timer.stretches, note: 'Teething' });
  });

  test('that was forgotten asks only for its long stretch', async () => {
    await startShared('sleep');
    await wake(mum, 240, 300);
    const timer = await timerOn(mum, 'sleep');
    expect(await stop(1500, mum, 'sleep')).toEqual({ outcome: 'ask' });
    const forgotten = splitForgotten(timer, now);
    expect(forgotten.asked.time).toBe(iso(300));
    const typed = { time: iso(300), endTime: iso(600), note: '' };
    const saved = await at(1501, mum, stopTimerAs, timer, forgotten, typed);
    await expectOnBoth([mum, dad], async (phone) => expect(await sleeps(phone)).toEqual(NIGHT));
    await at(1502, mum, resumeTimer, saved);
    expect(await records(mum)).toEqual([]);
  });

  describe.each(ORDERS)('stopped on two phones, with %s first online', (_, inOrder) => {
    test('makes the same records, with the times of the earlier Stop', async () => {
      await startShared('sleep');
      await wake(mum, 240, 300);
      await syncAll(mum, dad);
      await stop(600, mum, 'sleep');
      await stop(660, dad, 'sleep');
      await expectOnBoth(inOrder(), async (phone) => expect(await sleeps(phone)).toEqual(NIGHT));
    });

    test('gets no stretch that only the later Stop had', async () => {
      await startShared('sleep');
      await stop(600, mum, 'sleep');
      await wake(dad, 240, 300);
      await wake(dad, 400, 410);
      await stop(660, dad, 'sleep');
      await expectOnBoth(inOrder(), async (phone) =>
        expect(await sleeps(phone)).toEqual([[iso(0), iso(600)]]),
      );
    });

    test('keeps the stretches that only the earlier Stop had', async () => {
      await startShared('sleep');
      await wake(mum, 240, 300);
      await stop(600, mum, 'sleep');
      await stop(660, dad, 'sleep');
      await expectOnBoth(inOrder(), async (phone) => expect(await sleeps(phone)).toEqual(NIGHT));
    });

    test.each([
      ['runs on', undefined, 660],
      ['is stopped before', 600, 600],
      ['is stopped after', 700, 660],
    ])('is saved once when one Stop was undone and the timer %s', async (_how, again, end) => {
      await startShared('sleep');
      await wake(mum, 240, 300);
      await syncAll(mum, dad);
      await at(501, mum, resumeTimer, await stop(500, mum, 'sleep'));
      await stop(660, dad, 'sleep');
      if (again) await stop(again, mum, 'sleep');
      now = START + 800 * 60_000;
      await expectOnBoth(inOrder(), async (phone) =>
        expect(await sleeps(phone)).toEqual([NIGHT[0], [iso(300), iso(end)]]),
      );
    });
  });
});

describe('the note', () => {
  const expectNote = (phones, text) =>
    expectOnBoth(phones, async (phone) => expect(await records(phone)).toMatchObject([{ note: text }]));

  test('syncs key by key from a screen that lags, and moves to the record without a notice', async () => {
    const shown = await startShared();
    for (const [index, text] of ['H', 'Hx', 'H', '', 'Hi', 'Hi ', 'Hi there '].entries()) {
      await at(1, mum, noteTimer, shown, text);
      if (index === 4) await at(1, dad, startTimer, babyId, 'breast', 'right');
      if (index !== 2) await syncAll(mum, dad);
    }
    await stop(5, dad);
    await expectNote([dad, mum], 'Hi there');
  });

  test('typed right up to Stop, with a key still on its way, is saved as last typed', async () => {
    await startShared();
    await note(1, mum, 'Hicx');
    mum.network = async (request, send) => {
      const answer = await send(request);
      if (request.method !== 'POST') return answer;
      mum.network = (next, sendNext) => sendNext(next);
      await note(1, mum, 'Hiccups');
      await stop(2, mum);
      return answer;
    };
    await expectNote([mum, dad], 'Hiccups');
  });

  describe.each(ORDERS)('typed while another phone stops the timer, with %s first online', (_, inOrder) => {
    test.each([
      ['before', 4],
      ['after', 20],
    ])('ends on the record when typed %s the Stop', async (_when, minute) => {
      await startShared();
      await note(1, mum, 'Hicups');
      await syncAll(mum, dad);
      await stop(10, dad);
      await note(minute, mum, 'Hiccups, twice');
      now = START + 30 * 60_000;
      await expectNote(inOrder(), 'Hiccups, twice');
      expect(await records(mum)).toMatchObject([{ leftSec: 600 }]);
      expect(await owner.entries('timer')).toEqual([]);
    });

    test("joins the other person's", async () => {
      await startShared();
      await note(4, mum, 'Hiccups');
      await note(5, dad, 'Burped');
      await stop(10, dad);
      await expectNote(inOrder(), 'Burped\nHiccups');
    });

    test.each([
      ['sent', true],
      ['unsent', false],
    ])('is not replaced by the stale copy that a later Stop saved, when it was %s', async (_how, isSent) => {
      await startShared();
      await note(1, dad, 'Hicups');
      await syncAll(dad, mum);
      await note(4, mum, 'Hiccups, twice');
      if (isSent) await mum.sync();
      await stop(10, mum);
      await stop(11, dad);
      await expectNote(inOrder(), 'Hiccups, twice');
    });

    test('follows the timer through Undo', async () => {
      await startShared();
      await note(4, mum, 'Hiccups');
      await at(11, dad, resumeTimer, await stop(10, dad));
      await syncAll(...inOrder(), ...inOrder());
      await stop(15, dad);
      await expectNote([dad, mum], 'Hiccups');
    });

    test('stays readable when the record has no room for both', async () => {
      await startShared();
      await note(4, mum, 'm'.repeat(150));
      await note(5, dad, 'd'.repeat(150));
      await stop(10, dad);
      await syncAll(...inOrder(), ...inOrder());
      expect(await records(mum)).toMatchObject([{ note: 'd'.repeat(150) }]);
      expect(await mum.notices()).toMatchObject([
        { reason: 'lost', change: { payload: { note: 'm'.repeat(150) } } },
      ]);
    });

    test('stays readable when the timer was discarded instead', async () => {
      const { id } = await startShared();
      await note(4, mum, 'Hiccups');
      now += 60_000;
      await dad.remove('timer', id);
      await syncAll(...inOrder(), ...inOrder());
      expect(await mum.notices()).toMatchObject([
        { reason: 'lost', change: { payload: { note: 'Hiccups' } } },
      ]);
    });
  });

  test.each(ORDERS)(
    'that differs on two phones that both stop stays readable, with %s first online',
    async (_, inOrder) => {
      await startShared();
      await note(4, mum, 'Hiccups');
      await note(5, dad, 'Burped');
      await stop(10, mum);
      await stop(11, dad);
      await syncAll(...inOrder(), ...inOrder());
      for (const phone of [mum, dad])
        expect(await records(phone)).toMatchObject([{ leftSec: 600, note: 'Burped' }]);
      expect(await mum.notices()).toMatchObject([
        { reason: 'lost', change: { payload: { note: 'Hiccups' } } },
      ]);
      expect(await dad.notices()).toMatchObject([{ reason: 'replaced' }]);
    },
  );

  test('that was corrected on the record does not come back from a phone that slept', async () => {
    const { id } = await startShared();
    await note(1, mum, 'Hicups');
    await syncAll(mum, dad);
    await stop(10, dad);
    await dad.edit('record', id, { note: 'Sneezes' });
    await expectNote([dad, mum], 'Sneezes');
  });

  test('that two people replace unseen is reported to both', async () => {
    await startShared();
    await note(1, mum, 'Hiccups');
    await note(2, dad, 'Burped');
    await syncAll(mum, dad);
    expect(await mum.notices()).toMatchObject([{ reason: 'lost', change: { payload: { note: 'Hiccups' } } }]);
    expect(await dad.notices()).toMatchObject([{ reason: 'replaced' }]);
  });

  test('that is too long is kept whole, and Stop waits for it to be shortened', async () => {
    await startShared();
    await note(1, mum, 'a'.repeat(201));
    await syncAll(mum, dad);
    expect(await stop(5, dad)).toEqual({ outcome: 'ask' });
    expect((await timerOn(dad)).note).toHaveLength(201);
  });
});

describe('with release 0.1.1', () => {
  /** Sends as that release does: with no format, and none of the newer fields. */
  async function sendOld(...changes) {
    const { body } = await owner.send('POST', '/sync', { changes });
    expect(body.results.map(({ status }) => status)).toEqual(changes.map(() => 200));
  }

  test('its timer takes a note, which neither its Pause nor its Stop drops', async () => {
    const stretch = { side: 'left', from: iso(0), to: null };
    const timer = change('timer', { babyId, type: 'breast', stretches: [stretch] }, { updatedAt: iso(0) });
    const { id } = timer;
    await sendOld(timer);
    await syncAll(mum, dad);
    await note(1, dad, 'Hiccups');
    await dad.sync();
    const stretches = [{ ...stretch, to: iso(5) }];
    await sendOld(change('timer', { ...timer.payload, stretches }, { id, updatedAt: iso(5) }));
    await syncAll(mum, dad);
    expect(await timerOn(mum)).toMatchObject({ stretches, note: 'Hiccups' });

    const feed = { babyId, type: 'breast', time: iso(0), leftSec: 300, rightSec: 0, note: '' };
    await sendOld(change('record', feed, { id, updatedAt: iso(6) }), {
      ...timer,
      updatedAt: iso(6),
      deleted: true,
    });
    await expectOnBoth([mum, dad], async (phone) =>
      expect(await records(phone)).toMatchObject([{ leftSec: 300, note: 'Hiccups' }]),
    );
  });

  test("the note in its draft of a running timer becomes the timer's", async () => {
    const { id } = await startShared();
    const [name, values] = [`family.draft.record.timer.${id}`, { leftSec: { text: '3' } }];
    await at(1, mum, writeValue, name, { note: 'Hiccups', values });
    await takeNotesFromOldDrafts(mum);
    expect((await timerOn(mum)).note).toBe('Hiccups');
    expect(await mum.store.read((db) => readValue(db, name))).toEqual({ values });
  });
});
