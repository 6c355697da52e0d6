import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notBeforeBirth } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/babies';
import { formatDistance, joinFacts } from '@/lib/milestones/words';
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
      <Text size="title" bold textAlign="center" maxWidth="100%">
        {t('milestones.story.born', { name })}
      </Text>
      <Text size="small" color="warm" textAlign="center">
        {joinFacts(formatDate(birthDate), formatDistance(birthDate, notBeforeBirth(birthDate, today)))}
      </Text>
    </Celebration>
  );
}
