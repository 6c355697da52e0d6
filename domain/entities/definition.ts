import type { z } from 'zod';

/** All that storage and sync need to know of an entity, on the phone and the server alike. */
export interface EntityDefinition<Payload> {
  schema: z.ZodType<Payload>;
  /** The rules that hold for every `type`, one of a later release included. */
  anyType?: z.ZodType<Record<string, unknown>>;
  /** The data format that added each field, for those that format 1 lacks. An earlier sender cannot drop them. */
  addedFields?: Record<string, number>;
  /** What an earlier sender's edit of `stored` says of the fields that it lacks. */
  impliedByEdit?(stored: Payload, edited: Payload, now: number): Partial<Payload>;
  /** Added fields that the server keeps beside a tombstone, for an earlier release that brings the entry back. No words. */
  keptForUndo?: string[];
  /** The fields that hold a person's own words, which never give way in silence. */
  typedFields?: string[];
  /** The entry ends by becoming another. Words that its deletion crossed are set aside for that one, and raise no notice. */
  handsOverWords?: boolean;
  /** Of two phones that each made the entry, whether the values of `ours` stand. Undefined leaves it to the later edit. */
  outranks?(ours: Payload, theirs: Payload): boolean | undefined;
  /** Values that do justice to two edits which crossed, and stand whichever is later. No `base`: each phone made the entry. */
  reconcile?(ours: Payload, theirs: Payload, base: Payload | null): Partial<Payload>;
  /** Whether an entry that one phone made stands against the later deletion of what another made under the same id. */
  outlives?(made: Payload, deleted: Payload | null): boolean;
  /** What the phone's lists are ordered and paged by. */
  sortKey(payload: Payload): string;
  /** A second indexed column, to filter lists by. */
  kind?(payload: Payload): string | null;
  /** A date or instant that may not lie in the future. Undefined for what is yet to happen. */
  happenedAt?(payload: Payload): string | undefined;
  /** The one user who receives the entry; without it, the whole family does. */
  privateTo?(payload: Payload): string;
  /** Losing to a newer edit is not worth a notice, except for `typedFields`. */
  losesQuietly?: boolean;
}

export function defineEntity<Payload>(definition: EntityDefinition<Payload>): EntityDefinition<Payload> {
  return definition;
}
