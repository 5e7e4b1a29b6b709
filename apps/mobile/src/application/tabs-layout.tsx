import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TAB_NAMES, TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} badgeCounts={{}} />}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
