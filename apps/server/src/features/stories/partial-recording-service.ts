import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import dayjs from 'dayjs';
import type { Database } from '../../infrastructure/database/database';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { insertMediaFile, type NewMediaFile } from '../media/media-repository';
import { writeMediaObject } from '../media/media-service';
import { lockRecording, markStoriesProcessing } from '../recordings/recording-repository';
import { withUploadLock } from '../uploads/upload-lock';
import { isFileIncomplete } from '../uploads/upload-repository';
import {
  hasUploadingStory,
  insertPartialRecording,
  listAbandonedRecordingIds,
  listSegmentRows,
  type SegmentRow,
} from './partial-recording-repository';
import { readReceivedBytes } from './received-bytes';
import { createPartialRecordingJob, processStoryJob } from './story-jobs';

/** Must be less than `ABANDONED_UPLOAD_DAYS`, after which an incomplete segment's bytes are purged. */
const UPLOAD_IDLE_TIMEOUT_DAYS = 10;

export async function enqueueAbandonedRecordings({
  database,
  clock,
}: ServerDependencies): Promise<void> {
  const cutoff = dayjs(clock.getNow()).subtract(UPLOAD_IDLE_TIMEOUT_DAYS, 'day').toDate();
  for (const recordingId of await listAbandonedRecordingIds(database, cutoff)) {
    await enqueueJob(database, createPartialRecordingJob, { recordingId });
  }
}

async function writeSegmentCopy(
  dependencies: ServerDependencies,
  { familyId, role, segmentIndex, contentType }: SegmentRow,
  content: Readable,
): Promise<NewMediaFile> {
  const object = await writeMediaObject(dependencies, content);
  return { ...object, familyId, role, segmentIndex, contentType };
}

/** Returns false, and changes nothing, when the story is no longer uploading. */
function savePartialRecording(
  database: Database,
  recordingId: string,
  segmentCopies: NewMediaFile[],
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    await lockRecording(transaction, recordingId);
    if (!(await hasUploadingStory(transaction, recordingId))) return false;

    const partialRecordingId = randomUUID();
    await insertPartialRecording(transaction, { recordingId, partialRecordingId });
    for (const copy of segmentCopies) {
      await insertMediaFile(transaction, { ...copy, recordingId: partialRecordingId });
    }
    for (const storyId of await markStoriesProcessing(transaction, partialRecordingId)) {
      await enqueueJob(transaction, processStoryJob, { storyId });
    }
    return true;
  });
}

/**
 * Processes the story from a copy of the bytes that have arrived. The declared recording and its
 * completed segments stay, so a phone that returns can still complete the upload.
 */
export async function createPartialRecording(
  dependencies: ServerDependencies,
  recordingId: string,
): Promise<void> {
  const { database, storage } = dependencies;
  const segments = await listSegmentRows(database, recordingId);
  const incompleteIndex = segments.findIndex((segment) => segment.completedAt === null);
  const incompleteSegment = segments[incompleteIndex];
  if (!incompleteSegment) return;

  await withUploadLock(dependencies, { mediaFileId: incompleteSegment.id }, async () => {
    // The previous holder of the lock can have completed the segment.
    if (!(await isFileIncomplete(database, incompleteSegment.id))) return;
    if (!(await hasUploadingStory(database, recordingId))) return;

    const copies: NewMediaFile[] = [];
    for (const segment of segments.slice(0, incompleteIndex)) {
      copies.push(
        await writeSegmentCopy(dependencies, segment, await storage.readObject(segment.id)),
      );
    }
    const receivedBytes = await readReceivedBytes(storage, incompleteSegment);
    if (receivedBytes) {
      copies.push(await writeSegmentCopy(dependencies, incompleteSegment, receivedBytes));
    }
    const isSaved = await savePartialRecording(database, recordingId, copies);
    if (isSaved && receivedBytes) await storage.deleteObject(incompleteSegment.id);
  });
}
