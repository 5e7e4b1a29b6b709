import { routes, type Story, type StoryUpdate } from '@oftentold/contracts';
import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { hasErrorCode } from '../../infrastructure/api/api-errors';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { showErrorToast } from '../../shared/feedback';
import { storyKeys, useInvalidateStoryQueries } from './story-queries';
import { t } from './story-text';

export type StoryChanges = Partial<Omit<StoryUpdate, 'version'>>;

export function showStoryErrorToast(error: Error): void {
  showErrorToast(error, { story_not_ready: t('notReady') });
}

/** Returns a function that caches a story from a response and refreshes what depends on it. */
function useStoreStory(): (story: Story) => void {
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  const invalidateQueries = useInvalidateStoryQueries();
  return (story) => {
    queryClient.setQueryData(storyKeys.story(familyId, story.id), story);
    void invalidateQueries();
  };
}

/** After a version conflict, the mutation fails only once the current story has been fetched. */
export function useUpdateStoryMutation(
  storyId: string,
): UseMutationResult<Story, Error, StoryChanges & { version: number }> {
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (body) => callRoute(routes.updateStory, { params: { familyId, storyId }, body }),
    onSuccess: useStoreStory(),
    async onError(error) {
      if (!hasErrorCode(error, 'version_conflict')) return;
      await queryClient.invalidateQueries({ queryKey: storyKeys.story(familyId, storyId) });
    },
  });
}

export function useReprocessStoryMutation(): UseMutationResult<Story, Error, string> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (storyId) => callRoute(routes.reprocessStory, { params: { familyId, storyId } }),
    onSuccess: useStoreStory(),
    onError: showStoryErrorToast,
  });
}

export function useDeleteStoryMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const invalidateQueries = useInvalidateStoryQueries();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (storyId) => callRoute(routes.deleteStory, { params: { familyId, storyId } }),
    onSuccess: () => void invalidateQueries(),
    onError: showStoryErrorToast,
  });
}

export function useRestoreStoryMutation(): UseMutationResult<unknown, Error, string> {
  const { callRoute } = useApi();
  const invalidateQueries = useInvalidateStoryQueries();
  const familyId = useFamilyId();
  return useMutation({
    mutationFn: (storyId) => callRoute(routes.restoreStory, { params: { familyId, storyId } }),
    onSuccess: () => void invalidateQueries(),
    onError: showStoryErrorToast,
  });
}
