import type { Page } from '@playwright/test';
import { createFamily } from '../../apps/server/test/account-fixtures';
import { getFixturePath } from '../../apps/server/test/media-fixtures';
import { expect, test } from '../support/fixtures';
import {
  createRecordingFamily,
  importFile,
  recordStory,
  startRecording,
} from '../support/recording';
import { createLaunchOptions } from '../support/chromium';

declare global {
  interface Window {
    lastRecorder: MediaRecorder;
  }
}

const QUESTION = 'What did your street sound like in the morning?';
const PROMPT_PATH = `/record?promptText=${encodeURIComponent(QUESTION)}`;

test.use({ launchOptions: createLaunchOptions(getFixturePath('audio/lisbon-1962.wav')) });

/** Lets a test end or mute the capture, as a call does. */
function exposeRecorder(page: Page) {
  return page.addInitScript(() => {
    const { start } = MediaRecorder.prototype;
    MediaRecorder.prototype.start = function (timeslice) {
      window.lastRecorder = this;
      start.call(this, timeslice);
    };
  });
}

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('record tab', async ({ backend, phone, page, capture }) => {
  const { owner } = await createRecordingFamily(backend, 'keepsake', 212 * 60);
  await phone.signIn(owner, '/record');
  await expect(page.getByText('212 min left this month')).toBeVisible();
  await capture('recording/record', { isMainScreen: true });

  await page.getByRole('radio', { name: 'Video, locked' }).click();
  await capture('recording/record-video-locked');
  await pressButton(page, 'Not now');

  await importFile(page, getFixturePath('video/soundless.mp4'));
  await expect(page.getByText('has no sound')).toBeVisible();
  await capture('recording/import-refused');
  await pressButton(page, 'OK');

  await phone.setOffline(true);
  await capture('recording/record-offline');
  await pressButton(page, 'No question');
  await phone.setOffline(false);
  await capture('recording/record-no-question');
});

test('record tab without people, plan or minutes', async ({ backend, phone, page, capture }) => {
  await phone.signIn((await createFamily(backend, { plan: 'keepsake' })).owner, '/record');
  await expect(page.getByText('Who has a story to tell?')).toBeVisible();
  await capture('recording/record-no-people');

  await phone.signIn((await createFamily(backend)).owner, '/record');
  await expect(page.getByText('Keepsake').first()).toBeVisible();
  await capture('recording/record-no-plan');

  await phone.signIn((await createRecordingFamily(backend, 'keepsake', 0)).owner, '/record');
  await expect(page.getByText('This month’s minutes are used')).toBeVisible();
  await capture('recording/record-no-minutes');
});

test('record tab loading and failing', async ({ backend, phone, page, capture }) => {
  const { owner } = await createRecordingFamily(backend, 'keepsake');
  await page.route('**/me/entitlement', () => {});
  await phone.signIn(owner, '/record');
  await expect(page.getByRole('heading', { name: 'Record' })).toBeVisible();
  await capture('recording/record-loading');

  await page.route('**/me/entitlement', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('recording/record-error');
});

test('denied microphone', async ({ backend, phone, page, capture }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'denied' }) as PermissionStatus;
  });
  await phone.signIn((await createRecordingFamily(backend, 'keepsake')).owner, '/record');
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture('recording/record-permission-denied', { isMainScreen: true });
});

test('busy microphone', async ({ backend, phone, page, capture }) => {
  await page.addInitScript(() => {
    navigator.permissions.query = async () => ({ state: 'granted' }) as PermissionStatus;
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('Device is in use'));
  });
  await phone.signIn((await createRecordingFamily(backend, 'keepsake')).owner, PROMPT_PATH);
  await pressButton(page, 'Start recording');
  await expect(page.getByText('Recording couldn’t start')).toBeVisible();
  await capture('recording/live-start-failed');
});

test('live voice and review', async ({ backend, phone, page, capture }) => {
  await exposeRecorder(page);
  const { owner } = await createRecordingFamily(backend, 'keepsake', 212 * 60);
  await phone.signIn(owner, PROMPT_PATH);
  await startRecording(page, 5);
  await capture('recording/live', { isMainScreen: true });

  await pressButton(page, 'Pause');
  await expect(page.getByText(/^Paused ·/)).toBeVisible();
  await capture('recording/live-paused');
  await pressButton(page, 'Resume');
  await expect(page.getByText(/^Recording ·/)).toBeVisible();

  await page.evaluate(() => window.lastRecorder.stop());
  await expect(page.getByText('Recording was interrupted')).toBeVisible();
  await capture('recording/live-interrupted', { isMainScreen: true });

  await pressButton(page, 'Stop');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await capture('recording/review', { isMainScreen: true });
  await pressButton(page, 'Discard');
  await capture('recording/review-discard');
  await pressButton(page, 'Go back');
  await page.getByRole('button', { name: /Who told it/ }).click();
  await capture('recording/review-change-teller');
  await pressButton(page, 'Close');

  await pressButton(page, 'Close');
  await expect(page.getByText('A recording isn’t saved yet')).toBeVisible();
  await capture('recording/record-unsaved');
});

test('low storage, silence and recovery', async ({ backend, phone, page, capture }) => {
  await exposeRecorder(page);
  await page.addInitScript(() => {
    navigator.storage.estimate = async () => ({ quota: 100_000_000, usage: 0 });
  });
  await phone.signIn((await createRecordingFamily(backend, 'keepsake')).owner, '/record');
  await pressButton(page, 'No question');
  await startRecording(page, 3);
  await capture('recording/live-low-storage');

  await page.evaluate(() => {
    const createSilentStream = () => new AudioContext().createMediaStreamDestination().stream;
    navigator.mediaDevices.getUserMedia = async () => createSilentStream();
    window.lastRecorder.stream.getAudioTracks()[0].enabled = false;
  });
  await expect(page.getByText('We can’t hear anything')).toBeVisible();
  await capture('recording/live-silent');

  await page.reload();
  await expect(page.getByText('We recovered this recording')).toBeVisible();
  await capture('recording/review-recovered');
});

test('low quota and quota stop', async ({ backend, phone, page, capture }) => {
  await phone.signIn((await createRecordingFamily(backend, 'keepsake', 12)).owner, PROMPT_PATH);
  await startRecording(page, 3);
  await capture('recording/live-low-quota');
  await expect(page.getByText('minutes ran out')).toBeVisible();
  await capture('recording/review-quota-stop');
});

test('video', async ({ backend, phone, page, capture }) => {
  await phone.signIn((await createRecordingFamily(backend, 'legacy')).owner, PROMPT_PATH);
  await page.getByRole('radio', { name: 'Video' }).click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await capture('recording/record-video', { isMainScreen: true });

  await startRecording(page, 2);
  await capture('recording/live-video', { isMainScreen: true });
  await pressButton(page, 'Pause');
  await expect(page.getByText(/^Paused ·/)).toBeVisible();
  await capture('recording/live-video-paused');
  await pressButton(page, 'Stop');
  await expect(page.getByRole('button', { name: 'Keep' })).toBeVisible();
  await capture('recording/review-video');
});

test('uploads', async ({ backend, phone, page, capture }) => {
  const { owner } = await createRecordingFamily(backend, 'keepsake', 4);
  await phone.signIn(owner, '/uploads');
  await expect(page.getByText('Everything is saved')).toBeVisible();
  await capture('uploads/empty');

  await page.route('**/media/*', (route) =>
    route.request().method() === 'PATCH' ? undefined : route.continue(),
  );
  await page.goto('/record');
  await importFile(page, getFixturePath('audio/lisbon-1962.wav'));
  await page.getByLabel('Title (optional)').fill('The cassette from the attic');
  await capture('recording/review-import-over-quota');
  await pressButton(page, 'Keep');
  await page.waitForURL('**/book/**');
  await page.goto('/record');
  await recordStory(page, 1);
  await page.getByLabel('Title (optional)').fill('One trunk and a sewing machine');
  await pressButton(page, 'Keep');
  await page.waitForURL('**/book/**');

  await page.goto('/uploads');
  await expect(page.getByText('Waiting for minutes')).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture('uploads/waiting', { isMainScreen: true });
  await pressButton(page, 'Play The cassette from the attic');
  await capture('uploads/playback');
  await pressButton(page, 'Close');

  await page.route('**/media/*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('trying again')).toBeVisible();
  await capture('uploads/failed');
  await phone.setOffline(true);
  await capture('uploads/offline');
});
