import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { formatBabyAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import type { Milestone } from '@/lib/milestones/coming-days';
import { milestoneHref } from '@/lib/milestones/links';
import { formatSince, joinDetails, titleSaysAge } from '@/lib/milestones/words';
import { useNotSent } from '@/lib/sync-status/summary';
import { Emblem } from '../kit/Icon';
import { CARD_SURFACE, Column, Row } from '../kit/Stacks';
import { Tappable } from '../kit/Tappable';
import { Text } from '../kit/Text';
import { CoverPhoto } from '../photos/WholePhoto';
import { NotSentMark } from '../sync-status/NotSent';
import { emblemOf } from './icons';

function AgePill({ age, tone }: { age: string; tone: 'accent' | 'warm' }): ReactElement {
  return (
    <Column
      flexShrink={1}
      paddingHorizontal="snug"
      paddingVertical="hair"
      borderRadius="small"
      backgroundColor={`${tone}Wash`}
    >
      <Text size="small" bold color={tone}>
        {age}
      </Text>
    </Column>
  );
}

interface MilestoneCardProps {
  milestone: Milestone;
  baby: Baby;
  today: CalendarDate;
  /** The part of the note to show, where that is not its start. */
  excerpt?: string;
}

export function MilestoneCard({ milestone, baby, today, excerpt }: MilestoneCardProps): ReactElement {
  const { id, title, date, note, photoId, photoIds } = milestone;
  const notSent = useNotSent(id);
  const emblem = emblemOf(milestone);
  const age = baby.born && titleSaysAge(baby.birthDate, milestone) ? undefined : formatBabyAge(baby, date);
  const when = age ? [formatDate(date), formatSince(date, today)] : [formatDate(date)];
  return (
    <Tappable
      {...CARD_SURFACE}
      label={joinDetails(title, age, ...when, notSent)}
      onPress={() => router.push(milestoneHref(id))}
    >
      <CoverPhoto photoIds={photoIds} label={title} />
      <Row padding="cozy" gap="snug" alignItems="flex-start">
        {!photoId && <Emblem {...emblem} />}
        <Column flex={1} gap="hair">
          <Row flexWrap="wrap" justifyContent="space-between" columnGap="snug" rowGap="hair">
            <Text size="lead" bold>
              {title}
            </Text>
            {age && <AgePill age={age} tone={emblem.tone} />}
          </Row>
          <Row flexWrap="wrap" justifyContent="space-between" columnGap="snug">
            {when.map((words) => (
              <Text key={words} size="small" color="quiet">
                {words}
              </Text>
            ))}
          </Row>
          {note ? (
            <Text numberOfLines={2} marginTop="tight">
              {excerpt ?? note}
            </Text>
          ) : null}
          <NotSentMark text={notSent} />
        </Column>
      </Row>
    </Tappable>
  );
}
