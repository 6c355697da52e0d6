import type { PhotoSize } from '@/domain/photos';

/** After this long the sheet says what the book is waiting for. */
export const SLOW_MS = 2_000;
export const PATIENCE_MS = 10_000;

type ReadPhoto = (id: string, size: PhotoSize, mayFetch: boolean) => Promise<string | null>;

/**
 * Reads a book's photos, and fetches those that the phone lacks for as long as that goes well. Once a full photo has
 * kept it waiting it fetches only thumbnails, and once a thumbnail has, nothing.
 */
export class PhotoFetching {
  private fetches: PhotoSize | null = 'full';
  private stopWaiting?: () => void;

  constructor(
    private readonly readPhoto: ReadPhoto,
    private readonly onSlow: () => void,
  ) {}

  get gaveUp(): boolean {
    return this.fetches !== 'full';
  }

  /** Goes on with what is on the phone. */
  giveUp(): void {
    this.fetches = null;
    this.stopWaiting?.();
  }

  async read(id: string, size: PhotoSize): Promise<string | null> {
    while (this.fetches) {
      const fetched = size === 'full' ? this.fetches : size;
      const uri = await this.inTime(this.readPhoto(id, fetched, true));
      if (uri !== undefined && fetched === size) return uri;
      if (uri !== undefined) break;
      this.fetches &&= fetched === 'full' ? 'thumb' : null;
    }
    return this.readPhoto(id, size, false);
  }

  /** Undefined when the wait was given up. */
  private async inTime<Result>(work: Promise<Result>): Promise<Result | undefined> {
    const givenUp = new Promise<undefined>((resolve) => (this.stopWaiting = () => resolve(undefined)));
    const timers = [setTimeout(this.onSlow, SLOW_MS), setTimeout(() => this.stopWaiting?.(), PATIENCE_MS)];
    return Promise.race([work, givenUp]).finally(() => timers.forEach((timer) => clearTimeout(timer)));
  }
}
