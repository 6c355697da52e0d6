import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useLook } from '@/lib/kit/theme/look';
import type { ColorName } from '@/lib/kit/theme/palettes';
import { SIZE } from '@/lib/kit/theme/tokens';
import { Column } from './Stacks';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof SIZE;
}

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({ name, color = 'accent', size = 'icon' }: IconProps): ReactElement {
  return <Ionicons name={name} color={useLook().colors[color]} size={SIZE[size]} aria-hidden />;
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
