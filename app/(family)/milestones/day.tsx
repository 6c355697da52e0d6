import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing } from '@/components/kit/EmptyState';
import { Page } from '@/components/kit/Page';
import { Text } from '@/components/kit/Text';
import { DayAction } from '@/components/milestones/DayAction';
import { DayHero } from '@/components/milestones/DayHero';
import { MilestoneCard } from '@/components/milestones/MilestoneCard';
import { useBabies } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { readDay } from '@/lib/milestones/countdown';

export default function OneDay(): ReactElement {
  const { t } = useTranslation();
  const { baby: babyId, day: key = '' } = useLocalSearchParams<{ baby?: string; day?: string }>();
  const baby = useBabies().find(({ id }) => id === babyId);
  const today = useToday();
  const day = useStored(['milestone'], ['day', baby, key], async (db) =>
    baby ? readDay(db, baby, key) : null,
  );

  if (!baby || !day) {
    return (
      <Page title={t('milestones.coming.title')} backTo="/milestones/upcoming">
        {day === null && <Missing />}
      </Page>
    );
  }
  const canAct = day.date <= today || day.savedId !== null;
  return (
    <Page
      title={baby.name}
      backTo="/milestones/upcoming"
      footer={canAct && <DayAction babyId={baby.id} day={day} />}
    >
      <DayHero day={day} today={today} />
      {day.kind === 'anniversary' && <MilestoneCard milestone={day.milestone} baby={baby} today={today} />}
      {!canAct && (
        <Text color="quiet" textAlign="center">
          {t('milestones.coming.notYet')}
        </Text>
      )}
    </Page>
  );
}
