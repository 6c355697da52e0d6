import { DAY_MS } from '@/domain/calendar';
import { instantOf, resumedIdOf } from '@/domain/care/timers';
import { reportConflict } from '@/lib/core/db/conflicts';
import { deleteEntry } from '@/lib/core/db/edits';
import { findEntry, listEntries, type EntryFilter } from '@/lib/core/db/entries';
import { takeWordsAside, type WordsAside } from '@/lib/core/db/handover';
import { readValues, writeValue } from '@/lib/core/db/key-values';
import { UNDONE } from '@/lib/core/db/notices';
import type { Store, Transaction } from '@/lib/core/db/store';
import type { CareRecord } from './queries';
import { addLateWords, noteHolderOf, wasTypedHere, type NoteHolder } from './timer-notes';

// Sync merges one entry at a time. What crossed a Stop spans several, and is put right here after each pull.

/** How far back Stops are compared, which keeps a pull quick with years of sleeps. */
const COMPARED_MS = 30 * DAY_MS;

interface Undone {
  babyId: string;
  at: number;
}

/** Empty for a Stop of release 0.1.1. */
const stoppedAtOf = (record: CareRecord): string => ('stoppedAt' in record && record.stoppedAt) || '';

/** A note that the phone which stopped the timer had not seen goes to the record. */
async function handOverNote(tx: Transaction, words: WordsAside): Promise<void> {
  const { version, text, seen } = words;
  const holder = await noteHolderOf(tx, version.id);
  if (holder?.entity === 'timer' && holder.entry.id === version.id) return;
  // A late edit may have brought it back, out of sight.
  await deleteEntry(tx, 'timer', version.id);
  const isOwn = await wasTypedHere(tx, words);
  if (!holder) {
    if (text !== seen)
      await reportConflict(tx, words, { ...version, deleted: true }, isOwn ? 'lost' : 'replaced');
    return;
  }
  // Release 0.1.1 knows no note on a timer, so its Stop takes none along.
  const isOldStop = holder.entity === 'record' && !stoppedAtOf(holder.entry);
  if (text !== seen || (isOldStop && isOwn)) await addLateWords(tx, holder, text, isOldStop ? '' : seen);
}

function recentStretches(
  tx: Transaction,
  babyId: string,
  where: EntryFilter['where'],
): Promise<CareRecord[]> {
  return listEntries(tx, 'record', { babyId, kind: 'sleep', from: instantOf(tx.now - COMPARED_MS), where });
}

/** Deletes what gave way, and keeps its note on what stands. */
async function giveWay(tx: Transaction, { entity, entry }: NoteHolder, standingId: string): Promise<void> {
  const standing = await noteHolderOf(tx, standingId);
  if (standing && entry.note) await addLateWords(tx, standing, entry.note);
  await deleteEntry(tx, entity, entry.id);
}

/** Of two Stops the earlier stands, so the stretches that only the later one made go. */
async function dropLateStretches(tx: Transaction, babyId: string): Promise<void> {
  const late = await recentStretches(tx, babyId, [
    `EXISTS (SELECT 1 FROM entries AS first
       WHERE first.entity = 'record' AND first.id = entries.payload ->> 'firstStretchId' AND first.deleted = 0
         AND coalesce(first.payload ->> 'stoppedAt', '') < entries.payload ->> 'stoppedAt')`,
  ]);
  for (const entry of late as CareRecord<'sleep'>[])
    await giveWay(tx, { entity: 'record', entry }, entry.firstStretchId!);
}

export function rememberUndone(tx: Transaction, recordId: string, babyId: string): Promise<void> {
  return writeValue(tx, UNDONE + recordId, { babyId, at: tx.now } satisfies Undone);
}

/** A timer that went on after Undo may also have been stopped under its old id, by a phone that knew of neither. */
async function settleUndone(tx: Transaction, id: string, { babyId, at }: Undone): Promise<void> {
  if (tx.now - at > COMPARED_MS) return writeValue(tx, UNDONE + id, undefined);
  const [record, resumed] = [await findEntry(tx, 'record', id), await noteHolderOf(tx, resumedIdOf(id))];
  if (!resumed) return;
  const isFirst = record && (resumed.entity === 'timer' || stoppedAtOf(record) < stoppedAtOf(resumed.entry));
  const [standingId, lateId] = isFirst ? [id, resumed.entry.id] : [resumed.entry.id, id];
  if (record) await giveWay(tx, isFirst ? resumed : { entity: 'record', entry: record }, standingId);
  for (const entry of await recentStretches(tx, babyId, ["payload ->> 'firstStretchId' = ?", lateId]))
    await giveWay(tx, { entity: 'record', entry }, standingId);
}

async function settleStops(tx: Transaction): Promise<void> {
  for (const words of await takeWordsAside(tx)) await handOverNote(tx, words);
  for (const [id, undone] of Object.entries(await readValues<Undone>(tx, UNDONE)))
    await settleUndone(tx, id, undone);
  for (const { id } of await listEntries(tx, 'baby')) await dropLateStretches(tx, id);
}

/** Rehearses the settling as a read, up to its first write. Nearly every pull has nothing to settle. */
function isUnsettled(store: Store): Promise<boolean> {
  const run = (): Promise<number> => Promise.reject(new Error('There is something to write'));
  const rehearsal = { userId: store.userId, now: store.now(), run, announce: () => undefined };
  return store.read((db) =>
    settleStops({ ...db, ...rehearsal }).then(
      () => false,
      () => true,
    ),
  );
}

async function settleIfNeeded(store: Store): Promise<void> {
  if (await isUnsettled(store)) await store.write(settleStops);
}

export function keepSettlingStops({ store }: { store: Store }): () => void {
  return store.subscribe((topics) => {
    if (topics.has('cursor')) settleIfNeeded(store).catch(console.error);
  });
}
