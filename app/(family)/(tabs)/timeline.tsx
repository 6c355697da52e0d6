import { useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FlatList } from 'react-native';
import { DayHeading } from '@/components/care/DayHeading';
import { EmptyTimeline } from '@/components/care/EmptyTimeline';
import { RecordRow } from '@/components/care/RecordRow';
import { TimelineControls } from '@/components/care/TimelineControls';
import { CalendarButton } from '@/components/kit/CalendarButton';
import { ListPage } from '@/components/kit/ListPage';
import { SyncBadge } from '@/components/sync-status/SyncBadge';
import { periodOfDays } from '@/domain/care/totals';
import { timelineRows, useTimelineView, viewTimeline, type TimelineRow } from '@/lib/care/timeline';
import { useBaby } from '@/lib/family/babies';
import { useToday } from '@/lib/kit/live/clock';
import { usePagedEntries } from '@/lib/kit/live/queries';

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
