import { z } from 'zod';
import { HOUR_MS } from '@/domain/calendar';
import { definitionOf, ENTITY_NAMES, isSameValue, type Payload } from '@/domain/entities';
import { idField, instantField } from '@/domain/entities/fields';
import { DATA_FORMAT, parsePayload, type ParsedPayload } from '@/domain/entities/formats';
import { describeIssues, type PushedChange, type PushResult } from '@/domain/protocol';

// Leaves room for a wrong clock and for the furthest zone.
const FUTURE_ALLOWANCE_HOURS = 48;
// These bound the fields that the server keeps without knowing them.
const LONGEST_PAYLOAD = 65_536;
const DEEPEST_NESTING = 16;

const envelope = z.object({
  entity: z.enum(ENTITY_NAMES),
  id: idField,
  updatedAt: instantField,
  baseUpdatedAt: instantField.nullish(),
  deleted: z.boolean(),
  payload: z.unknown().optional(),
});

const owners = z.object({ familyId: idField.nullish(), babyId: idField.nullish() });

export interface CheckedChange extends PushedChange {
  parsed: ParsedPayload;
  /** The payload as it was sent. */
  given: Payload;
}

function invalid(id: unknown, message: string): PushResult {
  return { id: typeof id === 'string' ? id : '', status: 422, error: { code: 'invalid_entry', message } };
}

function nestsDeeper(value: unknown, levels: number): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return levels === 0 || Object.values(value).some((inner) => nestsDeeper(inner, levels - 1));
}

/** Checks one change against the data model, and gives it back normalised or gives its refusal. */
export function validateChange(sent: unknown): CheckedChange | PushResult {
  const sentId = (sent as { id?: unknown } | null)?.id;
  const { data: change, error } = envelope.safeParse(sent);
  if (error) return invalid(sentId, describeIssues(error));

  const parsed = parsePayload(change.entity, change.payload);
  const given = change.payload as Payload;
  if (change.deleted) return { ...change, payload: parsed.known, parsed, given };
  const named = owners.safeParse(given);
  const broken = parsed.known ? named.error : parsed.error;
  if (broken) return invalid(sentId, describeIssues(broken));
  if (nestsDeeper(given, DEEPEST_NESTING))
    return invalid(sentId, `nests over ${DEEPEST_NESTING} levels deep`);

  return { ...change, payload: { ...parsed.known, ...named.data } as Payload, parsed, given };
}

/** The JSON to store over `stored`, from a sender of that format. No release drops what it does not know. */
export function payloadToStore(
  change: CheckedChange,
  stored: Payload,
  format: number,
  now: number,
): string | PushResult {
  const { entity, id, given, parsed } = change;
  const isNewChoice = (field: string): boolean =>
    !(field in stored && isSameValue(given[field], stored[field]));
  if (parsed.error && format <= DATA_FORMAT && parsed.laterChoices.some(isNewChoice))
    return invalid(id, describeIssues(parsed.error));

  const payload = { ...change.payload };
  const { addedFields, impliedByEdit, happenedAt } = definitionOf(entity);
  let isCompleted = false;
  for (const [field, value] of Object.entries({ ...stored, ...given })) {
    const senderLacks = !(field in given) && (addedFields?.[field] ?? 1) > format;
    if (senderLacks || !(field in payload)) payload[field] = value;
    isCompleted ||= senderLacks;
  }
  // What the sender changed may bear on the fields that it lacks, as a new cover does on the list of photos.
  if (isCompleted) {
    for (const [field, value] of Object.entries(impliedByEdit?.(stored, payload, now) ?? {}))
      if (!(field in given)) payload[field] = value;
    Object.assign(payload, parsePayload(entity, payload).known);
  }
  const happened = happenedAt?.(payload);
  if (happened && Date.parse(happened) > now + FUTURE_ALLOWANCE_HOURS * HOUR_MS)
    return invalid(id, `${happened} is in the future`);
  // These are the change's own, or the server's to set.
  for (const field of ['id', 'updatedAt', 'deleted', 'authorId']) delete payload[field];
  const json = JSON.stringify(payload);
  return json.length > LONGEST_PAYLOAD ? invalid(id, `is over ${LONGEST_PAYLOAD} characters of JSON`) : json;
}
