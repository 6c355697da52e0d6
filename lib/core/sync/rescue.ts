import { putVersions } from '@/lib/core/db/entries';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import { addNotice, listNotices } from '@/lib/core/db/notices';
import { enqueue, forEachBatch, readWaiting, type LocalEntry } from '@/lib/core/db/outbox';
import type { Reader, Store } from '@/lib/core/db/store';
import { readAccount } from './account';
import { forgetProgress } from './progress';

const BATCH_SIZE = 100;

async function readUpToDamage(db: Reader): Promise<LocalEntry[]> {
  const read: LocalEntry[] = [];
  await forEachBatch(db, BATCH_SIZE, async (locals) => void read.push(...locals)).catch(() => undefined);
  return read;
}

/** Copies what only this phone has out of a damaged database, as far as it can be read. The rest is fetched again. */
export async function rescueUnsent(fresh: Store, damaged: Store): Promise<void> {
  const tryTo = <Row>(read: (db: Reader) => Promise<Row[]>): Promise<Row[]> =>
    damaged.read(read).catch(() => []);
  const values = await tryTo(async (db) => Object.entries(await readValues(db, '')));
  const notices = await tryTo(listNotices);
  const waiting = [
    ...(await tryTo((db) => readWaiting(db, -1))),
    ...(await tryTo((db) => readWaiting(db, -1, { refused: true }))),
  ];
  // Without the account, nothing shows which family these were for.
  if (!values.some(([name]) => name === 'account')) return;

  // The server has none of a detached family to give back.
  const held = await tryTo(async (db) => ((await readAccount(db))?.detached ? readUpToDamage(db) : []));

  await fresh.write(async (tx) => {
    for (const [name, value] of values) await writeValue(tx, name, value);
    await forgetProgress(tx);
    for (const notice of notices.reverse()) await addNotice(tx, notice);
    await putVersions(
      tx,
      [...held, ...waiting].map(({ version }) => version),
    );
    await enqueue(
      tx,
      waiting.flatMap(({ version: { entity, id }, queued }) => (queued ? [{ entity, id, ...queued }] : [])),
    );
  });
}
