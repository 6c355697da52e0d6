import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { COVERED_STYLE } from '@/lib/core/device/stacking';

/** Goes around each screen of a navigator, and puts it away while another is open. */
export function HiddenWhenUnfocused({ children }: { children: ReactNode }): ReactElement {
  return <View style={[{ flex: 1 }, !useIsFocused() && COVERED_STYLE]}>{children}</View>;
}
