import { addDays, addMonths, type CalendarDate } from '@/domain/calendar';
import { bySoonest, nextAnniversary, babyDaysIn, type OwnDay } from '@/domain/milestones/days';
import type { Reader } from '@/lib/core/db/store';
import {
  describeDays,
  readAnniversaries,
  readComingDays,
  type BabyDates,
  type ComingDay,
} from './coming-days';
import { computeDay, readPlans } from './queries';

// Far enough for a newborn's list to reach Day 1,000.
const OWN_DAYS_AHEAD_MONTHS = 36;
const PASSED_ANNIVERSARY_DAYS = 7;
/** How long Home goes on asking whether a plan has happened. Coming days asks until it is answered. */
const PASSED_PLAN_DAYS = 7;

export function ownDaysAhead(baby: BabyDates, today: CalendarDate): OwnDay[] {
  return babyDaysIn(baby, { from: today, until: addMonths(today, OWN_DAYS_AHEAD_MONTHS) });
}

/** The next day of any kind, and the next plan if that is another. */
export async function readNextDays(db: Reader, baby: BabyDates, today: CalendarDate): Promise<ComingDay[]> {
  const [next, plans] = await Promise.all([
    readComingDays(db, baby, { from: today, until: addMonths(today, 12) }, 1),
    readPlans(db, baby.id, { from: addDays(today, -PASSED_PLAN_DAYS), limit: 1 }),
  ]);
  const other = plans.filter(({ key }) => key !== next[0]?.key);
  return [...next, ...(await describeDays(db, baby.id, other))].sort(bySoonest);
}

export interface Countdown {
  /** The plans that have come, and wait to be confirmed or moved. */
  due: ComingDay[];
  /** The next of the baby's own days and plans, however many anniversaries come before it. */
  next: ComingDay | undefined;
  /** The baby's own days and plans after that one. */
  own: ComingDay[];
  /** Those and the anniversaries together, as far as the anniversaries were read. */
  all: ComingDay[];
  hasMore: boolean;
}

/** The baby's own days and plans, among the next anniversary of each of the `limit` soonest milestones. */
export async function readCountdown(
  db: Reader,
  baby: BabyDates,
  today: CalendarDate,
  limit: number,
): Promise<Countdown> {
  const [read, plans] = await Promise.all([
    readAnniversaries(db, baby.id, { from: today, until: addMonths(today, 12) }, limit),
    readPlans(db, baby.id),
  ]);
  const cutAt = read.length === limit ? read[limit - 1]?.date : undefined;
  const anniversaries = read.filter(
    ({ milestone, count }) => nextAnniversary(milestone, today).count === count,
  );
  const described = await describeDays(
    db,
    baby.id,
    [...plans, ...ownDaysAhead(baby, today), ...anniversaries].sort(bySoonest),
  );
  const due = described.filter(({ kind, date }) => kind === 'plan' && date <= today);
  const days = described.filter((day) => !due.includes(day));
  const [next, ...own] = days.filter(({ kind }) => kind !== 'anniversary');
  const all = days.filter((day) => day !== next && (!cutAt || day.date <= cutAt));
  return { due, next, own, all, hasMore: cutAt !== undefined };
}

/** Days that went by, latest first: all of the baby's own, and the past week's anniversaries. */
export async function readPassedDays(db: Reader, baby: BabyDates, today: CalendarDate): Promise<ComingDay[]> {
  const until = addDays(today, -1);
  const anniversaries = await readAnniversaries(db, baby.id, {
    from: addDays(today, -PASSED_ANNIVERSARY_DAYS),
    until,
  });
  const own = babyDaysIn(baby, { from: baby.birthDate, until });
  return describeDays(db, baby.id, [...own, ...anniversaries].sort(bySoonest).reverse());
}

/** Null when the key names no day of this baby's. */
export async function readDay(db: Reader, baby: BabyDates, key: string): Promise<ComingDay | null> {
  const day = await computeDay(db, baby, key);
  const [described] = await describeDays(db, baby.id, day ? [day] : []);
  return described ?? null;
}
