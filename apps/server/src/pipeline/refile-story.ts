import { fileStory } from './file-story';
import type { PipelineDependencies } from './pipeline-dependencies';
import { MAX_ATTEMPT_COUNT } from './process-story';
import { clearRefiling } from './processing-repository';

/**
 * Files the current transcript again. The queue retries a failed attempt. After the last one, the
 * story keeps its earlier filing and its status.
 */
export async function refileStory(
  dependencies: PipelineDependencies,
  storyId: string,
  attemptNumber: number,
): Promise<void> {
  if (attemptNumber > MAX_ATTEMPT_COUNT) return clearRefiling(dependencies.database, storyId);
  try {
    await fileStory(dependencies, storyId, { shouldMarkReady: false });
  } catch (error) {
    if (attemptNumber < MAX_ATTEMPT_COUNT) throw error;
    dependencies.logger.error({ err: error, storyId }, 'Story refiling failed');
    await clearRefiling(dependencies.database, storyId);
  }
}
