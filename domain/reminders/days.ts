import { addDays, localInstantOf, type CalendarDate } from '../calendar';

export const DAYS_AHEAD_CHOICES = [1, 7] as const;
export const DAY_HOURS = { min: 0, max: 23 } as const;

export interface DaySetting {
  enabled: boolean;
  hour: number;
  /** Reminders before the one on the day itself. */
  daysAhead: number[];
}

export const DEFAULT_DAY_SETTING: DaySetting = { enabled: false, hour: 9, daysAhead: [] };

/** When a day is announced, by this phone's clock. An hour that the zone skips gives way to the next. */
export function announcementsOf(
  date: CalendarDate,
  { hour, daysAhead }: DaySetting,
): { ahead: number; fireAt: number }[] {
  return [0, ...daysAhead].map((ahead) => ({
    ahead,
    fireAt: localInstantOf(addDays(date, -ahead), hour).getTime(),
  }));
}
