import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/lib/actions';
import type { ComingDay } from '@/lib/milestones/coming-days';
import { saveDay } from '@/lib/milestones/day-actions';
import { Button } from '../Button';

interface SaveDayButtonProps {
  babyId: string;
  day: ComingDay;
  /** For a row, where the day's title is beside it. */
  compact?: boolean;
}

export function SaveDayButton({ babyId, day, compact }: SaveDayButtonProps): ReactElement {
  const { t } = useTranslation();
  const [save] = useAction(() => saveDay(babyId, day));
  return compact ? (
    <Button
      kind="soft"
      text={t('common.save')}
      label={t('milestones.coming.saveDay', { title: day.title })}
      onPress={save}
    />
  ) : (
    <Button icon="star" label={t('milestones.coming.save')} onPress={save} />
  );
}
