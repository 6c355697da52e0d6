import {
  addDays,
  daysBetween,
  localDateOf,
  localInstantOf,
  MINUTE_MS,
  type CalendarDate,
} from '@/domain/calendar';
import { instantOf } from '@/domain/care/timers';
import { AMOUNTS, SIDES } from '@/domain/entities/record';
import { rounded } from '@/domain/units';
import type { Random } from './random';
import { atAge, getsUpAt, routineOf, type Curve, type Routine } from './routine';
import { FIRST_BATH_AGE, FIRST_FOOD_AGE, FOODS, VACCINES } from './writing';

type Fields = Record<string, unknown>;
type Event = [at: number, fields: Fields];

const BOTTLE_SHARE: Curve = { 0: 0, 14: 0, 30: 0.15, 180: 0.3, 365: 0.45 };
const BOTTLE_ML: Curve = { 0: 50, 30: 100, 120: 160, 200: 190, 365: 170 };
const SIDE_MINUTES: Curve = { 0: 13, 90: 9, 365: 5 };
const DIRTY_SHARE: Curve = { 0: 0.5, 60: 0.3, 365: 0.25 };
const MEALS: Curve = { 0: 0, [FIRST_FOOD_AGE]: 1, 215: 2, 260: 3 };
const DAYS_PER_NEW_FOOD = 5;
// Recent enough for the shortest period of Trends.
const COLD_DAYS_AGO = 5;

const later = (at: number, minutes: number): number => at + minutes * MINUTE_MS;

function feed(age: number, random: Random): Fields {
  const about = (curve: Curve): number => atAge(curve, age) * random.between(0.8, 1.2);
  if (random.chance(atAge(BOTTLE_SHARE, age))) {
    const ml = Math.round(about(BOTTLE_ML) / 10) * 10;
    return random.chance(age < 150 ? 0.8 : 0.25)
      ? { type: 'bottle', milk: 'breast', ml }
      : { type: 'formula', ml };
  }
  const seconds = (): number => Math.round(about(SIDE_MINUTES)) * 60;
  return { type: 'breast', leftSec: seconds(), rightSec: seconds(), lastSide: random.pick(SIDES) };
}

function stoolColor(age: number): string {
  if (age < 4) return age < 2 ? 'black' : 'green';
  return age < FIRST_FOOD_AGE + 14 ? 'yellow' : 'brown';
}

function diaper(age: number, random: Random): Fields {
  const dirty = random.chance(atAge(DIRTY_SHARE, age));
  return { type: 'diaper', kind: 'disposable', wet: true, dirty, color: dirty ? stoolColor(age) : null };
}

/** A new food comes alone, at the day's first meal. */
function meal(age: number, isFirst: boolean, random: Random): Fields {
  const step = (age - FIRST_FOOD_AGE) / DAYS_PER_NEW_FOOD;
  const [food, reaction, note] = (isFirst && FOODS[step]) || [];
  if (food) return { type: 'solids', foods: [food], reaction, note };
  const known = FOODS.filter(([, taken], index) => index <= step && taken !== 'allergic');
  return { type: 'solids', foods: [...new Set([random.pick(known)[0], random.pick(known)[0]])] };
}

function activity(name: string, at: number, minutes: number): Event {
  return [at, { type: 'activity', name, endTime: instantOf(later(at, minutes)) }];
}

function dailyCare({ awake, nightWakings, sleeps }: Routine, age: number, random: Random): Event[] {
  const events = sleeps.map(({ from, until }): Event => [from, { type: 'sleep', endTime: instantOf(until) }]);
  const [morning, evening] = [awake[0]!, awake.at(-1)!];
  for (const { from } of awake)
    events.push([later(from, 3), diaper(age, random)], [later(from, random.whole(7, 14)), feed(age, random)]);
  for (const { from } of nightWakings) {
    if (age < 90) events.push([later(from, 2), diaper(age, random)]);
    events.push([later(from, 4), feed(age, random)]);
  }
  // A newborn's last time awake is too short for two feeds.
  if (age > 45) events.push([later(evening.until, -28), feed(age, random)]);
  if (age > 45) events.push([later(evening.until, -32), diaper(age, random)]);
  for (const [index, { from }] of awake.slice(0, Math.floor(atAge(MEALS, age))).entries()) {
    events.push([later(from, random.whole(55, 70)), meal(age, index === 0, random)]);
    if (index < 2) events.push([later(from, 95), diaper(age, random)]);
  }

  if (age >= 7)
    events.push([later(morning.from, 42), { type: 'medicine', name: 'Vitamin D', dose: '1 drop' }]);
  if (age === FIRST_BATH_AGE || (age > FIRST_BATH_AGE && random.chance(age < 90 ? 0.35 : 0.85)))
    events.push(activity('Bath', later(evening.until, age > 45 ? -44 : -15), random.whole(6, 10)));
  if (age > 14)
    events.push(
      activity(
        age < 200 ? 'Tummy time' : 'Walk',
        later(awake[1]!.from, age < 200 ? 45 : 100),
        age < 200 ? 5 : 20,
      ),
    );
  if (age > 14 && random.chance(age < 150 ? 0.9 : 0.5)) {
    const [leftMl, rightMl] = [random.whole(5, 9) * 10, random.whole(5, 9) * 10];
    events.push([later(morning.until, 15), { type: 'pump', leftMl, rightMl }]);
  }
  if (random.chance(0.4)) {
    const [amount, form] = [random.pick(AMOUNTS), age < 215 ? 'soft' : 'formed'];
    events.push([
      later(awake[1]!.from, 2),
      { type: 'stool', color: stoolColor(age), amount, form, curds: false },
    ]);
  }
  if (age < 7) events.push([later(morning.from, 2), { type: 'urine', amount: random.pick(AMOUNTS) }]);
  return events;
}

/** Curves that run near a girl's median through the first years. */
function measurements(age: number, random: Random): Fields[] {
  const grown = (atBirth: number, early: number, yearly: number): number =>
    atBirth + early * (1 - Math.exp(-age / 120)) + (yearly * age) / 365;
  return [
    { type: 'weight', kg: rounded(grown(3.25, 3.7, 2.3) * random.between(0.99, 1.01), 2) },
    { type: 'height', cm: rounded(Math.min(grown(49.3, 13.5, 11.8), 125), 1) },
    { type: 'head', cm: rounded(Math.min(grown(34, 9.4, 1.9), 52), 1) },
  ];
}

function checkUps(age: number, random: Random): Fields[] {
  const site = (): number => rounded(random.between(11, 12) - Math.abs(age - 4) * 1.1, 1);
  return [
    ...(age % 21 === 0 ? measurements(age, random) : []),
    ...(age >= 2 && age <= 10 ? [{ type: 'jaundice', forehead: site(), chest: site(), cheek: site() }] : []),
    ...(VACCINES[age] ?? []).map((name) => ({ type: 'vaccine', name })),
  ];
}

/** A day of fever, and the day on which it passes. */
function cold({ awake }: Routine, dayOfCold: number): Event[] {
  const times = [later(awake[0]!.from, 20), later(awake[1]!.from, 20), later(awake.at(-1)!.until, -12)];
  const readings = [
    [38.3, 37.7, 38.7],
    [38.1, 37.4, 37],
  ][dayOfCold];
  return (readings ?? []).flatMap((celsius, index): Event[] => {
    const reading: Event = [times[index]!, { type: 'temp', celsius }];
    const dose: Event = [later(times[index]!, 5), { type: 'medicine', name: 'Paracetamol', dose: '5 ml' }];
    return celsius >= 38 ? [reading, dose] : [reading];
  });
}

export interface SampleLog {
  /** Newest first. */
  records: Fields[];
  /** When the sleep began that is not over yet. */
  asleepSince?: string;
}

/**
 * The baby's days from now back to the birth, or until there are `most` records.
 * A day holds about 20 at any age past the first months, so a larger count means a longer history.
 */
export function sampleLog(birthDate: CalendarDate, now: number, most: number, random: Random): SampleLog {
  const log: SampleLog = { records: [] };
  const ageToday = daysBetween(birthDate, localDateOf(now));
  let until = localInstantOf(addDays(localDateOf(now), 1), 7).getTime();
  for (let age = ageToday; age >= 0 && log.records.length < most; age--) {
    const date = addDays(birthDate, age);
    const from = getsUpAt(date, random);
    const routine = routineOf(date, age, { from, until }, random);
    until = from;
    const events = [
      ...dailyCare(routine, age, random),
      ...checkUps(age, random).map((fields): Event => [later(routine.awake[1]!.from, 40), fields]),
      ...(age > FIRST_FOOD_AGE ? cold(routine, age - ageToday + COLD_DAYS_AGO) : []),
    ];
    for (const [at, fields] of events.filter(([at]) => at <= now).sort(([a], [b]) => b - a)) {
      if (String(fields.endTime ?? '') <= instantOf(now))
        log.records.push({ time: instantOf(at), ...fields });
      else if (fields.type === 'sleep') log.asleepSince = instantOf(at);
    }
  }
  return { ...log, records: log.records.slice(0, most) };
}
