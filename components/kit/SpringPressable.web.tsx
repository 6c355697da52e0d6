import type { ReactElement } from 'react';
import { Pressable, type ViewStyle } from 'react-native';
import { SHRUNK } from '@/lib/kit/theme/motion';
import type { SpringPressableProps } from './SpringPressable';

const SPRING = { transition: 'transform 120ms cubic-bezier(0.3, 1.4, 0.6, 1)' } as ViewStyle;
const DOWN = { transform: [{ scale: SHRUNK }] };

/** In a browser Animated draws each frame on the thread that a Save needs, and a transition does not. */
export function SpringPressable({ style, ...props }: SpringPressableProps): ReactElement {
  return <Pressable {...props} style={(state) => [style(state), SPRING, state.pressed && DOWN]} />;
}
