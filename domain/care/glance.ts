import { addMonths, DAY_MS, localDateOf, type CalendarDate } from '../calendar';
import type { Entry } from '../entities';
import type { RecordType } from '../entities/record';
import { LONGEST_AWAKE_MS } from '../trends/sleep';
import type { FeedType } from './feeds';
import { isFever } from './fever';
import { distinctBy, nameKey } from './names';
import { last24Hours } from './totals';

type Logged<Type extends RecordType = RecordType> = Extract<Entry<'record'>, { type: Type }>;

const STILL_NURSING_MS = 2 * DAY_MS;
const STILL_LOGGED_MS = 3 * DAY_MS;
const TODDLER_MONTHS = 12;
// A daily vitamin is often over 24 hours old by the time that it is given again.
const DOSE_SHOWS_MS = 1.5 * DAY_MS;

export interface LastFeeds {
  /** Of milk, at the breast or by bottle. */
  feed: Logged<FeedType> | null;
  breastfeed: Logged<'breast'> | null;
  meal: Logged<'solids'> | null;
}

export type MainAction = 'breast' | 'bottle' | 'meal' | 'sleep';

/** What Home's wide button does. It follows the family's habit and not the last feed, so that a thumb can rely on it. */
export function mainActionOf(
  { feed, breastfeed, meal, slept }: LastFeeds & { slept: Logged<'sleep'> | null },
  birthDate: CalendarDate,
  now: number,
): MainAction {
  const fedAt = feed ? Date.parse(feed.time) : -Infinity;
  if (now - fedAt > STILL_LOGGED_MS) {
    const isToddler = localDateOf(now) >= addMonths(birthDate, TODDLER_MONTHS);
    const ateAt = meal ? Date.parse(meal.time) : -Infinity;
    const logsOnlySleep = isToddler && slept && Date.parse(slept.time) - ateAt > STILL_LOGGED_MS;
    if (meal && ateAt - fedAt > DAY_MS && !logsOnlySleep) return 'meal';
    if (isToddler) return 'sleep';
  }
  const nurses = breastfeed && fedAt - Date.parse(breastfeed.time) <= STILL_NURSING_MS;
  return !feed || nurses ? 'breast' : 'bottle';
}

/** False once so long has passed that a sleep must have gone unlogged. */
export function isAwakeSince(wokeAt: string, now: number): boolean {
  return now - Date.parse(wokeAt) <= LONGEST_AWAKE_MS;
}

export interface RecentMedicine {
  dose: Logged<'medicine'>;
  /** Its doses of the last 24 hours. */
  count: number;
}

/** Each medicine's last dose. `records` are newest first. */
export function recentMedicines(records: Logged[], now: number): RecentMedicine[] {
  const { from } = last24Hours(now);
  const doses = records
    .filter((record) => record.type === 'medicine')
    .filter(({ time }) => now - Date.parse(time) <= DOSE_SHOWS_MS);
  return distinctBy(doses, ({ name }) => name).map((dose) => ({
    dose,
    count: doses.filter(({ name, time }) => time >= from && nameKey(name) === nameKey(dose.name)).length,
  }));
}

export interface RecentFever {
  reading: Logged<'temp'>;
  /** The latest reading, if it is no longer a fever. */
  since: Logged<'temp'> | null;
}

/** The last fever of the last 24 hours. `records` are newest first. */
export function recentFever(records: Logged[], now: number): RecentFever | null {
  const readings = records.filter((record) => record.type === 'temp');
  const reading = readings.find(isFever);
  if (!reading || reading.time < last24Hours(now).from) return null;
  return { reading, since: reading === readings[0] ? null : readings[0]! };
}
