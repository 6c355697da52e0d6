import { ageOn, type BabyDates } from '../age';
import { addDays, type CalendarDate } from '../calendar';

type Baby = Pick<BabyDates, 'birthDate' | 'born'>;

const MONTHLY_UNTIL_YEARS = 2;

/** A stretch of the baby's life: a month each for two years, then a year each. */
export type Chapter = { stage: 'earlier' | 'pregnancy' } | { stage: 'born'; years: number; months: number };

const keyOf = (chapter: Chapter): string => Object.values(chapter).join(':');

export function chapterOn(baby: Baby, date: CalendarDate): Chapter {
  const age = ageOn(baby.birthDate, date);
  if (age.stage !== 'born') return { stage: age.stage };
  if (!baby.born) return { stage: 'pregnancy' };
  const { years, months } = age.span;
  return { stage: 'born', years, months: years < MONTHLY_UNTIL_YEARS ? months : 0 };
}

export function opensChapter(baby: Baby, date: CalendarDate): boolean {
  return keyOf(chapterOn(baby, date)) !== keyOf(chapterOn(baby, addDays(date, -1)));
}

export interface ChapterGroup<Item> {
  key: string;
  chapter: Chapter;
  items: Item[];
}

/** Splits items that are in date order, either way, into chapters in the same order. */
export function groupByAge<Item extends { date: CalendarDate }>(
  baby: Baby,
  items: Item[],
): ChapterGroup<Item>[] {
  const groups: ChapterGroup<Item>[] = [];
  for (const item of items) {
    const chapter = chapterOn(baby, item.date);
    const key = keyOf(chapter);
    const open = groups[groups.length - 1];
    if (open?.key === key) open.items.push(item);
    else groups.push({ key, chapter, items: [item] });
  }
  return groups;
}
