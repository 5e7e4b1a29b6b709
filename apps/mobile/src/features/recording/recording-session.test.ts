import { createRecordingSetup, createSessionFixture } from '../../../test/recording-fixtures';
import { MIN_FREE_BYTES } from './recording-limits';

async function startSession(options = {}) {
  const fixture = createSessionFixture(options);
  await fixture.session.startCapture(fixture.recorder);
  return fixture;
}

function failWrites(fileStore) {
  fileStore.writeText = () => Promise.reject(new Error('ENOSPC'));
}

describe('segments', () => {
  it('opens a new file after a pause', async () => {
    const { session, recorder, captureMedia, loadDraft } = await startSession();

    await captureMedia(3000);
    await session.pauseRecording();
    await session.startCapture(recorder);
    await captureMedia(2000);
    await session.stopRecording();

    expect((await loadDraft()).segments.map((segment) => segment.durationMs)).toEqual([3000, 2000]);
  });

  it('ignores startCapture while a segment is open', async () => {
    const { session, recorder, captureMedia, loadDraft } = await startSession();

    await captureMedia(1000);
    await session.startCapture(recorder);
    await captureMedia(1000);

    expect((await loadDraft()).segments).toHaveLength(1);
  });

  it('leaves no draft when nothing was captured', async () => {
    const { session, draftStore } = await startSession();

    await session.stopRecording();

    expect(await draftStore.listDrafts()).toEqual([]);
  });

  it('keeps the file of a recorder that fails to stop', async () => {
    const { session, recorder, captureMedia, loadDraft } = createSessionFixture();
    await session.startCapture({
      prepareSegment: async (maxDurationSec) => ({
        ...(await recorder.prepareSegment(maxDurationSec)),
        stopCapture: () => Promise.reject(new Error('stop failed')),
      }),
    });

    await captureMedia(4000);
    await session.stopRecording();

    expect(await loadDraft()).toMatchObject({ durationSec: 4, stopReason: 'user' });
  });
});

describe('interruptions', () => {
  it('closes the segment and waits when a call takes the microphone', async () => {
    const { recorder, captureMedia, getState } = await startSession();
    await captureMedia(3000);

    recorder.interruptCapture();
    await captureMedia(60_000);

    expect(getState().status).toBe('interrupted');
    expect(getState().durationMs).toBeCloseTo(3000, -2);
  });

  it('stops and keeps a video', async () => {
    const setup = createRecordingSetup({ mediaType: 'video' });
    const { session, captureMedia, loadDraft } = await startSession({ setup });
    await captureMedia(3000);

    await session.handleInterruption();

    expect(await loadDraft()).toMatchObject({ durationSec: 3, stopReason: 'interruption' });
  });

  it('can resume after the microphone was unavailable', async () => {
    const { session, recorder, getState } = createSessionFixture();
    recorder.isAvailable = false;
    await session.startCapture(recorder);
    expect(getState().status).toBe('start_failed');

    recorder.isAvailable = true;
    await session.startCapture(recorder);

    expect(getState().status).toBe('recording');
  });
});

describe('start failures', () => {
  it('reports a capture that does not start, also when its file cannot be measured', async () => {
    const { session, recorder, fileStore, getState } = createSessionFixture();
    fileStore.getSize = () => Promise.reject(new Error('EIO'));

    await session.startCapture({
      prepareSegment: async (maxDurationSec) => ({
        ...(await recorder.prepareSegment(maxDurationSec)),
        startCapture: () => Promise.reject(new Error('AudioRecorder did not start')),
      }),
    });

    expect(getState().status).toBe('start_failed');
  });
});

describe('write stalls', () => {
  it('warns and continues when the file has not grown for 10 seconds', async () => {
    const { recorder, captureMedia, getState } = await startSession();
    await captureMedia(3000);

    recorder.isWriting = false;
    await captureMedia(10_000);

    expect(getState()).toMatchObject({ status: 'recording', isWriteStalled: true });
  });

  it('does not warn while the file grows', async () => {
    const { captureMedia, getState } = await startSession();

    await captureMedia(10_000);
    await captureMedia(10_000);

    expect(getState().isWriteStalled).toBe(false);
  });
});

describe('limits', () => {
  const limit = { maxDurationSec: 60, reason: 'quota_limit' };

  it('stops and keeps the recording when the platform ends it at the limit', async () => {
    const { captureMedia, loadDraft } = await startSession({ limit });

    await captureMedia(90_000);

    expect(await loadDraft()).toMatchObject({ durationSec: 60, stopReason: 'quota_limit' });
  });

  it('gives a later segment only the remaining duration', async () => {
    const { session, recorder, captureMedia, loadDraft } = await startSession({ limit });
    await captureMedia(45_000);
    await session.pauseRecording();

    await session.startCapture(recorder);
    await captureMedia(45_000);

    expect((await loadDraft()).durationSec).toBe(60);
  });

  it('warns when storage is low', async () => {
    const { fileStore, captureMedia, getState } = await startSession();

    fileStore.freeBytes = 100 * 1024 ** 2;
    await captureMedia(3000);

    expect(getState()).toMatchObject({ status: 'recording', isStorageLow: true });
  });

  it('stops before the disk is full', async () => {
    const { fileStore, captureMedia, loadDraft } = await startSession();

    fileStore.freeBytes = MIN_FREE_BYTES - 1;
    await captureMedia(3000);

    expect(await loadDraft()).toMatchObject({ durationSec: 3, stopReason: 'storage_full' });
  });

  it('keeps the recording when the manifest can no longer be written', async () => {
    const { session, fileStore, captureMedia, loadDraft } = await startSession();
    await captureMedia(3000);

    failWrites(fileStore);
    await session.stopRecording();

    expect((await loadDraft()).durationSec).toBe(3);
  });

  it('does not capture into a file that no manifest names', async () => {
    const { session, fileStore, recorder } = createSessionFixture();
    failWrites(fileStore);

    await session.startCapture(recorder);

    expect(recorder.isCapturing).toBe(false);
  });
});

describe('silence', () => {
  it('warns after 15 seconds at a low level', async () => {
    const { recorder, captureMedia, getState } = await startSession();

    recorder.levelDb = -70;
    await captureMedia(15_000);

    expect(getState()).toMatchObject({ status: 'recording', isSilent: true });
  });

  it('clears the warning when sound returns', async () => {
    const { recorder, captureMedia, getState } = await startSession();
    recorder.levelDb = -70;
    await captureMedia(15_000);

    recorder.levelDb = -25;
    await captureMedia(100);

    expect(getState().isSilent).toBe(false);
  });

  it('starts a new segment after 5 seconds of digital silence, then every 30 seconds', async () => {
    const { session, recorder, captureMedia, loadDraft } = await startSession();

    recorder.levelDb = -160;
    for (let elapsedSec = 0; elapsedSec < 40; elapsedSec++) await captureMedia(1000);
    await session.stopRecording();

    const durations = (await loadDraft()).segments.map((segment) => segment.durationMs);
    expect(durations).toEqual([5000, 30_000, 5000]);
  });

  it('keeps the segment open in digital silence when canRecoverByRestart is false', async () => {
    const { session, recorder, captureMedia, loadDraft } = await startSession();
    await session.pauseRecording();
    recorder.canRecoverByRestart = false;
    await session.startCapture(recorder);

    recorder.levelDb = -160;
    for (let elapsedSec = 0; elapsedSec < 40; elapsedSec++) await captureMedia(1000);
    await session.stopRecording();

    expect((await loadDraft()).segments.map((segment) => segment.durationMs)).toEqual([40_000]);
  });
});

describe('recovery', () => {
  it('measures the truncated segment of a killed app', async () => {
    const { recorder, loadDraft } = await startSession();

    recorder.captureMedia(42_000);

    expect(await loadDraft()).toMatchObject({ durationSec: 42, stopReason: null });
  });

  it('keeps a segment that cannot be read', async () => {
    const { fileStore, recorder, loadDraft } = await startSession();
    recorder.captureMedia(1000);

    fileStore.files.set([...recorder.capturedMsByPath.keys()][0], new Uint8Array(80_000));

    expect((await loadDraft()).segments).toMatchObject([{ isReadable: false, durationMs: 10_000 }]);
  });

  it('reads the backup when the first copy of the manifest is damaged', async () => {
    const { fileStore, captureMedia, loadDraft } = await startSession();
    await captureMedia(3000);

    const manifestPath = [...fileStore.files.keys()].find((path) => path.endsWith('manifest.json'));
    await fileStore.writeText(manifestPath, '{"version":');

    expect((await loadDraft()).durationSec).toBe(3);
  });

  it('reads the backup when reading the first copy of the manifest fails', async () => {
    const { fileStore, captureMedia, draftStore } = await startSession();
    await captureMedia(3000);
    const { readText } = fileStore;

    fileStore.readText = (path) =>
      path.endsWith('manifest.json') ? Promise.reject(new Error('Invalid UTF-8')) : readText(path);

    expect(await draftStore.listDrafts()).toHaveLength(1);
  });

  it('stores no absolute path, so the document directory can move', async () => {
    const { fileStore, session, captureMedia } = await startSession();
    await captureMedia(3000);
    await session.stopRecording();

    const manifestPath = [...fileStore.files.keys()].find((path) => path.endsWith('manifest.json'));

    expect(await fileStore.readText(manifestPath)).not.toContain(fileStore.rootUri);
  });

  it('leaves no file after a discard', async () => {
    const { session, draftStore, fileStore, captureMedia } = await startSession();
    await captureMedia(3000);
    await session.stopRecording();

    await draftStore.discardRecording(session.draft.id);

    expect(fileStore.files.size).toBe(0);
  });
});
