import type { CalendarDate } from './calendar';
import { parseDate } from './input/date';

export type PhotoSize = 'full' | 'thumb';

export interface Dimensions {
  width: number;
  height: number;
}

export const PHOTO_FORMATS = {
  full: { longestSide: 2048, quality: 0.85 },
  thumb: { longestSide: 640, quality: 0.75 },
} as const;

/** Keeps the proportions, and never enlarges. */
export function fittedWithin({ width, height }: Dimensions, longestSide: number): Dimensions {
  const scale = Math.min(1, longestSide / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

// Beyond these, as in a screenshot or a panorama, a whole photo would be a sliver.
const TALLEST = 3 / 4;
const WIDEST = 2;

/** The width of a photo's frame over its height. Square while the photo's size is unknown. */
export function shapeOf(photo: Dimensions | null | undefined, tallest = TALLEST): number {
  return photo ? Math.min(Math.max(photo.width / photo.height, tallest), WIDEST) : 1;
}

export interface Shaped {
  shape: number;
}

/** How wide photos are side by side, at a height of 1. */
export function spanOf(photos: Shaped[]): number {
  return photos.reduce((sum, { shape }) => sum + shape, 0);
}

export function inGroupsOf<Item>(size: number, items: Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, group) =>
    items.slice(group * size, (group + 1) * size),
  );
}

/** Breaks photos, in their order, into at most `count` rows of about one span. */
export function evenRows<Photo extends Shaped>(photos: Photo[], count: number): Photo[][] {
  const rows: Photo[][] = [];
  let rest = photos;
  for (let left = Math.max(1, count); rest.length > 0; left -= 1) {
    let room = spanOf(rest) / left;
    const fitting = rest.filter(({ shape }) => (room -= shape) > -shape / 2 + 1e-9).length;
    rows.push(rest.slice(0, Math.max(1, fitting)));
    rest = rest.slice(Math.max(1, fitting));
  }
  return rows;
}

/** A clock that was never set runs from 1970 or 1980, before there were digital cameras, or starts again at 2000. */
const isUnsetClock = (day: CalendarDate): boolean => day < '1990' || day === '2000-01-01';

/** The day in an EXIF time such as `2024:05:04 23:30:00`. That is the camera's own clock, so no zone applies. */
export function dayOfExifTime(time: unknown): CalendarDate | null {
  if (typeof time !== 'string') return null;
  const day = parseDate(time.trim().slice(0, 10).replace(/:/g, '-')).value;
  return day && !isUnsetClock(day) ? day : null;
}

/** The photos that an entry, or a form's values, show. */
export function photoIdsOf({ photoId, photoIds }: Record<string, unknown>): string[] {
  return [...new Set([photoId, photoIds].flat().filter((id) => typeof id === 'string'))];
}

const IMAGE_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/;

/** Tells a picture from the page that a hotel's Wi-Fi sends in its place. */
export function startsLikeImage(bytes: Uint8Array): boolean {
  return IMAGE_SIGNATURE.test(String.fromCharCode(...bytes.subarray(0, 12)));
}
