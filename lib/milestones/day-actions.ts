import { router } from 'expo-router';
import type { CalendarDate } from '@/domain/calendar';
import { isPlanOn } from '@/domain/milestones/form';
import { editEntry } from '@/lib/core/db/edits';
import { findEntry } from '@/lib/core/db/entries';
import { currentSession } from '@/lib/core/session/state';
import { offerUndo, showSnackbar } from '@/lib/kit/feedback/snackbar';
import { today } from '@/lib/kit/live/clock';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { formatDate } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import type { ComingDay, Milestone } from './coming-days';
import { changeMilestone, saveMilestone } from './edits';
import { editHref } from './links';
import { fittedDayTitle } from './words';

async function changePlan(plan: Milestone, changes: Pick<Milestone, 'date' | 'planned'>): Promise<void> {
  const changed = await currentSession().store.write(async (tx) => {
    await changeMilestone(tx, plan, changes);
    return (await findEntry(tx, 'milestone', plan.id))!;
  });
  const { title, date, planned, sourceKey, computedDate } = plan;
  offerUndo(
    changes.planned
      ? t('milestones.plan.moved', { date: formatDate(changes.date) })
      : t('milestones.saved', { title }),
    (tx) => editEntry(tx, 'milestone', changed, { date, planned, sourceKey, computedDate }),
  );
}

export function confirmPlan(plan: Milestone): Promise<void> {
  return changePlan(plan, { date: plan.date, planned: false });
}

/** Moved to a day that has come, it has happened. */
export function movePlan(plan: Milestone, date: CalendarDate): Promise<void> {
  return changePlan(plan, { date, planned: isPlanOn(date, today(), plan) });
}

/** Saves a day that has come as a milestone, once however often it is asked. */
export async function saveDay(babyId: string, day: ComingDay): Promise<void> {
  if (day.kind === 'plan') return confirmPlan(day.milestone);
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

export function bringBackDays(babyId: string, days: ComingDay[]): Promise<void> {
  return changeDismissed(babyId, (dismissed) =>
    dismissed.filter((key) => !days.some((day) => day.key === key)),
  );
}

export async function dismissDays(babyId: string, days: ComingDay[]): Promise<void> {
  showSnackbar({
    message: t('milestones.passed.dismissed'),
    action: { label: t('common.undo'), run: () => bringBackDays(babyId, days) },
  });
  // The rows go at once, so the Undo on the screen must already be theirs.
  await changeDismissed(babyId, (dismissed) => [...dismissed, ...days.map(({ key }) => key)]);
}
