import type { Account, Tokens } from '@/domain/protocol';
import { fetchAccount, verifyCode, type CodeClaim } from './calls';
import { errorCodeOf, type Api } from './client';

export function fetchAccountOf(open: Api, { accessToken }: Tokens): Promise<Account> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return fetchAccount((request) => open({ ...request, headers }));
}

/** One sign-in with a code that works once. Wherever the connection cuts it, `run` can be called again. */
export class SignInAttempt {
  private verified?: { typed: string; tokens: Tokens };

  constructor(
    private readonly open: Api,
    /** A secret, by which the server knows a repeat of a call whose answer was lost. */
    private readonly retryKey: string,
  ) {}

  async run(
    claim: CodeClaim,
    onVerified: (tokens: Tokens) => Promise<void>,
  ): Promise<{ tokens: Tokens; account: Account }> {
    const typed = `${claim.email} ${claim.code}`;
    if (this.verified?.typed !== typed) {
      this.verified = { typed, tokens: await verifyCode(this.open, claim, this.retryKey) };
    }
    const { tokens } = this.verified;
    await onVerified(tokens);
    try {
      return { tokens, account: await fetchAccountOf(this.open, tokens) };
    } catch (error) {
      if (errorCodeOf(error) === 'unauthorized') this.verified = undefined;
      throw error;
    }
  }
}
