import type { z } from 'zod';

/** All that storage and sync need to know of an entity, on the phone and the server alike. */
export interface EntityDefinition<Payload> {
  schema: z.ZodType<Payload>;
  /** What the phone's lists are ordered and paged by. */
  sortKey(payload: Payload): string;
  /** A second indexed column, to filter lists by. */
  kind?(payload: Payload): string | null;
  /** A date or instant that may not lie in the future. */
  happenedAt?(payload: Payload): string;
  /** The one user who receives the entry; without it, the whole family does. */
  privateTo?(payload: Payload): string;
  /** The entry holds nothing that was typed, so losing to a newer edit is not worth a notice. */
  losesQuietly?: boolean;
}

export function defineEntity<Payload>(definition: EntityDefinition<Payload>): EntityDefinition<Payload> {
  return definition;
}
