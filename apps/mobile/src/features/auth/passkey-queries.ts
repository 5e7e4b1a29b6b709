import { type Passkey, routes } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useServices } from '../../infrastructure/platform/services-context';
import { useSessionActions } from '../../infrastructure/session/session-context';

type CeremonyStatus = 'completed' | 'cancelled';

const passkeysQueryKey = ['passkeys'] as const;

export function usePasskeysQuery(): UseQueryResult<Passkey[]> {
  const { callRoute } = useApi();
  return useQuery({
    queryKey: passkeysQueryKey,
    queryFn: async () => (await callRoute(routes.listPasskeys)).passkeys,
  });
}

export function usePasskeySignInMutation(): UseMutationResult<CeremonyStatus, Error, void> {
  const { callRoute } = useApi();
  const { passkeys } = useServices();
  const { signIn } = useSessionActions();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await callRoute(routes.startPasskeySignIn);
      const credential = await passkeys.getCredential(options);
      if (!credential) return 'cancelled';
      await signIn(
        await callRoute(routes.finishPasskeySignIn, { body: { challengeId, credential } }),
      );
      return 'completed';
    },
  });
}

export function useCreatePasskeyMutation(): UseMutationResult<CeremonyStatus, Error, void> {
  const { callRoute } = useApi();
  const { passkeys } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const { challengeId, options } = await callRoute(routes.startPasskeyRegistration);
      const credential = await passkeys.createCredential(options);
      if (!credential) return 'cancelled';
      await callRoute(routes.finishPasskeyRegistration, {
        body: { challengeId, credential, deviceName: passkeys.getDeviceName() },
      });
      await queryClient.invalidateQueries({ queryKey: passkeysQueryKey });
      return 'completed';
    },
  });
}

export function useDeletePasskeyMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (passkeyId) => callRoute(routes.deletePasskey, { params: { passkeyId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: passkeysQueryKey }),
  });
}
