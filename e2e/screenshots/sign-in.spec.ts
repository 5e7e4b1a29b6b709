import { routes } from '@oftentold/contracts';
import { addPerson, createFamily, createUser } from '../../apps/server/test/account-fixtures';
import { createSignInCodeMail } from '../../apps/server/src/features/auth/sign-in-code-mail';
import { expect, test } from '../support/fixtures';
import { captureDocument } from '../support/screenshots';
import {
  addVirtualAuthenticator,
  createEmail,
  requestSignInCode,
  signInWithCode,
} from '../support/sign-in';

const WRONG_CODE = '000000';

test('Welcome', async ({ page, phone, capture }) => {
  await addVirtualAuthenticator(phone);
  await page.goto('/');
  await expect(page.getByLabel('Your e-mail')).toBeVisible();
  await capture('sign-in/welcome', { isMainScreen: true });

  await page.getByRole('button', { name: 'Use a passkey' }).click();
  await expect(page.getByText('No passkey was used')).toBeVisible();
  await capture('sign-in/welcome-passkey-cancelled');

  await phone.setOffline(true);
  await page.getByLabel('Your e-mail').fill('clara@example.com');
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect(page.getByText('can’t reach Oftentold')).toBeVisible();
  await capture('sign-in/welcome-unreachable');

  await page.getByRole('button', { name: 'About and privacy' }).click();
  await expect(page.getByText('For your family only')).toBeVisible();
  await capture('account/about', { isMainScreen: true });
  await page.getByText('SCOWL').scrollIntoViewIfNeeded();
  await capture('account/about-credits');
});

test('Welcome from an invite link', async ({ page, capture }) => {
  await page.goto('/join?code=ABCD2345');

  await expect(page.getByText('Sign in to accept your invitation.')).toBeVisible();
  await capture('sign-in/welcome-invited', { isMainScreen: true });
});

test('code entry', async ({ page, backend, capture }) => {
  const email = 'clara@example.com';
  const codeField = page.getByLabel('Sign-in code');
  await page.clock.install();
  await page.goto('/');
  await requestSignInCode(page, email);
  await codeField.fill('482');
  await capture('sign-in/code', { isMainScreen: true });

  await codeField.fill(WRONG_CODE);
  await expect(page.getByText('That code isn’t right')).toBeVisible();
  await capture('sign-in/code-wrong');

  await backend.database
    .updateTable('signInStates')
    .set({ codeExpiresAt: new Date(0) })
    .where('email', '=', email)
    .execute();
  await page.clock.fastForward('00:31');
  await codeField.fill(WRONG_CODE);
  await expect(page.getByText('That code has expired')).toBeVisible();
  await capture('sign-in/code-expired');

  await page.getByRole('button', { name: 'Send a new code', exact: true }).click();
  await expect(page.getByText('A new code is on its way')).toBeVisible();
  await capture('sign-in/code-resent');

  await backend.database
    .updateTable('signInStates')
    .set({ consecutiveFailureCount: 4 })
    .where('email', '=', email)
    .execute();
  await page.clock.fastForward('00:10');
  await codeField.fill(WRONG_CODE);
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await capture('sign-in/code-locked');
});

test('first sign-in', async ({ page, backend, capture }) => {
  await page.goto('/');
  await signInWithCode(page, backend, createEmail());
  await expect(page.getByText('Skip the code next time')).toBeVisible();
  await capture('sign-in/passkey-offer', { isMainScreen: true });

  await page.getByRole('button', { name: 'Not now' }).click();
  await expect(page.getByLabel('Family name')).toBeVisible();
  await capture('sign-in/create-family', { isMainScreen: true });

  await page.getByRole('button', { name: 'Create family' }).click();
  await expect(page.getByText('Enter a name for your family')).toBeVisible();
  await capture('sign-in/create-family-invalid');
});

test('Join', async ({ page, phone, backend, capture }) => {
  const family = await createFamily(backend, { name: 'The Costas' });
  const { familyId, owner } = family;
  const personId = await addPerson(backend, family, { displayName: 'Rosa' });
  const { code, url } = await owner.callRoute(routes.createInvite, {
    params: { familyId },
    body: { personId },
  });
  await backend.database
    .insertInto('invites')
    .values([
      { familyId, code: 'EXPR2345', expiresAt: new Date(0) },
      { familyId, code: 'USED2345', expiresAt: new Date(0), usedAt: new Date(0) },
    ])
    .execute();
  await phone.signIn(await createUser(backend, { displayName: 'Rosa' }), `/join?code=${code}`);
  await expect(page.getByText('Clara invites you to')).toBeVisible();
  await capture('sign-in/join', { isMainScreen: true });

  for (const [state, typedCode, message] of [
    ['invalid', 'ZZZZ-9999', 'don’t know this code'],
    ['expired', 'EXPR-2345', 'has expired'],
    ['used', 'USED-2345', 'already been used'],
  ] as const) {
    await page.getByLabel('Invite code').fill(typedCode);
    await expect(page.getByText(message)).toBeVisible();
    await capture(`sign-in/join-${state}`);
  }

  await page.goto(`${backend.baseUrl}/join${new URL(url).search}`);
  await captureDocument(page, 'sign-in/invite-landing-page');
});

test('the sign-in e-mail', async ({ page }) => {
  await page.setContent(createSignInCodeMail('clara@example.com', '482913').html);

  await expect(page.getByText('482913')).toBeVisible();
  await captureDocument(page, 'sign-in/mail');
});
