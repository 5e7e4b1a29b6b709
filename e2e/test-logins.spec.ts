import { expect, test } from './support/fixtures';

test.beforeEach(async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('areTestLoginsHidden', ''));
  await page.goto('/');
});

test('the owner login opens the demo family', async ({ page, demoFamily: _demoFamily }) => {
  await page.getByRole('button', { name: 'Owner' }).click();

  await expect(page.getByRole('heading', { name: 'The Costas' })).toBeVisible();
});

test('the new account login has no family', async ({ page }) => {
  await page.getByRole('button', { name: 'New account' }).click();

  await expect(page).toHaveURL('/start');
});
