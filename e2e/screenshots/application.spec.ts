import { expect, test } from '../support/fixtures';

test('a link that matches no screen', async ({ page, capture }) => {
  await page.goto('/no-such-screen');

  await expect(page.getByRole('button', { name: 'Go to the tree' })).toBeVisible();
  await capture('application/not-found', { isMainScreen: true });
});
