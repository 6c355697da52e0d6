import { router } from 'expo-router';
import { currentSession } from '@/lib/core/session/state';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { t } from '@/lib/kit/text/i18n';
import type { ComingDay } from './coming-days';
import { saveMilestone } from './edits';
import { editHref } from './links';
import { fittedDayTitle } from './words';

/** Saves a day that has come as a milestone, once however often it is asked. */
export async function saveDay(babyId: string, day: ComingDay): Promise<void> {
  const title = fittedDayTitle(day);
  const { id } = await currentSession().store.write((tx) =>
    saveMilestone(tx, babyId, { title, date: day.date, sourceKey: day.key }),
  );
  showSnackbar({
    message: t('milestones.saved', { title }),
    action: { label: t('milestones.addPhoto'), run: () => router.push(editHref(id)) },
  });
}

/** The keys of dismissed days, by baby. */
const dismissedDays = definePreference<Record<string, string[]>>('dismissedDays', {});

export function useDismissedDays(babyId: string): string[] {
  return usePreference(dismissedDays)[babyId] ?? [];
}

function changeDismissed(babyId: string, change: (keys: string[]) => string[]): Promise<void> {
  const dismissed = dismissedDays.get();
  return dismissedDays.set({ ...dismissed, [babyId]: change(dismissed[babyId] ?? []) });
}

export async function dismissDays(babyId: string, days: ComingDay[]): Promise<void> {
  const keys = days.map(({ key }) => key);
  showSnackbar({
    message: t('milestones.passed.dismissed'),
    action: {
      label: t('common.undo'),
      run: () => changeDismissed(babyId, (dismissed) => dismissed.filter((key) => !keys.includes(key))),
    },
  });
  // The rows go at once, so the Undo on the screen must already be theirs.
  await changeDismissed(babyId, (dismissed) => [...dismissed, ...keys]);
}
