import type { Tokens } from '@/domain/protocol';
import type { Database } from '../db/tables';

/** `network` is where the call came from, for the limits. */
export interface Codes {
  sendCode(email: string, network: string): Promise<void>;
  acceptCode(email: string, code: string, network: string): Promise<boolean>;
}

export interface TokenIssuer {
  issueTokens(trx: Database, userId: string): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens | undefined>;
  signOut(refreshToken: string): Promise<void>;
  userOf(accessToken: string): Promise<string | undefined>;
}

/** How codes and tokens are made and checked: the part in which local mode and a real server differ. */
export type SignIn = Codes & TokenIssuer;
