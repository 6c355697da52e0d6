import type { ReactElement } from 'react';
import { formatBornOrDue, formatCorrectedAge } from '@/lib/family/ages';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { formatAgeToday } from '@/lib/kit/text/format';
import { Portrait } from '../birth/Portrait';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

export function HomeHeading(): ReactElement {
  const baby = useBaby();
  const today = useToday();
  const corrected = formatCorrectedAge(baby, today);
  return (
    <Row gap="snug">
      <Portrait baby={baby} />
      <Column flex={1}>
        <Text role="heading" aria-level={1} size="title" bold numberOfLines={1}>
          {baby.name}
        </Text>
        <Text size="small" color="quiet">
          {baby.born ? formatAgeToday(baby.birthDate, today) : formatBornOrDue(baby)}
        </Text>
        {corrected && (
          <Text size="small" color="quiet">
            {corrected}
          </Text>
        )}
      </Column>
    </Row>
  );
}
