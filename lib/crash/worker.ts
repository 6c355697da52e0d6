import type { SessionWorker } from '../session/workers';

export const crashWorker: SessionWorker = { start: async () => {} };
