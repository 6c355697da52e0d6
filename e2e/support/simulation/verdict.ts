import { expect } from 'vitest';
import { KINDS } from './caregivers';

const byId = (versions) => Object.fromEntries(versions.map((version) => [version.id, version]));

export async function serverVersions(send) {
  const versions = [];
  for (let page = { cursor: '', more: true, changes: [] }; page.more; versions.push(...page.changes)) {
    page = await send({ url: '/sync', params: { since: page.cursor } });
  }
  return byId(versions);
}

function phoneVersions({ connection }) {
  const rows = connection.database.prepare('SELECT * FROM entries').all();
  return byId(
    rows.map(({ entity, id, updated_at, deleted, payload }) => ({
      entity,
      id,
      updatedAt: updated_at,
      deleted: deleted === 1,
      payload: JSON.parse(payload),
    })),
  );
}

/** An act counts unless its own phone did something later to the same part, or was told that it gave way. */
function actsThatCount(entry, touches, told) {
  const acts = entry.acts.filter(touches);
  return acts.filter(
    (act, index) =>
      !acts.slice(index + 1).some(({ phone }) => phone === act.phone) &&
      !told.get(act.phone).some(({ change }) => change.id === entry.id && change.updatedAt >= act.at),
  );
}

function checkWinner(entry, final, told, rolledBack) {
  const deletions = entry.acts.filter(({ deletes }) => deletes);
  for (const act of actsThatCount(entry, () => true, told)) {
    // Of two deletions the first to arrive stands, whichever was later.
    if ((act.deletes || act.undoes) && deletions.length > 1) continue;
    if (act.undoes) expect(final.deleted, `${entry.id} was brought back`).toBe(false);
    else expect(final.updatedAt >= act.at, `${entry.id} is older than an act on it`).toBe(true);
  }
  if (deletions.length === 0) expect(final.deleted, `${entry.id} was never deleted`).toBe(false);
  // Across a deletion or a restored backup, versions win whole.
  if (deletions.length > 0 || rolledBack.has(entry.id)) return;

  for (const field of KINDS[entry.entity].texts) {
    const touches = ({ changes }) => field in changes;
    const winner = entry.acts.find(({ changes }) => changes[field] === final.payload[field]);
    for (const act of actsThatCount(entry, touches, told)) {
      expect(winner?.at >= act.at, `${act.changes[field]} was lost without a word`).toBe(true);
    }
  }
  const photos = entry.acts.flatMap(({ photo }) => photo ?? []);
  expect([...(final.payload.photoIds ?? [])].sort()).toEqual(photos.sort());
  expect(final.payload.authorId).toBe(entry.creator.store.userId);
}

/** Every text is still in its entry or in a notice on its author's phone, unless somebody saw it go. */
function checkReadable(entry, final, told, knowinglyGone) {
  for (const { phone, changes } of entry.acts) {
    for (const field of KINDS[entry.entity].texts.filter((name) => name in changes)) {
      const versions = [final, ...told.get(phone).map(({ change }) => change)];
      const isReadable = versions.some(({ payload }) => payload?.[field] === changes[field]);
      expect(isReadable || knowinglyGone.has(changes[field]), `${changes[field]} is gone`).toBe(true);
    }
  }
}

/** `everStored` is what the server held before each restore; `rolledBack`, the ids that one set back. */
export async function checkEndState({ phones, onServer, entries, everStored, rolledBack, knowinglyGone }) {
  const told = new Map();
  for (const phone of phones) {
    const notSent = Object.keys(await phone.notSent());
    expect(await phone.waiting(), 'changes still waiting').toBe(notSent.length);
    const refusable = entries
      .filter(({ refused, creator }) => refused && creator === phone)
      .map(({ id }) => id);
    expect(refusable, 'changes that the server should take').toEqual(expect.arrayContaining(notSent));
    const sent = Object.values(phoneVersions(phone)).filter(({ id }) => !notSent.includes(id));
    expect(byId(sent), 'a phone and the server').toEqual(
      byId(Object.values(onServer).filter(({ id }) => !notSent.includes(id))),
    );
    expect(phone.refusals).toEqual([]);
    told.set(phone, await phone.notices());
  }
  for (const { entity, id, updatedAt, deleted } of everStored) {
    // A deletion whose answer was lost is still queued, and gives way to its own Undo or another that arrives first.
    const acts = entries.find((entry) => entry.id === id)?.acts ?? [];
    if (deleted && acts.filter(({ deletes, undoes }) => deletes || undoes).length > 1) continue;
    // Two phones may each report the same conflict, and either copy will do.
    const earliest = entity === 'conflict' ? '' : updatedAt;
    expect(onServer[id]?.updatedAt >= earliest, `${id} stayed behind after a restore`).toBe(true);
  }
  expect([...told.values()].flat().filter(({ reason }) => reason === 'refused')).toEqual([]);
  for (const entry of entries) {
    const final = onServer[entry.id];
    if (entry.refused) {
      // The server takes a deletion whatever the entry held.
      expect(final?.deleted ?? true, `${entry.id} should be refused`).toBe(true);
      const kept = phoneVersions(entry.creator)[entry.id];
      checkReadable(entry, kept, told, knowinglyGone);
      continue;
    }
    expect(final, `${entry.id} never arrived`).toBeDefined();
    checkWinner(entry, final, told, rolledBack);
    checkReadable(entry, final, told, knowinglyGone);
  }
}
