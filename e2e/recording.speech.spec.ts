import { chromium } from '@playwright/test';
import { findInstalledTranscriber } from '../apps/server/src/pipeline/transcription/configured-transcriber';
import { getFixturePath } from '../apps/server/test/media-fixtures';
import { createLaunchOptions } from './support/chromium';
import { test as baseTest, expect } from './support/fixtures';
import { createRecordingFamily, recordStory } from './support/recording';

/** Each clip is about seven seconds long. */
const RECORDING_DURATION_SEC = 9;
const PROCESSING_TIMEOUT_MS = 150_000;

const test = baseTest.extend<{ clipName: string }>({
  clipName: ['', { option: true }],

  transcriber: [
    async ({}, provide) => {
      const transcriber = await findInstalledTranscriber();
      if (!transcriber) throw new Error('No speech engine is installed. See docs/speech.md.');
      await provide(transcriber);
    },
    { scope: 'worker' },
  ],

  // The microphone's file is a launch argument, so each clip needs a browser of its own.
  context: async ({ clipName, baseURL }, provide) => {
    const microphonePath = `${getFixturePath(`audio/${clipName}`)}%noloop`;
    const browser = await chromium.launch(createLaunchOptions(microphonePath));
    await provide(await browser.newContext({ baseURL }));
    await browser.close();
  },
});

const CLIPS = [
  { clipName: 'lisbon-1962.wav', placeName: 'Lisbon', year: 1962, chapterDecade: 1960 },
  { clipName: 'boston-1975.wav', placeName: 'Boston', year: 1975, chapterDecade: 1970 },
];

for (const { clipName, placeName, year, chapterDecade } of CLIPS) {
  test.describe(clipName, () => {
    test.use({ clipName });

    test(`reaches the ${chapterDecade} chapter with ${placeName}`, async ({
      page,
      phone,
      backend,
    }) => {
      test.slow();
      const family = await createRecordingFamily(backend, 'keepsake');
      await phone.signIn(family.owner, '/record');

      await recordStory(page, RECORDING_DURATION_SEC);
      await page.getByRole('button', { name: 'Keep' }).click();

      const storyCard = page.getByRole('button', { name: new RegExp(`${placeName} · \\d+ sec`) });
      await expect(storyCard).toBeVisible({ timeout: PROCESSING_TIMEOUT_MS });
      const stories = await backend.database
        .selectFrom('stories')
        .select(['yearStart', 'chapterDecade'])
        .where('familyId', '=', family.familyId)
        .execute();
      expect(stories).toEqual([{ yearStart: year, chapterDecade }]);
    });
  });
}
