import { refuse, type Parsed } from '../input/parsed';
import { characterCount } from '../input/text';
import type { ListField } from './fields';

/** Two spellings with one key are the same medicine or food. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').trim().replace(/\s+/g, ' ').toLowerCase();
}

/** The first of each name. */
export function distinctBy<Item>(items: Item[], nameOf: (item: Item) => string): Item[] {
  const seen = new Set<string>();
  return items.filter((item) => seen.size < seen.add(nameKey(nameOf(item))).size);
}

/** The names in a typed list, each once. */
export function namesIn(typed: string): string[] {
  const names = typed.split(/[,\n，、،]/).map((name) => name.trim());
  return distinctBy(names.filter(Boolean), String);
}

export function listText(names: string[]): string {
  return names.join(', ');
}

export function parseList(typed: string, { limit, most }: ListField): Parsed<string[]> {
  const names = namesIn(typed);
  if (names.length > most) return refuse('care.problems.tooMany', { most });
  const isTooLong = names.some((name) => characterCount(name) > limit.max);
  return isTooLong ? refuse('care.problems.longName', { max: limit.max }) : { value: names };
}
