import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PREGNANCY_DAYS } from '@/domain/age';
import { addDays, addMonths, type CalendarDate } from '@/domain/calendar';
import { notAfter } from '@/domain/milestones/form';
import { parseAge } from '@/domain/milestones/typed-age';
import type { Baby } from '@/lib/family/babies';
import { useProblems } from '@/lib/kit/forms/field-problems';
import { formatDate } from '@/lib/kit/text/format';
import { Button, IconButton } from '../kit/Button';
import { Chip } from '../kit/Chips';
import { Sheet } from '../kit/Sheet';
import { Row } from '../kit/Stacks';
import { Overline } from '../kit/Text';
import { TextField } from '../kit/TextField';

const WEEKS = [1, 2, 3, 6];
const MONTHS = Array.from({ length: 24 }, (_, index) => index + 1);
const PREGNANCY_WEEKS = Array.from({ length: 36 }, (_, index) => index + 5);

interface AgeSheetProps {
  baby: Baby;
  today: CalendarDate;
  onPick(date: CalendarDate): void;
  onClose(): void;
}

function NumberButton({ count, ...props }: { count: number; label: string; onPress(): void }): ReactElement {
  return (
    <Button
      kind="soft"
      width="compact"
      minHeight="compact"
      paddingHorizontal={0}
      text={String(count)}
      {...props}
    />
  );
}

/** For an expected baby. Later weeks are offered too, since scans and check-ups are planned by them. */
export function WeekSheet({ baby, onPick, onClose }: AgeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('milestones.age.pregnancyTitle')} onClose={onClose}>
      <Row flexWrap="wrap" gap="tight">
        {PREGNANCY_WEEKS.map((count) => (
          <NumberButton
            key={count}
            count={count}
            label={t('milestones.age.inWeek', { count })}
            onPress={() => onPick(addDays(baby.birthDate, count * 7 - PREGNANCY_DAYS))}
          />
        ))}
      </Row>
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}

/** Turns an age into its date: one tap for the usual ages, and a field for any other. */
export function AgeSheet({ baby: { name, birthDate }, today, onPick, onClose }: AgeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const { problems, show, clear } = useProblems<'age'>();
  const age = notAfter(parseAge(typed, birthDate), today);
  const early = [
    { label: t('milestones.age.atBirth'), date: birthDate },
    ...WEEKS.map((count) => ({
      label: t('milestones.age.weeks', { count }),
      date: addDays(birthDate, count * 7),
    })),
  ].filter(({ date }) => date <= today);
  const months = MONTHS.filter((count) => addMonths(birthDate, count) <= today);

  function submit(): void {
    if (age.problem) show({ age: age.problem });
    else onPick(age.value);
  }

  return (
    <Sheet title={t('milestones.age.title', { name })} onClose={onClose}>
      <Row flexWrap="wrap" gap="tight">
        {early.map(({ label, date }) => (
          <Chip key={date} label={label} onPress={() => onPick(date)} />
        ))}
      </Row>
      {months.length > 0 && <Overline aria-level={3}>{t('milestones.age.months')}</Overline>}
      <Row flexWrap="wrap" gap="tight">
        {months.map((count) => (
          <NumberButton
            key={count}
            count={count}
            label={t('milestones.age.atMonths', { count })}
            onPress={() => onPick(addMonths(birthDate, count))}
          />
        ))}
      </Row>
      <TextField
        label={t('milestones.age.field')}
        placeholder={t('milestones.age.placeholder')}
        autoCapitalize="none"
        returnKeyType="done"
        value={typed}
        problem={problems.age}
        hint={age.value && formatDate(age.value, 'full')}
        onChangeText={(text) => {
          setTyped(text);
          clear({ age: text });
        }}
        onSubmitEditing={submit}
        accessory={<IconButton icon="checkmark-circle" label={t('milestones.age.use')} onPress={submit} />}
      />
      <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
