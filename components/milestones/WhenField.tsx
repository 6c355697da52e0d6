import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate } from '@/domain/calendar';
import type { Problem } from '@/domain/input/parsed';
import { parseDateOrAge } from '@/domain/milestones/form';
import type { Baby } from '@/lib/family/babies';
import { formatAge, formatDate } from '@/lib/kit/text/format';
import { joinDetails } from '@/lib/milestones/words';
import { Chip } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { Column, Row } from '../kit/Stacks';
import { AgeSheet } from './AgeSheet';

interface WhenFieldProps {
  baby: Baby;
  today: CalendarDate;
  value: string;
  problem?: Problem;
  onChange(date: string): void;
}

/** The date, with the ways to reach it that need no arithmetic. */
export function WhenField({ baby, today, value, problem, onChange }: WhenFieldProps): ReactElement {
  const { t } = useTranslation();
  const [pickingAge, setPickingAge] = useState(false);
  const recent = [
    { label: t('common.today'), date: today },
    { label: t('common.yesterday'), date: addDays(today, -1) },
  ];
  return (
    <Column gap="snug">
      <DateField
        value={value}
        problem={problem}
        latest={today}
        read={(typed) => parseDateOrAge(typed, baby.birthDate).value}
        describe={(date) => joinDetails(formatDate(date, 'full'), formatAge(baby.birthDate, date))}
        onChangeText={onChange}
      />
      <Row flexWrap="wrap" gap="tight">
        {recent.map(({ label, date }) => (
          <Chip key={label} label={label} onPress={() => onChange(date)} />
        ))}
        <Chip label={t('milestones.form.atAge')} onPress={() => setPickingAge(true)} />
      </Row>
      {pickingAge && (
        <AgeSheet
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
