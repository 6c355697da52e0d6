import type { ReactElement } from 'react';
import { Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text, type TextProps } from './Text';

interface SegmentsProps<Value> extends Pick<TextProps, 'size'> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches between a few views of one thing. */
export function Segments<Value>({ options, value, onChange, size }: SegmentsProps<Value>): ReactElement {
  return (
    <Row role="tablist" flexWrap="wrap" backgroundColor="accentWash" borderRadius="card">
      {options.map((option) => (
        <Tappable
          key={option.label}
          role="tab"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
          flexGrow={1}
          alignItems="center"
          justifyContent="center"
          paddingHorizontal={size === 'small' ? 'tight' : 'snug'}
          borderRadius="card"
          backgroundColor={option.value === value ? 'accent' : undefined}
        >
          <Text bold size={size} color={option.value === value ? 'onAccent' : 'accent'}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
