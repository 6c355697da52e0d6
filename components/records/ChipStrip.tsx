import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { SPACE } from '@/lib/theme/tokens';

/** One line of chips that scrolls sideways, out to the edges of its page or card. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0, marginHorizontal: -SPACE.cozy }}
      contentContainerStyle={{ gap: SPACE.tight, paddingHorizontal: SPACE.cozy }}
    >
      {children}
    </ScrollView>
  );
}
