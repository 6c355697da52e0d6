import { daysBetween, type CalendarDate } from '../calendar';
import { FIRST_PREFIX } from './source-keys';

/** The ages in months, negative before birth, at which each first is suggested most. They order a list and judge nothing. */
const SUGGESTED_AT = {
  heartbeat: [-8, -6],
  scan: [-7, -4],
  kick: [-5, -3],
  home: [0, 0.2],
  bath: [0, 0.6],
  outing: [0, 1],
  grandparents: [0, 1],
  cord: [0.2, 0.8],
  bottle: [0, 2],
  story: [0, 3],
  smile: [1, 3],
  coo: [1.5, 3.5],
  headUp: [1.5, 4],
  laugh: [3, 5],
  grasp: [3, 5],
  roll: [3.5, 6.5],
  night: [3, 10],
  trip: [2, 14],
  swim: [4, 12],
  food: [5, 7],
  sitting: [5, 8],
  tooth: [5, 10],
  standingHelped: [6, 10],
  crawling: [7, 11],
  swing: [7, 12],
  wave: [8, 12],
  clap: [8, 12],
  walkingHelped: [8, 12],
  standing: [9, 13],
  word: [10, 15],
  walking: [10, 16],
  shoes: [11, 17],
  haircut: [9, 24],
  dance: [12, 20],
  spoon: [13, 20],
  drawing: [14, 24],
  nursery: [10, 36],
  run: [16, 24],
  sentence: [19, 30],
  jump: [22, 32],
  potty: [22, 40],
  song: [24, 40],
  friend: [24, 48],
  bed: [24, 42],
  bike: [28, 54],
} as const satisfies Record<string, readonly [number, number]>;

export type First = keyof typeof SUGGESTED_AT;

/** In the order of life. */
export const FIRSTS = Object.keys(SUGGESTED_AT) as First[];

export const FIRST_STAGES = ['pregnancy', 'weeks', 'months', 'moving', 'toddler'] as const;
export type FirstStage = (typeof FIRST_STAGES)[number];

const DAYS_PER_MONTH = 365.25 / 12;

export function monthsOld(birthDate: CalendarDate, date: CalendarDate): number {
  return daysBetween(birthDate, date) / DAYS_PER_MONTH;
}

export function keyOfFirst(first: First): string {
  return FIRST_PREFIX + first;
}

export function firstOfKey(sourceKey: string | null): First | undefined {
  return FIRSTS.find((first) => keyOfFirst(first) === sourceKey);
}

export function stageOf(first: First): FirstStage {
  const [from] = SUGGESTED_AT[first];
  if (from < 0) return 'pregnancy';
  if (from < 1) return 'weeks';
  if (from < 6) return 'months';
  return from < 12 ? 'moving' : 'toddler';
}

/** Those that fit the age come first, and among them those that fit it most closely. */
export function rankFirsts(firsts: First[], months: number): First[] {
  function misfit(first: First): number {
    const [from, until] = SUGGESTED_AT[first];
    const outside = Math.max(from - months, months - until, 0);
    const acrossBirth = from < 0 !== months < 0;
    return (acrossBirth ? 1000 : 0) + outside * 10 + Math.abs((from + until) / 2 - months);
  }
  return [...firsts].sort((a, b) => misfit(a) - misfit(b));
}
