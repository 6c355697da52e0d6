import type { BabyDates } from '../age';
import { addDays, addMonths, partsOf, wholeMonthsBetween, type CalendarDate } from '../calendar';
import { DAY_PREFIX } from './source-keys';

const MONTHS_OLD = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 18];
const DAY_NUMBERS = [100, 200, 500, 1000];

interface DayFields {
  /** Stays the same when the birth date or the milestone's date is corrected. */
  key: string;
  date: CalendarDate;
  /** Months, days or years, by the day's kind. */
  count: number;
}

/** One of the baby's own days. Twelve months is the first birthday. */
export interface OwnDay extends DayFields {
  kind: 'months' | 'dayNumber' | 'birthday';
}

export interface Dated {
  id: string;
  date: CalendarDate;
}

export interface Anniversary<Milestone extends Dated = Dated> extends DayFields {
  kind: 'anniversary';
  milestone: Milestone;
}

export type ComputedDay<Milestone extends Dated = Dated> = OwnDay | Anniversary<Milestone>;

/** A milestone that is yet to happen. */
export interface Plan<Milestone extends Dated = Dated> extends Omit<DayFields, 'count'> {
  kind: 'plan';
  milestone: Milestone;
}

export type Day<Milestone extends Dated = Dated> = ComputedDay<Milestone> | Plan<Milestone>;

export function planOf<Milestone extends Dated>(milestone: Milestone): Plan<Milestone> {
  return { key: `plan:${milestone.id}`, kind: 'plan', date: milestone.date, milestone };
}

/** Both ends are included. */
export interface DateRange {
  from: CalendarDate;
  until: CalendarDate;
}

export function ownDay(birthDate: CalendarDate, kind: OwnDay['kind'], count: number): OwnDay {
  const date =
    kind === 'dayNumber'
      ? addDays(birthDate, count - 1)
      : addMonths(birthDate, kind === 'months' ? count : count * 12);
  return { key: `${DAY_PREFIX}${kind}:${count}`, kind, count, date };
}

/** Soonest first, and on one date the anniversaries last. */
export function bySoonest(a: Day, b: Day): number {
  if (a.date !== b.date) return a.date < b.date ? -1 : 1;
  return Number(a.kind === 'anniversary') - Number(b.kind === 'anniversary');
}

export function ownDaysIn(birthDate: CalendarDate, { from, until }: DateRange): OwnDay[] {
  const years = Math.max(0, partsOf(until).year - partsOf(birthDate).year);
  return [
    ...MONTHS_OLD.map((months) => ownDay(birthDate, 'months', months)),
    ...DAY_NUMBERS.map((day) => ownDay(birthDate, 'dayNumber', day)),
    ...Array.from({ length: years }, (_, index) => ownDay(birthDate, 'birthday', index + 1)),
  ]
    .filter(({ date }) => date >= from && date <= until)
    .sort(bySoonest);
}

/** An expected baby has no days of its own yet. */
export function babyDaysIn(baby: Pick<BabyDates, 'birthDate' | 'born'>, range: DateRange): OwnDay[] {
  return baby.born ? ownDaysIn(baby.birthDate, range) : [];
}

export function anniversaryOf<Milestone extends Dated>(
  milestone: Milestone,
  years: number,
): Anniversary<Milestone> {
  return {
    key: `${DAY_PREFIX}anniversary:${years}:${milestone.id}`,
    kind: 'anniversary',
    count: years,
    date: addMonths(milestone.date, years * 12),
    milestone,
  };
}

/** Today's, if today is one. */
export function nextAnniversary<Milestone extends Dated>(
  milestone: Milestone,
  today: CalendarDate,
): Anniversary<Milestone> {
  const passed = Math.floor(wholeMonthsBetween(milestone.date, addDays(today, -1)) / 12);
  return anniversaryOf(milestone, Math.max(1, passed + 1));
}

export type DayAddress =
  { kind: OwnDay['kind']; count: number } | { kind: 'anniversary'; count: number; milestoneId: string };

/** Null for a key that names no computed day, such as one from a mistyped link. */
export function parseDayKey(key: string): DayAddress | null {
  const [, kind, digits, milestoneId] =
    new RegExp(`^${DAY_PREFIX}(\\w+):([1-9]\\d{0,3})(?::(.+))?$`).exec(key) ?? [];
  const count = Number(digits);
  const isYears = count <= 150;
  if (milestoneId) return kind === 'anniversary' && isYears ? { kind, count, milestoneId } : null;
  if (kind === 'months' && MONTHS_OLD.includes(count)) return { kind, count };
  if (kind === 'dayNumber' && DAY_NUMBERS.includes(count)) return { kind, count };
  return kind === 'birthday' && isYears ? { kind, count } : null;
}
