import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { change, coCaregiver, ownerWithBaby, signedInUser, call } from '@/e2e/support/caller';
import { startServer } from '@/e2e/support/server';
import { downloadPhoto, noisyJpeg, uploadPhoto } from '@/e2e/support/uploads';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.stop());

async function familyWithData() {
  const owner = await ownerWithBaby(server.url);
  const milestone = change('milestone', { babyId: owner.babyId, title: 'First smile', date: '2024-02-12' });
  await owner.store([milestone]);
  const { body: photo } = await uploadPhoto(server.url, owner, await noisyJpeg());
  const { cursor } = (await owner.send('GET', '/sync')).body;
  return {
    owner,
    relative: await coCaregiver(server.url, owner.family),
    milestone,
    photoId: photo.id,
    cursor,
  };
}

const callers = {
  'no token': async () => ({
    tokens: { accessToken: '' },
    send: (method, path, body) => call(server.url, method, path, body),
  }),
  'a stranger': () => signedInUser(server.url),
  "another family's owner": () => ownerWithBaby(server.url),
  async 'a removed member'({ owner }) {
    const removed = await coCaregiver(server.url, owner.family);
    await owner.send('DELETE', `/family/members/${removed.userId}`);
    return removed;
  },
  'a co-caregiver': ({ owner }) => coCaregiver(server.url, owner.family),
};

async function push(caller, one) {
  const answer = await caller.send('POST', '/sync', { changes: [one] });
  const [result] = answer.body.results ?? [];
  return result ? { status: result.status, body: result } : answer;
}

const later = { updatedAt: '2100-01-01T00:00:00.000Z' };

const calls = {
  'GET /account': (as) => as.send('GET', '/account'),
  'DELETE /account': (as) => as.send('DELETE', '/account'),
  'POST /family': (as) => as.send('POST', '/family', {}),
  'join by the first code': (as, { owner }) => as.send('POST', '/family/join', owner.family),
  'renew the code': (as) => as.send('POST', '/family/invite-code', {}),
  'remove a member': (as, { relative }) => as.send('DELETE', `/family/members/${relative.userId}`),
  'remove the owner': (as, { owner }) => as.send('DELETE', `/family/members/${owner.userId}`),
  'DELETE /family': (as) => as.send('DELETE', '/family'),
  'pull from the start': (as) => as.send('GET', '/sync'),
  'pull by their cursor': (as, { cursor }) => as.send('GET', `/sync?since=${cursor}&wait=0.01`),
  'edit their entry': (as, { milestone }) => push(as, { ...milestone, ...later }),
  'read it by a conflict': (as, { milestone }) =>
    push(as, { ...milestone, updatedAt: '2001-01-01T00:00:00.000Z', deleted: true, payload: null }),
  'delete their entry': (as, { milestone }) =>
    push(as, { ...milestone, ...later, deleted: true, payload: null }),
  'add to their baby': (as, { milestone }) => push(as, change('milestone', milestone.payload)),
  'add to their family': (as, { owner }) =>
    push(as, change('memo', { familyId: owner.family.id, text: 'Hello', done: false })),
  "set the owner's reminder": (as, { owner: { babyId, userId } }) =>
    push(as, change('reminder', { babyId, userId, intervalMin: 60, enabled: true })),
  'replace their photo': async (as, { photoId }) => uploadPhoto(server.url, as, await noisyJpeg(), photoId),
  'GET their photo': (as, { photoId }) => downloadPhoto(server.url, as, photoId),
  'HEAD their photo': (as, { photoId }) => downloadPhoto(server.url, as, photoId, 'HEAD'),
  'GET their thumbnail': (as, { photoId }) => downloadPhoto(server.url, as, `${photoId}?size=thumb`),
  'GET /places': (as) => as.send('GET', '/places?q=park'),
  'POST /membership': (as) => as.send('POST', '/membership', { plan: 'monthly' }),
};

// prettier-ignore
const expected: Record<keyof typeof calls, unknown[]> = {
  //                          no token  stranger     other owner          removed                co-caregiver
  'GET /account':             [401,     200,         200,                 200,                   200],
  'DELETE /account':          [401,     204,         204,                 204,                   204],
  'POST /family':             [401,     200,         200,                 200,                   200],
  'join by the first code':   [401,     200,         'already_in_family', 'unknown_invite_code', 'already_in_family'],
  'renew the code':           [401,     'no_family', 200,                 'no_family',           'owner_only'],
  'remove a member':          [401,     'no_family', 'not_found',         'no_family',           'owner_only'],
  'remove the owner':         [401,     'no_family', 'not_found',         'no_family',           'owner_only'],
  'DELETE /family':           [401,     'no_family', 204,                 'no_family',           'owner_only'],
  'pull from the start':      [401,     'no_family', 200,                 'no_family',           200],
  'pull by their cursor':     [401,     'no_family', 'cursor_invalid',    'no_family',           200],
  'edit their entry':         [401,     'no_family', 'not_your_family',   'no_family',           200],
  'read it by a conflict':    [401,     'no_family', 'not_your_family',   'no_family',           409],
  'delete their entry':       [401,     'no_family', 'not_your_family',   'no_family',           200],
  'add to their baby':        [401,     'no_family', 'not_your_family',   'no_family',           200],
  'add to their family':      [401,     'no_family', 'not_your_family',   'no_family',           200],
  "set the owner's reminder": [401,     'no_family', 'not_your_family',   'no_family',           'not_your_family'],
  'replace their photo':      [401,     'no_family', 'not_your_family',   'no_family',           200],
  'GET their photo':          [401,     404,         404,                 404,                   200],
  'HEAD their photo':         [401,     404,         404,                 404,                   200],
  'GET their thumbnail':      [401,     404,         404,                 404,                   200],
  'GET /places':              [401,     200,         200,                 200,                   200],
  'POST /membership':         [401,     200,         200,                 200,                   'owner_only'],
};

const viewOf = ({ owner, photoId }) =>
  Promise.all([
    owner.send('GET', '/account').then(({ body }) => body),
    owner.send('GET', '/sync').then(({ body }) => body.changes),
    downloadPhoto(server.url, owner, photoId).then(({ bytes }) => bytes),
  ]);

describe.each(Object.keys(callers).map((name, column) => [name, column] as const))('%s', (name, column) => {
  it.each(Object.keys(calls))('%s', async (callName) => {
    const target = await familyWithData();
    const caller = await callers[name](target);
    const before = await viewOf(target);
    const wanted = expected[callName][column];

    const { status, body } = await calls[callName](caller, target);

    expect(typeof wanted === 'number' ? status : body.error?.code).toBe(wanted);
    const admitted = status < 300 && (name === 'a co-caregiver' || callName === 'join by the first code');
    if (!admitted) expect(await viewOf(target)).toEqual(before);
    if (!admitted && name !== 'a co-caregiver') {
      for (const secret of [target.owner.family.id, target.owner.email, 'First smile']) {
        expect(JSON.stringify(body ?? '')).not.toContain(secret);
      }
    }
  });
});
