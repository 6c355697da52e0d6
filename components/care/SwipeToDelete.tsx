import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { Icon } from '../kit/Icon';
import { Column } from '../kit/Stacks';

const FULL_SWIPE = SIZE.thumbnail + SPACE.tight;
const RETURN_MS = 160;

interface SwipeToDeleteProps {
  /** It should ask before it deletes, since the row simply slides back. */
  onSwipe(): void;
  /** With a mouse, letting go of a swipe also counts as a tap, so the row is told when one is under way. */
  children(swiping: boolean): ReactNode;
}

/** Lighter than gesture-handler's Swipeable, which keeps a dozen animated values for every row of a list. */
export function SwipeToDelete({ onSwipe, children }: SwipeToDeleteProps): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);
  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-SPACE.snug)
        .failOffsetY([-SPACE.snug, SPACE.snug])
        .onStart(() => setSwiping(true))
        .onUpdate(({ translationX }) => shift.setValue(Math.max(-FULL_SWIPE, Math.min(0, translationX))))
        .onEnd(({ translationX }, completed) => {
          Animated.timing(shift, { toValue: 0, duration: RETURN_MS, useNativeDriver: false }).start(() =>
            setSwiping(false),
          );
          if (completed && translationX < -FULL_SWIPE / 2) onSwipe();
        }),
    [shift, onSwipe],
  );

  return (
    <Column>
      {swiping && (
        <Column
          position="absolute"
          top={0}
          right={0}
          bottom={0}
          width="thumbnail"
          borderRadius="field"
          backgroundColor="alert"
          alignItems="center"
          justifyContent="center"
        >
          <Icon name="trash-outline" color="onAlert" />
        </Column>
      )}
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>{children(swiping)}</Animated.View>
      </GestureDetector>
    </Column>
  );
}
