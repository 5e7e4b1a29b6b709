import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { detectGaps, enqueueNightlyGapDetection } from './gap-detection';
import { detectGapsJob, nightlyGapDetectionJob } from './prompt-jobs';

export function createPromptTasks(dependencies: ServerDependencies): Task[] {
  return [
    createTask(detectGapsJob, ({ familyId }) => detectGaps(dependencies, familyId)),
    createTask(nightlyGapDetectionJob, () => enqueueNightlyGapDetection(dependencies.database)),
  ];
}
