import { usePathname, useSegments } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { MiniPlayer } from './mini-player';
import { usePlayerState } from './player-context';

/**
 * Docks the mini player below a stack of screens, and moves their bottom inset to it. The tab layout
 * has its own above the tab bar, and the loaded story's page and the comparison have controls.
 */
export function MiniPlayerLayout({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  const segments: string[] = useSegments();
  const pathname = usePathname();
  const storyId = usePlayerState((state) => state.track?.storyId ?? null);
  const hasOwnControls =
    segments.includes('(tabs)') || segments.includes('compare') || pathname === `/story/${storyId}`;
  const isVisible = storyId !== null && !hasOwnControls;
  const contentInsets = useMemo(
    () => (isVisible ? { ...insets, bottom: 0 } : insets),
    [insets, isVisible],
  );

  return (
    <View style={styles.container}>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
      {isVisible && <MiniPlayer bottomInset={insets.bottom} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
  },
});
