import { Mutex } from 'async-mutex';
import type { Account, Tokens } from '@/domain/protocol';
import { deleteAccount, endSignIn, fetchAccount, requestCode } from '@/lib/core/api/calls';
import { createOpenApi, createSignedInApi, errorCodeOf, type Refused } from '@/lib/core/api/client';
import { fetchAccountOf, SignInAttempt } from '@/lib/core/api/sign-in';
import { NewerDatabaseError } from '@/lib/core/db/migrations';
import { deleteStore, openStore, replaceStore, type StorageOwner } from '@/lib/core/db/open';
import { isDamage, type Store } from '@/lib/core/db/store';
import { newId } from '@/lib/core/device/ids';
import { KeychainError } from '@/lib/core/device/keychain-error';
import { serverAddress } from '@/lib/core/device/server-address';
import { yieldToScreen } from '@/lib/core/device/yield-to-screen';
import { currentSession, useSessionState, type Session, type StartFailure } from '@/lib/core/session/state';
import { readAccount, saveSignIn } from '@/lib/core/sync/account';
import { SyncEngine } from '@/lib/core/sync/engine';
import { Exchange } from '@/lib/core/sync/exchange';
import { rescueUnsent } from '@/lib/core/sync/rescue';
import { upgradeFormat } from '@/lib/core/sync/upgrade';
import { useOpenDialog } from '@/lib/kit/feedback/dialog';
import { hideSnackbar, showSnackbar } from '@/lib/kit/feedback/snackbar';
import { t } from '@/lib/kit/text/i18n';
import {
  readCredentials,
  readLapsed,
  readVerified,
  writeCredentials,
  writeLapsed,
  writeVerified,
  type Credentials,
} from './credentials';
import { sessionWorkers } from './workers';

const SYNC_DELAY_MS = 120;

const openApi = createOpenApi(serverAddress());
// A refusal can arrive while a session is still starting, and the background task while the app is.
const sessionChange = new Mutex();
let running: { store: Store; session?: Session; stops: (() => void)[] } | undefined;

const ownerOf = ({ store, storageId }: Session): StorageOwner => ({ userId: store.userId, storageId });

async function eraseOutsideDatabase(owner: StorageOwner): Promise<void> {
  await Promise.all(sessionWorkers.map((worker) => worker.erase?.(owner)));
}

async function publishAccount(store: Store): Promise<void> {
  const account = await store.read(readAccount);
  useSessionState.setState((state) => ({ account, family: account?.family ?? state.family }));
}

/** Stops whatever is open, and leaves the database and the tokens in place. */
async function closeAccount(phase: 'signedOut' | StartFailure): Promise<void> {
  const { store, stops } = running ?? {};
  running = undefined;
  stops?.forEach((stop) => stop());
  useOpenDialog.getState().dialog?.settle(undefined);
  hideSnackbar();
  useSessionState.setState({ phase });
  await store?.close();
}

function failureOf(error: unknown): StartFailure {
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  if (error instanceof KeychainError) return 'keychainFailed';
  return isDamage(error) ? 'damaged' : 'storageFailed';
}

/** Opens an account in its turn. A failure takes the place of the screens, with its cause. */
function opening(work: () => Promise<void>): Promise<void> {
  return sessionChange.runExclusive(() =>
    work().catch((error: unknown) => {
      console.error(error);
      return closeAccount(failureOf(error));
    }),
  );
}

/** Does `work` in its turn, unless the session has ended by then. */
function whileOpen(session: Session, work: () => Promise<void>): void {
  sessionChange.runExclusive(() => (running?.session === session ? work() : undefined)).catch(console.error);
}

/** `fetched` is the account that has just signed in. Returns false if the phone has no data for the credentials. */
async function openAccount(credentials: Credentials, fetched?: Account): Promise<boolean> {
  const store = await openStore(credentials);
  const opened = (running = { store, stops: [] } as NonNullable<typeof running>);
  const stored = await store.read(readAccount);
  if (!stored && !fetched) return false;
  // Without a family, this finishes an erasing that the app's end may have cut short.
  if (!stored?.family) await eraseOutsideDatabase(credentials);
  if (fetched) await store.write((tx) => saveSignIn(tx, fetched));
  await upgradeFormat(store);

  const api = createSignedInApi(openApi, {
    tokens: credentials,
    async onRefreshed(fresh) {
      if (running === opened) await writeCredentials({ ...credentials, ...fresh });
    },
    onRefused: (code) => whileOpen(session, () => endRefusedSession(session, code)),
  });
  const exchange = new Exchange(store, api);
  const sync = new SyncEngine(store, exchange, () => yieldToScreen(SYNC_DELAY_MS));
  const session: Session = (opened.session = {
    store,
    storageId: credentials.storageId,
    api,
    exchange,
    sync,
  });
  opened.stops.push(
    store.subscribe((topics) => {
      if (topics.has('account')) void publishAccount(store);
      if (topics.has('familyCleared')) void eraseOutsideDatabase(credentials);
      if (topics.has('damaged')) whileOpen(session, () => closeAccount('damaged'));
    }),
  );
  useSessionState.setState({ session });
  await publishAccount(store);
  for (const worker of sessionWorkers) {
    const stop = await worker.start?.(session);
    if (stop) opened.stops.push(stop);
  }
  useSessionState.setState({ phase: 'signedIn' });
  return true;
}

/** Leaves the database in place, so that unsent changes wait for the account's next sign-in. */
async function endSession(): Promise<void> {
  await Promise.all([closeAccount('signedOut'), writeCredentials(null)]);
}

const erased = new WeakSet<Session>();

async function eraseSession(session: Session): Promise<void> {
  if (erased.has(session)) return;
  erased.add(session);
  if (running?.session === session) await endSession();
  await deleteStore(ownerOf(session));
  await eraseOutsideDatabase(ownerOf(session));
}

async function endRefusedSession(session: Session, code: Refused): Promise<void> {
  const user = useSessionState.getState().account?.user;
  if (user && code !== 'account_deleted') await writeLapsed(user.email, ownerOf(session));
  await (code === 'account_deleted' ? eraseSession(session) : endSession());
  showSnackbar({ message: t(`family.ended.${code}`), failed: code === 'refresh_refused' });
}

/** Data that waits for this address is opened, even if a server that started over has given the user another id. */
async function finishSignIn(tokens: Tokens, account: Account): Promise<void> {
  const { id: userId, email } = account.user;
  const lapsed = await readLapsed(email);
  const credentials = { ...tokens, userId, storageId: lapsed?.storageId ?? lapsed?.id ?? userId };
  await writeCredentials(credentials);
  await openAccount(credentials, account);
  await Promise.all([writeVerified(null), writeLapsed(email, null)]);
}

async function resume(): Promise<void> {
  const tokens = await readVerified();
  const account = tokens && (await fetchAccountOf(openApi, tokens).catch(() => null));
  if (account) return finishSignIn(tokens, account);
  if (tokens) await writeVerified(null);
  const credentials = await readCredentials();
  // On iOS the tokens outlive a reinstall, and the data does not.
  if (!credentials || !(await openAccount(credentials))) await endSession();
}

/** Opens the signed-in account, if there is one, without waiting for the network. Repeating it does nothing. */
export function resumeSession(): Promise<void> {
  return opening(async () => (useSessionState.getState().phase === 'starting' ? resume() : undefined));
}

/** After a failure to start. */
export function retryStart(): Promise<void> {
  return opening(async () => (running ? undefined : resume()));
}

/** Sets a damaged database aside, and starts on a new one. Rejects, with nothing changed, if the server is out of reach. */
export async function fetchEverythingAgain(): Promise<void> {
  const credentials = await readCredentials();
  if (!credentials) return retryStart();
  const api = createSignedInApi(openApi, {
    tokens: credentials,
    onRefreshed: (fresh) => writeCredentials({ ...credentials, ...fresh }),
    onRefused() {},
  });
  // With a sign-in that has ended, the new database waits for the next one.
  const account = await fetchAccount(api).catch((error: unknown) => {
    if (errorCodeOf(error) === 'refresh_refused' || errorCodeOf(error) === 'account_deleted') return null;
    throw error;
  });
  await opening(async () => {
    await replaceStore(credentials, async (fresh, damaged) => {
      if (damaged) await rescueUnsent(fresh, damaged);
      if (account) await fresh.write((tx) => saveSignIn(tx, account));
    });
    await resume();
  });
}

export function sendCode(email: string): Promise<void> {
  return requestCode(openApi, email);
}

let attempt: SignInAttempt | undefined;

export async function signIn(email: string, code: string): Promise<void> {
  const formerId = (await readLapsed(email))?.id;
  attempt ??= new SignInAttempt(openApi, newId());
  const { tokens, account } = await attempt.run({ email, code, formerId }, writeVerified);
  attempt = undefined;
  // It may still be asking the user to sign in.
  hideSnackbar();
  await opening(() => finishSignIn(tokens, account));
}

/** Signs out by choice, and removes the account's data from this phone. */
export function signOut(): Promise<void> {
  const session = currentSession();
  return sessionChange.runExclusive(async () => {
    const credentials = await readCredentials();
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
