import type { Page } from '@playwright/test';
import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { readFixture } from '../../apps/server/test/media-fixtures';
import { addStory, LISBON } from '../../apps/server/test/story-fixtures';
import { renderDemoPicture } from '../../dev/server/demo/seed-demo-family';
import type { Backend } from './backend';

export const PDF_BYTES = Buffer.from('%PDF-1.4\n%%EOF\n');

export async function createPhotoFile() {
  const buffer = await renderDemoPicture('hillside.svg');
  return { name: 'hillside.jpg', mimeType: 'image/jpeg', buffer };
}

export async function createFamilyWithStory(backend: Backend) {
  const family = await createFamily(backend);
  const storyId = await addStory(backend, family, {
    tellerPersonId: await addPerson(backend, family, { birthYear: 1940 }),
    title: 'The summer trunk',
    yearStart: 1962,
    places: [LISBON],
    sentenceTexts: ['We came down to Lisbon in the summer.'],
    audio: readFixture('audio/tone.m4a'),
  });
  return { ...family, storyId };
}

export async function openAttachmentPicker(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Add a photo, letter or keepsake' }).first().click();
}

export async function pickFile(
  page: Page,
  sourceName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceName }).click();
  await (await fileChooser).setFiles(file);
}
