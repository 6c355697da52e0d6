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
