import { randomUUID } from 'expo-crypto';
import { parse as bytesOf, v7 } from 'uuid';

export const newId: () => string = randomUUID;

/** Lists break ties by id, so entries with these ids stay in the order in which they were written. */
export function newOrderedId(): string {
  return v7({ random: bytesOf(newId()) });
}
