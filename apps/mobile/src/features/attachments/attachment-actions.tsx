import type { Attachment, SignedMedia } from '@oftentold/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import { IconButton, navigateBack } from '../../shared/components';
import { FormSheet, showConfirmation, showErrorToast } from '../../shared/feedback';
import { commonText, getErrorMessage } from '../../shared/i18n';
import { AttachmentDetailsForm } from './attachment-details-form';
import { useDeleteAttachmentMutation, useUpdateAttachmentMutation } from './attachment-queries';
import { t } from './attachment-text';
import { useAttachmentDownload } from './use-attachment-download';

/** The viewer's header buttons. */
export function AttachmentActions({ attachment }: { attachment: Attachment }): ReactElement {
  const { sharing } = useServices();
  const downloadFile = useAttachmentDownload();
  const [isEditing, setIsEditing] = useState(false);
  const deleteMutation = useDeleteAttachmentMutation(attachment);
  const shareMutation = useMutation({
    mutationFn: async (file: SignedMedia) =>
      sharing.shareFile(await downloadFile(file), file.contentType),
    onError: (error) => showErrorToast(error),
  });
  const { file, canDelete } = attachment;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: commonText('delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deleteMutation.mutate(undefined, {
      onSuccess: navigateBack,
      onError: (error) => showErrorToast(error),
    });
  }

  return (
    <>
      <IconButton icon="edit" label={t('editTitle')} onPress={() => setIsEditing(true)} />
      {file && (
        <IconButton
          icon="share"
          label={t('share')}
          isBusy={shareMutation.isPending}
          onPress={() => shareMutation.mutate(file)}
        />
      )}
      {canDelete && (
        <IconButton
          icon="delete"
          label={commonText('delete')}
          isBusy={deleteMutation.isPending}
          onPress={() => void confirmDeletion()}
        />
      )}
      {isEditing && <EditSheet attachment={attachment} onClose={() => setIsEditing(false)} />}
    </>
  );
}

interface EditSheetProps {
  attachment: Attachment;
  onClose: () => void;
}

function EditSheet({ attachment, onClose }: EditSheetProps): ReactElement {
  const [isDirty, setIsDirty] = useState(false);
  const updateMutation = useUpdateAttachmentMutation(attachment);

  return (
    <FormSheet title={t('editTitle')} isDirty={isDirty} onClose={onClose}>
      <AttachmentDetailsForm
        defaultValues={{ kind: attachment.kind, caption: attachment.caption }}
        submitLabel={commonText('save')}
        isBusy={updateMutation.isPending}
        errorMessage={updateMutation.isError ? getErrorMessage(updateMutation.error) : null}
        onDirtyChange={setIsDirty}
        onSubmit={(details) => updateMutation.mutate(details, { onSuccess: onClose })}
      />
    </FormSheet>
  );
}
