import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@oftentold/contracts';
import { renderCodeDocument } from '../../infrastructure/code-document';
import type { MailMessage } from '../../infrastructure/mail/mailer';

const INSTRUCTION = `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. It works once.`;
const FOOTNOTE =
  'If you did not ask for a code, you can ignore this message. Never pass the code on to anyone.';

export function createSignInCodeMail(email: string, code: string): MailMessage {
  return {
    to: email,
    // Mail apps offer a code for autofill when the subject names it as one.
    subject: `${code} is your Oftentold sign-in code`,
    text: `Your Oftentold sign-in code is ${code}\n\n${INSTRUCTION}\n\n${FOOTNOTE}\n`,
    html: renderCodeDocument({
      title: 'Your sign-in code',
      code,
      instruction: INSTRUCTION,
      footnote: FOOTNOTE,
    }),
  };
}
