import type { SessionWorker } from '../session/workers';

export const membershipWorker: SessionWorker = { start: async () => {} };
