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
    /** Part of every cursor. Restoring a backup replaces it. */
    epoch: string;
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
    /** On a tombstone, the fields that its entity has `keptForUndo`. They are sent to nobody. */
    kept_for_undo: string | null;
    author_id: string | null;
    private_to: string | null;
  };
  removed_babies: {
    id: string;
    family_id: string;
    /** The baby's `removedAt`, or `tombstone`. It only tells one removal from the next, and is never read as a time. */
    removal: string;
    /** By this server's clock. */
    waiting_since: string;
  };
  /** A row exists only once the file is safely stored. */
  photos: { id: string; family_id: string; content_type: string; deleted_at: string | null };
  /** Deleted families whose photo files are still to be removed. */
  departed_families: { id: string };
  /** Each time that a member went or a family was deleted, so that a phone can tell this from a loss in a restore. */
  departures: { key_hash: string; departed_at: string };
  codes: { email_hash: string; code_hash: string; tries: number; expires_at: string };
  sign_ins: {
    secret_hash: string;
    user_id: string;
    signing_key: string;
    /** How often the refresh token has rotated. */
    generation: number;
    expires_at: string;
  };
  /** Those of deleted accounts, so that their phones can be told to erase themselves. */
  deleted_sign_ins: { secret_hash: string; expires_at: string };
  tallies: { key: string; count: number; expires_at: string };
}

export type Database = Kysely<Tables>;
export type EntryRow = Tables['entries'];
export type FamilyRow = Tables['families'];
export type PhotoRow = Tables['photos'];
export type UserRow = Tables['users'];

/** The stored form of the instant that is `ms` from now. */
export function instantIn(ms: number): string {
  return new Date(Date.now() + ms).toISOString();
}
