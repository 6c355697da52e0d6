import { createStore } from 'zustand';
import type { Api } from '@/lib/core/api/client';
import type { Reader, Store } from '@/lib/core/db/store';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import { readAttachedFamily } from '@/lib/core/sync/account';
import { RetryingJob } from '@/lib/core/sync/retrying';
import { sendPhoto } from './calls';
import { notePhotoState } from './entries';
import { fileNameOf } from './file-names';

const LONGEST_RETRY_MS = 60_000;

export type UnsentState = 'pending' | 'failed';

/** Those that have not been tried come first, so that one that keeps failing holds up no other. */
function listWaiting(db: Reader): Promise<{ id: string; state: UnsentState }[]> {
  return db.all(
    `SELECT id, kind AS state FROM entries INDEXED BY entries_by_kind
     WHERE entity = 'photo' AND baby_id IS NULL AND kind IN ('pending', 'failed') AND deleted = 0
     ORDER BY kind DESC`,
  );
}

/** Sends the photos that this phone holds and the server does not, one at a time. */
export class Uploads {
  /** By photo id. A photo that another phone has yet to send is not among them. */
  readonly unsent = createStore<Record<string, UnsentState>>(() => ({}));
  private readonly job = new RetryingJob(() => this.sendAll(), LONGEST_RETRY_MS);
  private looks = 0;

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

  /** Looks at the photo entries again. Only a newcomer starts a round, or noting a failure would undo the backoff. */
  async refresh(): Promise<void> {
    const known = this.unsent.getState();
    if ((await this.findUnsent()).some((id) => !(id in known))) this.job.request();
  }

  private async findUnsent(): Promise<string[]> {
    const look = ++this.looks;
    const waiting = await this.store.read(listWaiting);
    const known = this.unsent.getState();
    const isHeld = await Promise.all(
      waiting.map(({ id }) => id in known || this.folder.has(fileNameOf(id, 'full'))),
    );
    const held = waiting.filter((_, index) => isHeld[index]);
    if (look === this.looks)
      this.unsent.setState(Object.fromEntries(held.map(({ id, state }) => [id, state])), true);
    return held.map(({ id }) => id);
  }

  private async sendAll(): Promise<void> {
    let failures = 0;
    for (const id of await this.findUnsent()) {
      const family = await this.store.read(readAttachedFamily);
      if (this.stopping.aborted || !family) return;
      if (!(await this.send(family.id, id))) failures += 1;
    }
    if (failures > 0) throw new Error(`${failures} photos did not get through.`);
  }

  private async send(familyId: string, id: string): Promise<boolean> {
    const objectKey = await this.folder
      .formPart(fileNameOf(id, 'full'))
      .then((file) => sendPhoto(this.api, familyId, id, file, this.stopping))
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
