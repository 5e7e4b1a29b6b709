import { createTask, type Task } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { refileAffectedStoriesJob } from '../persons/person-jobs';
import { refileAffectedStories } from '../persons/story-refiling-service';
import { purgeDeletedStories } from './deleted-story-service';
import { createPartialRecording, enqueueAbandonedRecordings } from './partial-recording-service';
import {
  createPartialRecordingJob,
  findAbandonedRecordingsJob,
  purgeDeletedStoriesJob,
} from './story-jobs';

export function createStoryTasks(dependencies: ServerDependencies): Task[] {
  return [
    createTask(purgeDeletedStoriesJob, () => purgeDeletedStories(dependencies)),
    createTask(refileAffectedStoriesJob, (personKey) =>
      refileAffectedStories(dependencies.database, personKey),
    ),
    createTask(findAbandonedRecordingsJob, () => enqueueAbandonedRecordings(dependencies)),
    createTask(createPartialRecordingJob, ({ recordingId }) =>
      createPartialRecording(dependencies, recordingId),
    ),
  ];
}
