import { routes } from '@oftentold/contracts';
import { addMember, addPerson } from '../../apps/server/test/account-fixtures';
import { expect, test } from '../support/fixtures';
import { createTellerFixture } from '../support/teller-fixtures';

const BEN_SENTENCE = 'Ben carried the trunk all the way up the hill, and I would not let go.';

test('Prompts with gap prompts', async ({ page, phone, backend, capture }) => {
  const fixture = await createTellerFixture(backend);
  const { familyId, owner } = fixture.family;
  await fixture.mentionPerson(BEN_SENTENCE, {
    displayName: 'Ben',
    gender: 'male',
    isDeceased: true,
  });
  await addPerson(backend, fixture.family, { displayName: 'Rosa', birthYear: 1964 });
  const linkedUserId = (await addMember(backend, fixture.family)).userId;
  const targetPersonId = await addPerson(backend, fixture.family, {
    displayName: 'Tomás',
    linkedUserId,
  });
  await owner.callRoute(routes.askQuestion, {
    params: { familyId },
    body: { targetPersonId, text: 'What happened to the blue bicycle?' },
  });
  await fixture.runGapDetection();
  await phone.signIn(owner, '/prompts');

  await expect(page.getByText('3 waiting for you')).toBeVisible();
  await capture('prompts/gap-prompts', { isMainScreen: true });

  await page.getByRole('button', { name: /Remembering Ben/ }).click();
  await expect(page.getByRole('button', { name: 'Open the story' })).toBeInViewport();
  await capture('prompts/details', { isMainScreen: true });
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.getByRole('button', { name: 'School days' }).click();
  const subject = page.getByText('Which teacher can you still hear?');
  await capture('prompts/library', { isMainScreen: true, subject });

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await expect(page.getByRole('button', { name: 'Undo' })).toBeVisible();
  await capture('prompts/dismissed');
});

test('Prompts with a mention prompt first', async ({ page, phone, backend, capture }) => {
  const fixture = await createTellerFixture(backend);
  await fixture.mentionPerson(BEN_SENTENCE, { displayName: 'Ben' });
  await fixture.runGapDetection();
  await phone.signIn(fixture.family.owner, '/prompts');

  await expect(page.getByText('For Ben')).toBeVisible();
  await capture('prompts/mention');

  await phone.setOffline(true);
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await capture('prompts/offline');
});

test('Prompts while loading, failed and empty', async ({ page, phone, backend, capture }) => {
  const { family } = await createTellerFixture(backend, {});
  const inboxPattern = `${backend.baseUrl}/families/*/prompts`;
  await page.route(inboxPattern, () => {});
  await phone.signIn(family.owner, '/prompts');
  await expect(page.getByText('Library')).toBeVisible();
  await capture('prompts/loading');

  await page.route(inboxPattern, (route) => route.abort());
  await page.reload();
  await expect(page.getByText(/We couldn’t load/)).toBeVisible();
  await capture('prompts/error');

  await page.unroute(inboxPattern);
  await page.reload();
  await expect(page.getByText('Nothing waiting')).toBeVisible();
  await capture('prompts/none');
});

test('Ask a question', async ({ page, phone, backend, capture }) => {
  const { family } = await createTellerFixture(backend);
  await phone.signIn(family.owner, '/prompts-ask');

  await page.getByRole('button', { name: 'Send question' }).click();
  await expect(page.getByText('Choose who should answer.')).toBeVisible();
  await capture('prompts/ask-invalid');

  await page.getByRole('button', { name: /Who is it for/ }).click();
  await page.getByRole('button', { name: /^Ada/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByLabel('Your question').fill('Who taught you to sew?');
  await capture('prompts/ask', { isMainScreen: true });
});

test('Gaps', async ({ page, phone, backend, capture }) => {
  const fixture = await createTellerFixture(backend);
  await phone.signIn(fixture.family.owner, `/book/${fixture.adaId}?tab=gaps`);
  await expect(page.getByText(/^0 of \d+ decades told/)).toBeVisible();
  await capture('gaps/all-open');

  await fixture.addTravelStories();
  await fixture.mentionPerson(BEN_SENTENCE, { displayName: 'Ben' });
  await page.reload();
  await expect(page.getByText(/^3 of \d+ decades told/)).toBeVisible();
  await capture('gaps/some', { isMainScreen: true });
  await page
    .getByRole('button', { name: 'Record a story from the 1980s' })
    .scrollIntoViewIfNeeded();
  await capture('gaps/questions', { isMainScreen: true });
  await page.getByRole('button', { name: 'Record Ben' }).scrollIntoViewIfNeeded();
  await capture('gaps/mentions');

  for (const year of [1948, 1962, 1985, 2003, 2015, 2024, new Date().getFullYear()])
    await fixture.addStoryAt('A summer', year);
  await page.reload();
  await expect(page.getByText('Every decade has a story.')).toBeVisible();
  await capture('gaps/none-left');
});

test('Gaps while loading, failed and without a birth year', async ({
  page,
  phone,
  backend,
  capture,
}) => {
  const { family } = await createTellerFixture(backend);
  const personId = await addPerson(backend, family, { displayName: 'Rosa' });
  await page.route('**/persons/*/gaps', () => {});
  await phone.signIn(family.owner, `/book/${personId}?tab=gaps`);
  await expect(page.getByRole('tab', { name: 'Gaps' })).toBeVisible();
  await capture('gaps/loading');

  await page.route('**/persons/*/gaps', (route) => route.abort());
  await page.reload();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await capture('gaps/error');

  await page.unroute('**/persons/*/gaps');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('When was Rosa born?')).toBeVisible();
  await capture('gaps/no-birth-year');
});
