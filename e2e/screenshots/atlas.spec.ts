import { LISBON } from '../../apps/server/test/story-fixtures';
import { expect, test } from '../support/fixtures';
import { createTellerFixture, createTown, FARM, getMapPin } from '../support/teller-fixtures';

test('Atlas while loading, failed, empty and with one place', async ({
  page,
  phone,
  backend,
  capture,
}) => {
  const fixture = await createTellerFixture(backend);
  await page.route('**/persons/*/atlas', () => {});
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);
  await expect(page.getByRole('tab', { name: 'Atlas' })).toBeVisible();
  await capture('atlas/loading');

  await page.route('**/persons/*/atlas', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('atlas/error');

  await page.unroute('**/persons/*/atlas');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('No places yet')).toBeVisible();
  await capture('atlas/no-places');

  await fixture.addStoryAt('One trunk and a sewing machine', 1962, [LISBON]);
  await page.reload();
  await expect(getMapPin(page, 'Lisbon')).toBeVisible();
  await capture('atlas/one-place');
});

test('Atlas with several places', async ({ page, phone, backend, capture }) => {
  const fixture = await createTellerFixture(backend);
  await fixture.addTravelStories();
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);
  await expect(getMapPin(page, 'Lisbon, Sintra')).toBeVisible();
  await capture('atlas/clustered', { isMainScreen: true });

  await getMapPin(page, 'Paris').click();
  await expect(page.getByRole('button', { name: 'Add years lived here' })).toBeInViewport();
  await capture('atlas/selected-pin');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: '1970s' }).click();
  await expect(page.getByRole('button', { name: /^Porto/ })).toBeHidden();
  await page.getByRole('button', { name: /^Sintra/ }).scrollIntoViewIfNeeded();
  await capture('atlas/decade');

  await page.getByRole('button', { name: /^Lisbon/ }).click();
  await expect(page.getByRole('button', { name: 'Edit years lived here' })).toBeInViewport();
  await capture('atlas/place-stories', { isMainScreen: true });
  await page.getByRole('button', { name: 'Edit years lived here' }).click();
  await page.getByLabel('Until').fill('1960');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a later year.')).toBeVisible();
  await capture('atlas/years-invalid', { isMainScreen: true });

  await phone.setOffline(true);
  await page.reload();
  await expect(page.getByRole('button', { name: 'Show the map' })).toBeVisible();
  await capture('atlas/offline-list', { isMainScreen: true });
});

test('Atlas across continents', async ({ page, phone, backend, capture }) => {
  const fixture = await createTellerFixture(backend);
  await fixture.addTravelStories();
  await fixture.addStoryAt('The first winter', 1995, [createTown('Newark', 40.74, -74.17)]);
  await fixture.addStoryAt('My brother’s shop', 1968, [createTown('Maputo', -25.97, 32.58)]);
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);

  await expect(getMapPin(page, 'Maputo')).toBeVisible();
  await capture('atlas/continents');
});

test('Atlas with a place without a pin', async ({ page, phone, backend, capture }) => {
  const fixture = await createTellerFixture(backend);
  await fixture.addStoryAt('The olive harvest', 1949, [FARM]);
  await fixture.addStoryAt('One trunk and a sewing machine', 1962, [LISBON]);
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=atlas`);
  await expect(getMapPin(page, 'Lisbon')).toBeVisible();
  await page.getByRole('button', { name: /^Lisbon/ }).scrollIntoViewIfNeeded();
  await capture('atlas/place-without-pin');

  await page.getByRole('button', { name: /Not on the map/ }).click();
  await page.getByRole('button', { name: 'Put it on the map' }).click();
  await expect(page.getByRole('button', { name: 'Put the pin here' })).toBeEnabled();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('atlas/position', { isMainScreen: true });

  await page.getByRole('button', { name: 'Find a nearby town' }).click();
  await page.getByRole('dialog').getByRole('searchbox').or(page.getByRole('textbox')).fill('Lis');
  await expect(
    page
      .getByRole('dialog')
      .getByRole('button', { name: /^Lisbon/ })
      .first(),
  ).toBeInViewport();
  await capture('atlas/town-search');
});
