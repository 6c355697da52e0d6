import { MOST_PENDING } from '@/domain/reminders/limit';
import type { Reader } from '../db/store';
import { listDueMemos } from '../memos/memos';
import { formatTime } from '../text/format';
import { t } from '../text/i18n';
import type { PlannedNotification } from './notification';

/** One for each open memo that is due at `from` or later. */
export async function planMemos(db: Reader, from: number): Promise<PlannedNotification[]> {
  return (await listDueMemos(db, from, MOST_PENDING)).map(({ id, text, dueAt }) => ({
    id: `memo:${id}`,
    channel: 'memos',
    fireAt: Date.parse(dueAt),
    title: text,
    body: t('reminders.notification.memoBody', { time: formatTime(dueAt) }),
    destination: { path: '/memos' },
  }));
}
