import type { CalendarDate } from '../../calendar';
import { parseDayKey } from '../days';
import { wordsOf } from '../search';
import { isComputedDay } from '../source-keys';
import type { Destination, PhotoDay } from './days';
import { chooseFor, keepPhotos, placePhotos, type Roll, type Titled } from './roll';

/** What the parent has made of one day. */
export interface Revision {
  date: CalendarDate;
  /** Absent when the title was left alone. */
  titled?: Titled;
  /** Those that stay, the cover first. */
  photoIds: string[];
}

/**
 * "Birthday picnic" is still the 1st birthday, and "100 days!" is Day 100. "1st haircut" and "Christmas Day" are not.
 * The birth and a saved day keep their own titles.
 */
function withOwnDay(titled: Titled, was: Destination | undefined): Titled {
  const day = was?.sourceKey && !was.saved && parseDayKey(was.sourceKey);
  if (titled.sourceKey || !day) return titled;
  const isKept =
    day.kind === 'birthday'
      ? wordsOf(was.title).some((word) => !/\d/.test(word) && titled.title.toLowerCase().includes(word))
      : titled.title.match(/\d+/g)?.includes(String(day.count));
  return isKept ? { ...titled, sourceKey: was.sourceKey } : titled;
}

/** Moved to another date, the photos take their title along, unless that date has its own or it names an own day. */
export function reviseDay(roll: Roll, day: PhotoDay, { date, titled, photoIds }: Revision): Roll {
  const others = keepPhotos(roll, (id) => !day.photoIds.includes(id));
  if (photoIds.length === 0) return others;
  const had = roll.choices[day.id]?.titled;
  const isMoved = date !== day.takenOn;
  const carried = isMoved && had && isComputedDay(had.sourceKey) ? undefined : had;
  return chooseFor(placePhotos(others, photoIds, date), date, {
    titled: titled
      ? withOwnDay(titled, isMoved ? undefined : day.destination)
      : (others.choices[date]?.titled ?? carried),
    skipped: day.skipped && !isMoved && !titled,
    dateChecked: true,
  });
}
