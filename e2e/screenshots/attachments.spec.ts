import { randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@oftentold/contracts';
import { uploadAttachment } from '../../apps/server/test/attachment-fixtures';
import {
  createFamilyWithStory,
  createPhotoFile,
  openAttachmentPicker,
  PDF_BYTES,
  pickFile,
} from '../support/attachments';
import { expect, test } from '../support/fixtures';

test('the attachment picker', async ({ page, phone, backend, capture }) => {
  const { owner, storyId } = await createFamilyWithStory(backend);
  const photoFile = await createPhotoFile();
  await phone.signIn(owner, `/story/${storyId}`);
  await openAttachmentPicker(page);
  await expect(page.getByRole('button', { name: 'Scan a document' })).toBeVisible();
  await capture('attachments/sources', { isMainScreen: true });

  await page.evaluate(() => localStorage.setItem('photoLibraryPermission', 'denied'));
  await page.getByRole('button', { name: 'Photo library' }).click();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await capture('attachments/permission-denied');

  const buffer = Buffer.alloc(MAX_ATTACHMENT_BYTES + 1);
  await pickFile(page, 'Choose a file', { ...photoFile, name: 'album-scan.jpg', buffer });
  await expect(page.getByText(/is too large/)).toBeVisible();
  await capture('attachments/too-large');

  await page.getByRole('button', { name: 'Camera', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeVisible();
  await capture('attachments/camera');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await pickFile(page, 'Choose a file', photoFile);
  await page.getByLabel('Caption').fill('The street we climbed');
  await capture('attachments/caption', { isMainScreen: true });

  // The chunk never gets an answer, so the upload stays in progress.
  await page.route('**/media/*', (route) =>
    route.request().method() === 'PATCH' ? undefined : route.fallback(),
  );
  await page.getByRole('button', { name: 'Add to story' }).click();
  const queuedTile = page.getByRole('button', { name: /Uploading ·/ });
  await expect(queuedTile).toBeVisible();
  await capture('attachments/uploading', { subject: queuedTile });
});

test('the attachment viewer', async ({ page, phone, demoFamily, capture }) => {
  await phone.signIn(demoFamily.owner, `/story/${demoFamily.storyIds.trunk}`);
  const tile = page.getByRole('button', { name: 'Photo, The street we climbed' });
  await expect(tile).toBeVisible();
  await capture('attachments/tiles', { isMainScreen: true, subject: tile });

  await tile.click();
  await expect(page.getByRole('img', { name: 'The street we climbed' })).toBeVisible();
  await capture('attachments/viewer', { isMainScreen: true });

  await page.getByRole('img', { name: 'The street we climbed' }).dblclick({ delay: 40 });
  await capture('attachments/viewer-zoomed');

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('button', { name: 'Edit caption' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  await capture('attachments/edit');
});

test('a PDF and an unreadable file', async ({ page, phone, backend, capture }) => {
  const { storyId, ...family } = await createFamilyWithStory(backend);
  await uploadAttachment(backend, family, { storyId, bytes: Buffer.from('damaged') });
  await uploadAttachment(backend, family, {
    storyId,
    bytes: PDF_BYTES,
    kind: 'letter',
    caption: 'The lease of the first room',
  });
  await phone.signIn(family.owner, `/story/${storyId}`);
  const pdfTile = page.getByRole('button', {
    name: 'Letter, The lease of the first room',
    exact: true,
  });
  await expect(pdfTile).toBeVisible();
  await capture('attachments/tiles-pdf-and-failed', { subject: pdfTile });

  await pdfTile.click();
  await expect(page.getByRole('button', { name: 'Open PDF' })).toBeEnabled();
  await capture('attachments/viewer-pdf');

  await page.getByRole('button', { name: 'Next' }).click();
  await expect(page.getByText(/may be damaged/)).toBeVisible();
  await capture('attachments/viewer-failed');
});

test('the viewer while loading, after an error and for a deleted attachment', async ({
  page,
  phone,
  backend,
  capture,
}) => {
  const { owner, storyId } = await createFamilyWithStory(backend);
  const attachmentsPattern = '**/stories/*/attachments';
  await page.route(attachmentsPattern, () => {});
  await phone.signIn(owner, `/attachment/${randomUUID()}?storyId=${storyId}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await capture('attachments/viewer-loading');

  await page.route(attachmentsPattern, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('attachments/viewer-error');

  await page.unroute(attachmentsPattern);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No longer here')).toBeVisible();
  await capture('attachments/viewer-deleted');
});
