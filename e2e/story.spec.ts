import { routes } from '@oftentold/contracts';
import { addPerson, createFamily } from '../apps/server/test/account-fixtures';
import { readFixture } from '../apps/server/test/media-fixtures';
import { uploadRecording } from '../apps/server/test/upload-fixtures';
import type { Backend } from './support/backend';
import {
  createBookFixture,
  pressButton,
  TRUNK_SENTENCES,
  TRUNK_TITLE,
} from './support/book-fixtures';
import { expect, test } from './support/fixtures';

async function createRecordingFamily(backend: Backend) {
  const family = await createFamily(backend, { plan: 'keepsake' });

  /** Uploads a recording by a new person and waits until the pipeline has filed it. */
  async function recordStory(displayName: string): Promise<string> {
    const storyId = await uploadRecording(backend, family, {
      tellerPersonId: await addPerson(backend, family, { displayName, birthYear: 1940 }),
      files: [readFixture('audio/lisbon-1962.wav')],
      contentType: 'audio/wav',
      durationSec: 7,
    });
    const params = { familyId: family.familyId, storyId };
    await expect
      .poll(async () => (await family.owner.callRoute(routes.getStory, { params })).status)
      .toBe('ready');
    return storyId;
  }

  return { owner: family.owner, recordStory };
}

test('acceptance 07: two stories of Lisbon in 1962 show each other in Same moment', async ({
  page,
  phone,
  backend,
  fakeTranscriber,
}) => {
  const { owner, recordStory } = await createRecordingFamily(backend);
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
  const { owner, recordStory } = await createRecordingFamily(backend);
  fakeTranscriber.text = 'We moved to Lisbon in 1962.';
  await phone.signIn(owner, `/story/${await recordStory('Ada')}`);
  await pressButton(page, 'Date: 1962');
  await page.getByLabel('Year', { exact: true }).fill('1965');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();

  await pressButton(page, 'More');
  await pressButton(page, 'File it again');
  await expect(page.getByText(/Writing it down/)).toBeVisible();
  await expect(page.getByText(/Writing it down/)).toBeHidden();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Date: 1965' })).toBeVisible();
});

test('plays from a tapped sentence through a signed URL', async ({ page, phone, backend }) => {
  const { family, storyId } = await createBookFixture(backend);
  await phone.signIn(family.owner, `/story/${storyId}`);

  await page.getByText(TRUNK_SENTENCES[2]!).click();

  await expect(page.getByRole('slider', { name: 'Position' })).toHaveAttribute(
    'aria-valuetext',
    /0:1[1-4] of 0:15/,
  );
});

test('reads and plays a downloaded book after a restart with no network', async ({
  page,
  phone,
  backend,
}) => {
  const { family, adaId } = await createBookFixture(backend);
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
    /0:0[1-9] of 0:15/,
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
