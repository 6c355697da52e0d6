import { Text as TamaguiText, type GetProps } from '@tamagui/core';
import type { ReactElement } from 'react';
import { lineClamp } from '@/lib/core/device/line-clamp';
import { useLook } from '@/lib/kit/theme/look';
import type { ColorName } from '@/lib/kit/theme/palettes';
import type { TypeSize } from '@/lib/kit/theme/tokens';

export interface TextProps extends Omit<GetProps<typeof TamaguiText>, 'color' | 'size' | 'numberOfLines'> {
  size?: TypeSize;
  bold?: boolean;
  color?: ColorName;
  numberOfLines?: number;
}

export function Text({
  size = 'body',
  bold,
  color = 'ink',
  numberOfLines,
  ...props
}: TextProps): ReactElement {
  const { largeText, mostSystemScale } = useLook();
  return (
    <TamaguiText
      fontFamily={`${bold ? 'bold' : 'regular'}${largeText ? 'Large' : ''}`}
      fontSize={size}
      lineHeight={size}
      color={color}
      flexShrink={1}
      minWidth={0}
      maxWidth="100%"
      textAlign="left"
      maxFontSizeMultiplier={mostSystemScale}
      {...(numberOfLines ? lineClamp(numberOfLines) : null)}
      {...props}
    />
  );
}

/** The small uppercase label over a card or a group of rows. */
export function Overline(props: TextProps): ReactElement {
  return (
    <Text
      role="heading"
      aria-level={2}
      size="small"
      bold
      color="quiet"
      textTransform="uppercase"
      letterSpacing={0.8}
      {...props}
    />
  );
}
