import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EntityName } from '@/domain/entities';
import type { RecordPayload } from '@/domain/entities/record';
import type { KindCount } from '@/domain/imports/summary';
import { describeRecord, recordName } from '@/lib/care/describe';
import { useUnits } from '@/lib/kit/text/units';
import { describeEntry, formatInstant } from '@/lib/sync-status/describe';
import { RecordEmblem } from '../care/Pictogram';
import { Emblem, type IconName } from '../kit/Icon';
import { Section } from '../kit/Section';
import { Card, Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';

const ICONS: Partial<Record<EntityName, IconName>> = {
  baby: 'happy-outline',
  milestone: 'star-outline',
  diary: 'book-outline',
  memo: 'checkbox-outline',
  ledger: 'wallet-outline',
};

function KindRow({ count, latest }: KindCount): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const record = latest.entity === 'record' ? (latest.payload as RecordPayload) : undefined;
  const lines = record
    ? [describeRecord(record, units), formatInstant(record.time), record.note]
    : describeEntry(latest, units).split('\n').slice(0, 3);

  return (
    <Row accessible gap="snug" alignItems="flex-start">
      {record ? (
        <RecordEmblem type={record.type} />
      ) : (
        <Emblem name={ICONS[latest.entity] ?? 'time-outline'} />
      )}
      <Column flex={1}>
        <Row justifyContent="space-between" alignItems="flex-start" gap="tight">
          <Text bold>{record ? recordName(record.type) : t(`sync.entity.${latest.entity}`)}</Text>
          <Text bold flexShrink={0}>
            {t('imports.found.count', { count })}
          </Text>
        </Row>
        {lines.filter(Boolean).map((line, index) => (
          <Text key={index} size="small" color={index === 0 ? 'ink' : 'quiet'} numberOfLines={2}>
            {line}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

/** How many of each kind there are, and how the latest will read. */
export function KindList({ kinds }: { kinds: KindCount[] }): ReactElement | null {
  const { t } = useTranslation();
  if (kinds.length === 0) return null;
  return (
    <Section title={t('imports.found.kinds')}>
      <Card gap="cozy">
        {kinds.map((counted) => (
          <KindRow key={counted.kind} {...counted} />
        ))}
      </Card>
    </Section>
  );
}
