import path from 'node:path';
import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { REPOSITORY_DIRECTORY } from '../../scripts/expo-cli';
import { saveAndUnzipArchive } from '../support/archive';
import { expect, test } from '../support/fixtures';
import { DEVICES } from '../support/phone';

const PAGE_VARIANTS = [
  { name: 'light', colorScheme: 'light', viewport: { width: 1280, height: 900 } },
  { name: 'dark', colorScheme: 'dark', viewport: { width: 1280, height: 900 } },
  { name: 'phone', colorScheme: 'light', viewport: DEVICES.standard.viewport },
] as const;

test('download everything', async ({ page, phone, browser, demoFamily, capture }) => {
  await phone.signIn(demoFamily.owner, '/export');
  await expect(page.getByRole('button', { name: 'Prepare the download' })).toBeVisible();
  await capture('archive/introduction', { isMainScreen: true });

  const indexUrl = await saveAndUnzipArchive(page);
  await capture('archive/ready', { isMainScreen: true });

  for (const { name, ...options } of PAGE_VARIANTS) {
    const archivePage = await browser.newPage({ ...options, deviceScaleFactor: 1 });
    const saveScreenshot = (subject: string) =>
      archivePage.screenshot({
        path: path.join(REPOSITORY_DIRECTORY, `screenshots/archive/page-${subject}-${name}.png`),
      });
    await archivePage.goto(indexUrl);
    await saveScreenshot('book-list');
    await archivePage.goto(`${indexUrl}#story-${demoFamily.storyIds.trunk}`);
    await archivePage.locator(':target [data-start-ms]').nth(1).click();
    await expect(archivePage.locator('.current')).toBeVisible();
    await saveScreenshot('story');
    await archivePage.close();
  }
});

test('download everything in its other states', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend);
  const { database } = backend;
  await phone.signIn(family.owner, '/export');
  await expect(page.getByRole('heading', { name: 'Nothing to download yet' })).toBeVisible();
  await capture('archive/empty');

  await addPerson(backend, family);
  await backend.stopWorker();
  await page.reload();
  await page.getByRole('button', { name: 'Prepare the download' }).click();
  await expect(page.getByText('Waiting to start…')).toBeVisible();
  const updateExport = database.updateTable('exports').where('familyId', '=', family.familyId);
  await updateExport.set({ progressPercent: 40 }).execute();
  await expect(page.getByText('40%')).toBeVisible();
  await capture('archive/processing');

  await updateExport.set({ status: 'failed' }).execute();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('archive/failed');

  await phone.setOffline(true);
  await capture('archive/offline');
});

test('download everything without a response', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend);
  await addPerson(backend, family);
  await page.route('**/exports', () => {});
  await phone.signIn(family.owner, '/export');
  await expect(page.getByRole('heading', { name: 'Download everything' })).toBeVisible();
  await capture('archive/loading');

  await page.route('**/exports', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('archive/error');
});
