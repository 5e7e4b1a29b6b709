import { type AttachmentDetails, MAX_ATTACHMENTS_PER_STORY } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickedFile } from '../../infrastructure/platform/attachment-services';
import { useServices } from '../../infrastructure/platform/services-context';
import { Banner } from '../../shared/components';
import { FormSheet, showToast } from '../../shared/feedback';
import { commonText } from '../../shared/i18n';
import { AttachmentDetailsForm } from './attachment-details-form';
import { AttachmentPreview } from './attachment-preview';
import { useAttachmentsQuery, useQueuedAttachments } from './attachment-queries';
import { AttachmentSourceGrid } from './attachment-source-grid';
import { t } from './attachment-text';
import { PhotoCameraModal } from './photo-camera-modal';
import { isImageContentType } from './picked-file-rules';
import { useAttachmentSources } from './use-attachment-sources';
import { useEnqueueAttachmentsMutation } from './use-enqueue-attachments';

const MAX_PREVIEW_COUNT = 4;
const PREVIEW_HEIGHT = 150;

interface AttachmentPickerProps {
  storyId: string;
  onClose: () => void;
}

export function AttachmentPickerSheet({
  isOpen,
  ...pickerProps
}: AttachmentPickerProps & { isOpen: boolean }): ReactElement | null {
  return isOpen ? <AttachmentPicker {...pickerProps} /> : null;
}

function AttachmentPicker({ storyId, onClose }: AttachmentPickerProps): ReactElement {
  const { openSettings } = useServices();
  const { selection, warning, isCameraOpen, openSource, finishCamera } = useAttachmentSources();
  const files = selection?.files ?? [];
  const enqueueMutation = useEnqueueAttachmentsMutation(storyId, files);
  const storedCount = useAttachmentsQuery(storyId).data?.length ?? 0;
  const queuedCount = useQueuedAttachments(storyId).length;
  const isOverLimit =
    enqueueMutation.isIdle &&
    storedCount + queuedCount + Math.max(1, files.length) > MAX_ATTACHMENTS_PER_STORY;
  const settingsAction = { label: commonText('openSettings'), onPress: () => void openSettings() };

  function attachFiles(details: AttachmentDetails): void {
    enqueueMutation.mutate(details, {
      onSuccess() {
        onClose();
        showToast({ message: t('attached') });
      },
    });
  }

  function renderStep(): ReactElement {
    if (isOverLimit) {
      return (
        <Banner tone="warning" message={t('storyFull', { count: MAX_ATTACHMENTS_PER_STORY })} />
      );
    }
    if (!selection) return <AttachmentSourceGrid onSelect={(source) => void openSource(source)} />;
    return (
      <>
        <PickedFilePreviews files={files} />
        <AttachmentDetailsForm
          defaultValues={{ kind: selection.suggestedKind, caption: '' }}
          submitLabel={t('attach', { count: files.length })}
          isBusy={enqueueMutation.isPending}
          errorMessage={enqueueMutation.isError ? t('saveFailed') : null}
          onSubmit={attachFiles}
        />
      </>
    );
  }

  return (
    <>
      {/* A camera photo or a scan exists only in this selection. */}
      <FormSheet title={t('pickerTitle')} isDirty={selection !== null} onClose={onClose}>
        {warning && (
          <Banner
            tone="warning"
            message={warning.message}
            action={warning.isPermissionDenied ? settingsAction : undefined}
          />
        )}
        {renderStep()}
      </FormSheet>
      {isCameraOpen && <PhotoCameraModal onFinish={finishCamera} />}
    </>
  );
}

function PickedFilePreviews({ files }: { files: PickedFile[] }): ReactElement {
  return (
    <View style={styles.previews}>
      {files.slice(0, MAX_PREVIEW_COUNT).map(({ uri, name, contentType }) => (
        <AttachmentPreview
          key={uri}
          imageSource={isImageContentType(contentType) ? { uri } : null}
          icon="document"
          label={name}
          style={styles.preview}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  previews: {
    flexDirection: 'row',
    gap: spacing.sm,
  },
  preview: {
    flex: 1,
    height: PREVIEW_HEIGHT,
  },
});
