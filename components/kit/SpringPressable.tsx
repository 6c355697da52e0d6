import { useState, type ReactElement } from 'react';
import { Animated, Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { SHRUNK } from '@/lib/kit/theme/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  style(state: { pressed: boolean }): StyleProp<ViewStyle>;
}

/** Gives a little under the finger, and springs back. */
export function SpringPressable({ style, ...props }: SpringPressableProps): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  // Animated finds its values only in a plain style, so the press is followed here.
  const [pressed, setPressed] = useState(false);
  function follow(isDown: boolean): void {
    setPressed(isDown);
    const toValue = isDown ? SHRUNK : 1;
    Animated.spring(scale, { toValue, stiffness: 600, damping: 34, useNativeDriver: true }).start();
  }
  return (
    <AnimatedPressable
      {...props}
      onPressIn={() => follow(true)}
      onPressOut={() => follow(false)}
      style={[style({ pressed }), { transform: [{ scale }] }]}
    />
  );
}
