import type { PayloadOf } from '@/domain/entities';
import { withDefaults } from '@/domain/entities/formats';
import type { Change, ErrorBody, PushResult } from '@/domain/protocol';
import { hearOfConflict, reportConflict } from '@/lib/core/db/conflicts';
import { putVersions } from '@/lib/core/db/entries';
import { rankWords, setWordsAside } from '@/lib/core/db/handover';
import { isImported, rankImported } from '@/lib/core/db/imported';
import { merge, type Merged, type Queued } from '@/lib/core/db/merge';
import { addLostNotice, addNotice } from '@/lib/core/db/notices';
import { dequeue, enqueue, entryKeyOf, markRefused, readLocal, type LocalEntry } from '@/lib/core/db/outbox';
import type { Transaction } from '@/lib/core/db/store';
import {
  fingerprintOf,
  recallWords,
  rememberWords,
  rewrittenFields,
  wordsOnlyIn,
  type Words,
} from '@/lib/core/db/words';

/** A field that the server's version lacks altogether is one that it could not store, so it keeps its value. */
function completed(remote: Change, local: LocalEntry | undefined): Change {
  if (!remote.payload) return remote;
  const isOurs = !local?.queued || local.version.updatedAt === remote.updatedAt;
  const before = isOurs ? local?.version : local.queued?.base;
  return { ...remote, payload: withDefaults(remote.entity, { ...before?.payload, ...remote.payload }) };
}

/** Whatever a merge left out of either side stays readable to whoever wrote it. */
async function reportLosses(
  tx: Transaction,
  [ours, queued, theirs]: [Change, Queued, Change],
  { version, lost, agreed = [] }: Merged,
): Promise<void> {
  const recall = (words: Words): ReturnType<typeof recallWords> => recallWords(tx, fingerprintOf(words));
  const { base, touched, resent } = queued;
  const leftOutOf = (side: Change): Words[] =>
    wordsOnlyIn(side, version).filter(({ field }) => !agreed.includes(field));

  const reported: string[] = [];
  for (const words of leftOutOf(ours)) {
    // What the user wrote and had sent is at stake too, on a server that may never have shown it to anyone.
    if (!(words.field in touched) && !(resent && (await recall(words)) === 'typed')) continue;
    await reportConflict(tx, words, version, 'lost');
    reported.push(words.field);
  }
  const others = lost.filter((field) => !reported.includes(field));
  if (others.length > 0 && !(version.deleted && reported.length > 0)) await addLostNotice(tx, ours, others);

  // An answer that was overtaken holds words that others have since replaced.
  if (!resent && base && theirs.updatedAt < base.updatedAt) return;
  for (const words of leftOutOf(theirs)) {
    if (base?.payload?.[words.field] === words.text || (await recall(words)) !== 'unseen') continue;
    const winner = wordsOnlyIn(version, theirs).find(({ field }) => field === words.field);
    const isOurs =
      words.field in touched || 'deleted' in touched || (winner && (await recall(winner)) === 'typed');
    await reportConflict(tx, words, version, isOurs ? 'replaced' : null);
  }
}

/** Takes in versions that the server holds: pulled ones, accepted pushes and the winners of conflicts. */
export async function receiveVersions(tx: Transaction, received: Change[]): Promise<void> {
  const locals = new Map((await readLocal(tx, received)).map((local) => [entryKeyOf(local.version), local]));
  const versions: Change[] = [];
  const merges: Merged[] = [];
  const passed: Words[] = [];

  for (const change of received) {
    const local = locals.get(entryKeyOf(change));
    const remote = completed(change, local);
    const isHandover = await setWordsAside(tx, local, remote);
    let version = remote;
    if (local?.queued) {
      const queued = isImported(local.version)
        ? rankImported(local.version, local.queued, remote)
        : await rankWords(tx, local.version, local.queued, remote);
      const merged = merge(local.version, queued, remote, await rewrittenFields(tx, local.version, remote));
      const isTyped = !isImported(local.version) || !isImported(remote);
      if (isTyped && !isHandover) await reportLosses(tx, [local.version, queued, remote], merged);
      merges.push(merged);
      version = merged.version;
    } else if (local && remote.updatedAt < local.version.updatedAt) continue;
    else if (!local && remote.entity === 'conflict' && remote.payload)
      await hearOfConflict(tx, remote.payload as PayloadOf<'conflict'>);
    versions.push(version);
    // While attaching, nothing shows that the version which replaces these words was written with them in sight.
    if (!local?.queued?.resent) passed.push(...wordsOnlyIn(local?.version, version));
  }

  await putVersions(tx, versions);
  await rememberWords(tx, { passed });
  await dequeue(
    tx,
    merges.flatMap(({ version, queued }) => (queued ? [] : [version])),
  );
  await enqueue(
    tx,
    merges.flatMap(({ version: { entity, id }, queued }) => (queued ? [{ entity, id, ...queued }] : [])),
  );
}

/** A 403 proves nothing of an entry that is being attached, nor of one whose baby the server has yet to accept. */
async function isDisowned(tx: Transaction, { payload }: Change, { resent }: Queued): Promise<boolean> {
  if (resent) return false;
  const [baby] = payload?.babyId ? await readLocal(tx, [{ entity: 'baby', id: payload.babyId }]) : [];
  return !baby?.queued;
}

/** A refused change stays, marked, and is tried again. Only one that is not this family's goes back to how the server has it. */
async function receiveRefusal(
  tx: Transaction,
  { version, queued }: LocalEntry,
  error: ErrorBody,
): Promise<void> {
  const { entity, id } = version;
  if (!queued || error.code !== 'not_your_family' || !(await isDisowned(tx, version, queued)))
    return markRefused(tx, version, error.message);
  if (queued.base) await putVersions(tx, [{ ...queued.base, entity, id }]);
  else await tx.run('DELETE FROM entries WHERE entity = ? AND id = ?', entity, id);
  await dequeue(tx, [version]);
  await addNotice(tx, { reason: 'refused', change: version, message: error.message });
  tx.announce(entity);
}

/** Takes in the server's answer to each change of a push. */
export async function receiveResults(tx: Transaction, sent: Change[], results: PushResult[]): Promise<void> {
  const locals = new Map((await readLocal(tx, sent)).map((local) => [entryKeyOf(local.version), local]));
  const onServer: Change[] = [];
  for (const [index, version] of sent.entries()) {
    const [result, local] = [results[index], locals.get(entryKeyOf(version))];
    // A pull that overtook this answer brought the server's own copy, which has the true author.
    if (!result || !local?.queued) continue;
    if (result.status === 200) onServer.push(version.deleted ? { ...version, payload: null } : version);
    else if (result.status === 409) onServer.push(result.current);
    // An edit made since may have mended it, and gets its own try.
    else if (local.version.updatedAt === version.updatedAt) await receiveRefusal(tx, local, result.error);
  }
  await receiveVersions(tx, onServer);
}
