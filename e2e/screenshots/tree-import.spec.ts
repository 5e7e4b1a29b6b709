import { createFamily } from '../../apps/server/test/account-fixtures';
import {
  CYCLIC_GEDCOM,
  FAMILY_GEDCOM,
  TRUNCATED_GEDCOM,
} from '../../apps/server/test/gedcom-fixtures';
import { chooseGedcomFile } from '../support/archive';
import { expect, test } from '../support/fixtures';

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
