import { processStoryJob, refileStoryJob } from '../features/stories/story-jobs';
import { createTask, type Task } from '../infrastructure/queue/jobs';
import type { PipelineDependencies } from './pipeline-dependencies';
import { processStory } from './process-story';
import { refileStory } from './refile-story';

export type { PipelineDependencies };

export function createPipelineTasks(dependencies: PipelineDependencies): Task[] {
  return [
    createTask(processStoryJob, ({ storyId }, { abortSignal }) =>
      processStory(dependencies, storyId, abortSignal),
    ),
    createTask(refileStoryJob, ({ storyId }, { job }) =>
      refileStory(dependencies, storyId, job.attempts),
    ),
  ];
}
