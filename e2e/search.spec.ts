import { expect, test } from './support/fixtures';

test('a search without accents opens the story at the matching sentence', async ({
  page,
  phone,
  demoFamily,
}) => {
  await phone.signIn(demoFamily.reader, '/search');

  await page.getByLabel('Search the stories').fill('tomas bicycle');
  await page.getByRole('button', { name: /The night Clara arrived/ }).click();

  await expect(page).toHaveURL(`/story/${demoFamily.storyIds.night}?sentenceIndex=1`);
  await expect(page.getByRole('heading', { name: 'The night Clara arrived' })).toBeVisible();
});
