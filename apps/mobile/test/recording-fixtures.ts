import { randomUUID } from 'node:crypto';
import { createDraft, type RecordingSetup } from '../src/features/recording/draft';
import { DraftStore } from '../src/features/recording/draft-store';
import type { DurationLimit } from '../src/features/recording/recording-limits';
import { RecordingSession } from '../src/features/recording/recording-session';
import { createFakeFileStore } from './fakes/file-store';
import { createFakeRecorder } from './fakes/recording-recorder';

export const USER_ID = randomUUID();

export function createRecordingSetup(fields: Partial<RecordingSetup> = {}): RecordingSetup {
  return {
    familyId: randomUUID(),
    tellerPersonId: randomUUID(),
    mediaType: 'audio',
    promptId: null,
    promptText: null,
    ...fields,
  };
}

export function createOfflineFileStore() {
  return createFakeFileStore((url) => Promise.reject(new Error(`Unexpected download of ${url}`)));
}

/** A session that has not started, on a fake file store and recorder. */
export function createSessionFixture({
  setup = createRecordingSetup(),
  limit = { maxDurationSec: 18_000, reason: 'quota_limit' } as DurationLimit,
} = {}) {
  const fileStore = createOfflineFileStore();
  const recorder = createFakeRecorder(
    fileStore.files,
    setup.mediaType === 'video' ? 'video/mp4' : 'audio/aac',
  );
  const draftStore = new DraftStore(fileStore, USER_ID);
  const dependencies = { draftStore, fileStore, createId: randomUUID, reportError: () => {} };
  const session = new RecordingSession(createDraft(randomUUID(), setup), limit, dependencies);

  return {
    fileStore,
    recorder,
    draftStore,
    session,
    getState: () => session.store.getState(),
    /** Reads the draft from the files alone, as the next launch would. */
    loadDraft: () => new DraftStore(fileStore, USER_ID).loadDraft(session.draft.id),
    async captureMedia(durationMs: number) {
      recorder.captureMedia(durationMs);
      await session.pollStatus();
    },
  };
}
