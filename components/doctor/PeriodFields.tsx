import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ChosenPeriod } from '@/lib/doctor/choosing';
import { PERIODS } from '@/lib/doctor/period';
import { useToday } from '@/lib/kit/live/clock';
import { ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { Card } from '../kit/Stacks';

export function PeriodFields({ period }: { period: ChosenPeriod }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card>
      <ChipGroup
        label={t('doctor.period')}
        options={PERIODS.map((value) => ({ value, label: t(`doctor.periods.${value}`) }))}
        value={period.choice}
        onChange={period.choose}
      />
      {period.choice === 'custom' &&
        (['first', 'last'] as const).map((end) => (
          <DateField
            key={end}
            label={t(`doctor.${end}`)}
            latest={today}
            value={period.typed[end]}
            problem={period.problems[end]}
            onChangeText={(text) => period.type({ [end]: text })}
          />
        ))}
    </Card>
  );
}
