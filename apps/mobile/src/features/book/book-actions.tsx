import type { Person } from '@oftentold/contracts';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { IconButton } from '../../shared/components';
import { type MenuAction, showActionMenu } from '../../shared/feedback';
import { commonText } from '../../shared/i18n';
import { t } from './book-text';
import type { BookDownload } from './use-book-download';
import { useRecordStory } from './use-record-story';

function listDownloadActions(download: BookDownload): MenuAction[] {
  if (download.activeStoryIndex !== null) {
    return [{ label: t('menu.cancelDownload'), icon: 'close', onPress: download.cancelDownload }];
  }
  const actions: MenuAction[] = [];
  if (download.downloadedCount < download.storyCount) {
    const label = t(download.downloadedCount > 0 ? 'menu.updateDownload' : 'menu.download');
    actions.push({ label, icon: 'download', onPress: download.startDownload });
  }
  if (download.downloadedCount > 0) {
    actions.push({
      label: t('menu.removeDownload'),
      icon: 'storage',
      onPress: download.removeDownload,
    });
  }
  return actions;
}

interface BookActionsProps {
  teller: Person;
  download: BookDownload;
}

export function BookActions({ teller, download }: BookActionsProps): ReactElement {
  const router = useRouter();
  const recordStory = useRecordStory(teller);

  const actions: MenuAction[] = [
    { label: t('menu.record'), icon: 'microphone', onPress: recordStory },
    {
      label: t('menu.edit', { name: teller.displayName }),
      icon: 'edit',
      onPress: () => router.push(`/person/${teller.id}/edit`),
    },
    ...listDownloadActions(download),
    { label: t('menu.print'), icon: 'print', onPress: () => router.push(`/print/${teller.id}`) },
    { label: t('menu.deleted'), icon: 'delete', onPress: () => router.push('/deleted') },
  ];

  return (
    <>
      <IconButton
        icon="search"
        label={commonText('search')}
        onPress={() => router.push('/search')}
      />
      <IconButton
        icon="more"
        label={commonText('more')}
        onPress={() => showActionMenu({ actions })}
      />
    </>
  );
}
