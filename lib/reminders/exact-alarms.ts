import { askForExactAlarms, exactAlarmsAreWithheld } from '@/lib/core/device/exact-alarms';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { rescheduleReminders } from './scheduler';

// No library here can read the setting, so the answer of the system's screen is remembered.
const allowed = definePreference('exactAlarmsAllowed', false);

export function useRemindersMayBeLate(): boolean {
  return !usePreference(allowed) && exactAlarmsAreWithheld();
}

export async function allowExactAlarms(): Promise<void> {
  await allowed.set(await askForExactAlarms());
  // An alarm that was set as inexact stays so until it is set again.
  await rescheduleReminders();
}
