import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BabySwitcher } from '@/components/BabySwitcher';
import { Button, IconButton } from '@/components/Button';
import { Chip } from '@/components/Chips';
import { ListPage } from '@/components/ListPage';
import { DayHero } from '@/components/milestones/DayHero';
import { DayRow } from '@/components/milestones/DayRow';
import { SaveDayButton } from '@/components/milestones/SaveDayButton';
import { Column, Row } from '@/components/Stacks';
import { Text } from '@/components/Text';
import { attempt } from '@/lib/actions';
import { useBaby } from '@/lib/babies';
import { useToday } from '@/lib/clock';
import { dismissDays } from '@/lib/milestones/day-actions';
import { useDayLists, type DayListName } from '@/lib/milestones/day-lists';

export default function ComingDays(): ReactElement {
  const { t } = useTranslation();
  const baby = useBaby();
  const today = useToday();
  const [chosen, setChosen] = useState<DayListName>('all');
  const { next, lists, loadMore } = useDayLists(baby, today);
  const shown = lists.find(({ name }) => name === chosen) ?? lists[0];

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
      footer={next?.date === today && !next.savedId && <SaveDayButton babyId={baby.id} day={next} />}
      top={
        <Column gap="snug">
          <BabySwitcher />
          {next && <DayHero day={next} baby={baby} today={today} />}
          {lists.length > 1 && (
            <Row role="radiogroup" aria-label={t('milestones.coming.show')} flexWrap="wrap" gap="tight">
              {lists.map(({ name, days }) => (
                <Chip
                  key={name}
                  role="radio"
                  label={t(`milestones.coming.lists.${name}`, { name: baby.name, n: days.length })}
                  checked={name === shown?.name}
                  onPress={() => setChosen(name)}
                />
              ))}
            </Row>
          )}
          {shown?.name === 'missed' && (
            <Row>
              <Text size="small" color="quiet" flex={1}>
                {t('milestones.coming.missedBody')}
              </Text>
              <Button
                kind="plain"
                paddingHorizontal="snug"
                label={t('milestones.coming.dismissAll')}
                onPress={() => attempt(() => dismissDays(baby.id, shown.days))}
              />
            </Row>
          )}
        </Column>
      }
      items={shown?.days}
      renderItem={(day) => <DayRow babyId={baby.id} day={day} today={today} />}
      loadMore={shown?.name === 'all' ? loadMore : undefined}
      empty={<></>}
    />
  );
}
