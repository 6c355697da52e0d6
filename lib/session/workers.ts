import { crashWorker } from '../crash/worker';
import { eraseSharedFiles } from '../device/share';
import { loadDrafts } from '../drafts';
import { membershipWorker } from '../membership/worker';
import { photoWorker } from '../photos/worker';
import { reminderWorker } from '../reminders/worker';
import { loadPreferences } from '../preferences';
import { keepQueriesFresh } from '../queries';
import { keepSyncing, tellOfLosses } from '../sync/triggers';
import { preloadHousehold } from './household';
import type { Session } from './state';

/** Work that lasts as long as an account is signed in. */
export interface SessionWorker {
  /** Awaited before the first screen shows. May return the function that stops the work. */
  start?(session: Session): Promise<void | (() => void)> | (() => void);
  /** Removes what it keeps outside the database, when the family's data leaves the phone. */
  erase?(userId: string): Promise<void>;
}

export const sessionWorkers: SessionWorker[] = [
  { start: loadPreferences },
  { start: loadDrafts },
  { start: preloadHousehold },
  { start: keepQueriesFresh },
  { start: tellOfLosses },
  { start: keepSyncing },
  { erase: eraseSharedFiles },
  crashWorker,
  membershipWorker,
  photoWorker,
  reminderWorker,
];
