import type { LedgerCategory } from '@/domain/entities/ledger';

/** The pie's colours. Each stands out from the card by 3:1, and the legend gives each a word. */
export const SLICE_COLORS: Record<'light' | 'dark', Record<LedgerCategory, string>> = {
  light: {
    'baby goods': '#1B7361',
    medical: '#3F83C9',
    outings: '#BF7A12',
    food: '#B5533C',
    education: '#6B4FA8',
    'gift money': '#C9679B',
    other: '#75857F',
  },
  dark: {
    'baby goods': '#62C4AD',
    medical: '#7FB2EA',
    outings: '#EDBC76',
    food: '#DB8268',
    education: '#A48CDD',
    'gift money': '#EDA7CC',
    other: '#8FA19B',
  },
};

const light = {
  ground: '#F2F8F6',
  card: '#FFFFFF',
  /** Dividers. Too faint to mark a control. */
  rule: '#D8E7E3',
  /** The edge of a field or chip. */
  outline: '#6E8F88',
  ink: '#17211F',
  quiet: '#53645F',
  accent: '#1B7361',
  onAccent: '#FFFFFF',
  accentWash: '#DDF1EC',
  /** The baby's own days, and what is waiting. */
  warm: '#8A4B00',
  warmWash: '#FFF1DC',
  alert: '#AE332B',
  onAlert: '#FFFFFF',
  alertWash: '#FBE8E6',
  /** The tints of care records: see `tints.ts`. */
  feed: '#1B7361',
  feedWash: '#DDF1EC',
  sleep: '#5850A8',
  sleepWash: '#E9E7F8',
  diaper: '#6F6510',
  diaperWash: '#F3F0D5',
  health: '#94436F',
  healthWash: '#F8E6EF',
  measure: '#27668F',
  measureWash: '#DFEEF8',
  snackbar: '#17211F',
  onSnackbar: '#F2F8F6',
  snackbarAccent: '#86E0C8',
  scrim: 'rgba(8,20,17,0.55)',
  shade: 'rgba(18,60,52,0.10)',
  ripple: 'rgba(8,20,17,0.18)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

// Dim rather than black and white, for eyes that are used to a dark room.
const dark: Palette = {
  ground: '#0E1614',
  card: '#192522',
  rule: '#2A3A36',
  outline: '#6B8A83',
  ink: '#E1ECE8',
  quiet: '#A0B4AE',
  accent: '#62C4AD',
  onAccent: '#06231C',
  accentWash: '#1B3A33',
  warm: '#EDBC76',
  warmWash: '#382B16',
  alert: '#F59A92',
  onAlert: '#33100C',
  alertWash: '#3D211E',
  feed: '#62C4AD',
  feedWash: '#1B3A33',
  sleep: '#B0A9EE',
  sleepWash: '#2C2B4A',
  diaper: '#CBC271',
  diaperWash: '#33331A',
  health: '#E5A2C5',
  healthWash: '#3D2634',
  measure: '#88BFE4',
  measureWash: '#1B3342',
  snackbar: '#2F433E',
  onSnackbar: '#F2F8F6',
  snackbarAccent: '#86E0C8',
  scrim: 'rgba(0,0,0,0.7)',
  shade: 'rgba(0,0,0,0.3)',
  ripple: 'rgba(255,255,255,0.2)',
};

export const palettes = {
  light,
  dark,
  lightContrast: {
    ...light,
    rule: '#8AA39D',
    outline: '#3F5B54',
    ink: '#000000',
    quiet: '#26302D',
    accent: '#105244',
    warm: '#653700',
    alert: '#84201A',
    feed: '#105244',
    sleep: '#3C3585',
    diaper: '#4E4706',
    health: '#6F2A50',
    measure: '#164A6C',
  },
  darkContrast: {
    ...dark,
    ground: '#000000',
    rule: '#55706A',
    outline: '#A9C4BD',
    ink: '#FFFFFF',
    quiet: '#D5E3DF',
    accent: '#93E6D1',
    warm: '#FFD699',
    alert: '#FFBDB7',
    feed: '#93E6D1',
    sleep: '#D2CDFF',
    diaper: '#E8E09C',
    health: '#FBC6E1',
    measure: '#B2DCF9',
  },
} satisfies Record<string, Palette>;
