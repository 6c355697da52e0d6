import type { Change, PushResult } from '@/domain/protocol';
import { putVersions } from '@/lib/core/db/entries';
import { merge, type Merged } from '@/lib/core/db/merge';
import { countWaiting, dequeue, enqueue, entryKeyOf, readLocal } from '@/lib/core/db/outbox';
import type { Transaction } from '@/lib/core/db/store';
import { addLostNotice, addNotice } from './notices';

/** Takes in versions that the server holds: pulled ones, accepted pushes and the winners of conflicts. */
export async function receiveVersions(tx: Transaction, remotes: Change[]): Promise<void> {
  const locals = (await countWaiting(tx)) > 0 ? await readLocal(tx, remotes) : [];
  const localByKey = new Map(locals.map((local) => [entryKeyOf(local.version), local]));
  const uncontested: Change[] = [];
  const merges: Merged[] = [];

  for (const remote of remotes) {
    const local = localByKey.get(entryKeyOf(remote));
    if (!local?.queued) {
      uncontested.push(remote);
      continue;
    }
    const merged = merge(local.version, local.queued, remote);
    if (merged.lost) await addLostNotice(tx, local.version);
    merges.push(merged);
  }

  await putVersions(tx, uncontested, 'unlessOlder');
  await putVersions(
    tx,
    merges.map(({ version }) => version),
    'always',
  );
  await dequeue(
    tx,
    merges.flatMap(({ version, queued }) => (queued ? [] : [version])),
  );
  await enqueue(
    tx,
    merges.flatMap(({ version: { entity, id }, queued }) => (queued ? [{ entity, id, ...queued }] : [])),
  );
}

/** Puts an entry back as the server has it, and keeps the refused version for the user to read. */
async function receiveRefusal(tx: Transaction, refused: Change, message: string): Promise<void> {
  const { entity, id } = refused;
  const [local] = await readLocal(tx, [refused]);
  // An edit made since may have mended it, and gets its own try.
  if (!local?.queued || local.version.updatedAt !== refused.updatedAt) return;
  const { base } = local.queued;
  if (base) await putVersions(tx, [{ ...base, entity, id }], 'always');
  else await tx.run('DELETE FROM entries WHERE entity = ? AND id = ?', entity, id);
  await dequeue(tx, [refused]);
  await addNotice(tx, 'refused', refused, message);
  tx.announce(entity);
}

/** Takes in the server's answer to each change of a push. */
export async function receiveResults(tx: Transaction, sent: Change[], results: PushResult[]): Promise<void> {
  const locals = await readLocal(tx, sent);
  const stillQueued = new Set(locals.flatMap(({ version, queued }) => (queued ? [entryKeyOf(version)] : [])));
  const onServer: Change[] = [];
  for (const [index, version] of sent.entries()) {
    const result = results[index];
    // A pull that overtook this answer brought the server's own copy, which has the true author.
    if (!result || !stillQueued.has(entryKeyOf(version))) continue;
    if (result.status === 200) onServer.push(version.deleted ? { ...version, payload: null } : version);
    else if (result.status === 409) onServer.push(result.current);
    else await receiveRefusal(tx, version, result.error.message);
  }
  await receiveVersions(tx, onServer);
}
