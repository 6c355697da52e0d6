import type { Tokens } from '@/domain/protocol';

/** How codes and tokens are made and checked: the part in which local mode and a real server differ. */
export interface SignIn {
  sendCode(email: string): Promise<void>;
  acceptCode(email: string, code: string): Promise<boolean>;
  issueTokens(userId: string): Promise<Tokens>;
  refresh(refreshToken: string): Promise<Tokens | undefined>;
  signOut(refreshToken: string): Promise<void>;
  userOf(accessToken: string): Promise<string | undefined>;
}
