import { routes } from '@oftentold/contracts';
import { addPerson, createFamily } from '../apps/server/test/account-fixtures';
import { createSilentWav, readFixture } from '../apps/server/test/media-fixtures';
import { uploadRecording } from '../apps/server/test/upload-fixtures';
import type { Backend } from './support/backend';
import {
  createBookFixture,
  pressButton,
  TRUNK_SENTENCES,
  TRUNK_TITLE,
} from './support/book-fixtures';
import { expect, test } from './support/fixtures';

const ONE_MINUTE_STORY = { durationSec: 60, audio: createSilentWav(60) };

async function createPipelineFixture(backend: Backend) {
  const family = await createFamily(backend, { plan: 'keepsake' });

  async function waitUntilReady(storyId: string) {
    const params = { familyId: family.familyId, storyId };
    const getStory = () => family.owner.callRoute(routes.getStory, { params });
    await expect.poll(getStory).toMatchObject({ status: 'ready' });
    return getStory();
  }

  /** Uploads a recording by a new person and waits until the pipeline has filed it. */
  async function recordStory(displayName: string): Promise<string> {
    const storyId = await uploadRecording(backend, family, {
      tellerPersonId: await addPerson(backend, family, { displayName, birthYear: 1940 }),
      files: [readFixture('audio/lisbon-1962.wav')],
      contentType: 'audio/wav',
      durationSec: 7,
    });
    await waitUntilReady(storyId);
    return storyId;
  }

  return { owner: family.owner, recordStory, waitUntilReady };
}

test('acceptance 07: two stories of Lisbon in 1962 show each other in Same moment', async ({
  page,
  phone,
  backend,
  fakeTranscriber,
}) => {
  const { owner, recordStory } = await createPipelineFixture(backend);
  fakeTranscriber.text = 'We moved to Lisbon in 1962.';
  const adaStoryId = await recordStory('Ada');
  fakeTranscriber.text = 'I was working in Lisbon in 1962.';
  await recordStory('Ben');

  await phone.signIn(owner, `/story/${adaStoryId}`);
  await expect(page.getByRole('heading', { name: 'Same moment' })).toBeVisible();
  await pressButton(page, /Ben 1962 · Lisbon “I was working/);
  await pressButton(page, /Open Ben’s story/);

  await expect(page.getByRole('button', { name: /Ada 1962 · Lisbon “We moved/ })).toBeVisible();
});

test('acceptance 10: a corrected year stays 1965 after processing runs again', async ({
  page,
  phone,
  backend,
  fakeTranscriber,
}) => {
  const { owner, recordStory, waitUntilReady } = await createPipelineFixture(backend);
  fakeTranscriber.text = 'We moved to Lisbon in 1962.';
  const storyId = await recordStory('Ada');
  await phone.signIn(owner, `/story/${storyId}`);
  await pressButton(page, 'Date: 1962');
  await page.getByLabel('Year', { exact: true }).fill('1965');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'More');
  const reprocessResponse = page.waitForResponse(
    (response) => response.url().endsWith('/reprocess') && response.request().method() === 'POST',
  );
  await pressButton(page, 'File it again');
  expect(await (await reprocessResponse).json()).toMatchObject({ status: 'processing' });

  expect(await waitUntilReady(storyId)).toMatchObject({ yearStart: 1965 });
  await expect(page.getByText(/Writing it down/)).toBeHidden();
  await expect(page.getByRole('button', { name: 'Date: 1965' })).toBeVisible();
});

test('plays from a tapped sentence through a signed URL', async ({ page, phone, backend }) => {
  const { family, storyId } = await createBookFixture(backend, ONE_MINUTE_STORY);
  await phone.signIn(family.owner, `/story/${storyId}`);

  await page.getByText(TRUNK_SENTENCES[2]!).click();

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /0:(1[1-9]|[2-5]\d) of 1:00/,
  );
});

test('reads and plays a downloaded book after a restart with no network', async ({
  page,
  phone,
  backend,
}) => {
  const { family, adaId } = await createBookFixture(backend, ONE_MINUTE_STORY);
  await phone.signIn(family.owner, `/book/${adaId}`);
  await expect(page.getByText(TRUNK_TITLE)).toBeVisible();
  await pressButton(page, 'More');
  await pressButton(page, 'Download for offline listening');
  await expect(page.getByText('Audio is on this phone')).toBeVisible();

  await phone.setOffline(true);
  await page.reload();
  await page.getByText(TRUNK_TITLE).click();
  await expect(page.getByText(TRUNK_SENTENCES[0]!)).toBeVisible();
  await pressButton(page, 'Play');

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /0:(?!00)\d\d of 1:00/,
  );
});

test('opens a 90-minute transcript at a sentence and mounts only nearby text', async ({
  page,
  phone,
  backend,
}) => {
  const sentenceTexts = Array.from(
    { length: 1_080 },
    (_value, index) => `This is sentence number ${index} of a very long afternoon.`,
  );
  const { family, addAdaStory } = await createBookFixture(backend);
  const storyId = await addAdaStory({ sentenceTexts, durationSec: 5_400 });

  await phone.signIn(family.owner, `/story/${storyId}?sentenceIndex=900`);

  await expect(page.getByText(sentenceTexts[900]!)).toBeInViewport();
  expect(await page.getByText(/This is sentence number/).count()).toBeLessThan(150);
});
