import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession, useSessionState } from '../infrastructure/session/session-context';
import { AppStack } from './app-stack';

export function AuthLayout(): ReactElement {
  const session = useSession();
  const pendingHref = useSessionState((state) => state.pendingHref);

  return session ? <Redirect href={pendingHref ?? '/'} withAnchor /> : <AppStack />;
}
