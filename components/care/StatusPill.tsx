import type { ReactElement } from 'react';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

export function StatusPill({ text, waiting }: { text: string; waiting?: boolean }): ReactElement {
  const tone = waiting ? 'warm' : 'accent';
  return (
    <Row
      gap="tight"
      paddingHorizontal="snug"
      paddingVertical="hair"
      borderRadius="pill"
      backgroundColor={`${tone}Wash`}
    >
      <Column width="dot" height="dot" borderRadius="pill" backgroundColor={tone} />
      <Text size="small" bold color={tone}>
        {text}
      </Text>
    </Row>
  );
}
