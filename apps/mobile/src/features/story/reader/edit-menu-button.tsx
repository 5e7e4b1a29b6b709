import type { Story } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../../shared/components';
import { type MenuAction, showActionMenu } from '../../../shared/feedback';
import type { StoryEditorName } from '../editing/story-editors';
import { t } from '../story-text';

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
      onPress={() => showActionMenu({ title: t('menu.edit'), actions })}
    />
  );
}
