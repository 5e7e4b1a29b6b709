import type { MembershipRole, PlanId, User } from '@oftentold/contracts';
import { act, renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { PropsWithChildren } from 'react';
import { AppProviders } from '../src/application/app-providers';
import { serializeSession, SESSION_STORAGE_KEY } from '../src/infrastructure/session/session-store';
import { createFakeServices } from './fakes/services';
import { createInMemoryServer } from './in-memory-server/in-memory-server';
import { addFamily, addMembership, addSession, addUser, grantPlan } from './in-memory-server/seed';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

/** One phone and one in-memory server. Nobody is signed in. */
export function createTestApp() {
  const server = createInMemoryServer();
  const services = createFakeServices(server.adapter);
  let rendered: ReturnType<typeof renderRouter> | undefined;

  function Providers({ children }: PropsWithChildren) {
    return <AppProviders services={services}>{children}</AppProviders>;
  }

  return {
    server,
    state: server.state,
    services,

    /** Stores a session for `user`, as an earlier launch would have. */
    storeSession(user: User) {
      const token = addSession(server.state, user.id);
      services.secureStorage.items.set(
        SESSION_STORAGE_KEY,
        serializeSession({ token, user }, null),
      );
    },

    /** Launches the app at `initialUrl`. A second call is a restart that keeps all storage. */
    async launch(initialUrl = '/') {
      rendered?.unmount();
      rendered = renderRouter(ROUTES_DIRECTORY, { initialUrl, wrapper: Providers });
      await act(() => jest.advanceTimersByTimeAsync(0));
    },

    getPathname: () => rendered?.getPathname(),
    getSearchParams: () => rendered?.getSearchParams(),

    async setOnline(isOnline: boolean) {
      await act(async () => services.network.setState({ isOnline }));
    },
  };
}

/** A phone on which Clara is signed in to an empty family, "The Costas". */
export function createSignedInApp(options: { plan?: PlanId; role?: MembershipRole } = {}) {
  const app = createTestApp();
  const user = addUser(app.state);
  const owner = options.role === 'member' ? addUser(app.state, { displayName: 'Rosa' }) : user;
  const family = addFamily(app.state, owner.id);
  if (owner !== user) addMembership(app.state, family.id, user.id);
  if (options.plan) grantPlan(app.state, user.id, options.plan);
  app.storeSession(user);
  return { ...app, user, owner, familyId: family.id };
}

export type TestApp = ReturnType<typeof createTestApp>;
export type SignedInApp = ReturnType<typeof createSignedInApp>;
