import { addStory, LISBON, PORTO } from '../../apps/server/test/story-fixtures';
import { createBookFixture, pressButton, TRUNK_TITLE } from '../support/book-fixtures';
import { expect, test } from '../support/fixtures';

test('a book with stories', async ({ page, phone, backend, capture }) => {
  const { family, adaId, benId, tomasId, addAdaStory, addSameMomentStory } =
    await createBookFixture(backend);
  await addSameMomentStory();
  await addAdaStory({ title: 'The well behind the house', yearStart: 1947, places: [PORTO] });
  await addAdaStory({
    title: 'The bakery on the corner',
    yearStart: 1966,
    isDateApproximate: true,
    places: [LISBON],
    mentionedPersonIds: [benId, tomasId],
  });
  await addAdaStory({ title: 'How to fold a sheet', durationSec: 95 });
  await addStory(backend, family, {
    tellerPersonId: tomasId,
    title: 'She made my wedding suit',
    yearStart: 1981,
    durationSec: 420,
    mentionedPersonIds: [adaId],
  });
  await phone.signIn(family.owner, `/book/${adaId}`);
  await expect(page.getByRole('heading', { name: '1950s' })).toBeVisible();
  await capture('book/stories', { isMainScreen: true });

  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 500);
  await capture('book/timeline', { isMainScreen: true });
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(page.getByText('She made my wedding suit')).toBeInViewport({ timeout: 1_000 });
  }).toPass();
  await capture('book/undated-and-told-by-others');

  await pressButton(page, 'By person');
  await capture('book/by-person');
  await pressButton(page, 'By place');
  await capture('book/by-place');
  await pressButton(page, 'More');
  await capture('book/menu');
  await pressButton(page, 'Download for offline listening');
  await expect(page.getByText('Audio is on this phone')).toBeVisible();
  await phone.setOffline(true);
  await capture('book/offline-downloaded');
});

test('the mini player', async ({ page, phone, backend, capture }) => {
  const { family, adaId, addAdaStory } = await createBookFixture(backend);
  await addAdaStory({ title: 'The bakery on the corner', yearStart: 1966 });
  await phone.signIn(family.owner, `/book/${adaId}`);
  await pressButton(page, 'Listen');
  await pressButton(page, `Pause ${TRUNK_TITLE}`);
  await capture('book/mini-player', { isMainScreen: true });

  await pressButton(page, /^The bakery/);
  await pressButton(page, 'Date: 1966');
  await capture('book/sheet-above-mini-player');
  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Back');

  await pressButton(page, 'Back');
  await expect(page.getByRole('tab', { name: 'Tree' })).toBeVisible();
  await capture('book/mini-player-above-tabs');
});

test('cards in every status', async ({ page, phone, backend, capture }) => {
  const { family, adaId, addAdaStory } = await createBookFixture(backend);
  await addAdaStory({ title: 'The night ferry', status: 'uploading' });
  await addAdaStory({
    title: 'The bakery on the corner',
    status: 'processing',
    progressPercent: 60,
  });
  await addAdaStory({ title: '', status: 'failed', failureCode: 'transcription_failed' });
  const waitingStoryId = await addAdaStory({ title: 'Our first winter', status: 'processing' });
  await backend.database
    .updateTable('recordings')
    .set({ isAwaitingQuota: true })
    .where('id', '=', waitingStoryId)
    .execute();

  await phone.signIn(family.owner, `/book/${adaId}`);
  await expect(page.getByText('Waiting for minutes')).toBeAttached();
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, 220);
  await capture('book/statuses', { isMainScreen: true });
});

test('a book without stories', async ({ page, phone, backend, capture }) => {
  const { family, tomasId } = await createBookFixture(backend);
  await phone.signIn(family.owner, `/book/${tomasId}`);

  await expect(page.getByRole('heading', { name: '1950s' })).toBeAttached();
  await capture('book/empty', { isMainScreen: true });
});

test('a book that is loading, then fails', async ({ page, phone, backend, capture }) => {
  const { family, adaId } = await createBookFixture(backend);
  await page.route('**/persons/*/book', () => {});
  await phone.signIn(family.owner, `/book/${adaId}`);
  await expect(page.getByRole('heading', { name: 'Ada Costa' })).toBeVisible();
  await capture('book/loading');

  await page.route('**/persons/*/book', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('book/error');
});
