import {
  type Gaps,
  type LibraryProgress,
  type Prompt,
  type PromptInbox,
  type RouteInput,
  type RouteResponse,
  type Routes,
  routes,
} from '@oftentold/contracts';
import {
  skipToken,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';

/** There is no push service, so the badge is polled. */
const BADGE_POLL_INTERVAL_MS = 60_000;

export const promptKeys = {
  all: (familyId: string) => ['families', familyId, 'prompts'],
  inbox: (familyId: string) => [...promptKeys.all(familyId), 'inbox'],
  library: (familyId: string) => [...promptKeys.all(familyId), 'library'],
  person: (familyId: string, personId: string | null) => [
    ...promptKeys.all(familyId),
    'person',
    personId,
  ],
  gaps: (familyId: string, personId: string) => [...promptKeys.all(familyId), 'gaps', personId],
};

export function usePromptInboxQuery(pollIntervalMs: number | false): UseQueryResult<PromptInbox> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: promptKeys.inbox(familyId),
    queryFn: ({ signal }) => callRoute(routes.getPromptInbox, { params: { familyId } }, { signal }),
    refetchInterval: pollIntervalMs,
  });
}

export function usePromptBadgeCount(): number {
  return usePromptInboxQuery(BADGE_POLL_INTERVAL_MS).data?.totalCount ?? 0;
}

export function useLibraryProgressQuery(): UseQueryResult<LibraryProgress> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: promptKeys.library(familyId),
    queryFn: () => callRoute(routes.getLibraryProgress, { params: { familyId } }),
  });
}

export function usePersonPromptsQuery(personId: string | null): UseQueryResult<Prompt[]> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: promptKeys.person(familyId, personId),
    queryFn: personId
      ? async () =>
          (await callRoute(routes.listPersonPrompts, { params: { familyId, personId } })).prompts
      : skipToken,
  });
}

export function useGapsQuery(personId: string): UseQueryResult<Gaps> {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  return useQuery({
    queryKey: promptKeys.gaps(familyId, personId),
    queryFn: () => callRoute(routes.getGaps, { params: { familyId, personId } }),
  });
}

function usePromptMutation<Result, Variables>(
  sendRequest: (variables: Variables, familyId: string) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(variables, familyId),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: promptKeys.all(familyId) }),
  });
}

export function useAskQuestionMutation(): UseMutationResult<
  { promptId: string },
  Error,
  RouteInput<Routes['askQuestion']>['body']
> {
  const { callRoute } = useApi();
  return usePromptMutation((body, familyId) =>
    callRoute(routes.askQuestion, { params: { familyId }, body }),
  );
}

export function useRequestStoryVersionMutation(): UseMutationResult<
  { promptId: string },
  Error,
  { storyId: string; targetPersonId: string }
> {
  const { callRoute } = useApi();
  return usePromptMutation(({ storyId, targetPersonId }, familyId) =>
    callRoute(routes.requestStoryVersion, {
      params: { familyId, storyId },
      body: { targetPersonId },
    }),
  );
}

export function useRequestRecordingMutation(): UseMutationResult<
  RouteResponse<Routes['requestRecording']>,
  Error,
  RouteInput<Routes['requestRecording']>['body']
> {
  const { callRoute } = useApi();
  return usePromptMutation((body, familyId) =>
    callRoute(routes.requestRecording, { params: { familyId }, body }),
  );
}
