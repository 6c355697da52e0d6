import type { ReactElement } from 'react';
import { IconButton } from '../kit/Button';
import { FieldFrame } from '../kit/FieldFrame';
import { Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

interface StepperProps {
  label: string;
  value: string;
  less: { label: string; disabled: boolean };
  more: { label: string; disabled: boolean };
  onStep(direction: 1 | -1): void;
}

/** A value in large type, between the two buttons that change it. */
export function Stepper({ label, value, less, more, onStep }: StepperProps): ReactElement {
  return (
    <FieldFrame label={label}>
      <Row role="group" aria-label={label} gap="tight">
        <IconButton icon="remove" backgroundColor="accentWash" {...less} onPress={() => onStep(-1)} />
        <Text flex={1} size="title" bold textAlign="center" aria-live="polite">
          {value}
        </Text>
        <IconButton icon="add" backgroundColor="accentWash" {...more} onPress={() => onStep(1)} />
      </Row>
    </FieldFrame>
  );
}
