import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { notBeforeBirth } from '@/domain/age';
import type { CalendarDate } from '@/domain/calendar';
import type { Baby } from '@/lib/babies';
import { formatDistance, joinFacts } from '@/lib/milestones/words';
import { formatDate } from '@/lib/text/format';
import { Icon } from '../Icon';
import { Column } from '../Stacks';
import { Text } from '../Text';

export function BirthCard({
  baby: { name, birthDate },
  today,
}: {
  baby: Baby;
  today: CalendarDate;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Column alignItems="center" gap="tight" padding="roomy" borderRadius="card" backgroundColor="warmWash">
      <Icon name="heart" color="warm" size="emblem" />
      <Text size="title" bold textAlign="center">
        {t('milestones.story.born', { name })}
      </Text>
      <Text size="small" color="warm" textAlign="center">
        {joinFacts(
          formatDate(birthDate, 'full'),
          formatDistance(birthDate, notBeforeBirth(birthDate, today)),
        )}
      </Text>
    </Column>
  );
}
