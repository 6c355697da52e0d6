import type { Timer, TimerType } from '@/domain/records/timers';
import { definePreference } from '../preferences';
import { useStored } from '../queries';
import { openTimer } from './queries';

/** The "also log diaper change" switch stays as it was last saved. */
export const withDiaperChoice = definePreference('withDiaper', false);

export function useOpenTimer(babyId: string, type: TimerType): Timer | null | undefined {
  return useStored(['timer', 'record'], ['openTimer', babyId, type], (db) => openTimer(db, babyId, type));
}
