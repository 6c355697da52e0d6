import type { RecordValues } from '@/domain/care/form';
import {
  isForgotten,
  paused,
  recordOfTimer,
  started,
  type TimedRecord,
  type Timer,
  type TimerType,
} from '@/domain/care/timers';
import type { Side } from '@/domain/entities/record';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import type { Transaction } from '@/lib/core/db/store';
import { newId } from '@/lib/core/device/ids';
import { addRecord, changeRecord } from './edits';
import { openTimer, type CareRecord } from './queries';

// Each step reads the timer again in its own transaction, since another phone may have just changed it.

export async function startTimer(
  tx: Transaction,
  babyId: string,
  type: TimerType,
  side: Side | null,
): Promise<void> {
  const timer = await openTimer(tx, babyId, type);
  const stretches = started(timer?.stretches ?? [], side, tx.now);
  if (timer) await editEntry(tx, 'timer', timer, { stretches });
  else await createEntry(tx, 'timer', newId(), { babyId, type, stretches });
}

export async function pauseTimer(tx: Transaction, babyId: string, type: TimerType): Promise<void> {
  const timer = await openTimer(tx, babyId, type);
  if (timer) await editEntry(tx, 'timer', timer, { stretches: paused(timer.stretches, tx.now) });
}

export type Stop =
  { outcome: 'saved'; timer: Timer; record: TimedRecord } | { outcome: 'forgotten' | 'gone' };

/** The record takes the timer's id, so two phones that stop it make one. A forgotten timer is left as it is. */
export async function stopTimer(tx: Transaction, { id, babyId, type }: Timer): Promise<Stop> {
  const timer = await openTimer(tx, babyId, type);
  if (timer?.id !== id) return { outcome: 'gone' };
  if (isForgotten(timer, tx.now)) return { outcome: 'forgotten' };
  const record = recordOfTimer(timer, tx.now);
  await addRecord(tx, { id, babyId, type }, { ...record, note: '' });
  await deleteEntry(tx, 'timer', id);
  return { outcome: 'saved', timer, record };
}

/** Stops a timer with typed values. If another phone stopped it first, only what was changed is laid over its record. */
export async function stopTimerAs(
  tx: Transaction,
  id: string,
  shown: TimedRecord,
  values: RecordValues,
): Promise<void> {
  await changeRecord(tx, { ...shown, id, note: '', authorId: tx.userId } satisfies CareRecord, values);
  await deleteEntry(tx, 'timer', id);
}

/** Undoes a stop. The timer goes on under a new id, because a record retires its id for good. */
export async function resumeTimer(tx: Transaction, { id, ...timer }: Timer): Promise<void> {
  await deleteEntry(tx, 'record', id);
  await createEntry(tx, 'timer', newId(), timer);
}
