import { type Book, routes } from '@oftentold/contracts';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { z } from 'zod';
import { useApi } from '../../infrastructure/api/api-context';
import { useServices } from '../../infrastructure/platform/services-context';
import { useFamilyId } from '../../infrastructure/session/family-context';
import { useUser } from '../../infrastructure/session/session-context';
import { parseStoredJson } from '../../infrastructure/storage/parse-stored-json';
import { getUserCacheDirectory } from '../../infrastructure/storage/query-cache-storage';
import { useIsOnline } from '../../shared/components';
import { storyKeys } from '../story/story-queries';

const transcriptIndexSchema = z.object({
  version: z.literal(1),
  /** The query cache is discarded when this changes. */
  appVersion: z.string(),
  /** The serialized summary that each story had when it was cached, by story id. */
  summaries: z.record(z.string(), z.string()),
});

/** Caches the stories of an opened book one at a time, and later only those that have changed. */
export function useOfflineTranscripts(personId: string, book: Book | undefined): void {
  const { callRoute } = useApi();
  const { fileStore, appVersion } = useServices();
  const queryClient = useQueryClient();
  const familyId = useFamilyId();
  const indexPath = `${getUserCacheDirectory(useUser().id)}/books/${personId}.json`;
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!book || !isOnline) return;
    const controller = new AbortController();
    const { signal } = controller;
    const stories = [...book.stories, ...book.mentioningStories];

    async function cacheChangedStories(): Promise<void> {
      const index = parseStoredJson(transcriptIndexSchema, await fileStore.readText(indexPath));
      const summaries = index?.appVersion === appVersion ? index.summaries : {};
      for (const summary of stories.filter(({ status }) => status === 'ready')) {
        const serializedSummary = JSON.stringify(summary);
        if (summaries[summary.id] === serializedSummary) continue;
        const params = { familyId, storyId: summary.id };
        const story = await callRoute(routes.getStory, { params }, { signal });
        queryClient.setQueryData(storyKeys.story(familyId, story.id), story);
        summaries[story.id] = serializedSummary;
        await fileStore.writeText(indexPath, JSON.stringify({ version: 1, appVersion, summaries }));
      }
    }

    // A failed prefetch is not reported, because it resumes when the book is next opened.
    cacheChangedStories().catch(() => undefined);
    return () => controller.abort();
  }, [book, isOnline, appVersion, callRoute, familyId, fileStore, indexPath, queryClient]);
}
