import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { MiniPlayer } from '../features/playback/mini-player';
import { usePromptBadgeCount } from '../features/prompts/prompt-queries';
import { TAB_NAMES, TabBar } from './tab-bar';

export function TabsLayout(): ReactElement {
  const promptCount = usePromptBadgeCount();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <>
          <MiniPlayer />
          <TabBar {...props} badgeCounts={{ prompts: promptCount }} />
        </>
      )}
    >
      {TAB_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
