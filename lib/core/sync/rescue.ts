import { putVersions } from '@/lib/core/db/entries';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import { addNotice, listNotices } from '@/lib/core/db/notices';
import { enqueue, readWaiting } from '@/lib/core/db/outbox';
import type { Reader, Store } from '@/lib/core/db/store';
import { forgetProgress } from './progress';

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

  await fresh.write(async (tx) => {
    for (const [name, value] of values) await writeValue(tx, name, value);
    await forgetProgress(tx);
    for (const notice of notices.reverse()) await addNotice(tx, notice);
    await putVersions(
      tx,
      waiting.map(({ version }) => version),
    );
    await enqueue(
      tx,
      waiting.flatMap(({ version: { entity, id }, queued }) => (queued ? [{ entity, id, ...queued }] : [])),
    );
  });
}
