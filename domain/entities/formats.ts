import type { z } from 'zod';
import { definitionOf, ENTITY_NAMES, type EntityName, type Payload } from '.';

/**
 * Raised by each release that adds a field, a choice, a record type or an entity. Release 0.1.1 has format 1.
 * A later format only adds, so whatever this release knows of an entry keeps its meaning.
 */
export const DATA_FORMAT = 3;

export interface ParsedPayload {
  /** The fields that this release knows, with their defaults. Null if one breaks a rule. */
  known: Payload | null;
  /** Those of them that hold a choice or a type that only a later format can have. */
  laterChoices: string[];
  /** Why it is no payload of this release's own format. */
  error?: z.ZodError;
}

export function parsePayload(entity: EntityName, given: unknown): ParsedPayload {
  const { schema, anyType } = definitionOf(entity);
  const { data, error } = schema.safeParse(given);
  if (!error) return { known: data, laterChoices: [] };

  const fields: Payload = { ...(given as Payload) };
  const choices: Payload = {};
  for (const issue of error.issues) {
    const name = issue.path.join('.');
    if (anyType && name === 'type') {
      const common = anyType.safeParse(given);
      return { known: common.data ?? null, laterChoices: [name], error: common.error ?? error };
    }
    if (issue.code !== 'invalid_value' || (typeof fields[name] !== 'string' && fields[name] !== null))
      continue;
    // A known choice stands in, so that the other rules are still checked.
    choices[name] = fields[name];
    fields[name] = issue.values[0];
  }
  const { data: known } = schema.safeParse(fields);
  return { known: known ? { ...known, ...choices } : null, laterChoices: Object.keys(choices), error };
}

export function isKnownEntity(entity: string): boolean {
  return (ENTITY_NAMES as string[]).includes(entity);
}

/** A payload of any format as a phone stores it: with this release's defaults, and nothing dropped. */
export function withDefaults(entity: EntityName, payload: Payload): Payload {
  return isKnownEntity(entity) ? { ...payload, ...parsePayload(entity, payload).known } : payload;
}
