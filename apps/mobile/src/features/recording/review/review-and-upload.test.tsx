import { act, screen, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { MEDIA_FIXTURES_DIRECTORY } from '../../../../test/fakes/recording-recorder';
import { addPerson, grantPlan } from '../../../../test/in-memory-server/seed';
import { typeText } from '../../../../test/interactions';
import {
  advanceTime,
  createRecordingApp,
  openReview,
  pressControl,
  recordStory,
  startRecording,
} from '../../../../test/recording-app';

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
    expect(await app.services.fileStore.listEntries('captures')).toEqual([]);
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
    expect(await app.services.fileStore.listEntries('captures')).toHaveLength(1);
  });

  it('warns about a video without an audio track', async () => {
    const app = createRecordingApp({ plan: 'legacy' });
    const { videoRecorder, fileStore } = app.services;
    const soundlessVideo = readFileSync(join(MEDIA_FIXTURES_DIRECTORY, 'video/soundless.mp4'));
    await app.launch('/record');
    await pressControl('Video', 'radio');
    await pressControl('Start recording');
    await app.captureMedia(2000, videoRecorder);
    fileStore.files.set(videoRecorder.getOpenPath(), new Uint8Array(soundlessVideo));

    await pressControl('Stop');

    expect(await screen.findByText('Some or all of this video has no sound')).toBeOnTheScreen();
  });

  it('offers the recording of a killed app on the next launch', async () => {
    const app = await startRecording();
    await app.captureMedia(42_000);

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

    expect(await app.services.fileStore.listEntries('captures')).toEqual([]);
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
