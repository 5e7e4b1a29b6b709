import { type QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { type ApiClient, createApiClient } from '../infrastructure/api/api-client';
import { ApiContext } from '../infrastructure/api/api-context';
import { createQueryClient } from '../infrastructure/api/query-client';
import type { Services } from '../infrastructure/platform/services';
import { useServices } from '../infrastructure/platform/services-context';
import { SessionStoreContext } from '../infrastructure/session/session-context';
import {
  type ActiveSession,
  createSessionStore,
  type SessionStore,
} from '../infrastructure/session/session-store';
import {
  createQueryCacheStorage,
  getUserCacheDirectory,
} from '../infrastructure/storage/query-cache-storage';

const SIGNED_OUT_USER_ID = 'signed-out';

/** Each session has its own clients, so a late response never reaches the next user's cache. */
function createSessionClients(
  services: Services,
  store: SessionStore,
  session: ActiveSession | null,
): { api: ApiClient; queryClient: QueryClient } {
  const api = createApiClient({
    baseUrl: services.apiBaseUrl,
    adapter: services.httpAdapter,
    token: session?.token,
    onUnauthenticated() {
      const state = store.getState();
      if (session && state.session === session) void state.actions.signOut();
    },
  });
  const queryClient = createQueryClient({
    storage: createQueryCacheStorage(services.fileStore, session?.user.id ?? SIGNED_OUT_USER_ID),
    version: services.appVersion,
  });
  return { api, queryClient };
}

/** Renders nothing until the stored session has been read. */
export function SessionProvider({ children }: PropsWithChildren): ReactElement | null {
  const services = useServices();
  const [store] = useState(() => createSessionStore(services.secureStorage));
  const isRestored = useStore(store, (state) => state.isRestored);
  const session = useStore(store, (state) => state.session);
  const { api, queryClient } = useMemo(
    () => createSessionClients(services, store, session),
    [services, store, session],
  );

  useEffect(() => {
    void store.getState().actions.restoreSession();
    return store.subscribe((state, previousState) => {
      if (!previousState.session || state.session) return;
      void services.fileStore.removePath(getUserCacheDirectory(previousState.session.user.id));
    });
  }, [services, store]);

  useEffect(() => () => queryClient.clear(), [queryClient]);

  if (!isRestored) return null;
  return (
    <SessionStoreContext value={store}>
      <ApiContext value={api}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiContext>
    </SessionStoreContext>
  );
}
