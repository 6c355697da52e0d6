import { createStore } from 'zustand';
import { LONGEST_WAIT_SECONDS } from '@/domain/protocol';
import type { Store } from '../db/store';
import { readAccount } from './account';
import type { Exchange } from './exchange';
import { countWaiting } from './outbox';
import { RetryingJob } from './retrying';

// Short, since a server that comes back raises no event on the phone.
const LONGEST_RETRY_MS = 8000;

export interface SyncStatus {
  waiting: number;
  /** The last attempt did not get through. */
  failing: boolean;
}

/** Decides when to sync: it sends after each change, and holds a call open to hear of the family's. */
export class SyncEngine {
  readonly status = createStore<SyncStatus>(() => ({ waiting: 0, failing: false }));
  private readonly stopping = new AbortController();
  private readonly sender = new RetryingJob(() => this.reported(this.exchange.syncOnce()), LONGEST_RETRY_MS);
  private readonly listener = new RetryingJob(() => this.listen(), LONGEST_RETRY_MS);
  private unsubscribe?: () => void;

  constructor(
    private readonly store: Store,
    private readonly exchange: Exchange,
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

  syncNow(): void {
    this.sender.request();
    this.listener.request();
  }

  stop(): void {
    this.unsubscribe?.();
    this.stopping.abort();
    this.sender.stop();
    this.listener.stop();
  }

  private async listen(): Promise<void> {
    await this.reported(this.exchange.refreshAccount());
    while ((await this.store.read(readAccount))?.family) {
      await this.reported(this.exchange.pull(LONGEST_WAIT_SECONDS, this.stopping.signal));
    }
  }

  private async reported(step: Promise<unknown>): Promise<void> {
    try {
      await step;
      this.status.setState({ failing: false });
    } catch (error) {
      this.status.setState({ failing: true });
      throw error;
    }
  }

  private async countQueue(): Promise<void> {
    this.status.setState({ waiting: await this.store.read(countWaiting) });
  }
}
