import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { attempt } from '@/lib/actions';
import { SIZE, SPACE } from '@/lib/theme/tokens';
import { hideToast, useToast } from '@/lib/toasts';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

const READING_MS = 3500;
const DECIDING_MS = 8000;

/** Shows the latest toast above the tab bar or a form's Save button. Only its action takes touches. */
export function Snackbar(): ReactElement {
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const action = toast?.action;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, toast.action || toast.failed ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <Column
      role="status"
      pointerEvents="box-none"
      position="absolute"
      left="snug"
      right="snug"
      bottom={insets.bottom + SIZE.target + SPACE.wide}
      zIndex="overlay"
      alignItems="center"
    >
      {toast && (
        <Row
          pointerEvents={action ? 'auto' : 'none'}
          width="100%"
          maxWidth="column"
          minHeight="target"
          gap="snug"
          paddingLeft="cozy"
          paddingRight="tight"
          borderRadius="field"
          backgroundColor="toast"
        >
          <Icon
            name={toast.failed ? 'alert-circle' : 'checkmark-circle'}
            color={toast.failed ? 'onToast' : 'toastAccent'}
          />
          <Text flex={1} color="onToast" paddingVertical="snug">
            {toast.message}
          </Text>
          {action && (
            <Tappable
              label={action.label}
              justifyContent="center"
              paddingHorizontal="snug"
              onPress={() => {
                hideToast();
                void attempt(action.run);
              }}
            >
              <Text bold color="toastAccent">
                {action.label}
              </Text>
            </Tappable>
          )}
        </Row>
      )}
    </Column>
  );
}
