import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { HiddenWhenUnfocused } from '@/components/kit/HiddenWhenUnfocused';
import { TabBar } from '@/components/kit/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <HiddenWhenUnfocused>{children}</HiddenWhenUnfocused>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
