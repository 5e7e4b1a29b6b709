import { routes } from '@oftentold/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useServices } from '../../infrastructure/platform/services-context';
import { useSessionActions, useSessionState } from '../../infrastructure/session/session-context';

export function useRequestCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  return useMutation({
    mutationFn: (email) => callRoute(routes.requestSignInCode, { body: { email } }),
  });
}

export function useVerifyCodeMutation(email: string): UseMutationResult<void, Error, string> {
  const { callRoute } = useApi();
  const { passkeys } = useServices();
  const { signIn, setPendingHref } = useSessionActions();
  const pendingHref = useSessionState((state) => state.pendingHref);

  return useMutation({
    async mutationFn(code) {
      const session = await callRoute(routes.verifySignInCode, { body: { email, code } });
      if (session.isNewUser && passkeys.isSupported()) {
        setPendingHref(`/passkey-offer?nextHref=${encodeURIComponent(pendingHref ?? '/')}`);
      }
      await signIn(session);
    },
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { callRoute } = useApi();
  const { signOut } = useSessionActions();
  return useMutation({
    mutationFn: async () => {
      await callRoute(routes.signOut);
    },
    // Offline the session cannot be revoked, but the phone still erases the only copy of its token.
    onSettled: () => signOut(),
  });
}
