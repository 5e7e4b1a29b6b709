import { expect, test } from '../support/fixtures';

test('search', async ({ page, phone, demoFamily, capture }) => {
  const searchField = page.getByLabel('Search the stories');
  await phone.signIn(demoFamily.owner, '/search');
  await expect(searchField).toBeVisible();
  await capture('search/introduction');

  await searchField.fill('ben');
  await expect(page.getByRole('heading', { name: 'People' })).toBeVisible();
  await capture('search/results', { isMainScreen: true });

  await searchField.fill('zeppelin');
  await expect(page.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  await capture('search/no-results');

  await searchField.fill('lisbon');
  await expect(page.getByRole('heading', { name: 'Places' })).toBeVisible();
  await capture('search/results-with-place');

  await page.getByRole('button', { name: /^Lisbon/ }).click();
  await expect(page.getByRole('heading', { name: 'Lisbon' })).toBeVisible();
  await capture('search/place');
});

test('search without a response', async ({ page, phone, demoFamily, capture }) => {
  const searchField = page.getByLabel('Search the stories');
  await phone.signIn(demoFamily.owner, '/search');
  await page.route('**/search?text=bread', () => {});
  await searchField.fill('bread');
  await capture('search/loading');

  await page.route('**/search?text=flour', (route) => route.abort());
  await searchField.fill('flour');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('search/error');

  await phone.setOffline(true);
  await capture('search/offline');
});
