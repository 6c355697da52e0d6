import type { First } from './firsts';

export interface MotorWindow {
  from: number;
  until: number;
}

/** 1st to 99th percentile in months: WHO Motor Development Study, Acta Paediatrica Suppl 2006;450:86–95. */
const WINDOWS = {
  sitting: { from: 3.8, until: 9.2 },
  standingHelped: { from: 4.8, until: 11.4 },
  crawling: { from: 5.2, until: 13.5 },
  walkingHelped: { from: 5.9, until: 13.7 },
  standing: { from: 6.9, until: 16.9 },
  walking: { from: 8.2, until: 17.6 },
} satisfies Partial<Record<First, MotorWindow>>;

export type MotorFirst = keyof typeof WINDOWS;

const SHORTEST_BAR_MONTHS = 20;
const BAR_MARGIN_MONTHS = 2;

export function isMotor(first: First | undefined): first is MotorFirst {
  return first !== undefined && first in WINDOWS;
}

export interface MotorBar extends MotorWindow {
  /** The age at the bar's far end. It starts at birth, and grows to hold any age. */
  length: number;
}

export function motorBar(first: MotorFirst, months: number): MotorBar {
  return { ...WINDOWS[first], length: Math.max(SHORTEST_BAR_MONTHS, Math.ceil(months) + BAR_MARGIN_MONTHS) };
}
