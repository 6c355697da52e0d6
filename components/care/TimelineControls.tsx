import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import type { RecordType } from '@/domain/entities/record';
import { recordName } from '@/lib/care/describe';
import { ALL_TILES } from '@/lib/care/tiles';
import { useTimelineView, viewTimeline, type TimelineView } from '@/lib/care/timeline';
import { useEntry } from '@/lib/kit/live/queries';
import { formatDate } from '@/lib/kit/text/format';
import { SPACE } from '@/lib/kit/theme/tokens';
import { BabySwitcher } from '../family/BabySwitcher';
import { Button } from '../kit/Button';
import { Chip } from '../kit/Chips';
import { Column, Row } from '../kit/Stacks';
import { Text } from '../kit/Text';
import { ResultCard } from './ResultCard';

const FILTERS = ALL_TILES.flatMap((type): RecordType[] => (type === 'formula' ? [type, 'bottle'] : [type]));

/** One line of chips that scrolls sideways, out to the edges of its page or card. */
function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -SPACE.cozy }}
      contentContainerStyle={{ gap: SPACE.tight, paddingHorizontal: SPACE.cozy }}
    >
      {children}
    </ScrollView>
  );
}

function SavedResult({ id, babyId }: { id: string; babyId: string }): ReactElement | null {
  const record = useEntry('record', id);
  if (record?.babyId !== babyId) return null;
  return <ResultCard record={record} onClose={() => useTimelineView.setState({ savedId: undefined })} />;
}

const TypeFilter = memo(function TypeFilter({ type, lastDay }: TimelineView): ReactElement {
  const { t } = useTranslation();
  const nameOf = (option: RecordType): string =>
    option === 'bottle' ? t('home.otherBottles') : recordName(option);
  return (
    <Column role="radiogroup" aria-label={t('care.timeline.filter')}>
      <ChipStrip>
        {[undefined, ...FILTERS].map((option) => (
          <Chip
            key={option ?? 'all'}
            role="radio"
            label={option ? nameOf(option) : t('care.timeline.all')}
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
