import { randomInt, randomUUID, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { MINUTE_MS, padded } from '@/domain/calendar';
import { CODE_LENGTH } from '@/domain/input/text';
import { instantIn, type Database } from '../db/tables';
import { countTry, forgiveTry, sha256 } from '../limits';
import type { Codes } from './sign-in';

export const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

export type Deliver = (email: string, code: string) => Promise<void>;

/** A slow hash, since there are only a million codes to try against a leaked row. */
async function hashCode(email: string, code: string): Promise<string> {
  const hash = await promisify<string, string, number, Buffer>(scrypt)(code, email, 32);
  return hash.toString('hex');
}

export function randomCodes(db: Database, deliver: Deliver): Codes {
  return {
    async sendCode(email, network) {
      const ofEmail = { codesPerEmail: email, codesPerEmailDaily: email };
      await countTry(db, { codesPerNetwork: network, ...ofEmail });
      // From 1, so that local mode's code is never the right one.
      const code = padded(randomInt(1, 10 ** CODE_LENGTH), CODE_LENGTH);
      const fresh = {
        code_hash: await hashCode(email, code),
        tries: 0,
        expires_at: instantIn(CODE_MINUTES * MINUTE_MS),
      };
      await db
        .insertInto('codes')
        .values({ email_hash: sha256(email), ...fresh })
        .onConflict((conflict) => conflict.column('email_hash').doUpdateSet(fresh))
        .execute();
      try {
        await deliver(email, code);
      } catch (error) {
        await forgiveTry(db, ofEmail);
        throw error;
      }
    },

    async acceptCode(email, code, network, retryKey) {
      const subjects = {
        wrongCodesPerNetwork: network,
        wrongCodesPerEmail: email,
        wrongCodesPerEmailDaily: email,
      };
      await countTry(db, subjects);
      await db
        .updateTable('codes')
        .set((row) => ({ tries: row('tries', '+', 1) }))
        .where('email_hash', '=', sha256(email))
        .execute();
      const unused = await hashCode(email, code);
      const claimed = sha256(`${unused}/${retryKey ?? randomUUID()}`);
      const { numUpdatedRows } = await db
        .updateTable('codes')
        // A right code gives its try back, or a fifth try could not be repeated.
        .set((row) => ({ code_hash: claimed, tries: row('tries', '-', 1) }))
        .where('email_hash', '=', sha256(email))
        .where('code_hash', 'in', [unused, claimed])
        .where('tries', '<=', TRIES_PER_CODE)
        .where('expires_at', '>', instantIn(0))
        .executeTakeFirstOrThrow();
      if (!numUpdatedRows) return false;
      if (!retryKey) await db.deleteFrom('codes').where('code_hash', '=', claimed).execute();
      await forgiveTry(db, subjects);
      return true;
    },
  };
}
