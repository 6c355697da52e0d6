import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { HOUR_MS } from '@/domain/calendar';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { holdSync } from '@/e2e/support/held-call';
import { startServer } from '@/e2e/support/server';

let server, owner, relative;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  owner = await ownerWithBaby(server.url);
  relative = await coCaregiver(server.url, owner.family);
});

const day = (number) => `2024-03-0${number}T00:00:00.000Z`;
const memo = (text, overrides?) =>
  change('memo', { familyId: owner.family.id, text, done: false }, overrides);
const push = async (user, ...changes) => (await user.send('POST', '/sync', { changes })).body.results;
const pull = async (user, since = '') => (await user.send('GET', `/sync?since=${since}`)).body;
const statuses = (results) => results.map(({ status }) => status);

describe('a push', () => {
  it('lets the latest version win, takes a repeat, and keeps the first author', async () => {
    const first = memo('A', { updatedAt: day(2) });
    const version = (text, number) => memo(text, { id: first.id, updatedAt: day(number) });
    await push(owner, { ...first, payload: { ...first.payload, authorId: relative.userId } });
    const results = await push(relative, first, version('older', 1), version('as new', 2), version('B', 3));
    expect(statuses(results)).toEqual([200, 409, 409, 200]);
    expect(results[1].current).toMatchObject({ updatedAt: day(2), payload: { text: 'A' } });
    expect(await relative.entries('memo')).toMatchObject([{ text: 'B', authorId: owner.userId }]);
  });

  it('is a conflict when the phone had not seen the stored version', async () => {
    const stored = memo('A', { updatedAt: day(2) });
    const basedOn = (baseUpdatedAt) => memo('B', { id: stored.id, updatedAt: day(3), baseUpdatedAt });
    const results = await push(owner, stored, basedOn(null), basedOn(day(1)), basedOn(day(2)));
    expect(statuses(results)).toEqual([200, 409, 409, 200]);
  });

  it('applies in order, so a baby and its record share a call', async () => {
    const baby = change('baby', {
      familyId: owner.family.id,
      name: 'Leo',
      sex: 'boy',
      birthDate: '2024-01-01',
    });
    const feed = (ml) => change('record', { babyId: baby.id, type: 'formula', time: day(1), ml });
    const results = await push(owner, feed(90), baby, feed(401), feed(120));
    expect(statuses(results)).toEqual([403, 200, 422, 200]);
    expect(results[2].error.message).toBe('ml: must be from 1 to 400');
  });

  it('allows a clock to be 48 hours ahead', async () => {
    const inHours = (hours) =>
      change('record', {
        babyId: owner.babyId,
        type: 'formula',
        ml: 90,
        time: new Date(Date.now() + hours * HOUR_MS),
      });
    expect(statuses(await push(owner, inHours(47), inHours(49)))).toEqual([200, 422]);
  });

  it('takes a full batch of the longest entries', async () => {
    const longest = {
      babyId: owner.babyId,
      title: '🍼'.repeat(50),
      date: '2024-02-12',
      note: '🍼'.repeat(2000),
    };
    const results = await push(owner, ...Array.from({ length: 500 }, () => change('milestone', longest)));
    expect(statuses(results)).toEqual(Array(500).fill(200));
  });
});

describe('a pull', () => {
  it('gives what was stored since the cursor, whatever its clock time, and tombstones bare', async () => {
    const doomed = memo('Gone', { updatedAt: day(1) });
    await push(owner, doomed);
    const { cursor } = await pull(relative);
    await push(owner, memo('Old', { updatedAt: '2001-01-01T00:00:00.000Z' }));
    await push(owner, { ...doomed, updatedAt: day(2), deleted: true });
    expect((await pull(relative, cursor)).changes).toMatchObject([
      { payload: { text: 'Old' } },
      { id: doomed.id, deleted: true, payload: null },
    ]);
  });

  it('gives a reminder to its user only', async () => {
    await owner.store([
      change('reminder', { babyId: owner.babyId, userId: owner.userId, intervalMin: 60, enabled: true }),
    ]);
    expect(await owner.entries('reminder')).toHaveLength(1);
    expect(await relative.entries('reminder')).toEqual([]);
  });

  it('comes in pages, and misses no edit made between them', async () => {
    const memos = Array.from({ length: 2500 }, (_, index) => memo(`${index}`, { updatedAt: day(1) }));
    await owner.store(memos);
    const first = await pull(relative);
    expect([first.more, first.changes.length, first.progress.toFixed(1)]).toEqual([true, 2000, '0.8']);
    await owner.store([memo('Edited', { id: memos[0].id })]);
    const last = await pull(relative, first.cursor);
    expect([last.more, last.progress, last.changes.at(-1).payload.text]).toEqual([false, 1, 'Edited']);
    expect(new Set([...first.changes, ...last.changes].map(({ id }) => id)).size).toBe(2501);
  });

  it('misses nothing while others push at the same moment', async () => {
    const seen = new Set();
    let cursor = (await pull(relative)).cursor;
    let writing = true;
    const writers = Promise.all(
      [1, 2, 3, 4].map(async () => {
        for (let count = 0; count < 25; count++) await push(owner, memo('x'));
      }),
    ).finally(() => (writing = false));
    for (let last = false; !last;) {
      last = !writing;
      const page = await pull(relative, cursor);
      for (const { id } of page.changes) seen.add(id);
      cursor = page.cursor;
    }
    await writers;
    expect(seen.size).toBe(100);
  });

  it('refuses a cursor that the server never gave', async () => {
    const { cursor } = await pull(owner);
    for (const since of ['2024-03-06T09:30:00.000Z', `${cursor}0`, `${cursor}.5`, cursor.slice(1)]) {
      expect((await pull(owner, since)).error.code).toBe('cursor_invalid');
    }
  });

  it('that waits is answered by the next change, or empty when its time is up', async () => {
    const held = await holdSync(relative);
    await push(owner, memo('Now'));
    const { body } = await held.answer();
    expect(body.changes).toMatchObject([{ payload: { text: 'Now' } }]);
    const idle = await relative.send('GET', `/sync?since=${body.cursor}&wait=0.05`);
    expect(idle.body).toMatchObject({ changes: [], cursor: body.cursor, familyChanged: false });
  });
});
