import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

// A background sync must be able to read the tokens while the phone is locked.
const OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK };

export async function readSecret<Value>(name: string): Promise<Value | null> {
  return JSON.parse((await getItemAsync(name, OPTIONS)) ?? 'null');
}

/** Null removes it. */
export function writeSecret(name: string, value: unknown): Promise<void> {
  return value === null ? deleteItemAsync(name, OPTIONS) : setItemAsync(name, JSON.stringify(value), OPTIONS);
}
