import type { Entry } from '@/domain/entities';
import { DEFAULT_FEED_SETTING, feedDueAt, reminderIdOf, type FeedSetting } from '@/domain/reminders/feeds';
import { latestFeed } from '@/lib/care/queries';
import { createEntry, editEntry } from '@/lib/core/db/edits';
import { listEntries } from '@/lib/core/db/entries';
import type { Reader, Topic, Transaction } from '@/lib/core/db/store';
import { useBabies } from '@/lib/family/babies';
import { useNow } from '@/lib/kit/live/clock';
import { useStored } from '@/lib/kit/live/queries';

export const FEED_TOPICS: Topic[] = ['reminder', 'record', 'timer'];

export interface FeedReminder extends FeedSetting {
  /** Null while the reminder is off, or there is no feed to count from. */
  dueAt: number | null;
}

/** A phone receives only its own user's reminders. */
async function findSetting(db: Reader, babyId: string): Promise<Entry<'reminder'> | undefined> {
  return (await listEntries(db, 'reminder', { babyId, limit: 1 }))[0];
}

export async function readFeedReminder(db: Reader, babyId: string, now: number): Promise<FeedReminder> {
  const { enabled, intervalMin } = (await findSetting(db, babyId)) ?? DEFAULT_FEED_SETTING;
  const feed = enabled ? await latestFeed(db, babyId, now) : null;
  return { enabled, intervalMin, dueAt: feed && feedDueAt(feed.time, intervalMin) };
}

export function useFeedReminder(babyId: string): FeedReminder | undefined {
  // Read each minute too, since a feed that is dated ahead starts to count when its time comes.
  return useStored(FEED_TOPICS, ['feedReminder', babyId, useNow()], (db) =>
    readFeedReminder(db, babyId, Date.now()),
  );
}

export function useAnyFeedReminder(): boolean | undefined {
  const babyIds = useBabies().map(({ id }) => id);
  return useStored(['reminder'], ['anyFeedReminder', babyIds], async (db) => {
    const settings = await Promise.all(babyIds.map((babyId) => findSetting(db, babyId)));
    return settings.some((setting) => setting?.enabled);
  });
}

/** `change` is given the stored setting, so that quick taps on a stepper all count. */
export async function changeFeedSetting(
  tx: Transaction,
  babyId: string,
  change: (setting: FeedSetting) => Partial<FeedSetting>,
): Promise<void> {
  const stored = await findSetting(tx, babyId);
  if (stored) return editEntry(tx, 'reminder', stored, change(stored));
  const setting = { ...DEFAULT_FEED_SETTING, ...change(DEFAULT_FEED_SETTING) };
  await createEntry(tx, 'reminder', reminderIdOf(tx.userId, babyId), {
    ...setting,
    babyId,
    userId: tx.userId,
  });
}
