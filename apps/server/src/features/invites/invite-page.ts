import { formatInviteCode, inviteCodeSchema } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { renderCodeDocument } from '../../infrastructure/code-document';

/** The path of the landing page, and of the app's Join screen. */
export const INVITE_PAGE_PATH = '/join';

const APP_URL_PREFIX = 'oftentold:/';
const pageQuerySchema = z.object({ code: inviteCodeSchema });

export function createInviteUrl(urlPrefix: string, code: string): string {
  return `${urlPrefix}${INVITE_PAGE_PATH}?code=${code}`;
}

function renderInvitePage(code: string): string {
  return renderCodeDocument({
    title: 'Your family has invited you to read their stories',
    code: formatInviteCode(code),
    instruction: 'This code is for you alone. Reading and listening are free.',
    link: { label: 'Open in Oftentold', url: createInviteUrl(APP_URL_PREFIX, code) },
    footnote:
      'No app yet? Install Oftentold on your phone, sign in, choose Join a family and enter this code.',
  });
}

function renderIncompleteLinkPage(): string {
  return renderCodeDocument({
    title: 'This invitation link is incomplete',
    code: '····-····',
    instruction: 'Look for the eight-character code in the message that you were sent.',
    footnote: 'Open Oftentold on your phone, sign in, choose Join a family and enter the code.',
  });
}

/** Shown when the phone does not open the app for the link. It reads no data, so it cannot confirm a code. */
export function registerInvitePage(app: FastifyInstance): void {
  app.get(INVITE_PAGE_PATH, { schema: { hide: true } }, (request, reply) => {
    const query = pageQuerySchema.safeParse(request.query);
    return reply
      .status(query.success ? 200 : 400)
      .type('text/html; charset=utf-8')
      .send(query.success ? renderInvitePage(query.data.code) : renderIncompleteLinkPage());
  });
}
