import { localDateOf, localInstantOf, type CalendarDate } from '../calendar';
import type { Entry } from '../entities';
import { DIARY_TEXT, hasContent, PLACE_NAME } from '../entities/diary';
import { parsePastDate } from '../input/date';
import { parseForm, refuse, type Parsed, type ParsedForm } from '../input/parsed';
import { parseText } from '../input/text';

const EXCERPT_LENGTH = 160;

/** The start of a text on one line, never cut inside a character. */
export function excerptOf(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  return characters.slice(0, EXCERPT_LENGTH).join('') + (characters.length > EXCERPT_LENGTH ? '…' : '');
}

export type DiaryEntry = Entry<'diary'>;
export type DiaryFields = Omit<DiaryEntry, 'id' | 'familyId' | 'babyId' | 'authorId'>;

/** The same fields as the form holds them: `date` is a typed day, not an instant. */
export type TypedDiary = DiaryFields;

export function blankDiary(today: CalendarDate): TypedDiary {
  return {
    date: today,
    mood: null,
    subject: 'baby',
    text: '',
    placeName: '',
    lat: null,
    lng: null,
    photoIds: [],
  };
}

export function typedDiary({
  date,
  mood,
  subject,
  text,
  placeName,
  lat,
  lng,
  photoIds,
}: DiaryEntry): TypedDiary {
  return { date: localDateOf(date), mood, subject, text, placeName, lat, lng, photoIds };
}

/** Today is now. An earlier day is its noon, which is the same day for most of the world. */
function instantOn(day: CalendarDate, now: number): string {
  return (day === localDateOf(now) ? new Date(now) : localInstantOf(day, 12)).toISOString();
}

function parseInstant(typed: string, now: number, stored?: string): Parsed<string> {
  // An untouched day keeps its instant, even one that a phone with a fast clock put in the future.
  if (stored && typed === localDateOf(stored)) return { value: stored };
  const day = parsePastDate(typed, localDateOf(now));
  return day.problem ? day : { value: instantOn(day.value, now) };
}

/** `storedDate` is the instant of the entry that is being edited. */
export function parseDiary(typed: TypedDiary, now: number, storedDate?: string): ParsedForm<DiaryFields> {
  return parseForm<DiaryFields>({
    mood: { value: typed.mood },
    subject: { value: typed.subject },
    text: hasContent(typed) ? parseText(typed.text, DIARY_TEXT) : refuse('diary.problems.empty'),
    date: parseInstant(typed.date, now, storedDate),
    photoIds: { value: typed.photoIds },
    placeName: parseText(typed.placeName, PLACE_NAME),
    lat: { value: typed.lat },
    lng: { value: typed.lng },
  });
}
