import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import { formatSince, joinDetails } from '@/lib/milestones/words';
import { Text } from '../kit/Text';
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
        {joinDetails(formatDate(birthDate), formatSince(birthDate, today))}
      </Text>
    </Celebration>
  );
}
