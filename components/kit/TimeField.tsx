import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWithMask } from 'react-native-mask-input';
import { plainText } from '@/domain/input/parsed';
import { parseTime } from '@/domain/input/time';
import { formatTime, TWELVE_HOUR_CLOCK } from '@/lib/kit/text/format';
import { Button } from './Button';
import { TextField, type TextFieldProps } from './TextField';

const DIGIT = /\d/;
const HALF_DAY = /\s*([ap])\.?m?\.?$/i;
/** Hour 0, or 13 and up, which say their half of the day themselves. */
const ONLY_ON_24_HOURS = /^(?:00?|1[3-9]|2\d)(?!\d)/;

const halfIn = (text: string): string | undefined => HALF_DAY.exec(text)?.[1]?.toUpperCase().concat('M');

/** The time as this phone's clock writes it, or the text itself where it is none. */
function tidied(text: string): string {
  const { value: time } = parseTime(text);
  return time ? formatTime(new Date(2000, 0, 1, time.hour, time.minute)) : text;
}

function masked(typed: string): string {
  const plain = plainText(typed);
  if (!/^(\d{3,4}|\d:\d{3})$/.test(plain)) return typed;
  const text = plain.replace(':', '');
  const hours = text.length === 3 ? [DIGIT] : [DIGIT, DIGIT];
  return formatWithMask({ text, mask: [...hours, ':', DIGIT, DIGIT] }).masked;
}

interface TimeFieldProps extends Pick<TextFieldProps, 'value' | 'problem' | 'hint' | 'onFocus' | 'onBlur'> {
  label?: string;
  /** `halfUnsaid`: the user has typed only digits, and any AM or PM in the text was there before. */
  onChangeText(text: string, halfUnsaid?: boolean): void;
}

/** `value` is text for `parseTime`. On a 12-hour phone its AM or PM shows as a button, since the keypad has no letters. */
export function TimeField({ label, value, onChangeText, ...field }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  // Typing 130 passes through 13, which must not cost the half of the day that was showing.
  const [keptHalf, keepHalf] = useState('AM');
  const chosenHalf = halfIn(value) ?? keptHalf;
  const half = TWELVE_HOUR_CLOCK ? (value.includes(':') && halfIn(tidied(value))) || chosenHalf : undefined;
  const clock = half ? value.replace(/ ?[AP]M$/, '') : value;

  function typeOnTwelveHours(typed: string): void {
    const text = masked(typed.replace(/\s*([ap]\.?m?|m)\.?$/i, ''));
    keepHalf(chosenHalf);
    const saysItself = text !== clock && ONLY_ON_24_HOURS.test(plainText(text));
    const typedHalf = halfIn(typed) ?? (saysItself ? undefined : chosenHalf);
    onChangeText(typedHalf ? `${text} ${typedHalf}` : text, !halfIn(typed));
  }

  return (
    <TextField
      {...field}
      label={label ?? t('common.time')}
      value={clock}
      inputMode="numeric"
      selectTextOnFocus
      onChangeText={half ? typeOnTwelveHours : (typed) => onChangeText(masked(typed))}
      nameOffer={tidied}
      onOffer={(offer) => onChangeText(tidied(offer))}
      onBlur={(event) => {
        if (tidied(value) !== value) onChangeText(tidied(value), halfIn(tidied(value)) === halfIn(value));
        field.onBlur?.(event);
      }}
      accessory={
        half && (
          <Button
            kind="plain"
            paddingHorizontal="snug"
            text={half}
            label={t('common.switchHalfDay', { half })}
            onPress={() =>
              onChangeText(`${tidied(value).replace(HALF_DAY, '')} ${half === 'AM' ? 'PM' : 'AM'}`)
            }
          />
        )
      }
    />
  );
}
