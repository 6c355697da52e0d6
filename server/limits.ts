import { fastifyRateLimit, normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/calendar';
import { instantIn, type Database } from './db/tables';
import { Refusal } from './errors';

/** Counted in the database, so that they hold across processes and restarts. */
export const LIMITS = {
  codesPerEmail: { most: 5, perMs: 15 * MINUTE_MS, of: 'codes asked for this address' },
  codesPerEmailDaily: { most: 30, perMs: DAY_MS, of: 'codes asked for this address today' },
  codesPerNetwork: { most: 60, perMs: HOUR_MS, of: 'codes asked from this network' },
  wrongCodesPerEmail: { most: 5, perMs: 15 * MINUTE_MS, of: 'wrong codes for this address' },
  wrongCodesPerEmailDaily: { most: 20, perMs: DAY_MS, of: 'wrong codes for this address today' },
  wrongCodesPerNetwork: { most: 60, perMs: HOUR_MS, of: 'wrong codes from this network' },
  wrongInvitesPerUser: { most: 10, perMs: HOUR_MS, of: 'wrong invite codes' },
  wrongInvitesPerNetwork: { most: 30, perMs: HOUR_MS, of: 'wrong invite codes from this network' },
};

type LimitName = keyof typeof LIMITS;

/** Whom to count against under each limit, in the order of checking. */
export type Subjects = Partial<Record<LimitName, string>>;

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** The caller's address, or for IPv6 its /64, since one household holds all of those. */
export function networkOf({ ip }: FastifyRequest): string {
  return normalizeIP(ip);
}

function tooMany(what: string, waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  return new Refusal('too_many_requests', `Too many ${what}. Try again in ${minutes} min.`, {
    retryAfterSeconds,
  });
}

const talliesOf = (subjects: Subjects): { name: LimitName; key: string }[] =>
  Object.entries(subjects).map(([name, subject]) => ({
    name: name as LimitName,
    key: sha256(`${name} ${subject}`),
  }));

/** Counts a try before it is made, so that tries sent at the same moment cannot slip past the limit. */
export async function countTry(db: Database, subjects: Subjects): Promise<void> {
  for (const { name, key } of talliesOf(subjects)) {
    const { most, perMs, of } = LIMITS[name];
    await db.deleteFrom('tallies').where('key', '=', key).where('expires_at', '<=', instantIn(0)).execute();
    const { count, expires_at } = await db
      .insertInto('tallies')
      .values({ key, count: 1, expires_at: instantIn(perMs) })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => ({ count: row('tallies.count', '+', 1) })),
      )
      .returning(['count', 'expires_at'])
      .executeTakeFirstOrThrow();
    if (count > most) throw tooMany(of, Date.parse(expires_at) - Date.now());
  }
}

/** Takes back a try that should not count, such as a right code. */
export async function forgiveTry(db: Database, subjects: Subjects): Promise<void> {
  for (const { key } of talliesOf(subjects)) {
    await db
      .updateTable('tallies')
      .set((row) => ({ count: row('count', '-', 1) }))
      .where('key', '=', key)
      .where('count', '>', 0)
      .execute();
  }
}

/** Caps the calls to the routes of `scope`. Counted in memory, as it only protects this process. */
export async function limitCalls(
  scope: FastifyInstance,
  callsPerMinute: number | undefined,
  callerOf: (request: FastifyRequest) => string,
): Promise<void> {
  if (!callsPerMinute) return;
  await scope.register(fastifyRateLimit, {
    max: callsPerMinute,
    timeWindow: MINUTE_MS,
    keyGenerator: callerOf,
    errorResponseBuilder: (_request, { ttl }) => tooMany(`calls, over ${callsPerMinute} a minute`, ttl),
  });
}
