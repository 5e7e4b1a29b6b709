import type { Person } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { showToast } from '../../../shared/feedback';
import { PersonPickerSheet } from '../../people/person-picker-sheet';
import { showStoryErrorToast, useUpdateStoryMutation } from '../story-mutations';
import { t } from './editing-text';
import type { StoryEditorProps } from './use-story-editor';

export function TellerSheet({ story, isOpen, onClose }: StoryEditorProps): ReactElement {
  const updateMutation = useUpdateStoryMutation(story.id);

  function changeTeller(teller: Person): void {
    if (teller.id === story.tellerPersonId) return;
    updateMutation.mutate(
      { version: story.version, tellerPersonId: teller.id },
      {
        onSuccess: () => showToast({ message: t('teller.moved', { name: teller.displayName }) }),
        onError: showStoryErrorToast,
      },
    );
  }

  return (
    <PersonPickerSheet
      isOpen={isOpen}
      title={t('teller.heading')}
      selectedPersonId={story.tellerPersonId}
      onSelect={changeTeller}
      onClose={onClose}
    />
  );
}
