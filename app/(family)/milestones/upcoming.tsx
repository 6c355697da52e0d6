import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { IconButton } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chips';
import { LinkRow } from '@/components/kit/LinkRow';
import { ListPage } from '@/components/kit/ListPage';
import { Column, Row } from '@/components/kit/Stacks';
import { DayAction } from '@/components/milestones/DayAction';
import { DayHero } from '@/components/milestones/DayHero';
import { DayRow } from '@/components/milestones/DayRow';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { useCountdown, usePassedDays } from '@/lib/milestones/day-lists';

const LISTS = ['all', 'own'] as const;

export default function ComingDays(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  const [shown, setShown] = useState<(typeof LISTS)[number]>('all');
  const [countdown, loadMore] = useCountdown(baby, today);
  const passed = usePassedDays(baby, today);
  // Both are awaited, so that the list does not jump when the second arrives.
  const days = passed && countdown;

  const unsaved = passed?.filter(({ savedId }) => !savedId).length ?? 0;

  const top = days && (
    <Column gap="snug">
      <BabySwitcher />
      {days.next && <DayHero day={days.next} today={today} />}
      {unsaved > 0 && (
        <LinkRow
          icon="time"
          title={t('milestones.passed.title')}
          detail={t('milestones.passed.count', { n: unsaved })}
          onPress={() => router.push('/milestones/passed')}
        />
      )}
      {days.all.some(({ kind }) => kind === 'anniversary') && (
        <Row role="radiogroup" aria-label={t('milestones.coming.show')} flexWrap="wrap" gap="tight">
          {LISTS.map((list) => (
            <Chip
              key={list}
              role="radio"
              label={t(`milestones.coming.lists.${list}`, { name: baby.name })}
              checked={list === shown}
              onPress={() => setShown(list)}
            />
          ))}
        </Row>
      )}
    </Column>
  );

  return (
    <ListPage
      title={t('milestones.coming.title')}
      backTo="/milestones"
      actions={
        <IconButton
          icon="notifications-outline"
          label={t('milestones.coming.reminders')}
          onPress={() => router.push('/reminders')}
        />
      }
      footer={days?.next?.date === today && <DayAction babyId={baby.id} day={days.next} />}
      top={top}
      items={days?.[shown]}
      renderItem={(day) => <DayRow babyId={baby.id} day={day} today={today} />}
      loadMore={shown === 'all' ? loadMore : undefined}
      empty={<></>}
    />
  );
}
