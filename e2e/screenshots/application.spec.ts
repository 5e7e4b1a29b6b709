import { expect, test } from '../support/fixtures';

test('a link that matches no screen', async ({ page, capture }) => {
  await page.goto('/no-such-screen');

  await expect(page.getByRole('button', { name: 'Go to the tree' })).toBeVisible();
  await capture('application/not-found', { isMainScreen: true });
});

test('the first launch without a network', async ({ page, phone, demoFamily, capture }) => {
  await page.route('**/me', (route) => route.abort());
  await phone.signIn(demoFamily.owner);

  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('application/account-unreachable');
});

test('the demo family', async ({ page, phone, demoFamily, capture }) => {
  await phone.signIn(demoFamily.owner);
  await expect(page.getByRole('button', { name: /^Clara/ })).toBeVisible();
  await capture('application/demo-tree', { isMainScreen: true });

  await page.goto(`/book/${demoFamily.personIds.ada}`);
  await expect(page.getByRole('button', { name: /^Washing day/ })).toBeVisible();
  await capture('application/demo-book');

  await page.goto(`/story/${demoFamily.storyIds.carnations}`);
  await expect(page.getByRole('heading', { name: 'Same moment' })).toBeVisible();
  await capture('application/demo-story');
});
