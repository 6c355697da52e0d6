import type { ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/babies';
import type { ComingDay } from '@/lib/milestones/coming-days';
import { formatAgeAndDay, formatDistance } from '@/lib/milestones/words';
import { formatDate } from '@/lib/text/format';
import { Icon } from '../Icon';
import { Column, Row } from '../Stacks';
import { Text } from '../Text';
import { emblemOf } from './icons';

interface DayHeroProps {
  day: ComingDay;
  baby: Baby;
  today: CalendarDate;
}

/** One day, with its countdown in large type. */
export function DayHero({ day, baby, today }: DayHeroProps): ReactElement {
  const { name, tone } = emblemOf(day.key);
  return (
    <Column padding="roomy" gap="tight" borderRadius="card" backgroundColor={`${tone}Wash`}>
      <Row gap="snug" alignItems="flex-start">
        <Text role="heading" aria-level={2} size="title" bold flex={1}>
          {day.title}
        </Text>
        <Icon name={name} color={tone} size="emblem" />
      </Row>
      <Text size="figure" bold color={tone}>
        {formatDistance(day.date, today)}
      </Text>
      <Text>{formatDate(day.date, 'full')}</Text>
      <Text size="small" color="quiet">
        {formatAgeAndDay(baby.birthDate, day.date)}
      </Text>
    </Column>
  );
}
