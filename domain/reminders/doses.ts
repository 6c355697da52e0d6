import { addDays, HOUR_MS, localDateOf, localInstantOf } from '../calendar';
import { DOSE_REMINDERS, type RecordOf } from '../entities/record';

/** The instants from `from` up to `until` at which a dose reminds. A daily one keeps its time on the clock. */
export function doseReminderTimes(
  { time, remind }: Pick<RecordOf<'medicine'>, 'time' | 'remind'>,
  from: number,
  until: number,
): number[] {
  if (!remind || !DOSE_REMINDERS.includes(remind)) return [];
  const given = new Date(time);
  const times: number[] = [];
  if (remind === 'daily') {
    const first = [addDays(localDateOf(given), 1), localDateOf(from)].sort()[1]!;
    for (let day = first; day <= localDateOf(until); day = addDays(day, 1))
      times.push(+localInstantOf(day, given.getHours(), given.getMinutes()));
  } else times.push(+given + parseInt(remind, 10) * HOUR_MS);
  return times.filter((at) => at >= from && at <= until);
}
