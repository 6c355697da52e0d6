import { ageOn } from '../age';
import type { CalendarDate } from '../calendar';

const MONTHLY_UNTIL_YEARS = 2;

/** A stretch of the baby's life: a month each for two years, then a year each. */
export type Chapter = { stage: 'earlier' | 'pregnancy' } | { stage: 'born'; years: number; months: number };

export function chapterOn(birthDate: CalendarDate, date: CalendarDate): Chapter {
  const age = ageOn(birthDate, date);
  if (age.stage !== 'born') return { stage: age.stage };
  const { years, months } = age.span;
  return { stage: 'born', years, months: years < MONTHLY_UNTIL_YEARS ? months : 0 };
}

export interface ChapterGroup<Item> {
  key: string;
  chapter: Chapter;
  items: Item[];
}

/** Splits items that are in date order, either way, into chapters in the same order. */
export function groupByAge<Item extends { date: CalendarDate }>(
  birthDate: CalendarDate,
  items: Item[],
): ChapterGroup<Item>[] {
  const groups: ChapterGroup<Item>[] = [];
  for (const item of items) {
    const chapter = chapterOn(birthDate, item.date);
    const key = Object.values(chapter).join(':');
    const open = groups[groups.length - 1];
    if (open?.key === key) open.items.push(item);
    else groups.push({ key, chapter, items: [item] });
  }
  return groups;
}
