import type { ReactElement, ReactNode } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
  /** Drawn before the word, such as a swatch. */
  leading?: ReactNode;
}

export function Chip({ label, onPress, role = 'button', checked, leading }: ChipProps): ReactElement {
  return (
    <Tappable
      springs
      label={label}
      role={role}
      checked={role === 'button' ? undefined : Boolean(checked)}
      onPress={onPress}
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="tight"
      maxWidth="100%"
      paddingHorizontal="cozy"
      borderRadius="pill"
      borderWidth={1.5}
      borderColor={checked ? 'accent' : 'outline'}
      backgroundColor={checked ? 'accent' : 'card'}
    >
      {checked && <Icon name="checkmark" color="onAccent" />}
      {leading}
      <Text bold color={checked ? 'onAccent' : 'ink'}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface ChipOption<Value> {
  value: Value;
  label: string;
  leading?: ReactNode;
}

interface ChipGroupProps<Value> extends FieldFrameProps {
  options: ChipOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
}

/** One choice among a few. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  ...frame
}: ChipGroupProps<Value>): ReactElement {
  return (
    <FieldFrame {...frame}>
      <Row role="radiogroup" aria-label={frame.label} flexWrap="wrap" gap="tight">
        {options.map((option) => (
          <Chip
            key={option.label}
            role="radio"
            label={option.label}
            leading={option.leading}
            checked={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
