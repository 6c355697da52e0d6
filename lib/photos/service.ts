import type { Session } from '../session/state';
import { Downloads } from './downloads';
import { PICKED } from './entries';
import { keyOf, type PhotoFolder } from './folder';
import type { PreparedImage } from './prepared';
import { Uploads } from './uploads';
import { writeFact } from '../db/facts';

/** One account's photos on this phone. */
export class PhotoService {
  readonly uploads: Uploads;
  readonly downloads: Downloads;
  private readonly stopping = new AbortController();
  private unsubscribe?: () => void;

  constructor(
    private readonly session: Pick<Session, 'store' | 'api' | 'exchange'>,
    readonly folder: PhotoFolder,
  ) {
    this.uploads = new Uploads(session.store, session.api, folder, this.stopping.signal);
    this.downloads = new Downloads(session.api, folder);
  }

  start(): void {
    this.unsubscribe = this.session.store.subscribe((topics) => {
      if (topics.has('familyCleared')) this.downloads.cancelAll();
      if (topics.has('photo')) {
        this.uploads.refresh().catch(() => this.uploads.retry());
        this.downloads.retry();
      }
    });
    this.wake();
  }

  /** For when the server may have come within reach. */
  wake(): void {
    this.uploads.retry();
    this.downloads.retry();
  }

  stop(): void {
    this.unsubscribe?.();
    this.stopping.abort();
    this.downloads.cancelAll();
  }

  /** Puts a picked picture in the phone's folder. It stays on the phone until `attachPhotos`. */
  async keep(id: string, { full, thumb }: PreparedImage['versions']): Promise<void> {
    await this.folder.write(keyOf(id, 'full'), full.bytes);
    await this.folder.write(keyOf(id, 'thumb'), thumb.bytes);
    await this.session.store.write((tx) =>
      writeFact(tx, PICKED + id, { width: full.width, height: full.height }),
    );
  }
}
