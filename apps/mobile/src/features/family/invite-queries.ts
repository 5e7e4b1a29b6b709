import { type Invite, inviteCodeSchema, type InvitePreview, routes } from '@oftentold/contracts';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamily, useFamilyId } from '../../infrastructure/session/family-context';

const inviteKeys = {
  list: (familyId: string) => ['families', familyId, 'invites'] as const,
  preview: (code: string | undefined) => ['invite-preview', code] as const,
};

/** Stays idle for a member, because only the owner may list invites. */
export function useInvitesQuery(): UseQueryResult<Invite[]> {
  const { callRoute } = useApi();
  const { id: familyId, role } = useFamily();
  return useQuery({
    queryKey: inviteKeys.list(familyId),
    queryFn: async () => (await callRoute(routes.listInvites, { params: { familyId } })).invites,
    enabled: role === 'owner',
    staleTime: 0,
  });
}

/** Stays idle until `typedCode` is complete. */
export function useInvitePreviewQuery(typedCode: string): UseQueryResult<InvitePreview> {
  const { callRoute } = useApi();
  const code = inviteCodeSchema.safeParse(typedCode).data;
  return useQuery({
    queryKey: inviteKeys.preview(code),
    queryFn: code ? () => callRoute(routes.previewInvite, { body: { code } }) : skipToken,
    meta: { isPersisted: false },
  });
}

export function useCreateInviteMutation(): UseMutationResult<Invite, Error, string | null> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (personId) =>
      callRoute(routes.createInvite, { params: { familyId }, body: { personId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: inviteKeys.list(familyId) }),
  });
}

export function useRevokeInviteMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (inviteId) => callRoute(routes.revokeInvite, { params: { familyId, inviteId } }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: ['families', familyId] }),
  });
}
