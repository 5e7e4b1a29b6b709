import { addPerson, createFamily } from '../apps/server/test/account-fixtures';
import { expect, test } from './support/fixtures';
import { addVirtualAuthenticator, createEmail, signInWithCode } from './support/sign-in';

test('acceptance 11: a second account joins with a shared code and sees the same tree', async ({
  page,
  phone,
  backend,
  openSecondPhone,
}) => {
  const family = await createFamily(backend, { name: 'The Costas' });
  await addPerson(backend, family, { displayName: 'Ada', birthYear: 1940 });
  await phone.signIn(family.owner, '/me');
  await page.getByRole('button', { name: 'Invite and seats' }).click();
  await page.getByRole('button', { name: 'Create invite code' }).click();
  await page.getByRole('button', { name: 'Copy' }).click();
  await expect(page.getByText('Code copied.')).toBeVisible();
  const code = await page.evaluate(() => navigator.clipboard.readText());

  const { page: secondPage } = await openSecondPhone();
  await secondPage.goto('/');
  await signInWithCode(secondPage, backend, createEmail());
  await secondPage.getByRole('button', { name: 'Not now' }).click();
  await secondPage.getByRole('button', { name: 'Join a family' }).click();
  await secondPage.getByLabel('Invite code').fill(code);
  await secondPage.getByRole('button', { name: 'Join family' }).click();

  await expect(secondPage.getByRole('heading', { name: 'The Costas' })).toBeVisible();
  await expect(secondPage.getByRole('button', { name: /^Ada/ })).toBeVisible();
  await page.reload();
  await expect(page.getByText('Used by Rosa')).toBeVisible();
});

test('a passkey created at the first sign-in signs in without an address', async ({
  page,
  phone,
  backend,
}) => {
  await addVirtualAuthenticator(phone);
  await page.goto('/');
  await signInWithCode(page, backend, createEmail());
  await page.getByRole('button', { name: 'Create a passkey' }).click();
  await page.getByLabel('Family name').fill('The Silvas');
  await page.getByRole('button', { name: 'Create family' }).click();
  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await page.getByRole('button', { name: 'Use a passkey' }).click();

  await expect(page.getByRole('heading', { name: 'The Silvas' })).toBeVisible();
});

test('a second family becomes the active one and Me switches back', async ({
  page,
  phone,
  backend,
}) => {
  const { owner } = await createFamily(backend, { name: 'The Costas' });
  await phone.signIn(owner, '/me');
  await page.getByRole('button', { name: 'Your families' }).click();
  await page.getByRole('button', { name: 'Start a new family' }).click();
  await page.getByLabel('Family name').fill('The Silvas');
  await page.getByRole('button', { name: 'Create family' }).click();
  await expect(page.getByRole('heading', { name: 'The Silvas', exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Me' }).click();
  await page.getByRole('button', { name: 'Your families' }).click();
  await page.getByRole('button', { name: 'The Costas' }).click();

  await expect(page.getByRole('button', { name: 'Add myself' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'The Costas', exact: true })).toBeVisible();
});

test('a simulated renewal applies a pending downgrade', async ({ page, phone, backend }) => {
  await phone.signIn((await createFamily(backend)).owner, '/plan');
  await page.getByRole('button', { name: 'Choose Legacy' }).click();
  await expect(page.getByText('900 minutes left')).toBeVisible();
  await page.getByRole('button', { name: 'Choose Keepsake' }).click();
  await expect(page.getByText(/Changes to Keepsake on/)).toBeVisible();

  await page.getByRole('button', { name: 'Renew now' }).click();

  await expect(page.getByText('300 minutes left')).toBeVisible();
});

test('a simulated cancellation ends the plan', async ({ page, phone, backend }) => {
  await phone.signIn((await createFamily(backend, { plan: 'keepsake' })).owner, '/plan');

  await page.getByRole('button', { name: 'Cancel and end the period' }).click();

  await expect(page.getByText('Free reader')).toBeVisible();
});
