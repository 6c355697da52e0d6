import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '@/domain/calendar';
import { call, change, coCaregiver, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { dropConnections, headlessPhone, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { eventually, photoPhone } from '@/e2e/support/photo-phone';
import { servedPhoto } from '@/e2e/support/pictures';
import { startDurableServer } from '@/e2e/support/server';
import { connect } from '@/e2e/support/sqlite';
import { forgetDepartures } from '@/e2e/support/stored-data';
import { writeValue } from '@/lib/core/db/key-values';
import { readAccount } from './account';
import { rescueUnsent } from './rescue';

let server;
beforeEach(async () => void (server = await startDurableServer()));
afterEach(() => server.stop());

const restore = (backup) => server.restore(backup).then(dropConnections);
const join = (user, { inviteCode }) => user.send('POST', '/family/join', { inviteCode });
const remove = (by, user) => by.send('DELETE', `/family/members/${user.userId}`);
const familyOf = async (user) => (await user.send('GET', '/account')).body.family;
const titles = (milestones) => milestones.map(({ title }) => title).sort();

/** As the app does when it comes to the front. */
async function open(phone) {
  await phone.exchange.refreshAccount();
  await phone.sync();
}

/** The relative joins, and their phone gets one entry that only the server has seen and one that nobody has. */
async function joinAndLog(relative, { family, babyId }) {
  await join(relative, family);
  const phone = await syncedPhone(server.url, relative);
  await phone.create('milestone', { babyId, title: 'Sent', date: '2024-02-11' });
  await phone.sync();
  await phone.create('milestone', { babyId, title: 'Unsent', date: '2024-02-12' });
  return phone;
}

async function joinedAfterBackup() {
  const [owner, relative] = [await ownerWithBaby(server.url), await signedInUser(server.url)];
  const backup = await server.backUp();
  return { owner, relative, backup, phone: await joinAndLog(relative, owner) };
}

/** The owner's phone has pulled none of the relative's entries. */
async function familyYoungerThanBackup() {
  const [owner, relative] = [await signedInUser(server.url), await signedInUser(server.url)];
  const backup = await server.backUp();
  const { body: family } = await owner.send('POST', '/family', {});
  const baby = change('baby', { familyId: family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' });
  await owner.store([baby]);
  const ownerPhone = await syncedPhone(server.url, owner);
  const phone = await joinAndLog(relative, { family, babyId: baby.id });
  await restore(backup);
  await open(phone);
  return { owner, relative, ownerPhone, phone };
}

async function expectDelivered(phone, owner) {
  await open(phone);
  expect(titles(await owner.entries('milestone'))).toEqual(['Sent', 'Unsent']);
  expect([await phone.waiting(), await phone.notices()]).toEqual([0, []]);
}

async function expectWaiting(phone) {
  await open(phone);
  expect(await phone.store.read(readAccount)).toMatchObject({ family: {}, detached: {} });
  expect(await phone.list('baby')).toHaveLength(1);
}

async function expectCleared(phone) {
  await open(phone);
  expect(await phone.store.read((db) => db.all('SELECT * FROM entries'))).toEqual([]);
  expect((await phone.store.read(readAccount)).detached).toBeUndefined();
}

test('a phone that joined after the backup keeps its entries, and sends them when it has joined again', async () => {
  const { owner, relative, backup, phone } = await joinedAfterBackup();
  await restore(backup);
  await phone.sync();
  await expectWaiting(phone);
  await restore(backup);
  phone.launch();
  await expectWaiting(phone);

  await join(relative, (await owner.send('POST', '/family/invite-code', {})).body);
  await expectDelivered(phone, owner);
  await remove(owner, relative);
  await expectCleared(phone);
});

test('so does one whose account was stored by release 0.1.0', async () => {
  const { owner, relative, backup, phone } = await joinedAfterBackup();
  const { user, family } = await phone.store.read(readAccount);
  await phone.store.write((tx) => writeValue(tx, 'account', { user, family }));
  await restore(backup);
  await expectWaiting(phone);
  await join(relative, await familyOf(owner));
  await expectDelivered(phone, owner);
});

test('a damaged database gives up all of a family that cannot be fetched again', async () => {
  const { owner, relative, backup, phone: damaged } = await joinedAfterBackup();
  await restore(backup);
  await expectWaiting(damaged);
  const phone = await headlessPhone(server.url, relative);
  await rescueUnsent(phone.store, damaged.store);
  await expectWaiting(phone);
  await join(relative, await familyOf(owner));
  await expectDelivered(phone, owner);
});

test('an earlier departure does not count against a place that was taken up again', async () => {
  const owner = await ownerWithBaby(server.url);
  const relative = await coCaregiver(server.url, owner.family);
  await remove(relative, relative);
  const backup = await server.backUp();
  const phone = await joinAndLog(relative, { ...owner, family: await familyOf(owner) });
  await restore(backup);
  await expectWaiting(phone);
});

const departures = {
  'was removed': ({ owner, relative }) => remove(owner, relative),
  left: ({ relative }) => remove(relative, relative),
  'had the family deleted': ({ owner }) => owner.send('DELETE', '/family'),
  'had the owner’s account deleted': ({ owner }) => owner.send('DELETE', '/account'),
};

test('an offline phone keeps a family that was deleted and then restored', async () => {
  const { owner, backup, phone } = await joinedAfterBackup();
  await owner.send('DELETE', '/family');
  await restore(backup);
  await expectWaiting(phone);
});

test.each(Object.keys(departures).filter((how) => how !== 'had the family deleted'))(
  'an offline phone whose user %s before the restore is cleared',
  async (how) => {
    const people = await joinedAfterBackup();
    await departures[how](people);
    await restore(people.backup);
    await expectCleared(people.phone);
  },
);

test.each(Object.keys(departures))(
  'a waiting phone whose user joined on another and then %s is cleared',
  async (how) => {
    const people = await joinedAfterBackup();
    await restore(people.backup);
    await expectWaiting(people.phone);
    await join(people.relative, await familyOf(people.owner));
    await departures[how](people);
    await expectCleared(people.phone);
  },
);

describe('with a server whose clock has gone back 3 days', () => {
  function setClockBack() {
    vi.setSystemTime(Date.now() - 3 * DAY_MS);
    onTestFinished(() => void vi.useRealTimers());
  }

  test.each(Object.keys(departures))('a phone whose user %s is cleared', async (how) => {
    const people = await joinedAfterBackup();
    setClockBack();
    await departures[how](people);
    await expectCleared(people.phone);
  });

  test('the owner’s phone does not make a deleted family anew', async () => {
    const owner = await ownerWithBaby(server.url);
    const phone = await syncedPhone(server.url, owner);
    setClockBack();
    await owner.send('DELETE', '/family');
    await expectCleared(phone);
    expect(await familyOf(owner)).toBeNull();
  });

  test('an earlier departure still does not count against a place that was taken up again', async () => {
    const owner = await ownerWithBaby(server.url);
    const relative = await coCaregiver(server.url, owner.family);
    await remove(relative, relative);
    const backup = await server.backUp();
    setClockBack();
    const phone = await joinAndLog(relative, { ...owner, family: await familyOf(owner) });
    await restore(backup);
    await expectWaiting(phone);
  });
});

test('the co-caregiver of a family that is younger than the backup sends to the one made anew', async () => {
  const { owner, relative, ownerPhone, phone } = await familyYoungerThanBackup();
  await ownerPhone.sync();
  await expectWaiting(phone);
  await coCaregiver(server.url, await familyOf(owner));
  await join(relative, await familyOf(owner));
  await expectDelivered(phone, owner);
  await syncAll(ownerPhone, phone);
  expect(await owner.entries('baby')).toHaveLength(1);
});

test('it is cleared if the owner deletes the family that was made anew', async () => {
  const { owner, ownerPhone, phone } = await familyYoungerThanBackup();
  await ownerPhone.sync();
  await owner.send('DELETE', '/family');
  await expectCleared(phone);
});

test('a family that the owner starts by hand gets the entries only while nobody new is in it', async () => {
  const { owner, relative, phone } = await familyYoungerThanBackup();
  const { body: family } = await owner.send('POST', '/family', {});
  const newcomer = await coCaregiver(server.url, family);
  await join(relative, family);
  await expectWaiting(phone);
  expect(await owner.entries('baby')).toEqual([]);

  await remove(owner, newcomer);
  await expectDelivered(phone, owner);
});

test('an earlier family that the backup brings back gets no entry and no photo', async () => {
  const [owner, earlier] = [await ownerWithBaby(server.url), await ownerWithBaby(server.url)];
  const relative = await coCaregiver(server.url, earlier.family);
  const backup = await server.backUp();
  await remove(relative, relative);
  await forgetDepartures(server.env);
  await join(relative, owner.family);
  const phone = await photoPhone(server.url, owner, relative);
  await restore(backup);
  // The upload starts before the phone has heard of the restore.
  const { photoId } = await phone.addMilestone();
  await eventually(() => phone.stateOf(photoId)).toBe('failed');
  await expectWaiting(phone);
  expect(await servedPhoto(server.url, earlier, photoId)).toBeNull();
  expect(await earlier.entries('photo')).toEqual([]);

  await remove(relative, relative);
  await expectWaiting(phone);
  await join(relative, await familyOf(owner));
  await open(phone);
  expect(await owner.entries('milestone')).toMatchObject([{ photoId }]);
  await eventually(() => servedPhoto(server.url, owner, photoId)).not.toBeNull();
});

/** The backup has the user in an earlier family, and none of the one that they then started. */
async function ownerPutBackInEarlierFamily() {
  const earlier = await ownerWithBaby(server.url, { name: 'Noah' });
  const owner = await coCaregiver(server.url, earlier.family);
  const backup = await server.backUp();
  await remove(owner, owner);
  await forgetDepartures(server.env);
  const { body: family } = await owner.send('POST', '/family', {});
  const baby = change('baby', { familyId: family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' });
  await owner.store([baby]);
  const phone = await joinAndLog(owner, { family, babyId: baby.id });
  return { earlier, owner, family, backup, phone };
}

test('an owner whom the backup puts in an earlier family gets their own back on leaving it', async () => {
  const { earlier, owner, family, backup, phone } = await ownerPutBackInEarlierFamily();
  await restore(backup);
  await expectWaiting(phone);
  expect(await earlier.entries('baby')).toMatchObject([{ name: 'Noah' }]);

  await remove(owner, owner);
  await expectDelivered(phone, owner);
  expect(await familyOf(owner)).toMatchObject({ id: family.id, ownerId: owner.userId });
  expect(await earlier.entries('milestone')).toEqual([]);
});

test('a family that its owner deleted before the restore does not wait to come back', async () => {
  const { owner, backup, phone } = await ownerPutBackInEarlierFamily();
  await owner.send('DELETE', '/family');
  await restore(backup);
  await open(phone);
  expect(await phone.list('baby')).toMatchObject([{ name: 'Noah' }]);
});

test('giving up the entries opens the family that the user is in instead', async () => {
  const { relative, backup, phone } = await joinedAfterBackup();
  await restore(backup);
  const other = await ownerWithBaby(server.url, { name: 'Noah' });
  await join(relative, other.family);
  await expectWaiting(phone);

  await phone.exchange.giveUpFamily();
  await open(phone);
  expect(await phone.list('baby')).toMatchObject([{ name: 'Noah' }]);
  expect(await other.entries('milestone')).toEqual([]);
});

test('naming a living or a deleted family’s id does not give a new family that id', async () => {
  const [living, deleted] = [await ownerWithBaby(server.url), await ownerWithBaby(server.url)];
  await deleted.send('DELETE', '/family');
  await restore(await server.backUp());
  for (const formerId of [living.family.id, deleted.family.id]) {
    const { body } = await (await signedInUser(server.url)).send('POST', '/family', { formerId });
    expect(body.members).toHaveLength(1);
    expect(body.id).not.toBe(formerId);
  }
});

test('a family that is younger than the backup comes back from its owner’s phones', async () => {
  await ownerWithBaby(server.url);
  const owner = await signedInUser(server.url);
  const backup = await server.backUp();
  const { body: family } = await owner.send('POST', '/family', {});
  const baby = change('baby', { familyId: family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-01' });
  await owner.store([baby, change('memo', { familyId: family.id, text: 'Sent', done: false })]);
  const phones = [await syncedPhone(server.url, owner), await syncedPhone(server.url, owner)];
  await phones[1].create('milestone', { babyId: baby.id, title: 'Unsent', date: '2024-02-12' });

  await restore(backup);
  await syncAll(...phones);

  for (const phone of [...phones, await syncedPhone(server.url, owner)]) {
    expect(await phone.list('baby')).toMatchObject([{ id: baby.id, name: 'Mia' }]);
    expect(await phone.list('memo')).toMatchObject([{ text: 'Sent' }]);
    expect(await phone.list('milestone', baby.id)).toMatchObject([{ title: 'Unsent' }]);
    expect([await phone.waiting(), await phone.notices()]).toEqual([0, []]);
  }

  await phones[0].api({ method: 'DELETE', url: '/family' });
  await phones[1].sync();
  expect(await phones[1].list('baby')).toEqual([]);
});

test('a family that is deleted after a restore still leaves every phone', async () => {
  const owner = await ownerWithBaby(server.url);
  const relative = await coCaregiver(server.url, owner.family);
  const phones = [await syncedPhone(server.url, owner), await syncedPhone(server.url, relative)];

  await restore(await server.backUp());
  await phones[0].api({ method: 'DELETE', url: '/family' });
  await syncAll(...phones);

  for (const phone of phones) expect(await phone.list('baby')).toEqual([]);
});

test('naming a living account’s id at sign-in does not open that account', async () => {
  const { url } = server;
  const owner = await ownerWithBaby(url);
  const asked = { email: 'other@example.com', code: '000000', formerId: owner.userId };
  const { accessToken } = (await call(url, 'POST', '/auth/verify', asked)).body;
  const { body: account } = await call(url, 'GET', '/account', undefined, accessToken);
  expect(account.user.id).not.toBe(owner.userId);
  expect(account.family).toBeNull();
});

describe('a server that comes back empty', () => {
  async function emptied() {
    const owner = await ownerWithBaby(server.url);
    const ownerPhone = await syncedPhone(server.url, owner);
    const phone = await joinAndLog(await signedInUser(server.url), owner);
    await ownerPhone.create('reminder', {
      babyId: owner.babyId,
      userId: owner.userId,
      intervalMin: 60,
      enabled: true,
    });
    await ownerPhone.sync();
    await server.startOver().then(dropConnections);
    return { before: owner, ownerPhone, phone };
  }

  test('gets the family anew from its owner, while the others keep logging and then join', async () => {
    const { before, ownerPhone, phone } = await emptied();
    const relative = await phone.signIn();
    await expectWaiting(phone);
    expect(await familyOf(relative)).toBeNull();
    await phone.create('memo', { familyId: before.family.id, text: 'Meanwhile', done: false });

    const owner = await ownerPhone.signIn();
    await open(ownerPhone);
    await join(relative, await familyOf(owner));
    await expectDelivered(phone, owner);
    expect(await owner.entries('memo')).toMatchObject([{ text: 'Meanwhile' }]);
  });

  test('gets it too when the owner has first signed in elsewhere, and so has another id', async () => {
    const { before, ownerPhone } = await emptied();
    await (await signedInUser(server.url, before.email)).send('POST', '/family', {});
    const owner = await ownerPhone.signIn();
    await open(ownerPhone);
    expect(owner.userId).not.toBe(before.userId);
    expect(await owner.entries('baby')).toMatchObject([{ name: 'Mia' }]);
    expect(await owner.entries('reminder')).toMatchObject([{ userId: owner.userId }]);
    expect(await ownerPhone.waiting()).toBe(0);
  });

  test('erases nothing with a 403, not even an entry made since', async () => {
    const { before, ownerPhone } = await emptied();
    const other = await ownerWithBaby(server.url);
    const baby = { familyId: other.family.id, name: 'Leo', sex: 'boy', birthDate: '2024-01-01' };
    await other.store([change('baby', baby, { id: before.babyId })]);
    await ownerPhone.signIn();
    await open(ownerPhone);
    const id = await ownerPhone.create('milestone', {
      babyId: before.babyId,
      title: 'Since',
      date: '2024-03-01',
    });
    await open(ownerPhone);
    expect(titles(await ownerPhone.list('milestone', before.babyId))).toEqual(['Sent', 'Since']);
    expect(Object.keys(await ownerPhone.notSent())).toEqual(expect.arrayContaining([before.babyId, id]));
  });
});

test('a cleared family leaves no word in the database file or its log', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'cleared-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const owner = await ownerWithBaby(server.url);
  const relative = await coCaregiver(server.url, owner.family);
  const phone = await headlessPhone(server.url, relative, connect(path.join(folder, 'phone.db')));
  await phone.connection.execAsync('PRAGMA journal_mode = WAL');
  await phone.create('memo', { familyId: owner.family.id, text: 'Private words', done: false });
  await phone.sync();
  const stored = () =>
    readdirSync(folder)
      .map((name) => readFileSync(path.join(folder, name), 'latin1'))
      .join();
  expect(stored()).toContain('Private words');

  await remove(owner, relative);
  await expectCleared(phone);
  expect(stored()).not.toMatch(/Private words|"name":"Mia"/);
});
