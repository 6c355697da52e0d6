import { exactAlarmsAreWithheld, openExactAlarmSwitch } from '@/lib/core/device/exact-alarms';
import { ask } from '@/lib/kit/feedback/dialog';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { t } from '@/lib/kit/text/i18n';
import { rescheduleReminders } from './scheduler';

// No library here can read the setting, so the user's word is remembered.
const allowed = definePreference('exactAlarmsAllowed', false);

export function useRemindersMayBeLate(): boolean {
  return !usePreference(allowed) && exactAlarmsAreWithheld();
}

export async function allowExactAlarms(): Promise<void> {
  await openExactAlarmSwitch();
  // An alarm that was set as inexact stays so until it is set again.
  await rescheduleReminders();
  const choices = [{ label: t('reminders.exactAlarms.isOn'), answer: true }];
  if (await ask({ title: t('reminders.exactAlarms.question'), choices })) await allowed.set(true);
}
