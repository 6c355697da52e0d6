import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '@/lib/kit/theme/tokens';
import { Column } from './Stacks';

/** A screen of one message, which needs no navigator around it. */
export function CenteredPage({ children }: { children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Column
      role="main"
      flex={1}
      backgroundColor="ground"
      paddingTop={insets.top}
      paddingBottom={insets.bottom}
    >
      <ScrollView contentContainerStyle={{ flexGrow: 1, justifyContent: 'center', padding: SPACE.cozy }}>
        <Column width="100%" maxWidth="column" alignSelf="center" gap="snug">
          {children}
        </Column>
      </ScrollView>
    </Column>
  );
}
