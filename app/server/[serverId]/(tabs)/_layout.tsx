import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { ServerBanner } from '@/components/servers/ServerBanner';
import { ServerHeader } from '@/components/servers/ServerHeader';
import { ServerTabBar } from '@/components/servers/ServerTabBar';
import { sceneLayout } from '@/components/ui/Scene';
import { Screen } from '@/components/ui/Screen';

export default function ServerTabsLayout(): ReactElement {
  return (
    <Screen>
      <ServerHeader />
      <ServerBanner />
      <Tabs
        tabBar={(props) => <ServerTabBar {...props} />}
        screenLayout={sceneLayout}
        screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: 'transparent' } }}
      >
        <Tabs.Screen name="overview" />
        <Tabs.Screen name="nodes" />
        <Tabs.Screen name="users" />
        <Tabs.Screen name="policy" />
      </Tabs>
    </Screen>
  );
}
