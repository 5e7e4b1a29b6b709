import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Backend } from './backend';
import type { Phone } from './phone';

export function createEmail(): string {
  return `rosa+${randomUUID().slice(0, 8)}@example.com`;
}

/** Starts on Welcome and ends on code entry. */
export async function requestSignInCode(page: Page, email: string): Promise<void> {
  await page.getByLabel('Your e-mail').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Sign-in code').waitFor();
}

export async function signInWithCode(page: Page, backend: Backend, email: string): Promise<void> {
  await requestSignInCode(page, email);
  await page.getByLabel('Sign-in code').fill(backend.getSignInCode(email));
}

/** Adds a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator({ devTools }: Phone): Promise<void> {
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
