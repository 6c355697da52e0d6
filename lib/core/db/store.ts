import { Semaphore } from 'async-mutex';
import type { EntityName } from '@/domain/entities';

export type SqlValue = string | number | null;

/** The part of expo-sqlite that the app uses. */
export interface Connection {
  execAsync(statements: string): Promise<void>;
  runAsync(statement: string, values: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(statement: string, values: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

/** What a write changed. */
export type Topic =
  | EntityName
  | 'account'
  | 'cursor'
  | 'notices'
  | 'noticeAdded'
  /** The queue moved at all. */
  | 'outbox'
  /** There is something new to send. */
  | 'queued'
  | 'familyCleared'
  /** The server went back to a backup, and may lack what it had accepted. */
  | 'serverRestored';

export interface Reader {
  all<Row>(statement: string, ...values: SqlValue[]): Promise<Row[]>;
}

export interface Transaction extends Reader {
  readonly userId: string;
  readonly now: number;
  /** Returns the number of rows changed. */
  run(statement: string, ...values: SqlValue[]): Promise<number>;
  /** Listeners hear of it after the commit. */
  announce(...topics: Topic[]): void;
}

// A read takes one place and a write takes them all, in the order of asking.
const ALL_PLACES = 1000;

type Listener = (topics: ReadonlySet<Topic>) => void;

/** One account's database. One connection cannot keep transactions apart, so a write has it alone. */
export class Store {
  private readonly places = new Semaphore(ALL_PLACES);
  private readonly listeners = new Set<Listener>();
  private readonly reader: Reader = {
    all: (statement, ...values) => this.connection.getAllAsync(statement, values),
  };

  constructor(
    private readonly connection: Connection,
    readonly userId: string,
    readonly now: () => number = () => Date.now(),
  ) {}

  read<Result>(work: (db: Reader) => Promise<Result>): Promise<Result> {
    return this.places.runExclusive(() => work(this.reader));
  }

  async write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const topics = new Set<Topic>();
    const result = await this.alone(() =>
      inTransaction(this.connection, () =>
        work({
          ...this.reader,
          userId: this.userId,
          now: this.now(),
          run: async (statement, ...values) => (await this.connection.runAsync(statement, values)).changes,
          announce: (...changed) => changed.forEach((topic) => topics.add(topic)),
        }),
      ),
    );
    if (topics.size > 0) this.listeners.forEach((listener) => listener(topics));
    return result;
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.alone(() => this.connection.closeAsync());
  }

  private alone<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.places.runExclusive(work, ALL_PLACES);
  }
}

export async function inTransaction<Result>(
  connection: Connection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite has already rolled back by itself after some errors, such as a full disk.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
