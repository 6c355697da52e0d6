import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addMonths, type CalendarDate } from '@/domain/calendar';
import { useToday } from '@/lib/kit/live/clock';
import { useEntries } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { IconButton } from '../kit/Button';
import { Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

interface MonthSwitcherProps {
  month: CalendarDate;
  onChange(month: CalendarDate): void;
}

export function MonthSwitcher({ month, onChange }: MonthSwitcherProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const next = addMonths(month, 1);
  // Another phone's zone or clock can date an entry ahead, and it must stay within reach.
  const later = useEntries('ledger', { from: next, limit: 1 });
  return (
    <Row>
      <IconButton
        icon="chevron-back"
        label={t('ledger.previousMonth')}
        onPress={() => onChange(addMonths(month, -1))}
      />
      <Text role="heading" aria-level={2} aria-live="polite" size="lead" bold flex={1} textAlign="center">
        {formatDate(month, 'month')}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('ledger.nextMonth')}
        disabled={next > today && !later?.length}
        onPress={() => onChange(next)}
      />
    </Row>
  );
}
