import type { MediaType } from '@oftentold/contracts';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import { Banner, Skeleton } from '../../shared/components';
import { LocalMediaPlayer } from '../playback/local-media-player';
import { t } from './upload-text';

interface StoredRecordingPlayerProps {
  id: string;
  title: string;
  mediaType: MediaType;
  segments: { path: string; durationMs?: number }[];
  waveform?: number[];
}

/** Plays the segments of a recording that is in the `FileStore`, one after another. */
export function StoredRecordingPlayer({
  segments,
  ...playerProps
}: StoredRecordingPlayerProps): ReactElement {
  const { fileStore } = useServices();
  const filesQuery = useQuery({
    queryKey: ['segment-uris', playerProps.id],
    queryFn: () =>
      Promise.all(
        segments.map(async ({ path, durationMs = 0 }) => ({
          uri: await fileStore.getUri(path),
          durationMs,
        })),
      ),
    staleTime: 'static',
    gcTime: 0,
    meta: { isPersisted: false },
  });

  if (filesQuery.data) return <LocalMediaPlayer {...playerProps} files={filesQuery.data} />;
  if (filesQuery.isError) return <Banner tone="error" message={t('status.file_missing')} />;
  return <Skeleton height={150} />;
}
