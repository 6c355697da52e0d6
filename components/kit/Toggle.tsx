import type { ReactElement } from 'react';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange(value: boolean): void;
}

/** A switch whose whole row is the target. */
export function Toggle({ label, hint, value, onChange }: ToggleProps): ReactElement {
  return (
    <Tappable
      role="switch"
      label={label}
      checked={value}
      onPress={() => onChange(!value)}
      flexDirection="row"
      alignItems="center"
      gap="snug"
    >
      <Column flex={1}>
        <Text bold>{label}</Text>
        {hint && (
          <Text size="small" color="quiet">
            {hint}
          </Text>
        )}
      </Column>
      <Row
        width="target"
        padding="hair"
        borderWidth={2}
        borderRadius="pill"
        borderColor={value ? 'accent' : 'outline'}
        backgroundColor={value ? 'accent' : 'card'}
        justifyContent={value ? 'flex-end' : 'flex-start'}
      >
        <Column
          width="icon"
          height="icon"
          borderRadius="pill"
          backgroundColor={value ? 'onAccent' : 'outline'}
        />
      </Row>
    </Tappable>
  );
}
