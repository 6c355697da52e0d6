import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useLook } from '@/lib/kit/theme/look';
import type { ColorName } from '@/lib/kit/theme/palettes';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';

const KINDS = {
  main: { ink: 'onAccent', surface: { backgroundColor: 'accent' } },
  destructive: { ink: 'onAlert', surface: { backgroundColor: 'alert' } },
  outlined: { ink: 'ink', surface: { backgroundColor: 'card', borderWidth: 1.5, borderColor: 'outline' } },
  soft: { ink: 'accent', surface: { backgroundColor: 'accentWash' } },
  plain: { ink: 'accent', surface: {} },
  plainDestructive: { ink: 'alert', surface: {} },
} as const;

export interface ButtonProps extends Omit<TappableProps, 'children'> {
  kind?: keyof typeof KINDS;
  icon?: IconName;
  /** What the button shows, where that is shorter than its accessible name. */
  text?: string;
  /** For work that waits on the network. */
  busy?: boolean;
}

export function Button({ kind = 'main', icon, text, busy, ...props }: ButtonProps): ReactElement {
  const { ink, surface } = KINDS[kind];
  const { colors } = useLook();
  return (
    <Tappable
      springs
      flexDirection="row"
      alignItems="center"
      justifyContent="center"
      gap="tight"
      paddingHorizontal="cozy"
      paddingVertical="tight"
      borderRadius="pill"
      {...surface}
      {...props}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={ink} />
      )}
      <Text size={kind === 'main' ? 'lead' : 'body'} bold color={ink} textAlign="center">
        {text ?? props.label}
      </Text>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<TappableProps, 'children'> {
  icon: IconName;
  color?: ColorName;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactElement {
  return (
    <Tappable
      springs
      width="target"
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      {...props}
    >
      <Icon name={icon} color={color} />
    </Tappable>
  );
}
