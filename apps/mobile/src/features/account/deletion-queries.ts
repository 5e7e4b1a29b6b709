import { type AccountDeletion, type FamilyDeletionPreview, routes } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useSessionActions } from '../../infrastructure/session/session-context';

const previewQueryKey = ['account-deletion'] as const;

/** Never cached, because the user decides on these counts. */
export function useDeletionPreviewQuery(): UseQueryResult<FamilyDeletionPreview[]> {
  const { callRoute } = useApi();
  return useQuery({
    queryKey: previewQueryKey,
    queryFn: async () => (await callRoute(routes.previewAccountDeletion)).families,
    staleTime: 0,
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, AccountDeletion> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const { signOut } = useSessionActions();
  return useMutation({
    mutationFn: (body) => callRoute(routes.deleteAccount, { body }),
    onSuccess: () => signOut(),
    onError: () => void queryClient.invalidateQueries({ queryKey: previewQueryKey }),
  });
}
