import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { listPdfTitles, listPdfUrls } from '../apps/server/test/export-fixtures';
import { expect, test } from './support/fixtures';

const EXPORT_TIMEOUT_MS = 60_000;

async function printBookWithQrCodes(page: Page) {
  await page.getByRole('switch', { name: 'Add QR codes' }).click();
  await page.getByRole('button', { name: 'Make the PDF' }).click();

  const downloadEvent = page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Save or share' }).click({ timeout: EXPORT_TIMEOUT_MS });
  return readFile(await (await downloadEvent).path());
}

test.beforeEach(({ phone, demoFamily }) =>
  phone.signIn(demoFamily.reader, `/print/${demoFamily.personIds.ada}`),
);

// The demo family is shared, and the screen shows its last book instead of the options.
test.afterEach(({ backend }) => backend.dependencies.database.deleteFrom('exports').execute());

test('a free reader prints a book', async ({ page }) => {
  const pdf = await printBookWithQrCodes(page);

  expect(listPdfTitles(pdf)).toContain('The 1960s');
});

test('a printed QR code plays its story without a session', async ({ page, browser }) => {
  const [qrUrl] = listPdfUrls(await printBookWithQrCodes(page));

  const listenerPage = await browser.newPage();
  await listenerPage.goto(qrUrl!);
  await listenerPage.getByRole('heading').click();
  const audio = listenerPage.locator('audio');
  await audio.evaluate((element: HTMLAudioElement) => element.play());

  await expect
    .poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime))
    .toBeGreaterThan(0);
  await listenerPage.close();
});

test('a revoked QR code no longer plays', async ({ page }) => {
  const [qrUrl] = listPdfUrls(await printBookWithQrCodes(page));

  await page.getByRole('button', { name: /Switch off printed codes/ }).click();
  await page.getByRole('button', { name: 'Switch off', exact: true }).click();
  await expect(page.getByText('The printed codes no longer play.')).toBeVisible();
  await page.goto(qrUrl!);

  await expect(page.getByRole('heading')).toHaveText('This code no longer plays');
});
