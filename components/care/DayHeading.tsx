import { memo, type ReactElement } from 'react';
import type { CalendarDate } from '@/domain/calendar';
import { periodOfDays, totalsOf } from '@/domain/care/totals';
import { describeTotals } from '@/lib/care/describe';
import { recordsIn } from '@/lib/care/queries';
import { useToday } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';
import { formatDay } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { Column } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

const wrappingBetweenFigures = (line: string): string => line.replace(/([^·]) /g, '$1\u00a0');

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
  const records = useStored(['record'], ['recordsIn', babyId, period], (db) => recordsIn(db, babyId, period));
  return (
    <Column paddingTop="tight" gap="hair">
      <Overline>{formatDay(day, useToday(), 'full')}</Overline>
      <Text size="small" color="quiet">
        {records ? wrappingBetweenFigures(describeTotals(totalsOf(records, units), units)) : ' '}
      </Text>
    </Column>
  );
});
