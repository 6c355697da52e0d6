import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/babies';
import { formatSince, joinFacts } from '@/lib/milestones/words';
import { formatDate } from '@/lib/text/format';
import { Text } from '../Text';
import { Celebration } from './Celebration';

export function BirthCard({
  baby: { name, birthDate },
  today,
}: {
  baby: Baby;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Celebration name="heart" tone="warm">
      <Text size="title" bold textAlign="center">
        {t('milestones.story.born', { name })}
      </Text>
      <Text size="small" color="warm" textAlign="center">
        {joinFacts(formatDate(birthDate), formatSince(birthDate, today))}
      </Text>
    </Celebration>
  );
}
