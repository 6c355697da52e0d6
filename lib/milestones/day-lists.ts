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
  const countdown = useStored(['milestone'], ['countdown', baby.id, baby.birthDate, today, limit], (db) =>
    readCountdown(db, baby, today, limit),
  );
  return [countdown, () => setLimit(countdown?.hasMore ? limit + PAGE_SIZE : limit)];
}

/** Days that went by unsaved and undismissed. One saved meanwhile keeps its place, so that no row moves under a thumb. */
export function usePassedDays(baby: BabyDates, today: CalendarDate): ComingDay[] | undefined {
  const dismissed = useDismissedDays(baby.id);
  const passed = useStored(['milestone'], ['passed', baby.id, baby.birthDate, today], (db) =>
    readPassedDays(db, baby, today),
  );
  const [savedBefore, setSavedBefore] = useState<string[]>();
  if (passed && !savedBefore) setSavedBefore(passed.flatMap(({ savedId }) => savedId ?? []));
  return passed?.filter(({ key, savedId }) =>
    savedId ? !savedBefore?.includes(savedId) : !dismissed.includes(key),
  );
}
