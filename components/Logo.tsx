import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useLook } from '@/lib/theme/look';
import { SIZE } from '@/lib/theme/tokens';

/** A sprout under a small sun. */
export function Logo({ size = 'compact' }: { size?: keyof typeof SIZE }): ReactElement {
  const { colors } = useLook();
  return (
    <Svg width={SIZE[size]} height={SIZE[size]} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={16} fill={colors.accentWash} />
      <Path d="M24 38V26" stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
      <Path
        d="M24 30c-8 1-13-3-13-11 8-1 13 3 13 11ZM24 27c-1-9 5-14 14-13 0 9-5 14-14 13Z"
        fill={colors.accent}
      />
      <Circle cx={19} cy={12} r={3} fill={colors.warm} />
    </Svg>
  );
}
