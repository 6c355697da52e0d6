import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { plainText } from '@/domain/input/parsed';
import { parseTime } from '@/domain/input/time';
import { formatTime, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

const DIGIT = /\d/;
const HALF_DAY = /\s*([ap])\.?m?\.?$/i;

function masked(typed: string): string {
  const plain = plainText(typed);
  if (!/^(\d{3,4}|\d:\d{3})$/.test(plain)) return typed;
  const text = plain.replace(':', '');
  const hours = text.length === 3 ? [DIGIT] : [DIGIT, DIGIT];
  return formatWithMask({ text, mask: [...hours, ':', DIGIT, DIGIT] }).masked;
}

interface TimeFieldProps extends Pick<TextFieldProps, 'value' | 'onChangeText' | 'problem' | 'hint'> {
  label?: string;
}

/** `value` is text for `parseTime`. On a 12-hour phone its AM or PM shows as a button, since the keypad has no letters. */
export function TimeField({ label, value, onChangeText, ...field }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const halfIn = (text: string): string | undefined => HALF_DAY.exec(text)?.[1]?.toUpperCase().concat('M');
  const half = TWELVE_HOUR_CLOCK ? (halfIn(value) ?? 'AM') : undefined;
  const clock = half ? value.replace(/ ?[AP]M$/, '') : value;

  return (
    <TextField
      {...field}
      label={label ?? t('common.time')}
      value={clock}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={(typed) => {
        if (half)
          onChangeText(`${masked(typed.replace(/\s*([ap]\.?m?|m)\.?$/i, ''))} ${halfIn(typed) ?? half}`);
        else onChangeText(masked(typed));
      }}
      onBlur={() => {
        const { value: time } = parseTime(value);
        const tidy = time && formatTime(new Date(2000, 0, 1, time.hour, time.minute));
        if (tidy && tidy !== value) onChangeText(tidy);
      }}
      accessory={
        half && (
          <Button
            kind="plain"
            paddingHorizontal="snug"
            text={half}
            label={t('common.switchHalfDay', { half })}
            onPress={() => onChangeText(`${clock} ${half === 'AM' ? 'PM' : 'AM'}`)}
          />
        )
      }
    />
  );
}
