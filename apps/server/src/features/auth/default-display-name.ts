import { MAX_NAME_LENGTH } from '@oftentold/contracts';

/** Suggests a name from the local part of `email`: `clara.costa+app@…` gives `Clara Costa`. */
export function createDefaultDisplayName(email: string): string {
  const mailboxName = email.replace(/[+@].*$/, '');
  const words = mailboxName.match(/[a-z]+/g) ?? [email];
  return words
    .map((word) => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, MAX_NAME_LENGTH);
}
