import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '@/lib/kit/feedback/actions';
import type { ComingDay } from '@/lib/milestones/coming-days';
import { saveDay } from '@/lib/milestones/day-actions';
import { milestoneHref } from '@/lib/milestones/links';
import { Button } from '../kit/Button';

/** The main button for a day that has come: it saves the day, and then leads to it. */
export function DayAction({ babyId, day }: { babyId: string; day: ComingDay }): ReactElement {
  const { t } = useTranslation();
  const { savedId } = day;
  return savedId ? (
    <Button
      icon="checkmark"
      label={t('milestones.coming.openSaved')}
      onPress={() => router.push(milestoneHref(savedId))}
    />
  ) : (
    <Button
      icon="star"
      label={t('milestones.coming.save')}
      onPress={() => attempt(() => saveDay(babyId, day))}
    />
  );
}
