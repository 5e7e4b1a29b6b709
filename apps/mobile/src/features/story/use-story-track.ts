import { routes, type StoryMedia, type StorySummary } from '@oftentold/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../infrastructure/api/api-context';
import { isTransientError } from '../../infrastructure/api/api-errors';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { usePerson } from '../people/person-queries';
import type { Track, TrackMedia } from '../playback/track';
import { getDownloadDirectory, getDownloadFileName } from './media-downloads';
import { getPersonName, getStoryTitle } from './story-labels';
import { createStoryQueryOptions } from './story-queries';

/** Short, so that a downloaded story starts soon on a connection that has stalled. */
const MEDIA_REQUEST_TIMEOUT_MS = 6_000;

export function isStoryPlayable(story: StorySummary): boolean {
  return story.status !== 'uploading';
}

/** Returns a function that converts a story of `tellerPersonId` to a track. */
export function useStoryTrackFactory(tellerPersonId: string): (story: StorySummary) => Track {
  const api = useApi();
  const queryClient = useQueryClient();
  const { fileStore } = useServices();
  const familyId = useFamilyId();
  const downloadDirectory = getDownloadDirectory(useUser().id, tellerPersonId);
  const teller = usePerson(tellerPersonId);

  async function fetchStoryMedia(storyId: string): Promise<StoryMedia> {
    try {
      return await api.callRoute(
        routes.getStoryMedia,
        { params: { familyId, storyId } },
        { timeoutMs: MEDIA_REQUEST_TIMEOUT_MS },
      );
    } catch (error) {
      if (!isTransientError(error)) throw error;
      const storyQueryOptions = createStoryQueryOptions(api, familyId, storyId);
      return (await queryClient.ensureQueryData(storyQueryOptions)).media;
    }
  }

  async function loadMedia(storyId: string): Promise<TrackMedia> {
    const { files, startMs, endMs } = await fetchStoryMedia(storyId);
    const downloadedNames = await fileStore.listEntries(downloadDirectory);
    const fileNames = files.map(getDownloadFileName);

    if (fileNames.every((name) => downloadedNames.includes(name))) {
      const uris = await Promise.all(
        fileNames.map((name) => fileStore.getUri(`${downloadDirectory}/${name}`)),
      );
      return { files: uris.map((uri) => ({ uri })), startMs, endMs, expiresAtMs: null };
    }
    return {
      files: files.map((file) => ({ uri: api.resolveMediaUrl(file.url) })),
      startMs,
      endMs,
      expiresAtMs: Math.min(...files.map((file) => Date.parse(file.expiresAt))),
    };
  }

  return (story) => ({
    id: story.id,
    storyId: story.id,
    mediaType: story.mediaType,
    title: getStoryTitle(story),
    artist: getPersonName(teller),
    durationMs: story.durationSec * 1000,
    loadMedia: () => loadMedia(story.id),
  });
}

export function useStoryTrack(story: StorySummary): Track {
  return useStoryTrackFactory(story.tellerPersonId)(story);
}
