import { create } from 'zustand';
import type { Family } from '@/domain/protocol';
import type { Api } from '../api/client';
import type { Store } from '../db/store';
import type { SyncEngine } from '../sync/engine';
import type { Exchange } from '../sync/exchange';
import type { StoredAccount } from '../sync/lost-place';

/** All that belongs to the signed-in account. */
export interface Session {
  store: Store;
  api: Api;
  exchange: Exchange;
  sync: SyncEngine;
}

interface SessionState {
  phase: 'starting' | 'signedOut' | 'signedIn' | 'newerDatabase' | 'storageFailed';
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
