import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import type { Milestone } from '@/lib/milestones/coming-days';
import { milestoneHref } from '@/lib/milestones/links';
import { formatSince, joinFacts } from '@/lib/milestones/words';
import { formatAge, formatDate } from '@/lib/text/format';
import { Emblem } from '../Icon';
import { StoredPhoto } from '../photos/StoredPhoto';
import { CARD_SURFACE, Column, Row } from '../Stacks';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
import { AgePill } from './AgePill';
import { emblemOf } from './icons';

interface MilestoneCardProps {
  milestone: Milestone;
  birthDate: CalendarDate;
  today: CalendarDate;
}

export function MilestoneCard({ milestone, birthDate, today }: MilestoneCardProps): ReactElement {
  const { id, title, date, note, photoId } = milestone;
  const emblem = emblemOf(milestone);
  const age = formatAge(birthDate, date);
  const when = [formatDate(date), formatSince(date, today)];
  return (
    <Tappable
      {...CARD_SURFACE}
      label={joinFacts(title, age, ...when)}
      onPress={() => router.push(milestoneHref(id))}
    >
      {photoId && (
        <StoredPhoto
          id={photoId}
          label={title}
          aspectRatio={4 / 3}
          margin="tight"
          marginBottom={0}
          borderRadius="field"
        />
      )}
      <Row padding="cozy" gap="snug" alignItems="flex-start">
        {!photoId && <Emblem {...emblem} />}
        <Column flex={1} gap="hair">
          <Row flexWrap="wrap" justifyContent="space-between" columnGap="snug" rowGap="hair">
            <Text size="lead" bold>
              {title}
            </Text>
            <AgePill age={age} tone={emblem.tone} />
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
              {note}
            </Text>
          ) : null}
        </Column>
      </Row>
    </Tappable>
  );
}
