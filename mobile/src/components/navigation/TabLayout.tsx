import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { useUser } from '@/hooks/useSession';

import { TabBar } from './TabBar';

export function TabLayout(): ReactNode {
  const isCoordinator = useUser().role === 'coordinator';

  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Protected guard={isCoordinator}>
        <Tabs.Screen name="vehicles" />
      </Tabs.Protected>
      <Tabs.Screen name="notifications" />
      <Tabs.Protected guard={isCoordinator}>
        <Tabs.Screen name="admin" />
      </Tabs.Protected>
      <Tabs.Screen name="profile" />
    </Tabs>
  );
}
