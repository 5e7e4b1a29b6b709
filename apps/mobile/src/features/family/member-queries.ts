import { type Member, routes, type Seats } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { accountQueryKey } from '../../infrastructure/session/account-queries';
import { useFamilyId } from '../../infrastructure/session/family-context';

export interface MembersWithSeats {
  members: Member[];
  seats: Seats;
}

export type MemberChange = 'assignSeat' | 'withdrawSeat' | 'removeMember' | 'transferOwnership';

export function useMembersWithSeatsQuery(): UseQueryResult<MembersWithSeats> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: ['families', familyId, 'members-with-seats'],
    staleTime: 0,
    async queryFn() {
      const input = { params: { familyId } };
      const [{ members }, seats] = await Promise.all([
        callRoute(routes.listMembers, input),
        callRoute(routes.getSeats, input),
      ]);
      return { members, seats };
    },
  });
}

export function useChangeMemberMutation(
  userId: string,
): UseMutationResult<unknown, Error, MemberChange> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (change) =>
      change === 'transferOwnership'
        ? callRoute(routes.transferOwnership, { params: { familyId }, body: { userId } })
        : callRoute(routes[change], { params: { familyId, userId } }),
    // The account comes first, so that a former owner no longer requests the invites.
    async onSettled() {
      await queryClient.invalidateQueries({ queryKey: accountQueryKey });
      await queryClient.invalidateQueries({ queryKey: ['families', familyId] });
    },
  });
}
