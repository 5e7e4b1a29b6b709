import { type Atlas, type Position, type Residence, routes } from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useInvalidateStoryQueries } from '../story/story-queries';

export function useAtlasQuery(personId: string): UseQueryResult<Atlas> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: ['families', familyId, 'atlases', personId],
    queryFn: () => callRoute(routes.getAtlas, { params: { familyId, personId } }),
  });
}

export function useUpdateResidenceMutation(
  personId: string,
  placeId: string,
): UseMutationResult<unknown, Error, Residence> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const invalidateStoryQueries = useInvalidateStoryQueries();
  return useMutation({
    mutationFn: (body: Residence) =>
      callRoute(routes.updateResidence, { params: { familyId, personId, placeId }, body }),
    onSuccess: invalidateStoryQueries,
  });
}

export function useUpdatePositionMutation(
  placeId: string,
): UseMutationResult<unknown, Error, Position> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const invalidateStoryQueries = useInvalidateStoryQueries();
  return useMutation({
    mutationFn: (body: Position) =>
      callRoute(routes.updatePlacePosition, { params: { familyId, placeId }, body }),
    onSuccess: invalidateStoryQueries,
  });
}
