import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { LIMITS, FREE_LIMITS } from '@/domain/membership/limits';
import { OFFLINE_DAYS, type MembershipState } from '@/domain/membership/status';
import { formatDate } from '@/lib/kit/text/format';
import { useMembershipStatus } from '@/lib/membership/status';
import { Icon } from '../kit/Icon';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

/** Where the user stands, and what membership adds. */
export function StatusCard({ state }: { state: MembershipState }): ReactElement {
  const { t } = useTranslation();
  const until = useMembershipStatus()?.memberUntil;
  const date = until ? formatDate(localDateOf(until)) : '';
  return (
    <Card>
      <Column gap="hair">
        <Text size="title" bold>
          {t(`membership.state.${state}`)}
        </Text>
        <Text color="quiet">{t(`membership.detail.${state}`, { date, days: OFFLINE_DAYS })}</Text>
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
