import { afterEach, beforeEach, expect, test } from 'vitest';
import { change, coCaregiver, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { dropConnections, syncAll, syncedPhone } from '@/e2e/support/headless-phone';
import { eventually, photoPhone } from '@/e2e/support/photo-phone';
import { servedPhoto } from '@/e2e/support/pictures';
import { startDurableServer } from '@/e2e/support/server';
import { writeValue } from '@/lib/core/db/key-values';
import { readAccount } from './account';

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
  expect(await phone.store.read(readAccount)).toMatchObject({ family: null, waitingFor: {} });
  expect(await phone.list('baby')).toHaveLength(1);
}

async function expectCleared(phone) {
  await open(phone);
  expect(await phone.store.read((db) => db.all('SELECT * FROM entries'))).toEqual([]);
  expect((await phone.store.read(readAccount)).waitingFor).toBeUndefined();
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
  await join(relative, owner.family);
  await expectDelivered(phone, owner);
});

test('an earlier departure does not count against a place that was taken up again', async () => {
  const owner = await ownerWithBaby(server.url);
  const relative = await coCaregiver(server.url, owner.family);
  await remove(relative, relative);
  const backup = await server.backUp();
  const phone = await joinAndLog(relative, owner);
  await restore(backup);
  await expectWaiting(phone);
});

const departures = {
  'was removed': ({ owner, relative }) => remove(owner, relative),
  left: ({ relative }) => remove(relative, relative),
  'had the family deleted': ({ owner }) => owner.send('DELETE', '/family'),
  'had the owner’s account deleted': ({ owner }) => owner.send('DELETE', '/account'),
};

test.each(Object.keys(departures))(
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
    await join(people.relative, people.owner.family);
    await departures[how](people);
    await expectCleared(people.phone);
  },
);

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
  await join(relative, owner.family);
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

  await phone.exchange.giveUpLostPlace();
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
