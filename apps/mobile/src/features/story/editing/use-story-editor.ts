import type { Story } from '@oftentold/contracts';
import { useState } from 'react';
import { hasErrorCode } from '../../../infrastructure/api/api-errors';
import { announceMessage } from '../../../shared/feedback';
import { type StoryChanges, useUpdateStoryMutation } from '../story-mutations';
import { t } from './editing-text';

export interface StoryEditorProps {
  story: Story;
  isOpen: boolean;
  onClose(): void;
}

export interface StoryEditor {
  saveChanges(changes: StoryChanges, onSaved?: (savedStory: Story) => void): void;
  closeEditor(): void;
  isSaving: boolean;
  hasConflict: boolean;
  error: Error | null;
}

/**
 * Saves against the version that the editor opened with, so a background refetch cannot hide
 * another member's edit. After the conflict has been shown, it saves against the current version.
 */
export function useStoryEditor({ story, isOpen, onClose }: StoryEditorProps): StoryEditor {
  const mutation = useUpdateStoryMutation(story.id);
  const hasConflict = hasErrorCode(mutation.error, 'version_conflict');
  const [baseVersion, setBaseVersion] = useState(story.version);
  const hasSeenCurrentVersion = !isOpen || hasConflict || mutation.isSuccess;
  if (hasSeenCurrentVersion && baseVersion !== story.version) setBaseVersion(story.version);

  return {
    saveChanges(changes, onSaved) {
      if (mutation.isPending) return;
      mutation.mutate(
        { ...changes, version: baseVersion },
        {
          onSuccess(savedStory) {
            announceMessage(t('saved'));
            onSaved?.(savedStory);
          },
        },
      );
    },
    closeEditor() {
      mutation.reset();
      onClose();
    },
    isSaving: mutation.isPending,
    hasConflict,
    error: mutation.error,
  };
}
