import { readFile } from 'node:fs/promises';
import { listPdfTitles, listPdfUrls } from '../apps/server/test/export-fixtures';
import { expect, test } from './support/fixtures';

const EXPORT_TIMEOUT_MS = 60_000;

test('a free reader prints a book whose QR code plays until it is switched off', async ({
  page,
  phone,
  browser,
  demoFamily,
}) => {
  await phone.signIn(demoFamily.reader, `/print/${demoFamily.personIds.ada}`);
  await page.getByRole('switch', { name: 'Add QR codes' }).click();
  await page.getByRole('button', { name: 'Make the PDF' }).click();

  const downloadEvent = page.waitForEvent('download', { timeout: EXPORT_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Save or share' }).click({ timeout: EXPORT_TIMEOUT_MS });
  const pdf = await readFile(await (await downloadEvent).path());
  expect(listPdfTitles(pdf)).toContain('The 1960s');

  const listenerPage = await browser.newPage();
  await listenerPage.goto(listPdfUrls(pdf)[0]!);
  await listenerPage.getByRole('heading').click();
  const audio = listenerPage.locator('audio');
  await audio.evaluate((element: HTMLAudioElement) => element.play());
  await expect
    .poll(() => audio.evaluate((element: HTMLAudioElement) => element.currentTime))
    .toBeGreaterThan(0);

  await page.getByRole('button', { name: /Switch off printed codes/ }).click();
  await page.getByRole('button', { name: 'Switch off', exact: true }).click();
  await expect(page.getByText('The printed codes no longer play.')).toBeVisible();
  await listenerPage.reload();
  await expect(listenerPage.getByRole('heading')).toHaveText('This code no longer plays');
  await listenerPage.close();
});
