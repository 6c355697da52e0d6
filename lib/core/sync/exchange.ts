import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';
import { MINUTE_MS } from '@/domain/calendar';
import { ENTITY_NAMES } from '@/domain/entities';
import {
  ERROR_STATUS,
  MOST_CHANGES_PER_PUSH,
  type Account,
  type ChangePage,
  type PushResult,
} from '@/domain/protocol';
import { createFamily, fetchAccount, fetchDeparted, pullChanges, pushChanges } from '@/lib/core/api/calls';
import { errorCodeOf, type Api } from '@/lib/core/api/client';
import { enqueueEverything, readWaiting, type LocalEntry } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { readAccount, saveAccount, saveAccountKeeping, stopWaiting } from './account';
import { familyToRemake, findLostPlace, type LostPlace } from './lost-place';
import { deleteOrphans } from './orphans';
import { countRestorations, noteRestoration, readProgress, updateProgress, type Progress } from './progress';
import { receiveResults, receiveVersions } from './receive';

/** Where the phone stood when it sent a call. An answer counts only if it still stands there. */
interface SyncPosition extends Progress {
  familyId: string | undefined;
  restorations: number;
}

const SAME_HISTORY: (keyof SyncPosition)[] = ['familyId', 'restorations'];

async function readPosition(db: Reader): Promise<SyncPosition> {
  const familyId = (await readAccount(db))?.family?.id;
  return { familyId, restorations: await countRestorations(db), ...(await readProgress(db)) };
}

async function receivePage(tx: Transaction, page: ChangePage, { fetched }: Progress): Promise<void> {
  // A newer server may hold entities that this release does not know.
  await receiveVersions(
    tx,
    page.changes.filter(({ entity }) => ENTITY_NAMES.includes(entity)),
  );
  if (page.more)
    return updateProgress(tx, { cursor: page.cursor, fetched: Math.max(fetched, page.progress) });
  await deleteOrphans(tx, { tell: true });
  await updateProgress(tx, { cursor: page.cursor, fetched: 1, syncedAt: tx.now });
}

/** The single steps of syncing. Each may fail at any point, or overlap another, and be repeated. */
export class Exchange {
  private readonly accountChange = new Mutex();
  private catchingUp?: Promise<void>;
  private batchSize = MOST_CHANGES_PER_PUSH;

  constructor(
    private readonly store: Store,
    private readonly api: Api,
  ) {}

  /** Calls take turns, so that an older answer can never undo a newer one. */
  refreshAccount(alongside?: (tx: Transaction, account: Account) => Promise<void>): Promise<void> {
    return this.accountChange.runExclusive(async () => {
      const account = await this.fetchAccountWithFamily();
      const lost = await this.confirmLostPlace(account);
      await this.store.write(async (tx) => {
        await (lost ? saveAccountKeeping(tx, account, lost) : saveAccount(tx, account));
        await alongside?.(tx, account);
      });
    });
  }

  /** Clears the family whose data the phone kept after a restore. */
  giveUpLostPlace(): Promise<void> {
    return this.accountChange.runExclusive(() => this.store.write(stopWaiting));
  }

  /** Takes in one page. Returns whether there is more to pull. */
  async pull(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const sent = await this.store.read(readPosition);
    if (!sent.familyId) return false;

    try {
      const page = await pullChanges(this.api, sent.cursor, waitSeconds, signal);
      // A pull from the start names no family, so the account must show that it is still the same one.
      if (page.familyChanged || sent.cursor === '') await this.refreshAccount();
      const isNews = page.cursor !== sent.cursor;
      if (!isNews && Math.abs(this.store.now() - (sent.syncedAt ?? 0)) < MINUTE_MS) return false;
      const advanced = await this.writeIfUnmoved(sent, [...SAME_HISTORY, 'cursor'], (tx) =>
        receivePage(tx, page, sent),
      );
      return page.more || (isNews && !advanced);
    } catch (error) {
      const code = errorCodeOf(error);
      if (code !== 'no_family' && code !== 'cursor_invalid') throw error;
      await this.refreshAccount();
      await this.writeIfUnmoved(sent, SAME_HISTORY, async (tx) => {
        await enqueueEverything(tx);
        await noteRestoration(tx);
      });
      return true;
    }
  }

  /** Pulls to the end. Callers that overlap share one run, so that no page is fetched twice. */
  catchUp(): Promise<void> {
    return (this.catchingUp ??= this.pullAll().finally(() => (this.catchingUp = undefined)));
  }

  /** Sends one batch. Returns whether there may be more to send. */
  async push(): Promise<boolean> {
    const [sent, waiting] = await this.store.read((db) =>
      Promise.all([readPosition(db), readWaiting(db, this.batchSize)]),
    );
    // Without a cursor, the phone could not tell later that the server has lost what it accepted.
    if (!sent.familyId || sent.cursor === '' || waiting.length === 0) return false;
    const results = await this.send(waiting);
    if (!results) return true;
    // A server that was just restored refuses entries whose baby it lost. Pulling finds that out.
    if (results.some((result) => 'error' in result)) await this.pull();
    await this.writeIfUnmoved(sent, SAME_HISTORY, (tx) =>
      receiveResults(
        tx,
        waiting.map(({ version }) => version),
        results,
      ),
    );
    return true;
  }

  /** Pulls to the end, then empties the queue. */
  async syncOnce(): Promise<void> {
    do await this.catchUp();
    while (await this.pushAll());
  }

  /** Makes the family anew if the server has lost it. */
  private async fetchAccountWithFamily(): Promise<Account> {
    const account = await fetchAccount(this.api);
    const lost = familyToRemake(await this.store.read(readAccount), account);
    if (!lost) return account;
    await createFamily(this.api, lost.id);
    return fetchAccount(this.api);
  }

  private async confirmLostPlace(account: Account): Promise<LostPlace | undefined> {
    const place = findLostPlace(await this.store.read(readAccount), account);
    return place && !(await fetchDeparted(this.api, place.family.id, place.since)) ? place : undefined;
  }

  private async pullAll(): Promise<void> {
    while (await this.pull());
  }

  /** Returns whether the cursor was lost on the way. */
  private async pushAll(): Promise<boolean> {
    while (await this.push());
    const { familyId, cursor } = await this.store.read(readPosition);
    return familyId !== undefined && cursor === '';
  }

  /** Gives null when the batch was too large. A proxy may allow less than the server does. */
  private async send(waiting: LocalEntry[]): Promise<PushResult[] | null> {
    try {
      return await pushChanges(
        this.api,
        waiting.map(({ version, queued }) => ({
          ...version,
          baseUpdatedAt: queued?.base?.updatedAt ?? null,
        })),
      );
    } catch (error) {
      const tooLarge = isAxiosError(error) && error.response?.status === ERROR_STATUS.too_large;
      if (!tooLarge || waiting.length === 1) throw error;
      this.batchSize = Math.ceil(waiting.length / 2);
      return null;
    }
  }

  private writeIfUnmoved(
    sent: SyncPosition,
    parts: (keyof SyncPosition)[],
    work: (tx: Transaction) => Promise<void>,
  ): Promise<boolean> {
    return this.store.write(async (tx) => {
      const now = await readPosition(tx);
      const unmoved = parts.every((part) => now[part] === sent[part]);
      if (unmoved) await work(tx);
      return unmoved;
    });
  }
}
