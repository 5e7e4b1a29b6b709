import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { SheetProvider } from '../shared/components';

/** Each screen draws its own header. */
export function ScreenStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    />
  );
}

/**
 * A sheet renders at the nearest `SheetProvider`, so each stack has one, below the contexts that
 * its layout provides.
 */
export function AppStack(): ReactElement {
  return (
    <SheetProvider>
      <ScreenStack />
    </SheetProvider>
  );
}
