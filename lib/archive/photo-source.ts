import { isAxiosError } from 'axios';
import type { Api } from '@/lib/core/api/client';
import type { PhotoFolder } from '@/lib/core/device/photo-files';
import { fetchPhoto } from '@/lib/photos/calls';
import { fileNameOf } from '@/lib/photos/file-names';

/** Fetching overlaps with packing, and no more than these are in memory. */
const MOST_AT_ONCE = 3;
const LONGEST_LIMIT_SECONDS = 60;

export interface Patience {
  /** How long the server may be silent. A slow download has no limit while bytes arrive. */
  silenceMs: number;
  retryMs: number;
}

const PATIENCE: Patience = { silenceMs: 20_000, retryMs: 1500 };

/** Gives photos in full size, from the phone or else from the server. What it fetches is not kept on the phone. */
export class PhotoSource {
  private failuresInARow = 0;
  private failingSince = Infinity;
  /** When the server takes calls again, after thousands of photos in one minute. */
  private limitedUntil = 0;

  constructor(
    private readonly api: Api,
    private readonly folder: PhotoFolder,
    private readonly signal: AbortSignal,
    private readonly patience = PATIENCE,
  ) {}

  /** In order, with null for each photo that is not to be had. */
  async forEach(ids: string[], take: (id: string, bytes: Uint8Array | null) => Promise<void>): Promise<void> {
    const coming = ids.slice(0, MOST_AT_ONCE).map((id) => this.read(id));
    for (const [index, id] of ids.entries()) {
      await take(id, await coming.shift()!);
      const next = ids[index + MOST_AT_ONCE];
      if (next) coming.push(this.read(next));
    }
  }

  private async read(id: string): Promise<Uint8Array | null> {
    const held = await this.folder.read(fileNameOf(id, 'full')).catch(() => null);
    if (held) return held;
    const fetched = await this.fetch(id);
    if (fetched !== undefined || this.failuresInARow > MOST_AT_ONCE) return fetched ?? null;
    await this.pause(Math.max(this.patience.retryMs, this.limitedUntil - Date.now()));
    return (await this.fetch(id)) ?? null;
  }

  private pause(ms: number): Promise<void> {
    return new Promise((resolve) => {
      setTimeout(resolve, this.signal.aborted ? 0 : ms);
      this.signal.addEventListener('abort', () => resolve());
    });
  }

  /** Null if the server lacks the photo, and undefined if it did not say. */
  private async fetch(id: string): Promise<Uint8Array | null | undefined> {
    const startedAt = Date.now();
    // Otherwise a dead link would be waited out for each of two thousand photos.
    const isDead =
      this.failuresInARow >= MOST_AT_ONCE && startedAt - this.failingSince >= this.patience.silenceMs;
    if (isDead || this.signal.aborted) return null;
    try {
      const bytes = await this.download(id);
      [this.failuresInARow, this.failingSince] = [0, Infinity];
      return bytes;
    } catch (error) {
      const answer = isAxiosError(error) ? error.response : undefined;
      if (answer?.status === 404) return null;
      const waitSeconds = answer?.status === 429 && Number(answer.headers['retry-after']);
      if (waitSeconds && waitSeconds <= LONGEST_LIMIT_SECONDS) {
        this.limitedUntil = Date.now() + waitSeconds * 1000;
        return undefined;
      }
      this.failuresInARow += 1;
      this.failingSince = Math.min(this.failingSince, startedAt);
      return undefined;
    }
  }

  private async download(id: string): Promise<Uint8Array> {
    const call = new AbortController();
    const end = (): void => call.abort();
    let silence = setTimeout(end, this.patience.silenceMs);
    const onDownloadProgress = (): void => {
      clearTimeout(silence);
      if (!call.signal.aborted) silence = setTimeout(end, this.patience.silenceMs);
    };
    const watched: Api = (request) => this.api({ ...request, timeout: 0, onDownloadProgress });
    this.signal.addEventListener('abort', end);
    try {
      return await fetchPhoto(watched, id, 'full', call.signal);
    } finally {
      end();
      clearTimeout(silence);
      this.signal.removeEventListener('abort', end);
    }
  }
}
