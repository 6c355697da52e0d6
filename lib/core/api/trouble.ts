import { isAxiosError } from 'axios';
import { ZodError } from 'zod';
import type { Problem } from '@/domain/input/parsed';
import { errorCodeOf } from './client';

export type Trouble = 'unreachable' | 'server' | 'storage';

/** Where work that calls the server and stores its answer went wrong. */
export function troubleOf(error: unknown): Trouble {
  if (errorCodeOf(error)) return 'server';
  // An answer of the wrong shape came from something in between, such as a hotel's Wi-Fi.
  return isAxiosError(error) || error instanceof ZodError ? 'unreachable' : 'storage';
}

/** What to tell the user about a call that failed. */
export function callProblem(error: unknown): Problem {
  if (troubleOf(error) === 'storage') return { code: 'sync.trouble.storage' };
  return { code: `server.${errorCodeOf(error) ?? 'unreachable'}` };
}
