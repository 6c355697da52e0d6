import { addDays, addMonths, type CalendarDate } from '@/domain/calendar';
import { bySoonest, nextAnniversary, ownDaysIn, type OwnDay } from '@/domain/milestones/days';
import type { Reader } from '@/lib/core/db/store';
import { describeDays, readAnniversaries, type BabyDates, type ComingDay } from './coming-days';
import { computeDay } from './queries';

// Far enough for a newborn's list to reach Day 1,000.
const OWN_DAYS_AHEAD_MONTHS = 36;
const PASSED_ANNIVERSARY_DAYS = 7;

export function ownDaysAhead({ birthDate }: BabyDates, today: CalendarDate): OwnDay[] {
  return ownDaysIn(birthDate, { from: today, until: addMonths(today, OWN_DAYS_AHEAD_MONTHS) });
}

export interface Countdown {
  /** The next of the baby's own days, however many anniversaries come before it. */
  next: ComingDay | undefined;
  /** The baby's own days after that one. */
  own: ComingDay[];
  /** Those and the anniversaries together, as far as the anniversaries were read. */
  all: ComingDay[];
  hasMore: boolean;
}

/** The baby's own days, among the next anniversary of each of the `limit` soonest milestones. */
export async function readCountdown(
  db: Reader,
  baby: BabyDates,
  today: CalendarDate,
  limit: number,
): Promise<Countdown> {
  const read = await readAnniversaries(db, baby.id, { from: today, until: addMonths(today, 12) }, limit);
  const cutAt = read.length === limit ? read[limit - 1]?.date : undefined;
  const anniversaries = read.filter(
    ({ milestone, count }) => nextAnniversary(milestone, today).count === count,
  );
  const days = await describeDays(
    db,
    baby.id,
    [...ownDaysAhead(baby, today), ...anniversaries].sort(bySoonest),
  );
  const [next, ...own] = days.filter(({ kind }) => kind !== 'anniversary');
  const all = days.filter((day) => day !== next && (!cutAt || day.date <= cutAt));
  return { next, own, all, hasMore: cutAt !== undefined };
}

/** Days that went by, latest first: all of the baby's own, and the past week's anniversaries. */
export async function readPassedDays(db: Reader, baby: BabyDates, today: CalendarDate): Promise<ComingDay[]> {
  const until = addDays(today, -1);
  const anniversaries = await readAnniversaries(db, baby.id, {
    from: addDays(today, -PASSED_ANNIVERSARY_DAYS),
    until,
  });
  const own = ownDaysIn(baby.birthDate, { from: baby.birthDate, until });
  return describeDays(db, baby.id, [...own, ...anniversaries].sort(bySoonest).reverse());
}

/** Null when the key names no day of this baby's. */
export async function readDay(db: Reader, baby: BabyDates, key: string): Promise<ComingDay | null> {
  const day = await computeDay(db, baby, key);
  const [described] = await describeDays(db, baby.id, day ? [day] : []);
  return described ?? null;
}
