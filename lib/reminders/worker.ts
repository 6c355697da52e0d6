import { MINUTE_MS } from '@/domain/calendar';
import type { Topic } from '@/lib/core/db/store';
import { onForeground } from '@/lib/core/device/wakeups';
import { yieldToScreen } from '@/lib/core/device/yield-to-screen';
import type { SessionWorker } from '@/lib/core/session/state';
import { RetryingJob } from '@/lib/core/sync/retrying';
import { onPreferenceChange } from '@/lib/kit/live/preferences';
import { DAY_TOPICS } from './days';
import { FEED_TOPICS } from './feeds';
import { usePermission } from './permission';
import { scheduler } from './scheduler';

const TOPICS: Topic[] = [...FEED_TOPICS, ...DAY_TOPICS, 'memo'];

export const reminderWorker: SessionWorker = {
  start({ store }) {
    // Nothing waits for this job, and it lets the screens read first, so it never slows a Save.
    const job = new RetryingJob(() => yieldToScreen().then(() => scheduler.update()), MINUTE_MS);
    const request = (): void => job.request();
    // Catches midnight, a new zone, and the room that a delivered notification leaves.
    const ticker = setInterval(request, MINUTE_MS);
    const stops = [
      store.subscribe((changed) => {
        if (DAY_TOPICS.some((topic) => changed.has(topic))) scheduler.forgetDays();
        if (TOPICS.some((topic) => changed.has(topic))) request();
      }),
      onForeground(() => {
        scheduler.forgetDays();
        request();
      }),
      onPreferenceChange(request),
      usePermission.subscribe((state, previous) => {
        if (state.permission !== previous.permission) request();
      }),
    ];
    scheduler.follow(store);
    request();

    return () => {
      clearInterval(ticker);
      stops.forEach((stop) => stop());
      job.stop();
      scheduler.follow(undefined);
      void scheduler.clear();
    };
  },
  erase: () => scheduler.clear(),
};
