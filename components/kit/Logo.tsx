import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useLook } from '@/lib/kit/theme/look';
import { MARK } from '@/lib/kit/theme/mark';
import { SIZE } from '@/lib/kit/theme/tokens';

export function Logo({ size = 'compact' }: { size?: keyof typeof SIZE }): ReactElement {
  const { colors } = useLook();
  return (
    <Svg width={SIZE[size]} height={SIZE[size]} viewBox="0 0 48 48" aria-hidden>
      <Rect width={48} height={48} rx={16} fill={colors.accentWash} />
      <Path d={MARK.stem} stroke={colors.accent} strokeWidth={3} strokeLinecap="round" />
      <Path d={MARK.leaves} fill={colors.accent} />
      <Circle {...MARK.sun} fill={MARK.sunColor} />
    </Svg>
  );
}
