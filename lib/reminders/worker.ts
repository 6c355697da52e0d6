import { MINUTE_MS } from '@/domain/calendar';
import type { Topic } from '../db/store';
import { lull } from '../device/lull';
import { onForeground } from '../device/wakeups';
import { onPreferenceChange } from '../preferences';
import type { SessionWorker } from '../session/workers';
import { RetryingJob } from '../sync/retrying';
import { DAY_TOPICS } from './days';
import { FEED_TOPICS } from './feeds';
import { usePermission } from './permission';
import { scheduler } from './scheduler';

const TOPICS: Topic[] = [...FEED_TOPICS, ...DAY_TOPICS, 'memo'];

export const reminderWorker: SessionWorker = {
  start({ store }) {
    // Nothing waits for this job, and it lets the screens read first, so it never slows a Save.
    const job = new RetryingJob(() => lull().then(() => scheduler.update()), MINUTE_MS);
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
