import { PHOTO_FORMATS, type Dimensions, type PhotoSize } from '@/domain/photos';

export interface Picture extends Dimensions {
  uri: string;
}

export function pictureOf(
  photo: Dimensions | null | undefined,
  uri: string | null | undefined,
): Picture | null {
  return photo && uri ? { uri, width: photo.width, height: photo.height } : null;
}

export interface PictureSource {
  /** A data URI, or null where the photo is not to be had. */
  read(id: string, size: PhotoSize): Promise<string | null>;
  shrink(uri: string, longestSide: number): Promise<string>;
}

/**
 * The characters of data URI that all of a book's photos share. This bounds the memory that a book takes, and keeps it
 * small enough to mail. Android's web view also refuses a page of over 20 MiB, after encoding it in base64 again.
 */
export const BOOK_ALLOWANCE = 10_000_000;
export const PHOTO_ALLOWANCE = 500_000;
// With more, the allowance would leave each a blur.
const MOST_BOOK_PHOTOS = 1000;

// 300 dots to the inch in the cover's frame, which is the largest.
const SHARPEST_SIDE = 1600;
const SMALLEST_SIDE = 64;
// What a usual 4:3 photo takes, for each pixel of a square on its longest side.
const CHARACTERS_PER_PIXEL = 0.15;
// Up to this much sharper than a thumbnail is not worth fetching the full photo for.
const THUMBNAIL_SERVES = PHOTO_FORMATS.thumb.longestSide * 1.25;

/** The photo as a data URI of at most `allowance` characters. */
export async function photoWithin(
  source: PictureSource,
  id: string,
  allowance: number,
): Promise<string | null> {
  const pixels = Math.max(allowance / CHARACTERS_PER_PIXEL, SMALLEST_SIDE ** 2);
  let side = Math.min(SHARPEST_SIDE, Math.sqrt(pixels));
  const original = await source.read(id, side <= THUMBNAIL_SERVES ? 'thumb' : 'full');
  if (original === null) return null;
  let uri = original;
  while (uri.length > allowance && side >= SMALLEST_SIDE) {
    uri = await source.shrink(original, Math.round(side));
    side *= 0.9 * Math.sqrt(allowance / uri.length);
  }
  return uri;
}

export interface WantedPhoto {
  id: string;
  /** 1 for a photo that stands alone, and less for one that is printed smaller. */
  share: number;
}

/** One at a time, each within its share of what the earlier ones have left. Missing ones are left out. */
export async function photosWithin(
  source: PictureSource,
  wanted: WantedPhoto[],
  allowance: number,
  onEach: (done: number) => void,
): Promise<Map<string, string>> {
  const uris = new Map<string, string>();
  let left = allowance;
  let shares = wanted.reduce((sum, { share }) => sum + share, 0);
  for (const [index, { id, share }] of wanted.entries()) {
    const uri = await photoWithin(source, id, share * Math.min(PHOTO_ALLOWANCE, left / shares));
    if (uri !== null) uris.set(id, uri);
    left -= uri?.length ?? 0;
    shares -= share;
    onEach(index + 1);
  }
  return uris;
}

/** How many photos each milestone may show, given how many each has. Every one keeps its cover. */
export function photosEach(counts: number[]): number {
  const total = (most: number): number => counts.reduce((sum, count) => sum + Math.min(count, most), 0);
  let most = 1;
  while (total(most + 1) > total(most) && total(most + 1) <= MOST_BOOK_PHOTOS) most += 1;
  return most;
}
