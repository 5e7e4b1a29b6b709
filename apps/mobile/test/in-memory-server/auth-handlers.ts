import {
  ApiError,
  type Passkey,
  type Session,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type User,
} from '@oftentold/contracts';
import dayjs from 'dayjs';
import { randomInt, randomUUID } from 'node:crypto';
import {
  addSignInFailure,
  type SignInFailures,
} from '../../../server/src/features/auth/sign-in-lock';
import type { Handlers } from './handler';
import { addSession, addUser } from './seed';
import { defineStateSlice, type ServerState } from './state';

const CEREMONY = { challenge: 'Y2hhbGxlbmdl', timeout: 300_000 };

interface SignInState extends SignInFailures {
  code: string | null;
  expiresAt: Date;
}

const getSignInStates = defineStateSlice(() => new Map<string, SignInState>());
const getPasskeys = defineStateSlice(() => new Map<string, Passkey & { userId: string }>());

function requireUnlockedState(state: ServerState, email: string): SignInState {
  const states = getSignInStates(state);
  const signIn = states.get(email) ?? {
    code: null,
    expiresAt: state.getNow(),
    consecutiveFailureCount: 0,
    recentFailureTimes: [],
    lockedUntil: null,
  };
  states.set(email, signIn);
  if (signIn.lockedUntil && signIn.lockedUntil > state.getNow()) {
    throw new ApiError('sign_in_locked', 'email is locked', {
      lockedUntil: signIn.lockedUntil.toISOString(),
    });
  }
  return signIn;
}

function createSession(state: ServerState, user: User, isNewUser: boolean): Session {
  return { token: addSession(state, user.id), user, isNewUser };
}

/** Passkey signatures are not checked: the fake authenticator signs nothing. */
export const authHandlers: Handlers = {
  requestSignInCode({ state, body }) {
    const signIn = requireUnlockedState(state, body.email);
    signIn.code = String(randomInt(100_000, 1_000_000));
    state.sentSignInCodes.set(body.email, signIn.code);
    signIn.expiresAt = dayjs(state.getNow()).add(SIGN_IN_CODE_LIFETIME_MINUTES, 'minute').toDate();
    return { expiresAt: signIn.expiresAt.toISOString() };
  },

  verifySignInCode({ state, body: { email, code } }) {
    const signIn = requireUnlockedState(state, email);
    const isExpired = signIn.code !== null && signIn.expiresAt <= state.getNow();
    if (isExpired || signIn.code !== code) {
      Object.assign(signIn, addSignInFailure(signIn, state.getNow()));
      requireUnlockedState(state, email);
      throw new ApiError(isExpired ? 'code_expired' : 'code_invalid', 'code was refused');
    }
    getSignInStates(state).delete(email);
    const existingUser = state.users.find((user) => user.email === email);
    return createSession(state, existingUser ?? addUser(state, { email }), !existingUser);
  },

  signOut({ state, actor }) {
    state.userIdsByToken.delete(actor.token);
    return {};
  },

  startPasskeyRegistration: ({ actor: { user } }) => ({
    challengeId: randomUUID(),
    options: {
      ...CEREMONY,
      rp: { id: 'example.com', name: 'Oftentold' },
      user: { id: user.id, name: user.email, displayName: user.displayName },
      pubKeyCredParams: [{ type: 'public-key', alg: -7 }],
      excludeCredentials: [],
      authenticatorSelection: {
        residentKey: 'required',
        requireResidentKey: true,
        userVerification: 'required',
      },
    },
  }),

  finishPasskeyRegistration({ state, actor: { userId }, body: { credential, deviceName } }) {
    const createdAt = state.getNow().toISOString();
    const passkey = { id: randomUUID(), userId, deviceName, createdAt, lastUsedAt: null };
    getPasskeys(state).set(credential.id, passkey);
    return passkey;
  },

  startPasskeySignIn: () => ({
    challengeId: randomUUID(),
    options: { ...CEREMONY, rpId: 'example.com', userVerification: 'required' },
  }),

  finishPasskeySignIn({ state, body }) {
    const passkey = getPasskeys(state).get(body.credential.id);
    const user = state.users.find(({ id }) => id === passkey?.userId);
    if (!passkey || !user) throw new ApiError('passkey_unknown', 'credential.id is not registered');
    passkey.lastUsedAt = state.getNow().toISOString();
    return createSession(state, user, false);
  },

  listPasskeys: ({ state, actor }) => ({
    passkeys: [...getPasskeys(state).values()].filter(({ userId }) => userId === actor.userId),
  }),

  deletePasskey({ state, actor, params }) {
    for (const [credentialId, { id, userId }] of getPasskeys(state)) {
      if (id === params.passkeyId && userId === actor.userId)
        getPasskeys(state).delete(credentialId);
    }
    return {};
  },
};
