import { type Person, routes } from '@oftentold/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { showToast } from '../../shared/feedback';
import { formText } from './form/person-form-text';

interface SuggestionSource {
  storyId?: string;
  /** The name that the story suggested. */
  displayName?: string;
}

/** The returned function never rejects: `person` is already saved, so a failure shows a toast. */
export function useAddPersonToStory({
  storyId,
  displayName,
}: SuggestionSource): (person: Person) => Promise<void> {
  const familyId = useFamilyId();
  const queryClient = useQueryClient();
  const { callRoute } = useApi();

  return async (person) => {
    if (!storyId) return;
    const params = { familyId, storyId };
    try {
      const { version } = await callRoute(routes.getStory, { params });
      await callRoute(routes.updateStory, {
        params,
        body: {
          version,
          addedPersons: [{ personId: person.id, role: 'mentioned' }],
          dismissedSuggestionNames: displayName ? [displayName] : [],
        },
      });
      void queryClient.invalidateQueries({ queryKey: ['families', familyId] });
    } catch {
      showToast({
        message: formText('storyLinkFailed', { name: person.displayName }),
        tone: 'error',
      });
    }
  };
}
