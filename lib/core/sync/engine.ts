import { isCancel } from 'axios';
import { createStore } from 'zustand';
import { LONGEST_WAIT_SECONDS } from '@/domain/protocol';
import { troubleOf, type Trouble } from '@/lib/core/api/trouble';
import { countWaiting, readRefusals } from '@/lib/core/db/outbox';
import type { Store } from '@/lib/core/db/store';
import { readAttachedFamily } from './account';
import type { Exchange } from './exchange';
import { RetryingJob } from './retrying';

// Short, since a server that comes back raises no event on the phone.
const LONGEST_RETRY_MS = 8000;

const RETRY_REFUSED_MS = 20_000;

export interface SyncStatus {
  waiting: number;
  /** The server's reason for each waiting change that it has refused, by the entry's id. */
  refusals: Record<string, string>;
  clockAheadMs: number;
  /** Where the last attempt went wrong, if it did. */
  failing: Trouble | null;
}

/** Decides when to sync: it sends after each change, and holds a call open to hear of the family's. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({
    waiting: 0,
    refusals: {},
    clockAheadMs: 0,
    failing: null,
  }));
  private readonly sender = new RetryingJob(() => this.send(), LONGEST_RETRY_MS);
  private readonly listener = new RetryingJob(() => this.listen(), LONGEST_RETRY_MS);
  private listening?: AbortController;
  private unsubscribe?: () => void;

  constructor(
    private readonly store: Store,
    private readonly exchange: Exchange,
    /** Awaited before each run, so that the screen shows a save before syncing takes the database. */
    private readonly giveWay: () => Promise<void> = async () => undefined,
  ) {}

  start(): void {
    this.unsubscribe = this.store.subscribe((topics) => {
      if (topics.has('outbox')) void this.countQueue();
      if (topics.has('queued')) this.sender.request();
      if (topics.has('account')) this.listener.request();
    });
    void this.countQueue();
    this.syncNow();
  }

  /** Also replaces the held call, which a sleep or a change of network may have cut without a word. */
  syncNow(): void {
    this.listening?.abort();
    this.sender.request();
    this.listener.request();
  }

  stop(): void {
    this.unsubscribe?.();
    this.sender.stop();
    this.listener.stop();
    this.listening?.abort();
  }

  private async send(): Promise<void> {
    await this.giveWay();
    await this.reported(this.exchange.syncOnce());
  }

  private async listen(): Promise<void> {
    const { signal } = (this.listening = new AbortController());
    await this.giveWay();
    if (signal.aborted) return;
    await this.exchange.refreshAccount().catch((error) => this.fail(error));
    this.exchange.clockAheadMs().then(
      (clockAheadMs) => this.status.setState({ clockAheadMs }),
      () => undefined,
    );
    let behind = true;
    let retriedAt = -Infinity;
    while (!signal.aborted && (await this.store.read(readAttachedFamily))) {
      if (behind) await this.reported(this.exchange.catchUp());
      if (this.hasRefusals() && Math.abs(this.store.now() - retriedAt) > RETRY_REFUSED_MS) {
        retriedAt = this.store.now();
        await this.reported(this.exchange.retryRefused());
      }
      behind = await this.reported(this.exchange.pull(LONGEST_WAIT_SECONDS, signal));
    }
  }

  private async reported<Result>(step: Promise<Result>): Promise<Result> {
    const result = await step.catch((error) => this.fail(error));
    this.status.setState({ failing: null });
    return result;
  }

  private fail(error: unknown): never {
    if (!isCancel(error)) this.status.setState({ failing: troubleOf(error) });
    throw error;
  }

  private async countQueue(): Promise<void> {
    const [waiting, refusals] = await this.store.read((db) =>
      Promise.all([countWaiting(db), readRefusals(db)]),
    );
    this.status.setState({ waiting, refusals });
  }

  private hasRefusals(): boolean {
    return Object.keys(this.status.getState().refusals).length > 0;
  }
}
