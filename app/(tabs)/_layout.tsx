import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { UnderTabBar } from '@/components/screen';
import { TabBar } from '@/components/shell/tab-bar';

export default function TabsLayout(): ReactNode {
  return (
    <UnderTabBar value>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        <Tabs.Screen name="index" />
      </Tabs>
    </UnderTabBar>
  );
}
