import type { ReactElement } from 'react';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { formatAgeToday } from '@/lib/kit/text/format';
import { Logo } from '../kit/Logo';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

export function HomeHeading(): ReactElement {
  const { name, birthDate } = useBaby();
  const today = useToday();
  return (
    <Row gap="snug">
      <Logo />
      <Column flex={1}>
        <Text role="heading" aria-level={1} size="title" bold numberOfLines={1}>
          {name}
        </Text>
        <Text size="small" color="quiet">
          {formatAgeToday(birthDate, today)}
        </Text>
      </Column>
    </Row>
  );
}
