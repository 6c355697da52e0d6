import { isCancel } from 'axios';
import { createStore } from 'zustand';
import { LONGEST_WAIT_SECONDS } from '@/domain/protocol';
import { troubleOf, type Trouble } from '@/lib/core/api/trouble';
import { countWaiting } from '@/lib/core/db/outbox';
import type { Store } from '@/lib/core/db/store';
import { readAccount } from './account';
import type { Exchange } from './exchange';
import { RetryingJob } from './retrying';

// Short, since a server that comes back raises no event on the phone.
const LONGEST_RETRY_MS = 8000;

export interface SyncStatus {
  waiting: number;
  /** Where the last attempt went wrong, if it did. */
  failing: Trouble | null;
}

/** Decides when to sync: it sends after each change, and holds a call open to hear of the family's. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ waiting: 0, failing: null }));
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
    let behind = true;
    while (!signal.aborted && (await this.store.read(readAccount))?.family) {
      if (behind) await this.reported(this.exchange.catchUp());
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
    this.status.setState({ waiting: await this.store.read(countWaiting) });
  }
}
