import { daysBetween, localDateOf, MINUTE_MS, type CalendarDate } from '@/domain/calendar';
import { formatDate, formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import type { FeedReminder } from './feeds';

/** "12:00" today, and otherwise with its day: "tomorrow, 02:30". */
export function formatMoment(instant: number | string, today: CalendarDate): string {
  const [date, time] = [localDateOf(instant), formatTime(instant)];
  const daysAway = daysBetween(today, date);
  if (daysAway === 0) return time;
  if (Math.abs(daysAway) > 1) return t('reminders.moment.other', { date: formatDate(date, 'short'), time });
  return t(daysAway > 0 ? 'reminders.moment.tomorrow' : 'reminders.moment.yesterday', { time });
}

/** "2 h" or "2 h 15 min". */
export function formatInterval(intervalMin: number): string {
  const [hours, minutes] = [Math.floor(intervalMin / 60), intervalMin % 60];
  return t(minutes === 0 ? 'reminders.length.hours' : 'reminders.length.both', { hours, minutes });
}

export function isDue({ dueAt }: FeedReminder, now: number): boolean {
  // The screens' clock moves in whole minutes, and the time is shown to the minute.
  return dueAt !== null && dueAt < now + MINUTE_MS;
}

/** One line on where a baby's feeding reminder stands. */
export function describeFeedReminder(reminder: FeedReminder, now: number): string {
  const { enabled, dueAt } = reminder;
  if (dueAt === null) return t(enabled ? 'reminders.feed.waiting' : 'reminders.feed.off');
  const moment = formatMoment(dueAt, localDateOf(now));
  return t(isDue(reminder, now) ? 'reminders.feed.due' : 'reminders.feed.next', { moment });
}
