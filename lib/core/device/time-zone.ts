import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { onForeground } from './wakeups';

export const currentZone = (): string | null => getCalendars()[0].timeZone;

/** Hermes keeps the zone that it started in, and screens keep the times that they have drawn, so a journey needs a fresh start. */
export function followTimeZone(): void {
  const startedIn = currentZone();
  onForeground(() => {
    if (currentZone() !== startedIn) void reloadAppAsync('The time zone changed');
  });
}
