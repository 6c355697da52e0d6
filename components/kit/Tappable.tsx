import { useStyle, useThemeName, type StylePiece, type ViewStyle } from '@tamagui/core';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type Role, type ViewStyle as NativeStyle } from 'react-native';
import { playHaptic } from '@/lib/core/device/haptics';
import { isStrayTap } from '@/lib/kit/feedback/second-tap';

export interface TappableProps extends ViewStyle {
  /** The accessible name. */
  label: string;
  onPress(): void;
  role?: Role;
  checked?: boolean;
  selected?: boolean;
  disabled?: boolean;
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
  children,
  ...tokens
}: TappableProps): ReactElement {
  // `useStyle` alone does not draw again when the theme changes.
  useThemeName();
  // Tamagui resolves the tokens of a plain object too, though its types name only static pieces.
  const sized = { minHeight: 'target', minWidth: 'compact', ...tokens } as unknown as StylePiece;
  const style = useStyle(sized) as NativeStyle;
  return (
    <Pressable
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
      style={({ pressed }) => [style, (disabled || pressed) && { opacity: disabled ? 0.45 : 0.65 }]}
    >
      {children}
    </Pressable>
  );
}
