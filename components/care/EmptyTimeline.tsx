import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { openRecordForm } from '@/lib/care/actions';
import { recordName } from '@/lib/care/describe';
import { ALL_TILES } from '@/lib/care/tiles';
import { useTimelineView } from '@/lib/care/timeline';
import { useBaby } from '@/lib/family/babies';
import { NotBornYet } from '../birth/WithBirth';
import { EmptyState } from '../kit/EmptyState';
import { RecordGrid } from './RecordGrid';

/** Its button leads to the filtered type's form, or offers all the types. */
export function EmptyTimeline(): ReactElement {
  const { t } = useTranslation();
  const { type, lastDay } = useTimelineView();
  const [choosing, setChoosing] = useState(false);
  const baby = useBaby();
  if (!baby.born) return <NotBornYet baby={baby} />;
  if (choosing && !type)
    return <RecordGrid label={t('home.tiles.add')} types={ALL_TILES} onPick={openRecordForm} />;

  const nothing = type
    ? t('care.timeline.emptyOfType', { name: recordName(type) })
    : t('care.timeline.empty');
  return (
    <EmptyState
      icon="list-outline"
      title={lastDay ? t('care.timeline.emptyUpTo') : nothing}
      body={t(type ? 'care.timeline.emptyOfTypeBody' : 'care.timeline.emptyBody')}
      action={{
        label: t('home.tiles.add'),
        onPress: () => (type ? openRecordForm(type) : setChoosing(true)),
      }}
    />
  );
}
