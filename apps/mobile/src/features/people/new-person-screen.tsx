import { type Person, routes, type Tree } from '@oftentold/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useApi } from '../../infrastructure/api/api-context';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { navigateBack } from '../../shared/components';
import { announceMessage, showToast } from '../../shared/feedback';
import { PersonFormLayout } from './form/person-form-layout';
import { formText } from './form/person-form-text';
import { EMPTY_FORM_VALUES } from './form/person-form-values';
import { usePersonForm } from './form/use-person-form';
import { useCreatePersonMutation } from './person-mutations';
import { usePerson, useTreeQuery } from './person-queries';
import { PersonScreenFallback } from './person-screen-fallback';

type NewPersonParams = {
  displayName?: string;
  /** The story that suggested `displayName`. The new person is added to it. */
  storyId?: string;
  relativeId?: string;
  isSelf?: 'true';
};

export function NewPersonScreen(): ReactElement {
  const params = useLocalSearchParams<NewPersonParams>();
  const tree = useTreeQuery().data;
  const title = formText(params.isSelf === 'true' ? 'selfTitle' : 'newTitle');
  return tree ? (
    <NewPersonForm title={title} tree={tree} params={params} />
  ) : (
    <PersonScreenFallback title={title} />
  );
}

interface NewPersonFormProps {
  title: string;
  tree: Tree;
  params: NewPersonParams;
}

function NewPersonForm({ title, tree, params }: NewPersonFormProps): ReactElement {
  const { createId } = useServices();
  const [personId] = useState(createId);
  const anchor = usePerson(params.relativeId);
  const createMutation = useCreatePersonMutation();
  const addToStory = useAddToStory(params);
  const personForm = usePersonForm(personId, tree, {
    ...EMPTY_FORM_VALUES,
    displayName: params.displayName ?? '',
    isSelf: params.isSelf === 'true',
  });

  async function createPerson(): Promise<void> {
    const person = await createMutation.mutateAsync({
      ...(await personForm.readChanges(EMPTY_FORM_VALUES)),
      id: personId,
      displayName: personForm.values.displayName,
    });
    announceMessage(formText('added', { name: person.displayName }));
    await addToStory(person);
    personForm.allowNavigation();
    navigateBack();
  }

  return (
    <PersonFormLayout title={title} personForm={personForm} anchor={anchor} onSave={createPerson} />
  );
}

/** The person exists by then, so a failure is reported without failing the save. */
function useAddToStory({
  storyId,
  displayName,
}: NewPersonParams): (person: Person) => Promise<void> {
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
