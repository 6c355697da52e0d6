import { ENTITY_NAMES, isSameValue } from '@/domain/entities';
import type { Account } from '@/domain/protocol';
import { readValue, writeValue } from '@/lib/core/db/key-values';
import { enqueueEverything } from '@/lib/core/db/outbox';
import type { Reader, Transaction } from '@/lib/core/db/store';
import { lostInRestore, mayTakeOver, type LostPlace, type StoredAccount } from './lost-place';
import { noteRestoration } from './progress';

export function readAccount(db: Reader): Promise<StoredAccount | undefined> {
  return readValue<StoredAccount>(db, 'account');
}

async function clearFamily(tx: Transaction): Promise<void> {
  for (const table of ['entries', 'outbox', 'notices']) await tx.run(`DELETE FROM ${table}`);
  await tx.run("DELETE FROM facts WHERE name GLOB 'family.*'");
  tx.announce(...ENTITY_NAMES, 'outbox', 'notices', 'cursor', 'familyCleared');
}

async function moveToFamily(tx: Transaction, familyId: string): Promise<void> {
  await tx.run(
    "UPDATE entries SET payload = json_set(payload, '$.familyId', ?) WHERE payload ->> 'familyId' IS NOT NULL",
    familyId,
  );
  await enqueueEverything(tx);
  await noteRestoration(tx);
  tx.announce(...ENTITY_NAMES);
}

async function writeAccount(tx: Transaction, account: StoredAccount): Promise<void> {
  await writeValue(tx, 'account', account);
  tx.announce('account');
}

/** When the server says that the user is no longer in the family, its data leaves the phone. */
export async function saveAccount(tx: Transaction, account: Account): Promise<void> {
  const previous = await readAccount(tx);
  if (isSameValue(previous, account)) return;
  if (lostInRestore(previous, account)) {
    // The phone holds the only copy, and keeps it until there is a family to send it to.
    if (!account.family) return;
    await moveToFamily(tx, account.family.id);
  } else if (previous?.waitingFor || (previous?.family && previous.family.id !== account.family?.id)) {
    await clearFamily(tx);
  }
  await writeAccount(tx, account);
}

/** Keeps the data of a user whose place was lost, and sends it all once they are back in that family. */
export async function saveAccountKeeping(
  tx: Transaction,
  account: Account,
  { family, since }: LostPlace,
): Promise<void> {
  if (account.family && mayTakeOver(account.family, family)) {
    await moveToFamily(tx, account.family.id);
    return writeAccount(tx, account);
  }
  const waiting = { ...account, family: null, waitingFor: { family, since, otherFamily: account.family } };
  if (!isSameValue(await readAccount(tx), waiting)) await writeAccount(tx, waiting);
}

/** The user chooses not to go back to the family whose data this phone kept. */
export async function stopWaiting(tx: Transaction): Promise<void> {
  const stored = await readAccount(tx);
  if (!stored?.waitingFor) return;
  const { waitingFor, ...account } = stored;
  await saveAccount(tx, { ...account, family: waitingFor.otherFamily });
}
