import { useStyle, useThemeName, type StylePiece, type ViewStyle } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { Platform, Pressable, type Role, type ViewStyle as NativeStyle } from 'react-native';
import { playHaptic } from '@/lib/core/device/haptics';
import { isStrayTap } from '@/lib/kit/feedback/second-tap';
import { useLook } from '@/lib/kit/theme/look';
import { useReducedMotion } from '@/lib/kit/theme/motion';
import { SpringPressable } from './SpringPressable';

// Android rounds a ripple only when it is drawn in front, on a view that clips.
const CLIPPED = { overflow: 'hidden' } as const;

export interface TappableProps extends ViewStyle {
  /** The accessible name. */
  label: string;
  onPress(): void;
  role?: Role;
  checked?: boolean;
  selected?: boolean;
  disabled?: boolean;
  /** It gives under the finger. A list's rows do not, so that they stay cheap to draw. */
  springs?: boolean;
  children: ReactNode;
}

/** The base of every control: named, large enough for a thumb, visibly pressed, and deaf to a stray second tap. */
export function Tappable({
  label,
  onPress,
  role = 'button',
  checked,
  selected,
  disabled,
  springs,
  children,
  ...tokens
}: TappableProps): ReactElement {
  // `useStyle` alone does not draw again when the theme changes.
  useThemeName();
  // Tamagui resolves the tokens of a plain object too, though its types name only static pieces.
  const sized = { minHeight: 'target', minWidth: 'compact', ...tokens } as unknown as StylePiece;
  const style = useStyle(sized) as NativeStyle;
  const { colors } = useLook();
  const moves = !useReducedMotion();
  const ripples = moves && Platform.OS === 'android';
  const Surface = springs && moves ? SpringPressable : Pressable;
  return (
    <Surface
      role={role}
      aria-label={label}
      aria-checked={checked}
      aria-selected={selected}
      disabled={disabled}
      onPress={(event) => {
        if (isStrayTap(event, label)) return;
        playHaptic('touch');
        onPress();
      }}
      android_ripple={ripples ? { color: colors.ripple, foreground: true } : undefined}
      style={({ pressed }: { pressed: boolean }) => [
        style,
        ripples ? CLIPPED : pressed && { opacity: 0.65 },
        disabled && { opacity: 0.45 },
      ]}
    >
      {children}
    </Surface>
  );
}
