import { DELETED_STORY_RETENTION_DAYS } from '@oftentold/contracts';
import { navigateBack } from '../../../shared/components';
import { showConfirmation, showToast } from '../../../shared/feedback';
import { commonText } from '../../../shared/i18n';
import { usePlayer } from '../../playback/player-context';
import { useDeleteStoryMutation, useRestoreStoryMutation } from '../story-mutations';
import { t } from '../story-text';

/** Returns a function that asks for confirmation, deletes the story and leaves its screen. */
export function useStoryDeletion(storyId: string): () => Promise<void> {
  const player = usePlayer();
  const deleteMutation = useDeleteStoryMutation();
  const restoreMutation = useRestoreStoryMutation();

  function handleDeleted(): void {
    player.removeTrack(storyId);
    showToast({ message: t('deleted.toast'), onUndo: () => restoreMutation.mutate(storyId) });
    navigateBack();
  }

  return async () => {
    const isConfirmed = await showConfirmation({
      title: t('deleted.confirmTitle'),
      message: t('deleted.confirmMessage', { count: DELETED_STORY_RETENTION_DAYS }),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteMutation.mutate(storyId, { onSuccess: handleDeleted });
  };
}
