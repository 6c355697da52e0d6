import type { CalendarDate } from '../../calendar';

export const MOST_AT_ONCE = 100;

export interface Titled {
  title: string;
  sourceKey: string | null;
}

/** What the parent has said about a day's photos. */
export interface DayChoice {
  /** An empty title says that the day is none of the likely ones. */
  titled?: Titled;
  skipped?: boolean;
  /** The date was typed or confirmed, so a very early one is meant. */
  dateChecked?: boolean;
}

/** The chosen photos, on their way into the story. */
export interface Roll {
  /** In the order of choosing. */
  photoIds: string[];
  /** By photo id. A photo with no date is absent. */
  takenOn: Record<string, CalendarDate>;
  /** By `dayIdOf`. */
  choices: Record<string, DayChoice>;
}

export const EMPTY_ROLL: Roll = { photoIds: [], takenOn: {}, choices: {} };

/** A photo with no date is a day of its own. */
const dayIdOf = ({ takenOn }: Roll, photoId: string): string => takenOn[photoId] ?? photoId;

/** The photos' ids, by their day's. */
export function groupByDay(roll: Roll): Map<string, string[]> {
  const days = new Map<string, string[]>();
  for (const id of roll.photoIds) {
    const dayId = dayIdOf(roll, id);
    days.set(dayId, [...(days.get(dayId) ?? []), id]);
  }
  return days;
}

export function joinRolls(first: Roll, second: Roll): Roll {
  return {
    photoIds: [...new Set([...first.photoIds, ...second.photoIds])],
    takenOn: { ...first.takenOn, ...second.takenOn },
    choices: { ...first.choices, ...second.choices },
  };
}

/** The roll with only these photos, and what was said about their days. */
export function keepPhotos(roll: Roll, isKept: (photoId: string) => boolean): Roll {
  const photoIds = roll.photoIds.filter(isKept);
  const dayIds = new Set(photoIds.map((id) => dayIdOf(roll, id)));
  return {
    photoIds,
    takenOn: Object.fromEntries(Object.entries(roll.takenOn).filter(([id]) => isKept(id))),
    choices: Object.fromEntries(Object.entries(roll.choices).filter(([id]) => dayIds.has(id))),
  };
}

export function chooseFor(roll: Roll, dayId: string, choice: DayChoice): Roll {
  return joinRolls(roll, { ...EMPTY_ROLL, choices: { [dayId]: { ...roll.choices[dayId], ...choice } } });
}

/** A day that gains photos is no longer skipped, or they would be dropped unseen. */
export function placePhotos(roll: Roll, photoIds: string[], date: CalendarDate | null): Roll {
  if (!date) return joinRolls(roll, { ...EMPTY_ROLL, photoIds });
  const takenOn = Object.fromEntries(photoIds.map((id) => [id, date]));
  const placed = keepPhotos(joinRolls(roll, { photoIds, takenOn, choices: {} }), () => true);
  return chooseFor(placed, date, { skipped: false });
}
