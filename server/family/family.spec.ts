import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { change, coCaregiver, ownerWithBaby, signedInUser } from '@/e2e/support/caller';
import { holdSync } from '@/e2e/support/held-call';
import { startServer } from '@/e2e/support/server';
import { noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';
import { newInviteCode } from './invite-code';

vi.mock('./invite-code', { spy: true });

let server, url;
beforeAll(async () => {
  server = await startServer();
  url = server.url;
});
afterAll(() => server.stop());

const familyOf = async (user) => (await user.send('GET', '/account')).body.family;
const join = (user, { inviteCode }) => user.send('POST', '/family/join', { inviteCode });
const statuses = (answers) => answers.map(({ status }) => status).sort();
const several = <Made>(count, make: () => Promise<Made>) => Promise.all(Array.from({ length: count }, make));
const memo = ({ id }) => change('memo', { familyId: id, text: 'Buy wipes', done: false });

describe('a family', () => {
  it('takes its code in any case and spacing, until it is renewed', async () => {
    const owner = await ownerWithBaby(url);
    const relative = await signedInUser(url);
    const { body } = await join(relative, { inviteCode: ` ${owner.family.inviteCode.toLowerCase()} ` });
    expect(body.members).toEqual([
      { userId: owner.userId, email: owner.email, role: 'owner' },
      { userId: relative.userId, email: relative.email, role: 'caregiver' },
    ]);

    const held = await holdSync(relative);
    const { body: renewed } = await owner.send('POST', '/family/invite-code', {});
    expect((await held.answer()).body.familyChanged).toBe(true);
    const latecomer = await signedInUser(url);
    expect((await join(latecomer, owner.family)).status).toBe(404);
    expect((await join(latecomer, renewed)).status).toBe(200);
  });

  it('keeps the entries of someone who leaves, without their name, and renews its code', async () => {
    const owner = await ownerWithBaby(url);
    const relative = await coCaregiver(url, owner.family);
    await relative.store([memo(owner.family)]);
    expect((await relative.send('DELETE', `/family/members/${relative.userId}`)).status).toBe(204);
    expect(await owner.entries('memo')).toMatchObject([{ text: 'Buy wipes', authorId: null }]);
    expect((await familyOf(owner)).members).toEqual(owner.family.members);
    expect(await familyOf(relative)).toBeNull();
    expect((await join(relative, owner.family)).status).toBe(404);
  });

  it('renews its code when a co-caregiver deletes their account', async () => {
    const { family } = await ownerWithBaby(url);
    const relative = await coCaregiver(url, family);
    await relative.send('DELETE', '/account');
    expect((await join(await signedInUser(url, relative.email), family)).status).toBe(404);
  });

  it('tells a removed member at once', async () => {
    const owner = await ownerWithBaby(url);
    const relative = await coCaregiver(url, owner.family);
    const held = await holdSync(relative);
    await owner.send('DELETE', `/family/members/${relative.userId}`);
    expect((await held.answer()).body.error.code).toBe('no_family');
  });

  it('lets its owner go only by deleting it, and then start again', async () => {
    const owner = await ownerWithBaby(url);
    const relative = await coCaregiver(url, owner.family);
    const left = await owner.send('DELETE', `/family/members/${owner.userId}`);
    expect(left.body.error.code).toBe('owner_cannot_leave');
    await owner.send('DELETE', '/family');
    expect([await familyOf(owner), await familyOf(relative)]).toEqual([null, null]);
    await owner.send('POST', '/family', {});
    expect(await owner.entries('baby')).toEqual([]);
  });

  it('gets another code when the one drawn is taken', async () => {
    const { family: first } = await ownerWithBaby(url);
    const user = await signedInUser(url);
    for (const path of ['/family', '/family/invite-code']) {
      vi.mocked(newInviteCode).mockClear().mockReturnValueOnce(first.inviteCode);
      const { status, body } = await user.send('POST', path, {});
      expect([status, vi.mocked(newInviteCode).mock.calls.length]).toEqual([200, 2]);
      expect(body.inviteCode).not.toBe(first.inviteCode);
    }
  });

  it('stops a user after ten wrong codes, even when sent together', async () => {
    const { family } = await ownerWithBaby(url);
    const guesser = await signedInUser(url);
    const guesses = await several(14, () => join(guesser, { inviteCode: '000000' }));
    expect(statuses(guesses)).toEqual([...Array(10).fill(404), ...Array(4).fill(429)]);
    expect((await join(guesser, family)).status).toBe(429);
  });
});

describe('calls at the same moment', () => {
  it('admit exactly six co-caregivers', async () => {
    const owner = await ownerWithBaby(url);
    const users = await several(12, () => signedInUser(url));
    const answers = await Promise.all(users.map((user) => join(user, owner.family)));
    expect(statuses(answers)).toEqual([...Array(6).fill(200), ...Array(6).fill(409)]);
    expect((await familyOf(owner)).members).toHaveLength(7);
  });

  it('create one family for one user', async () => {
    const user = await signedInUser(url);
    const answers = await several(8, () => user.send('POST', '/family', {}));
    expect(answers.map(({ body }) => body)).toEqual(Array(8).fill(await familyOf(user)));
  });

  it('put one user in one family', async () => {
    const owners = await several(5, () => ownerWithBaby(url));
    const user = await signedInUser(url);
    const answers = await Promise.all(owners.map(({ family }) => join(user, family)));
    expect(statuses(answers)).toEqual([200, 400, 400, 400, 400]);
  });

  it('make one account of one address', async () => {
    const users = await several(6, () => signedInUser(url, 'twice@example.com'));
    expect(new Set(users.map(({ userId }) => userId)).size).toBe(1);
  });

  it("store a removed member's pushes before the removal or not at all", async () => {
    for (let round = 0; round < 8; round++) {
      const owner = await ownerWithBaby(url);
      const relative = await coCaregiver(url, owner.family);
      const pushes = () =>
        several(4, () => relative.send('POST', '/sync', { changes: [memo(owner.family)] }));
      const [early, removal, late] = await Promise.all([
        pushes(),
        owner.send('DELETE', `/family/members/${relative.userId}`),
        pushes(),
      ]);
      expect(removal.status).toBe(204);
      const stored = [...early, ...late].filter(({ status }) => status !== 403);
      expect(statuses(stored)).toEqual(stored.map(() => 200));
      // One that slipped in after the removal would still have its author.
      expect((await owner.entries('memo')).map(({ authorId }) => authorId)).toEqual(stored.map(() => null));
    }
  });

  it('give a new id to one family only, and tell the others', async () => {
    const owners = await several(4, () => ownerWithBaby(url));
    const jpeg = await noisyJpeg();
    for (let round = 0; round < 5; round++) {
      const { id } = memo(owners[0].family);
      const pushed = await Promise.all(
        owners.map((owner) => owner.send('POST', '/sync', { changes: [{ ...memo(owner.family), id }] })),
      );
      expect(statuses(pushed.map(({ body }) => body.results[0]))).toEqual([200, 403, 403, 403]);
      const uploaded = await Promise.all(owners.map((owner) => uploadPhoto(url, owner, jpeg, id)));
      expect(statuses(uploaded)).toEqual([200, 403, 403, 403]);
    }
  });

  it('never fault while accounts are deleted', async () => {
    const jpeg = await noisyJpeg();
    for (let round = 0; round < 8; round++) {
      const owner = await ownerWithBaby(url);
      const [relative, newcomer] = [await coCaregiver(url, owner.family), await signedInUser(url)];
      const everything = [owner, relative, newcomer].flatMap((user) => [
        () => user.send('POST', '/membership', { plan: 'monthly' }),
        () => user.send('POST', '/sync', { changes: [memo(owner.family)] }),
        () => join(user, owner.family),
        () => user.send('DELETE', '/account'),
        () => user.send('POST', '/family', {}),
        () => user.send('DELETE', '/family'),
        () => user.send('GET', '/account'),
        () => uploadPhoto(url, user, jpeg),
      ]);
      const rotated = [...everything.slice(round * 3), ...everything.slice(0, round * 3)];
      const answers = await Promise.all(rotated.map((send) => send()));
      expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
      expect((await owner.send('GET', '/account')).status).toBe(401);
    }
  });
});
