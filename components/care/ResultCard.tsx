import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { localDateOf } from '@/domain/calendar';
import { readingOf, type Reading } from '@/domain/care/comparison';
import { describeDifference, describeReading, describeShare, recordName } from '@/lib/care/describe';
import { earlierRecords } from '@/lib/care/earlier';
import type { CareRecord } from '@/lib/care/queries';
import { useStored } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { useUnits } from '@/lib/kit/text/units';
import { IconButton } from '../kit/Button';
import { Card, Column, Row } from '../kit/Stacks';
import { Overline, Text } from '../kit/Text';
import { FeverLine } from './FeverLine';
import { Figure } from './Figure';

interface ComparisonProps {
  label: string;
  reading: Reading;
  earlier: CareRecord | null;
  /** Shown when there is nothing to compare with. */
  otherwise?: string;
  describe?: typeof describeDifference;
}

function Comparison({
  label,
  reading,
  earlier,
  otherwise,
  describe = describeDifference,
}: ComparisonProps): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const before = earlier && readingOf(earlier);
  return (
    <Column role="group" aria-label={label} paddingTop="snug" borderTopWidth={1} borderColor="rule">
      <Row justifyContent="space-between" flexWrap="wrap" columnGap="snug">
        <Text color="quiet">{label}</Text>
        <Text bold>{before ? describe(reading, before, units) : otherwise}</Text>
      </Row>
      {before && (
        <Text size="small" color="quiet">
          {t('care.result.was', {
            amount: describeReading(before, units),
            date: formatDate(localDateOf(earlier.time), 'short'),
          })}
        </Text>
      )}
    </Column>
  );
}

interface ResultCardProps {
  record: CareRecord;
  onClose?(): void;
}

function Result({ record, reading, onClose }: ResultCardProps & { reading: Reading }): ReactElement {
  const { t } = useTranslation();
  const units = useUnits();
  const earlier = useStored(['record', 'baby'], ['earlier', record.id, record.time], (db) =>
    earlierRecords(db, record),
  );
  return (
    <Card>
      <Row alignItems="flex-start">
        <Column flex={1}>
          <Overline>
            {record.type === 'jaundice' ? t('care.result.average') : recordName(record.type)}
          </Overline>
          <Figure text={describeReading(reading, units)} />
        </Column>
        {onClose && (
          <IconButton icon="close" color="quiet" label={t('care.result.close')} onPress={onClose} />
        )}
      </Row>
      {earlier && (
        <Comparison
          label={t('care.result.previous')}
          reading={reading}
          earlier={earlier.previous}
          otherwise={t('care.result.first')}
        />
      )}
      {earlier?.birth && (
        <Comparison
          label={t('care.result.birth')}
          reading={reading}
          earlier={earlier.birth}
          describe={describeShare}
        />
      )}
      {earlier && reading.monthly && (
        <Comparison
          label={t('care.result.previousMonth')}
          reading={reading}
          earlier={earlier.previousMonth}
          otherwise={t('care.result.none')}
        />
      )}
    </Card>
  );
}

/** A reading beside the earlier ones, or the line on a young baby's fever. Other types of record have no card. */
export function ResultCard(props: ResultCardProps): ReactElement | null {
  if (props.record.type === 'temp') return <FeverLine reading={props.record} />;
  const reading = readingOf(props.record);
  return reading && <Result key={props.record.id} {...props} reading={reading} />;
}
