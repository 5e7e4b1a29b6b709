import { idSchema, type User, userSchema } from '@oftentold/contracts';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import type { KeyValueStorage } from '../platform/core-services';
import { parseStoredJson } from '../storage/parse-stored-json';

export const SESSION_STORAGE_KEY = 'session';

const storedSessionSchema = z.object({
  version: z.literal(1),
  token: z.string(),
  user: userSchema,
  activeFamilyId: idSchema.nullable(),
});

export interface ActiveSession {
  token: string;
  user: User;
}

export interface SessionActions {
  /** Reads the stored session. It runs once, at launch. */
  restoreSession(): Promise<void>;
  signIn(session: ActiveSession): Promise<void>;
  /** Forgets the session on this phone. Unsent recordings stay. */
  signOut(): Promise<void>;
  setActiveFamilyId(familyId: string): Promise<void>;
  setPendingHref(href: string | null): void;
}

export interface SessionState {
  isRestored: boolean;
  session: ActiveSession | null;
  activeFamilyId: string | null;
  /** The link that was opened while signed out. It opens after sign-in. */
  pendingHref: string | null;
  actions: SessionActions;
}

export type SessionStore = StoreApi<SessionState>;

export function serializeSession(session: ActiveSession, activeFamilyId: string | null): string {
  return JSON.stringify({ version: 1, token: session.token, user: session.user, activeFamilyId });
}

export function createSessionStore(secureStorage: KeyValueStorage): SessionStore {
  return createStore<SessionState>((set, get) => ({
    isRestored: false,
    session: null,
    activeFamilyId: null,
    pendingHref: null,
    actions: {
      async restoreSession() {
        // Android's keystore rejects a value after a restore from backup. That means signed out.
        const text = await secureStorage.getItem(SESSION_STORAGE_KEY).catch(() => null);
        const stored = parseStoredJson(storedSessionSchema, text);
        set({
          isRestored: true,
          session: stored && { token: stored.token, user: stored.user },
          activeFamilyId: stored?.activeFamilyId ?? null,
        });
      },

      async signIn({ token, user }) {
        await secureStorage.setItem(SESSION_STORAGE_KEY, serializeSession({ token, user }, null));
        set({ session: { token, user }, activeFamilyId: null });
      },

      async signOut() {
        set({ session: null, activeFamilyId: null, pendingHref: null });
        await secureStorage.removeItem(SESSION_STORAGE_KEY);
      },

      async setActiveFamilyId(familyId) {
        const { session } = get();
        if (!session) return;
        set({ activeFamilyId: familyId });
        await secureStorage.setItem(SESSION_STORAGE_KEY, serializeSession(session, familyId));
      },

      setPendingHref(href) {
        set({ pendingHref: href });
      },
    },
  }));
}
