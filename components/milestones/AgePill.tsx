import type { ReactElement } from 'react';
import { Column } from '../Stacks';
import { Text } from '../Text';

export function AgePill({ age, tone }: { age: string; tone: 'accent' | 'warm' }): ReactElement {
  return (
    <Column
      flexShrink={1}
      paddingHorizontal="snug"
      paddingVertical="hair"
      borderRadius="small"
      backgroundColor={`${tone}Wash`}
    >
      <Text size="small" bold color={tone}>
        {age}
      </Text>
    </Column>
  );
}
