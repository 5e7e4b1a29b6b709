import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import {
  EmptyState,
  ListGroup,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  SwitchRow,
} from '../../shared/components';
import { usePerson } from '../people/person-queries';
import { DraftList } from '../recording/draft-list';
import { useDraftsQuery } from '../recording/draft-queries';
import { UploadCard } from './upload-card';
import { useUploadQueue } from './upload-hooks';
import type { Upload } from './upload-status';
import { getUploadSummaryText } from './upload-status-text';
import { t } from './upload-text';
import { useWifiOnlySetting } from './use-wifi-only-setting';

function FamilyUploadCard({ upload }: { upload: Upload }): ReactElement {
  const { target } = upload;
  const teller = usePerson(target.kind === 'recording' ? target.tellerPersonId : null);
  return <UploadCard hasFamily upload={upload} tellerName={teller?.displayName} />;
}

export function UploadsScreen(): ReactElement {
  const uploadQueue = useUploadQueue();
  const { uploads, isLoaded } = useStore(uploadQueue.store);
  const draftCount = useDraftsQuery().data?.length ?? 0;
  const { isWifiOnly = false, setIsWifiOnly } = useWifiOnlySetting();
  const waitingCount = uploads.length + draftCount;

  return (
    <Screen
      header={<StackHeader eyebrow={getUploadSummaryText(waitingCount)} title={t('title')} />}
      onRefresh={() => uploadQueue.retryUploads()}
    >
      <ListGroup>
        <SwitchRow
          label={t('wifiOnly')}
          description={t('wifiOnlyDescription')}
          value={isWifiOnly}
          onChange={setIsWifiOnly}
        />
      </ListGroup>
      <DraftList />
      {uploads.map((upload) => (
        <FamilyUploadCard key={upload.id} upload={upload} />
      ))}
      {!isLoaded && (
        <SkeletonGroup>
          <Skeleton height={170} />
        </SkeletonGroup>
      )}
      {isLoaded && waitingCount === 0 && (
        <EmptyState icon="cloudDone" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
    </Screen>
  );
}
