import { randomUUID } from 'node:crypto';
import { planIdSchema, routes } from '@oftentold/contracts';
import type { Page } from '@playwright/test';
import {
  addMember,
  addPerson,
  createFamily,
  type TestFamily,
  type TestUser,
} from '../../apps/server/test/account-fixtures';
import { addStory } from '../../apps/server/test/story-fixtures';
import type { Backend } from '../support/backend';
import { expect, test } from '../support/fixtures';
import { createRecordingFamily, recordStory } from '../support/recording';
import { addVirtualAuthenticator } from '../support/sign-in';

const FAMILY_NAME = 'The Costas';

function clickButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name }).last().click();
}

async function addSeatHolder(backend: Backend, family: TestFamily, displayName: string) {
  const member = await addMember(backend, family, { displayName });
  await family.owner.callRoute(routes.assignSeat, {
    params: { familyId: family.familyId, userId: member.userId },
  });
  return member;
}

async function addRecordedStories(backend: Backend, family: TestFamily, recorder: TestUser) {
  for (const [displayName, storyCount] of [
    ['Ada', 4],
    ['Tomás', 1],
  ] as const) {
    const tellerPersonId = await addPerson(backend, family, { displayName });
    for (let index = 0; index < storyCount; index++)
      await addStory(backend, family, { tellerPersonId, recordedByUserId: recorder.userId });
  }
}

for (const plan of planIdSchema.options) {
  test(`Me with plan ${plan}`, async ({ page, phone, backend, capture }) => {
    const { owner, familyId } = await createFamily(backend, { plan, name: FAMILY_NAME });
    await owner.callRoute(routes.createInvite, { params: { familyId }, body: {} });
    await backend.database
      .insertInto('usageEntries')
      .values({
        recordingId: randomUUID(),
        purchaserUserId: owner.userId,
        seatIndex: 0,
        durationSec: 88 * 60,
        chargedAt: new Date(),
      })
      .execute();
    await phone.signIn(owner, '/me');
    await expect(page.getByText('1 pending')).toBeVisible();
    await capture(`account/me-${plan}`, { isMainScreen: plan === 'keepsake' });
  });
}

test('Me without a plan', async ({ page, phone, backend, capture }) => {
  await addVirtualAuthenticator(phone);
  await phone.signIn(
    await addMember(backend, await createFamily(backend, { name: FAMILY_NAME }), {
      displayName: 'Rosa',
    }),
    '/me',
  );
  await expect(page.getByText('Free reader')).toBeVisible();
  await capture('account/me-no-plan');

  await clickButton(page, 'Sign out');
  await capture('account/sign-out');
  await clickButton(page, 'Cancel');
  await capture('account/me-end');

  await clickButton(page, 'Change your name');
  await expect(page.getByRole('button', { name: 'Save', exact: true })).toBeVisible();
  await capture('account/rename');
  await clickButton(page, 'Close');

  await clickButton(page, 'Passkeys');
  await expect(page.getByText('No passkeys yet')).toBeVisible();
  await capture('account/passkeys-empty');
  await clickButton(page, 'Create a passkey');
  await expect(page.getByText('Your passkey is ready.')).toBeVisible();
  await capture('account/passkeys');
});

test('Me as a seat holder in two families', async ({ page, phone, backend, capture }) => {
  const member = await addSeatHolder(
    backend,
    await createFamily(backend, { plan: 'family_legacy', name: FAMILY_NAME }),
    'Rosa',
  );
  await member.callRoute(routes.createFamily, { body: { name: 'The Silvas' } });
  await phone.signIn(member, '/me');
  await expect(page.getByText('Family Legacy seat')).toBeVisible();
  await capture('account/me-seat-holder');

  await clickButton(page, 'Your families');
  await expect(page.getByText('The Silvas')).toBeVisible();
  await capture('account/families');
  await clickButton(page, 'Back');

  await clickButton(page, 'Members and seats');
  await expect(page.getByText('2 of 6 seats taken')).toBeVisible();
  await capture('account/invite-as-member');
  await clickButton(page, 'Back');

  await phone.setOffline(true);
  await page
    .getByText('You’re offline')
    .last()
    .evaluate((notice) => notice.scrollIntoView({ block: 'end' }));
  await capture('account/me-offline');
});

test('Plan', async ({ page, phone, backend, capture }) => {
  async function selectOutcome(outcome: string) {
    await clickButton(page, 'Next purchase');
    await clickButton(page, outcome);
  }
  await phone.signIn((await createFamily(backend)).owner, '/plan');
  await expect(page.getByRole('button', { name: 'Choose Keepsake' })).toBeVisible();
  await capture('plan/no-plan', { isMainScreen: true });

  await clickButton(page, 'Restore purchases');
  await expect(page.getByText('We found no plan to restore.')).toBeVisible();
  await capture('plan/restore');

  for (const [state, outcome] of [
    ['pending', 'Stays pending'],
    ['failed', 'Fails'],
  ] as const) {
    await selectOutcome(outcome);
    await clickButton(page, 'Choose Keepsake');
    await expect(page.getByRole('alertdialog')).toBeVisible();
    await capture(`plan/purchase-${state}`);
    await clickButton(page, 'OK');
  }

  await selectOutcome('Is cancelled');
  await clickButton(page, 'Choose Family Keepsake');
  await expect(page.getByText('Purchase cancelled')).toBeVisible();
  await capture('plan/purchase-cancelled');

  await expect(page.getByText('Purchase cancelled')).toBeHidden();
  await selectOutcome('Is unavailable');
  await page.getByText('Free reader').scrollIntoViewIfNeeded();
  await capture('plan/unavailable');

  await selectOutcome('Succeeds');
  await clickButton(page, 'Choose Legacy');
  await clickButton(page, 'Choose Keepsake');
  await expect(page.getByText('Changes to Keepsake')).toBeVisible();
  await page.getByText('Legacy plan').scrollIntoViewIfNeeded();
  await capture('plan/pending-downgrade');
});

test('Plan for a free reader with a question', async ({ page, phone, backend, capture }) => {
  const reader = await addMember(backend, await createFamily(backend, { plan: 'keepsake' }));
  await phone.signIn(
    reader,
    `/plan?promptText=${encodeURIComponent('What did your street sound like in the morning?')}`,
  );
  await expect(page.getByRole('button', { name: 'Ask someone to record me' })).toBeVisible();
  await capture('plan/ask');

  await clickButton(page, 'Ask someone to record me');
  await expect(page.getByText('We’ve asked your family')).toBeVisible();
  await capture('plan/asked');
});

test('Invite without a family plan', async ({ page, phone, backend, capture }) => {
  await phone.signIn((await createFamily(backend, { name: FAMILY_NAME })).owner, '/invite');
  await expect(page.getByText('No seats yet')).toBeVisible();
  await capture('account/invite-empty');

  await clickButton(page, 'Create invite code');
  await expect(page.getByText('Pending until')).toBeVisible();
  await capture('account/invite-code', { isMainScreen: true });
});

test('Invite with all seats taken', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { plan: 'family_keepsake', name: FAMILY_NAME });
  const { familyId, owner } = family;
  const rosa = await addSeatHolder(backend, family, 'Rosa');
  for (const displayName of ['Tomás', 'Inês', 'Miguel'])
    await addSeatHolder(backend, family, displayName);
  await backend.database
    .insertInto('invites')
    .values([
      {
        familyId,
        code: 'K7MW4QZD',
        expiresAt: new Date('2026-12-20'),
        usedAt: new Date('2026-12-08'),
        usedBy: rosa.userId,
      },
      { familyId, code: 'T3XH9RBN', expiresAt: new Date('2026-12-28') },
    ])
    .execute();
  await owner.callRoute(routes.createInvite, {
    params: { familyId },
    body: { personId: await addPerson(backend, family, { displayName: 'Ben' }) },
  });
  await phone.signIn(owner, '/invite');
  await expect(page.getByText('Invite for Ben')).toBeVisible();
  await capture('account/invite-pending-expired-used');

  const subject = page.getByText('Take a seat back');
  await capture('account/seats-full', { isMainScreen: true, subject });

  await clickButton(page, 'Options for Miguel');
  await capture('account/member-options');
  await clickButton(page, 'Remove from family');
  await capture('account/remove-member');
});

test('Delete account as an owner', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { name: FAMILY_NAME });
  for (const displayName of ['Rosa', 'Tomás']) await addMember(backend, family, { displayName });
  await addRecordedStories(backend, family, family.owner);
  await phone.signIn(family.owner, '/delete-account');
  await expect(page.getByText('4 stories told by Ada')).toBeVisible();
  await capture('account/delete-transfer', { isMainScreen: true });

  await clickButton(page, 'Delete account');
  await expect(page.getByText('Choose who will look after')).toBeVisible();
  await capture('account/delete-successor');

  await page.getByRole('radio', { name: 'Rosa' }).click();
  await page.getByRole('radio', { name: 'Delete them' }).click();
  await capture('account/delete-stories');

  await clickButton(page, 'Delete account');
  await capture('account/delete-confirmation');
});

test('Delete account as a sole member', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { plan: 'keepsake', name: FAMILY_NAME });
  await addRecordedStories(backend, family, family.owner);
  await phone.signIn(family.owner, '/delete-account');
  await expect(page.getByText('The Costas will be deleted')).toBeVisible();
  await capture('account/delete-sole-member');
});

test('warnings about an unsent recording', async ({ page, phone, backend, capture }) => {
  const { owner, familyId } = await createRecordingFamily(backend, 'keepsake');
  await page.route(
    backend.baseUrl + routes.saveRecording.path.replace(':familyId', familyId),
    (request) => request.abort(),
  );
  await phone.signIn(owner, '/record');
  await recordStory(page);
  await clickButton(page, 'Keep');
  await page.waitForURL('**/book/**');

  await page.goto('/me');
  await clickButton(page, 'Sign out');
  await expect(page.getByText('1 recording hasn’t been sent yet')).toBeVisible();
  await capture('account/sign-out-unsent');
  await clickButton(page, 'Cancel');

  await clickButton(page, 'Delete account');
  await expect(page.getByText('1 recording is still only on this phone')).toBeVisible();
  await capture('account/delete-unsent');

  await clickButton(page, 'Download everything first');
  await expect(page.getByText('so it won’t be included')).toBeVisible();
  await capture('archive/unsent');
});

for (const [screenName, route] of [
  ['me', routes.getEntitlement],
  ['plan', routes.getEntitlement],
  ['invite', routes.listMembers],
  ['passkeys', routes.listPasskeys],
  ['delete-account', routes.previewAccountDeletion],
] as const) {
  test(`${screenName} while loading and after an error`, async ({
    page,
    phone,
    backend,
    capture,
  }) => {
    let failRequests = () => {};
    const failure = new Promise<void>((resolve) => (failRequests = resolve));
    await page.route(backend.baseUrl + route.path.replace(':familyId', '*'), (request) =>
      failure.then(() => request.abort()),
    );
    await phone.signIn(
      (await createFamily(backend, { name: FAMILY_NAME })).owner,
      `/${screenName}`,
    );
    await expect(page.getByRole('heading').first()).toBeVisible();
    await capture(`account/${screenName}-loading`);

    failRequests();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
    await capture(`account/${screenName}-error`);
  });
}
