import { refuse, type Parsed } from '../input/parsed';
import { characterCount } from '../input/text';
import type { ListField } from './fields';

const COMMAS = /[,\n，、،]/;

/** Two spellings with one key are the same medicine or food. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function isSameName(one: string, other: string): boolean {
  return nameKey(one) === nameKey(other);
}

/** The first of each name. */
export function distinctBy<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(nameKey(nameOf(item))).size);
}

/** The names in a typed list, each once. */
export function namesIn(typed: string): string[] {
  const names = typed.split(COMMAS).map((name) => name.trim());
  return distinctBy(names.filter(Boolean), String);
}

export function listText(names: string[]): string {
  return names.join(', ');
}

export function parseList(typed: string, { limit, most }: ListField): Parsed<string[]> {
  const names = namesIn(typed);
  if (names.length === 0) return refuse('required');
  if (names.length > most) return refuse('care.problems.tooMany', { most });
  const isTooLong = names.some((name) => characterCount(name) > limit.max);
  return isTooLong ? refuse('care.problems.longName', { max: limit.max }) : { value: names };
}

/** The known names that have a word which begins with `typed`, unless that is a whole name already. */
function completions(known: string[], typed: string): string[] {
  const key = nameKey(typed);
  if (key === '' || known.some((name) => nameKey(name) === key)) return [];
  return known.filter((name) => ` ${nameKey(name)}`.includes(` ${key}`));
}

/** What to offer while `typed` is being typed. `known` has the latest first. */
export function suggestedNames(known: string[], typed: string, most: number): string[] {
  const completing = completions(known, typed);
  return (completing.length > 0 ? completing : known).slice(0, most);
}

/** What follows a typed list's last comma. */
export function lastTyped(typed: string): string {
  return typed.split(COMMAS).at(-1)!;
}

/** Takes `name` out of a typed list, or puts it in, in place of its first letters. */
export function toggledIn(typed: string, name: string, known: string[]): string {
  const names = namesIn(typed);
  const without = (doomed: string): string[] => names.filter((one) => !isSameName(one, doomed));
  if (without(name).length < names.length) return listText(without(name));
  const begun = lastTyped(typed);
  return listText([...(completions(known, begun).includes(name) ? without(begun) : names), name]);
}
