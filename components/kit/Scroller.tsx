import { useCallback, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, ScrollView, TextInput, View, type ViewStyle } from 'react-native';
import { SPACE } from '@/lib/kit/theme/tokens';
import { RevealContext } from './FieldFrame';

const AT_ONCE_MS = 100;

interface ScrollerProps {
  contentStyle: ViewStyle;
  children: ReactNode;
}

/** Scrolls by itself to a refused field, and to one that the keyboard has pushed out of sight. */
export function Scroller({ contentStyle, children }: ScrollerProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const shown = useRef({ top: 0, height: 0 });
  const lastFocused = useRef<unknown>(null);
  const revealed = useRef(Infinity);

  // Several fields may ask at once, in any order, and the topmost wins.
  const reveal = useCallback((field: View, above: number = SPACE.wide) => {
    if (!content.current) return;
    field.measureLayout(content.current, (_x, y) => {
      if (y >= revealed.current) return;
      revealed.current = y;
      setTimeout(() => (revealed.current = Infinity), AT_ONCE_MS);
      scroller.current?.scrollTo({ y: y - above });
    });
  }, []);

  // Android does this itself when the keyboard takes its room, but iOS does not.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const field = TextInput.State.currentlyFocusedInput();
      if (!field || field !== lastFocused.current || !content.current) return;
      field.measureLayout(content.current, (_x, y, _width, height) => {
        const overflow = y + height + SPACE.wide - shown.current.height;
        if (overflow > shown.current.top) scroller.current?.scrollTo({ y: overflow });
      });
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => (shown.current.height = nativeEvent.layout.height)}
    >
      <View
        ref={content}
        collapsable={false}
        style={contentStyle}
        onFocus={(event) => {
          // A field in a sheet is no concern of the page behind it.
          event.stopPropagation();
          lastFocused.current = event.target;
        }}
      >
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
