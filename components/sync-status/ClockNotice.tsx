import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClockDifference } from '@/lib/sync-status/summary';
import { Icon } from '../kit/Icon';
import { Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

/** Shows only while this phone's clock and the server's differ by more than a few minutes. */
export function ClockNotice(): ReactElement | null {
  const { t } = useTranslation();
  const difference = useClockDifference();
  if (!difference) return null;
  return (
    <Row backgroundColor="warmWash" borderRadius="field" padding="snug" gap="snug">
      <Icon name="time-outline" color="warm" />
      <Text size="small" flex={1}>
        {t(`sync.clock.${difference.direction}`, { length: difference.length })}
      </Text>
    </Row>
  );
}
