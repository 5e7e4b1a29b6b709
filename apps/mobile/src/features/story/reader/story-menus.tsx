import type { Story } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../../shared/components';
import { type MenuAction, showActionMenu, showToast } from '../../../shared/feedback';
import { commonText } from '../../../shared/i18n';
import { usePerson } from '../../people/person-queries';
import type { StoryEditorName } from '../editing/story-editors';
import { getPersonName } from '../story-labels';
import { useReprocessStoryMutation } from '../story-mutations';
import { t } from '../story-text';
import { useStoryDeletion } from './use-story-deletion';
import { useStorySharing } from './use-story-sharing';

function showAvailableActions(actions: (MenuAction | false)[], title?: string): void {
  showActionMenu({ title, actions: actions.filter((action) => action !== false) });
}

interface EditMenuButtonProps {
  story: Story;
  onEdit(editorName: StoryEditorName): void;
}

export function EditMenuButton({ story, onEdit }: EditMenuButtonProps): ReactElement {
  const router = useRouter();
  const actions: (MenuAction | false)[] = [
    story.status === 'ready' && {
      label: t('menu.transcript'),
      icon: 'transcript',
      onPress: () => router.push(`/story/${story.id}/transcript`),
    },
    { label: t('menu.title'), icon: 'edit', onPress: () => onEdit('title') },
    { label: t('menu.date'), icon: 'calendar', onPress: () => onEdit('date') },
    { label: t('menu.places'), icon: 'place', onPress: () => onEdit('places') },
    { label: t('menu.persons'), icon: 'person', onPress: () => onEdit('persons') },
    { label: t('menu.teller'), icon: 'microphone', onPress: () => onEdit('teller') },
  ];

  return (
    <IconButton
      icon="edit"
      label={t('menu.edit')}
      onPress={() => showAvailableActions(actions, t('menu.edit'))}
    />
  );
}

export function StoryMenuButton({ story }: { story: Story }): ReactElement {
  const router = useRouter();
  const teller = usePerson(story.tellerPersonId);
  const { shareMedia, shareText, isPreparingMedia } = useStorySharing(story);
  const deleteStory = useStoryDeletion(story.id);
  const reprocessMutation = useReprocessStoryMutation();
  const isReady = story.status === 'ready';

  function reprocessStory(): void {
    reprocessMutation.mutate(story.id, {
      onSuccess: () => showToast({ message: t('reprocessing') }),
    });
  }

  const actions: (MenuAction | false)[] = [
    {
      label: t('menu.openBook', { name: getPersonName(teller) }),
      icon: 'book',
      onPress: () => router.navigate(`/book/${story.tellerPersonId}`),
    },
    story.media.files.length > 0 && {
      label: t('menu.shareAudio'),
      icon: 'share',
      onPress: shareMedia,
    },
    story.sentences.length > 0 && {
      label: t('menu.shareText'),
      icon: 'document',
      onPress: shareText,
    },
    isReady &&
      story.sentences.length > 1 && {
        label: t('menu.split'),
        icon: 'split',
        onPress: () => router.push(`/story/${story.id}/split`),
      },
    story.revisionId !== null && {
      label: t('menu.revisions'),
      icon: 'history',
      onPress: () => router.push(`/story/${story.id}/revisions`),
    },
    isReady && { label: t('menu.reprocess'), icon: 'refresh', onPress: reprocessStory },
    story.canDelete && {
      label: t('menu.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: deleteStory,
    },
  ];

  return (
    <IconButton
      icon="more"
      label={commonText('more')}
      isBusy={isPreparingMedia}
      onPress={() => showAvailableActions(actions)}
    />
  );
}
