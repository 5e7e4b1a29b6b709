import type { Story } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../../shared/components';
import { type MenuAction, showActionMenu, showToast } from '../../../shared/feedback';
import { commonText } from '../../../shared/i18n';
import { usePerson } from '../../people/person-queries';
import { getPersonName } from '../story-labels';
import { useReprocessStoryMutation } from '../story-mutations';
import { t } from '../story-text';
import { useStoryDeletion } from './use-story-deletion';
import { useStorySharing } from './use-story-sharing';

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
      onPress={() => showActionMenu({ actions })}
    />
  );
}
