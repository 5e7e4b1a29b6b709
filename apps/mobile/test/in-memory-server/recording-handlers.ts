import {
  ApiError,
  calculateRemainingQuota,
  fitsRemainingQuota,
  type RecordingInput,
} from '@oftentold/contracts';
import { requireValidRecording } from '../../../server/src/features/recordings/recording-rules';
import type { HandlerInput, Handlers } from './handler';
import { signMediaFile } from './media-files';
import { addStory } from './seed';
import type { ServerState, StoredStory } from './state';
import { declareUpload, isFileComplete } from './upload-handlers';

function chargeRecording(state: ServerState, userId: string, input: RecordingInput) {
  const entitlement = state.entitlementsByUserId.get(userId);
  if (!entitlement || entitlement.plan === 'none') {
    throw new ApiError('plan_required', `userId ${userId} has no plan`);
  }
  if (input.mediaType === 'video' && !entitlement.video) {
    throw new ApiError('video_plan_required', `plan ${entitlement.plan} excludes video`);
  }
  if (!fitsRemainingQuota(input.durationSec, entitlement.remainingSec)) {
    throw new ApiError('quota_exceeded', `durationSec ${input.durationSec} exceeds remainingSec`);
  }
  entitlement.usedSec += input.durationSec;
  entitlement.remainingSec = calculateRemainingQuota(entitlement);
}

function createStory({ state, actor, params, body }: HandlerInput<'saveRecording'>): StoredStory {
  const { familyId } = params;
  const { id, tellerPersonId, mediaType, durationSec, promptText } = body;
  if (
    !state.persons.some((person) => person.id === tellerPersonId && person.familyId === familyId)
  ) {
    throw new ApiError('teller_not_found', `tellerPersonId ${tellerPersonId} is unknown`);
  }
  chargeRecording(state, actor.userId, body);

  const story = addStory(state, familyId, {
    id,
    tellerPersonId,
    mediaType,
    durationSec,
    promptText,
    title: body.title ?? '',
    recordedByUserId: actor.userId,
    status: 'uploading',
    progressPercent: 0,
    revisionId: null,
    sentences: [],
    media: { files: [], poster: null, startMs: 0, endMs: null, waveform: [] },
  });
  const files = body.segments.map((segment) =>
    declareUpload(state, segment, {
      familyId,
      userId: actor.userId,
      isCancelled: () => story.deletedAt !== null,
      onComplete() {
        if (!files.every(isFileComplete)) return;
        story.status = 'processing';
        story.media.files = files.map((file) => signMediaFile(state, file));
      },
    }),
  );
  return story;
}

export const recordingHandlers: Handlers = {
  saveRecording(input) {
    const { state, body } = input;
    requireValidRecording(body);
    const story = state.stories.find(({ id }) => id === body.id) ?? createStory(input);
    if (story.deletedAt && story.status === 'uploading') {
      throw new ApiError('upload_cancelled', `The story of recording ${body.id} was deleted`);
    }
    const completedSegmentIds = body.segments
      .map(({ id }) => id)
      .filter((id) => state.mediaFiles.some((file) => file.id === id && isFileComplete(file)));
    return { status: story.status, completedSegmentIds };
  },
};
