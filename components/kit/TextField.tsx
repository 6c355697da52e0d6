import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps } from 'react-native';
import { characterCount } from '@/domain/input/text';
import { SELECT_ON_FOCUS } from '@/lib/core/device/selection';
import { useLook } from '@/lib/kit/theme/look';
import { FACES, SIZE, SPACE, TYPE } from '@/lib/kit/theme/tokens';
import { Button } from './Button';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Row } from './Stacks';
import { Text } from './Text';

// No maxLength: it would cut a paste short without a word.
export interface TextFieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  value: string;
  onChangeText(text: string): void;
  /** Shows a live count of characters out of this many. */
  countUpTo?: number;
  unit?: string;
  /** A control inside the field's right edge. */
  accessory?: ReactNode;
  /** A problem's offers are buttons, which by default show their text and put it in the field. */
  nameOffer?(offer: string): string;
  onOffer?(offer: string): void;
}

function Counter({ text, max }: { text: string; max: number }): ReactElement {
  const { t } = useTranslation();
  const used = characterCount(text);
  return (
    <Text size="small" bold={used > max} color={used > max ? 'alert' : 'quiet'}>
      {t('common.counter', { used, max })}
    </Text>
  );
}

export function TextField({
  label,
  problem,
  hint,
  aside,
  countUpTo,
  unit,
  accessory,
  nameOffer = String,
  onOffer,
  selectTextOnFocus,
  ...given
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dark, textScale, mostSystemScale } = useLook();
  const selecting = selectTextOnFocus ? SELECT_ON_FOCUS : {};
  const input = { ...selecting, ...given };
  const [focused, setFocused] = useState(false);
  const counter = countUpTo === undefined ? aside : <Counter text={input.value} max={countUpTo} />;
  const edge = problem ? 'alert' : focused ? 'accent' : 'outline';
  const offers = problem?.offers?.map((offer) => (
    <Button
      key={offer}
      kind="soft"
      label={t('common.useOffer', { offer: nameOffer(offer) })}
      onPress={() => (onOffer ?? input.onChangeText)(offer)}
    />
  ));

  return (
    <FieldFrame label={label} problem={problem} hint={hint} aside={counter} remedies={offers}>
      <Row
        backgroundColor="card"
        borderRadius="field"
        borderWidth={1.5}
        borderColor={edge}
        boxShadow={focused ? `0 0 0 1px ${edge}` : undefined}
      >
        <TextInput
          aria-label={label}
          aria-invalid={problem !== undefined}
          placeholderTextColor={colors.quiet}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={mostSystemScale}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            selecting.onFocus?.(event);
            given.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: input.multiline ? SIZE.target * 2 : SIZE.target,
            paddingLeft: SPACE.cozy,
            paddingRight: unit || accessory ? 0 : SPACE.cozy,
            paddingVertical: SPACE.snug,
            color: colors.ink,
            fontFamily: FACES.regular,
            fontSize: TYPE[input.multiline ? 'body' : 'lead'][0] * textScale,
            textAlignVertical: input.multiline ? 'top' : 'center',
            outlineStyle: 'solid',
            outlineWidth: 0,
          }}
        />
        {unit && (
          <Text color="quiet" flexShrink={0} paddingLeft="tight" paddingRight="snug">
            {unit}
          </Text>
        )}
        {accessory}
      </Row>
    </FieldFrame>
  );
}
