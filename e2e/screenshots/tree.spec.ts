import { routes } from '@oftentold/contracts';
import { addMember, addPerson, createFamily } from '../../apps/server/test/account-fixtures';
import { expect, test } from '../support/fixtures';
import {
  addRelations,
  createCostaFamily,
  createLargeFamily,
  createCoupleRelations,
} from '../support/tree-fixtures';

test('an empty tree, then one person', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { name: 'The Costas' });
  await phone.signIn(family.owner);
  await expect(page.getByText('Add yourself first')).toBeVisible();
  await capture('tree/empty', { isMainScreen: true });

  await page.getByRole('button', { name: 'Add myself' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Clara');
  await capture('people/self');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: /^Clara/ })).toBeVisible();
  await capture('tree/one-person', { isMainScreen: true });
});

test('a family as a graph, as a list and offline', async ({ page, phone, backend, capture }) => {
  const family = await createCostaFamily(backend);
  await phone.signIn(family.owner);
  await expect(page.getByRole('button', { name: /^Clara/ })).toBeVisible();
  await capture('tree/family', { isMainScreen: true });

  await page.getByRole('button', { name: /^Rosa/ }).click({ delay: 900 });
  await expect(page.getByRole('button', { name: 'Edit details' })).toBeVisible();
  await capture('tree/person-menu');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Show as a list' }).click();
  await capture('tree/list', { isMainScreen: true });
  await page.getByLabel('Find a person').fill('Miguel');
  await capture('tree/list-no-match');

  await page.getByRole('button', { name: 'Show as a tree' }).click();
  await phone.setOffline(true);
  await capture('tree/offline');
});

test('loading and failure', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { name: 'The Costas' });
  await page.route('**/tree', () => {});
  await phone.signIn(family.owner);
  await expect(page.getByText('The Costas')).toBeVisible();
  await capture('tree/loading');

  await page.route('**/tree', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('tree/error');
});

test('unrelated people with names in several scripts', async ({
  page,
  phone,
  backend,
  capture,
}) => {
  const family = await createFamily(backend, { name: 'Friends of the family' });
  for (const displayName of ['Maria da Conceição Ferreira', 'Ελένη', 'Наталья', 'فاطمة']) {
    await addPerson(backend, family, { displayName, birthYear: 1948 });
  }
  await phone.signIn(family.owner);
  await expect(page.getByRole('button', { name: /^Maria/ })).toBeVisible();
  await capture('tree/unrelated');
});

test('three marriages with half-siblings', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { name: 'The Brandts' });
  const addNamedPerson = (displayName: string, birthYear: number) =>
    addPerson(backend, family, { displayName, birthYear });
  const otto = await addNamedPerson('Otto', 1931);
  await addRelations(backend, family, [
    ...createCoupleRelations(
      [otto, await addNamedPerson('Greta', 1933)],
      [await addNamedPerson('Karl', 1954), await addNamedPerson('Liesel', 1956)],
      true,
    ),
    ...createCoupleRelations(
      [otto, await addNamedPerson('Irene', 1938)],
      [await addNamedPerson('Nina', 1965)],
      true,
    ),
    ...createCoupleRelations(
      [otto, await addNamedPerson('Maud', 1944)],
      [await addNamedPerson('Peter', 1974)],
    ),
  ]);
  await phone.signIn(family.owner);
  await page.getByRole('button', { name: 'Fit the tree on the screen' }).click();
  await capture('tree/remarriage');
});

test('hundreds of people', async ({ page, phone, backend, capture }) => {
  const family = await createLargeFamily(backend, 600);
  await phone.signIn(family.owner);
  await expect(page.getByRole('button', { name: /, you$/ })).toBeVisible();
  await capture('tree/large');

  await page.getByRole('button', { name: 'Fit the tree on the screen' }).click();
  await expect(page.getByText('25%')).toBeVisible();
  await capture('tree/large-zoomed-out');
});

test('a claim that waits for the owner', async ({ page, phone, backend, capture }) => {
  const family = await createCostaFamily(backend);
  const member = await addMember(backend, family, { displayName: 'Rosa Costa' });
  await member.callRoute(routes.updatePerson, {
    params: { familyId: family.familyId, personId: family.personIds.rosa },
    body: { version: 1, isSelf: true },
  });
  await phone.signIn(family.owner);
  await expect(page.getByRole('button', { name: 'Confirm' })).toBeVisible();
  await capture('tree/claim');
});
