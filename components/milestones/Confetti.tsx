import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';
import { useLook } from '@/lib/kit/theme/look';
import { Icon } from '../kit/Icon';
import { Column } from '../kit/Stacks';
import type { EmblemLook } from './icons';

const WIDTH = 280;
const HEIGHT = 96;

const DOTS = [
  [18, 58, 3],
  [52, 20, 4],
  [66, 78, 3],
  [88, 40, 2.5],
  [196, 22, 3],
  [206, 80, 4],
  [238, 46, 2.5],
  [266, 24, 3],
] as const;
const STREAMERS = [
  [22, 24, 29, 32],
  [44, 54, 54, 50],
  [84, 12, 90, 4],
  [88, 68, 94, 76],
  [194, 54, 204, 49],
  [222, 10, 228, 19],
  [246, 78, 256, 72],
] as const;

/** An emblem on a disc, amid confetti. */
export function Confetti({ name, tone }: EmblemLook): ReactElement {
  const { colors } = useLook();
  const colorAt = (index: number): string => (index % 2 === 0 ? colors.accent : colors.warm);
  return (
    <Column aria-hidden width="100%" height={HEIGHT} alignItems="center" justifyContent="center">
      <Column position="absolute" top={0} left={0} right={0} opacity={0.45}>
        <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          {DOTS.map(([cx, cy, r], index) => (
            <Circle key={cx} cx={cx} cy={cy} r={r} fill={colorAt(index)} />
          ))}
          {STREAMERS.map(([x1, y1, x2, y2], index) => (
            <Line
              key={x1}
              x1={x1}
              y1={y1}
              x2={x2}
              y2={y2}
              stroke={colorAt(index + 1)}
              strokeWidth={4}
              strokeLinecap="round"
            />
          ))}
        </Svg>
      </Column>
      <Column padding="cozy" borderRadius="pill" backgroundColor="card">
        <Icon name={name} color={tone} size="emblem" />
      </Column>
    </Column>
  );
}
