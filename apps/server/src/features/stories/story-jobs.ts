import { idSchema } from '@oftentold/contracts';
import { z } from 'zod';
import type { Database } from '../../infrastructure/database/database';
import { defineJob, enqueueJob } from '../../infrastructure/queue/jobs';

const storyPayloadSchema = z.object({ storyId: idSchema });

/** Enqueued in the transaction that sets `status` to `processing`. */
export const processStoryJob = defineJob({
  name: 'processStory',
  payloadSchema: storyPayloadSchema,
  isLongRunning: true,
  getJobKey: ({ storyId }) => storyId,
});

/** Runs extraction and geocoding only. Enqueued in the transaction that sets `isRefiling`. */
export const refileStoryJob = defineJob({
  name: 'refileStory',
  payloadSchema: storyPayloadSchema,
  getJobKey: ({ storyId }) => storyId,
});

export const purgeDeletedStoriesJob = defineJob({
  name: 'purgeDeletedStories',
  payloadSchema: z.object({}),
  schedule: '10 3 * * *',
});

export const findAbandonedRecordingsJob = defineJob({
  name: 'findAbandonedRecordings',
  payloadSchema: z.object({}),
  schedule: '20 * * * *',
});

export const createPartialRecordingJob = defineJob({
  name: 'createPartialRecording',
  payloadSchema: z.object({ recordingId: idSchema }),
  isLongRunning: true,
  getJobKey: ({ recordingId }) => recordingId,
});

/** Call it when a membership ends, because no other user can continue that member's uploads. */
export function enqueueAbandonedRecordingSearch(transaction: Database): Promise<void> {
  return enqueueJob(transaction, findAbandonedRecordingsJob, {});
}
