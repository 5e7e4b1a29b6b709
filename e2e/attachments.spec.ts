import type { Locator } from '@playwright/test';
import {
  createFamilyWithStory,
  createPhotoFile,
  openAttachmentPicker,
  PDF_BYTES,
  pickFile,
} from './support/attachments';
import { expect, test } from './support/fixtures';

function getImageWidth(container: Locator): Promise<number> {
  return container
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => image.naturalWidth);
}

test('acceptance 12: a photo with a caption shows on Story detail after a restart', async ({
  page,
  phone,
  backend,
}) => {
  const { owner, storyId } = await createFamilyWithStory(backend);
  const tile = page.getByRole('button', { name: 'Photo, The street we climbed', exact: true });
  await phone.signIn(owner, `/story/${storyId}`);
  await openAttachmentPicker(page);
  await pickFile(page, 'Photo library', await createPhotoFile());
  await page.getByLabel('Caption').fill('The street we climbed');
  await page.getByRole('button', { name: 'Add to story' }).click();
  await expect(tile).toBeVisible();

  await page.reload();

  await expect.poll(() => getImageWidth(tile)).toBe(600);
});

test('a PDF that is added offline uploads when the network returns', async ({
  page,
  phone,
  backend,
}) => {
  const { owner, storyId } = await createFamilyWithStory(backend);
  await phone.signIn(owner, `/story/${storyId}`);
  await openAttachmentPicker(page);
  await phone.setOffline(true);
  const file = { name: 'letter.pdf', mimeType: 'application/pdf', buffer: PDF_BYTES };
  await pickFile(page, 'Choose a file', file);
  await page.getByRole('button', { name: 'Add to story' }).click();
  await expect(page.getByRole('button', { name: /Letter, Uploading when/ })).toBeVisible();

  await phone.setOffline(false);

  await page.getByRole('button', { name: 'Letter', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Open PDF' })).toBeEnabled();
});
