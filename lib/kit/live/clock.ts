import { useSyncExternalStore } from 'react';
import { localDateOf, MINUTE_MS, type CalendarDate } from '@/domain/calendar';

const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

// Looking at the clock each second also catches a new zone, a corrected clock and a return from the background.
function onTick(listener: () => void): () => void {
  listeners.add(listener);
  ticker ??= setInterval(() => listeners.forEach((notify) => notify()), 1000);
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(ticker);
    ticker = undefined;
  };
}

/** The time, rounded down to `stepMs`. The caller renders again once a step. */
export function useNow(stepMs = MINUTE_MS): number {
  return useSyncExternalStore(onTick, () => Math.floor(Date.now() / stepMs) * stepMs);
}

export function today(): CalendarDate {
  return localDateOf(Date.now());
}

export function useToday(): CalendarDate {
  return useSyncExternalStore(onTick, today);
}
