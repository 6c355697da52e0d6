import type { RecordValues } from '@/domain/care/form';
import {
  isFeedOver,
  isForgotten,
  needsAsking,
  paused,
  recordsOfTimer,
  resumedIdOf,
  started,
  type Forgotten,
  type Stretches,
  type TimedRecord,
  type Timer,
  type TimerType,
} from '@/domain/care/timers';
import type { Side } from '@/domain/entities/record';
import type { Parsed } from '@/domain/input/parsed';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import type { Reader, Transaction } from '@/lib/core/db/store';
import { newId } from '@/lib/core/device/ids';
import { rememberUndone } from './crossed-stops';
import { changeRecord } from './edits';
import { isStopped, openTimer } from './queries';
import { addLateWords, noteHolderOf } from './timer-notes';

// Each step reads the timer again in its own transaction, since another phone may have just changed it.

export async function rereadTimer(db: Reader, { id }: Timer): Promise<Timer | null> {
  return (await isStopped(db, id)) ? null : findEntry(db, 'timer', id);
}

/** Makes a timer. If another phone has just done so, that one takes the note. */
export async function beginTimer(tx: Transaction, timer: Omit<Timer, 'id' | 'authorId'>): Promise<void> {
  const entry = await openTimer(tx, timer.babyId, timer.type);
  if (entry) await addLateWords(tx, { entity: 'timer', entry }, timer.note);
  else await createEntry(tx, 'timer', newId(), timer);
}

export interface Saved {
  outcome: 'saved';
  timer: Timer;
  records: TimedRecord[];
}

/** `ask`: the timer cannot be saved as it is, and stays. `gone`: another phone has ended it. */
export type Stop = Saved | { outcome: 'ask' | 'gone' };

/** Starts, resumes or changes side. Where that first had to end the open timer, returns how that went. */
export async function startTimer(
  tx: Transaction,
  babyId: string,
  type: TimerType,
  side: Side | null,
): Promise<Stop | undefined> {
  const timer = await openTimer(tx, babyId, type);
  if (timer && !isFeedOver(timer, tx.now) && !isForgotten(timer, tx.now)) {
    await editEntry(tx, 'timer', timer, { stretches: started(timer.stretches, side, tx.now) });
    return;
  }
  const stop = timer ? await stopTimer(tx, timer) : undefined;
  if (stop?.outcome !== 'ask')
    await createEntry(tx, 'timer', newId(), { babyId, type, stretches: started([], side, tx.now), note: '' });
  return stop;
}

export async function pauseTimer(tx: Transaction, babyId: string, type: TimerType): Promise<void> {
  const timer = await openTimer(tx, babyId, type);
  if (timer) await editEntry(tx, 'timer', timer, { stretches: paused(timer.stretches, tx.now) });
}

export type Correction = (timer: Timer, now: number) => Parsed<Stretches>;

/** A correction that is refused changes nothing. */
export async function correctTimer(tx: Transaction, shown: Timer, correction: Correction): Promise<void> {
  const timer = await rereadTimer(tx, shown);
  const stretches = timer && correction(timer, tx.now).value;
  if (stretches) await editEntry(tx, 'timer', timer, { stretches });
}

/** The first stretch is written last, so that a phone which has it has the others too. */
async function saveAs(tx: Transaction, timer: Timer, records: TimedRecord[]): Promise<void> {
  const inOrder = [...records].sort((a, b) => Number(a.id === timer.id) - Number(b.id === timer.id));
  for (const { id, ...record } of inOrder) await createEntry(tx, 'record', id, record);
  await deleteEntry(tx, 'timer', timer.id);
}

export async function stopTimer(tx: Transaction, shown: Timer): Promise<Stop> {
  const timer = await rereadTimer(tx, shown);
  if (!timer) return { outcome: 'gone' };
  if (needsAsking(timer, tx.now)) return { outcome: 'ask' };
  const records = recordsOfTimer(timer, tx.now);
  await saveAs(tx, timer, records);
  return { outcome: 'saved', timer, records };
}

/** Stops a forgotten timer with typed values. If another phone stopped it first, only what was changed is laid over its record. */
export async function stopTimerAs(
  tx: Transaction,
  shown: Timer,
  { asked, others }: Forgotten,
  values: RecordValues,
): Promise<Stop> {
  if (await isStopped(tx, shown.id)) {
    await changeRecord(tx, { ...asked, authorId: tx.userId }, values);
    return { outcome: 'gone' };
  }
  const timer = (await rereadTimer(tx, shown)) ?? shown;
  const records = [{ ...asked, ...values }, ...others]
    .map((record) => ({ ...record, note: record.id === timer.id ? values.note : '' }))
    .sort((a, b) => a.time.localeCompare(b.time));
  await saveAs(tx, timer, records);
  if (timer.note !== shown.note)
    await addLateWords(tx, (await noteHolderOf(tx, timer.id))!, timer.note, shown.note);
  return { outcome: 'saved', timer, records };
}

/** Undoes a stop: all its records go, and the timer runs on with the note as it is by now. */
export async function resumeTimer(
  tx: Transaction,
  { timer: { id, ...timer }, records }: Saved,
): Promise<void> {
  const { note } = (await findEntry(tx, 'record', id)) ?? timer;
  for (const record of records) {
    await deleteEntry(tx, 'record', record.id);
    await rememberUndone(tx, record.id, timer.babyId);
  }
  await createEntry(tx, 'timer', resumedIdOf(id), { ...timer, note });
}
