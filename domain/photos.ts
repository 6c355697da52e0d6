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
