import { randomInt } from 'node:crypto';
import { CODE_LENGTH } from '@/domain/input/text';

// No 0, O, 1, I or L, which are mistaken for each other when a code is read out.
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** If another family has it, the unique index refuses it and the transaction runs again. */
export function newInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
}
