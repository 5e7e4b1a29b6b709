import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { type ComponentType, Fragment, type PropsWithChildren } from 'react';
import type { Services } from '../infrastructure/platform/services';
import { AppRoot } from './app-root';

export function registerApp(
  services: Services,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  void preventAutoHideAsync();
  registerRootComponent(() => (
    <Wrapper>
      <AppRoot services={services} />
    </Wrapper>
  ));
}
