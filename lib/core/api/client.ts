import { create, isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ERROR_STATUS, type ErrorCode, type Tokens } from '@/domain/protocol';

export const CALL_TIMEOUT_MS = 20_000;

export type Api = <Answer = unknown>(request: AxiosRequestConfig) => Promise<Answer>;

export const tokensAnswer = z.object({ accessToken: z.string(), refreshToken: z.string() });

/** The server's own code, if it gave one. A bare status proves nothing, since a proxy can send any. */
export function errorCodeOf(error: unknown): ErrorCode | undefined {
  if (!isAxiosError<{ error?: { code?: ErrorCode } } | undefined>(error)) return undefined;
  const code = error.response?.data?.error?.code;
  return code && ERROR_STATUS[code] === error.response?.status ? code : undefined;
}

export function createOpenApi(baseURL: string): Api {
  const http = create({ baseURL, timeout: CALL_TIMEOUT_MS });
  return async (request) => (await http.request(request)).data;
}

/** The two ways in which the server ends a sign-in. */
export type Refused = 'refresh_refused' | 'account_deleted';

export interface TokenKeeper {
  tokens: Tokens;
  onRefreshed(tokens: Tokens): Promise<void>;
  onRefused(code: Refused): void;
}

/** Adds the bearer token to each call. On a 401 it refreshes once, however many calls are waiting. */
export function createSignedInApi(open: Api, keeper: TokenKeeper): Api {
  let { tokens } = keeper;
  let refreshing: Promise<void> | undefined;

  async function refresh(): Promise<void> {
    try {
      const data = { refreshToken: tokens.refreshToken };
      const fresh = tokensAnswer.parse(await open({ method: 'POST', url: '/auth/refresh', data }));
      await keeper.onRefreshed(fresh);
      tokens = fresh;
    } catch (error) {
      const code = errorCodeOf(error);
      if (code === 'refresh_refused' || code === 'account_deleted') keeper.onRefused(code);
      throw error;
    } finally {
      refreshing = undefined;
    }
  }

  return async <Answer>(request: AxiosRequestConfig) => {
    const send = (): Promise<Answer> =>
      open({ ...request, headers: { ...request.headers, Authorization: `Bearer ${tokens.accessToken}` } });
    const sentWith = tokens;
    try {
      return await send();
    } catch (error) {
      if (!isAxiosError(error) || error.response?.status !== 401) throw error;
      if (tokens === sentWith) await (refreshing ??= refresh());
      return send();
    }
  };
}
