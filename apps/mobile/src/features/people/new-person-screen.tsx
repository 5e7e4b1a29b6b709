import type { Tree } from '@oftentold/contracts';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import { useAccountQuery } from '../../infrastructure/session/account-queries';
import { navigateBack } from '../../shared/components';
import { announceMessage } from '../../shared/feedback';
import { PersonFormLayout } from './form/person-form-layout';
import { formText } from './form/person-form-text';
import { EMPTY_FORM_VALUES } from './form/person-form-values';
import { usePersonForm } from './form/use-person-form';
import { useCreatePersonMutation } from './person-mutations';
import { usePerson, useTreeQuery } from './person-queries';
import { PersonScreenFallback } from './person-screen-fallback';
import { useAddPersonToStory } from './use-add-person-to-story';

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
  const addPersonToStory = useAddPersonToStory(params);
  const isSelf = params.isSelf === 'true';
  const userName = useAccountQuery().data?.user.displayName;
  const personForm = usePersonForm(personId, tree, {
    ...EMPTY_FORM_VALUES,
    displayName: (isSelf ? userName : params.displayName) ?? '',
    isSelf,
  });

  async function createPerson(): Promise<void> {
    const person = await createMutation.mutateAsync({
      ...(await personForm.readChanges(EMPTY_FORM_VALUES)),
      id: personId,
      displayName: personForm.values.displayName,
    });
    announceMessage(formText('added', { name: person.displayName }));
    await addPersonToStory(person);
    personForm.allowNavigation();
    navigateBack();
  }

  return (
    <PersonFormLayout title={title} personForm={personForm} anchor={anchor} onSave={createPerson} />
  );
}
