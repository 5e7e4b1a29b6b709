import { focusManager, onlineManager } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { Services } from '../infrastructure/platform/services';
import { ServicesContext } from '../infrastructure/platform/services-context';
import { useAppFonts } from '../shared/theme';
import { SessionProvider } from './session-provider';

/** The providers that do not depend on the router. */
export function AppProviders({
  services,
  children,
}: PropsWithChildren<{ services: Services }>): ReactElement {
  const areFontsLoaded = useAppFonts();

  useEffect(
    () => services.network.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline)),
    [services],
  );
  useEffect(
    () => services.appState.subscribe((isForeground) => focusManager.setFocused(isForeground)),
    [services],
  );

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <SessionProvider>{areFontsLoaded && children}</SessionProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
