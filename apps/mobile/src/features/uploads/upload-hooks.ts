import type { MediaType } from '@oftentold/contracts';
import { createContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../infrastructure/use-required-context';
import type { UploadQueue } from './upload-queue';
import type { Upload } from './upload-status';

export const UploadQueueContext = createContext<UploadQueue | null>(null);

export interface QueuedRecording extends Pick<
  Upload,
  'id' | 'createdAt' | 'uploadStatus' | 'progressPercent'
> {
  /** Empty when the user gave none. */
  title: string;
  mediaType: MediaType;
  durationSec: number;
}

/** Available while a user is signed in. */
export function useUploadQueue(): UploadQueue {
  return useRequiredContext(UploadQueueContext, 'UploadQueueContext');
}

/** Returns the user's unfinished uploads in all families, oldest first. */
export function useUploads(): Upload[] {
  return useStore(useUploadQueue().store, (state) => state.uploads);
}

/** Returns a teller's recordings that are still on this phone. Each `id` is the story's id. */
export function useQueuedRecordings(tellerPersonId: string): QueuedRecording[] {
  const uploads = useUploads();
  return useMemo(
    () =>
      uploads.flatMap(({ id, createdAt, uploadStatus, progressPercent, target }) => {
        if (target.kind !== 'recording' || target.tellerPersonId !== tellerPersonId) return [];
        if (uploadStatus === 'cancelled') return [];
        const { mediaType, durationSec } = target;
        const title = target.title ?? '';
        return { id, createdAt, uploadStatus, progressPercent, title, mediaType, durationSec };
      }),
    [uploads, tellerPersonId],
  );
}
