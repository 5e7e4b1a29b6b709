import type { Mailer, MailMessage } from '../src/infrastructure/mail/mailer';

export interface FakeMailer extends Mailer {
  sentMessages: MailMessage[];
}

export function createFakeMailer(): FakeMailer {
  const sentMessages: MailMessage[] = [];
  return {
    sentMessages,
    sendMail: async (message) => {
      sentMessages.push(message);
    },
  };
}
