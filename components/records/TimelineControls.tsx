import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RECORD_TYPES } from '@/domain/entities/record';
import { useEntry } from '@/lib/queries';
import { recordName } from '@/lib/records/describe';
import { useTimelineView, viewTimeline, type TimelineView } from '@/lib/records/timeline';
import { formatDate } from '@/lib/text/format';
import { BabySwitcher } from '../BabySwitcher';
import { Button } from '../Button';
import { Chip } from '../Chips';
import { Column, Row } from '../Stacks';
import { Text } from '../Text';
import { ChipStrip } from './ChipStrip';
import { ResultCard } from './ResultCard';

function SavedResult({ id, babyId }: { id: string; babyId: string }): ReactElement | null {
  const record = useEntry('record', id);
  if (record?.babyId !== babyId) return null;
  return <ResultCard record={record} onClose={() => useTimelineView.setState({ savedId: undefined })} />;
}

const TypeFilter = memo(function TypeFilter({ type, lastDay }: TimelineView): ReactElement {
  const { t } = useTranslation();
  return (
    <Column role="radiogroup" aria-label={t('care.timeline.filter')}>
      <ChipStrip>
        {[undefined, ...RECORD_TYPES].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? recordName(option) : t('care.timeline.all')}
            checked={option === type}
            onPress={() => viewTimeline({ type: option, lastDay })}
          />
        ))}
      </ChipStrip>
    </Column>
  );
});

/** What stands above the Timeline's list. */
export function TimelineControls({ babyId }: { babyId: string }): ReactElement {
  const { t } = useTranslation();
  const { type, lastDay, savedId } = useTimelineView();
  return (
    <Column gap="snug">
      <BabySwitcher />
      {savedId && <SavedResult key={savedId} id={savedId} babyId={babyId} />}
      <TypeFilter type={type} lastDay={lastDay} />
      {lastDay && (
        <Row backgroundColor="accentWash" borderRadius="field" paddingLeft="cozy">
          <Text size="small" flex={1} paddingVertical="tight">
            {t('care.timeline.upTo', { date: formatDate(lastDay, 'short') })}
          </Text>
          <Button
            kind="plain"
            label={t('care.timeline.backToToday')}
            onPress={() => viewTimeline({ type })}
          />
        </Row>
      )}
    </Column>
  );
}
