import { distinctBy } from '@/domain/care/names';
import type { Timer, TimerType } from '@/domain/care/timers';
import type { RecordType } from '@/domain/entities/record';
import { useBabies, type Baby } from '@/lib/family/babies';
import { definePreference } from '@/lib/kit/live/preferences';
import { useStored } from '@/lib/kit/live/queries';
import { t } from '@/lib/kit/text/i18n';
import { latestOfEachName, usedNames } from './names';
import { openTimer, type CareRecord } from './queries';

/** The "also log diaper change" switch stays as it was last saved. */
export const withDiaperChoice = definePreference('withDiaper', false);

export function useOpenTimer(babyId: string, type: TimerType): Timer | null | undefined {
  return useStored(['timer', 'record'], ['openTimer', babyId, type], (db) => openTimer(db, babyId, type));
}

/** The family's other babies that are born, or only those of them in `ids`. */
export function useSiblings(babyId: string, ids?: string[]): Baby[] {
  return useBabies().filter(({ id, born }) => born && id !== babyId && (ids?.includes(id) ?? true));
}

export function useLatestDoses(babyId: string): CareRecord<'medicine'>[] | undefined {
  return useStored(['record'], ['latestDoses', babyId], (db) => latestOfEachName(db, babyId, 'medicine'));
}

const USUAL_ACTIVITIES = ['bath', 'tummyTime', 'note'] as const;

/** What a form offers as a record's name or foods. */
export function useKnownNames(babyId: string, type: RecordType): string[] {
  const babyIds = [babyId, ...useSiblings(babyId).map(({ id }) => id)];
  const used = useStored(['record'], ['usedNames', babyIds, type], (db) => usedNames(db, babyIds, type));
  const usual = type === 'activity' ? USUAL_ACTIVITIES.map((name) => t(`care.activities.${name}`)) : [];
  return used ? distinctBy([...used, ...usual], String) : [];
}
