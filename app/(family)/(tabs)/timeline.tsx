import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { CalendarButton } from '@/components/CalendarButton';
import { ListPage } from '@/components/ListPage';
import { DayHeading } from '@/components/records/DayHeading';
import { EmptyTimeline } from '@/components/records/EmptyTimeline';
import { RecordRow } from '@/components/records/RecordRow';
import { TimelineControls } from '@/components/records/TimelineControls';
import { SyncBadge } from '@/components/SyncBadge';
import { periodOfDays } from '@/domain/records/totals';
import { useBaby } from '@/lib/babies';
import { useToday } from '@/lib/clock';
import { usePagedEntries } from '@/lib/queries';
import { timelineRows, useTimelineView, viewTimeline, type TimelineRow } from '@/lib/records/timeline';

export default function Timeline(): ReactElement {
  const { t } = useTranslation();
  const { id: babyId } = useBaby();
  const today = useToday();
  const view = useTimelineView();
  const { type, lastDay } = view;
  const { items, loadMore } = usePagedEntries('record', {
    babyId,
    kind: type,
    before: lastDay && periodOfDays(lastDay).before,
  });
  const rows = useMemo(() => items && timelineRows(items), [items]);
  const list = useRef<FlatList<TimelineRow>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [view, babyId]);

  return (
    <ListPage
      inTabs
      title={t('common.tabs.timeline')}
      actions={
        <>
          <CalendarButton
            label={t('care.timeline.jump')}
            value={lastDay}
            latest={today}
            onPick={(day) => viewTimeline({ type, lastDay: day < today ? day : undefined })}
          />
          <SyncBadge />
        </>
      }
      listRef={list}
      items={rows}
      loadMore={loadMore}
      top={<TimelineControls babyId={babyId} />}
      empty={<EmptyTimeline />}
      renderItem={(row) =>
        'day' in row ? <DayHeading babyId={babyId} day={row.day} /> : <RecordRow record={row.record} />
      }
    />
  );
}
