import { readFile } from 'node:fs/promises';
import { routes } from '@oftentold/contracts';
import type { Browser, Locator } from '@playwright/test';
import { FAMILY_GEDCOM, TRUNCATED_GEDCOM } from '../apps/server/test/gedcom-fixtures';
import { addPerson, createFamily } from '../apps/server/test/account-fixtures';
import { readFixture } from '../apps/server/test/media-fixtures';
import { addStory } from '../apps/server/test/story-fixtures';
import { uploadRecording } from '../apps/server/test/upload-fixtures';
import { chooseGedcomFile, saveAndUnzipArchive } from './support/archive';
import { expect, test } from './support/fixtures';

const MARKUP = `<img src=x onerror="document.title='injected'"></script> & "100%" #1?`;

/** Opens the page in a browser without network, and records each request that fails or is remote. */
async function openOffline(browser: Browser, url: string) {
  const page = await browser.newPage({ offline: true });
  const unexpectedUrls: string[] = [];
  page.on('request', (request) => {
    if (!/^(file|data):/.test(request.url())) unexpectedUrls.push(request.url());
  });
  page.on('requestfailed', (request) => {
    // A player aborts its request when it has buffered enough.
    if (request.failure()?.errorText !== 'net::ERR_ABORTED') unexpectedUrls.push(request.url());
  });
  await page.goto(url);
  return { page, unexpectedUrls };
}

async function expectToPlay(player: Locator) {
  await player.press('Space');
  await expect
    .poll(() => player.evaluate((element: HTMLMediaElement) => element.currentTime))
    .toBeGreaterThan(0);
}

test('the unzipped archive plays every story from file:// without network', async ({
  page,
  phone,
  browser,
  demoFamily,
}) => {
  await phone.signIn(demoFamily.reader, '/export');
  const archive = await openOffline(browser, await saveAndUnzipArchive(page));
  const players = archive.page.getByRole('article').locator('audio');

  await archive.page.getByRole('link', { name: /^Ada Costa, \d+ stories/ }).click();

  await expect(archive.page.getByRole('heading', { name: 'Ada Costa' })).toBeInViewport();
  await expect(players).toHaveCount(Object.keys(demoFamily.storyIds).length);
  for (const player of await players.all()) await expectToPlay(player);
  expect(archive.unexpectedUrls).toEqual([]);
  await archive.page.close();
});

test('the archive plays a video from the sentence that was clicked', async ({
  page,
  phone,
  browser,
  backend,
  fakeTranscriber,
}) => {
  fakeTranscriber.text = 'We waved.';
  const family = await createFamily(backend, { plan: 'legacy' });
  const storyId = await uploadRecording(backend, family, {
    tellerPersonId: await addPerson(backend, family),
    files: [readFixture('video/h264.mp4')],
    contentType: 'video/mp4',
  });
  const params = { familyId: family.familyId, storyId };
  await expect
    .poll(async () => (await family.owner.callRoute(routes.getStory, { params })).status)
    .toBe('ready');
  await phone.signIn(family.owner, '/export');
  const archive = await openOffline(browser, await saveAndUnzipArchive(page));

  await archive.page.getByText('We waved.').click();

  const video = archive.page.locator('video');
  await expect(video).toHaveJSProperty('ended', true);
  expect(await video.evaluate((element: HTMLVideoElement) => element.videoWidth)).toBeGreaterThan(
    0,
  );
  await archive.page.close();
});

test('the archive shows markup in names, titles and sentences as text', async ({
  page,
  phone,
  browser,
  backend,
}) => {
  const family = await createFamily(backend, { name: MARKUP });
  await addStory(backend, family, {
    tellerPersonId: await addPerson(backend, family, { displayName: MARKUP }),
    title: MARKUP,
    promptText: MARKUP,
    sentenceTexts: [MARKUP],
    audio: readFixture('audio/tone.m4a'),
  });
  await phone.signIn(family.owner, '/export');

  const archive = await openOffline(browser, await saveAndUnzipArchive(page));

  await expect(archive.page).toHaveTitle(MARKUP);
  await expect(archive.page.getByRole('heading', { name: MARKUP, exact: true })).toHaveCount(3);
  await expect(archive.page.getByRole('article').getByText(MARKUP)).toHaveCount(3);
  await expect(archive.page.locator('img')).toHaveCount(0);
  await expectToPlay(archive.page.locator('audio'));
  await archive.page.close();
});

test("the archive's GEDCOM file imports into another family", async ({
  page,
  phone,
  backend,
  openSecondPhone,
}) => {
  await phone.signIn((await createFamily(backend)).owner, '/import-tree');
  await chooseGedcomFile(page, FAMILY_GEDCOM);
  await page.getByRole('button', { name: 'Add 3 people' }).click();
  await expect(page.getByRole('heading', { name: '3 people added' })).toBeVisible();
  await page.goto('/export');
  const indexUrl = await saveAndUnzipArchive(page);
  const secondPhone = await openSecondPhone();
  await secondPhone.signIn((await createFamily(backend)).owner, '/import-tree');

  await chooseGedcomFile(secondPhone.page, await readFile(new URL('family.ged', indexUrl), 'utf8'));
  await secondPhone.page.getByRole('button', { name: 'Add 3 people' }).click();
  await secondPhone.page.getByRole('button', { name: 'Open the tree' }).click();

  await expect(secondPhone.page.getByRole('button', { name: /^Åse Søndergård/ })).toBeVisible();
});

test('a truncated GEDCOM file is refused with its cause', async ({ page, phone, backend }) => {
  await phone.signIn((await createFamily(backend)).owner, '/import-tree');

  await chooseGedcomFile(page, TRUNCATED_GEDCOM);

  await expect(page.getByText('The end of the file is missing.')).toBeVisible();
});
