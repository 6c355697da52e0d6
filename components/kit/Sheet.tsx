import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isStrayTap } from '@/lib/kit/feedback/second-tap';
import { useLook } from '@/lib/kit/theme/look';
import { SPACE } from '@/lib/kit/theme/tokens';
import { Scroller } from './Scroller';
import { Column } from './Stacks';
import { Text } from './Text';

interface SheetProps {
  title: string;
  /** Called on Android's back button, on Escape and on a tap outside. */
  onClose(): void;
  /** Buttons that stay in view while the rest scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the screen, at the bottom where the thumb is. It shows for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { colors } = useLook();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={{
          flex: 1,
          justifyContent: 'flex-end',
          paddingTop: insets.top + SPACE.wide,
          backgroundColor: colors.scrim,
        }}
      >
        <Pressable
          style={StyleSheet.absoluteFill}
          onPress={(event) => isStrayTap(event, title) || onClose()}
          accessible={false}
          tabIndex={-1}
          aria-hidden
        />
        <Column
          flexShrink={1}
          width="100%"
          maxWidth="column"
          alignSelf="center"
          backgroundColor="card"
          borderTopLeftRadius="card"
          borderTopRightRadius="card"
        >
          <Scroller
            contentStyle={{
              padding: SPACE.roomy,
              paddingBottom: footer ? SPACE.tight : SPACE.cozy + insets.bottom,
              gap: SPACE.snug,
            }}
          >
            <Text role="heading" aria-level={2} size="title" bold>
              {title}
            </Text>
            {children}
          </Scroller>
          {footer && (
            <Column paddingHorizontal="roomy" paddingTop="tight" paddingBottom={SPACE.cozy + insets.bottom}>
              {footer}
            </Column>
          )}
        </Column>
      </KeyboardAvoidingView>
    </Modal>
  );
}
