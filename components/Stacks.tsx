import { styled, View } from '@tamagui/core';

export const Column = View;

export const Row = styled(View, { flexDirection: 'row', alignItems: 'center' });

export const CARD_SURFACE = {
  backgroundColor: 'card',
  borderRadius: 'card',
  boxShadow: '0 4px 14px shade',
} as const;

export const Card = styled(View, { ...CARD_SURFACE, padding: 'cozy', gap: 'snug' });
