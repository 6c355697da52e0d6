import { z } from 'zod';
import { plainText, refuse, type Parsed } from './parsed';

export interface TextLimit {
  min: 0 | 1;
  max: number;
}

/** Limits count code points, so that an emoji is one character on the phone and the server alike. */
export function characterCount(text: string): number {
  return Array.from(text.trim()).length;
}

export function parseText(typed: string, { min, max }: TextLimit): Parsed<string> {
  const count = characterCount(typed);
  if (count < min) return refuse('required');
  if (count > max) return refuse('tooLong', { max, count: count - max });
  return { value: typed.trim() };
}

export const emailSchema = z
  .string()
  .transform((typed) => plainText(typed).toLowerCase())
  .pipe(z.email({ pattern: z.regexes.html5Email, error: 'must be an e-mail address' }).max(254));

export function parseEmail(typed: string): Parsed<string> {
  const { data } = emailSchema.safeParse(typed);
  return data ? { value: data } : refuse('email');
}

export const CODE_LENGTH = 6;

/** Sign-in and invite codes, however they were spaced or cased. */
export function plainCode(typed: string): string {
  return plainText(typed).replace(/[\s-]/g, '').toUpperCase();
}

export function parseCode(typed: string): Parsed<string> {
  const code = plainCode(typed);
  return code.length === CODE_LENGTH ? { value: code } : refuse('codeLength', { length: CODE_LENGTH });
}
