import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { attempt } from '@/lib/kit/feedback/actions';
import { hideSnackbar, useShownSnackbar, useSnackbarClearance } from '@/lib/kit/feedback/snackbar';
import { SIZE, SPACE } from '@/lib/kit/theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Stacks';
import { Tappable } from './Tappable';
import { Text } from './Text';

const READING_MS = 3500;
const DECIDING_MS = 8000;

/** Shows the latest snackbar above the tab bar, the footer and the keyboard. Only its action takes touches. */
export function Snackbar(): ReactElement {
  const { snackbar } = useShownSnackbar();
  const { footer, inTabs } = useSnackbarClearance();
  const insets = useSafeAreaInsets();
  const action = snackbar?.action;

  useEffect(() => {
    if (!snackbar) return;
    AccessibilityInfo.announceForAccessibility(snackbar.message);
    const timeout = setTimeout(hideSnackbar, snackbar.action || snackbar.failed ? DECIDING_MS : READING_MS);
    return () => clearTimeout(timeout);
  }, [snackbar]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ position: 'absolute', right: 0, bottom: 0, left: 0 }}
    >
      <Column role="status" pointerEvents="box-none" marginHorizontal="snug" alignItems="center">
        {snackbar && (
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
            backgroundColor="snackbar"
          >
            <Icon
              name={snackbar.failed ? 'alert-circle' : 'checkmark-circle'}
              color={snackbar.failed ? 'onSnackbar' : 'snackbarAccent'}
            />
            <Text flex={1} color="onSnackbar" paddingVertical="snug">
              {snackbar.message}
            </Text>
            {action && (
              <Tappable
                label={action.label}
                justifyContent="center"
                paddingHorizontal="snug"
                onPress={() => {
                  hideSnackbar();
                  void attempt(action.run);
                }}
              >
                <Text bold color="snackbarAccent">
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
