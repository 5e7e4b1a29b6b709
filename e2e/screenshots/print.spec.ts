import { addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { addStory, LISBON } from '../../apps/server/test/story-fixtures';
import { expect, test } from '../support/fixtures';

const EXPORT_TIMEOUT_MS = 60_000;

test('print', async ({ page, phone, backend, demoFamily, capture }) => {
  const { database } = backend.dependencies;
  const updateExport = database.updateTable('exports').where('familyId', '=', demoFamily.familyId);
  await phone.signIn(demoFamily.owner, `/print/${demoFamily.personIds.ada}`);
  await expect(page.getByRole('button', { name: 'Make the PDF' })).toBeVisible();
  await capture('print/options', { isMainScreen: true });

  await backend.stopWorker();
  await page.getByRole('switch', { name: 'Add QR codes' }).click();
  await page.getByRole('button', { name: 'Make the PDF' }).click();
  await expect(page.getByText('Waiting to start…')).toBeVisible();
  await updateExport.set({ progressPercent: 60 }).execute();
  await expect(page.getByText('Setting the pages…')).toBeVisible();
  await capture('print/processing');

  await updateExport.set({ status: 'failed' }).execute();
  await expect(page.getByText('The book couldn’t be made')).toBeVisible();
  await capture('print/failed');

  await backend.startWorker();
  await page.getByRole('button', { name: 'Try again' }).click();
  const revokeButton = page.getByRole('button', { name: /Switch off printed codes/ });
  await expect(revokeButton).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await capture('print/ready', { isMainScreen: true });

  await page.route('**/files/*', () => {});
  await page.getByRole('button', { name: 'Save or share' }).click();
  await expect(page.getByText(/^Downloading/)).toBeVisible();
  await capture('print/downloading');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.unroute('**/files/*');
  await revokeButton.click();
  await capture('print/revoke');

  const link = await database
    .selectFrom('qrLinks')
    .select('token')
    .where('storyId', '=', demoFamily.storyIds.trunk)
    .executeTakeFirstOrThrow();
  await page.goto(`${backend.baseUrl}/listen/${link.token}`);
  await capture('print/qr-page');

  await database.deleteFrom('exports').execute();
  await database.deleteFrom('qrLinks').execute();
  await page.reload();
  await capture('print/qr-page-unavailable');
});

test('print with rough drafts', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend);
  const tellerPersonId = await addPerson(backend, family, { displayName: 'Maria da Conceição' });
  await phone.signIn(family.owner, `/print/${tellerPersonId}`);
  await expect(page.getByText('Nothing to print yet')).toBeVisible();
  await capture('print/empty');

  const titles = ['The night ferry', 'A room above the cooper', 'Our first winter', 'The oven'];
  for (const [index, title] of titles.entries()) {
    const fields = { title, yearStart: 1958 + index, places: [LISBON], isRoughDraft: true };
    await addStory(backend, family, { tellerPersonId, ...fields });
  }
  await addStory(backend, family, { tellerPersonId, status: 'processing' });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Show all 4' })).toBeVisible();
  await capture('print/rough-drafts', { isMainScreen: true });

  await phone.setOffline(true);
  await capture('print/offline');
});

test('print without a response', async ({ page, phone, demoFamily, capture }) => {
  await page.route('**/print-summary', () => {});
  await phone.signIn(demoFamily.owner, `/print/${demoFamily.personIds.ada}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await capture('print/loading');

  await page.route('**/print-summary', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('print/error');
});
