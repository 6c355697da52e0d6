import sharp from 'sharp';
import { MARK } from '@/lib/kit/theme/mark';
import { palettes } from '@/lib/kit/theme/palettes';

interface Drawing {
  pixels: number;
  /** Empty points around the mark. Android crops an adaptive icon to its middle. */
  margin: number;
  plant: string;
  sun?: string;
  ground?: string;
}

const { light, dark } = palettes;

const DRAWINGS: Record<string, Drawing> = {
  icon: { pixels: 1024, margin: 0, plant: light.accent, ground: light.accentWash },
  favicon: { pixels: 64, margin: -4, plant: light.accent, ground: light.accentWash },
  'adaptive-icon': { pixels: 1024, margin: 10, plant: light.accent },
  'monochrome-icon': { pixels: 1024, margin: 10, plant: '#FFFFFF', sun: '#FFFFFF' },
  'notification-icon': { pixels: 96, margin: -6, plant: '#FFFFFF', sun: '#FFFFFF' },
  splash: { pixels: 1024, margin: 0, plant: light.accent },
  'splash-dark': { pixels: 1024, margin: 0, plant: dark.accent },
};

for (const [name, { pixels, margin, plant, sun = MARK.sunColor, ground }] of Object.entries(DRAWINGS)) {
  const side = 48 + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">
    <path d="${MARK.stem}" stroke="${plant}" stroke-width="3" stroke-linecap="round"/>
    <path d="${MARK.leaves}" fill="${plant}"/>
    <circle cx="${MARK.sun.cx}" cy="${MARK.sun.cy}" r="${MARK.sun.r}" fill="${sun}"/></svg>`;
  const picture = sharp(Buffer.from(svg));
  void (ground ? picture.flatten({ background: ground }) : picture).png().toFile(`assets/${name}.png`);
}
