import { exportWorker } from '@/lib/archive/exporting';
import { keepSettlingStops } from '@/lib/care/crossed-stops';
import { takeNotesFromOldDrafts } from '@/lib/care/timer-notes';
import { deleteSetAsideStore } from '@/lib/core/db/open';
import { setCrashReportUser } from '@/lib/core/device/crash-reports';
import { erasePickerCache } from '@/lib/core/device/picker-cache';
import { eraseSharedFiles } from '@/lib/core/device/share';
import type { SessionWorker } from '@/lib/core/session/state';
import { preloadBabies } from '@/lib/family/babies';
import { keepSettlingBirthRecords } from '@/lib/family/birth-records';
import { importWorker } from '@/lib/imports/importing';
import { keepErasingExpired } from '@/lib/kit/forms/deleting';
import { loadDrafts } from '@/lib/kit/forms/draft-store';
import { loadPreferences } from '@/lib/kit/live/preferences';
import { keepQueriesFresh } from '@/lib/kit/live/queries';
import { membershipWorker } from '@/lib/membership/worker';
import { keepSettlingSavedDays } from '@/lib/milestones/worker';
import { photoWorker } from '@/lib/photos/worker';
import { reminderWorker } from '@/lib/reminders/worker';
import { keepSyncing, tellOfLosses } from './sync-triggers';

const crashWorker: SessionWorker = {
  start({ store }) {
    setCrashReportUser(store.userId);
    return () => setCrashReportUser(undefined);
  },
};

export const sessionWorkers: SessionWorker[] = [
  { start: loadPreferences },
  { start: takeNotesFromOldDrafts },
  { start: loadDrafts },
  { start: preloadBabies },
  { start: keepQueriesFresh },
  { start: keepErasingExpired },
  { start: tellOfLosses },
  { start: keepSettlingStops },
  { start: keepSettlingBirthRecords },
  { start: keepSyncing },
  { start: keepSettlingSavedDays },
  { erase: eraseSharedFiles },
  { erase: deleteSetAsideStore },
  { erase: erasePickerCache },
  crashWorker,
  exportWorker,
  importWorker,
  membershipWorker,
  photoWorker,
  reminderWorker,
];
