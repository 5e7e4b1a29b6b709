import { type Book, routes, type Story } from '@oftentold/contracts';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { create } from 'zustand';
import { useApi } from '../../infrastructure/api/api-context';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { showErrorToast, showToast } from '../../shared/feedback';
import { getDownloadDirectory } from '../story/media-downloads';
import { storyKeys } from '../story/story-queries';
import {
  downloadBookAudio,
  InsufficientStorageError,
  readDownloadedStoryIds,
} from './book-download';
import { t } from './book-text';

interface ActiveDownload {
  controller: AbortController;
  storyIndex: number;
}

/** By output directory. A download continues after its book's screen has closed. */
const useActiveDownloads = create<Record<string, ActiveDownload | undefined>>(() => ({}));

export interface BookDownload {
  /** Ready audio stories. Video is left out because of its size. */
  storyCount: number;
  downloadedCount: number;
  /** Null while no download is running. */
  activeStoryIndex: number | null;
  startDownload(): void;
  cancelDownload(): void;
  removeDownload(): void;
}

export function useBookDownload(personId: string, book: Book | undefined): BookDownload {
  const { callRoute, resolveMediaUrl } = useApi();
  const { fileStore } = useServices();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  const outputDirectory = getDownloadDirectory(useUser().id, personId);
  const activeDownload = useActiveDownloads((downloads) => downloads[outputDirectory]);
  const storyIds = (book?.stories ?? [])
    .filter((story) => story.status === 'ready' && story.mediaType === 'audio')
    .map((story) => story.id);

  const queryKey = ['downloads', outputDirectory];
  const { data: downloadedIds = [] } = useQuery({
    queryKey,
    queryFn: () => readDownloadedStoryIds(fileStore, outputDirectory),
    meta: { isPersisted: false },
  });

  async function fetchStory(storyId: string, signal: AbortSignal): Promise<Story> {
    const story = await callRoute(routes.getStory, { params: { familyId, storyId } }, { signal });
    // Offline playback reads the story's file ids and range from the cache.
    queryClient.setQueryData(storyKeys.story(familyId, storyId), story);
    return story;
  }

  const downloadMutation = useMutation({
    mutationFn: (controller: AbortController) =>
      downloadBookAudio({
        storyIds,
        outputDirectory,
        fileStore,
        resolveMediaUrl,
        signal: controller.signal,
        fetchStory: (storyId) => fetchStory(storyId, controller.signal),
        onStoryStart: (storyIndex) =>
          useActiveDownloads.setState({ [outputDirectory]: { controller, storyIndex } }),
      }),
    onSuccess: () => showToast({ message: t('download.done') }),
    onError(error, controller) {
      if (controller.signal.aborted) return;
      const isFull = error instanceof InsufficientStorageError;
      showToast({ message: t(isFull ? 'download.noSpace' : 'download.failed'), tone: 'error' });
    },
    async onSettled() {
      await queryClient.invalidateQueries({ queryKey });
      useActiveDownloads.setState({ [outputDirectory]: undefined });
    },
  });

  const removeMutation = useMutation({
    mutationFn: () => fileStore.removePath(outputDirectory),
    onSuccess: () => showToast({ message: t('download.removed') }),
    onError: (error) => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({ queryKey }),
  });

  return {
    storyCount: storyIds.length,
    downloadedCount: storyIds.filter((id) => downloadedIds.includes(id)).length,
    activeStoryIndex: activeDownload?.storyIndex ?? null,
    startDownload: () => downloadMutation.mutate(new AbortController()),
    cancelDownload: () => activeDownload?.controller.abort(),
    removeDownload: () => removeMutation.mutate(),
  };
}
