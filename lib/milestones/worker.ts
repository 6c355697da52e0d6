import { MINUTE_MS } from '@/domain/calendar';
import type { Store } from '@/lib/core/db/store';
import { yieldToScreen } from '@/lib/core/device/yield-to-screen';
import { RetryingJob } from '@/lib/core/sync/retrying';
import { settleSavedDays } from './saved-days';

export function keepSettlingSavedDays({ store }: { store: Store }): () => void {
  const job = new RetryingJob(() => yieldToScreen().then(() => settleSavedDays(store)), MINUTE_MS);
  const unsubscribe = store.subscribe((topics) => {
    if (topics.has('baby') || topics.has('milestone')) job.request();
  });
  job.request();
  return () => {
    unsubscribe();
    job.stop();
  };
}
