import { FIRSTS, firstOfKey, keyOfFirst, type First } from '@/domain/milestones/firsts';
import { wordsOf } from '@/domain/milestones/search';
import { isComputedDay } from '@/domain/milestones/source-keys';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader } from '@/lib/core/db/store';
import { t } from '@/lib/kit/text/i18n';
import { readSavedSources, type Milestone } from './coming-days';

export function firstTitle(first: First): string {
  return t(`milestones.firsts.${first}`);
}

const plainTitle = (title: string): string => wordsOf(title).join(' ');
const FIRSTS_BY_TITLE = new Map(FIRSTS.map((first) => [plainTitle(firstTitle(first)), first]));

export function firstTitled(title: string): First | undefined {
  return FIRSTS_BY_TITLE.get(plainTitle(title));
}

/** A milestone that came through the API may have a first's title and no source. */
export function firstOf({ sourceKey, title }: Milestone): First | undefined {
  return sourceKey ? firstOfKey(sourceKey) : firstTitled(title);
}

/** The firsts that the baby has no milestone for, in the order of life. */
export async function readUnsavedFirsts(db: Reader, babyId: string): Promise<First[]> {
  const picked = await readSavedSources(db, babyId, FIRSTS.map(keyOfFirst));
  const titled = await listEntries(db, 'milestone', {
    babyId,
    where: [
      "kind IS NULL AND lower(payload ->> 'title') IN (SELECT value FROM json_each(?))",
      JSON.stringify([...FIRSTS_BY_TITLE.keys()]),
    ],
  });
  const typedOut = titled.map(firstOf);
  return FIRSTS.filter((first) => !picked.has(keyOfFirst(first)) && !typedOut.includes(first));
}

/** The firsts whose titles complete what has been typed so far. */
export function firstsMatching(firsts: First[], typed: string): First[] {
  const beginnings = wordsOf(typed);
  return firsts.filter((first) => {
    const words = wordsOf(firstTitle(first));
    return beginnings.every((beginning) => words.some((word) => word.startsWith(beginning)));
  });
}

/**
 * The source of a milestone that began from `sourceKey` and now has this title.
 * "First steps at Grandma's" is still the first steps; "First snow" is not, nor is "Stood on a chair" "Stood with help".
 */
export function sourceFor(title: string, sourceKey: string | null): string | null {
  if (isComputedDay(sourceKey)) return sourceKey;
  const typedOut = firstTitled(title);
  if (typedOut) return keyOfFirst(typedOut);
  const picked = firstOfKey(sourceKey);
  if (!picked) return null;
  const common = wordsOf(t('milestones.commonWords'));
  const telling = wordsOf(firstTitle(picked)).filter((word) => !common.includes(word));
  return telling.every((known) => wordsOf(title).some((word) => word.startsWith(known))) ? sourceKey : null;
}
