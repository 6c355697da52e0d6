import type { FastifyInstance } from 'fastify';
import { EventEmitter, once } from 'node:events';
import { Refusal } from './errors';
import type { Wakeups } from './sync/wakeups';

// Under the 10 seconds after which Docker kills.
const LONGEST_DRAIN_MS = 8000;

/** On close, answers the held calls at once and lets the others finish before connections are cut. */
export function drainOnClose(app: FastifyInstance, wakeups: Wakeups): void {
  const calls = new EventEmitter();
  let running = 0;
  let closing = false;
  app.server.on('request', (_request, response) => {
    running++;
    response.once('close', () => --running === 0 && calls.emit('drained'));
  });

  app.addHook('onRequest', async () => {
    if (closing)
      throw new Refusal('unavailable', 'The server is stopping. Try again.', { retryAfterSeconds: 5 });
  });

  app.addHook('preClose', async () => {
    closing = true;
    wakeups.stopHolding();
    if (running === 0) return;
    const deadline = setTimeout(() => calls.emit('drained'), LONGEST_DRAIN_MS);
    await once(calls, 'drained');
    clearTimeout(deadline);
  });
}
