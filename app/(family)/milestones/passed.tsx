import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/kit/Button';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Column } from '@/components/kit/Stacks';
import { Text } from '@/components/kit/Text';
import { DayRow } from '@/components/milestones/DayRow';
import { BringBackButton } from '@/components/milestones/PassedDaysLinks';
import { useBaby } from '@/lib/family/babies';
import { attempt } from '@/lib/kit/feedback/actions';
import { useToday } from '@/lib/kit/live/clock';
import { dismissDays } from '@/lib/milestones/day-actions';
import { usePassedDays } from '@/lib/milestones/day-lists';

export default function PassedDays(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  const passed = usePassedDays(baby, today);
  const { listed: days, unsaved = [], dismissed = [] } = passed ?? {};
  return (
    <ListPage
      title={t('milestones.passed.title')}
      backTo="/milestones/upcoming"
      top={
        days?.length ? (
          <Text color="quiet">{t('milestones.passed.body', { name: baby.name })}</Text>
        ) : undefined
      }
      footer={
        unsaved.length + dismissed.length > 0 && (
          <Column>
            <BringBackButton babyId={baby.id} passed={passed} />
            {unsaved.length > 0 && (
              <Button
                kind="soft"
                label={t('milestones.passed.dismissAll')}
                onPress={() => attempt(() => dismissDays(baby.id, unsaved))}
              />
            )}
          </Column>
        )
      }
      items={days}
      renderItem={(day) => <DayRow babyId={baby.id} day={day} today={today} />}
      empty={
        <EmptyState
          icon="checkmark-done"
          title={t('milestones.passed.emptyTitle')}
          body={t('milestones.passed.emptyBody')}
          action={{ label: t('milestones.add'), onPress: () => router.push('/milestones/new') }}
        />
      }
    />
  );
}
