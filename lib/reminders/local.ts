import { latestFeed } from '@/lib/care/queries';
import { findEntry } from '@/lib/core/db/entries';
import type { Store } from '@/lib/core/db/store';
import { dismissNotification, readPermission, type Permission } from '@/lib/core/device/notifications';
import { formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import type { PendingNotifications } from './pending';

/** Delivers feeding reminders. A baby has one at most, so scheduling replaces the one before. */
export interface Reminders {
  schedule(babyId: string, fireAt: Date): Promise<void>;
  cancel(babyId: string): Promise<void>;
  permission(): Promise<Permission>;
}

export const feedNotificationId = (babyId: string): string => `feed:${babyId}`;

/** Reminders as notifications that this phone schedules for itself. */
export function localReminders(store: Store, pending: PendingNotifications): Reminders {
  return {
    async schedule(babyId, fireAt) {
      const id = feedNotificationId(babyId);
      const [baby, feed] = await store.read((db) =>
        Promise.all([findEntry(db, 'baby', babyId), latestFeed(db, babyId, Date.now())]),
      );
      if (!baby || !feed) return pending.remove(id);
      const moved = pending.timeOf(id) !== fireAt.getTime();
      await pending.put({
        id,
        channel: 'feeds',
        fireAt: fireAt.getTime(),
        title: t('reminders.notification.feedTitle', { name: baby.name }),
        // A suspended app cannot hear of another caregiver's feed, so the reminder says what it counted from.
        body: t('reminders.notification.feedBody', { time: formatTime(feed.time) }),
        destination: { path: '/', babyId },
      });
      // The one still showing has been answered by a feed.
      if (moved && fireAt.getTime() > Date.now()) await dismissNotification(id);
    },
    cancel: (babyId) => pending.remove(feedNotificationId(babyId)),
    permission: readPermission,
  };
}
