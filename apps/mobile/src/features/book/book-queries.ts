import { type Book, routes } from '@oftentold/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { getPollIntervalMs, storyKeys } from '../story/story-queries';

export function useBookQuery(personId: string): UseQueryResult<Book> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: storyKeys.book(familyId, personId),
    queryFn: () => callRoute(routes.getBook, { params: { familyId, personId } }),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data?.stories ?? []),
  });
}
