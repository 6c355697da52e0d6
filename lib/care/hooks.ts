import type { Timer, TimerType } from '@/domain/care/timers';
import { definePreference } from '@/lib/kit/live/preferences';
import { useStored } from '@/lib/kit/live/queries';
import { openTimer } from './queries';

/** The "also log diaper change" switch stays as it was last saved. */
export const withDiaperChoice = definePreference('withDiaper', false);

export function useOpenTimer(babyId: string, type: TimerType): Timer | null | undefined {
  return useStored(['timer', 'record'], ['openTimer', babyId, type], (db) => openTimer(db, babyId, type));
}
