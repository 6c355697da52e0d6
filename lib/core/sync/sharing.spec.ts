import { AxiosError } from 'axios';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { addDays, DAY_MS, localDateOf } from '@/domain/calendar';
import { change, coCaregiver, ownerWithBaby } from '@/e2e/support/caller';
import { dropConnections, headlessPhone, isPush, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { startDurableServer } from '@/e2e/support/server';
import { editEntry } from '@/lib/core/db/edits';
import { readAccount } from './account';
import { readProgress } from './progress';

let server;
beforeAll(async () => void (server = await startDurableServer()));
afterAll(() => server.stop());

const direct = (request, send) => send(request);

/** Two caregivers' phones, which share one milestone and one diary entry. */
async function couple() {
  const owner = await ownerWithBaby(server.url);
  const partner = await coCaregiver(server.url, owner.family);
  const [mum, dad] = [await syncedPhone(server.url, owner), await syncedPhone(server.url, partner)];
  // One clock that moves on at each look, so that "later" never depends on the machine's speed.
  let time = Date.now();
  mum.now = dad.now = () => (time += 10);
  const { babyId, family } = owner;
  const milestone = (title) => ({ babyId, title, date: '2024-02-12' });
  const id = await mum.create('milestone', milestone('First smile'));
  const page = await mum.create('diary', {
    babyId,
    familyId: family.id,
    date: '2024-02-12T10:00:00Z',
    text: 'Park',
  });
  await syncAll(mum, dad);
  return { owner, partner, mum, dad, babyId, milestone, id, page };
}

/** Does `work` after the server has stored the phone's next push, and before the phone hears so. */
function duringPush(phone, work) {
  phone.network = async (request, send) => {
    const answer = await send(request);
    if (!isPush(request)) return answer;
    phone.network = direct;
    await work();
    return answer;
  };
}

const loseAnswer = (phone) => duringPush(phone, () => Promise.reject(new AxiosError('lost')));

async function expectEverywhere(phones, entity, id, fields) {
  await syncAll(...phones);
  for (const phone of phones) {
    const entry = await phone.find(entity, id);
    if (fields) expect(entry).toMatchObject(fields);
    else expect(entry).toBeNull();
    expect(await phone.waiting()).toBe(0);
  }
}

describe('edits', () => {
  test('text edited from "A" to "AB" while "A" is being sent is "AB" everywhere', async () => {
    const { mum, dad, milestone } = await couple();
    const id = await mum.create('milestone', milestone('A'));
    duringPush(mum, () => mum.edit('milestone', id, { title: 'AB' }));
    await expectEverywhere([mum, dad], 'milestone', id, { title: 'AB' });
    expect(await mum.notices()).toEqual([]);
  });

  test("a photo added on one phone survives another's later, offline edit of the note", async () => {
    const { mum, dad, id } = await couple();
    const photoId = randomUUID();
    await mum.edit('milestone', id, { photoId });
    await mum.sync();
    await dad.edit('milestone', id, { note: 'At breakfast' });
    await expectEverywhere([dad, mum], 'milestone', id, { photoId, note: 'At breakfast' });
  });

  test('a change whose answer is lost makes one entry, and leaves the queue on the retry', async () => {
    const { mum, owner, milestone } = await couple();
    await mum.create('milestone', milestone('Rolled over'));
    loseAnswer(mum);
    await expect(mum.sync()).rejects.toThrow('lost');
    expect(await mum.waiting()).toBe(1);
    await mum.sync();
    expect(await mum.waiting()).toBe(0);
    expect(await mum.notices()).toEqual([]);
    expect((await owner.entries('milestone')).map(({ title }) => title)).toEqual([
      'First smile',
      'Rolled over',
    ]);
  });

  test('entries made offline three days ago reach a phone that synced meanwhile', async () => {
    const { mum, dad, milestone } = await couple();
    dad.now = () => Date.now() - 3 * DAY_MS;
    const id = await dad.create('milestone', milestone('At the cabin'));
    await mum.create('milestone', milestone('At home'));
    await mum.sync();
    await expectEverywhere([dad, mum], 'milestone', id, { title: 'At the cabin' });
  });

  test('an edit of an entry from a phone whose clock is a day fast stands, and the author stays the first', async () => {
    const { mum, dad, owner, milestone } = await couple();
    mum.now = () => Date.now() + DAY_MS;
    const id = await mum.create('milestone', milestone('Frist tooth'));
    await syncAll(mum, dad);
    await dad.edit('milestone', id, { title: 'First tooth' });
    await expectEverywhere([dad, mum], 'milestone', id, { title: 'First tooth', authorId: owner.userId });
  });

  test('of two edits of one field the later stands, and the other can still be read', async () => {
    const { mum, dad, id } = await couple();
    await dad.edit('milestone', id, { title: 'A grin', note: 'For me' });
    await mum.edit('milestone', id, { title: 'A laugh' });
    await expectEverywhere([mum, dad], 'milestone', id, { title: 'A laugh', note: 'For me' });
    expect(await dad.notices()).toMatchObject([{ reason: 'lost', change: { payload: { title: 'A grin' } } }]);
    expect(await mum.notices()).toMatchObject([
      { reason: 'replaced', change: { payload: { title: 'A grin' } } },
    ]);
  });

  test('an edit brings back an entry deleted before it, and gives way to a deletion after it', async () => {
    const { mum, dad, id } = await couple();
    await mum.remove('milestone', id);
    await dad.edit('milestone', id, { note: 'Keep this' });
    await expectEverywhere([mum, dad], 'milestone', id, { note: 'Keep this' });

    await dad.edit('milestone', id, { note: 'Too early' });
    await mum.remove('milestone', id);
    await expectEverywhere([mum, dad], 'milestone', id, null);
    expect(await dad.notices()).toMatchObject([{ change: { payload: { note: 'Too early' } } }]);
  });

  test('a refused change stays on its screen, holds up no other, and goes out once its time is mended', async () => {
    const { mum, dad, id, milestone } = await couple();
    await mum.edit('milestone', id, { date: '2999-01-01', note: 'Typed with care' });
    const next = await mum.create('milestone', milestone('Sat up'));
    await syncAll(mum, dad);
    expect(await dad.find('milestone', next)).toMatchObject({ title: 'Sat up' });
    expect(await mum.find('milestone', id)).toMatchObject({ date: '2999-01-01', note: 'Typed with care' });
    expect(await mum.notSent()).toEqual({ [id]: expect.stringContaining('future') });

    await mum.edit('milestone', id, { date: '2024-02-13' });
    await expectEverywhere([mum, dad], 'milestone', id, { date: '2024-02-13', note: 'Typed with care' });
  });

  test("one that is not this family's is dropped, and can still be read", async () => {
    const { mum } = await couple();
    const id = await mum.create('memo', { familyId: randomUUID(), text: 'Astray', done: false });
    await expectEverywhere([mum], 'memo', id, null);
    expect(await mum.notices()).toMatchObject([
      { reason: 'refused', change: { payload: { text: 'Astray' } } },
    ]);
  });

  test("a baby and its feed wait out a server's clock that is 3 days behind", async () => {
    const { mum, dad, owner } = await couple();
    const now = new Date();
    const twin = await mum.create('baby', {
      familyId: owner.family.id,
      name: 'Leo',
      sex: 'boy',
      birthDate: addDays(localDateOf(now), 1),
    });
    const id = await mum.create('record', {
      babyId: twin,
      type: 'formula',
      time: '2024-03-06T09:00:00Z',
      ml: 90,
    });
    vi.setSystemTime(now.getTime() - 3 * DAY_MS);
    onTestFinished(() => void vi.useRealTimers());
    await mum.sync();
    expect(Object.keys(await mum.notSent()).sort()).toEqual([twin, id].sort());
    expect((await mum.exchange.clockAheadMs()) / DAY_MS).toBeCloseTo(3, 1);

    vi.useRealTimers();
    await expectEverywhere([mum, dad], 'record', id, { ml: 90 });
  });
});

describe('words that give way', () => {
  const told = async (phone) =>
    (await phone.notices()).map(({ reason, change }) => [reason, change.payload.note]);

  test.each([
    ['the earlier', (mum, dad) => [mum, dad]],
    ['the later', (mum, dad) => [dad, mum]],
  ])('reach both people and nobody else, when %s edit is sent first', async (_, inOrder) => {
    const { owner, mum, dad, id } = await couple();
    const gran = await syncedPhone(server.url, await coCaregiver(server.url, owner.family));
    await mum.edit('milestone', id, { note: 'At the lamp' });
    await dad.edit('milestone', id, { note: 'At me' });
    await expectEverywhere([...inOrder(mum, dad), gran], 'milestone', id, { note: 'At me' });
    expect(await told(mum)).toEqual([['lost', 'At the lamp']]);
    expect(await told(dad)).toEqual([['replaced', 'At the lamp']]);
    expect(await told(gran)).toEqual([]);
  });

  test('are told of when they arrived while the form was open, and not when they were seen', async () => {
    const { mum, dad, id } = await couple();
    const opened = await dad.find('milestone', id);
    await mum.edit('milestone', id, { note: 'At the lamp' });
    await syncAll(mum, dad);
    await dad.store.write((tx) => editEntry(tx, 'milestone', opened, { note: 'At me' }));
    await syncAll(dad, mum);
    await mum.edit('milestone', id, { note: 'At us' });
    await expectEverywhere([mum, dad], 'milestone', id, { note: 'At us' });
    expect([await told(mum), await told(dad)]).toEqual([
      [['lost', 'At the lamp']],
      [['replaced', 'At the lamp']],
    ]);
  });

  test("include a baby's name", async () => {
    const { mum, dad, babyId } = await couple();
    await mum.edit('baby', babyId, { name: 'Mila' });
    await dad.edit('baby', babyId, { name: 'Mya' });
    await expectEverywhere([mum, dad], 'baby', babyId, { name: 'Mya' });
    expect(await mum.notices()).toMatchObject([{ reason: 'lost', change: { payload: { name: 'Mila' } } }]);
  });

  test('outlast a deletion by someone who had not seen them', async () => {
    const { mum, dad, id } = await couple();
    await mum.edit('milestone', id, { note: 'At the lamp' });
    await mum.sync();
    await dad.remove('milestone', id);
    await expectEverywhere([dad, mum], 'milestone', id, null);
    expect(await told(mum)).toEqual([['lost', 'At the lamp']]);
  });

  test('outlast a restore that hid them from the next writer, while an old text that comes back is no news', async () => {
    const { mum, dad, id, page } = await couple();
    const backup = await server.backUp();
    await mum.edit('milestone', id, { note: 'At the lamp' });
    await mum.edit('diary', page, { text: 'The big park' });
    await mum.sync();
    await server.restore(backup).then(dropConnections);
    await dad.edit('milestone', id, { note: 'At me' });
    await expectEverywhere([dad, mum], 'milestone', id, { note: 'At me' });
    expect([await told(mum), await told(dad)]).toEqual([
      [['lost', 'At the lamp']],
      [['replaced', 'At the lamp']],
    ]);
  });
});

describe("a diary entry's photos", () => {
  const [a, b, c] = [randomUUID(), randomUUID(), randomUUID()];

  test('that two phones add and remove at once all count', async () => {
    const { mum, dad, page } = await couple();
    await mum.edit('diary', page, { photoIds: [a] });
    await syncAll(mum, dad);
    await dad.edit('diary', page, { photoIds: [c] });
    await mum.edit('diary', page, { photoIds: [a, b] });
    await expectEverywhere([mum, dad], 'diary', page, { photoIds: [b, c] });
    expect(await dad.notices()).toEqual([]);
  });

  test('that arrive while the form is open survive its Save', async () => {
    const { mum, dad, page } = await couple();
    const opened = await dad.find('diary', page);
    await mum.edit('diary', page, { photoIds: [a] });
    await syncAll(mum, dad);
    await dad.store.write((tx) => editEntry(tx, 'diary', opened, { photoIds: [b] }));
    await expectEverywhere([dad, mum], 'diary', page, { photoIds: [a, b] });
  });

  test('stay removed when that happens while they are being sent', async () => {
    const { mum, dad, page } = await couple();
    await mum.edit('diary', page, { photoIds: [a, b] });
    duringPush(mum, () => mum.edit('diary', page, { photoIds: [a] }));
    await expectEverywhere([mum, dad], 'diary', page, { photoIds: [a] });
  });
});

describe('leaving', () => {
  test("when the owner deletes the account, the family leaves the co-caregiver's phone", async () => {
    const { owner, dad, milestone } = await couple();
    await dad.create('milestone', milestone('Unsent'));
    await owner.send('DELETE', '/account');
    await dad.sync();
    expect((await dad.store.read(readAccount)).family).toBeNull();
    expect(dad.connection.database.prepare('SELECT * FROM entries').all()).toEqual([]);
    expect(await dad.waiting()).toBe(0);
  });

  test('a phone that missed a move to another family sends it nothing of the first', async () => {
    const { partner, dad, milestone, id } = await couple();
    await dad.create('milestone', milestone('Unsent'));
    await dad.remove('milestone', id);
    const other = await ownerWithBaby(server.url, { name: 'Leo' });
    await partner.send('DELETE', `/family/members/${partner.userId}`);
    await partner.send('POST', '/family/join', { inviteCode: other.family.inviteCode });
    await dad.sync();
    expect(await dad.list('baby')).toMatchObject([{ name: 'Leo' }]);
    expect((await other.send('GET', '/sync')).body.changes).toMatchObject([{ entity: 'baby' }]);
  });
});

describe('a new phone', () => {
  test('restores page by page, carries on where it was killed, and fetches no page twice', async () => {
    const owner = await ownerWithBaby(server.url);
    const feed = { babyId: owner.babyId, type: 'formula', time: '2024-03-06T09:00:00.000Z', ml: 90 };
    await owner.store(Array.from({ length: 4500 }, () => change('record', feed)));
    const phone = await headlessPhone(server.url, owner);
    let received = 0;
    phone.network = async (request, send) => {
      const answer = await send(request);
      received += answer.changes?.length ?? 0;
      return answer;
    };

    expect(await phone.exchange.pull()).toBe(true);
    expect((await phone.store.read(readProgress)).fetched).toBeCloseTo(received / 4501, 2);
    phone.launch();
    await Promise.all([phone.sync(), phone.exchange.catchUp()]);
    expect(received).toBe(4501);
    expect(await phone.list('record', owner.babyId)).toHaveLength(4500);
    expect((await phone.store.read(readProgress)).fetched).toBe(1);
  });
});

describe('a server that goes back to a backup', () => {
  const restore = (backup) => server.restore(backup).then(dropConnections);

  test('gets again what it lacks: new entries, edits and deletions', async () => {
    const { mum, dad, owner, id, page, milestone } = await couple();
    const backup = await server.backUp();
    await dad.create('milestone', milestone('After the backup'));
    await dad.edit('milestone', id, { note: 'Edited' });
    await dad.remove('diary', page);
    await dad.sync();
    await restore(backup);
    await expectEverywhere([mum, dad], 'milestone', id, { note: 'Edited' });
    expect(await owner.entries('milestone')).toHaveLength(2);
    expect(await mum.find('diary', page)).toBeNull();
  });

  test('gets an entry again whose acceptance reached the phone only after the restore', async () => {
    const { mum, dad, milestone } = await couple();
    const backup = await server.backUp();
    const id = await mum.create('milestone', milestone('In the gap'));
    duringPush(mum, () => restore(backup).then(() => mum.exchange.catchUp()));
    await expectEverywhere([mum, dad], 'milestone', id, { title: 'In the gap' });
  });

  test('does not cost an entry whose baby it lost between a pull and the push', async () => {
    const { mum, dad, owner, milestone } = await couple();
    const backup = await server.backUp();
    const twin = await mum.create('baby', {
      familyId: owner.family.id,
      name: 'Leo',
      sex: 'boy',
      birthDate: '2024-01-01',
    });
    await mum.sync();
    const id = await mum.create('milestone', { ...milestone('Born'), babyId: twin });
    await restore(backup);
    await mum.exchange.push();
    await expectEverywhere([mum, dad], 'milestone', id, { title: 'Born' });
    expect(await mum.notices()).toEqual([]);
  });
});
