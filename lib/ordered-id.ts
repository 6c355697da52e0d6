import { parse as bytesOf, v7 } from 'uuid';
import { newId } from './device/ids';

/** Lists break ties by id, so entries with these ids stay in the order in which they were written. */
export function newOrderedId(): string {
  return v7({ random: bytesOf(newId()) });
}
