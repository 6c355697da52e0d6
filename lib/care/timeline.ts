import { create } from 'zustand';
import { localDateOf, type CalendarDate } from '@/domain/calendar';
import type { RecordType } from '@/domain/entities/record';
import type { CareRecord } from './queries';

export interface TimelineView {
  /** Without one, all types show. */
  type?: RecordType;
  /** The newest day to show; without one, the list starts from now. */
  lastDay?: CalendarDate;
  /** The record that was just saved, for its result card. */
  savedId?: string;
}

export const useTimelineView = create<TimelineView>(() => ({}));

export function viewTimeline(view: TimelineView): void {
  useTimelineView.setState(view, true);
}

/** Set once a record's form has opened. The Timeline is then drawn behind it, so that the first Save need not wait for that. */
export const useIsTimelineNeeded = create(() => false);

export type TimelineRow = { id: string; day: CalendarDate } | { id: string; record: CareRecord };

/** The records, with a heading before each day's first. */
export function timelineRows(records: CareRecord[]): TimelineRow[] {
  return records.flatMap((record, index): TimelineRow[] => {
    const day = localDateOf(record.time);
    const above = records[index - 1];
    const row = { id: record.id, record };
    return above && localDateOf(above.time) === day ? [row] : [{ id: day, day }, row];
  });
}
