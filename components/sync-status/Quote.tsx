import type { ReactElement } from 'react';
import { Column } from '../kit/Stacks';
import { Text } from '../kit/Text';

/** What somebody typed, ready to copy. */
export function Quote({ text }: { text: string }): ReactElement | null {
  if (text === '') return null;
  return (
    <Column backgroundColor="ground" borderRadius="small" padding="snug">
      <Text userSelect="text">{text}</Text>
    </Column>
  );
}
