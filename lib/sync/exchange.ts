import { ENTITY_NAMES } from '@/domain/entities';
import { MOST_CHANGES_PER_PUSH, type Account, type Change } from '@/domain/protocol';
import { errorCodeOf, type Api } from '../api/client';
import { fetchAccount, pullChanges, pushChanges } from '../api/calls';
import { readFact, writeFact } from '../db/facts';
import type { Reader, Store, Transaction } from '../db/store';
import { readAccount, saveAccount } from './account';
import { enqueueEverything, readWaiting } from './outbox';
import { receiveRefusal, receiveVersions } from './receive';

export interface Progress {
  cursor: string;
  /** The phone has once reached the end of the family's changes. */
  restored: boolean;
}

const PROGRESS = 'family.progress';

export async function readProgress(db: Reader): Promise<Progress> {
  return (await readFact<Progress>(db, PROGRESS)) ?? { cursor: '', restored: false };
}

const readFamilyId = async (db: Reader): Promise<string | undefined> => (await readAccount(db))?.family?.id;

/** The single steps of syncing. Each may fail at any point, or overlap another, and be repeated. */
export class Exchange {
  private accountTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly store: Store,
    private readonly api: Api,
  ) {}

  /** Calls take turns, so that an older answer can never undo a newer one. */
  refreshAccount(alongside?: (tx: Transaction, account: Account) => Promise<void>): Promise<void> {
    const refreshed = this.accountTurn.then(async () => {
      const account = await fetchAccount(this.api);
      await this.store.write(async (tx) => {
        await saveAccount(tx, account);
        await alongside?.(tx, account);
      });
    });
    this.accountTurn = refreshed.catch(() => undefined);
    return refreshed;
  }

  /** Takes in one page. Returns whether there is more to pull. */
  async pull(waitSeconds = 0, signal?: AbortSignal): Promise<boolean> {
    const [familyId, { cursor, restored }] = await this.store.read((db) =>
      Promise.all([readFamilyId(db), readProgress(db)]),
    );
    if (!familyId) return false;
    const advance = (to: Progress, work: (tx: Transaction) => Promise<void>): Promise<boolean | undefined> =>
      this.writeFor(familyId, async (tx) => {
        if ((await readProgress(tx)).cursor !== cursor) return false;
        await work(tx);
        await writeFact(tx, PROGRESS, to);
        tx.announce('cursor');
        return true;
      });

    try {
      const page = await pullChanges(this.api, cursor, restored ? waitSeconds : 0, signal);
      // A pull from the start names no family, so the account must show that it is still the same one.
      if (page.familyChanged || cursor === '') await this.refreshAccount();
      if (page.cursor === cursor) return false;
      const known = page.changes.filter(({ entity }) => ENTITY_NAMES.includes(entity));
      const to = { cursor: page.cursor, restored: restored || !page.more };
      const advanced = await advance(to, (tx) => receiveVersions(tx, known));
      return page.more || !advanced;
    } catch (error) {
      const code = errorCodeOf(error);
      if (code !== 'no_family' && code !== 'cursor_invalid') throw error;
      await this.refreshAccount();
      await advance({ cursor: '', restored }, enqueueEverything);
      return true;
    }
  }

  /** Sends one batch. Returns whether there was anything to send. */
  async push(): Promise<boolean> {
    const [familyId, waiting] = await this.store.read((db) =>
      Promise.all([readFamilyId(db), readWaiting(db, MOST_CHANGES_PER_PUSH)]),
    );
    if (!familyId || waiting.length === 0) return false;
    const results = await pushChanges(
      this.api,
      waiting.map(({ version, queued }) => ({ ...version, baseUpdatedAt: queued?.base?.updatedAt ?? null })),
    );

    await this.writeFor(familyId, async (tx) => {
      const onServer: Change[] = [];
      for (const [index, { version }] of waiting.entries()) {
        const result = results[index];
        if (result?.id !== version.id)
          throw new Error('The answer does not match the changes that were sent.');
        if (result.status === 200) onServer.push(version.deleted ? { ...version, payload: null } : version);
        else if (result.status === 409) onServer.push(result.current);
        else await receiveRefusal(tx, version, result.error.message);
      }
      await receiveVersions(tx, onServer);
    });
    return true;
  }

  /** Pulls to the end, then empties the queue. */
  async syncOnce(): Promise<void> {
    while (await this.pull());
    while (await this.push());
  }

  /** Skips the work if the phone has left that family since the call was sent. */
  private writeFor<Result>(
    familyId: string,
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result | undefined> {
    return this.store.write(async (tx) => ((await readFamilyId(tx)) === familyId ? work(tx) : undefined));
  }
}
