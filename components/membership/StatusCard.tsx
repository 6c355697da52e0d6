import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { LIMITS, FREE_LIMITS } from '@/domain/membership/limits';
import { OFFLINE_DAYS, type Standing } from '@/domain/membership/status';
import { useMembershipStatus } from '@/lib/membership/status';
import { formatDate } from '@/lib/text/format';
import { Icon } from '../Icon';
import { Card, Column, Row } from '../Stacks';
import { Overline, Text } from '../Text';

/** Where the user stands, and what membership adds. */
export function StatusCard({ standing }: { standing: Standing }): ReactElement {
  const { t } = useTranslation();
  const until = useMembershipStatus()?.memberUntil;
  const date = until ? formatDate(localDateOf(until)) : '';
  return (
    <Card>
      <Column gap="hair">
        <Text size="title" bold>
          {t(`membership.standing.${standing}`)}
        </Text>
        <Text color="quiet">{t(`membership.detail.${standing}`, { date, days: OFFLINE_DAYS })}</Text>
      </Column>
      <Overline marginTop="tight">{t('membership.includes')}</Overline>
      {LIMITS.map((limit) => (
        <Row key={limit} gap="snug">
          <Icon name="checkmark-circle-outline" />
          <Text>{t(`membership.benefit.${limit}`, { free: FREE_LIMITS[limit] })}</Text>
        </Row>
      ))}
    </Card>
  );
}
