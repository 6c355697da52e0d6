import type { Tokens } from '@/domain/protocol';
import type { Database } from '../db/tables';

/** `network` is where the call came from, for the limits. */
export interface Codes {
  sendCode(email: string, network: string): Promise<void>;
  /** A code that was accepted with a `retryKey` works again with that key, and with nothing else. */
  acceptCode(email: string, code: string, network: string, retryKey?: string): Promise<boolean>;
}

export interface TokenIssuer {
  issueTokens(trx: Database, userId: string): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens | undefined>;
  signOut(refreshToken: string): Promise<void>;
  userOf(accessToken: string): Promise<string | undefined>;
  /** The hashes by which a user's sign-ins are known. */
  signInsOf(trx: Database, userId: string): Promise<string[]>;
  /** Which of those a token claims to belong to. */
  signInOf(refreshToken: string): string;
}

/** How codes and tokens are made and checked: the part in which local mode and a real server differ. */
export type SignIn = Codes & TokenIssuer;
