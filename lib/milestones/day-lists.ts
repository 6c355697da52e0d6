import { useState } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { useStored } from '../queries';
import type { BabyDates, ComingDay } from './coming-days';
import { readCountdown, readMissedDays } from './countdown';
import { useDismissedDays } from './day-actions';

const PAGE_SIZE = 20;

export type DayListName = 'all' | 'own' | 'missed';

export interface DayLists {
  next: ComingDay | undefined;
  /** Only those that have something of their own to show. */
  lists: { name: DayListName; days: ComingDay[] }[];
  loadMore(): void;
}

export function useDayLists(baby: BabyDates, today: CalendarDate): DayLists {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const dismissed = useDismissedDays(baby.id);
  const key = [baby.id, baby.birthDate, today];
  const countdown = useStored(['milestone'], ['countdown', ...key, limit], (db) =>
    readCountdown(db, baby, today, limit),
  );
  const passed = useStored(['milestone'], ['missed', ...key], (db) => readMissedDays(db, baby, today));
  if (!countdown || !passed) return { next: undefined, lists: [], loadMore() {} };

  const { next, all, own, hasMore } = countdown;
  const missed = passed.filter((day) => !dismissed.includes(day.key));
  const lists: DayLists['lists'] = [{ name: 'all', days: all }];
  if (all.some(({ kind }) => kind === 'anniversary')) lists.push({ name: 'own', days: own });
  if (missed.length > 0) lists.push({ name: 'missed', days: missed });
  return { next, lists, loadMore: () => setLimit(hasMore ? limit + PAGE_SIZE : limit) };
}
