import { act, screen, waitFor } from '@testing-library/react-native';
import { createAdtsBytes } from '../../../test/fakes/recording-recorder';
import { addPerson } from '../../../test/in-memory-server/seed';
import { typeText } from '../../../test/interactions';
import {
  advanceTime,
  createRecordingApp,
  openReview,
  pressControl,
  recordStory,
  startRecording,
} from '../../../test/recording-app';
import { createSignedInApp } from '../../../test/render-app';

describe('Record tab', () => {
  it('shows the plans to a user without one', async () => {
    await createSignedInApp().launch('/record');

    expect(await screen.findByText('Family Legacy')).toBeOnTheScreen();
  });

  it('adds the first teller on the spot', async () => {
    await createSignedInApp({ plan: 'keepsake' }).launch('/record');

    await pressControl('Add a person');
    await typeText('Search or add a name', 'Ben');
    await pressControl(/^Add .*Ben/);

    expect(await screen.findByRole('button', { name: 'Who is telling? Ben' })).toBeOnTheScreen();
  });

  it('defaults to the last teller after a restart', async () => {
    const app = createRecordingApp();
    addPerson(app.state, app.familyId, { displayName: 'Ben' });
    await app.launch('/record');
    await pressControl('Who is telling? Ada');
    await pressControl(/Ben/);

    await app.launch('/record');

    expect(await screen.findByRole('button', { name: 'Who is telling? Ben' })).toBeOnTheScreen();
  });

  it('offers an upgrade instead of video on a voice-only plan', async () => {
    const app = createRecordingApp();
    await app.launch('/record');

    await pressControl('Video, locked', 'radio');
    await pressControl('See plans');

    expect(app.getPathname()).toBe('/plan');
  });

  it('opens Settings for a denied microphone', async () => {
    const app = createRecordingApp();
    app.services.microphonePermission.status = 'denied';
    await app.launch('/record');

    await pressControl('Start recording');
    await pressControl('Open Settings');

    expect(app.services.voiceRecorder.isCapturing).toBe(false);
    expect(app.services.openSettings).toHaveBeenCalled();
  });

  it('explains a denied camera', async () => {
    const app = createRecordingApp({ plan: 'legacy' });
    app.services.cameraPermission.status = 'denied';
    await app.launch('/record');

    await pressControl('Video', 'radio');

    expect(screen.getByText('The camera is turned off')).toBeOnTheScreen();
  });

  it('disables recording when no minutes are left', async () => {
    await createRecordingApp({ usedSec: 18_000 }).launch('/record');

    expect(await screen.findByRole('button', { name: 'Start recording' })).toBeDisabled();
  });

  it('subtracts an offline recording from the minutes after a restart', async () => {
    const app = await openReview();
    await app.setOnline(false);
    await pressControl('Keep');

    await app.launch('/record');

    expect(await screen.findByText(/^298 min left/)).toBeOnTheScreen();
  });

  it('records with the cached teller and a question after an offline restart', async () => {
    const app = createRecordingApp();
    await app.launch('/');
    await screen.findByText('Ada');
    await app.setOnline(false);
    await app.launch('/record');

    await recordStory(app);

    expect(await screen.findByRole('button', { name: 'Who told it? Ada' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Remove the question' })).toBeOnTheScreen();
  });

  it('names the cause of a refused import', async () => {
    const app = createRecordingApp();
    await app.launch('/record');

    await pressControl('Import a recording');

    expect(await screen.findByText(/is damaged, or isn’t a recording/)).toBeOnTheScreen();
  });

  it('shows the minutes of an import before Keep', async () => {
    const app = createRecordingApp();
    app.services.fileStore.temporaryFiles.set('file:///cache/memo', createAdtsBytes(180_000));
    app.services.filePickers.pickDocuments.mockResolvedValue([{ uri: 'file:///cache/memo' }]);
    await app.launch('/record');

    await pressControl('Import a recording');

    expect(await screen.findByText(/Keeping it uses 3 min/)).toBeOnTheScreen();
  });
});

describe('live screen', () => {
  async function openVideoSetup() {
    const app = createRecordingApp({ plan: 'legacy' });
    await app.launch('/record');
    await pressControl('Video', 'radio');
    return app;
  }

  it('starts capturing on one tap, with the screen kept awake', async () => {
    const { services } = await startRecording();

    expect(services.voiceRecorder.isCapturing).toBe(true);
    expect(services.wakeLock.count).toBe(1);
  });

  it('does not capture when a link opens it', async () => {
    const app = createRecordingApp();

    await app.launch('/recording/live');

    await waitFor(() => expect(app.getPathname()).toBe('/record'));
    expect(app.services.voiceRecorder.isCapturing).toBe(false);
  });

  it('shows the recorded duration and not the elapsed time', async () => {
    const app = await startRecording();

    await app.captureMedia(65_000);
    await advanceTime(2000);

    expect(screen.getByLabelText('Recorded time 01:05')).toBeOnTheScreen();
  });

  it('offers Resume after a call', async () => {
    const app = await startRecording();
    await app.captureMedia(5000);

    app.services.voiceRecorder.interruptCapture();
    await advanceTime();
    expect(screen.getByText('Recording was interrupted')).toBeOnTheScreen();
    await pressControl('Resume');

    expect(app.services.voiceRecorder.isCapturing).toBe(true);
  });

  it('warns when the file stops growing', async () => {
    const app = await startRecording();

    app.services.voiceRecorder.isWriting = false;
    await app.captureMedia(10_000);

    expect(screen.getByText('This part isn’t being saved')).toBeOnTheScreen();
  });

  it('restarts a camera that failed to open on Resume', async () => {
    const app = await openVideoSetup();
    app.services.camera.isAvailable = false;
    await pressControl('Start recording');
    expect(screen.getByText('Recording couldn’t start')).toBeOnTheScreen();

    app.services.camera.isAvailable = true;
    await pressControl('Resume');

    expect(app.services.videoRecorder.isCapturing).toBe(true);
  });

  it.each([
    [301_000, 'Less than 5 minutes left'],
    [541_000, 'Less than a minute left'],
  ])('warns after %d ms of the last 10 minutes', async (durationMs, expectedWarning) => {
    const app = await startRecording({ usedSec: 17_400 });

    await app.captureMedia(durationMs);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('goes to Review when the minutes run out', async () => {
    const app = await startRecording({ usedSec: 17_940 });

    await app.captureMedia(61_000);

    expect(await screen.findByText(/this month’s minutes ran out/)).toBeOnTheScreen();
    expect(app.services.wakeLock.count).toBe(0);
  });

  it('stops and keeps a video when the app leaves the foreground', async () => {
    const app = await openVideoSetup();
    await pressControl('Start recording');
    await app.captureMedia(8000, app.services.videoRecorder);

    act(() => app.services.appState.setForeground(false));

    expect(await screen.findByText(/The video was interrupted/)).toBeOnTheScreen();
  });
});
