import { FIRSTS, firstOfKey, keyOfFirst, type First } from '@/domain/milestones/firsts';
import { wordsOf } from '@/domain/milestones/search';
import { isComputedDay } from '@/domain/milestones/source-keys';
import { useStored } from '../queries';
import { t } from '../text/i18n';
import { readSavedSources } from './coming-days';

export function firstTitle(first: First): string {
  return t(`milestones.firsts.${first}`);
}

/** The firsts that the baby has no milestone for, in the order of life. */
export function useUnsavedFirsts(babyId: string): First[] | undefined {
  return useStored(['milestone'], ['unsavedFirsts', babyId], async (db) => {
    const saved = await readSavedSources(db, babyId, FIRSTS.map(keyOfFirst));
    return FIRSTS.filter((first) => !saved.has(keyOfFirst(first)));
  });
}

/** The firsts whose titles complete what has been typed so far. */
export function firstsMatching(firsts: First[], typed: string): First[] {
  const beginnings = wordsOf(typed);
  return firsts.filter((first) => {
    const words = wordsOf(firstTitle(first));
    return beginnings.every((beginning) => words.some((word) => word.startsWith(beginning)));
  });
}

export function firstTitled(title: string): First | undefined {
  const words = wordsOf(title).join(' ');
  return FIRSTS.find((first) => wordsOf(firstTitle(first)).join(' ') === words);
}

/**
 * The source of a milestone that began from `sourceKey` and now has this title.
 * "First steps at Grandma's" is still the first steps; "First snow" is not.
 */
export function sourceFor(title: string, sourceKey: string | null): string | null {
  if (isComputedDay(sourceKey)) return sourceKey;
  const typedOut = firstTitled(title);
  if (typedOut) return keyOfFirst(typedOut);
  const picked = firstOfKey(sourceKey);
  if (!picked) return null;
  const common = wordsOf(t('milestones.commonWords'));
  const telling = wordsOf(firstTitle(picked)).filter((word) => !common.includes(word));
  return wordsOf(title).some((word) => telling.some((known) => word.startsWith(known))) ? sourceKey : null;
}
