import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabySwitcher } from '@/components/family/BabySwitcher';
import { Button, IconButton } from '@/components/kit/Button';
import { Chip } from '@/components/kit/Chips';
import { EmptyState } from '@/components/kit/EmptyState';
import { ListPage } from '@/components/kit/ListPage';
import { Column, Row } from '@/components/kit/Stacks';
import { DayAction } from '@/components/milestones/DayAction';
import { DayHero } from '@/components/milestones/DayHero';
import { DayRow } from '@/components/milestones/DayRow';
import { BringBackButton, PassedDaysLink } from '@/components/milestones/PassedDaysLinks';
import { useBaby } from '@/lib/family/babies';
import { useExport } from '@/lib/kit/documents/exporting';
import { useToday } from '@/lib/kit/live/clock';
import { shareComingDays } from '@/lib/milestones/calendar-sharing';
import { useCountdown, usePassedDays } from '@/lib/milestones/day-lists';
import { NEW_PLAN_HREF } from '@/lib/milestones/links';

const LISTS = ['all', 'own'] as const;

export default function ComingDays(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  const [chosen, setChosen] = useState<(typeof LISTS)[number]>('all');
  const [countdown, loadMore] = useCountdown(baby, today);
  const passed = usePassedDays(baby, today);
  // Both are awaited, so that the list does not jump when the second arrives.
  const days = passed && countdown;
  const next = days?.next;
  const isEmpty = !next && !days?.all.length;
  // With no day of the baby's own there is nothing to choose between.
  const shown = next ? chosen : 'all';
  const [share] = useExport(() => shareComingDays(baby, today, shown));

  const top = days && (
    <Column gap="snug">
      <BabySwitcher />
      {days.due.map((day) => (
        <DayRow key={day.id} babyId={baby.id} day={day} today={today} />
      ))}
      {next && (
        <DayHero day={next} today={today}>
          {next.kind === 'plan' && (
            <Button kind="plain" label={t('milestones.plan.open')} onPress={() => router.push(next.href)} />
          )}
        </DayHero>
      )}
      <PassedDaysLink passed={passed} />
      {passed?.unsaved.length === 0 && <BringBackButton babyId={baby.id} passed={passed} />}
      {next && days.all.some(({ kind }) => kind === 'anniversary') && (
        <Row role="radiogroup" aria-label={t('milestones.coming.show')} flexWrap="wrap" gap="tight">
          {LISTS.map((list) => (
            <Chip
              key={list}
              role="radio"
              label={t(`milestones.coming.lists.${list}`, { name: baby.name })}
              checked={list === shown}
              onPress={() => setChosen(list)}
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
        <>
          {!isEmpty && (
            <IconButton icon="share-outline" label={t('milestones.calendar.share')} onPress={share} />
          )}
          <IconButton
            icon="notifications-outline"
            label={t('milestones.coming.reminders')}
            onPress={() => router.push('/reminders')}
          />
        </>
      }
      footer={
        days && (
          <Column>
            <Button
              kind={next?.date === today ? 'plain' : 'main'}
              icon="add"
              label={t('milestones.plan.add')}
              onPress={() => router.push(NEW_PLAN_HREF)}
            />
            {next?.date === today && <DayAction babyId={baby.id} day={next} />}
          </Column>
        )
      }
      top={top}
      items={days?.[shown]}
      renderItem={(day) => <DayRow babyId={baby.id} day={day} today={today} />}
      loadMore={shown === 'all' ? loadMore : undefined}
      empty={
        isEmpty && !days?.due.length ? (
          <EmptyState
            icon="flag"
            title={t('milestones.coming.emptyTitle')}
            body={t('milestones.coming.emptyBody')}
          />
        ) : (
          <></>
        )
      }
    />
  );
}
