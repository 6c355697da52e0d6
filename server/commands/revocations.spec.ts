import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { call, change, coCaregiver, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { startMailbox } from '@/e2e/support/mailbox';
import { startDurableServer } from '@/e2e/support/server';
import { everythingStored, withDatabase } from '@/e2e/support/stored-data';
import { noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';

let server, owner, relative;
beforeEach(async () => {
  server = await startDurableServer();
  owner = await ownerWithBaby(server.url);
  relative = await coCaregiver(server.url, owner.family);
});
afterEach(() => server.stop());

const accountOf = async (user) => (await user.send('GET', '/account')).body;
const join = (user, { inviteCode }) => user.send('POST', '/family/join', { inviteCode });
const remove = (by, user) => by.send('DELETE', `/family/members/${user.userId}`);
const refusalOf = async ({ tokens }, url = server.url) =>
  (await call(url, 'POST', '/auth/refresh', tokens)).body.error?.code;

async function hasDeparted(user) {
  const { id, createdAt } = owner.family;
  return (await user.send('GET', `/family/departure?familyId=${id}&since=${createdAt}`)).body.departed;
}

it('keeps out whoever was removed or left since the backup, at every restore, and renews the codes', async () => {
  const [leaver, stayer] = [
    await coCaregiver(server.url, owner.family),
    await coCaregiver(server.url, owner.family),
  ];
  const untouched = await ownerWithBaby(server.url);
  await relative.store([change('memo', { familyId: owner.family.id, text: 'Wipes', done: false })]);
  const backup = await server.backUp();
  await remove(owner, relative);
  await remove(leaver, leaver);

  for (let round = 0; round < 2; round++) {
    expect((await server.restore(backup)).revocations.complete).toBe(true);
    const { members } = (await accountOf(owner)).family;
    expect(members.map(({ email }) => email)).toEqual([owner.email, stayer.email]);
    expect(await owner.entries('memo')).toMatchObject([{ text: 'Wipes', authorId: null }]);
    for (const gone of [relative, leaver]) {
      expect((await gone.send('GET', '/sync')).body.error.code).toBe('no_family');
      expect(await hasDeparted(gone)).toBe(true);
      for (const { family } of [owner, untouched]) expect((await join(gone, family)).status).toBe(404);
    }
  }
});

it('keeps in someone who joined again, after the backup or before it', async () => {
  const before = await server.backUp();
  await remove(relative, relative);
  await join(relative, (await accountOf(owner)).family);
  const { joinedAt } = await accountOf(relative);
  const after = await server.backUp();
  await server.restore(before);
  expect(await accountOf(relative)).toMatchObject({ family: { id: owner.family.id }, joinedAt });

  await owner.send('DELETE', '/family');
  await server.restore(after);
  expect((await accountOf(relative)).family.id).toBe(owner.family.id);
});

it("leaves deleted accounts deleted, with an owner's family and photos", async () => {
  const other = await ownerWithBaby(server.url, { name: 'Wilhelmina' });
  const othersRelative = await coCaregiver(server.url, other.family);
  await uploadPhoto(server.url, other, await noisyJpeg());
  const backup = await server.backUp();
  for (const user of [relative, other]) await user.send('DELETE', '/account');
  expect((await server.restore(backup)).revocations.complete).toBe(true);

  for (const user of [relative, other]) expect(await refusalOf(user)).toBe('account_deleted');
  expect((await accountOf(owner)).family.members).toHaveLength(1);
  expect((await accountOf(othersRelative)).family).toBeNull();
  const stored = await everythingStored(server.env);
  for (const trace of [relative.email, other.email, other.family.id, 'Wilhelmina']) {
    expect(stored.includes(trace), trace).toBe(false);
  }
});

it('knows an account that release 0.1.1 deleted by its sign-in', async () => {
  const mailbox = await startMailbox();
  const real = await startDurableServer({ SMTP_URL: mailbox.url, MAIL_FROM: 'codes@example.com' }, 'serve');
  onTestFinished(() => real.stop().then(mailbox.stop));
  const user = await mailbox.signIn(real.url);
  const backup = await real.backUp();
  await user.send('DELETE', '/account');
  await withDatabase(real.env, (db) => db.deleteFrom('departures').execute());
  await real.restore(backup);
  expect(await refusalOf(user, real.url)).toBe('account_deleted');
});

it('brings back a family that was deleted by mistake, and no longer says that it was', async () => {
  const removed = await coCaregiver(server.url, owner.family);
  const backup = await server.backUp();
  await remove(owner, removed);
  await owner.send('DELETE', '/family');
  await server.restore(backup);
  expect(await relative.entries('baby')).toMatchObject([{ name: 'Mia' }]);
  expect(await Promise.all([owner, relative, removed].map(hasDeparted))).toEqual([false, false, true]);
  expect((await accountOf(removed)).family).toBeNull();
});

it('takes nobody for deleted whom an earlier restore lost, and says that it cannot know', async () => {
  const early = await server.backUp();
  const newcomer = await coCaregiver(server.url, owner.family);
  const late = await server.backUp();
  await server.restore(early);
  expect((await server.restore(late)).revocations.complete).toBe(false);
  expect((await accountOf(newcomer)).family.id).toBe(owner.family.id);
});

it('says so too when everyone has signed in again to a server that started empty', async () => {
  const backup = await server.backUp();
  const empty = await startDurableServer();
  onTestFinished(empty.stop);
  for (const { email, userId } of [owner, relative]) {
    await call(empty.url, 'POST', '/auth/verify', { email, code: '000000', formerId: userId });
  }
  expect((await empty.restore(backup)).revocations.complete).toBe(false);
  expect(await (await signedInUser(empty.url, relative.email)).entries('baby')).toHaveLength(1);
});
