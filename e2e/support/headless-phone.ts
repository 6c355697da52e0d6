import { randomUUID } from 'node:crypto';
import { globalAgent } from 'node:http';
import { createOpenApi, createSignedInApi } from '@/lib/core/api/client';
import { createEntry, deleteEntry, editEntry } from '@/lib/core/db/edits';
import { findEntry, listEntries } from '@/lib/core/db/entries';
import { migrate } from '@/lib/core/db/migrations';
import { countWaiting, readRefusals } from '@/lib/core/db/outbox';
import { Store } from '@/lib/core/db/store';
import { saveSignIn } from '@/lib/core/sync/account';
import { Exchange } from '@/lib/core/sync/exchange';
import { listNotices } from '@/lib/core/db/notices';
import { upgradeFormat } from '@/lib/core/sync/upgrade';
import { signedInUser } from './caller';
import { connect } from './sqlite';

/** The app's storage and sync code without its screens, signed in as `user`. */
export async function headlessPhone(url, user, connection = connect()) {
  await migrate(connection);
  const open = createOpenApi(url);
  const phone = {
    connection,
    now: () => Date.now(),
    /** Stands between the phone and the server. Replace it to drop, delay or forge calls. */
    network: (request, send) => send(request),
    tokens: user.tokens,
    userId: user.userId,
    refusals: [],
    store: undefined as Store,
    api: undefined,
    exchange: undefined as Exchange,

    /** Starts the app afresh on the same database. */
    launch() {
      phone.store = new Store(connection, phone.userId, () => phone.now());
      phone.api = createSignedInApi((request) => phone.network(request, open), {
        tokens: phone.tokens,
        onRefreshed: async (tokens) => void (phone.tokens = tokens),
        onRefused: (code) => phone.refusals.push(code),
      });
      phone.exchange = new Exchange(phone.store, phone.api);
    },
    /** Signs in again, and names the id that the phone has unless told otherwise. */
    async signIn(formerId = phone.userId) {
      const again = await signedInUser(url, user.email, formerId);
      Object.assign(phone, { tokens: again.tokens, userId: again.userId, refusals: [] });
      phone.launch();
      const { body: account } = await again.send('GET', '/account');
      await phone.store.write((tx) => saveSignIn(tx, account));
      return again;
    },
    async sync() {
      const { exchange } = phone;
      await exchange.syncOnce();
      await exchange.retryRefused();
    },
    async create(entity, fields, id = randomUUID()) {
      await phone.store.write((tx) => createEntry(tx, entity, id, fields));
      return id;
    },
    edit: (entity, id, changes) =>
      phone.store.write(async (tx) => editEntry(tx, entity, await findEntry(tx, entity, id), changes)),
    remove: (entity, id) => phone.store.write((tx) => deleteEntry(tx, entity, id)),
    find: (entity, id) => phone.store.read((db) => findEntry(db, entity, id)),
    list: (entity, babyId?) => phone.store.read((db) => listEntries(db, entity, { babyId })),
    waiting: () => phone.store.read(countWaiting),
    notSent: () => phone.store.read(readRefusals),
    notices: () => phone.store.read(listNotices),
  };
  phone.launch();
  await upgradeFormat(phone.store);
  await phone.exchange.refreshAccount();
  return phone;
}

export async function syncedPhone(url, user) {
  const phone = await headlessPhone(url, user);
  await phone.sync();
  return phone;
}

/** A connection kept from before the server restarted would fail or not by the machine's timing. */
export const dropConnections = () => globalAgent.destroy();

export const isPush = ({ method, url }) => method === 'POST' && url === '/sync';

/** Syncs the phones in turn, twice, so that each has what the others sent. */
export async function syncAll(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}
