import type { SessionWorker } from '../session/workers';

export const photoWorker: SessionWorker = { start: async () => {} };
