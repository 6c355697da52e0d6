import {
  needsAsking,
  recordsOfTimer,
  startOf,
  type TimedRecord,
  type Timer,
  type TimerType,
} from '@/domain/care/timers';
import type { Side } from '@/domain/entities/record';
import { currentSession } from '@/lib/core/session/state';
import { chosenBaby } from '@/lib/family/babies';
import { confirmDestroying } from '@/lib/kit/feedback/dialog';
import { offerUndo, showSnackbar } from '@/lib/kit/feedback/snackbar';
import { deleteKeeping } from '@/lib/kit/forms/recently-deleted';
import { formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { unitsChoice } from '@/lib/kit/text/units';
import { confirmTimes, openRecordForm } from './actions';
import { describeRecord } from './describe';
import { viewTimeline } from './timeline';
import { rereadTimer, resumeTimer, startTimer, stopTimer, type Saved, type Stop } from './timers';

/** "21:00–01:00, 02:00–07:00". */
export function describeStretches(records: TimedRecord[]): string {
  return records
    .map(({ time, endTime }) =>
      t('care.timer.stretch', { from: formatTime(time), until: formatTime(endTime ?? time) }),
    )
    .join(', ');
}

function summaryOf({ records }: Saved): string {
  return records.length > 1 ? describeStretches(records) : describeRecord(records[0]!, unitsChoice.get());
}

export function announceStop(saved: Saved): void {
  offerUndo(t('care.timer.saved', { summary: summaryOf(saved) }), (tx) => resumeTimer(tx, saved));
}

/** Says so if an earlier feed was saved first. One that cannot be saved as it is opens its form. */
export async function startAndAnnounce(babyId: string, type: TimerType, side: Side | null): Promise<void> {
  const earlier = await currentSession().store.write((tx) => startTimer(tx, babyId, type, side));
  if (earlier?.outcome === 'ask') openRecordForm(type);
  if (earlier?.outcome !== 'saved') return;
  const time = formatTime(startOf(earlier.timer));
  showSnackbar({ message: t('care.timer.savedEarlier', { time, summary: summaryOf(earlier) }) });
}

/** A timed sleep that overlaps another asks first, as a typed one does. */
async function confirmStretches(shown: Timer): Promise<boolean> {
  if (shown.type !== 'sleep') return true;
  const { store } = currentSession();
  const timer = await store.read((db) => rereadTimer(db, shown));
  if (!timer || needsAsking(timer, store.now())) return true;
  for (const record of recordsOfTimer(timer, store.now()))
    if (!(await confirmTimes(timer.babyId, record))) return false;
  return true;
}

export async function stopAndAnnounce(timer: Timer): Promise<Stop['outcome'] | 'cancelled'> {
  if (!(await confirmStretches(timer))) return 'cancelled';
  const stop = await currentSession().store.write((tx) => stopTimer(tx, timer));
  if (stop.outcome === 'saved') announceStop(stop);
  return stop.outcome;
}

/** A timer that cannot be saved as it is opens its form, which says why. */
export async function stopFromHome(timer: Timer): Promise<void> {
  if ((await stopAndAnnounce(timer)) !== 'ask') return viewTimeline({});
  // It may be a sibling's.
  await chosenBaby.set(timer.babyId);
  openRecordForm(timer.type);
}

/** Returns whether the timer was discarded. */
export async function discardAfterAsking({ id }: Timer): Promise<boolean> {
  const sure = await confirmDestroying(
    t('care.timer.discardTitle'),
    t('care.timer.discardBody'),
    t('care.timer.discard'),
  );
  if (sure) await currentSession().store.write((tx) => deleteKeeping(tx, 'timer', [id]));
  return sure;
}
