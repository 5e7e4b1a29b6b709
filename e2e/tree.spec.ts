import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { createFamily } from '../apps/server/test/account-fixtures';
import { expect, test } from './support/fixtures';
import { createEmail, signInWithCode } from './support/sign-in';
import { createCostaFamily, createLargeFamily } from './support/tree-fixtures';

function getNodes(page: Page) {
  return page.getByRole('button', { name: /(story|stories|stories yet)(, you)?$/ });
}

test('acceptance 01: a new family starts with an empty tree', async ({ page, backend }) => {
  await page.goto('/');
  await signInWithCode(page, backend, createEmail());
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByLabel('Family name').fill('Test');
  await page.getByRole('button', { name: 'Create family' }).click();

  await expect(page.getByRole('heading', { name: 'Test' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Add yourself first' })).toBeVisible();
  await expect(getNodes(page)).toHaveCount(0);
});

test('acceptance 02: an added person appears as one node', async ({ page, phone, backend }) => {
  const family = await createFamily(backend);
  await phone.signIn(family.owner);

  await page.getByRole('button', { name: 'Add person' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Ada');
  await page.getByLabel('Year of birth').fill('1940');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getNodes(page)).toHaveAccessibleName('Ada, born 1940, No stories yet');
});

test('a saved photo appears on the node', async ({ page, phone, backend }) => {
  const family = await createCostaFamily(backend);
  const buffer = await sharp({
    create: { width: 900, height: 600, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
  await phone.signIn(family.owner, `/person/${family.personIds.ada}/edit`);

  await page.getByRole('button', { name: 'Add a photo' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from photos' }).click();
  await (await fileChooser).setFiles({ name: 'ada.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: /^Ada, born/ }).locator('img')).toHaveJSProperty(
    'naturalWidth',
    512,
  );
});

test('dragging from a node pans the tree instead of opening the book', async ({
  page,
  phone,
  backend,
}) => {
  const family = await createLargeFamily(backend, 300);
  await phone.signIn(family.owner);
  const node = page.getByRole('button', { name: /, you$/ });
  await node.hover();
  const { x, y } = (await node.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x - 60, y + 80, { steps: 10 });
  await page.mouse.up();

  await expect.poll(async () => (await node.boundingBox())?.x ?? -Infinity).toBeLessThan(x - 50);
  await expect(page).toHaveURL('/');
});

test('a double tap zooms in', async ({ page, phone, backend }) => {
  const family = await createCostaFamily(backend);
  await phone.signIn(family.owner);
  await expect(getNodes(page)).toHaveCount(5);
  const getZoomPercent = async () => parseInt(await page.getByText(/^\d+%$/).innerText());
  const initialZoomPercent = await getZoomPercent();

  // The gesture times out when a busy page handles the two taps over 500 ms apart.
  await expect(async () => {
    await page.mouse.dblclick(8, 620);

    await expect.poll(getZoomPercent, { timeout: 5_000 }).toBeGreaterThan(initialZoomPercent * 1.5);
  }).toPass({ timeout: 30_000 });
});

test('the list moves the focus to a person outside the laid-out part', async ({
  page,
  phone,
  backend,
}) => {
  const family = await createLargeFamily(backend, 3000);
  const youngestQuery = backend.database
    .selectFrom('persons')
    .select('id')
    .where('familyId', '=', family.familyId)
    .orderBy('birthYear', 'desc')
    .limit(1);
  await backend.database
    .updateTable('persons')
    .set({ displayName: 'Zita' })
    .where('id', '=', youngestQuery)
    .execute();
  await phone.signIn(family.owner);

  await page.getByRole('button', { name: 'Show as a list' }).click();
  await page.getByLabel('Find a person').fill('zita');
  await page.getByRole('button', { name: 'Show Zita in the tree' }).click();

  await expect(page.getByRole('button', { name: /^Zita, born/ })).toBeInViewport();
});
