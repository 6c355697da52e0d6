import type { Dimensions } from '@/domain/photos';
import { INKS } from '@/lib/kit/documents/page';

/** In points. Two entries with photos fit a page of A4 or Letter, with room for iOS, which prints a little larger. */
const PHOTO_ROOM = { width: 290, height: 250 };
export const LONE_PHOTO_AREA = 0.75 * PHOTO_ROOM.height ** 2;
export const COLLAGE_GAP = 5;
export const COVER_PHOTO_ROOM = { width: 380, height: 340 };
export const COVER_NAME_ROOM = { width: 400, height: 70 };

/** Several photos take the page's width, and the most of them leave room for a heading and a short note. */
export function roomFor(photos: number): Dimensions {
  return photos === 1 ? PHOTO_ROOM : { width: 470, height: Math.min(450, 130 + 45 * photos) };
}

export const BOOK_STYLE = `
  @page { @bottom-center { content: counter(page); font: 9pt sans-serif; color: ${INKS.quiet}; } }
  @page :first { @bottom-center { content: ''; } }
  body { font-size: 11.5pt; line-height: 1.55; }
  .photos { position: relative; flex: none; max-width: 100%; break-inside: avoid; }
  .photos img { position: absolute; object-fit: cover; border-radius: 6pt; }
  .photos img:only-child { border-radius: 10pt; }
  .label { font-size: 9pt; font-weight: 700; letter-spacing: 0.12em; text-transform: uppercase; color: ${INKS.warm}; }

  .cover { break-after: page; text-align: center; }
  .panel { position: relative; overflow: hidden; border-radius: 20pt; background: ${INKS.accentWash}; }
  .panel > svg { display: block; width: 100%; }
  .front {
    position: absolute; top: 0; right: 40pt; bottom: 0; left: 40pt;
    display: flex; flex-direction: column; align-items: center; justify-content: center;
  }
  .front .photos { box-sizing: content-box; border: 9pt solid ${INKS.card}; border-radius: 18pt; background: ${INKS.card}; }
  .wreath { position: relative; width: 300pt; }
  .wreath svg + svg { position: absolute; top: 35%; left: 35%; width: 30%; }
  .front .label { margin-top: 30pt; font-size: 12pt; }
  .front h1 { margin: 2pt 0 8pt; color: ${INKS.accent}; }
  .cover > p { margin-top: 12pt; }

  .entry { margin-bottom: 24pt; }
  .together { break-inside: avoid; }
  .chapter { padding: 6pt 0 16pt; text-align: center; }
  .chapter svg { display: block; width: 84pt; margin: 0 auto; }
  .chapter h2 { margin: 2pt 0 0; font-size: 21pt; line-height: 1.25; letter-spacing: 0; text-transform: none; }
  .spread { display: flex; align-items: center; justify-content: center; }
  .spread .words { flex: 0 1 210pt; min-width: 0; margin: 0 0 0 22pt; }
  .spread.turned { flex-direction: row-reverse; }
  .spread.turned .words { margin: 0 22pt 0 0; text-align: right; }
  .centred { text-align: center; }
  .centred .photos, .entry > .photos { margin: 10pt auto 0; }
  .plain { padding: 18pt 40pt; border-radius: 14pt; background: ${INKS.ground}; text-align: center; }
  .plain.birth { background: ${INKS.warmWash}; }
  .birth svg { width: 30pt; }
  h3 { margin: 2pt 0; font-size: 18pt; line-height: 1.25; }
  .typed { margin-top: 10pt; orphans: 3; widows: 3; }
`;
