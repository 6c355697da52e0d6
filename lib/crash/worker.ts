import { setCrashReportUser } from '../device/crash-reports';
import type { SessionWorker } from '../session/workers';

export const crashWorker: SessionWorker = {
  start({ store }) {
    setCrashReportUser(store.userId);
    return () => setCrashReportUser(undefined);
  },
};
