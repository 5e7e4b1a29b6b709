import { type PrintSummary, routes } from '@oftentold/contracts';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../../infrastructure/api/api-context';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import { storyKeys } from '../../story/story-queries';
import { type ExportMutation, useExportMutation } from '../export-queries';

const UNFINISHED_POLL_INTERVAL_MS = 5_000;

/** Extends the book's key, so that every change to a story invalidates it. */
function getPrintSummaryKey(familyId: string, personId: string): string[] {
  return [...storyKeys.book(familyId, personId), 'printSummary'];
}

export function usePrintSummaryQuery(personId: string): UseQueryResult<PrintSummary> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: getPrintSummaryKey(familyId, personId),
    queryFn: () => callRoute(routes.getPrintSummary, { params: { familyId, personId } }),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.unfinishedStoryCount ? UNFINISHED_POLL_INTERVAL_MS : false,
  });
}

export function useRevokeQrLinksMutation(personId: string): ExportMutation<void> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  return useExportMutation(async (familyId) => {
    await callRoute(routes.revokeQrLinks, { params: { familyId, personId } });
    await queryClient.invalidateQueries({ queryKey: getPrintSummaryKey(familyId, personId) });
  });
}
