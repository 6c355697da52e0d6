import type { z } from 'zod';
import type { EntityName, Payload } from './entities';

export const MOST_CHANGES_PER_PUSH = 500;
export const LONGEST_WAIT_SECONDS = 25;
export const MOST_CO_CAREGIVERS = 6;
export const MOST_PHOTO_BYTES = 15 * 1024 * 1024;

export const PLANS = ['monthly', 'yearly'] as const;
export type Plan = (typeof PLANS)[number];

/** Every error that the server answers with, and its HTTP status. */
export const ERROR_STATUS = {
  bad_request: 400,
  wrong_code: 400,
  already_in_family: 400,
  owner_cannot_leave: 400,
  unauthorized: 401,
  refresh_refused: 401,
  account_deleted: 401,
  purchases_off: 402,
  no_family: 403,
  not_your_family: 403,
  owner_only: 403,
  loopback_only: 403,
  not_found: 404,
  unknown_invite_code: 404,
  family_full: 409,
  cursor_invalid: 410,
  too_large: 413,
  unsupported_type: 415,
  invalid_entry: 422,
  too_many_requests: 429,
  server_fault: 500,
  unavailable: 503,
  mail_failed: 503,
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
}

export interface FamilyMember {
  userId: string;
  email: string;
  role: 'owner' | 'caregiver';
}

export interface Family {
  id: string;
  ownerId: string;
  inviteCode: string;
  createdAt: string;
  premium: boolean;
  members: FamilyMember[];
}

export interface Membership {
  isMember: boolean;
  memberUntil: string | null;
}

/** The server's last return to a backup. Families created between these two instants were lost with it. */
export interface Restoration {
  newestFamilyAt: string | null;
  restoredAt: string;
}

export interface Account {
  user: Membership & { id: string; email: string };
  family: Family | null;
  /** When the user entered `family`. */
  joinedAt?: string;
  /** The server's data format. Without it, 1. */
  format?: number;
  /** For phones of release 0.1.1, which erase a family that the server lacks unless this explains it. */
  restoration?: Restoration;
}

export interface StoredPhoto {
  id: string;
  objectKey: string;
}

export interface Version {
  updatedAt: string;
  deleted: boolean;
  payload: Payload | null;
}

export interface Change extends Version {
  entity: EntityName;
  id: string;
}

export interface PushedChange extends Change {
  /** The newest version that the phone had seen, or null for a new entry. A newer one makes the push a conflict. */
  baseUpdatedAt?: string | null;
}

export type PushResult =
  | { id: string; status: 200 }
  | { id: string; status: 409; current: Change }
  | { id: string; status: 403 | 422; error: ErrorBody };

export interface ChangePage {
  changes: Change[];
  cursor: string;
  more: boolean;
  /** How far the cursor is through the family's changes, from 0 to 1. */
  progress: number;
  /** The members, invite code or membership changed since the cursor that was sent. */
  familyChanged: boolean;
}

export function describeIssues({ issues }: z.ZodError): string {
  return issues
    .slice(0, 3)
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
