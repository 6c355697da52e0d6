import { ENTITY_NAMES, isSameValue } from '@/domain/entities';
import type { Account, Family } from '@/domain/protocol';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import { enqueueEverything } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { restartProgress } from './progress';

/** Its `family` is the one whose entries the phone holds. */
export interface StoredAccount extends Account {
  /** The server does not have the user in that family. It stays usable, and syncs with nothing until it is attached. */
  detached?: { serverFamily: Family | null };
}

const VACUUM_DUE = 'vacuumDue';

export function readAccount(db: Reader): Promise<StoredAccount | undefined> {
  return readValue<StoredAccount>(db, 'account');
}

/** The family that the phone syncs with. */
export async function readAttachedFamily(db: Reader): Promise<Family | null> {
  const account = await readAccount(db);
  return account?.detached ? null : (account?.family ?? null);
}

async function writeAccount(tx: Transaction, account: StoredAccount): Promise<void> {
  if (isSameValue(await readAccount(tx), account)) return;
  await writeValue(tx, 'account', account);
  tx.announce('account');
}

export function ownerEmailOf({ members }: Family): string {
  return members.find(({ role }) => role === 'owner')?.email ?? '';
}

/** The same family, or one of the same owner with nobody new in it. By e-mail, since a server that starts over gives new ids. */
function mayReceive(family: Family, held: Family): boolean {
  if (ownerEmailOf(family) !== ownerEmailOf(held)) return false;
  const known = new Set(held.members.map(({ email }) => email));
  return family.id === held.id || family.members.every(({ email }) => known.has(email));
}

/** Gives a family or a user another id, wherever the phone names it. */
async function replaceId(tx: Transaction, from: string, to: string): Promise<void> {
  if (from === to) return;
  for (const [table, column] of Object.entries({
    entries: 'payload',
    outbox: 'base',
    notices: 'change',
    facts: 'value',
  })) {
    await tx.run(
      `UPDATE ${table} SET ${column} = replace(${column}, ?, ?) WHERE instr(${column}, ?)`,
      from,
      to,
      from,
    );
  }
  tx.announce(...ENTITY_NAMES, 'notices', 'account');
}

/**
 * The one way to bring the phone's family to a server that may hold any part of it, or none.
 * All of it is queued, and pulling from the start then takes out what the server has.
 */
export async function attach(tx: Transaction): Promise<void> {
  await enqueueEverything(tx);
  await restartProgress(tx);
}

/** Takes in the server's word on the account. A server that merely lacks the phone's family erases nothing. */
export async function saveAccount(tx: Transaction, account: Account): Promise<void> {
  const stored = await readAccount(tx);
  const { user, family } = account;
  if (stored?.family && (stored.detached || stored.family.id !== family?.id)) {
    if (!family || !mayReceive(family, stored.family))
      return writeAccount(tx, { ...stored, user, detached: { serverFamily: family } });
    await replaceId(tx, stored.family.id, family.id);
    await attach(tx);
  }
  await writeAccount(tx, account);
}

/** What becomes of a family on the phone is left to syncing, which can ask whether the user departed from it. */
export async function saveSignIn(tx: Transaction, account: Account): Promise<void> {
  const stored = await readAccount(tx);
  await (stored?.family ? replaceId(tx, stored.user.id, account.user.id) : writeAccount(tx, account));
}

/** Only for when the user chose it, or the server said that they departed. `account` is what they have instead. */
export async function clearFamily(tx: Transaction, account: Account): Promise<void> {
  for (const table of ['entries', 'outbox', 'notices', 'words']) await tx.run(`DELETE FROM ${table}`);
  await tx.run("DELETE FROM facts WHERE name GLOB 'family.*'");
  await writeValue(tx, VACUUM_DUE, true);
  await writeAccount(tx, account);
  tx.announce(...ENTITY_NAMES, 'outbox', 'notices', 'cursor', 'familyCleared');
}

/** Deleted rows stay readable in the file and its log until both are written anew. */
export async function vacuumIfDue(store: Store): Promise<void> {
  if (!(await store.read((db) => readValue(db, VACUUM_DUE)))) return;
  await store.vacuum();
  await store.write((tx) => writeValue(tx, VACUUM_DUE, undefined));
}
