import { Mutex } from 'async-mutex';
import type { Account, Tokens } from '@/domain/protocol';
import { deleteAccount, endSignIn, fetchAccount, requestCode, verifyCode } from '@/lib/core/api/calls';
import { createOpenApi, createSignedInApi, type Refused } from '@/lib/core/api/client';
import { NewerDatabaseError } from '@/lib/core/db/migrations';
import { deleteStore, openStore } from '@/lib/core/db/open';
import type { Store } from '@/lib/core/db/store';
import { readSecret, writeSecret } from '@/lib/core/device/secrets';
import { serverAddress } from '@/lib/core/device/server-address';
import { yieldToScreen } from '@/lib/core/device/yield-to-screen';
import { currentSession, useSessionState, type Session } from '@/lib/core/session/state';
import { readAccount, saveAccount } from '@/lib/core/sync/account';
import { SyncEngine } from '@/lib/core/sync/engine';
import { Exchange } from '@/lib/core/sync/exchange';
import { findLostPlace, lostInRestore } from '@/lib/core/sync/lost-place';
import { useOpenDialog } from '@/lib/kit/feedback/dialog';
import { hideSnackbar, showSnackbar } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';
import { sessionWorkers } from './workers';

interface Credentials extends Tokens {
  userId: string;
}

const CREDENTIALS = 'credentials';
/** The account whose sign-in the server ended, and whose data waits on this phone. */
const LAPSED = 'lapsed';
/** Tokens whose account is still being fetched. Their code is used up, so the next start carries on with them. */
const VERIFIED = 'verified';
const SYNC_DELAY_MS = 120;

const openApi = createOpenApi(serverAddress());
// A refusal can arrive while a session is still starting, and the background task while the app is.
const sessionChange = new Mutex();
let running: { session: Session; stops: (() => void)[] } | undefined;

async function eraseOutsideDatabase(userId: string): Promise<void> {
  await Promise.all(sessionWorkers.map((worker) => worker.erase?.(userId)));
}

async function publishAccount(store: Store): Promise<void> {
  const account = await store.read(readAccount);
  useSessionState.setState((state) => ({ account, family: account?.family ?? state.family }));
}

async function startSession(store: Store, { userId, ...tokens }: Credentials): Promise<void> {
  const api = createSignedInApi(openApi, {
    tokens,
    async onRefreshed(fresh) {
      if (running?.session === session) await writeSecret(CREDENTIALS, { userId, ...fresh });
    },
    onRefused: (code) => void sessionChange.runExclusive(() => endRefusedSession(session, code)),
  });
  const exchange = new Exchange(store, api);
  const sync = new SyncEngine(store, exchange, () => yieldToScreen(SYNC_DELAY_MS));
  const session: Session = { store, api, exchange, sync };
  const stops = [
    store.subscribe((topics) => {
      if (topics.has('account')) void publishAccount(store);
      if (topics.has('familyCleared')) void eraseOutsideDatabase(userId);
    }),
  ];
  running = { session, stops };
  useSessionState.setState({ session });
  await publishAccount(store);
  for (const worker of sessionWorkers) {
    const stop = await worker.start?.(session);
    if (stop) stops.push(stop);
  }
  useSessionState.setState({ phase: 'signedIn' });
}

/** Leaves the database in place, so that unsent changes wait for the account's next sign-in. */
async function endSession(session: Session): Promise<void> {
  if (running?.session !== session) return;
  running.stops.forEach((stop) => stop());
  running = undefined;
  useOpenDialog.getState().dialog?.settle(undefined);
  hideSnackbar();
  useSessionState.setState({ phase: 'signedOut' });
  await writeSecret(CREDENTIALS, null);
  await session.store.close();
}

const erased = new WeakSet<Session>();

async function eraseSession(session: Session): Promise<void> {
  if (erased.has(session)) return;
  erased.add(session);
  await endSession(session);
  await deleteStore(session.store.userId);
  await eraseOutsideDatabase(session.store.userId);
}

async function endRefusedSession(session: Session, code: Refused): Promise<void> {
  if (running?.session !== session) return;
  const user = useSessionState.getState().account?.user;
  if (user && code !== 'account_deleted') await writeSecret(LAPSED, { id: user.id, email: user.email });
  await (code === 'account_deleted' ? eraseSession(session) : endSession(session));
  showSnackbar({ message: t(`family.ended.${code}`), failed: code === 'refresh_refused' });
}

async function openAccount(credentials: Credentials, fetched?: Account): Promise<void> {
  const store = await openStore(credentials.userId);
  const previous = await store.read(readAccount);
  if (!fetched && !previous) {
    // On iOS the tokens outlive a reinstall, and the data does not.
    await store.close();
    await writeSecret(CREDENTIALS, null);
    return useSessionState.setState({ phase: 'signedOut' });
  }
  // Syncing, which starts next, settles what becomes of data that a restore may have cut off from its family.
  const inDoubt = fetched
    ? lostInRestore(previous, fetched) || findLostPlace(previous, fetched)
    : previous?.waitingFor;
  if (!inDoubt) {
    if (fetched) await store.write((tx) => saveAccount(tx, fetched));
    // Without a family, this finishes an erasing that the app's end may have cut short.
    const family = (fetched ?? previous)?.family;
    if (!family || family.id !== previous?.family?.id) await eraseOutsideDatabase(store.userId);
  }
  if (fetched) {
    await writeSecret(CREDENTIALS, credentials);
    await writeSecret(VERIFIED, null);
  }
  await startSession(store, credentials);
}

function fetchAccountOf({ accessToken }: Tokens): Promise<Account> {
  const headers = { Authorization: `Bearer ${accessToken}` };
  return fetchAccount((request) => openApi({ ...request, headers }));
}

async function resumeSignIn(): Promise<void> {
  const tokens = await readSecret<Tokens>(VERIFIED);
  const account = tokens && (await fetchAccountOf(tokens).catch(() => null));
  if (account) return openAccount({ userId: account.user.id, ...tokens }, account);
  if (tokens) await writeSecret(VERIFIED, null);
  useSessionState.setState({ phase: 'signedOut' });
}

function showStartFailure(error: unknown): void {
  console.error(error);
  useSessionState.setState({
    phase: error instanceof NewerDatabaseError ? 'newerDatabase' : 'storageFailed',
  });
}

/** Opens the signed-in account, if there is one, without waiting for the network. Repeating it does nothing. */
export function resumeSession(): Promise<void> {
  return sessionChange
    .runExclusive(async () => {
      if (useSessionState.getState().phase !== 'starting') return;
      const credentials = await readSecret<Credentials>(CREDENTIALS);
      await (credentials ? openAccount(credentials) : resumeSignIn());
    })
    .catch(showStartFailure);
}

export function sendCode(email: string): Promise<void> {
  return requestCode(openApi, email);
}

export async function signIn(email: string, code: string): Promise<void> {
  const lapsed = await readSecret<{ id: string; email: string }>(LAPSED);
  const formerId = lapsed?.email === email ? lapsed.id : undefined;
  const tokens = await verifyCode(openApi, email, code, formerId);
  await writeSecret(VERIFIED, tokens);
  const account = await fetchAccountOf(tokens);
  await sessionChange
    .runExclusive(() => openAccount({ userId: account.user.id, ...tokens }, account))
    .catch(showStartFailure);
  if (formerId) await writeSecret(LAPSED, null);
}

/** Signs out by choice, and removes the account's data from this phone. */
export function signOut(): Promise<void> {
  const session = currentSession();
  return sessionChange.runExclusive(async () => {
    const credentials = await readSecret<Credentials>(CREDENTIALS);
    // Offline, the token is only forgotten here, and lapses on the server by itself.
    if (credentials) endSignIn(openApi, credentials.refreshToken).catch(() => undefined);
    await eraseSession(session);
  });
}

/** Deletes the account on the server, and only then on this phone. */
export async function destroyAccount(): Promise<void> {
  const session = currentSession();
  await deleteAccount(session.api);
  await sessionChange.runExclusive(() => eraseSession(session));
  showSnackbar({ message: t('family.ended.account_deleted') });
}
