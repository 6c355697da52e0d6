import { DAY_MS } from '@/domain/calendar';
import { instantIn, type Database } from '../db/tables';
import { sha256 } from '../limits';

const DEPARTURE_LIFE_MS = 365 * DAY_MS;

// Hashed, because nothing readable may remain of a deleted account or family.
const hashOf = (familyId: string, userId = 'everyone'): string => sha256(`${familyId}/${userId}`);

/** Without a user, the family itself was deleted. */
export async function recordDeparture(trx: Database, familyId: string, userId?: string): Promise<void> {
  await trx
    .insertInto('departures')
    .values({ key_hash: hashOf(familyId, userId), departed_at: instantIn(0) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Whether the user left or was removed, or the family was deleted, at `since` or later. */
export async function hasDeparted(
  db: Database,
  familyId: string,
  userId: string,
  since = '',
): Promise<boolean> {
  const found = await db
    .selectFrom('departures')
    .select('key_hash')
    .where('key_hash', 'in', [hashOf(familyId), hashOf(familyId, userId)])
    .where('departed_at', '>=', since)
    .executeTakeFirst();
  return found !== undefined;
}

export async function forgetOldDepartures(db: Database): Promise<void> {
  await db.deleteFrom('departures').where('departed_at', '<', instantIn(-DEPARTURE_LIFE_MS)).execute();
}
