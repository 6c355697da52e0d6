import { DAY_MS } from '@/domain/calendar';
import { instantIn, type Database, type Tables } from '../db/tables';
import { sha256 } from '../limits';

const DEPARTURE_LIFE_MS = 365 * DAY_MS;

// Hashed, because nothing readable may remain of a deleted account or family.
const hashOf = (familyId: string, userId = 'everyone'): string => sha256(`${familyId}/${userId}`);

// The end of an account is recorded as its departure from this.
const ACCOUNTS = 'accounts';

/** Phones compare departures with joinings, so the two keep their order even if the server's clock goes back. */
function nowOrJustAfter(earlier?: string | null): string {
  return new Date(Math.max(Date.now(), earlier ? Date.parse(earlier) + 1 : 0)).toISOString();
}

async function record(trx: Database, key_hash: string, departed_at: string): Promise<void> {
  await trx
    .insertInto('departures')
    .values({ key_hash, departed_at })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Comes before the members are deleted. Without a user, the family itself is. */
export async function recordDeparture(trx: Database, familyId: string, userId?: string): Promise<void> {
  const joined = await trx
    .selectFrom('members')
    .select(({ fn }) => fn.max('joined_at').as('at'))
    .where('family_id', '=', familyId)
    .executeTakeFirst();
  await record(trx, hashOf(familyId, userId), nowOrJustAfter(joined?.at));
}

export async function joiningTime(trx: Database, familyId: string, userId: string): Promise<string> {
  const departed = await trx
    .selectFrom('departures')
    .select(({ fn }) => fn.max('departed_at').as('at'))
    .where('key_hash', '=', hashOf(familyId, userId))
    .executeTakeFirst();
  return nowOrJustAfter(departed?.at);
}

export function recordAccountDeletion(trx: Database, userId: string): Promise<void> {
  return record(trx, hashOf(ACCOUNTS, userId), instantIn(0));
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
