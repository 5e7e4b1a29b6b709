import path from 'node:path';
import {
  CYCLIC_GEDCOM,
  FAMILY_GEDCOM,
  TRUNCATED_GEDCOM,
} from '../../apps/server/test/gedcom-fixtures';
import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { REPOSITORY_DIRECTORY } from '../../scripts/expo-cli';
import { chooseGedcomFile, saveAndUnzipArchive } from '../support/archive';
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
    await saveScreenshot('shelf');
    await archivePage.goto(`${indexUrl}#story-${demoFamily.storyIds.trunk}`);
    await archivePage.locator(':target [data-start-ms]').nth(1).click();
    await expect(archivePage.locator('.spoken')).toBeVisible();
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

test('import a tree', async ({ page, phone, backend, capture }) => {
  const importButton = page.getByRole('button', { name: 'Add 3 people' });
  await phone.signIn((await createFamily(backend)).owner, '/import-tree');
  await expect(page.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  await capture('import-tree/introduction', { isMainScreen: true });

  await phone.setOffline(true);
  await capture('import-tree/offline');
  await phone.setOffline(false);

  await page.route('**/preview', () => {}, { times: 1 });
  await chooseGedcomFile(page, FAMILY_GEDCOM);
  await expect(page.getByText('Reading costa.ged…')).toBeVisible();
  await capture('import-tree/reading');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await chooseGedcomFile(page, TRUNCATED_GEDCOM);
  await expect(page.getByText('The end of the file is missing.')).toBeVisible();
  await capture('import-tree/refused');

  await chooseGedcomFile(page, FAMILY_GEDCOM, 'Costa family tree 2026.ged');
  await expect(importButton).toBeVisible();
  await capture('import-tree/preview', { isMainScreen: true });

  await page.route('**/gedcom-imports', (route) => route.abort(), { times: 1 });
  await importButton.click();
  await expect(page.getByText('The import didn’t finish')).toBeVisible();
  await capture('import-tree/import-failed', { isMainScreen: true });

  await importButton.click();
  await expect(page.getByRole('heading', { name: '3 people added' })).toBeVisible();
  await capture('import-tree/imported');

  await page.reload();
  await chooseGedcomFile(page, CYCLIC_GEDCOM);
  await expect(page.getByText('There is nothing to add.')).toBeVisible();
  await capture('import-tree/nothing-new');
});
