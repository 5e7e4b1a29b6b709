import {
  type DeletedStory,
  type RouteResponse,
  routes,
  type Story,
  type StorySummary,
} from '@oftentold/contracts';
import {
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ApiClient } from '../../infrastructure/api/api-client';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';

const PROCESSING_POLL_INTERVAL_MS = 2_000;
const WAITING_POLL_INTERVAL_MS = 15_000;

export type StoryLinks = RouteResponse<typeof routes.listLinkedStories>;

export const storyKeys = {
  book: (familyId: string, personId: string) => ['families', familyId, 'books', personId],
  story: (familyId: string, storyId: string) => ['families', familyId, 'stories', storyId],
  links: (familyId: string, storyId: string, limit: number) => [
    ...storyKeys.story(familyId, storyId),
    'links',
    limit,
  ],
  revisions: (familyId: string, storyId: string) => [
    ...storyKeys.story(familyId, storyId),
    'revisions',
  ],
  deleted: (familyId: string) => ['families', familyId, 'deleted-stories'],
};

/** A story affects books, links, atlases, gaps, prompts, search and the tree's counts. */
export function useInvalidateStoryQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: ['families', familyId] }),
    [queryClient, familyId],
  );
}

export function isStoryProcessing(story: StorySummary & { isRefiling?: boolean }): boolean {
  return story.isRefiling === true || (story.status === 'processing' && !story.isAwaitingQuota);
}

export function getPollIntervalMs(stories: StorySummary[]): number | false {
  if (stories.some(isStoryProcessing)) return PROCESSING_POLL_INTERVAL_MS;
  const isWaiting = stories.some((story) => story.status === 'uploading' || story.isAwaitingQuota);
  return isWaiting && WAITING_POLL_INTERVAL_MS;
}

export function createStoryQueryOptions(
  api: ApiClient,
  familyId: string,
  storyId: string,
): UseQueryOptions<Story> {
  return {
    queryKey: storyKeys.story(familyId, storyId),
    queryFn: () => api.callRoute(routes.getStory, { params: { familyId, storyId } }),
  };
}

export function useStoryQuery(storyId: string): UseQueryResult<Story> {
  return useQuery({
    ...createStoryQueryOptions(useApi(), useFamilyId(), storyId),
    refetchInterval: ({ state }) => getPollIntervalMs(state.data ? [state.data] : []),
  });
}

export function useLinkedStoriesQuery(storyId: string, limit: number): UseQueryResult<StoryLinks> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: storyKeys.links(familyId, storyId, limit),
    queryFn: () =>
      callRoute(routes.listLinkedStories, { params: { familyId, storyId }, query: { limit } }),
  });
}

export function useDeletedStoriesQuery(): UseQueryResult<DeletedStory[]> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: storyKeys.deleted(familyId),
    queryFn: async () =>
      (await callRoute(routes.listDeletedStories, { params: { familyId } })).stories,
  });
}
