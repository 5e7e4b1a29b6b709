import {
  findLibraryPrompt,
  type LibraryProgress,
  type PromptInbox,
  routes,
} from '@oftentold/contracts';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { showErrorToast, showToast } from '../../shared/feedback';
import { promptKeys } from './prompt-queries';
import { t } from './prompt-text';

interface PromptDismissal {
  /** Hides the prompt at once and offers undo. It shows the prompt again when the request fails. */
  dismissPrompt(promptId: string, toastMessage?: string): void;
  restorePrompts(promptIds: string[]): void;
}

function omitPrompt(inbox: PromptInbox, promptId: string): PromptInbox {
  const prompts = inbox.prompts.filter(({ id }) => id !== promptId);
  return {
    prompts,
    totalCount: inbox.totalCount - (inbox.prompts.length - prompts.length),
    askedPrompts: inbox.askedPrompts.filter(({ id }) => id !== promptId),
  };
}

export function usePromptDismissal(): PromptDismissal {
  const { callRoute } = useApi();
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  const inboxKey = promptKeys.inbox(familyId);
  const libraryKey = promptKeys.library(familyId);

  function invalidatePrompts(): void {
    void queryClient.invalidateQueries({ queryKey: promptKeys.all(familyId) });
  }

  const restoreMutation = useMutation({
    mutationFn: (promptIds: string[]) =>
      Promise.all(
        promptIds.map((promptId) =>
          callRoute(routes.restorePrompt, { params: { familyId, promptId } }),
        ),
      ),
    onError: (error) => showErrorToast(error),
    onSettled: invalidatePrompts,
  });

  const dismissMutation = useMutation({
    mutationFn: ({ promptId }: { promptId: string; toastMessage: string }) =>
      callRoute(routes.dismissPrompt, { params: { familyId, promptId } }),
    async onMutate({ promptId }) {
      const queryKey = findLibraryPrompt(promptId) ? libraryKey : inboxKey;
      await queryClient.cancelQueries({ queryKey });
      const previousData = queryClient.getQueryData(queryKey);
      if (queryKey === inboxKey) {
        queryClient.setQueryData<PromptInbox>(
          inboxKey,
          (inbox) => inbox && omitPrompt(inbox, promptId),
        );
      } else {
        queryClient.setQueryData<LibraryProgress>(
          libraryKey,
          (progress) =>
            progress && {
              ...progress,
              dismissedPromptIds: [...progress.dismissedPromptIds, promptId],
            },
        );
      }
      return { queryKey, previousData };
    },
    onSuccess(_response, { promptId, toastMessage }) {
      showToast({ message: toastMessage, onUndo: () => restoreMutation.mutate([promptId]) });
    },
    onError(error, _variables, snapshot) {
      if (snapshot) queryClient.setQueryData(snapshot.queryKey, snapshot.previousData);
      showErrorToast(error);
    },
    onSettled: invalidatePrompts,
  });

  return {
    dismissPrompt: (promptId, toastMessage = t('dismissed')) =>
      dismissMutation.mutate({ promptId, toastMessage }),
    restorePrompts: restoreMutation.mutate,
  };
}
