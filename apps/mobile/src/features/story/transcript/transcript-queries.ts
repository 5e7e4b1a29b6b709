import {
  type RouteDefinition,
  type RouteResponse,
  routes,
  type Sentence,
  type TranscriptRevision,
} from '@oftentold/contracts';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { z } from 'zod';
import { useApi } from '../../../infrastructure/api/api-context';
import { useFamilyId } from '../../../infrastructure/session/family-context';
import { showStoryErrorToast } from '../story-mutations';
import { storyKeys, useInvalidateStoryQueries } from '../story-queries';

type BodyMutation<Route extends RouteDefinition & { body: z.ZodType }> = UseMutationResult<
  RouteResponse<Route>,
  Error,
  z.input<Route['body']>
>;

export function useRevisionsQuery(storyId: string): UseQueryResult<TranscriptRevision[]> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: storyKeys.revisions(familyId, storyId),
    queryFn: async () =>
      (await callRoute(routes.listTranscriptRevisions, { params: { familyId, storyId } }))
        .revisions,
    meta: { isPersisted: false },
  });
}

export function useRevisionQuery(storyId: string, revisionId: string): UseQueryResult<Sentence[]> {
  const { callRoute } = useApi();
  const params = { familyId: useFamilyId(), storyId, revisionId };
  return useQuery({
    queryKey: [...storyKeys.revisions(params.familyId, storyId), revisionId],
    queryFn: async () => (await callRoute(routes.getTranscriptRevision, { params })).sentences,
    meta: { isPersisted: false },
  });
}

export function useUpdateTranscriptMutation(
  storyId: string,
): BodyMutation<typeof routes.updateTranscript> {
  const { callRoute } = useApi();
  const params = { familyId: useFamilyId(), storyId };
  return useMutation({
    mutationFn: (body) => callRoute(routes.updateTranscript, { params, body }),
    onSuccess: useInvalidateStoryQueries(),
  });
}

export function useRestoreRevisionMutation(
  storyId: string,
): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (revisionId) =>
      callRoute(routes.restoreTranscriptRevision, { params: { familyId, storyId, revisionId } }),
    onSuccess: useInvalidateStoryQueries(),
    onError: showStoryErrorToast,
  });
}

export function useSplitStoryMutation(storyId: string): BodyMutation<typeof routes.splitStory> {
  const { callRoute } = useApi();
  const params = { familyId: useFamilyId(), storyId };
  return useMutation({
    mutationFn: (body) => callRoute(routes.splitStory, { params, body }),
    onSettled: useInvalidateStoryQueries(),
  });
}

export function useNameCorrectionMutation(): BodyMutation<typeof routes.applyNameCorrection> {
  const { callRoute } = useApi();
  const params = { familyId: useFamilyId() };
  return useMutation({
    mutationFn: (body) => callRoute(routes.applyNameCorrection, { params, body }),
    onSuccess: useInvalidateStoryQueries(),
    onError: showStoryErrorToast,
  });
}
