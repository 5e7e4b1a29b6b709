import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from '../infrastructure/platform/services';
import { AppProviders } from './app-providers';

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={require.context('../../app', true, /\.tsx$/)} />
    </AppProviders>
  );
}
