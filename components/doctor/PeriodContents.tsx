import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordName } from '@/lib/care/describe';
import { formatDays, type Days } from '@/lib/doctor/period';
import type { TypeCount } from '@/lib/doctor/queries';
import { EmptyState } from '../kit/EmptyState';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';

/** What an export of these days would hold. */
export function PeriodContents({ days, counts }: { days: Days; counts: TypeCount[] }): ReactElement {
  const { t } = useTranslation();
  if (counts.length === 0) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('doctor.empty.title')}
        body={t('doctor.empty.body')}
        action={{ label: t('doctor.empty.action'), onPress: () => router.dismissTo('/') }}
      />
    );
  }
  return (
    <Column gap="tight">
      <Overline>{t('doctor.contents')}</Overline>
      <Card gap="tight">
        <Text bold>{formatDays(days)}</Text>
        {counts.map(({ type, count }) => (
          <Row key={type} accessible justifyContent="space-between" gap="snug">
            <Text color="quiet">{recordName(type)}</Text>
            <Text flexShrink={0}>{t('doctor.count', { count })}</Text>
          </Row>
        ))}
      </Card>
    </Column>
  );
}
