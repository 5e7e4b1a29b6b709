import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Each screen draws its own header. */
export function AppStack(): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    />
  );
}
