import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { LONGEST_WAIT_SECONDS, MOST_CHANGES_PER_PUSH } from '@/domain/protocol';
import { authenticate } from '../auth/routes';
import { requireFamily } from '../family/queries';
import type { Services } from '../services';
import { readPage } from './pull';
import { applyChanges } from './push';

// A full batch of the longest entries, written in four-byte characters, fits.
const PUSH_BODY_LIMIT = 8 * 1024 * 1024;

const pushBody = z.object({
  changes: z.array(z.unknown()).max(MOST_CHANGES_PER_PUSH, `send at most ${MOST_CHANGES_PER_PUSH} at a time`),
  format: z.int().min(1).default(1),
  cursor: z.string().default(''),
});

const pullQuery = z.object({
  since: z.string().default(''),
  wait: z.coerce.number().min(0).default(0),
});

export function syncRoutes(app: FastifyInstance, services: Services): void {
  const { db, wakeups } = services;

  app.post('/sync', { bodyLimit: PUSH_BODY_LIMIT }, async ({ userId, body }) => {
    const { familyId, results } = await applyChanges(db, userId, pushBody.parse(body));
    wakeups.wake(familyId);
    return { results };
  });

  app.get('/sync', async (request, reply) => {
    const { userId } = request;
    const { since, wait } = pullQuery.parse(request.query);
    if (wait === 0) return readPage(db, userId, since);

    const hold = new AbortController();
    const timeout = setTimeout(() => hold.abort('ran out'), Math.min(wait, LONGEST_WAIT_SECONDS) * 1000);
    reply.raw.once('close', () => hold.abort());
    try {
      // Listening starts before reading, so that a change between the two is not slept through.
      const changed = wakeups.next((await requireFamily(db, userId)).id, hold.signal);
      const page = await readPage(db, userId, since);
      if (page.changes.length > 0 || page.familyChanged || hold.signal.aborted) return page;
      await changed;
      if (reply.raw.destroyed) return page;
      // The sign-in may have ended while the call was held.
      await authenticate(request, services);
      return await readPage(db, userId, since);
    } finally {
      clearTimeout(timeout);
      hold.abort();
    }
  });
}
