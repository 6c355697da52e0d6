import { z } from 'zod';
import { DATA_FORMAT } from '@/domain/entities/formats';
import type { Account, Change, ChangePage, PushedChange, PushResult, Tokens } from '@/domain/protocol';
import { CALL_TIMEOUT_MS, tokensAnswer, type Api } from './client';

// Answers are checked for their outline, because a hotel's Wi-Fi answers 200 to anything.
const accountAnswer = z.object({
  user: z.looseObject({ id: z.string(), email: z.string() }),
  family: z.looseObject({ id: z.string() }).nullable(),
});
const pageAnswer = z.object({
  changes: z.custom<Change[]>(Array.isArray),
  cursor: z.string(),
  more: z.boolean(),
  progress: z.number(),
  familyChanged: z.boolean(),
});
const departureAnswer = z.object({ departed: z.boolean() });
const isNoContent = (status: number): boolean => status === 204;

export async function requestCode(api: Api, email: string): Promise<void> {
  await api({ method: 'POST', url: '/auth/code', data: { email }, validateStatus: isNoContent });
}

export interface CodeClaim {
  email: string;
  code: string;
  formerId?: string;
}

export async function verifyCode(api: Api, claim: CodeClaim, retryKey: string): Promise<Tokens> {
  return tokensAnswer.parse(await api({ method: 'POST', url: '/auth/verify', data: { ...claim, retryKey } }));
}

export async function endSignIn(api: Api, refreshToken: string): Promise<void> {
  await api({ method: 'POST', url: '/auth/sign-out', data: { refreshToken } });
}

export async function fetchAccount(api: Api): Promise<Account> {
  const answer = await api<Account>({ url: '/account' });
  accountAnswer.parse(answer);
  return answer;
}

/** Null if the server does not tell its time. */
export async function fetchTime(api: Api): Promise<number | null> {
  const { data } = z.object({ time: z.iso.datetime() }).safeParse(await api({ url: '/health' }));
  return data ? Date.parse(data.time) : null;
}

export async function createFamily(api: Api, formerId?: string): Promise<void> {
  await api({ method: 'POST', url: '/family', data: { formerId } });
}

/** Whether the user left that family or was removed, or it was deleted, since then. */
export async function fetchDeparted(api: Api, familyId: string, since: string): Promise<boolean> {
  const answer = await api({ url: '/family/departure', params: { familyId, since } });
  return departureAnswer.parse(answer).departed;
}

export async function joinFamily(api: Api, inviteCode: string): Promise<void> {
  await api({ method: 'POST', url: '/family/join', data: { inviteCode } });
}

export async function renewInviteCode(api: Api): Promise<void> {
  await api({ method: 'POST', url: '/family/invite-code', data: {} });
}

export async function deleteMember(api: Api, userId: string): Promise<void> {
  await api({ method: 'DELETE', url: `/family/members/${userId}`, validateStatus: isNoContent });
}

export async function deleteFamily(api: Api): Promise<void> {
  await api({ method: 'DELETE', url: '/family', validateStatus: isNoContent });
}

export async function deleteAccount(api: Api): Promise<void> {
  await api({ method: 'DELETE', url: '/account', validateStatus: isNoContent });
}

export async function pullChanges(
  api: Api,
  since: string,
  wait: number,
  signal?: AbortSignal,
): Promise<ChangePage> {
  const timeout = CALL_TIMEOUT_MS + wait * 1000;
  return pageAnswer.parse(await api({ url: '/sync', params: { since, wait }, timeout, signal }));
}

export async function pushChanges(api: Api, changes: PushedChange[], cursor: string): Promise<PushResult[]> {
  const results = z.custom<PushResult[]>(
    (value) => Array.isArray(value) && changes.every(({ id }, index) => value[index]?.id === id),
  );
  const data = { changes, cursor, format: DATA_FORMAT };
  return z.object({ results }).parse(await api({ method: 'POST', url: '/sync', data })).results;
}
