import type { ReactElement } from 'react';
import { Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text, type TextProps } from './Text';

interface SegmentsProps<Value> extends Pick<TextProps, 'size'> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
  /** For a card's own switch, which must not outshine the screen's. */
  quiet?: boolean;
}

const FILLED = { backgroundColor: 'accent' } as const;
const OUTLINED = { backgroundColor: 'card', borderWidth: 1.5, borderColor: 'accent' } as const;

/** Switches between a few views of one thing. */
export function Segments<Value>({
  options,
  value,
  onChange,
  size,
  quiet,
}: SegmentsProps<Value>): ReactElement {
  const chosen = quiet ? OUTLINED : FILLED;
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
          minHeight={quiet ? 'compact' : 'target'}
          {...(option.value === value && chosen)}
        >
          <Text bold size={size} color={option.value === value && !quiet ? 'onAccent' : 'accent'}>
            {option.label}
          </Text>
        </Tappable>
      ))}
    </Row>
  );
}
