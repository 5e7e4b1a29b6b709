import type { AxiosAdapter } from 'axios';
import { randomUUID } from 'node:crypto';
import { createDraft, type RecordingSetup } from '../../src/features/recording/draft';
import { DraftStore } from '../../src/features/recording/draft-store';
import { RecordingSession } from '../../src/features/recording/recording-session';
import { UploadQueue } from '../../src/features/uploads/upload-queue';
import { createApiClient } from '../../src/infrastructure/api/api-client';
import type { SegmentRecorder } from '../../src/infrastructure/platform/recording-services';
import { createFakeRecorder } from '../fakes/recording-recorder';
import { createOfflineFileStore } from '../recording-fixtures';

export interface PhoneOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  userId: string;
  token: string;
}

/** A phone whose files outlive each launch of the app's recorder and queue. */
export function createKillablePhone({ baseUrl, adapter, userId, token }: PhoneOptions) {
  const disk = createOfflineFileStore();
  const microphone = createFakeRecorder(disk.files);

  /** The process dies at its step number `killStep`. A step is one side of one side effect. */
  function launchApp(killStep = Infinity) {
    let stepCount = 0;
    let resolveKill = () => {};
    const kill = new Promise<void>((resolve) => (resolveKill = resolve));

    async function recordStep() {
      if (stepCount++ < killStep) return;
      resolveKill();
      await new Promise(() => {});
    }

    async function runEffect<Result>(effect: () => Promise<Result>) {
      await recordStep();
      try {
        return await effect();
      } finally {
        await recordStep();
      }
    }

    const fileStore = {
      ...disk,
      removePath: (path: string) => runEffect(() => disk.removePath(path)),
      // The native store also deletes the old file before it moves the new one in.
      async writeText(path: string, text: string) {
        await runEffect(() => disk.removePath(path));
        await runEffect(() => disk.writeText(path, text));
      },
    };
    const recorder: SegmentRecorder = {
      async prepareSegment(maxDurationSec) {
        const capture = await runEffect(() => microphone.prepareSegment(maxDurationSec));
        return {
          ...capture,
          startCapture: () => runEffect(capture.startCapture),
          stopCapture: () => runEffect(capture.stopCapture),
        };
      },
    };
    const api = createApiClient({
      baseUrl,
      token,
      adapter: (config) => runEffect(() => adapter(config)),
    });
    const draftStore = new DraftStore(fileStore, userId);
    const queue = new UploadQueue({ userId, api, fileStore, onServerChange: async () => {} });

    return {
      kill,
      recorder,
      queue,
      recordStep,
      isKilled: () => stepCount > killStep,

      createSession(setup: RecordingSetup) {
        const dependencies = {
          draftStore,
          fileStore,
          createId: randomUUID,
          reportError: console.error,
        };
        const limit = { maxDurationSec: 18_000, reason: 'quota_limit' } as const;
        return new RecordingSession(createDraft(randomUUID(), setup), limit, dependencies);
      },

      /** Taps Keep on every draft, and waits until the queue is empty. */
      async uploadAllDrafts() {
        await queue.loadUploads();
        await draftStore.purgeEmptyDrafts();
        for (const { id } of await draftStore.listDrafts()) {
          await draftStore.saveRecording((await draftStore.loadDraft(id))!, queue);
        }
        await new Promise<void>((resolve) => {
          queue.store.subscribe(({ uploads }) => uploads.length === 0 && resolve());
          queue.setConnectionState('allowed');
        });
      },
    };
  }

  return { disk, microphone, launchApp };
}
