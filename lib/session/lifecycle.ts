import type { Account, Tokens } from '@/domain/protocol';
import { endSignIn, fetchAccount, requestCode, verifyCode } from '../api/calls';
import { createOpenApi, createSignedInApi } from '../api/client';
import { NewerDatabaseError } from '../db/migrations';
import { deleteStore, openStore } from '../db/open';
import type { Store } from '../db/store';
import { readSecret, writeSecret } from '../device/secrets';
import { serverAddress } from '../device/server-address';
import { readAccount, saveAccount } from '../sync/account';
import { SyncEngine } from '../sync/engine';
import { Exchange } from '../sync/exchange';
import { currentSession, useSessionState, type Session } from './state';
import { sessionWorkers } from './workers';

interface Credentials extends Tokens {
  userId: string;
}

const CREDENTIALS = 'credentials';

const openApi = createOpenApi(serverAddress());
let stops: (() => void)[] = [];

async function eraseOutsideDatabase(userId: string): Promise<void> {
  await Promise.all(sessionWorkers.map((worker) => worker.erase?.(userId)));
}

async function publishAccount(store: Store): Promise<void> {
  const account = await store.read(readAccount);
  useSessionState.setState((state) => ({ account, family: account?.family ?? state.family }));
}

async function startSession(store: Store, { userId, ...tokens }: Credentials): Promise<void> {
  const isCurrent = (): boolean => stops.length > 0 && currentSession() === session;
  const api = createSignedInApi(openApi, {
    tokens,
    async onRefreshed(fresh) {
      if (isCurrent()) await writeSecret(CREDENTIALS, { userId, ...fresh });
    },
    onRefused() {
      if (isCurrent()) void endSession();
    },
  });
  const exchange = new Exchange(store, api);
  const session: Session = { store, api, exchange, sync: new SyncEngine(store, exchange) };
  useSessionState.setState({ session });
  stops = [
    store.subscribe((topics) => {
      if (topics.has('account')) void publishAccount(store);
      if (topics.has('familyCleared')) void eraseOutsideDatabase(userId);
    }),
  ];
  await publishAccount(store);
  for (const worker of sessionWorkers) {
    const stop = await worker.start?.(session);
    if (stop) stops.push(stop);
  }
  useSessionState.setState({ phase: 'signedIn' });
}

/** Leaves the database in place, so that unsent changes wait for the account's next sign-in. */
async function endSession(): Promise<void> {
  stops.splice(0).forEach((stop) => stop());
  useSessionState.setState({ phase: 'signedOut' });
  await writeSecret(CREDENTIALS, null);
  await currentSession().store.close();
}

async function openAccount(credentials: Credentials, fetched?: Account): Promise<void> {
  try {
    const store = await openStore(credentials.userId);
    const previous = await store.read(readAccount);
    if (fetched) {
      await store.write((tx) => saveAccount(tx, fetched));
      if (previous?.family?.id !== fetched.family?.id) await eraseOutsideDatabase(store.userId);
      await writeSecret(CREDENTIALS, credentials);
    } else if (!previous) {
      // On iOS the tokens outlive a reinstall, and the data does not.
      await store.close();
      await writeSecret(CREDENTIALS, null);
      return useSessionState.setState({ phase: 'signedOut' });
    }
    await startSession(store, credentials);
  } catch (error) {
    console.error(error);
    useSessionState.setState({
      phase: error instanceof NewerDatabaseError ? 'newerDatabase' : 'storageFailed',
    });
  }
}

/** Opens the signed-in account, if there is one, without waiting for the network. */
export async function resumeSession(): Promise<void> {
  const credentials = await readSecret<Credentials>(CREDENTIALS);
  if (credentials) await openAccount(credentials);
  else useSessionState.setState({ phase: 'signedOut' });
}

export function sendCode(email: string): Promise<void> {
  return requestCode(openApi, email);
}

export async function signIn(email: string, code: string): Promise<void> {
  const tokens = await verifyCode(openApi, email, code);
  const headers = { Authorization: `Bearer ${tokens.accessToken}` };
  const account = await fetchAccount((request) => openApi({ ...request, headers }));
  await openAccount({ userId: account.user.id, ...tokens }, account);
}

/** Signs out by choice, and removes the account's data from this phone. */
export async function signOut(): Promise<void> {
  const { userId } = currentSession().store;
  const credentials = await readSecret<Credentials>(CREDENTIALS);
  // Offline, the token is only forgotten here, and lapses on the server by itself.
  if (credentials) endSignIn(openApi, credentials.refreshToken).catch(() => undefined);
  await endSession();
  await deleteStore(userId);
  await eraseOutsideDatabase(userId);
}
