import type { PersonSuggestion, Story } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Chip } from '../../../shared/components';
import { type MenuAction, showActionMenu } from '../../../shared/feedback';
import { PersonPickerSheet } from '../../people/person-picker-sheet';
import { usePersonsById } from '../../people/person-queries';
import { getPersonName } from '../story-labels';
import { showStoryErrorToast, useUpdateStoryMutation } from '../story-mutations';
import { t } from '../story-text';

interface SuggestionChipProps {
  story: Story;
  suggestion: PersonSuggestion;
}

/** A name that was heard in the story and matches no Person, or several. */
export function SuggestionChip({ story, suggestion }: SuggestionChipProps): ReactElement {
  const { name, candidatePersonIds } = suggestion;
  const router = useRouter();
  const personsById = usePersonsById();
  const updateMutation = useUpdateStoryMutation(story.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const question = t('chips.ambiguousName', { name });
  const addLabel = t('chips.unknownName', { name });

  function resolveSuggestion(personId: string | null): void {
    updateMutation.mutate(
      {
        version: story.version,
        addedPersons: personId === null ? [] : [{ personId, role: 'mentioned' }],
        dismissedSuggestionNames: [name],
      },
      { onError: showStoryErrorToast },
    );
  }

  function createCandidateAction(personId: string): MenuAction {
    const person = personsById.get(personId);
    const personName = getPersonName(person);
    return {
      label: person?.birthYear
        ? t('chips.personWithYear', { name: personName, year: person.birthYear })
        : personName,
      icon: 'person',
      onPress: () => resolveSuggestion(personId),
    };
  }

  function showChoices(): void {
    showActionMenu({
      title: name,
      actions: [
        ...candidatePersonIds.map(createCandidateAction),
        {
          label: addLabel,
          icon: 'add',
          onPress: () =>
            router.push({
              pathname: '/person/new',
              params: { displayName: name, storyId: story.id },
            }),
        },
        { label: t('chips.choosePerson'), icon: 'search', onPress: () => setIsPickerOpen(true) },
        { label: t('chips.dismissName'), icon: 'close', onPress: () => resolveSuggestion(null) },
      ],
    });
  }

  return (
    <>
      <Chip
        icon="person"
        tone="dashed"
        label={candidatePersonIds.length > 0 ? question : addLabel}
        onPress={showChoices}
      />
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={question}
        onSelect={(person) => resolveSuggestion(person.id)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
