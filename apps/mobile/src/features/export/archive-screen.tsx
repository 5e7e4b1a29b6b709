import type { FamilyExport, Person } from '@oftentold/contracts';
import { radius } from '@oftentold/tokens';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useFamily, useFamilyId } from '../../infrastructure/session/family-context';
import {
  Banner,
  Button,
  EmptyState,
  OfflineNotice,
  QueryFallback,
  Screen,
  Skeleton,
  SkeletonGroup,
  StackHeader,
  useIsOnline,
} from '../../shared/components';
import { useUnsentRecordingCount } from '../account/use-unsent-recording-count';
import { useTreeQuery } from '../people/person-queries';
import { openNewPerson } from '../tree/tree-navigation';
import { ArchiveContents, ArchiveHero } from './archive-overview';
import { archiveText } from './archive-text';
import { ExportCard } from './export-card';
import { useCreateArchiveExportMutation, useExportQuery } from './export-queries';

interface LoadedArchiveProps {
  persons: Person[];
  familyExport: FamilyExport | null;
  onRefresh: () => unknown;
}

function ArchiveHeader(): ReactElement {
  return <StackHeader eyebrow={useFamily().name} title={archiveText('title')} />;
}

function UnsentRecordingsNotice(): ReactElement | null {
  const count = useUnsentRecordingCount(useFamilyId());
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      message={archiveText('unsent.message', { count })}
      action={{ label: archiveText('unsent.action'), onPress: () => router.push('/uploads') }}
    />
  );
}

function LoadedArchive({ persons, familyExport, onRefresh }: LoadedArchiveProps): ReactElement {
  const { name: familyName } = useFamily();
  const isOnline = useIsOnline();
  const createMutation = useCreateArchiveExportMutation();
  const buttonProps = {
    isBusy: createMutation.isPending,
    isDisabled: !isOnline,
    onPress: () => createMutation.mutate(),
  };

  return (
    <Screen
      // A new key scrolls back to the card when an export starts or is deleted.
      key={familyExport?.id}
      header={<ArchiveHeader />}
      onRefresh={onRefresh}
      footer={
        !familyExport && <Button icon="archive" label={archiveText('prepare')} {...buttonProps} />
      }
    >
      <OfflineNotice message={archiveText('offline')} />
      <UnsentRecordingsNotice />
      {familyExport ? (
        <ExportCard
          familyExport={familyExport}
          name={archiveText('fileName', { familyName })}
          onRetry={buttonProps.onPress}
        />
      ) : (
        <ArchiveHero persons={persons} />
      )}
      {familyExport?.status === 'ready' && (
        <Button
          variant="secondary"
          icon="refresh"
          label={archiveText('prepareAgain')}
          {...buttonProps}
        />
      )}
      <ArchiveContents />
    </Screen>
  );
}

function EmptyArchive(): ReactElement {
  return (
    <EmptyState
      icon="archive"
      title={archiveText('empty.title')}
      message={archiveText('empty.message')}
      action={{ label: archiveText('empty.action'), onPress: () => openNewPerson() }}
    />
  );
}

function ArchiveSkeleton(): ReactElement {
  return (
    <SkeletonGroup>
      <Skeleton height={300} radius={radius.card} />
      <Skeleton width="40%" />
      <Skeleton height={260} radius={radius.card} />
    </SkeletonGroup>
  );
}

export function ArchiveScreen(): ReactElement {
  const treeQuery = useTreeQuery();
  const exportQuery = useExportQuery(null);
  const persons = treeQuery.data?.persons;
  const error = treeQuery.error ?? exportQuery.error;

  function refetchQueries(): Promise<unknown> {
    return Promise.all([treeQuery.refetch(), exportQuery.refetch()]);
  }

  if (persons?.length && exportQuery.data !== undefined) {
    return (
      <LoadedArchive persons={persons} familyExport={exportQuery.data} onRefresh={refetchQueries} />
    );
  }
  return (
    <Screen header={<ArchiveHeader />}>
      {persons?.length === 0 ? (
        <EmptyArchive />
      ) : (
        <QueryFallback query={{ error, refetch: refetchQueries }} skeleton={<ArchiveSkeleton />} />
      )}
    </Screen>
  );
}
