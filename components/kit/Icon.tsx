import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useLook } from '@/lib/kit/theme/look';
import type { ColorName } from '@/lib/kit/theme/palettes';
import { SIZE } from '@/lib/kit/theme/tokens';
import { Column } from './Stacks';

export type IconName = keyof typeof Ionicons.glyphMap | 'baby-bottle';

// Ionicons has none. It is drawn in the manner of its filled icons, on a grid of 24.
const BABY_BOTTLE =
  'M9 6c0-1.3 1.5-1.4 1.5-2.6V2.5a1.5 1.5 0 0 1 3 0v.9C13.5 4.6 15 4.7 15 6zM8 7h8a1 1 0 0 1 1 1v1.5H7V8a1 1 0 0 1 1-1zM7.5 10.5h9l1 2v8A2.5 2.5 0 0 1 15 23H9a2.5 2.5 0 0 1-2.5-2.5v-1H11V18H6.5v-2H11v-1.5H6.5v-2z';

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof SIZE;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, color = 'accent', size = 'icon' }: IconProps): ReactElement {
  const ink = useLook().colors[color];
  if (name !== 'baby-bottle') return <Ionicons name={name} color={ink} size={SIZE[size]} aria-hidden />;
  return (
    <Svg width={SIZE[size]} height={SIZE[size]} viewBox="0 0 24 24" aria-hidden>
      <Path d={BABY_BOTTLE} fill={ink} />
    </Svg>
  );
}

/** An icon on a tinted tile, at the start of a row. */
export function Emblem({
  name,
  tone = 'accent',
}: {
  name: IconName;
  tone?: 'accent' | 'warm' | 'alert';
}): ReactElement {
  return (
    <Column
      width="emblem"
      height="emblem"
      borderRadius="field"
      backgroundColor={`${tone}Wash`}
      alignItems="center"
      justifyContent="center"
    >
      <Icon name={name} color={tone} />
    </Column>
  );
}
