import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/**
 * Each screen draws its own header. A sheet renders at the nearest `BottomSheetModalProvider`, so
 * each stack has one, below the contexts that its layout provides.
 */
export function AppStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <BottomSheetModalProvider>
      <Stack
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      />
    </BottomSheetModalProvider>
  );
}
