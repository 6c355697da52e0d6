import { DAY_MS } from '@/domain/calendar';
import type { Dimensions } from '@/domain/photos';
import { deleteEntry } from '@/lib/core/db/edits';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import type { Reader, Transaction } from '@/lib/core/db/store';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import type { Session } from '@/lib/core/session/state';
import { addPhotoEntry, PICKED } from './entries';
import { idOfFile, fileNameOf } from './file-names';
import { idsInDeleted, idsInEntries, idsInUnsavedWork } from './usage';

/** Time for Undo, and for a phone that is offline to show that it still uses a photo. */
const GRACE_MS = 7 * DAY_MS;

const SWEPT_AT = 'family.photos.sweptAt';
const UNUSED_SINCE = 'family.photos.unusedSince';
const UNKNOWN_SHAPE: Dimensions = { width: 1, height: 1 };

interface Findings {
  unusedSince: Record<string, number>;
  /** Unused for the whole grace period. */
  expired: string[];
  /** Deleted, though an entry shows them: an offline edit brought that entry back. */
  missed: string[];
}

async function survey(db: Reader, keys: Set<string>, now: number): Promise<Findings> {
  const entries = await db.all<{ id: string; deleted: number }>(
    "SELECT id, deleted FROM entries WHERE entity = 'photo'",
  );
  const live = new Set(entries.flatMap((entry) => (entry.deleted ? [] : [entry.id])));
  const [saved, unsaved, deleted] = [
    await idsInEntries(db),
    await idsInUnsavedWork(db),
    await idsInDeleted(db),
  ];
  const before = (await readValue<Findings['unusedSince']>(db, UNUSED_SINCE)) ?? {};
  const onPhone = [...keys].map(idOfFile);

  const findings: Findings = { unusedSince: {}, expired: [], missed: [] };
  for (const id of new Set([...live, ...onPhone])) {
    if (saved.has(id) || unsaved.has(id) || deleted.has(id)) continue;
    const since = Math.min(before[id] ?? now, now);
    if (now - since >= GRACE_MS) findings.expired.push(id);
    else findings.unusedSince[id] = since;
  }
  const known = new Set([...entries.map(({ id }) => id), ...onPhone]);
  findings.missed = [...saved].filter((id) => known.has(id) && !live.has(id));
  return findings;
}

async function bringBack(tx: Transaction, id: string, keys: Set<string>, folder: PhotoFolder): Promise<void> {
  const key = [fileNameOf(id, 'full'), fileNameOf(id, 'thumb')].find((candidate) => keys.has(candidate));
  // As a pending photo it is sent again by any phone that holds it, in case the server has let go of the bytes.
  await addPhotoEntry(tx, id, key ? await folder.measure(key) : UNKNOWN_SHAPE);
}

/** Once a day, deletes the photos that nothing has used for a week, and brings back any that is used after all. */
export async function sweepDaily(
  { store, exchange }: Pick<Session, 'store' | 'exchange'>,
  folder: PhotoFolder,
): Promise<void> {
  const sweptAt = (await store.read((db) => readValue<number>(db, SWEPT_AT))) ?? 0;
  if (Math.abs(store.now() - sweptAt) < DAY_MS) return;

  const keys = new Set(await folder.keys());
  const suspected = await store.read((db) => survey(db, keys, store.now()));
  const mayAct = suspected.expired.length + suspected.missed.length > 0;
  // Another phone may have taken a photo into use, so nothing is deleted on an old view.
  if (mayAct) await exchange.syncOnce();

  const expired = await store.write(async (tx) => {
    const findings = mayAct ? await survey(tx, keys, tx.now) : suspected;
    for (const id of findings.missed) await bringBack(tx, id, keys, folder);
    for (const id of findings.expired) {
      await deleteEntry(tx, 'photo', id);
      await writeValue(tx, PICKED + id, undefined);
    }
    await writeValue(tx, UNUSED_SINCE, findings.unusedSince);
    await writeValue(tx, SWEPT_AT, tx.now);
    return new Set(findings.expired);
  });
  for (const key of keys) {
    if (expired.has(idOfFile(key))) await folder.remove(key);
  }
}
