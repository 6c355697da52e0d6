import { describe, expect, test } from 'vitest';
import { palettes } from './palettes';
import { TINTS } from './tints';

// WCAG 2.2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const [lighter, darker] = [luminance(first), luminance(second)].sort((a, b) => b - a);
  return (lighter + 0.05) / (darker + 0.05);
}

const SURFACES = ['ground', 'card', 'accentWash', 'warmWash', 'alertWash'];
const TEXT_PAIRS = [
  ...['ink', 'quiet', 'accent', 'warm', 'alert'].flatMap((ink) => SURFACES.map((surface) => [ink, surface])),
  ...Object.values(TINTS).flatMap(({ ink, wash }) => [
    ...['ground', 'card', wash].map((surface) => [ink, surface]),
    ...['ink', 'quiet'].map((text) => [text, wash]),
  ]),
  ['onAccent', 'accent'],
  ['onAlert', 'alert'],
  ['onSnackbar', 'snackbar'],
  ['snackbarAccent', 'snackbar'],
];

test('the ratio matches known values', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#777777', '#FFFFFF')).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(palettes))('%s', (_, palette) => {
  test.each(TEXT_PAIRS)('%s text on %s meets AA', (ink, surface) => {
    expect(contrast(palette[ink], palette[surface])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['ground', 'card'])("a control's edge on %s meets AA", (surface) => {
    expect(contrast(palette.outline, palette[surface])).toBeGreaterThanOrEqual(3);
  });
});
