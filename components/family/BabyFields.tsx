import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, type CalendarDate } from '@/domain/calendar';
import { SEXES, type Sex } from '@/domain/entities/baby';
import { gestationProblem, type TypedBaby } from '@/domain/family/baby-form';
import { parseDate } from '@/domain/input/date';
import type { Problems } from '@/domain/input/parsed';
import { formatGestation } from '@/lib/family/ages';
import { useToday } from '@/lib/kit/live/clock';
import { formatDate, formatDay } from '@/lib/kit/text/format';
import { Button } from '../kit/Button';
import { Chip, ChipGroup } from '../kit/Chips';
import { DateField } from '../kit/DateField';
import { Card, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { TextField } from '../kit/TextField';

const ASIDE = { kind: 'plain', paddingHorizontal: 'snug' } as const;

interface BabyFieldsProps {
  baby: TypedBaby;
  problems: Problems<keyof TypedBaby>;
  /** The form announces the birth of an expected baby. */
  arriving?: boolean;
  /** Leaves out the switch between born and expected. */
  settled?: boolean;
  onChange(changes: Partial<TypedBaby>): void;
}

export function BabyFields({ baby, problems, arriving, settled, onChange }: BabyFieldsProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const [wantsDueDate, setWantsDueDate] = useState('early' in useLocalSearchParams());
  const { born } = baby;
  const birthDate = parseDate(baby.birthDate).value;
  const showsDueDate = !born || wantsDueDate || baby.dueDate !== '';
  const mayBeDueDate = problems.birthDate?.code === 'dateFuture' && !settled && !baby.dueDate;
  const sexes = SEXES.map((sex) => ({ value: sex, label: t(`family.baby.${sex}`) }));

  function describeDueDate(dueDate: CalendarDate): string {
    const date = formatDate(dueDate, 'full');
    if (!born || !birthDate || gestationProblem(dueDate, birthDate)) return date;
    return t('birth.form.bornAt', { date, gestation: formatGestation(dueDate, birthDate) });
  }

  function switchStage(): void {
    // A later day that was typed as the birth date is the due date.
    const isDueDate = born && !baby.dueDate && birthDate && birthDate > today;
    onChange(
      isDueDate ? { born: false, birthDate: '', dueDate: birthDate } : { born: !born, dueDate: baby.dueDate },
    );
  }

  return (
    <>
      <Card gap="cozy">
        <TextField
          label={t('family.baby.name')}
          value={baby.name}
          problem={problems.name}
          hint={born ? undefined : t('birth.form.nickname')}
          autoCapitalize="words"
          onChangeText={(name) => onChange({ name })}
        />
        <ChipGroup<Sex | null>
          label={t('family.baby.sex')}
          options={born ? sexes : [...sexes, { value: null, label: t('birth.form.sexOpen') }]}
          value={baby.sex}
          problem={born ? problems.sex : undefined}
          onChange={(sex) => onChange({ sex })}
        />
        {born && (
          <DateField
            label={t('family.baby.birthDate')}
            value={baby.birthDate}
            problem={mayBeDueDate ? { code: 'birth.problems.notCome' } : problems.birthDate}
            latest={today}
            onChangeText={(typed) => onChange({ birthDate: typed })}
          />
        )}
        {arriving && (
          <Row flexWrap="wrap" gap="tight">
            {[today, addDays(today, -1)].map((day) => (
              <Chip
                key={day}
                label={formatDay(day, today)}
                checked={day === birthDate}
                onPress={() => onChange({ birthDate: day })}
              />
            ))}
          </Row>
        )}
        {showsDueDate && (
          <DateField
            label={t('birth.form.dueDate')}
            value={baby.dueDate}
            problem={problems.dueDate}
            describe={describeDueDate}
            onChangeText={(dueDate) => {
              // Emptying the field must not take it from under the thumb.
              setWantsDueDate(born);
              onChange({ dueDate });
            }}
          />
        )}
        {born && wantsDueDate && (
          <Text size="small" color="quiet">
            {t('birth.form.whyDueDate')}
          </Text>
        )}
      </Card>
      {!(settled && showsDueDate) && (
        <Row flexWrap="wrap" justifyContent="space-evenly">
          {!settled && (
            <Button
              {...ASIDE}
              label={t(born ? 'birth.form.expecting' : 'birth.form.alreadyBorn')}
              onPress={switchStage}
            />
          )}
          {!showsDueDate && (
            <Button {...ASIDE} label={t('birth.form.early')} onPress={() => setWantsDueDate(true)} />
          )}
        </Row>
      )}
    </>
  );
}
