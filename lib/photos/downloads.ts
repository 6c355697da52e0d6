import type { PhotoSize } from '@/domain/photos';
import type { Api } from '@/lib/core/api/client';
import type { OpenedFile, PhotoFolder } from '@/lib/core/device/photo-files';
import { RetryingJob } from '@/lib/core/sync/retrying';
import { fetchPhoto } from './calls';
import { fileNameOf } from './file-names';

const LONGEST_RETRY_MS = 30_000;
// A phone opens about five connections to a host, and syncing must not wait behind a screen of thumbnails.
const MOST_AT_ONCE = 3;

/** Gives photos from the phone's folder, and fetches into it those that it lacks. */
export class Downloads {
  private readonly watchers = new Set<RetryingJob>();
  private readonly underWay = new Map<string, Promise<void>>();
  private fetching = new AbortController();

  constructor(
    private readonly api: Api,
    private readonly folder: PhotoFolder,
  ) {}

  /**
   * Calls `show` once the photo is on the phone, however long that takes, and `onAbsent` if it has to be fetched first.
   * Returns the function that lets go of it.
   */
  watch(id: string, size: PhotoSize, show: (uri: string) => void, onAbsent?: () => void): () => void {
    let wanted = true;
    let file: OpenedFile | null = null;
    const job: RetryingJob = new RetryingJob(async () => {
      const key = fileNameOf(id, size);
      file = await this.folder.open(key);
      if (!file) {
        if (wanted) onAbsent?.();
        await this.fetch(id, size, () => wanted).catch(() => undefined);
        // A photo from an archive has no thumbnail until the server has made one.
        file = (await this.folder.open(key)) ?? (await this.folder.open(fileNameOf(id, 'full')));
      }
      if (!file) throw new Error('The photo has not arrived.');
      this.forget(job);
      if (wanted) show(file.uri);
      else file.close();
    }, LONGEST_RETRY_MS);

    this.watchers.add(job);
    job.request();
    return () => {
      wanted = false;
      this.forget(job);
      file?.close();
    };
  }

  /** The photo, or its other size when only that is to be had, or null. */
  async dataUri(id: string, size: PhotoSize, mayFetch: boolean): Promise<string | null> {
    if (mayFetch && !(await this.folder.has(fileNameOf(id, size))))
      await this.fetch(id, size, () => true).catch(() => undefined);
    for (const key of [fileNameOf(id, size), fileNameOf(id, size === 'full' ? 'thumb' : 'full')]) {
      if (await this.folder.has(key)) return `data:image/jpeg;base64,${await this.folder.readBase64(key)}`;
    }
    return null;
  }

  /** Tries the missing photos now, without waiting out the backoff. */
  retry(): void {
    this.watchers.forEach((job) => job.request());
  }

  /** Ends all fetching, so that nothing lands in a folder that is being erased. */
  cancelAll(): void {
    this.watchers.forEach((job) => this.forget(job));
    this.fetching.abort();
    this.fetching = new AbortController();
  }

  private forget(job: RetryingJob): void {
    job.stop();
    this.watchers.delete(job);
  }

  private async fetch(id: string, size: PhotoSize, isWanted: () => boolean): Promise<void> {
    const key = fileNameOf(id, size);
    const { signal } = this.fetching;
    while (this.underWay.size >= MOST_AT_ONCE && !this.underWay.has(key)) {
      await Promise.race(this.underWay.values()).catch(() => undefined);
      if (!isWanted()) return;
    }
    const download =
      this.underWay.get(key) ??
      fetchPhoto(this.api, id, size, signal)
        .then((bytes) => this.folder.write(key, bytes))
        .finally(() => this.underWay.delete(key));
    this.underWay.set(key, download);
    await download;
  }
}
