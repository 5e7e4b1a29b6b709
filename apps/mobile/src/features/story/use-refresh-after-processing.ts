import type { StorySummary } from '@oftentold/contracts';
import { useEffect, useRef } from 'react';
import { announceMessage } from '../../shared/feedback';
import { isStoryProcessing, useInvalidateStoryQueries } from './story-queries';
import { t } from './story-text';

function announceReadyStory(): void {
  announceMessage(t('status.ready'));
}

/** When one of `stories` stops processing, reports it and invalidates the family's queries. */
export function useRefreshAfterProcessing(
  stories: StorySummary[],
  onReady: (story: StorySummary) => void = announceReadyStory,
): void {
  const invalidateQueries = useInvalidateStoryQueries();
  const previousPendingIds = useRef(new Set<string>());

  useEffect(() => {
    const pendingIds = new Set(
      stories
        .filter((story) => story.status === 'uploading' || isStoryProcessing(story))
        .map((story) => story.id),
    );
    const finishedStory = stories.find(
      (story) => previousPendingIds.current.has(story.id) && !pendingIds.has(story.id),
    );
    previousPendingIds.current = pendingIds;
    if (!finishedStory) return;
    if (finishedStory.status === 'ready') onReady(finishedStory);
    if (finishedStory.status === 'failed') announceMessage(t('notice.failedTitle'));
    void invalidateQueries();
  }, [stories, onReady, invalidateQueries]);
}
