import { act, screen, waitFor } from '@testing-library/react-native';
import { createAdtsBytes } from '../../../test/fakes/recording-recorder';
import { addPerson, grantPlan } from '../../../test/in-memory-server/seed';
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

    await app.capture(65_000);
    await advanceTime(2000);

    expect(screen.getByLabelText('Recorded time 01:05')).toBeOnTheScreen();
  });

  it('offers Resume after a call', async () => {
    const app = await startRecording();
    await app.capture(5000);

    app.services.voiceRecorder.interrupt();
    await advanceTime();
    expect(screen.getByText('A call or another app took the microphone')).toBeOnTheScreen();
    await pressControl('Resume');

    expect(app.services.voiceRecorder.isCapturing).toBe(true);
  });

  it.each([
    [301_000, 'Less than 5 minutes left'],
    [541_000, 'Less than a minute left'],
  ])('warns after %d ms of the last 10 minutes', async (durationMs, expectedWarning) => {
    const app = await startRecording({ usedSec: 17_400 });

    await app.capture(durationMs);

    expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
  });

  it('goes to Review when the minutes run out', async () => {
    const app = await startRecording({ usedSec: 17_940 });

    await app.capture(61_000);

    expect(await screen.findByText(/this month’s minutes ran out/)).toBeOnTheScreen();
    expect(app.services.wakeLock.count).toBe(0);
  });

  it('stops and keeps a video when the app leaves the foreground', async () => {
    const app = createRecordingApp({ plan: 'legacy' });
    await app.launch('/record');
    await pressControl('Video', 'radio');
    await pressControl('Start recording');
    await app.capture(8000, app.services.videoRecorder);

    act(() => app.services.appState.setForeground(false));

    expect(await screen.findByText(/The video was interrupted/)).toBeOnTheScreen();
  });
});

describe('Review', () => {
  it("uploads the story with its title and question, and opens the teller's Book", async () => {
    const app = createRecordingApp();
    await app.launch('/record?promptText=Who%20taught%20you%3F');
    await recordStory(app);

    await typeText('Title (optional)', ' The ferry ');
    await pressControl('Keep');
    await advanceTime();

    expect(app.getPathname()).toBe(`/book/${app.ada.id}`);
    expect(app.state.stories).toMatchObject([
      { title: 'The ferry', promptText: 'Who taught you?', durationSec: 120, status: 'processing' },
    ]);
  });

  it('changes the teller', async () => {
    const app = createRecordingApp();
    const ben = addPerson(app.state, app.familyId, { displayName: 'Ben' });
    await app.launch('/record');
    await recordStory(app);

    await pressControl('Who told it? Ada');
    await pressControl(/Ben/);
    await pressControl('Keep');

    await waitFor(() => expect(app.state.stories).toMatchObject([{ tellerPersonId: ben.id }]));
  });

  it('discards after a confirmation, and charges nothing', async () => {
    const app = await openReview();

    await pressControl('Discard');
    await pressControl('Discard');

    expect(app.getPathname()).toBe('/record');
    expect(await app.services.fileStore.list('captures')).toEqual([]);
    expect(app.state.entitlementsByUserId.get(app.user.id).usedSec).toBe(0);
  });

  it('keeps the recording and its title when it is closed', async () => {
    await openReview();
    await typeText('Title (optional)', 'The ferry');

    await pressControl('Close');
    await pressControl('Review');

    expect(await screen.findByDisplayValue('The ferry')).toBeOnTheScreen();
  });

  it('shows a failed Keep and keeps the recording', async () => {
    const app = await openReview();
    app.services.fileStore.writeText = () => Promise.reject(new Error('ENOSPC'));

    await pressControl('Keep');

    expect(await screen.findByText(/it’s still here/)).toBeOnTheScreen();
    expect(await app.services.fileStore.list('captures')).toHaveLength(1);
  });

  it('offers the recording of a killed app on the next launch', async () => {
    const app = await startRecording();
    await app.capture(42_000);

    // A killed app writes nothing more.
    app.services.fileStore.writeText = () => Promise.reject(new Error('Process was killed'));
    await app.launch('/');

    expect(await screen.findByText('We recovered this recording')).toBeOnTheScreen();
    expect(screen.getByText(/Keeping it uses 42 sec/)).toBeOnTheScreen();
  });
});

describe('Uploads', () => {
  async function openUploadAwaitingQuota() {
    const app = await openReview();
    grantPlan(app.state, app.user.id, 'keepsake', 18_000);
    await pressControl('Keep');
    await app.launch('/uploads');
    await screen.findByText('Waiting for minutes');
    return app;
  }

  it('uploads a waiting recording on foreground after a renewal', async () => {
    const app = await openUploadAwaitingQuota();

    grantPlan(app.state, app.user.id, 'keepsake');
    act(() => app.services.appState.setForeground(true));

    expect(await screen.findByText('Everything is saved')).toBeOnTheScreen();
  });

  it('shares a waiting recording', async () => {
    const app = await openUploadAwaitingQuota();

    await pressControl('Share New story');

    expect(app.services.sharing.shareFile.mock.calls).toEqual([[expect.any(String), 'audio/aac']]);
  });

  it('deletes a recording after a confirmation', async () => {
    const app = await openUploadAwaitingQuota();

    await pressControl('Delete New story');
    await pressControl('Delete');

    expect(await app.services.fileStore.list('captures')).toEqual([]);
  });

  it('waits for Wi-Fi while the switch is on', async () => {
    const app = createRecordingApp();
    app.services.network.setState({ isWifi: false });
    await app.launch('/uploads');
    await pressControl('Upload on Wi-Fi only', 'switch');
    await app.launch('/record');
    await recordStory(app);
    await pressControl('Keep');
    expect(await screen.findByText('Waiting for Wi-Fi')).toBeOnTheScreen();

    act(() => app.services.network.setState({ isWifi: true }));

    await waitFor(() => expect(app.state.stories).toMatchObject([{ status: 'processing' }]));
  });
});
