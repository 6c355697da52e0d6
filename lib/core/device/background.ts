import { Mutex } from 'async-mutex';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'family-sync';
// The shortest that Android allows. Both systems treat it as a wish.
const INTERVAL_MINUTES = 15;

const registration = new Mutex();

/** Must run as the app's code loads, since no screen mounts in a background launch. */
export function defineBackgroundWork(work: () => Promise<void>): void {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export function allowBackgroundWork(allowed: boolean): void {
  registration
    .runExclusive(() =>
      allowed ? registerTaskAsync(TASK, { minimumInterval: INTERVAL_MINUTES }) : unregisterTaskAsync(TASK),
    )
    .catch(console.error);
}
