import { Tabs } from 'expo-router/js-tabs';
import { useDeferredValue, type ReactElement } from 'react';
import { Gated, useGateIsOpen } from '@/components/family/FamilyGate';
import { HiddenWhenUnfocused } from '@/components/kit/HiddenWhenUnfocused';
import { TabBar } from '@/components/kit/TabBar';
import { useIsTimelineNeeded } from '@/lib/care/timeline';

export default function TabsLayout(): ReactElement {
  const open = useGateIsOpen();
  const isTimelineNeeded = useDeferredValue(useIsTimelineNeeded());
  return (
    <Tabs
      tabBar={(props) => open && <TabBar {...props} />}
      screenLayout={({ children }) => (
        <HiddenWhenUnfocused>
          <Gated>{children}</Gated>
        </HiddenWhenUnfocused>
      )}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="timeline" options={{ lazy: !isTimelineNeeded }} />
    </Tabs>
  );
}
