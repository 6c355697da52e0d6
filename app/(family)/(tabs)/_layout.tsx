import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Coverable } from '@/components/Coverable';
import { TabBar } from '@/components/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <Coverable>{children}</Coverable>}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
