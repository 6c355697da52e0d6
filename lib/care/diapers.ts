import { startingValues } from '@/domain/care/form';
import { isSameDiaper, sameDiaperPeriod } from '@/domain/care/neighbours';
import { recordDefinition } from '@/domain/entities/record';
import { createEntry, deleteEntry, editEntry, type NewEntry } from '@/lib/core/db/edits';
import { findEntry, listEntries } from '@/lib/core/db/entries';
import type { Reader, Transaction } from '@/lib/core/db/store';
import { newId } from '@/lib/core/device/ids';
import { deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import { latestRecord, type CareRecord } from './queries';

// A diaper's sources are the urine and stool records that logged it: one, or one of each.

type Diaper = CareRecord<'diaper'>;
type Source = Pick<CareRecord, 'id' | 'babyId' | 'type' | 'time'>;

const markOf = ({ type }: Source): 'wet' | 'dirty' => recordDefinition(type).soils!;

async function otherSources(db: Reader, diaper: Diaper, source: Source): Promise<CareRecord[]> {
  const ids = [diaper.linkedRecordId, diaper.sharedWithId].filter((id) => id && id !== source.id);
  const found = await Promise.all(ids.map((id) => findEntry(db, 'record', id!)));
  return found.filter((record) => record !== null);
}

/** Marks the diaper that a record of the other type logged at about the same time, if there is one. */
async function shareNearby(tx: Transaction, source: Source): Promise<string | undefined> {
  const filter = { babyId: source.babyId, kind: 'diaper', ...sameDiaperPeriod(source.time) };
  for (const diaper of (await listEntries(tx, 'record', filter)) as Diaper[]) {
    const [other, taken] = await otherSources(tx, diaper, source);
    if (!other || taken || other.type === source.type) continue;
    await editEntry(tx, 'record', diaper, {
      [markOf(source)]: true,
      linkedRecordId: other.id,
      sharedWithId: source.id,
    });
    return diaper.id;
  }
  return undefined;
}

/** Returns the id of the diaper, which is new or shared. A new one is of the last kind used, or of `like`'s. */
export async function logDiaper(tx: Transaction, source: Source, like?: Diaper): Promise<string> {
  const shared = await shareNearby(tx, source);
  if (shared) return shared;
  const { babyId, time } = source;
  const { kind } = startingValues('diaper', like ?? (await latestRecord(tx, babyId, 'diaper')));
  const marks = { wet: false, dirty: false, [markOf(source)]: true };
  const id = newId();
  await createEntry(tx, 'record', id, {
    babyId,
    type: 'diaper',
    time,
    kind,
    ...marks,
    linkedRecordId: source.id,
  } as NewEntry<'record'>);
  return id;
}

/** The edit that leaves a shared diaper to its other source. Undefined for a diaper that `source` has to itself. */
export async function leavingShared(
  db: Reader,
  diaper: Diaper,
  source: Source,
): Promise<{ entry: Diaper; changes: Partial<Diaper> } | undefined> {
  const [other] = await otherSources(db, diaper, source);
  const time = diaper.linkedRecordId === source.id ? other?.time : diaper.time;
  return (
    other && {
      entry: diaper,
      changes: { [markOf(source)]: false, time, linkedRecordId: other.id, sharedWithId: null },
    }
  );
}

export async function dropDiaper(tx: Transaction, diaper: Diaper, source: Source): Promise<void> {
  const leaving = await leavingShared(tx, diaper, source);
  if (leaving) await editEntry(tx, 'record', diaper, leaving.changes);
  else await deleteKeeping(tx, 'record', [diaper.id]);
}

/** Takes a diaper along with its source, to `time` and to its baby. That can split a shared diaper, or join two. */
export async function moveDiaper(
  tx: Transaction,
  diaper: Diaper,
  source: Source,
  time: string,
): Promise<void> {
  const [other] = await otherSources(tx, diaper, source);
  if (!other) {
    // One with a note of its own is never merged away.
    if (diaper.note === '' && (await shareNearby(tx, source))) await deleteEntry(tx, 'record', diaper.id);
    else await editEntry(tx, 'record', diaper, { time, babyId: source.babyId });
  } else if (other.babyId !== source.babyId || !isSameDiaper(other.time, source.time)) {
    await dropDiaper(tx, diaper, source);
    await logDiaper(tx, source, diaper);
  } else if (diaper.linkedRecordId === source.id) await editEntry(tx, 'record', diaper, { time });
}
