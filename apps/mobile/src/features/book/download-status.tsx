import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, ProgressBar, Text } from '../../shared/components';
import { t } from './book-text';
import type { BookDownload } from './use-book-download';

const ICON_SIZE = 20;

export function DownloadStatus({ download }: { download: BookDownload }): ReactElement | null {
  const { storyCount: count, downloadedCount, activeStoryIndex } = download;

  if (activeStoryIndex !== null) {
    const label = t('download.progress', { storyNumber: activeStoryIndex + 1, count });
    return (
      <View style={styles.progress}>
        <Text variant="caption">{label}</Text>
        <ProgressBar progress={activeStoryIndex / count} label={label} />
      </View>
    );
  }
  if (downloadedCount === 0) return null;

  return (
    <View style={styles.row}>
      <Icon name="downloadDone" size={ICON_SIZE} color="primary" />
      <Text variant="caption" style={styles.label}>
        {downloadedCount === count
          ? t('download.complete')
          : t('download.partial', { storedCount: downloadedCount, count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {
    gap: spacing.xs,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  label: {
    flexShrink: 1,
  },
});
