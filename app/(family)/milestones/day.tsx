import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/Button';
import { Missing } from '@/components/EmptyState';
import { DayHero } from '@/components/milestones/DayHero';
import { MilestoneCard } from '@/components/milestones/MilestoneCard';
import { SaveDayButton } from '@/components/milestones/SaveDayButton';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { useBabies } from '@/lib/babies';
import { useToday } from '@/lib/clock';
import { readDay } from '@/lib/milestones/countdown';
import { milestoneHref } from '@/lib/milestones/links';
import { useStored } from '@/lib/queries';

export default function OneDay(): ReactElement {
  const { t } = useTranslation();
  const { baby: babyId, day: key = '' } = useLocalSearchParams<{ baby?: string; day?: string }>();
  const baby = useBabies().find(({ id }) => id === babyId);
  const today = useToday();
  const day = useStored(['milestone'], ['day', babyId, baby?.birthDate, key], async (db) =>
    baby ? readDay(db, baby, key) : null,
  );

  if (!baby || !day) {
    return (
      <Page title={t('milestones.coming.title')} backTo="/milestones/upcoming">
        {day === null && <Missing />}
      </Page>
    );
  }
  const { savedId } = day;
  const hasCome = day.date <= today;
  const footer = savedId ? (
    <Button
      icon="checkmark"
      label={t('milestones.coming.openSaved')}
      onPress={() => router.push(milestoneHref(savedId))}
    />
  ) : (
    hasCome && <SaveDayButton babyId={baby.id} day={day} />
  );
  return (
    <Page title={baby.name} backTo="/milestones/upcoming" footer={footer}>
      <DayHero day={day} baby={baby} today={today} />
      {day.kind === 'anniversary' && (
        <MilestoneCard milestone={day.milestone} birthDate={baby.birthDate} today={today} />
      )}
      {!hasCome && !savedId && (
        <Text color="quiet" textAlign="center">
          {t('milestones.coming.notYet')}
        </Text>
      )}
    </Page>
  );
}
