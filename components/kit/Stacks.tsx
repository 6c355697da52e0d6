import { styled, View } from '@tamagui/core';

// In a browser, a flex item is otherwise at least as wide as its longest word.
export const Column = styled(View, { minWidth: 0 });

export const Row = styled(Column, { flexDirection: 'row', alignItems: 'center' });

export const CARD_SURFACE = {
  backgroundColor: 'card',
  borderRadius: 'card',
  boxShadow: '0 4px 14px shade',
} as const;

export const Card = styled(Column, { ...CARD_SURFACE, padding: 'cozy', gap: 'snug' });
