import { baby } from './baby';
import { conflict } from './conflict';
import type { EntityDefinition } from './definition';
import { diary } from './diary';
import { ledger } from './ledger';
import { memo } from './memo';
import { milestone } from './milestone';
import { photo } from './photo';
import { record } from './record';
import { reminder } from './reminder';
import { timer } from './timer';

const entities = { baby, record, milestone, diary, photo, memo, ledger, reminder, timer, conflict };

export type EntityName = keyof typeof entities;

export type PayloadOf<Name extends EntityName> =
  (typeof entities)[Name] extends EntityDefinition<infer Payload> ? Payload : never;

/** What screens read: an entry's fields with its id. */
export type Entry<Name extends EntityName> = PayloadOf<Name> & { id: string };

/** A payload as storage and sync see it, whatever its entity. */
export interface Payload {
  [field: string]: unknown;
  babyId?: string | null;
  familyId?: string | null;
  authorId?: string | null;
}

export const ENTITY_NAMES = Object.keys(entities) as EntityName[];

export function definitionOf(entity: EntityName): EntityDefinition<Payload> {
  return entities[entity];
}

export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
}

/** The fields in which two payloads differ. The author is the server's to set, so it never counts. */
export function differingFields(a: Payload, b: Payload): string[] {
  const fields = Object.keys({ ...a, ...b });
  return fields.filter((field) => field !== 'authorId' && !isSameValue(a[field], b[field]));
}
