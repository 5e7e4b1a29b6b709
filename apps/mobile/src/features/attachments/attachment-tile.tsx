import type { Attachment, AttachmentKind } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../infrastructure/platform/services-context';
import { Card, ProgressBar, Text } from '../../shared/components';
import { useIsLargeText } from '../../shared/theme';
import { getUploadStatusText } from '../uploads/upload-status-text';
import { AttachmentPreview } from './attachment-preview';
import type { QueuedAttachment } from './attachment-queries';
import { t } from './attachment-text';
import { isImageContentType } from './picked-file-rules';
import { useImageSource } from './use-image-source';

const TILE_WIDTH = 168;
const LARGE_TEXT_TILE_WIDTH = 260;

interface TileLayoutProps {
  kind: AttachmentKind;
  caption: string;
  statusText: string | null;
  onPress: () => void;
  children: ReactNode;
}

function TileLayout({
  kind,
  caption,
  statusText,
  onPress,
  children,
}: TileLayoutProps): ReactElement {
  const width = useIsLargeText() ? LARGE_TEXT_TILE_WIDTH : TILE_WIDTH;
  const kindLabel = t(`kind.${kind}`);

  return (
    <Card
      accessibilityLabel={[kindLabel, caption, statusText].filter(Boolean).join(', ')}
      onPress={onPress}
      style={[styles.tile, { width }]}
    >
      {children}
      <View style={styles.labels}>
        <Text variant="eyebrow">{kindLabel}</Text>
        {caption !== '' && (
          <Text variant="serifBody" numberOfLines={2}>
            {caption}
          </Text>
        )}
        {statusText && <Text variant="caption">{statusText}</Text>}
      </View>
    </Card>
  );
}

export function AttachmentTile({ attachment }: { attachment: Attachment }): ReactElement {
  const { id, storyId, kind, caption, status, thumbnail } = attachment;
  const imageSource = useImageSource(thumbnail);
  const isPdf = status === 'ready' && !thumbnail;
  const readyIcon = isPdf ? 'document' : kind;

  return (
    <TileLayout
      kind={kind}
      caption={caption}
      statusText={status === 'processing' || status === 'failed' ? t(`status.${status}`) : null}
      onPress={() => router.push(`/attachment/${id}?storyId=${storyId}`)}
    >
      <AttachmentPreview
        imageSource={imageSource}
        icon={status === 'failed' ? 'error' : readyIcon}
        label={isPdf ? t('pdf') : undefined}
        style={styles.preview}
      />
    </TileLayout>
  );
}

export function QueuedAttachmentTile({ upload }: { upload: QueuedAttachment }): ReactElement {
  const { fileStore } = useServices();
  const [{ path, contentType }] = upload.files;
  const isImage = isImageContentType(contentType);
  const { data: uri } = useQuery({
    queryKey: ['file-uri', path],
    queryFn: () => fileStore.getUri(path),
    enabled: isImage,
    meta: { isPersisted: false },
  });
  const statusText = getUploadStatusText(upload);

  return (
    <TileLayout
      kind={upload.target.attachmentKind}
      caption={upload.target.caption}
      statusText={statusText}
      onPress={() => router.push('/uploads')}
    >
      <AttachmentPreview
        imageSource={uri ? { uri } : null}
        icon={isImage ? 'photo' : 'document'}
        style={styles.preview}
      />
      {upload.uploadStatus === 'uploading' && (
        <ProgressBar progress={upload.progressPercent / 100} label={statusText} />
      )}
    </TileLayout>
  );
}

const styles = StyleSheet.create({
  tile: {
    padding: spacing.sm,
  },
  preview: {
    aspectRatio: 4 / 3,
  },
  labels: {
    gap: 2,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
