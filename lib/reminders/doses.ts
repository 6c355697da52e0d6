import { DAY_MS, localDateOf } from '@/domain/calendar';
import { doseReminderTimes } from '@/domain/reminders/doses';
import { LONGEST_DELAY_MS } from '@/domain/reminders/limit';
import { doseAgainLink } from '@/lib/care/actions';
import { latestOfEachName } from '@/lib/care/names';
import type { CareRecord } from '@/lib/care/queries';
import { editEntry } from '@/lib/core/db/edits';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import type { PlannedNotification } from '@/lib/core/device/notifications';
import { currentSession } from '@/lib/core/session/state';
import { useBabies, type Baby } from '@/lib/family/babies';
import { offerUndo } from '@/lib/kit/feedback/snackbar';
import { useNow } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { t } from '@/lib/kit/text/i18n';
import { formatMoment } from './wording';

type Dose = CareRecord<'medicine'>;

/** A daily reminder goes on for this long without the app being opened. */
const PLANNED_MS = 7 * DAY_MS;

const notificationId = ({ id }: Dose, fireAt: number): string => `dose:${id}:${fireAt}`;

export interface DosePlan {
  planned: PlannedNotification[];
  /** The ids of reminders that may still show, although the next dose has been given. */
  answered: string[];
}

export async function planDoses(db: Reader, baby: Baby, now: number): Promise<DosePlan> {
  const from = new Date(now - PLANNED_MS).toISOString();
  const [latest, recent] = await Promise.all([
    latestOfEachName(db, baby.id, 'medicine'),
    listEntries(db, 'record', { babyId: baby.id, kind: 'medicine', from }) as Promise<Dose[]>,
  ]);
  const planned = latest.flatMap((dose) =>
    doseReminderTimes(dose, now - LONGEST_DELAY_MS, now + PLANNED_MS).map((fireAt) => ({
      id: notificationId(dose, fireAt),
      channel: 'doses',
      fireAt,
      title: t('reminders.notification.doseTitle', { name: baby.name, medicine: dose.name }),
      body: t('reminders.notification.doseBody', { moment: formatMoment(dose.time, localDateOf(fireAt)) }),
      destination: { path: doseAgainLink(dose.id), babyId: baby.id },
    })),
  );
  const answered = recent
    .filter(({ id }) => !latest.some((dose) => dose.id === id))
    .flatMap((dose) => doseReminderTimes(dose, now - DAY_MS, now).map((at) => notificationId(dose, at)));
  return { planned, answered };
}

export interface DoseReminder {
  dose: Dose;
  dueAt: number;
}

/** The family's reminders that are still to come, the soonest first. */
export function useDoseReminders(options?: { paused: boolean }): DoseReminder[] {
  const babyIds = useBabies().map(({ id }) => id);
  const now = useNow();
  const latest = useStored(
    ['record'],
    ['doseReminders', babyIds],
    (db) => Promise.all(babyIds.map((id) => latestOfEachName(db, id, 'medicine'))),
    options,
  );
  return (latest?.flat() ?? [])
    .flatMap((dose) => {
      const [dueAt] = doseReminderTimes(dose, now, now + PLANNED_MS);
      return dueAt ? [{ dose, dueAt }] : [];
    })
    .sort((a, b) => a.dueAt - b.dueAt);
}

export async function stopDoseReminder(dose: Dose): Promise<void> {
  await currentSession().store.write((tx) => editEntry(tx, 'record', dose, { remind: null }));
  offerUndo(t('reminders.doses.stopped', { medicine: dose.name }), (tx) =>
    editEntry(tx, 'record', { ...dose, remind: null }, { remind: dose.remind }),
  );
}
