import type { Tokens } from '@/domain/protocol';
import type { StorageOwner } from '@/lib/core/db/open';
import { readSecret, writeSecret } from '@/lib/core/device/secrets';

export interface Credentials extends Tokens, StorageOwner {}

/** An account whose sign-in the server ended, and whose data waits on this phone. */
interface Lapsed {
  id: string;
  email: string;
  storageId?: string;
}

export async function readCredentials(): Promise<Credentials | null> {
  const stored = await readSecret<Omit<Credentials, 'storageId'>>('credentials');
  return stored && { storageId: stored.userId, ...stored };
}

export function writeCredentials(credentials: Credentials | null): Promise<void> {
  return writeSecret('credentials', credentials);
}

/** Tokens whose account is still being fetched. Their code is used up, so the next start carries on with them. */
export function readVerified(): Promise<Tokens | null> {
  return readSecret<Tokens>('verified');
}

export function writeVerified(tokens: Tokens | null): Promise<void> {
  return writeSecret('verified', tokens);
}

async function readAllLapsed(): Promise<Lapsed[]> {
  return [(await readSecret<Lapsed | Lapsed[]>('lapsed')) ?? []].flat();
}

export async function readLapsed(email: string): Promise<Lapsed | undefined> {
  return (await readAllLapsed()).find((lapsed) => lapsed.email === email);
}

/** Null forgets that address's. */
export async function writeLapsed(email: string, owner: StorageOwner | null): Promise<void> {
  const all = (await readAllLapsed()).filter((lapsed) => lapsed.email !== email);
  if (owner) all.push({ email, id: owner.userId, storageId: owner.storageId });
  await writeSecret('lapsed', all.length > 0 ? all : null);
}
