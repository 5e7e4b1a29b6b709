import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Chip } from '../../shared/components';
import { PersonPickerSheet } from '../people/person-picker-sheet';
import { useUploadQueue } from './upload-hooks';
import type { Upload } from './upload-status';
import { t } from './upload-text';

function TellerChoice({ uploadId }: { uploadId: string }): ReactElement {
  const uploadQueue = useUploadQueue();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <Chip icon="person" label={t('chooseTeller')} onPress={() => setIsPickerOpen(true)} />
      <PersonPickerSheet
        isOpen={isPickerOpen}
        title={t('chooseTeller')}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(person) => void uploadQueue.changeTeller(uploadId, person.id)}
      />
    </>
  );
}

/** The action that resumes a failed upload, if there is one. */
export function UploadRecoveryAction({ upload }: { upload: Upload }): ReactElement | null {
  const uploadQueue = useUploadQueue();
  switch (upload.uploadStatus) {
    case 'quota_exceeded':
    case 'video_plan_required':
      return <Chip icon="plan" label={t('seePlans')} onPress={() => router.push('/plan')} />;
    case 'teller_not_found':
      return <TellerChoice uploadId={upload.id} />;
    case 'retry_scheduled':
    case 'cancelled':
    case 'access_lost':
    case 'refused':
      return (
        <Chip
          icon="refresh"
          label={t('retry')}
          onPress={() => uploadQueue.retryUpload(upload.id)}
        />
      );
    default:
      return null;
  }
}
