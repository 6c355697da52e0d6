import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate } from '@/domain/calendar';
import type { Problem } from '@/domain/input/parsed';
import { parseDateOrAge } from '@/domain/milestones/form';
import { formatBabyAge } from '@/lib/family/ages';
import type { Baby } from '@/lib/family/babies';
import { formatDate } from '@/lib/kit/text/format';
import { joinDetails } from '@/lib/milestones/words';
import { Chip } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { Column, Row } from '../kit/Stacks';
import { AgeSheet, WeekSheet } from './AgeSheet';

interface WhenFieldProps {
  baby: Baby;
  today: CalendarDate;
  /** The calendar offers later days too. */
  takesPlans?: boolean;
  value: string;
  problem?: Problem;
  onChange(date: string): void;
}

/** The date, with the ways to reach it that need no arithmetic. */
export function WhenField({
  baby,
  today,
  takesPlans,
  value,
  problem,
  onChange,
}: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  const [pickingAge, setPickingAge] = useState(false);
  const PickerSheet = baby.born ? AgeSheet : WeekSheet;
  const recent = [
    { label: t('common.today'), date: today },
    { label: t('common.yesterday'), date: addDays(today, -1) },
  ];
  return (
    <Column gap="snug">
      <DateField
        value={value}
        problem={problem}
        latest={takesPlans ? undefined : today}
        read={(typed) => parseDateOrAge(typed, baby.birthDate).value}
        describe={(date) => joinDetails(formatDate(date, 'full'), formatBabyAge(baby, date))}
        onChangeText={onChange}
      />
      <Row flexWrap="wrap" gap="tight">
        {recent.map(({ label, date }) => (
          <Chip key={label} label={label} onPress={() => onChange(date)} />
        ))}
        <Chip
          label={t(baby.born ? 'milestones.form.atAge' : 'milestones.form.atWeek')}
          onPress={() => setPickingAge(true)}
        />
      </Row>
      {pickingAge && (
        <PickerSheet
          baby={baby}
          today={today}
          onClose={() => setPickingAge(false)}
          onPick={(date) => {
            setPickingAge(false);
            onChange(date);
          }}
        />
      )}
    </Column>
  );
}
