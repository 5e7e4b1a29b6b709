import { type Attachment, PDF_CONTENT_TYPE, type SignedMedia } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../infrastructure/platform/services-context';
import { EmptyState, ErrorState } from '../../shared/components';
import { showErrorToast } from '../../shared/feedback';
import { commonText, formatFileSize } from '../../shared/i18n';
import { t } from './attachment-text';
import { useAttachmentDownload } from './use-attachment-download';
import { useImageSource } from './use-image-source';
import type { StepDirection } from './zoom-transform';
import { ZoomableImage } from './zoomable-image';

interface AttachmentContentProps {
  attachment: Attachment;
  /** Fetches newly signed URLs. */
  onRefresh: () => Promise<unknown>;
  onSwipe: (direction: StepDirection) => void;
}

export function AttachmentContent(props: AttachmentContentProps): ReactElement {
  const { status, file } = props.attachment;
  if (file?.contentType === PDF_CONTENT_TYPE) {
    return <PdfContent file={file} onRefresh={props.onRefresh} />;
  }
  if (file) return <ImageContent {...props} />;
  return (
    <MessageArea>
      {status === 'failed' ? (
        <EmptyState icon="error" title={t('status.failed')} message={t('unreadableMessage')} />
      ) : (
        <EmptyState icon="hourglass" title={t('status.processing')} />
      )}
    </MessageArea>
  );
}

function MessageArea({ children }: PropsWithChildren): ReactElement {
  return <ScrollView contentContainerStyle={styles.messageArea}>{children}</ScrollView>;
}

function ImageContent({ attachment, onRefresh, onSwipe }: AttachmentContentProps): ReactElement {
  const source = useImageSource(attachment.file);
  const placeholder = useImageSource(attachment.thumbnail);
  const [failedUri, setFailedUri] = useState<string>();

  if (source && source.uri !== failedUri) {
    return (
      <ZoomableImage
        source={source}
        placeholder={placeholder}
        label={attachment.caption || t(`kind.${attachment.kind}`)}
        onError={() => setFailedUri(source.uri)}
        onSwipe={onSwipe}
      />
    );
  }
  return (
    <MessageArea>
      <EmptyState
        icon="photo"
        title={t('imageFailedTitle')}
        message={t('imageFailedMessage')}
        action={{
          label: commonText('retry'),
          variant: 'secondary',
          onPress: () => void onRefresh().then(() => setFailedUri(undefined)),
        }}
      />
    </MessageArea>
  );
}

interface PdfContentProps extends Pick<AttachmentContentProps, 'onRefresh'> {
  file: SignedMedia;
}

function PdfContent({ file, onRefresh }: PdfContentProps): ReactElement {
  const { PdfView, openPdf, fileStore } = useServices();
  const downloadFile = useAttachmentDownload();
  const downloadQuery = useQuery({
    queryKey: ['attachment-download', file.id],
    async queryFn() {
      const path = await downloadFile(file);
      return { path, uri: await fileStore.getUri(path) };
    },
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
  const download = downloadQuery.data;

  if (download && PdfView) return <PdfView uri={download.uri} />;
  return (
    <MessageArea>
      {downloadQuery.isError ? (
        <ErrorState
          error={downloadQuery.error}
          onRetry={() => onRefresh().then(() => downloadQuery.refetch())}
        />
      ) : (
        <EmptyState
          icon="document"
          title={t('pdf')}
          message={formatFileSize(file.sizeBytes)}
          action={{
            label: t('openPdf'),
            icon: 'openExternal',
            isBusy: !download,
            onPress: () => void (download && openPdf(download.path).catch(showErrorToast)),
          }}
        />
      )}
    </MessageArea>
  );
}

const styles = StyleSheet.create({
  messageArea: {
    flexGrow: 1,
    paddingHorizontal: spacing.gutter,
  },
});
