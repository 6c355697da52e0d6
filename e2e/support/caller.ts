import { randomUUID } from 'node:crypto';

export const newEmail = () => `parent-${randomUUID().slice(0, 8)}@example.com`;

export async function call(url, method, path, body?, token?) {
  const response = await fetch(url + path, {
    method,
    headers: {
      ...(body !== undefined && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
    },
    body: body === undefined ? undefined : JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text ? JSON.parse(text) : undefined };
}

export function change(entity, payload, overrides = {}) {
  return {
    entity,
    id: randomUUID(),
    updatedAt: new Date().toISOString(),
    deleted: false,
    payload,
    ...overrides,
  };
}

/** A user of a server in local mode, driven through the API. */
export async function signedInUser(url, email = newEmail(), formerId?) {
  const { body: tokens } = await call(url, 'POST', '/auth/verify', { email, code: '000000', formerId });
  const send = (method, path, body?) => call(url, method, path, body, tokens.accessToken);
  const { user } = (await send('GET', '/account')).body;
  return {
    email,
    userId: user.id,
    tokens,
    send,
    /** Stores changes, and fails if the server takes any amiss. */
    async store(changes, format?) {
      for (let start = 0; start < changes.length; start += 500) {
        const { body } = await send('POST', '/sync', { changes: changes.slice(start, start + 500), format });
        const refused = body.error ?? body.results.find((result) => result.status !== 200);
        if (refused) throw new Error(JSON.stringify(refused));
      }
    },
    /** The family's live entries of one entity, as the server has them. */
    async entries(entity) {
      const changes = [];
      for (let page = { cursor: '', more: true, changes: [] }; page.more; changes.push(...page.changes)) {
        page = (await send('GET', `/sync?since=${page.cursor}`)).body;
      }
      return changes
        .filter((one) => one.entity === entity && !one.deleted)
        .map(({ id, payload }) => ({ id, ...payload }));
    },
  };
}

/** An owner with a family and one baby. */
export async function ownerWithBaby(url, baby = {}) {
  const owner = await signedInUser(url);
  const { body: family } = await owner.send('POST', '/family', {});
  // Long ago, so that a phone on a controlled clock never edits an entry from its future.
  const added = change(
    'baby',
    { familyId: family.id, name: 'Mia', sex: 'girl', birthDate: '2024-01-01', ...baby },
    { updatedAt: '2000-01-01T00:00:00.000Z' },
  );
  await owner.store([added]);
  return { ...owner, family, babyId: added.id };
}

export async function coCaregiver(url, family) {
  const user = await signedInUser(url);
  await user.send('POST', '/family/join', { inviteCode: family.inviteCode });
  return user;
}
