import { create } from 'zustand';
import type { Family } from '@/domain/protocol';
import type { Api } from '@/lib/core/api/client';
import type { StorageOwner } from '@/lib/core/db/open';
import type { Store } from '@/lib/core/db/store';
import type { SyncEngine } from '@/lib/core/sync/engine';
import type { Exchange } from '@/lib/core/sync/exchange';
import type { StoredAccount } from '@/lib/core/sync/account';

/** All that belongs to the signed-in account. */
export interface Session {
  store: Store;
  /** The name that the account's files are kept under. */
  storageId: string;
  api: Api;
  exchange: Exchange;
  sync: SyncEngine;
}

/** Work that lasts as long as an account is signed in. */
export interface SessionWorker {
  /** Awaited before the first screen shows. May return the function that stops the work. */
  start?(session: Session): Promise<void | (() => void)> | (() => void);
  /** Removes what it keeps outside the database, when the family's data leaves the phone. */
  erase?(owner: StorageOwner): Promise<void>;
}

export type StartFailure = 'newerDatabase' | 'storageFailed' | 'keychainFailed' | 'damaged';

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn' | StartFailure;
  // These three keep their last value after signing out or leaving, for screens that are still closing.
  session?: Session;
  account?: StoredAccount;
  family?: Family;
}

export const useSessionState = create<SessionState>(() => ({ phase: 'starting' }));

function required<Value>(value: Value | undefined): Value {
  if (!value) throw new Error('This needs a signed-in account.');
  return value;
}

export function currentSession(): Session {
  return required(useSessionState.getState().session);
}

export function useSession(): Session {
  return required(useSessionState((state) => state.session));
}

export function useAccount(): StoredAccount {
  return required(useSessionState((state) => state.account));
}

export function useFamily(): Family {
  return required(useSessionState((state) => state.family));
}
