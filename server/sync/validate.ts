import { z } from 'zod';
import { HOUR_MS } from '@/domain/calendar';
import { definitionOf, ENTITY_NAMES } from '@/domain/entities';
import { idField, instantField } from '@/domain/entities/fields';
import { describeIssues, type PushedChange, type PushResult } from '@/domain/protocol';

// Leaves room for a wrong clock and for the furthest zone.
const FUTURE_ALLOWANCE_HOURS = 48;

const envelope = z.object({
  entity: z.enum(ENTITY_NAMES),
  id: idField,
  updatedAt: instantField,
  baseUpdatedAt: instantField.nullish(),
  deleted: z.boolean(),
  payload: z.unknown().optional(),
});

/** Checks one change against the data model, and gives it back normalised or gives its refusal. */
export function validateChange(sent: unknown, now: number): PushedChange | PushResult {
  const sentId = (sent as { id?: unknown } | null)?.id;
  const invalid = (message: string): PushResult => ({
    id: typeof sentId === 'string' ? sentId : '',
    status: 422,
    error: { code: 'invalid_entry', message },
  });

  const { data: change, error } = envelope.safeParse(sent);
  if (error) return invalid(describeIssues(error));

  const definition = definitionOf(change.entity);
  const { data: payload, error: payloadError } = definition.schema.safeParse(change.payload);
  if (change.deleted) return { ...change, payload: payload ?? null };
  if (payloadError) return invalid(describeIssues(payloadError));

  const happenedAt = definition.happenedAt?.(payload);
  if (happenedAt && Date.parse(happenedAt) > now + FUTURE_ALLOWANCE_HOURS * HOUR_MS) {
    return invalid(`${happenedAt} is in the future`);
  }
  return { ...change, payload };
}
