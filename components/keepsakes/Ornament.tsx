import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '@/lib/keepsakes/ornaments';

export function Ornament({ drawing, scale }: { drawing: Drawing; scale: number }): ReactElement {
  const { width, height, shapes } = drawing;
  return (
    <Svg width={width * scale} height={height * scale} viewBox={`0 0 ${width} ${height}`} aria-hidden>
      {shapes.map((shape) => (
        <Path key={shape.transform + shape.d} {...shape} />
      ))}
    </Svg>
  );
}
