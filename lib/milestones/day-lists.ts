import { useState } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { useStored } from '@/lib/kit/live/queries';
import type { BabyDates, ComingDay } from './coming-days';
import { readCountdown, readPassedDays, type Countdown } from './countdown';
import { useDismissedDays } from './day-actions';

const PAGE_SIZE = 20;

export function useCountdown(
  baby: BabyDates,
  today: CalendarDate,
): [Countdown | undefined, loadMore: () => void] {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const countdown = useStored(['milestone'], ['countdown', baby, today, limit], (db) =>
    readCountdown(db, baby, today, limit),
  );
  return [countdown, () => setLimit(countdown?.hasMore ? limit + PAGE_SIZE : limit)];
}

export interface PassedDays {
  /** Unsaved and undismissed. One saved meanwhile keeps its place, so that no row moves under a thumb. */
  listed: ComingDay[];
  unsaved: ComingDay[];
  dismissed: ComingDay[];
}

export function usePassedDays(baby: BabyDates, today: CalendarDate): PassedDays | undefined {
  const dismissed = useDismissedDays(baby.id);
  const passed = useStored(['milestone'], ['passed', baby, today], (db) => readPassedDays(db, baby, today));
  const [savedBefore, setSavedBefore] = useState<string[]>();
  if (passed && !savedBefore) setSavedBefore(passed.flatMap(({ savedId }) => savedId ?? []));
  if (!passed) return undefined;
  const listed = passed.filter(({ key, savedId }) =>
    savedId ? !savedBefore?.includes(savedId) : !dismissed.includes(key),
  );
  return {
    listed,
    unsaved: listed.filter(({ savedId }) => !savedId),
    dismissed: passed.filter(({ key, savedId }) => !savedId && dismissed.includes(key)),
  };
}
