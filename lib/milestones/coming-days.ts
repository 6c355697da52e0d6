import { addDays, daysInMonth, partsOf, type CalendarDate } from '@/domain/calendar';
import type { Entry } from '@/domain/entities';
import {
  anniversaryOf,
  bySoonest,
  babyDaysIn,
  type Anniversary,
  type DateRange,
  type Day,
} from '@/domain/milestones/days';
import type { Reader } from '@/lib/core/db/store';
import { dayHref, milestoneHref } from './links';
import { NOT_PLANNED, readPlans } from './queries';
import { dayTitle } from './words';

export type Milestone = Entry<'milestone'>;
export type BabyDates = Pick<Entry<'baby'>, 'id' | 'birthDate' | 'born'>;

export type ComingDay = Day<Milestone> & {
  /** Unique among all babies' days. */
  id: string;
  title: string;
  href: string;
  /** The milestone that the day was saved as. */
  savedId: string | null;
};

const monthAndDay = (date: CalendarDate): string => date.slice(5);

/** Walks the index of months and days one calendar year at a time, so that it reads only what it returns. */
export async function readAnniversaries(
  db: Reader,
  babyId: string,
  { from, until }: DateRange,
  limit = Infinity,
): Promise<Anniversary<Milestone>[]> {
  const [firstYear, lastYear] = [partsOf(from).year, partsOf(until).year];
  const found: Anniversary<Milestone>[] = [];
  for (let year = firstYear; year <= lastYear && found.length < limit; year++) {
    const last = year === lastYear ? monthAndDay(until) : '12-31';
    const standsInForLeapDay = last === '02-28' && daysInMonth(year, 2) === 28;
    const rows = await db.all<{ id: string; payload: string }>(
      `SELECT id, payload FROM entries INDEXED BY milestones_by_day_of_year
       WHERE entity = 'milestone' AND deleted = 0 AND payload ->> 'anniversary' AND baby_id = ?
         AND ${NOT_PLANNED} AND substr(sort_key, 6) BETWEEN ? AND ? AND sort_key < ?
       ORDER BY substr(sort_key, 6), sort_key, id LIMIT ?`,
      babyId,
      year === firstYear ? monthAndDay(from) : '01-01',
      standsInForLeapDay ? '02-29' : last,
      String(year),
      Number.isFinite(limit) ? limit - found.length : -1,
    );
    for (const { id, payload } of rows) {
      const milestone: Milestone = { ...JSON.parse(payload), id };
      found.push(anniversaryOf(milestone, year - partsOf(milestone.date).year));
    }
  }
  return found;
}

/** Gives days their words and addresses, and finds those that were saved. One that has a plan is left to that. */
export async function describeDays(db: Reader, babyId: string, days: Day<Milestone>[]): Promise<ComingDay[]> {
  const saved = await readSavedSources(
    db,
    babyId,
    days.map(({ key }) => key),
  );
  const planned = new Set(days.map((day) => day.kind === 'plan' && day.milestone.sourceKey));
  return days
    .filter(({ key }) => !planned.has(key))
    .map((day) => ({
      ...day,
      id: `${babyId}:${day.key}`,
      title: dayTitle(day),
      href: day.kind === 'plan' ? milestoneHref(day.milestone.id) : dayHref(babyId, day.key),
      savedId: saved.get(day.key) ?? null,
    }));
}

/** The id of a milestone saved from each of the keys that has one. */
export async function readSavedSources(
  db: Reader,
  babyId: string,
  keys: string[],
): Promise<Map<string, string>> {
  if (keys.length === 0) return new Map();
  const rows = await db.all<{ kind: string; id: string }>(
    `SELECT kind, id FROM entries INDEXED BY entries_by_kind
     WHERE entity = 'milestone' AND deleted = 0 AND baby_id = ? AND kind IN (SELECT value FROM json_each(?))`,
    babyId,
    JSON.stringify(keys),
  );
  return new Map(rows.map(({ kind, id }) => [kind, id]));
}

/** The baby's own days, the plans and the anniversaries in a range, soonest first, `limit` at most. */
export async function readComingDays(
  db: Reader,
  baby: BabyDates,
  range: DateRange,
  limit = Infinity,
): Promise<ComingDay[]> {
  const [plans, anniversaries] = await Promise.all([
    readPlans(db, baby.id, { from: range.from, before: addDays(range.until, 1) }),
    readAnniversaries(db, baby.id, range, limit),
  ]);
  const days = [...plans, ...babyDaysIn(baby, range), ...anniversaries].sort(bySoonest);
  return describeDays(db, baby.id, days.slice(0, limit));
}
