import { Mutex } from 'async-mutex';
import { localDateOf } from '@/domain/calendar';
import { justPassed, MOST_PENDING, soonest, LONGEST_DELAY_MS } from '@/domain/reminders/limit';
import type { Reader, Store } from '@/lib/core/db/store';
import {
  clearNotifications,
  dismissNotification,
  prepareNotifications,
  SHOWS_WITHOUT_PERMISSION,
  type NotificationSetup,
  type PlannedNotification,
} from '@/lib/core/device/notifications';
import { listBabies } from '@/lib/family/removal';
import { showSnackbar } from '@/lib/kit/feedback/snackbar';
import { formatTime } from '@/lib/kit/text/format';
import { t } from '@/lib/kit/text/i18n';
import { listDueMemos } from '@/lib/memos/memos';
import { daySetting, planDays } from './days';
import { planDoses } from './doses';
import { readFeedReminder } from './feeds';
import { feedNotificationId, localReminders } from './local';
import { PendingNotifications } from './pending';
import { usePermission } from './permission';

/** One for each open memo that is still to come, or has only just passed. */
async function planMemos(db: Reader, now: number): Promise<PlannedNotification[]> {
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

interface Plan {
  /** Each baby's feeding reminder, or null where there is none. */
  feeds: { babyId: string; dueAt: number | null }[];
  others: PlannedNotification[];
  /** The ids of those to take away if they still show. */
  answered: string[];
}

const NOTIFICATION_SETUP: NotificationSetup = {
  channels: {
    feeds: { name: t('reminders.channels.feeds'), urgent: true, wakes: true },
    doses: { name: t('reminders.channels.doses'), urgent: true, wakes: true },
    days: { name: t('reminders.channels.days'), urgent: false },
    memos: { name: t('reminders.channels.memos'), urgent: true },
  },
  showInApp: (message, run) =>
    showSnackbar({ message, action: { label: t('reminders.notification.open'), run } }),
};

const NOTHING: Plan = { feeds: [], others: [], answered: [] };

/** Makes the phone's notifications match the database. The phone has one set of them, so its work takes turns. */
class Scheduler {
  private store?: Store;
  private pending?: PendingNotifications;
  /** Wording the days is the costly part of a pass, and logging a feed does not change them. */
  private days?: { key: string; planned: PlannedNotification[] };
  private dismissed: string[] = [];
  private readonly turns = new Mutex();

  /** Without a store, passes do nothing. */
  follow(store: Store | undefined): void {
    this.store = store;
    this.forgetDays();
  }

  forgetDays(): void {
    this.days = undefined;
  }

  /** Changes only what differs, or with `everything` sets each notification again. */
  update({ everything = false } = {}): Promise<void> {
    return this.turns.runExclusive(async () => {
      if (everything) this.forget();
      if (this.store) await this.pass(this.store);
    });
  }

  clear(): Promise<void> {
    return this.turns.runExclusive(() => {
      this.forget();
      return clearNotifications();
    });
  }

  private forget(): void {
    this.pending = undefined;
    this.forgetDays();
  }

  private async pass(store: Store): Promise<void> {
    if (!this.pending) await prepareNotifications(NOTIFICATION_SETUP);
    const pending = (this.pending ??= await PendingNotifications.read());
    const reminders = localReminders(store, pending);
    const permission = await reminders.permission();
    usePermission.setState({ permission });

    const deliverable = permission === 'granted' || SHOWS_WITHOUT_PERMISSION;
    const { feeds, others, answered } = deliverable
      ? await store.read((db) => this.plan(db, Date.now()))
      : NOTHING;
    const wanted = new Set([
      ...feeds.map(({ babyId }) => feedNotificationId(babyId)),
      ...others.map(({ id }) => id),
    ]);
    // Removing comes first, so that the limit holds at every moment.
    for (const id of pending.ids()) if (!wanted.has(id)) await pending.remove(id);
    for (const { babyId, dueAt } of feeds) {
      await (dueAt === null ? reminders.cancel(babyId) : reminders.schedule(babyId, new Date(dueAt)));
    }
    for (const planned of others) await pending.put(planned);
    for (const id of answered) if (!this.dismissed.includes(id)) await dismissNotification(id);
    this.dismissed = answered;
  }

  private async plan(db: Reader, now: number): Promise<Plan> {
    const feeds: Plan['feeds'] = [];
    const babies = await listBabies(db);
    for (const { id } of babies) {
      feeds.push({ babyId: id, dueAt: (await readFeedReminder(db, id, now)).dueAt });
    }
    const doses = await Promise.all(babies.map((baby) => planDoses(db, baby, now)));
    const candidates = [
      ...doses.flatMap(({ planned }) => planned),
      ...(await planMemos(db, now)),
      ...(await this.plannedDays(db, now)),
    ];
    const room = MOST_PENDING - feeds.filter(({ dueAt }) => dueAt !== null).length;
    return {
      feeds,
      others: [...justPassed(candidates, now), ...soonest(candidates, now, room)],
      answered: doses.flatMap(({ answered }) => answered),
    };
  }

  private async plannedDays(db: Reader, now: number): Promise<PlannedNotification[]> {
    const [today, setting] = [localDateOf(now), daySetting.get()];
    const key = JSON.stringify([today, new Date(now).getTimezoneOffset(), setting]);
    if (this.days?.key !== key) this.days = { key, planned: await planDays(db, today, setting) };
    return this.days.planned;
  }
}

export const scheduler = new Scheduler();

/** Sets every notification afresh, at once, and resolves when the phone has them. Signed out, it does nothing. */
export function rescheduleReminders(): Promise<void> {
  return scheduler.update({ everything: true });
}
