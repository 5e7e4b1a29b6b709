import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { detectGaps, enqueueNightlyGapDetection } from './gap-detection';
import { detectGapsJob, nightlyGapDetectionJob } from './prompt-jobs';
import { removeOrphanedQuotations } from './quotation-service';

export function createPromptTasks(dependencies: ServerDependencies): Task[] {
  return [
    createTask(detectGapsJob, async ({ familyId }) => {
      await removeOrphanedQuotations(dependencies.database, familyId);
      await detectGaps(dependencies, familyId);
    }),
    createTask(nightlyGapDetectionJob, () => enqueueNightlyGapDetection(dependencies.database)),
  ];
}
