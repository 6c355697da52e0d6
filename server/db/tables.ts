import type { Kysely } from 'kysely';
import type { EntityName } from '@/domain/entities';

/** Instants are ISO text and payloads are JSON text, so that one set of queries serves both databases. */
export interface Tables {
  facts: { name: string; value: string };
  users: { id: string; email: string; created_at: string; member_until: string | null };
  families: {
    id: string;
    owner_id: string;
    invite_code: string;
    created_at: string;
    /** Raised by every write to the family, inside that write's transaction. */
    counter: number;
    /** The counter at the last change of members, invite code or membership. */
    profile_counter: number;
  };
  members: { user_id: string; family_id: string; joined_at: string };
  entries: {
    entity: EntityName;
    id: string;
    family_id: string;
    counter: number;
    updated_at: string;
    /** Null for a tombstone. */
    payload: string | null;
    author_id: string | null;
    private_to: string | null;
  };
}

export type Database = Kysely<Tables>;
export type EntryRow = Tables['entries'];
