import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { postgresConnection } from '../db/open';
import type { Database } from '../db/tables';
import { Wakeups } from './wakeups';

const CHANNEL = 'family_changed';
const RECONNECT_MS = 1000;

/** Wakeups that also reach every other process on the same PostgreSQL, through LISTEN and NOTIFY. */
export class SharedWakeups extends Wakeups {
  private readonly processId = randomUUID();
  private readonly sending = new Set<Promise<unknown>>();
  private listener?: Client;
  private reconnect?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly db: Database,
    private readonly databaseUrl: string,
  ) {
    super();
  }

  /** Keeps trying in the background whenever the connection fails or ends. */
  async listen(): Promise<void> {
    const listener = (this.listener = new Client(postgresConnection(this.databaseUrl)));
    listener.on('error', () => void listener.end());
    listener.once('end', () => {
      if (!this.closed) this.reconnect = setTimeout(() => void this.listen(), RECONNECT_MS);
    });
    listener.on('notification', ({ payload = '' }) => {
      const [familyId = '', sender] = payload.split(' ');
      if (sender !== this.processId) super.wake(familyId);
    });
    try {
      await listener.connect();
      await listener.query(`LISTEN ${CHANNEL}`);
      // Changes may have been announced while nobody listened.
      this.wakeAll();
    } catch {
      await listener.end();
    }
  }

  override wake(familyId: string): void {
    super.wake(familyId);
    // The change is already stored. Without this notice, other processes find it when their held calls run out.
    const sent = sql`select pg_notify(${CHANNEL}, ${`${familyId} ${this.processId}`})`
      .execute(this.db)
      .catch(() => {})
      .finally(() => this.sending.delete(sent));
    this.sending.add(sent);
  }

  override async close(): Promise<void> {
    this.closed = true;
    clearTimeout(this.reconnect);
    await Promise.all([...this.sending, this.listener?.end()]);
  }
}
