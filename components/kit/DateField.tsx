import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import type { CalendarDate } from '@/domain/calendar';
import { parseDate } from '@/domain/input/date';
import { plainText } from '@/domain/input/parsed';
import { formatDate } from '@/lib/kit/text/format';
import { CalendarButton } from './CalendarButton';
import { TextField, type TextFieldProps } from './TextField';

const DIGIT = /\d/;
const DATE_MASK = [DIGIT, DIGIT, DIGIT, DIGIT, '-', DIGIT, DIGIT, '-', DIGIT, DIGIT];

const YEAR_FIRST_DIGITS = /^(?:19|20)\d\d(?:[01]\d{0,3}|-\d{3,4})$/;

/** Only digits that start with a year and a month are masked. Anything else stays as typed, to be read or refused whole. */
function masked(typed: string, previous: string): string {
  const text = plainText(typed);
  if (YEAR_FIRST_DIGITS.test(text)) return formatWithMask({ text, mask: DATE_MASK }).masked;
  // A single keystroke is left alone: 2024-03-1 may be on its way to 2024-03-15.
  const isKeystroke = Math.abs(typed.length - previous.length) === 1;
  return isKeystroke ? typed : (parseDate(typed).value ?? typed);
}

interface DateFieldProps extends Pick<TextFieldProps, 'value' | 'onChangeText' | 'problem'> {
  label?: string;
  /** The last day that the calendar offers. */
  latest?: CalendarDate;
  /** Words for a valid date, shown under the field. */
  describe?(date: CalendarDate): string;
  /** For a field that takes more than dates, such as an age. */
  read?(typed: string): CalendarDate | undefined;
}

export function DateField({
  label,
  latest,
  describe,
  read = (typed) => parseDate(typed).value,
  value,
  onChangeText,
  problem,
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const date = read(value);
  return (
    <TextField
      label={label ?? t('common.date')}
      value={value}
      problem={problem}
      hint={date && (describe?.(date) ?? formatDate(date, 'full'))}
      placeholder={t('common.datePattern')}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(typed) => onChangeText(masked(typed, value))}
      nameOffer={formatDate}
      onBlur={() => {
        if (date && date !== value) onChangeText(date);
      }}
      accessory={<CalendarButton value={date} latest={latest} onPick={onChangeText} />}
    />
  );
}
