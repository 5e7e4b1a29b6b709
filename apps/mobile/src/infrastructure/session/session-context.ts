import type { User } from '@oftentold/contracts';
import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../use-required-context';
import type { ActiveSession, SessionActions, SessionState, SessionStore } from './session-store';

export const SessionStoreContext = createContext<SessionStore | null>(null);
export const UserContext = createContext<User | null>(null);

export function useSessionState<Value>(selectValue: (state: SessionState) => Value): Value {
  return useStore(useRequiredContext(SessionStoreContext, 'SessionStoreContext'), selectValue);
}

export function useSession(): ActiveSession | null {
  return useSessionState((state) => state.session);
}

export function useSessionActions(): SessionActions {
  return useSessionState((state) => state.actions);
}

/** Returns the user as they were at sign-in. `useAccountQuery` has their current name. */
export function useUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}
