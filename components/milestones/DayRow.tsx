import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import { isSameValue } from '@/domain/entities';
import { attempt } from '@/lib/kit/feedback/actions';
import { formatDate } from '@/lib/kit/text/format';
import type { ComingDay } from '@/lib/milestones/coming-days';
import { dismissDays, movePlan, saveDay } from '@/lib/milestones/day-actions';
import { milestoneHref } from '@/lib/milestones/links';
import { formatDistance, joinDetails, anniversaryName } from '@/lib/milestones/words';
import { Button, IconButton } from '../kit/Button';
import { CalendarButton } from '../kit/CalendarButton';
import { Icon } from '../kit/Icon';
import { Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { emblemOf, emblemOfDay } from './icons';

interface DayRowProps {
  babyId: string;
  day: ComingDay;
  today: CalendarDate;
}

function Day({ babyId, day, today }: DayRowProps): ReactElement {
  const { t } = useTranslation();
  const milestone = day.kind === 'anniversary' ? day.milestone : undefined;
  const { name, tone } = milestone ? emblemOf(milestone) : emblemOfDay(day.kind);
  const date = formatDate(day.date, 'short');
  const distance = day.savedId ? t('milestones.coming.inStory') : formatDistance(day.date, today);
  const canSave = day.date <= today && !day.savedId;
  const plan = day.kind === 'plan' ? day.milestone : undefined;
  const hasPassed = day.date < today;
  return (
    <Row
      borderRadius="field"
      paddingRight={canSave ? 'tight' : 0}
      backgroundColor={milestone || (hasPassed && !plan) ? 'card' : 'warmWash'}
    >
      <Tappable
        label={joinDetails(day.title, date, distance)}
        onPress={() => router.push(day.savedId ? milestoneHref(day.savedId) : day.href)}
        flex={1}
        flexDirection="row"
        alignItems="center"
        gap="snug"
        paddingLeft="cozy"
        paddingRight={canSave ? 'tight' : 'cozy'}
        paddingVertical="snug"
      >
        {!canSave && <Icon name={day.savedId ? 'checkmark-circle' : name} color={tone} />}
        <Column flex={1}>
          <Row flexWrap="wrap" justifyContent="space-between" columnGap="snug">
            <Text size={milestone || hasPassed ? 'body' : 'lead'} bold={!milestone}>
              {milestone?.title ?? day.title}
            </Text>
            {!(hasPassed && canSave) && (
              <Text size="small" bold color={tone}>
                {distance}
              </Text>
            )}
          </Row>
          <Text size="small" color="quiet">
            {joinDetails(
              day.kind === 'anniversary' && anniversaryName(day.count),
              plan && t('milestones.plan.name'),
              date,
            )}
          </Text>
        </Column>
      </Tappable>
      {canSave && (
        <Button
          kind="soft"
          text={t('common.save')}
          label={t('milestones.coming.saveDay', { title: day.title })}
          onPress={() => attempt(() => saveDay(babyId, day))}
        />
      )}
      {plan && canSave && (
        <CalendarButton
          value={day.date}
          label={t('milestones.plan.moveDay', { title: day.title })}
          onPick={(picked) => attempt(() => movePlan(plan, picked))}
        />
      )}
      {!plan && hasPassed && canSave && (
        <IconButton
          icon="close"
          color="quiet"
          label={t('milestones.passed.dismiss', { title: day.title })}
          onPress={() => attempt(() => dismissDays(babyId, [day]))}
        />
      )}
    </Row>
  );
}

/** The baby's own days and plans are amber and larger, so that anniversaries do not bury them. */
export const DayRow = memo(Day, isSameValue);
