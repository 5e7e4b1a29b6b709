import { routes } from '@oftentold/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { useServices } from '../../infrastructure/platform/services-context';
import { showActionMenu, showConfirmation, showErrorToast } from '../../shared/feedback';
import { commonText, formatDuration } from '../../shared/i18n';
import { useUploadQueue } from './upload-hooks';
import type { UploadFile } from './upload-manifest';
import type { Upload } from './upload-status';
import { t } from './upload-text';

interface UploadActions {
  shareUpload(): void;
  /** Asks for confirmation first. */
  deleteUpload(): Promise<void>;
}

export function useUploadActions(upload: Upload): UploadActions {
  const { sharing } = useServices();
  const { callRoute } = useApi();
  const queryClient = useQueryClient();
  const uploadQueue = useUploadQueue();
  const { id, familyId, files, target } = upload;

  function shareFile({ path, contentType }: UploadFile): void {
    sharing.shareFile(path, contentType).catch(showErrorToast);
  }

  async function deleteServerRecord(): Promise<void> {
    try {
      await (target.kind === 'recording'
        ? callRoute(routes.deleteStory, { params: { familyId, storyId: id } })
        : callRoute(routes.deleteAttachment, { params: { familyId, attachmentId: id } }));
      await queryClient.invalidateQueries({ queryKey: ['families', familyId] });
    } catch {
      // The record was never created, or it stays in the book as uploading and is deleted there.
    }
  }

  return {
    shareUpload() {
      if (files.length === 1) return shareFile(files[0]);
      showActionMenu({
        title: t('sharePartsTitle'),
        actions: files.map((file, index) => ({
          label: t('sharePart', {
            number: index + 1,
            duration: formatDuration((file.durationMs ?? 0) / 1000),
          }),
          icon: 'share',
          onPress: () => shareFile(file),
        })),
      });
    },

    async deleteUpload() {
      const isConfirmed = await showConfirmation({
        title: t('deleteTitle'),
        message: t('deleteMessage'),
        confirmLabel: commonText('delete'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await uploadQueue.removeUpload(id).catch(showErrorToast);
      await deleteServerRecord();
    },
  };
}
