import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { attempt } from '@/lib/actions';
import { SIZE, SPACE } from '@/lib/theme/tokens';
import { hideToast, useToast, useToastClearance } from '@/lib/toasts';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

const READING_MS = 3500;
const DECIDING_MS = 8000;

/** Shows the latest toast above the tab bar, the footer and the keyboard. Only its action takes touches. */
export function Snackbar(): ReactElement {
  const { toast } = useToast();
  const { footer, inTabs } = useToastClearance();
  const insets = useSafeAreaInsets();
  const action = toast?.action;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(hideToast, toast.action || toast.failed ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ position: 'absolute', right: 0, bottom: 0, left: 0 }}
    >
      <Column role="status" pointerEvents="box-none" marginHorizontal="snug" alignItems="center">
        {toast && (
          <Row
            pointerEvents={action ? 'auto' : 'none'}
            marginBottom={insets.bottom + (inTabs ? SIZE.target + SPACE.snug : 0) + footer + SPACE.tight}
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
    </KeyboardAvoidingView>
  );
}
