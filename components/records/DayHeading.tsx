import { memo, type ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { periodOfDays } from '@/domain/records/totals';
import { useToday } from '@/lib/clock';
import { useStored } from '@/lib/queries';
import { describeTotals } from '@/lib/records/describe';
import { readTotals } from '@/lib/records/queries';
import { formatDay } from '@/lib/text/format';
import { useUnits } from '@/lib/units';
import { Column } from '../Stacks';
import { Overline, Text } from '../Text';

/** The totals are the whole day's, whatever the list's filter and however much of the day it has loaded. */
export const DayHeading = memo(function DayHeading({
  babyId,
  day,
}: {
  babyId: string;
  day: CalendarDate;
}): ReactElement {
  const units = useUnits();
  const period = periodOfDays(day);
  const totals = useStored(['record'], ['totals', babyId, period], (db) => readTotals(db, babyId, period));
  return (
    <Column paddingTop="tight" gap="hair">
      <Overline>{formatDay(day, useToday(), 'full')}</Overline>
      <Text size="small" color="quiet">
        {totals ? describeTotals(totals, units) : ' '}
      </Text>
    </Column>
  );
});
