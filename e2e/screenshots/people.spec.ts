import { routes } from '@oftentold/contracts';
import sharp from 'sharp';
import { addPerson } from '../../apps/server/test/account-fixtures';
import { addStory } from '../../apps/server/test/story-fixtures';
import { expect, test } from '../support/fixtures';
import { addRelations, createCostaFamily } from '../support/tree-fixtures';

const PORTRAIT_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" fill="#D9C7A6"/><circle cx="200" cy="165" r="82" fill="#6B5438"/>
  <ellipse cx="200" cy="400" rx="150" ry="135" fill="#6B5438"/></svg>`;

test('a new person', async ({ page, phone, backend, capture }) => {
  const family = await createCostaFamily(backend);
  await phone.signIn(family.owner);
  await page.getByRole('button', { name: 'Add person' }).click();
  await expect(page.getByText('Add a person')).toBeVisible();
  await capture('people/new', { isMainScreen: true });

  await page.getByLabel('Year of birth').fill('1995');
  await page.getByLabel('Year of death').fill('1959');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a name.')).toBeVisible();
  await capture('people/impossible-years');

  await page.getByLabel('Name', { exact: true }).fill('Miguel');
  await page.getByLabel('Year of death').fill('');
  await page.getByRole('button', { name: 'Add a child' }).click();
  await expect(page.getByText('Choose a child')).toBeInViewport();
  await capture('people/picker', { isMainScreen: true });

  await page.getByRole('dialog').getByRole('button', { name: /^Rosa/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText(/A parent must be born before/)).toBeInViewport();
  await capture('people/impossible-relation');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Leave without saving?')).toBeVisible();
  await capture('people/unsaved-changes');
});

test('editing a person', async ({ page, phone, backend, capture }) => {
  const family = await createCostaFamily(backend);
  const params = { familyId: family.familyId, personId: family.personIds.ada };
  await phone.signIn(family.owner, `/person/${params.personId}/edit`);
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await capture('people/photo-sources');

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose from photos' }).click();
  const buffer = await sharp(Buffer.from(PORTRAIT_SVG)).jpeg().toBuffer();
  await (await fileChooser).setFiles({ name: 'ada.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await capture('people/edit', { isMainScreen: true });

  await page.getByRole('button', { name: 'Delete this person' }).scrollIntoViewIfNeeded();
  await capture('people/edit-end');

  await page.getByRole('button', { name: /^Speaks/ }).click();
  await capture('people/language');
  await page.getByRole('button', { name: 'Português' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await family.owner.callRoute(routes.updatePerson, {
    params,
    body: { version: 1, birthYear: 1941 },
  });
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Someone else just changed this person')).toBeVisible();
  await page.getByRole('button', { name: 'Change photo' }).scrollIntoViewIfNeeded();
  await capture('people/conflict');
});

test('a form that is loading, has no person, and is offline', async ({
  page,
  phone,
  backend,
  capture,
}) => {
  const family = await createCostaFamily(backend);
  await page.route('**/tree', () => {});
  await phone.signIn(family.owner, `/person/${crypto.randomUUID()}/edit`);
  await expect(page.getByRole('heading', { name: 'Edit details' })).toBeVisible();
  await capture('people/loading');

  await page.unroute('**/tree');
  await page.reload();
  await expect(page.getByRole('button', { name: 'Go to the tree' })).toBeVisible();
  await capture('people/not-found');

  await page.getByRole('button', { name: 'Go to the tree' }).click();
  await page.getByRole('button', { name: 'Add person' }).click();
  await phone.setOffline(true);
  await capture('people/offline', { isMainScreen: true });
});

test('merging a duplicate', async ({ page, phone, backend, capture }) => {
  const family = await createCostaFamily(backend);
  const duplicateId = await addPerson(backend, family, {
    displayName: 'Ada Costa',
    birthYear: 1941,
  });
  const sonId = await addPerson(backend, family, { displayName: 'Miguel', birthYear: 1967 });
  await addRelations(backend, family, [
    { fromPersonId: duplicateId, toPersonId: sonId, kind: 'parent', isFormer: false },
  ]);
  await addStory(backend, family, { tellerPersonId: duplicateId });
  await phone.signIn(family.owner, `/person/${family.personIds.ada}/merge`);
  await expect(page.getByText('Stays')).toBeVisible();
  await capture('people/merge');

  await page.getByRole('button', { name: 'Choose the duplicate' }).click();
  await page.getByRole('button', { name: /^Ada Costa/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('people/merge-preview');

  await page.getByRole('button', { name: 'Merge', exact: true }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Merge' }).click();
  await expect(page.getByText('Merged into Ada')).toBeVisible();
  await capture('people/merged');
});
