import { z } from 'zod';
import { EARLIEST_YEAR } from '../input/date';
import { characterCount, type TextLimit } from '../input/text';

export interface Range {
  min: number;
  max: number;
}

export const idField = z.uuid('must be a uuid').toLowerCase();

export const dateField = z.iso
  .date('must be a date such as 2024-03-06')
  .refine((date) => date >= String(EARLIEST_YEAR), `must be in ${EARLIEST_YEAR} or later`);

/** Normalised to UTC with milliseconds, so that instants compare as text. */
export const instantField = z.iso
  .datetime({ offset: true, error: 'must be an instant such as 2024-03-06T09:30:00.000Z' })
  .refine(
    (instant) => instant >= String(EARLIEST_YEAR) && instant < '9000',
    'is outside the years that we store',
  )
  .transform((instant) => new Date(instant).toISOString());

export function textField({ min, max }: TextLimit): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => {
      const count = characterCount(text);
      return count >= min && count <= max;
    }, `must have ${min} to ${max} characters`);
}

export function numberField({ min, max }: Range): z.ZodNumber {
  const message = `must be from ${min} to ${max}`;
  return z.number().min(min, message).max(max, message);
}

/** An absent or null field reads as `fallback`, so that equal entries have equal payloads. */
export function optional<Value, const Fallback>(
  field: z.ZodType<Value>,
  fallback: Fallback,
): z.ZodType<Value | Fallback> {
  return field.nullish().transform((value) => value ?? fallback);
}

/** Whoever first sent the entry. The server sets it and ignores what a phone sends. */
export const authorField = z.string().nullish().catch(null);
