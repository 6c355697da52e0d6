import { MILESTONE_TITLE } from '../entities/milestone';
import {
  DOSE_TEXT,
  MOST_FOODS,
  RECORD_NAME,
  STOOL_COLORS,
  type REACTIONS,
  type RecordType,
  type Side,
} from '../entities/record';
import type { TextLimit } from '../input/text';
import { rounded, type Measure } from '../units';
import { keywordOf, leaveOut } from './values';

/** What a row holds, before it has a time, a baby and an id. Each function here gives one, or none for an empty amount. */
export interface Found {
  kind: RecordType | 'milestone' | 'diary';
  fields?: Record<string, unknown>;
  seconds?: number;
  /** What its fields could not hold, for the note. */
  remarks?: string[];
}

export function shortened(text: string, { max }: TextLimit): string {
  const characters = text.length > max ? Array.from(text.slice(0, 2 * max + 2)) : [];
  if (characters.length <= max) return text;
  return `${characters
    .slice(0, max - 1)
    .join('')
    .replace(/\s+\S{0,15}$/, '')}…`;
}

const ifCut = (text: string, limit: TextLimit): string => (shortened(text, limit) === text ? '' : text);

export function sleep(seconds: number): Found[] {
  return seconds ? [{ kind: 'sleep', seconds }] : leaveOut('noLength');
}

interface Sides {
  left?: number;
  right?: number;
  /** Counts only where neither side is given. */
  total?: number;
}

/** For the note: a total that is more than its sides, and by more than `rounding` explains. */
function totalBeyond(sides: number, total: number, rounding: number, unit: string): string[] {
  return sides > 0 && total > sides + rounding ? [`Total: ${Math.round(total)} ${unit}`] : [];
}

export function breast({ left = 0, right = 0, total = 0 }: Sides, endedOn?: Side): Found[] {
  if (left + right + total === 0) leaveOut('noLength');
  const onlySide = left > 0 === right > 0 ? null : left > 0 ? 'left' : 'right';
  const eitherSec = left + right > 0 ? 0 : total;
  const fields = { leftSec: left, rightSec: right, eitherSec, lastSide: endedOn ?? onlySide };
  return [{ kind: 'breast', fields, remarks: totalBeyond((left + right) / 60, total / 60, 1, 'min') }];
}

export function pump({ left = 0, right = 0, total = 0 }: Sides, seconds: number): Found[] {
  const [leftMl, rightMl, eitherMl] = [left, right, left + right > 0 ? 0 : total].map(Math.round);
  const remarks = totalBeyond(left + right, total, 3, 'ml');
  return leftMl || rightMl || eitherMl || seconds
    ? [{ kind: 'pump', fields: { leftMl, rightMl, eitherMl }, seconds, remarks }]
    : [];
}

/** Below this, milk is given by the drop and its tenths count. */
const DROPS_ML = 10;

export function bottle(ml: number, milk: string, seconds = 0): Found[] {
  if (ml === 0) return [];
  const word = keywordOf(milk);
  if (word === 'formula') return [{ kind: 'formula', fields: { ml: Math.round(ml) }, seconds }];
  const fields = {
    ml: ml < DROPS_ML ? rounded(ml, 1) : Math.round(ml),
    milk: /^(fortified )?breast ?milk$/.test(word) ? 'breast' : 'other',
  };
  return [{ kind: 'bottle', fields, seconds, remarks: /^breast ?milk$/.test(word) ? [] : [milk] }];
}

const WET = /\b(wet|pee|both|mixed)\b/;
const DIRTY = /\b(dirty|poo|poop|poopy|bm|both|mixed)\b/;
const DRY = /\b(dry|clean)\b/;
const PLAIN_CONTENTS = /^((wet|pee|dirty|poo|bm|both|mixed|dry|clean|and)( |$))+$/;

export function diaper(contents: string, colorText = ''): Found[] {
  const words = keywordOf(contents);
  const [wet, dirty] = [WET.test(words), DIRTY.test(words)];
  if (!wet && !dirty && !DRY.test(words)) leaveOut('diaper');
  const color = (dirty && STOOL_COLORS.find((known) => known === keywordOf(colorText))) || null;
  const remarks = [PLAIN_CONTENTS.test(words) ? '' : contents, color ? '' : colorText];
  return [{ kind: 'diaper', fields: { wet, dirty, color, kind: null }, remarks }];
}

const READINGS = {
  weight: { measure: 'weight', field: 'kg', decimals: 3 },
  height: { measure: 'length', field: 'cm', decimals: 2 },
  head: { measure: 'length', field: 'cm', decimals: 2 },
  temp: { measure: 'temperature', field: 'celsius', decimals: 2 },
} as const;

export type ReadingKind = keyof typeof READINGS;

/** A measurement of 0 was not taken. */
export function reading(kind: ReadingKind, valueIn: (measure: Measure) => number): Found[] {
  const { measure, field, decimals } = READINGS[kind];
  const value = valueIn(measure);
  return value === 0 ? [] : [{ kind, fields: { [field]: rounded(value, decimals) } }];
}

const REACTION_WORDS: Record<(typeof REACTIONS)[number], RegExp> = {
  loved: /^love[ds]?( it)?$/,
  liked: /^like[ds]?( it)?$/,
  neutral: /^(meh|neutral)$/,
  disliked: /^(hate|dislike)[ds]?( it)?$/,
  allergic: /^allerg(y|ic)\b/,
};

export function solids(foodsText: string, reactionText = '', seconds = 0): Found[] {
  const all = foodsText
    .split(/[,\n]/)
    .map((food) => food.trim())
    .filter(Boolean);
  const foods = all.slice(0, MOST_FOODS).map((food) => shortened(food, RECORD_NAME));
  const [reaction] =
    Object.entries(REACTION_WORDS).find(([, words]) => words.test(keywordOf(reactionText))) ?? [];
  const remarks = [foods.join() === all.join() ? '' : foodsText, reaction ? '' : reactionText];
  return [{ kind: 'solids', fields: { foods, reaction }, seconds, remarks }];
}

export function medicine(name: string, dose = ''): Found[] {
  const fields = {
    name: shortened(name || leaveOut('noName'), RECORD_NAME),
    dose: shortened(dose, DOSE_TEXT),
  };
  return [{ kind: 'medicine', fields, remarks: [ifCut(name, RECORD_NAME), ifCut(dose, DOSE_TEXT)] }];
}

export function named(kind: 'activity' | 'vaccine', name: string, seconds = 0): Found[] {
  const fields = { name: shortened(name || leaveOut('noName'), RECORD_NAME) };
  return [{ kind, fields, seconds, remarks: [ifCut(name, RECORD_NAME)] }];
}

export function milestone(text: string): Found[] {
  const title = text.replace(/\s+/g, ' ') || leaveOut('noName');
  return [
    {
      kind: 'milestone',
      fields: { title: shortened(title, MILESTONE_TITLE) },
      remarks: [ifCut(title, MILESTONE_TITLE)],
    },
  ];
}

export function diary(text: string): Found[] {
  return [{ kind: 'diary', remarks: [text] }];
}
