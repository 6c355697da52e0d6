import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DATA_FORMAT } from '@/domain/entities/formats';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { isPush, syncedPhone } from '@/e2e/support/headless-phone';
import { startServer } from '@/e2e/support/server';
import { editEntry } from '@/lib/core/db/edits';
import { writeValue } from '@/lib/core/db/key-values';
import { attach } from './account';
import { upgradeFormat } from './upgrade';

const LATER = DATA_FORMAT + 1;
const LONG_AGO = { updatedAt: '2000-01-01T00:00:00.000Z' };
const time = '2024-03-06T09:00:00.000Z';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

const push = async (user, one, format?) =>
  (await user.send('POST', '/sync', { changes: [one], format })).body.results[0];

/** What a made-up later release writes. */
const laterEntries = ({ babyId, family }) => ({
  'a field': change(
    'milestone',
    { babyId, title: 'Swim', date: '2024-03-06', pool: { lanes: [1, 2] } },
    LONG_AGO,
  ),
  'a record type': change('record', { babyId, type: 'bath', time, waterCelsius: 37 }, LONG_AGO),
  'a choice': change('record', { babyId, type: 'urine', time, amount: 'huge' }, LONG_AGO),
  'an unsaid choice': change(
    'record',
    { babyId, type: 'diaper', time, wet: true, dirty: false, kind: null },
    LONG_AGO,
  ),
  'a category': change(
    'ledger',
    { familyId: family.id, kind: 'expense', amount: 5, category: 'pets', date: '2024-03-06' },
    LONG_AGO,
  ),
});

describe('with a phone of a later release', () => {
  test.each(Object.keys(laterEntries({ babyId: '', family: {} })))(
    '%s stays whole through an edit, a deletion and its Undo on this one',
    async (what) => {
      const owner = await ownerWithBaby(server.url);
      const { entity, id, payload, ...rest } = laterEntries(owner)[what];
      await owner.store([{ entity, id, payload, ...rest }], LATER);
      const phone = await syncedPhone(server.url, owner);
      await phone.edit(entity, id, { note: 'Edited' });
      await phone.sync();
      expect(await owner.entries(entity)).toMatchObject([{ ...payload, note: 'Edited' }]);

      const shown = await phone.find(entity, id);
      await phone.remove(entity, id);
      await phone.sync();
      await phone.store.write((tx) => editEntry(tx, entity, shown));
      await phone.sync();
      const [kept] = [...(await owner.entries(entity)), await phone.find(entity, id)];
      expect(kept).toMatchObject(payload);
    },
  );

  test('the server keeps a type or a choice that it does not know only from a later format', async () => {
    const owner = await ownerWithBaby(server.url);
    const entries = laterEntries(owner);
    for (const one of [entries['a record type'], entries['a choice']]) {
      expect((await push(owner, one, DATA_FORMAT)).status).toBe(422);
      expect((await push(await ownerWithBaby(server.url), one, LATER)).status).toBe(403);
    }
  });

  test.each([
    ['too long', { extra: 'x'.repeat(70_000) }, 'characters'],
    ['too deep', { extra: JSON.parse('['.repeat(50) + ']'.repeat(50)) }, 'levels'],
    ['without a time', { time: undefined }, 'time'],
    ['with an odd owner', { familyId: {} }, 'familyId'],
  ])('it refuses a later record that is %s', async (_, fields, cause) => {
    const owner = await ownerWithBaby(server.url);
    const bath = change('record', { babyId: owner.babyId, type: 'bath', time, ...fields });
    expect(await push(owner, bath, LATER)).toMatchObject({
      status: 422,
      error: { message: expect.stringContaining(cause) },
    });
  });

  test('an entity that this release does not know is stored, and sent again to a server that lacks it', async () => {
    const owner = await ownerWithBaby(server.url);
    const phone = await syncedPhone(server.url, owner);
    const tooth = change('tooth', { babyId: owner.babyId, place: 'lower left' });
    await owner.store([change('memo', { familyId: owner.family.id, text: 'News', done: false })]);
    phone.network = async (request, send) => {
      const answer = await send(request);
      return answer.changes?.length ? { ...answer, changes: [...answer.changes, tooth] } : answer;
    };
    await phone.sync();
    const stored = () =>
      phone.store.read((db) => db.all('SELECT payload FROM entries WHERE id = ?', tooth.id));
    expect(await stored()).toEqual([{ payload: JSON.stringify(tooth.payload) }]);

    await phone.store.write(attach);
    phone.network = (request, send) => send(request);
    await phone.sync();
    expect(Object.keys(await phone.notSent())).toEqual([tooth.id]);
    expect(await stored()).toHaveLength(1);
  });
});

describe('with a phone of release 0.1.1', () => {
  test('its edit drops no field that it lacks, and still clears one that it leaves out', async () => {
    const owner = await ownerWithBaby(server.url);
    const sleep = { babyId: owner.babyId, type: 'sleep', time, endTime: '2024-03-06T10:00:00.000Z' };
    const added = { stoppedAt: sleep.endTime, dreams: true };
    const first = change('record', { ...sleep, ...added, note: 'Deep' }, LONG_AGO);
    await owner.store([first], LATER);
    const edit = change('record', sleep, { id: first.id });
    expect([(await push(owner, edit)).status, (await push(owner, edit)).status]).toEqual([200, 200]);
    expect(await owner.entries('record')).toMatchObject([{ ...added, note: '' }]);
  });

  test('once updated, it gives its rows their defaults and fetches what it had skipped', async () => {
    const owner = await ownerWithBaby(server.url);
    const [mum, dad] = [
      await syncedPhone(server.url, owner),
      await syncedPhone(server.url, await coCaregiver(server.url, owner.family)),
    ];
    const id = await mum.create('milestone', { babyId: owner.babyId, title: 'Swim', date: '2024-03-06' });
    await mum.sync();
    const lost = { babyId: owner.babyId, title: 'Swim', date: '2024-03-06' };
    const conflict = { entity: 'milestone', entryId: id, field: 'title', lost, lostAt: time };
    await dad.create('conflict', conflict);
    await dad.sync();
    await mum.sync();
    await mum.store.write(async (tx) => {
      await tx.run("DELETE FROM entries WHERE entity = 'conflict'");
      await tx.run("UPDATE entries SET payload = json_remove(payload, '$.anniversary')");
      for (const table of ['words', 'notices']) await tx.run(`DELETE FROM ${table}`);
      await writeValue(tx, 'format', undefined);
    });

    await upgradeFormat(mum.store);
    expect(await mum.find('milestone', id)).toMatchObject({ anniversary: true });
    await mum.sync();
    expect(await mum.notices()).toMatchObject([{ reason: 'lost', fields: ['title'] }]);
    expect(await mum.waiting()).toBe(0);
  });
});

describe('with an older server', () => {
  /** Takes the place of one that knows no memos. */
  const olderServer = (request, send) => {
    if (!isPush(request)) return send(request);
    const changes = request.data.changes.map((one) =>
      one.entity === 'memo' ? { ...one, entity: 'unknown' } : one,
    );
    return send({ ...request, data: { changes } });
  };

  test('an entity that it does not know waits on the phone until it does', async () => {
    const owner = await ownerWithBaby(server.url);
    const phone = await syncedPhone(server.url, owner);
    phone.network = olderServer;
    const id = await phone.create('memo', { familyId: owner.family.id, text: 'Wipes', done: false });
    await phone.sync();
    expect(await phone.list('memo')).toHaveLength(1);
    expect(Object.keys(await phone.notSent())).toEqual([id]);

    phone.network = (request, send) => send(request);
    await phone.sync();
    expect([await owner.entries('memo'), await phone.waiting()]).toMatchObject([[{ text: 'Wipes' }], 0]);
  });

  test('a field that it drops stays on the phone', async () => {
    const owner = await ownerWithBaby(server.url);
    const phone = await syncedPhone(server.url, owner);
    phone.network = async (request, send) => {
      const answer = await send(request);
      for (const { payload } of answer.changes ?? []) delete payload.stoppedAt;
      return answer;
    };
    const stoppedAt = '2024-03-06T10:00:00.000Z';
    const sleep = { babyId: owner.babyId, type: 'sleep', time, endTime: stoppedAt, stoppedAt };
    const id = await phone.create('record', sleep, randomUUID());
    await phone.sync();
    await phone.sync();
    expect(await phone.find('record', id)).toMatchObject({ stoppedAt });
  });
});
