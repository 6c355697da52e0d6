import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@/domain/calendar';
import type { Tokens } from '@/domain/protocol';
import { instantIn, type Database, type Tables } from '../db/tables';
import { sha256 } from '../limits';
import type { TokenIssuer } from './sign-in';

const ACCESS_LIFE_MS = HOUR_MS;
export const IDLE_SIGN_IN_LIFE_MS = 365 * DAY_MS;

const TOKEN = /^([\da-f]{64})\.(\d{1,15})\.[\da-f]{64}$/;

type SignInRow = Tables['sign_ins'];

const randomHex = (): string => randomBytes(32).toString('hex');

/**
 * A token is `<secret>.<number>.<signature>`. The number is an access token's expiry or a refresh token's
 * generation. The database holds the secret only as a hash, and the phone never holds the signing key,
 * so neither a leaked database nor an old token is enough to make a new one.
 */
function tokenOf(kind: keyof Tokens, secret: string, number: number, signingKey: string): string {
  const signature = createHmac('sha256', signingKey).update(`${kind}.${secret}.${number}`).digest('hex');
  return `${secret}.${number}.${signature}`;
}

function tokensOf(secret: string, { generation, signing_key }: SignInRow): Tokens {
  return {
    accessToken: tokenOf('accessToken', secret, Date.now() + ACCESS_LIFE_MS, signing_key),
    refreshToken: tokenOf('refreshToken', secret, generation, signing_key),
  };
}

export function rotatingTokens(db: Database): TokenIssuer {
  async function read(
    kind: keyof Tokens,
    token: string,
  ): Promise<{ secret: string; number: number; row: SignInRow } | undefined> {
    const [, secret, digits] = TOKEN.exec(token) ?? [];
    if (!secret) return undefined;
    const row = await db
      .selectFrom('sign_ins')
      .selectAll()
      .where('secret_hash', '=', sha256(secret))
      .where('expires_at', '>', instantIn(0))
      .executeTakeFirst();
    if (!row) return undefined;
    const number = Number(digits);
    const genuine = tokenOf(kind, secret, number, row.signing_key);
    const matches =
      genuine.length === token.length && timingSafeEqual(Buffer.from(genuine), Buffer.from(token));
    return matches ? { secret, number, row } : undefined;
  }

  async function end({ secret_hash }: SignInRow): Promise<void> {
    await db.deleteFrom('sign_ins').where('secret_hash', '=', secret_hash).execute();
  }

  return {
    async issueTokens(trx, userId) {
      const secret = randomHex();
      const row: SignInRow = {
        secret_hash: sha256(secret),
        user_id: userId,
        signing_key: randomHex(),
        generation: 0,
        expires_at: instantIn(IDLE_SIGN_IN_LIFE_MS),
      };
      await trx.insertInto('sign_ins').values(row).execute();
      return tokensOf(secret, row);
    },

    async refresh(refreshToken) {
      const sent = await read('refreshToken', refreshToken);
      if (!sent) return undefined;
      // The live token's parent gets the live token again, because answers get lost.
      // A generation ahead of the stored one is as good, and means that a backup was restored.
      const generation = sent.number + 1;
      const rotated = await db
        .updateTable('sign_ins')
        .set({ generation, expires_at: instantIn(IDLE_SIGN_IN_LIFE_MS) })
        .where('secret_hash', '=', sent.row.secret_hash)
        .where('generation', '<=', generation)
        .returningAll()
        .executeTakeFirst();
      if (rotated) return tokensOf(sent.secret, rotated);
      // Any older token shows that two parties hold this sign-in.
      await end(sent.row);
      return undefined;
    },

    async signOut(refreshToken) {
      const sent = await read('refreshToken', refreshToken);
      if (sent) await end(sent.row);
    },

    async userOf(accessToken) {
      const sent = await read('accessToken', accessToken);
      return sent && sent.number > Date.now() ? sent.row.user_id : undefined;
    },

    async signInsOf(trx, userId) {
      const rows = await trx
        .selectFrom('sign_ins')
        .select('secret_hash')
        .where('user_id', '=', userId)
        .execute();
      return rows.map(({ secret_hash }) => secret_hash);
    },

    signInOf: (refreshToken) => sha256(TOKEN.exec(refreshToken)?.[1] ?? ''),
  };
}
