import { DAY_MS } from '@/domain/calendar';
import { instantIn, type Database, type Tables } from '../db/tables';
import { sha256 } from '../limits';

const DEPARTURE_LIFE_MS = 365 * DAY_MS;

// Hashed, because nothing readable may remain of a deleted account or family.
const hashOf = (familyId: string, userId = 'everyone'): string => sha256(`${familyId}/${userId}`);

// The end of an account is recorded as its departure from this.
const ACCOUNTS = 'accounts';

/** Without a user, the family itself was deleted. */
export async function recordDeparture(trx: Database, familyId: string, userId?: string): Promise<void> {
  await trx
    .insertInto('departures')
    .values({ key_hash: hashOf(familyId, userId), departed_at: instantIn(0) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function recordAccountDeletion(trx: Database, userId: string): Promise<void> {
  return recordDeparture(trx, ACCOUNTS, userId);
}

/** For a family that a backup brings back, whose phones would otherwise be told to clear it. */
export async function forgetFamilyDeletion(trx: Database, familyId: string): Promise<void> {
  await trx.deleteFrom('departures').where('key_hash', '=', hashOf(familyId)).execute();
}

export interface Departures {
  left(familyId: string, userId: string): boolean;
  deletedAccount(userId: string): boolean;
}

/** Those that `db` has on record and `backup` does not. No clock is trusted to tell which came later. */
export async function departuresSince(backup: Database, db: Database): Promise<Departures> {
  const read = (from: Database): Promise<Tables['departures'][]> =>
    from.selectFrom('departures').selectAll().execute();
  const earlier = new Set((await read(backup)).map((row) => row.key_hash + row.departed_at));
  const later = (await read(db)).filter((row) => !earlier.has(row.key_hash + row.departed_at));
  const hashes = new Set(later.map(({ key_hash }) => key_hash));
  return {
    left: (familyId, userId) => hashes.has(hashOf(familyId, userId)),
    deletedAccount: (userId) => hashes.has(hashOf(ACCOUNTS, userId)),
  };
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
