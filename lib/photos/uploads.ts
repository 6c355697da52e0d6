import { createStore } from 'zustand';
import type { Api } from '../api/client';
import { listEntries } from '../db/entries';
import type { Store } from '../db/store';
import { RetryingJob } from '../sync/retrying';
import { sendPhoto } from './calls';
import { notePhotoState } from './entries';
import { keyOf, type PhotoFolder } from './folder';

const LONGEST_RETRY_MS = 60_000;

export type UnsentState = 'pending' | 'failed';

/** Sends the photos that this phone holds and the server does not, one at a time. */
export class Uploads {
  /** By photo id. A photo that another phone has yet to send is not among them. */
  readonly unsent = createStore<Record<string, UnsentState>>(() => ({}));
  private readonly job = new RetryingJob(() => this.sendAll(), LONGEST_RETRY_MS);

  constructor(
    private readonly store: Store,
    private readonly api: Api,
    private readonly folder: PhotoFolder,
    private readonly stopping: AbortSignal,
  ) {
    stopping.addEventListener('abort', () => this.job.stop());
  }

  /** Tries now, without waiting out the backoff. */
  retry(): void {
    this.job.request();
  }

  /** Looks at the photo entries again. Only a newcomer starts a round, or a failure's own write would undo the backoff. */
  async refresh(): Promise<void> {
    const waiting = await this.store.read(async (db) => [
      ...(await listEntries(db, 'photo', { kind: 'pending' })),
      ...(await listEntries(db, 'photo', { kind: 'failed' })),
    ]);
    const found = await Promise.all(waiting.map(({ id }) => this.folder.has(keyOf(id, 'full'))));
    const held = waiting.filter((_, index) => found[index]);
    const known = this.unsent.getState();
    this.unsent.setState(
      Object.fromEntries(held.map((one) => [one.id, one.uploadState as UnsentState])),
      true,
    );
    if (held.some(({ id }) => !(id in known))) this.job.request();
  }

  private async sendAll(): Promise<void> {
    await this.refresh();
    let failures = 0;
    for (const id of Object.keys(this.unsent.getState())) {
      if (!(await this.send(id))) failures += 1;
    }
    if (failures > 0) throw new Error(`${failures} photos did not get through.`);
  }

  private async send(id: string): Promise<boolean> {
    const objectKey = await this.folder
      .formPart(keyOf(id, 'full'))
      .then((file) => sendPhoto(this.api, id, file, this.stopping))
      .catch(() => null);
    if (this.stopping.aborted) return false;
    await this.store.write((tx) =>
      notePhotoState(
        tx,
        id,
        objectKey === null ? { uploadState: 'failed' } : { uploadState: 'uploaded', objectKey },
      ),
    );
    return objectKey !== null;
  }
}
