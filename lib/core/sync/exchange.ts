import { Mutex } from 'async-mutex';
import { isAxiosError } from 'axios';
import { MINUTE_MS } from '@/domain/calendar';
import { ERROR_STATUS, MOST_CHANGES_PER_PUSH, type Account, type ChangePage } from '@/domain/protocol';
import {
  createFamily,
  fetchAccount,
  fetchDeparted,
  fetchTime,
  pullChanges,
  pushChanges,
} from '@/lib/core/api/calls';
import { errorCodeOf, type Api } from '@/lib/core/api/client';
import { readNextBatch, readWaiting, type LocalEntry } from '@/lib/core/db/outbox';
import type { Reader, Store, Transaction } from '@/lib/core/db/store';
import { attach, clearFamily, readAccount, readAttachedFamily, saveAccount, vacuumIfDue } from './account';
import { deleteOrphans } from './orphans';
import { countAttachments, readProgress, updateProgress, type Progress } from './progress';
import { receiveResults, receiveVersions } from './receive';

/** Where the phone stood when it sent a call. An answer counts only if it still stands there. */
interface SyncPosition extends Progress {
  familyId: string | undefined;
  attachments: number;
}

const SAME_HISTORY: (keyof SyncPosition)[] = ['familyId', 'attachments'];

async function readPosition(db: Reader): Promise<SyncPosition> {
  const familyId = (await readAttachedFamily(db))?.id;
  return { familyId, attachments: await countAttachments(db), ...(await readProgress(db)) };
}

async function receivePage(tx: Transaction, page: ChangePage, { fetched, refetch }: Progress): Promise<void> {
  await receiveVersions(tx, page.changes);
  if (page.more)
    return updateProgress(tx, { cursor: page.cursor, fetched: Math.max(fetched, page.progress) });
  await deleteOrphans(tx);
  await updateProgress(tx, {
    cursor: refetch ? '' : page.cursor,
    refetch: undefined,
    fetched: 1,
    syncedAt: tx.now,
  });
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
      const { account, departed } = await this.askAfterFamily();
      await this.store.write(async (tx) => {
        await (departed ? clearFamily(tx, account) : saveAccount(tx, account));
        await alongside?.(tx, account);
      });
      await vacuumIfDue(this.store);
    });
  }

  /** The user chooses to go on without the detached family. */
  giveUpFamily(): Promise<void> {
    return this.accountChange.runExclusive(async () => {
      await this.store.write(async (tx) => {
        const { user, detached } = (await readAccount(tx)) ?? {};
        if (user && detached) await clearFamily(tx, { user, family: detached.serverFamily });
      });
      await vacuumIfDue(this.store);
    });
  }

  /** Takes in one page. Returns whether there is more to pull. */
  async pull(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const sent = await this.store.read(readPosition);
    if (!sent.familyId) return false;

    try {
      const page = await pullChanges(this.api, sent.cursor, waitSeconds, signal);
      // A pull from the start names no family, so the account must show that it is still the same one.
      if (page.familyChanged || sent.cursor === '') await this.refreshAccount();
      const isNews = page.cursor !== sent.cursor || Boolean(sent.refetch);
      if (!isNews && Math.abs(this.store.now() - (sent.syncedAt ?? 0)) < MINUTE_MS) return false;
      const advanced = await this.writeIfUnmoved(sent, [...SAME_HISTORY, 'cursor'], (tx) =>
        receivePage(tx, page, sent),
      );
      return page.more || Boolean(sent.refetch) || (isNews && !advanced);
    } catch (error) {
      await this.attachAfter(error, sent);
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
      Promise.all([readPosition(db), readNextBatch(db, this.batchSize)]),
    );
    return this.send(sent, waiting);
  }

  /** Pulls to the end, then sends all that waits and has not been refused. */
  async syncOnce(): Promise<void> {
    do await this.catchUp();
    while (await this.pushAll());
  }

  /** Tries each refused change once more: time has passed, and the server may have been updated or its clock mended. */
  async retryRefused(): Promise<void> {
    const [sent, refused] = await this.store.read((db) =>
      Promise.all([readPosition(db), readWaiting(db, -1, { refused: true })]),
    );
    while (await this.send(sent, refused.splice(0, this.batchSize)));
    // A conflict that was merged goes out as an ordinary change.
    while (await this.push());
  }

  /** How far this phone's clock is ahead of the server's, at the least. A slow answer makes no difference. */
  async clockAheadMs(): Promise<number> {
    const asked = this.store.now();
    const time = await fetchTime(this.api);
    return time === null ? 0 : Math.max(0, asked - time) + Math.min(0, this.store.now() - time);
  }

  /** If the server lacks the phone's family, finds out whether the user departed. If not, its owner makes it anew. */
  private async askAfterFamily(): Promise<{ account: Account; departed?: boolean }> {
    const account = await fetchAccount(this.api);
    const { family: held, joinedAt } = (await this.store.read(readAccount)) ?? {};
    if (!held || held.id === account.family?.id) return { account };
    if (await fetchDeparted(this.api, held.id, joinedAt ?? held.createdAt ?? new Date(0).toISOString()))
      return { account, departed: true };
    if (account.family || held.ownerId !== account.user.id) return { account };
    await createFamily(this.api, held.id);
    return { account: await fetchAccount(this.api) };
  }

  /** Starts over if the error says that the server no longer has the history that the phone knows. */
  private async attachAfter(error: unknown, sent: SyncPosition): Promise<void> {
    const code = errorCodeOf(error);
    if (code !== 'no_family' && code !== 'cursor_invalid') throw error;
    await this.refreshAccount();
    await this.writeIfUnmoved(sent, SAME_HISTORY, attach);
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

  /** Returns whether there was anything that could be sent. */
  private async send(sent: SyncPosition, waiting: LocalEntry[]): Promise<boolean> {
    // Without a cursor, the phone could not tell later that the server has lost what it accepted.
    if (!sent.familyId || sent.cursor === '' || waiting.length === 0) return false;
    const changes = waiting.map(({ version, queued }) => ({
      ...version,
      baseUpdatedAt: queued?.resent ? queued.resent.over : (queued?.base?.updatedAt ?? null),
    }));
    try {
      const results = await pushChanges(this.api, changes, sent.cursor);
      // A server of format 1 checks no cursor, and just after a restore refuses entries whose baby it lost.
      if (results.some(({ status }) => status === ERROR_STATUS.not_your_family)) await this.pull();
      const versions = waiting.map(({ version }) => version);
      await this.writeIfUnmoved(sent, SAME_HISTORY, (tx) => receiveResults(tx, versions, results));
    } catch (error) {
      // A proxy may allow less than the server does.
      const tooLarge = isAxiosError(error) && error.response?.status === ERROR_STATUS.too_large;
      if (tooLarge && waiting.length > 1) this.batchSize = Math.ceil(waiting.length / 2);
      else await this.attachAfter(error, sent);
    }
    return true;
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
