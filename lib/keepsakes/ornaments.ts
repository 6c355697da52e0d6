import type { Dimensions } from '@/domain/photos';
import { INKS } from '@/lib/kit/documents/page';

/** A filled SVG path. The card draws these with react-native-svg, and the book as inline SVG. */
export interface Shape {
  d: string;
  fill: string;
  transform: string;
}

export interface Drawing extends Dimensions {
  shapes: Shape[];
}

// Tints of the app's teal and amber, too pale for text or controls.
const SAGE = '#8CC7B6';
const MIST = '#BFE3D8';
const HONEY = '#EDBC76';

const LEAF = 'M0 0C-26-22-26-66 0-100C26-66 26-22 0 0Z';
const STEM = 'M-2.5 0L-1.5-300H1.5L2.5 0Z';
const SPARKLE = 'M0-50Q7-7 50 0Q7 7 0 50Q-7 7-50 0Q-7-7 0-50Z';
const DOT = 'M-50 0a50 50 0 1 0 100 0a50 50 0 1 0-100 0Z';
const HEART = 'M0 42C-70-4-44-62 0-26C44-62 70-4 0 42Z';

const at = (x: number, y: number, scale = 1, turn = 0): string =>
  `translate(${x} ${y}) rotate(${turn}) scale(${scale})`;

const shape = (d: string, fill: string, ...transforms: string[]): Shape => ({
  d,
  fill,
  transform: transforms.join(' '),
});

function sprig(fill: string, place: string): Shape[] {
  const pairs = [70, 135, 195, 250].flatMap((height, index) =>
    [-1, 1].map((side) => shape(LEAF, fill, place, at(0, -height, 1.05 - index * 0.1, side * 48))),
  );
  return [shape(STEM, fill, place), shape(LEAF, fill, place, at(0, -290, 0.8)), ...pairs];
}

/** Fills a card or a cover, and leaves its middle and its lower third clear for words. */
export const BACKDROP: Drawing = {
  width: 1080,
  height: 1350,
  shapes: [
    ...sprig(MIST, at(-30, 330, 1, 38)),
    ...sprig(SAGE, at(-20, 800, 0.85, 24)),
    ...sprig(SAGE, at(1100, 400, 0.9, -26)),
    ...sprig(MIST, at(1110, 860, 0.9, -32)),
    shape(SPARKLE, HONEY, at(968, 52, 0.56)),
    shape(SPARKLE, HONEY, at(52, 420, 0.44)),
    shape(SPARKLE, HONEY, at(1030, 480, 0.36)),
    shape(SPARKLE, HONEY, at(58, 1280, 0.48)),
    shape(SPARKLE, SAGE, at(1024, 1296, 0.36)),
    shape(DOT, HONEY, at(70, 44, 0.16)),
    shape(DOT, SAGE, at(900, 34, 0.12)),
    shape(DOT, SAGE, at(112, 1316, 0.12)),
    shape(DOT, HONEY, at(1046, 1240, 0.14)),
  ],
};

const WREATH_TURNS = [14, 31, 48, 65, 82, 99, 116, 133, 150];

/** Two branches round a white disc, for where there is no photo. */
export const WREATH: Drawing = {
  width: 700,
  height: 700,
  shapes: [
    shape(DOT, INKS.card, at(350, 350, 7)),
    ...[1, -1].flatMap((side) =>
      WREATH_TURNS.flatMap((turn) => {
        const place = `translate(350 350) scale(${side} 1) rotate(${turn})`;
        return [
          shape(LEAF, INKS.accent, place, at(0, 268, 0.74, -108)),
          shape(LEAF, SAGE, place, at(0, 262, 0.66, -48)),
        ];
      }),
    ),
    shape(SPARKLE, HONEY, at(350, 80, 0.5)),
    shape(DOT, HONEY, at(350, 618, 0.24)),
  ],
};

export const LOVE: Drawing = { width: 100, height: 100, shapes: [shape(HEART, HONEY, at(50, 50))] };

/** Stands between a book's chapters. */
export const FLOURISH: Drawing = {
  width: 760,
  height: 170,
  shapes: [
    ...sprig(SAGE, at(335, 85, 0.85, -90)),
    ...sprig(SAGE, at(425, 85, 0.85, 90)),
    shape(SPARKLE, HONEY, at(380, 85, 0.8)),
  ],
};
