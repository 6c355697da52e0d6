import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { KeychainError } from './keychain-error';

// A background sync must be able to read the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

function fail(cause: unknown): never {
  throw new KeychainError('The secure storage failed.', { cause });
}

export async function readSecret<Value>(name: string): Promise<Value | null> {
  return JSON.parse((await getItemAsync(name, OPTIONS).catch(fail)) ?? 'null');
}

/** Null removes it. */
export function writeSecret(name: string, value: unknown): Promise<void> {
  const written =
    value === null ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, JSON.stringify(value), OPTIONS);
  return written.catch(fail);
}
