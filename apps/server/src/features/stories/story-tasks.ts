import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { purgeDeletedStories } from './deleted-story-service';
import { purgeDeletedStoriesJob } from './story-jobs';

export function createStoryTasks(dependencies: ServerDependencies): Task[] {
  return [createTask(purgeDeletedStoriesJob, () => purgeDeletedStories(dependencies))];
}
