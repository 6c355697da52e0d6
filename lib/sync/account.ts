import { ENTITY_NAMES, isSameValue } from '@/domain/entities';
import type { Account } from '@/domain/protocol';
import { readFact, writeFact } from '../db/facts';
import type { Reader, Transaction } from '../db/store';

export function readAccount(db: Reader): Promise<Account | undefined> {
  return readFact<Account>(db, 'account');
}

async function clearFamily(tx: Transaction): Promise<void> {
  for (const table of ['entries', 'outbox', 'notices']) await tx.run(`DELETE FROM ${table}`);
  await tx.run("DELETE FROM facts WHERE name GLOB 'family.*'");
  tx.announce(...ENTITY_NAMES, 'outbox', 'notices', 'cursor', 'familyCleared');
}

/** When the server says that the user is no longer in the family, its data leaves the phone. */
export async function saveAccount(tx: Transaction, account: Account): Promise<void> {
  const previous = await readAccount(tx);
  if (isSameValue(previous, account)) return;
  if (previous?.family && previous.family.id !== account.family?.id) await clearFamily(tx);
  await writeFact(tx, 'account', account);
  tx.announce('account');
}
