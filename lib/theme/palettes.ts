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
  toast: '#17211F',
  onToast: '#F2F8F6',
  toastAccent: '#86E0C8',
  scrim: 'rgba(8,20,17,0.55)',
  shade: 'rgba(18,60,52,0.10)',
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
  toast: '#2F433E',
  onToast: '#F2F8F6',
  toastAccent: '#86E0C8',
  scrim: 'rgba(0,0,0,0.7)',
  shade: 'rgba(0,0,0,0.3)',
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
  },
} satisfies Record<string, Palette>;
