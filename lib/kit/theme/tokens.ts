import { createFont, createTamagui, createTokens } from '@tamagui/core';
import { palettes } from './palettes';

export const SPACE = { hair: 2, tight: 6, snug: 12, cozy: 18, roomy: 24, wide: 32 } as const;
export const SIZE = {
  dot: 10,
  icon: 24,
  emblem: 44,
  compact: 48,
  target: 56,
  thumbnail: 88,
  column: 560,
} as const;
const RADIUS = { small: 12, field: 18, card: 24, pill: 999 } as const;

/** Font size and line height. */
export const TYPE = {
  small: [14, 20],
  body: [17, 24],
  lead: [20, 28],
  title: [24, 30],
  page: [30, 36],
  figure: [36, 42],
  giant: [52, 58],
} as const;

export type TypeSize = keyof typeof TYPE;

export const FACES = { regular: 'Inter_400Regular', bold: 'Inter_700Bold' } as const;
export const LARGE_TEXT = 1.25;

function font(family: string, scale: number): ReturnType<typeof createFont> {
  const steps = Object.entries(TYPE);
  return createFont({
    family,
    size: Object.fromEntries(steps.map(([name, [size]]) => [name, Math.round(size * scale)])),
    lineHeight: Object.fromEntries(steps.map(([name, [, line]]) => [name, Math.round(line * scale)])),
  });
}

export const tamaguiConfig = createTamagui({
  tokens: createTokens({ space: SPACE, size: SIZE, radius: RADIUS, zIndex: { overlay: 10 }, color: {} }),
  themes: palettes,
  fonts: {
    regular: font(FACES.regular, 1),
    bold: font(FACES.bold, 1),
    regularLarge: font(FACES.regular, LARGE_TEXT),
    boldLarge: font(FACES.bold, LARGE_TEXT),
  },
  settings: {
    styleCompat: 'react-native',
    defaultPosition: 'relative',
    defaultFont: 'regular',
    disableSSR: true,
  },
});

type AppConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui learns the tokens by this merge
  interface TamaguiCustomConfig extends AppConfig {}
}
