import { LISBON } from '../apps/server/test/story-fixtures';
import { expect, test } from './support/fixtures';
import { createTellerFixture, createTown, FARM, getMapPin } from './support/teller-fixtures';

test('a cluster opens into pins, and a pin lists its stories', async ({ page, phone, backend }) => {
  const fixture = await createTellerFixture(backend);
  await fixture.addTravelStories();
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);

  await getMapPin(page, 'Porto, Lisbon, Sintra').click();
  await getMapPin(page, 'Porto, 1940–1957').waitFor();
  await getMapPin(page, 'Lisbon, Sintra').click();
  await getMapPin(page, 'Lisbon, 1972–1989').click();

  await expect(page.getByRole('dialog').getByText('The night of the carnations')).toBeVisible();
});

test('the map shows markup in a place name as text and makes no request', async ({
  page,
  phone,
  backend,
}) => {
  const placeName = '<img src=x> & "Co"';
  const fixture = await createTellerFixture(backend);
  await fixture.addStoryAt('The shop', 1962, [createTown(placeName, 38.7, -9.1)]);
  const requestUrls: string[] = [];
  page.on('request', (request) => {
    const isFromMap = request.frame() !== page.mainFrame() && !request.isNavigationRequest();
    if (isFromMap && !request.url().startsWith('data:')) requestUrls.push(request.url());
  });

  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);

  await expect(getMapPin(page, placeName)).toContainText(placeName);
  expect(requestUrls).toEqual([]);
});

test('a place without a position gets a pin where the map is centered', async ({
  page,
  phone,
  backend,
}) => {
  const fixture = await createTellerFixture(backend);
  await fixture.addStoryAt('The olive harvest', 1949, [FARM]);
  await fixture.addStoryAt('The trunk', 1962, [LISBON]);
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);

  await page.getByRole('button', { name: /Not on the map/ }).click();
  await page.getByRole('button', { name: 'Put it on the map' }).click();
  await page.getByRole('button', { name: 'Put the pin here' }).click();

  await expect(page.getByText('Where is Quinta da Oliveira?')).toBeHidden();
  await expect(getMapPin(page, 'Quinta da Oliveira, Lisbon')).toBeVisible();
});
