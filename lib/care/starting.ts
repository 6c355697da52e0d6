import { doseAgain, siblingsReminder, type Dose } from '@/domain/care/doses';
import { BOTTLE_TYPES } from '@/domain/care/feeds';
import { startingValues, type RecordValues, type StoredValues } from '@/domain/care/form';
import type { RecordType } from '@/domain/entities/record';
import { findEntry } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { latestOfEachName } from './names';
import { latestOfTypes } from './queries';

/** What a new record's form opens with. `againId` is any dose of a medicine to give again. */
export async function readStarting(
  db: Reader,
  babyId: string,
  type: RecordType,
  againId?: string,
): Promise<StoredValues> {
  const again = againId && type === 'medicine' ? await findEntry(db, 'record', againId) : null;
  if (again?.type === 'medicine')
    return doseAgain(await latestOfEachName(db, babyId, again.type), again.name);
  const last = await latestOfTypes(db, babyId, type === 'formula' ? BOTTLE_TYPES : [type]);
  if (last) return { ...startingValues(last.type, last), type: last.type };
  return type === 'bottle' ? { milk: 'breast' } : startingValues(type, null);
}

/** What a sibling's record takes from a dose that has yet to be saved for `babyId`. */
export async function siblingsDose(
  db: Reader,
  babyId: string,
  siblingId: string,
  values: RecordValues,
): Promise<RecordValues> {
  const latest = await latestOfEachName(db, babyId, 'medicine');
  const theirs = await latestOfEachName(db, siblingId, 'medicine');
  return { ...values, remind: siblingsReminder(latest, theirs, values as RecordValues & Dose) };
}
