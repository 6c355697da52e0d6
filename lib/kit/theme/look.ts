import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useIsDarkMode } from '@/lib/core/device/dark-mode';
import { definePreference, usePreference } from '@/lib/kit/live/preferences';
import { palettes, type Palette } from './palettes';
import { LARGE_TEXT } from './tokens';

// The app's switch and the phone's own text size together stop here, where layouts still hold.
const MOST_TEXT_GROWTH = 1.7;

export const largeTextChoice = definePreference('largeText', false);

export interface Look {
  theme: keyof typeof palettes;
  dark: boolean;
  largeText: boolean;
  textScale: number;
  mostSystemScale: number;
  /** The theme's raw colours, for what Tamagui does not style: icons, SVG and native controls. */
  colors: Palette;
}

function lookOf(dark: boolean, largeText: boolean): Look {
  const theme = `${dark ? 'dark' : 'light'}${largeText ? 'Contrast' : ''}` as const;
  const textScale = largeText ? LARGE_TEXT : 1;
  return {
    theme,
    dark,
    largeText,
    textScale,
    mostSystemScale: MOST_TEXT_GROWTH / textScale,
    colors: palettes[theme],
  };
}

const LOOKS = {
  light: { regular: lookOf(false, false), large: lookOf(false, true) },
  dark: { regular: lookOf(true, false), large: lookOf(true, true) },
};

export const LookContext = createContext(LOOKS.light.regular);

/** Follows the phone's dark mode and the large-text switch. Only the root calls it. */
export function useChosenLook(): Look {
  const scheme = useIsDarkMode() ? 'dark' : 'light';
  return LOOKS[scheme][usePreference(largeTextChoice) ? 'large' : 'regular'];
}

export function useLook(): Look {
  return useContext(LookContext);
}

// The screen width, at normal text size, below which a tile's longest name no longer fits a quarter.
const ROOMY_FROM = 340;

/** False on a narrow screen or in large text, where fewer things fit side by side. */
export function useIsRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (useLook().textScale * fontScale) >= ROOMY_FROM;
}
