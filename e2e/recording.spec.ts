import { routes } from '@oftentold/contracts';
import type { Page } from '@playwright/test';
import { addMember, type TestFamily } from '../apps/server/test/account-fixtures';
import { uploadRecording } from '../apps/server/test/upload-fixtures';
import { getFixturePath, readFixture } from '../apps/server/test/media-fixtures';
import { expect, test } from './support/fixtures';
import {
  createRecordingFamily,
  importFile,
  recordStory,
  startRecording,
  waitForRecordedTime,
} from './support/recording';

// These tests record in real time, for up to two minutes each.
test.describe.configure({ mode: 'parallel' });

async function waitForReadyStory({ owner, familyId, adaId }: TestFamily & { adaId: string }) {
  const getStories = async () =>
    (await owner.callRoute(routes.getBook, { params: { familyId, personId: adaId } })).stories;
  await expect.poll(getStories, { timeout: 90_000 }).toMatchObject([{ status: 'ready' }]);
  return (await getStories())[0];
}

async function saveRecording(page: Page) {
  await page.getByRole('button', { name: 'Keep' }).click();
  await page.waitForURL('**/book/**');
}

test('acceptance 03: a voice story is filed under 1960 and Lisbon, and uses 2 minutes', async ({
  backend,
  phone,
  page,
}) => {
  test.slow();
  const family = await createRecordingFamily(backend, 'keepsake');
  await phone.signIn(family.owner, '/record');
  await expect(page.getByText('300 min left this month')).toBeVisible();

  // The margin keeps the tap on Stop inside the second minute.
  await recordStory(page, 115);
  await saveRecording(page);

  expect(await waitForReadyStory(family)).toMatchObject({ chapterDecade: 1960 });
  await expect(page.getByText(/^Lisbon · 2\smin/)).toBeVisible();
  await page.getByRole('tab', { name: 'Atlas' }).click();
  await expect(page.getByRole('button', { name: /^Lisbon, .*1962/ })).toBeVisible();
  await page.goto('/record');
  await expect(page.getByText('298 min left this month')).toBeVisible();
});

test('acceptance 04: video is locked on Keepsake, with an upgrade prompt', async ({
  backend,
  phone,
  page,
}) => {
  await phone.signIn((await createRecordingFamily(backend, 'keepsake')).owner, '/record');

  await page.getByRole('radio', { name: 'Video, locked' }).click();

  await expect(page.getByText('Video comes with Legacy')).toBeVisible();
  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByRole('radio', { name: 'Voice' })).toBeChecked();
});

test('acceptance 05: recording stops at the last 60 seconds and the clip is kept', async ({
  backend,
  phone,
  page,
}) => {
  const family = await createRecordingFamily(backend, 'legacy', 60);
  await phone.signIn(family.owner, '/record');

  await startRecording(page, 50);
  await expect(page.getByText('this month’s minutes ran out')).toBeVisible();
  await saveRecording(page);

  expect(await waitForReadyStory(family)).toMatchObject({ durationSec: 60 });
  await page.goto('/record');
  await expect(page.getByText('0 min left this month')).toBeVisible();
});

test('acceptance 06: a free reader plays a story and gets the Plan screen on Record', async ({
  backend,
  phone,
  page,
}) => {
  const family = await createRecordingFamily(backend, 'keepsake');
  const files = [readFixture('audio/lisbon-1962.wav')];
  await uploadRecording(backend, family, {
    tellerPersonId: family.adaId,
    title: 'The night train',
    contentType: 'audio/wav',
    files,
  });
  await waitForReadyStory(family);
  await phone.signIn(await addMember(backend, family), `/book/${family.adaId}`);

  await page.getByText('The night train').click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText(/^0:0[2-6]$/).first()).toBeVisible();

  await page.goto('/');
  await page.getByRole('tab', { name: 'Record' }).click();
  await expect(page.getByText('Family Keepsake', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start recording' })).toBeHidden();
});

test('acceptance 09: an offline story shows as uploading and becomes ready once online', async ({
  backend,
  phone,
  page,
}) => {
  const family = await createRecordingFamily(backend, 'keepsake');
  await phone.signIn(family.owner, '/record');
  await expect(page.getByText('300 min left this month')).toBeVisible();
  await phone.setOffline(true);

  await recordStory(page);
  await saveRecording(page);
  await expect(page.getByText('Uploading when you’re back online')).toBeVisible();
  await page.reload();
  await expect(page.getByText('Uploading when you’re back online')).toBeVisible();
  await phone.setOffline(false);

  await waitForReadyStory(family);
  await expect(page.getByText(/^Lisbon · /)).toBeVisible();
});

test('recovers a recording after the app is killed', async ({ backend, phone, page }) => {
  const family = await createRecordingFamily(backend, 'keepsake');
  await phone.signIn(family.owner, '/record');
  await startRecording(page, 7);

  await page.reload();
  await expect(page.getByText('We recovered this recording')).toBeVisible();
  await saveRecording(page);

  expect((await waitForReadyStory(family)).durationSec).toBeGreaterThanOrEqual(2);
});

test('joins a paused video into one story', async ({ backend, phone, page }) => {
  const family = await createRecordingFamily(backend, 'legacy');
  await phone.signIn(family.owner, '/record');
  await page.getByRole('radio', { name: 'Video' }).click();
  await startRecording(page, 2);

  await page.getByRole('button', { name: 'Pause' }).click();
  await page.getByRole('button', { name: 'Resume' }).click();
  await waitForRecordedTime(page, 4);
  await page.getByRole('button', { name: 'Stop' }).click();
  await saveRecording(page);

  const story = await waitForReadyStory(family);
  expect(story.mediaType).toBe('video');
  expect(story.durationSec).toBeGreaterThanOrEqual(3);
});

test('imports a file through Review and the pipeline', async ({ backend, phone, page }) => {
  const family = await createRecordingFamily(backend, 'keepsake');
  await phone.signIn(family.owner, '/record');

  await importFile(page, getFixturePath('audio/tone.mp3'));
  await expect(page.getByText(/Keeping it uses 2\ssec/)).toBeVisible();
  await saveRecording(page);

  expect(await waitForReadyStory(family)).toMatchObject({ durationSec: 2 });
});
