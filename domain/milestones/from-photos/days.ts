import { suggestionsFrom, type BabyDates } from '../../age';
import { daysBetween, type CalendarDate } from '../../calendar';
import type { Entry } from '../../entities';
import { MOST_MILESTONE_PHOTOS } from '../../entities/milestone';
import { keyOfFirst, monthsOld, rankFirsts, stageOf, type First } from '../firsts';
import { isBeforePregnancy } from '../form';
import { wordsOf } from '../search';
import { BIRTH_KEY, isComputedDay } from '../source-keys';
import { groupByDay, type Roll, type Titled } from './roll';

type Milestone = Entry<'milestone'>;

/** So many days from one of the baby's own days, photos are taken for it. */
const NEAR_DAYS = 3;
/** A party may wait for the weekend, so this far away the day is still offered. */
export const OFFERED_DAYS = 7;
const SUGGESTIONS = 2;

export interface NamedDay extends Titled {
  date: CalendarDate;
}

/** What is known of a baby, as far as it bears on a roll. */
export interface Surroundings {
  baby: BabyDates;
  today: CalendarDate;
  /** The birth and the baby's own days that have come. */
  ownDays: NamedDay[];
  /** At least the milestones on the dates of the roll and of the own days, and those saved from an own day. */
  milestones: Milestone[];
  unsavedFirsts: First[];
  /** A title that is true of any photo of that date. */
  plainTitle(date: CalendarDate): string;
}

/** The milestone that photos go to. */
export interface Destination extends NamedDay {
  /** It is there already, and is added to. */
  saved?: Milestone;
  /** Nothing is known of the day but its date. */
  plain?: boolean;
}

export type DateQuestion = 'undated' | 'ahead' | 'early';

/** The photos of one day, and what Save would do with them. */
export interface PhotoDay {
  id: string;
  photoIds: string[];
  takenOn: CalendarDate | null;
  skipped: boolean;
  /** A day has either a question or a destination. */
  question?: DateQuestion;
  destination?: Destination;
  /** The photos that Save takes: those that the destination has room for. */
  saving: string[];
  otherDays: Titled[];
  firsts: First[];
}

const distance = (a: CalendarDate, b: CalendarDate): number => Math.abs(daysBetween(a, b));

/** By its source, or else by its title. */
function findTitled<Known extends Titled>(known: Known[], wanted: Titled): Known | undefined {
  const words = wordsOf(wanted.title).join(' ');
  return (
    known.find(({ sourceKey }) => sourceKey && sourceKey === wanted.sourceKey) ??
    known.find(({ title }) => (words ? wordsOf(title).join(' ') === words : title === wanted.title))
  );
}

function joining(saved: Milestone): Destination {
  return { title: saved.title, date: saved.date, sourceKey: saved.sourceKey, saved };
}

/** A birthday comes by itself, but only the parent can say that another plan came true. */
function isCertain({ saved, sourceKey }: Destination): boolean {
  return !saved?.planned || isComputedDay(sourceKey);
}

/** Two days with the same key fill one milestone. */
function keyOf({ saved, sourceKey, date }: Destination): string {
  return saved?.id ?? (isComputedDay(sourceKey) ? sourceKey! : date);
}

function questionOf(
  date: CalendarDate | null,
  roll: Roll,
  { baby, today }: Surroundings,
): DateQuestion | undefined {
  if (!date) return 'undated';
  if (date > today) return 'ahead';
  return isBeforePregnancy(baby.birthDate, date) && !roll.choices[date]?.dateChecked ? 'early' : undefined;
}

/** Of two as near, the later, by when the baby has reached the age. */
function nearestTo(target: CalendarDate, dates: CalendarDate[]): CalendarDate | undefined {
  return dates
    .filter((date) => distance(date, target) <= NEAR_DAYS)
    .sort((a, b) => distance(a, target) - distance(b, target) || daysBetween(a, b))[0];
}

/** Gives a date's destination, followed by the other days that it may be. */
function destinationsAmong(
  dates: CalendarDate[],
  { baby, today, ownDays, milestones, plainTitle }: Surroundings,
): (date: CalendarDate, titled?: Titled) => [Destination, ...Destination[]] {
  const savedOn = (date: CalendarDate): Milestone[] => milestones.filter((one) => one.date === date);
  const sinceBirth = dates.filter((date) => date >= baby.birthDate);
  const own = ownDays
    .map((day) => {
      const saved =
        milestones.find(({ sourceKey }) => sourceKey === day.sourceKey) ?? findTitled(savedOn(day.date), day);
      const destination: Destination = saved ? joining(saved) : day;
      return { ...day, destination, nearest: nearestTo(day.date, sinceBirth) };
    })
    .filter(({ destination }) => destination.date <= today);

  function titledAs(titled: Titled, date: CalendarDate, sameDay: Destination[]): Destination | undefined {
    if (!titled.title) return undefined;
    const known = findTitled(sameDay, titled) ?? findTitled(own, titled)?.destination;
    if (known)
      return known.saved || known.sourceKey === BIRTH_KEY ? known : { ...known, title: titled.title };
    // After the birth date is corrected, a chosen day may not have come.
    return isComputedDay(titled.sourceKey) ? undefined : { ...titled, date };
  }

  return (date, titled) => {
    const sameDay = savedOn(date).map(joining);
    const offered =
      date < baby.birthDate ? [] : own.filter((day) => distance(day.date, date) <= OFFERED_DAYS);
    const near = offered.find(({ nearest }) => nearest === date);
    const likely = [near?.date === date ? near.destination : undefined, ...sameDay, near?.destination];
    const named = titled ? titledAs(titled, date, sameDay) : likely.find((one) => one && isCertain(one));
    const chosen = named ?? { title: plainTitle(date), date, sourceKey: null, plain: true };
    const all = [...sameDay, ...offered.map(({ destination }) => destination)];
    const others = new Map(all.map((one) => [keyOf(one), one]));
    others.delete(keyOf(chosen));
    return [chosen, ...others.values()];
  };
}

function firstsFitting(firsts: First[], baby: BabyDates, date: CalendarDate): First[] {
  const months = monthsOld(suggestionsFrom(baby, date), date);
  return rankFirsts(firsts, months).filter((first) => (stageOf(first) === 'pregnancy') === months < 0);
}

/** The days that ask something come first, and then the oldest. A first is only ever offered, never assumed. */
export function photoDays(roll: Roll, surroundings: Surroundings): PhotoDay[] {
  const days = [...groupByDay(roll)].map(([id, photoIds]): PhotoDay => {
    const takenOn = roll.takenOn[photoIds[0]!] ?? null;
    const question = questionOf(takenOn, roll, surroundings);
    const skipped = Boolean(roll.choices[id]?.skipped);
    return { id, photoIds, takenOn, skipped, question, saving: [], otherDays: [], firsts: [] };
  });
  const dated = days.filter(({ question }) => !question).sort((a, b) => daysBetween(b.id, a.id));
  const destinationsOf = destinationsAmong(
    dated.map(({ id }) => id),
    surroundings,
  );
  const picked = new Set(
    Object.values(roll.choices).map(({ titled, skipped }) => !skipped && titled?.sourceKey),
  );
  const freeFirsts = surroundings.unsavedFirsts.filter((first) => !picked.has(keyOfFirst(first)));
  const filled = new Map<string, number>();

  for (const day of dated) {
    const [destination, ...others] = destinationsOf(day.id, roll.choices[day.id]?.titled);
    day.destination = destination;
    day.otherDays = others.map(({ title, sourceKey }) => ({ title, sourceKey }));
    if (destination.plain)
      day.firsts = firstsFitting(freeFirsts, surroundings.baby, day.id).slice(
        0,
        Math.max(0, SUGGESTIONS - others.length),
      );
    if (day.skipped) continue;
    const held = filled.get(keyOf(destination)) ?? destination.saved?.photoIds.length ?? 0;
    day.saving = day.photoIds.slice(0, Math.max(0, MOST_MILESTONE_PHOTOS - held));
    filled.set(keyOf(destination), held + day.saving.length);
  }
  return [...days.filter(({ question }) => question), ...dated];
}

/** One milestone to add, or to add to. */
export interface Filling extends Destination {
  photoIds: string[];
}

export function fillingsOf(days: PhotoDay[]): Filling[] {
  const fillings = new Map<string, Filling>();
  for (const { destination, saving } of days) {
    if (!destination || saving.length === 0) continue;
    const filling = fillings.get(keyOf(destination)) ?? { ...destination, photoIds: [] };
    fillings.set(keyOf(destination), { ...filling, photoIds: [...filling.photoIds, ...saving] });
  }
  return [...fillings.values()];
}

/** The photos that are neither skipped nor saved: they lack a date, or room. */
export function waitingIn(days: PhotoDay[]): string[] {
  return days.flatMap(({ skipped, photoIds, saving }) => (skipped ? [] : photoIds.slice(saving.length)));
}
