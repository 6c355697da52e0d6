import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { attempt } from '@/lib/kit/feedback/actions';
import { bringBackDays } from '@/lib/milestones/day-actions';
import type { PassedDays } from '@/lib/milestones/day-lists';
import { Button } from '../kit/Button';
import { LinkRow } from '../kit/LinkRow';

/** Leads to Days to fill in, if there are any. */
export function PassedDaysLink({ passed }: { passed?: PassedDays }): ReactElement | null {
  const { t } = useTranslation();
  if (!passed?.unsaved.length) return null;
  return (
    <LinkRow
      icon="time"
      title={t('milestones.passed.title')}
      detail={t('milestones.passed.count', { n: passed.unsaved.length })}
      onPress={() => router.push('/milestones/passed')}
    />
  );
}

export function BringBackButton({
  babyId,
  passed,
}: {
  babyId: string;
  passed?: PassedDays;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!passed?.dismissed.length) return null;
  return (
    <Button
      kind="plain"
      label={t('milestones.passed.bringBack', { count: passed.dismissed.length })}
      onPress={() => attempt(() => bringBackDays(babyId, passed.dismissed))}
    />
  );
}
