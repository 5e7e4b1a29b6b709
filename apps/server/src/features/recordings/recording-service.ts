import {
  ApiError,
  type RecordingInput,
  type RouteResponse,
  type Routes,
} from '@oftentold/contracts';
import pg from 'pg';
import type { Database } from '../../infrastructure/database/database';
import type { MemberActor } from '../../infrastructure/http/authorization';
import { enqueueJob } from '../../infrastructure/queue/jobs';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { findUsageEntry } from '../billing/billing-repository';
import { chargeRecording } from '../billing/quota-service';
import { findAnsweredPrompt } from '../prompts/prompt-repository';
import { replacePartialRecording } from '../stories/partial-recording-repository';
import { processStoryJob } from '../stories/story-jobs';
import {
  findRecording,
  insertRecording,
  listSegments,
  lockRecording,
  lockTeller,
  markStoriesProcessing,
  type NewRecording,
  type StoredRecording,
  updateIncompleteSegmentChecksum,
} from './recording-repository';
import { requireValidRecording } from './recording-rules';

const UNIQUE_VIOLATION_CODE = '23505';

type SaveResult = RouteResponse<Routes['saveRecording']>;

function createIdConflictError(recordingId: string): ApiError {
  return new ApiError('id_conflict', `An id of recording ${recordingId} belongs to other media`);
}

function createCancelledError(recordingId: string): ApiError {
  return new ApiError('upload_cancelled', `The story of recording ${recordingId} was deleted`);
}

async function createRecording(transaction: Database, input: NewRecording): Promise<SaveResult> {
  const { id, familyId, userId, durationSec, mediaType, createdAt } = input;
  // A usage entry outlives its recording, so it identifies a story that has been purged.
  if (await findUsageEntry(transaction, id)) throw createCancelledError(id);
  await chargeRecording(transaction, {
    userId,
    recordingId: id,
    durationSec,
    mediaType,
    now: createdAt,
  });
  if (!(await lockTeller(transaction, input))) {
    const message = `tellerPersonId ${input.tellerPersonId} names no person of the family`;
    throw new ApiError('teller_not_found', message);
  }

  const prompt = input.promptId
    ? await findAnsweredPrompt(transaction, familyId, input.promptId)
    : null;
  await insertRecording(transaction, {
    ...input,
    promptId: prompt?.id ?? null,
    promptText: input.promptText ?? prompt?.text ?? null,
  });
  return { status: 'uploading', completedSegmentIds: [] };
}

/** Changes nothing but the checksum of an incomplete segment, which the client can correct. */
async function resumeRecording(
  transaction: Database,
  input: NewRecording,
  recording: StoredRecording,
): Promise<SaveResult> {
  const segments = await listSegments(transaction, input.id);
  const isSameRecording =
    recording.familyId === input.familyId &&
    recording.chargedUserId === input.userId &&
    segments.map(({ id }) => id).join() === input.segments.map(({ id }) => id).join();
  if (!isSameRecording) throw createIdConflictError(input.id);
  if (recording.deletedAt && recording.status === 'uploading') throw createCancelledError(input.id);

  for (const [index, segment] of input.segments.entries()) {
    if (segment.sha256 !== segments[index]?.sha256) {
      await updateIncompleteSegmentChecksum(transaction, segment);
    }
  }
  const completedSegments = segments.filter((segment) => segment.completedAt);
  return { status: recording.status, completedSegmentIds: completedSegments.map(({ id }) => id) };
}

/** Charges the recording and creates its story in one transaction. A repeated call is free. */
export async function saveRecording(
  { database, clock }: ServerDependencies,
  { familyId, userId }: MemberActor,
  body: RecordingInput,
): Promise<SaveResult> {
  requireValidRecording(body);
  const input = { ...body, familyId, userId, createdAt: clock.getNow() };
  try {
    return await database.transaction().execute(async (transaction) => {
      await lockRecording(transaction, input.id);
      const recording = await findRecording(transaction, input.id);
      return recording
        ? resumeRecording(transaction, input, recording)
        : createRecording(transaction, input);
    });
  } catch (error) {
    const isDuplicateId = error instanceof pg.DatabaseError && error.code === UNIQUE_VIOLATION_CODE;
    throw isDuplicateId ? createIdConflictError(input.id) : error;
  }
}

/** Throws while the recording's story is deleted. */
export async function requireUploadableRecording(
  database: Database,
  recordingId: string,
): Promise<void> {
  const recording = await findRecording(database, recordingId);
  if (!recording || recording.deletedAt) throw createCancelledError(recordingId);
}

/** Call it in the transaction that completes a segment, after `lockRecording`. */
export async function startProcessingIfComplete(
  transaction: Database,
  recordingId: string,
): Promise<void> {
  const segments = await listSegments(transaction, recordingId);
  if (segments.some((segment) => !segment.completedAt)) return;
  await replacePartialRecording(transaction, recordingId);
  for (const storyId of await markStoriesProcessing(transaction, recordingId)) {
    await enqueueJob(transaction, processStoryJob, { storyId });
  }
}
