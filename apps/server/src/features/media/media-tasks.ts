import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { deleteMediaObjectJob, verifyMediaJob } from './media-jobs';
import { deleteUnreferencedObject } from './media-service';
import { hasProblems, verifyMedia } from './media-verification';

/** Each night hashes one part in this many of the files, so every file is read once per cycle. */
const CHECKSUM_CYCLE_DAYS = 32;
const MS_PER_DAY = 24 * 60 * 60 * 1000;

async function runNightlyVerification(dependencies: ServerDependencies): Promise<void> {
  const dayIndex =
    Math.floor(dependencies.clock.getNow().getTime() / MS_PER_DAY) % CHECKSUM_CYCLE_DAYS;
  const isDueForHashing = (mediaFileId: string): boolean =>
    parseInt(mediaFileId.slice(0, 2), 16) % CHECKSUM_CYCLE_DAYS === dayIndex;
  const report = await verifyMedia(dependencies, isDueForHashing);
  if (hasProblems(report)) dependencies.logger.error(report, 'Media verification found problems');
  else dependencies.logger.info(report, 'Media verification passed');
}

export function createMediaTasks(dependencies: ServerDependencies): Task[] {
  return [
    createTask(deleteMediaObjectJob, ({ mediaFileId }) =>
      deleteUnreferencedObject(dependencies, mediaFileId),
    ),
    createTask(verifyMediaJob, () => runNightlyVerification(dependencies)),
  ];
}
