import { statSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { call, change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { ON_POSTGRES } from '@/e2e/support/fresh-data';
import { holdSync } from '@/e2e/support/held-call';
import { startDurableServer } from '@/e2e/support/server';
import { everythingStored, filesUnder, withDatabase } from '@/e2e/support/stored-data';
import { downloadPhoto, noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';
import { seededRandom } from '@/scripts/sample/random';
import { deleteFamily } from './family/changes';

let server, url;
beforeEach(async () => {
  server = await startDurableServer();
  url = server.url;
});
afterEach(() => {
  vi.useRealTimers();
  return server.stop();
});

const milestone = ({ babyId }, note, overrides?) =>
  change('milestone', { babyId, title: 'First', date: '2024-02-12', note }, overrides);

async function foundOf(traces) {
  const stored = await everythingStored(server.env);
  return traces.filter((trace) => stored.includes(trace));
}

describe('deleting an account', () => {
  it("leaves nothing of an owner's family in the database or the data folder", async () => {
    const owner = await ownerWithBaby(url, { name: 'Wilhelmina' });
    const neighbour = await ownerWithBaby(url, { name: 'Bartholomew' });
    // Interleaved and rewritten at other lengths, so that rows share pages and leave copies as they move.
    const random = seededRandom(5);
    const ids = Array.from({ length: 600 }, () => random.id());
    const words = (word) => word.repeat(1 + Math.floor(random.between(0, 1) ** 3 * 100));
    for (let round = 0; round < 4; round++) {
      const updatedAt = `2024-03-0${round + 1}T00:00:00.000Z`;
      for (let start = 0; start < ids.length; start += 30) {
        const batch = ids.slice(start, start + 30).filter(() => round === 0 || random.chance(0.5));
        await owner.store(batch.map((id) => milestone(owner, words('private words '), { id, updatedAt })));
        await neighbour.store([1, 2, 3, 4, 5].map(() => milestone(neighbour, words('next door '))));
      }
    }
    const jpeg = await noisyJpeg();
    const { body: photo } = await uploadPhoto(url, owner, jpeg);
    await downloadPhoto(url, owner, `${photo.id}?size=thumb`);
    const traces = [owner.email, owner.userId, owner.family.id, owner.family.inviteCode, owner.babyId];
    traces.push('Wilhelmina', 'private words', photo.id, jpeg.toString('latin1'), ...ids);
    expect(await foundOf(traces)).toEqual(traces);

    expect((await owner.send('DELETE', '/account')).status).toBe(204);

    expect(await foundOf([...traces, 'Bartholomew'])).toEqual(['Bartholomew']);
    expect(filesUnder(`${server.env.DATA_DIR}/photos`)).toEqual([]);
    expect(await neighbour.entries('milestone')).toHaveLength(400);
  });

  it("keeps a co-caregiver's entries and photos, and nothing that names them", async () => {
    const owner = await ownerWithBaby(url);
    const relative = await coCaregiver(url, owner.family);
    const reminder = { babyId: owner.babyId, userId: relative.userId, intervalMin: 120, enabled: true };
    await relative.store([milestone(owner, 'At the park'), change('reminder', reminder)]);
    const { body: photo } = await uploadPhoto(url, relative, await noisyJpeg());

    await relative.send('DELETE', '/account');

    expect(await foundOf([relative.email, relative.userId, 'At the park'])).toEqual(['At the park']);
    expect((await downloadPhoto(url, owner, photo.id)).status).toBe(200);
  });

  it("ends its tokens, tells the family's phones, and frees the address for a new start", async () => {
    const owner = await ownerWithBaby(url);
    const relativesPhone = await holdSync(await coCaregiver(url, owner.family));
    const ownOtherPhone = await holdSync(owner);

    await owner.send('DELETE', '/account');

    expect((await ownOtherPhone.answer()).status).toBe(401);
    expect((await relativesPhone.answer()).body.error.code).toBe('no_family');
    const { body: again } = await call(url, 'POST', '/auth/verify', { email: owner.email, code: '000000' });
    expect(again.isNewUser).toBe(true);
    expect((await call(url, 'GET', '/account', undefined, again.accessToken)).body.family).toBeNull();
    expect((await owner.send('GET', '/account')).status).toBe(401);
    expect((await call(url, 'POST', '/auth/refresh', owner.tokens)).body.error.code).toBe('account_deleted');
  });

  it('removes the files at the next start if the process died after the rows went', async () => {
    const owner = await ownerWithBaby(url);
    await uploadPhoto(url, owner, await noisyJpeg());
    await server.pause();
    await withDatabase(server.env, (db) => deleteFamily(db, owner.family));
    expect(filesUnder(`${server.env.DATA_DIR}/photos`)).toHaveLength(1);
    await server.resume();
    expect(await foundOf([owner.family.id])).toEqual([]);
  });
});

describe.skipIf(ON_POSTGRES)('a large embedded database', () => {
  it('is rewritten a day after a deletion, not during it', async () => {
    const owner = await ownerWithBaby(url);
    for (let batch = 0; batch < 9; batch++) {
      await owner.store(Array.from({ length: 500 }, () => milestone(owner, '🍼'.repeat(2000))));
    }
    const megabytes = () => statSync(`${server.env.DATA_DIR}/server.db`).size / 2 ** 20;
    await owner.send('DELETE', '/account');
    expect(megabytes()).toBeGreaterThan(32);
    vi.setSystemTime(Date.now() + DAY_MS);
    await server.restart();
    expect(megabytes()).toBeLessThan(1);
  });
});

describe('membership', () => {
  it("adds up, covers the owner's family, and lapses without hiding anything", async () => {
    vi.setSystemTime('2025-01-31T09:30:00.000Z');
    const owner = await ownerWithBaby(url);
    const relative = await coCaregiver(url, owner.family);
    const held = await holdSync(relative);
    const buy = async (plan) => (await owner.send('POST', '/membership', { plan })).body;

    expect(await buy('monthly')).toEqual({ isMember: true, memberUntil: '2025-02-28T09:30:00.000Z' });
    expect(await buy('yearly')).toEqual({ isMember: true, memberUntil: '2026-02-28T09:30:00.000Z' });
    expect((await buy('weekly')).error.message).toMatch(/^plan: /);
    expect((await held.answer()).body.familyChanged).toBe(true);
    expect((await relative.send('GET', '/account')).body).toMatchObject({
      user: { isMember: false },
      family: { premium: true },
    });

    vi.setSystemTime('2026-06-01T00:00:00.000Z');
    expect((await relative.send('GET', '/account')).body.family.premium).toBe(false);
    expect(await relative.entries('baby')).toHaveLength(1);
    expect((await buy('monthly')).memberUntil).toBe('2026-07-01T00:00:00.000Z');
  });
});
