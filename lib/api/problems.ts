import type { Problem } from '@/domain/input/parsed';
import { errorCodeOf } from './client';

/** What to tell the user about a call that failed. */
export function callProblem(error: unknown): Problem {
  return { code: `server.${errorCodeOf(error) ?? 'unreachable'}` };
}
