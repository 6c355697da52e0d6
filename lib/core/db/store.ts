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
  | 'imports'
  | 'notices'
  | 'noticeAdded'
  /** The queue moved at all. */
  | 'outbox'
  /** There is something new to send. */
  | 'queued'
  | 'familyCleared'
  /** The family was attached to a server that may lack any of it. */
  | 'attached'
  /** SQLite found the file damaged. */
  | 'damaged';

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

/** expo-sqlite hands on SQLite's words, but not its code. */
export function isDamage(error: unknown): boolean {
  return /file is not a database|disk image is malformed|malformed database schema/.test(String(error));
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
    return this.inTurn(1, () => work(this.reader));
  }

  async write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const topics = new Set<Topic>();
    const result = await this.inTurn(ALL_PLACES, () =>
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

  /** Writes the file and its log anew. */
  vacuum(): Promise<void> {
    return this.inTurn(ALL_PLACES, () =>
      this.connection.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE)'),
    );
  }

  subscribe(listener: Listener): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    this.listeners.clear();
    return this.inTurn(ALL_PLACES, () => this.connection.closeAsync());
  }

  private async inTurn<Result>(places: number, work: () => Promise<Result>): Promise<Result> {
    try {
      return await this.places.runExclusive(work, places);
    } catch (error) {
      if (isDamage(error)) this.listeners.forEach((listener) => listener(new Set(['damaged'])));
      throw error;
    }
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
