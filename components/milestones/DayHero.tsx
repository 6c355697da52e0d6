import type { ReactElement, ReactNode } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { formatDate } from '@/lib/kit/text/format';
import type { ComingDay } from '@/lib/milestones/coming-days';
import { formatDistance } from '@/lib/milestones/words';
import { Text } from '../kit/Text';
import { Celebration } from './Celebration';
import { emblemOfDay } from './icons';

interface DayHeroProps {
  day: Pick<ComingDay, 'kind' | 'title' | 'date'>;
  today: CalendarDate;
  children?: ReactNode;
}

/** One day, with its countdown in large type. */
export function DayHero({ day, today, children }: DayHeroProps): ReactElement {
  const emblem = emblemOfDay(day.kind);
  return (
    <Celebration {...emblem}>
      <Text role="heading" aria-level={2} size="title" bold textAlign="center">
        {day.title}
      </Text>
      <Text size="figure" bold color={emblem.tone} textAlign="center">
        {formatDistance(day.date, today)}
      </Text>
      <Text color="quiet" textAlign="center">
        {formatDate(day.date, 'full')}
      </Text>
      {children}
    </Celebration>
  );
}
