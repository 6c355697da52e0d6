import { addDays, addMonths, type CalendarDate } from '@/domain/calendar';
import { announcementsOf, DEFAULT_DAY_SETTING, type DaySetting } from '@/domain/reminders/days';
import { MOST_PENDING, soonest } from '@/domain/reminders/limit';
import type { Reader, Topic } from '@/lib/core/db/store';
import type { PlannedNotification } from '@/lib/core/device/notifications';
import { listBabies } from '@/lib/family/removal';
import { useNow, useToday } from '@/lib/kit/live/clock';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { readComingDays, type ComingDay } from '@/lib/milestones/coming-days';

export const DAY_TOPICS: Topic[] = ['baby', 'milestone'];

export const daySetting = definePreference<DaySetting>('dayReminders', DEFAULT_DAY_SETTING);

function bodyOf({ date }: ComingDay, ahead: number): string {
  return ahead === 0
    ? t('reminders.notification.dayToday', { date: formatDate(date) })
    : t('reminders.notification.dayAhead', { date: formatDate(date), count: ahead });
}

/** Every announcement of the babies' next days, in no order, and including those that have passed. */
export async function planDays(
  db: Reader,
  today: CalendarDate,
  setting: DaySetting,
): Promise<PlannedNotification[]> {
  if (!setting.enabled) return [];
  const range = { from: today, until: addDays(addMonths(today, 12), Math.max(0, ...setting.daysAhead)) };
  const planned: PlannedNotification[] = [];
  for (const baby of await listBabies(db)) {
    const days = await readComingDays(db, baby, range, MOST_PENDING);
    for (const day of days.filter(({ savedId }) => savedId === null)) {
      planned.push(
        ...announcementsOf(day.date, setting).map(({ ahead, fireAt }) => ({
          id: `day:${baby.id}:${day.key}:${ahead}`,
          channel: 'days' as const,
          fireAt,
          title: t('reminders.notification.dayTitle', { name: baby.name, title: day.title }),
          body: bodyOf(day, ahead),
          destination: { path: day.href, babyId: baby.id },
        })),
      );
    }
  }
  return planned;
}

export function useNextDayReminder(): PlannedNotification | undefined {
  const [today, setting] = [useToday(), usePreference(daySetting)];
  const now = useNow();
  const zone = new Date(now).getTimezoneOffset();
  const planned = useStored(DAY_TOPICS, ['dayReminders', today, zone, setting], (db) =>
    planDays(db, today, setting),
  );
  return soonest(planned ?? [], now, 1)[0];
}
