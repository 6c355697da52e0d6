import type { SessionWorker } from '../session/workers';

export const reminderWorker: SessionWorker = { start: async () => {} };
