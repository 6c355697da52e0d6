import { writeValue } from '@/lib/core/db/key-values';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import type { PreparedImage } from '@/lib/core/device/photo-resizer';
import type { Session } from '@/lib/core/session/state';
import { readAccount } from '@/lib/core/sync/account';
import { RetryingJob } from '@/lib/core/sync/retrying';
import { Downloads } from './downloads';
import { PICKED } from './entries';
import { fileNameOf } from './file-names';
import { resendAfterRestore } from './resend';
import { PhotoDimensions } from './dimensions';
import { sweepDaily } from './sweep';
import { Uploads } from './uploads';

const LONGEST_UPKEEP_RETRY_MS = 300_000;

/** One account's photos on this phone. */
export class PhotoService {
  readonly uploads: Uploads;
  readonly downloads: Downloads;
  readonly dimensions: PhotoDimensions;
  private readonly stopping = new AbortController();
  private readonly upkeep = new RetryingJob(() => this.keepUp(), LONGEST_UPKEEP_RETRY_MS);
  private unsubscribe?: () => void;

  constructor(
    private readonly session: Pick<Session, 'store' | 'api' | 'exchange'>,
    readonly folder: PhotoFolder,
  ) {
    this.uploads = new Uploads(session.store, session.api, folder, this.stopping.signal);
    this.downloads = new Downloads(session.api, folder);
    this.dimensions = new PhotoDimensions(session.store);
  }

  start(): void {
    this.unsubscribe = this.session.store.subscribe((topics) => {
      if (topics.has('familyCleared')) this.downloads.cancelAll();
      if (topics.has('attached')) this.wake();
      if (topics.has('photo')) {
        this.uploads.refresh().catch(() => this.uploads.retry());
        this.downloads.retry();
        this.dimensions.lookAgain();
      }
    });
    this.wake();
  }

  /** For when the server may have come within reach. */
  wake(): void {
    this.uploads.retry();
    this.downloads.retry();
    this.upkeep.request();
  }

  stop(): void {
    this.unsubscribe?.();
    this.upkeep.stop();
    this.stopping.abort();
    this.downloads.cancelAll();
  }

  /** Puts a picked picture in the phone's folder. It stays on the phone until `attachPhotos`. */
  async keep(id: string, { full, thumb }: PreparedImage['versions']): Promise<void> {
    await this.folder.write(fileNameOf(id, 'full'), full.bytes);
    await this.folder.write(fileNameOf(id, 'thumb'), thumb.bytes);
    await this.session.store.write((tx) =>
      writeValue(tx, PICKED + id, { width: full.width, height: full.height }),
    );
  }

  /** Takes back `keep`, for a picture that nothing has used. */
  async drop(id: string): Promise<void> {
    for (const key of [fileNameOf(id, 'full'), fileNameOf(id, 'thumb')]) {
      if (await this.folder.has(key)) await this.folder.remove(key);
    }
    await this.session.store.write((tx) => writeValue(tx, PICKED + id, undefined));
  }

  private async keepUp(): Promise<void> {
    // Both jobs rely on having just synced.
    if ((await this.session.store.read(readAccount))?.detached) return;
    await resendAfterRestore(this.session, this.folder, this.stopping.signal);
    await sweepDaily(this.session, this.folder);
  }
}
