import type { ReactElement } from 'react';
import { EmptyState, Screen, StackHeader } from '../../shared/components';
import { UploadCard } from './upload-card';
import { useUploads } from './upload-hooks';
import { getUploadSummaryText } from './upload-status-text';
import { t } from './upload-text';

/** Lets a user who was removed from their only family share what is still on the phone. */
export function UnsentUploadsScreen(): ReactElement {
  const uploads = useUploads();
  return (
    <Screen
      header={<StackHeader eyebrow={getUploadSummaryText(uploads.length)} title={t('title')} />}
    >
      {uploads.map((upload) => (
        <UploadCard key={upload.id} upload={upload} hasFamily={false} />
      ))}
      {uploads.length === 0 && (
        <EmptyState icon="cloudDone" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </Screen>
  );
}
