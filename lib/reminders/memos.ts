import { LONGEST_DELAY_MS, MOST_PENDING } from '@/domain/reminders/limit';
import type { Reader } from '../db/store';
import { listDueMemos } from '../memos/memos';
import { formatTime } from '../text/format';
import { t } from '../text/i18n';
import type { PlannedNotification } from './notification';

/** One for each open memo that is still to come, or has only just passed. */
export async function planMemos(db: Reader, now: number): Promise<PlannedNotification[]> {
  const passed = await listDueMemos(db, MOST_PENDING, now - LONGEST_DELAY_MS, now);
  const coming = await listDueMemos(db, MOST_PENDING, now);
  return [...passed, ...coming].map(({ id, text, dueAt }) => ({
    id: `memo:${id}`,
    channel: 'memos',
    fireAt: Date.parse(dueAt),
    title: text,
    body: t('reminders.notification.memoBody', { time: formatTime(dueAt) }),
    destination: { path: '/memos' },
  }));
}
