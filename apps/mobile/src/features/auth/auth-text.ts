import { ApiError, signInLockSchema } from '@oftentold/contracts';
import dayjs from 'dayjs';
import { UnreachableError } from '../../infrastructure/api/api-errors';
import { createTranslator, formatDateTime, formatTime, getErrorMessage } from '../../shared/i18n';

export const t = createTranslator({
  welcome: {
    appName: 'Oftentold',
    headline: 'They tell the story.',
    subheadline: 'It becomes their book.',
    coverNames: { left: 'Ben', center: 'Ada', right: 'Rosa' },
    invited: 'Sign in to accept your invitation.',
    emailLabel: 'Your e-mail',
    emailPlaceholder: 'name@example.com',
    emailError: 'Enter your e-mail address, like name@example.com.',
    sendCode: 'Send me a code',
    usePasskey: 'Use a passkey',
    passkeyCancelled: 'No passkey was used. Try again, or get a code by e-mail.',
    about: 'About and privacy',
  },
  code: {
    eyebrow: 'Sign in',
    title: 'Check your e-mail',
    instruction: 'We sent a 6-digit code to',
    label: 'Sign-in code',
    incomplete: 'Enter all 6 digits.',
    submit: 'Sign in',
    resend: 'Send a new code',
    resendCountdown: 'You can ask for a new code in %{time}',
    resent: 'A new code is on its way. Use the newest one.',
    hint: 'Nothing yet? Look in your junk folder.',
  },
  passkeys: {
    title: 'Passkeys',
    eyebrow: 'Account',
    offerTitle: 'Skip the code next time',
    explanation: 'A passkey signs you in with your face, fingerprint or screen lock.',
    create: 'Create a passkey',
    skip: 'Not now',
    created: 'Your passkey is ready.',
    cancelled: 'No passkey was created.',
    emptyTitle: 'No passkeys yet',
    unsupported: 'This phone can’t create passkeys. You can always sign in with a code by e-mail.',
    added: 'Added %{date}',
    lastUsed: 'Last used %{date}',
    removeLabel: 'Remove passkey %{deviceName}',
    removeTitle: 'Remove this passkey?',
    removeMessage: 'It will stop signing you in. You can still sign in with a code by e-mail.',
    removed: 'Passkey removed.',
  },
  errors: {
    code_invalid: 'That code isn’t right. Use the one in our newest message.',
    code_expired: 'That code has expired. Send a new one below.',
    sign_in_locked:
      'Too many wrong codes. You can try again at %{time}, or go back and use a passkey.',
    mail_delivery_failed: 'We couldn’t send the e-mail. Check the address and try again.',
    passkey_invalid: 'That passkey didn’t work. Please try again.',
    passkey_unknown: 'That passkey was removed from its account. Get a code by e-mail instead.',
    passkey_failed:
      'Your phone couldn’t use a passkey. It may already have one, or its screen lock may be off.',
    too_many_passkeys: 'You have as many passkeys as an account can hold. Remove one first.',
  },
});

function formatLockEnd(error: Error): string {
  const lock = signInLockSchema.safeParse('details' in error && error.details).data;
  if (!lock) return '';
  const isToday = dayjs().isSame(lock.lockedUntil, 'day');
  return isToday ? formatTime(lock.lockedUntil) : formatDateTime(lock.lockedUntil);
}

export function getSignInErrorMessage(error: Error): string {
  return getErrorMessage(error, {
    code_invalid: t('errors.code_invalid'),
    code_expired: t('errors.code_expired'),
    sign_in_locked: t('errors.sign_in_locked', { time: formatLockEnd(error) }),
    mail_delivery_failed: t('errors.mail_delivery_failed'),
  });
}

export function getPasskeyErrorMessage(error: Error): string {
  // Any other error comes from the platform's credential API.
  if (!(error instanceof ApiError || error instanceof UnreachableError))
    return t('errors.passkey_failed');
  return getErrorMessage(error, {
    passkey_invalid: t('errors.passkey_invalid'),
    passkey_unknown: t('errors.passkey_unknown'),
    too_many_passkeys: t('errors.too_many_passkeys'),
  });
}
