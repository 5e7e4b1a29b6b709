import { accountDeletionHandlers } from './account-deletion-handlers';
import { authHandlers } from './auth-handlers';
import { billingHandlers } from './billing-handlers';
import { familyHandlers } from './family-handlers';
import { inviteHandlers } from './invite-handlers';
import type { Handlers, RawHandler } from './handler';
import { serveMediaFile } from './media-files';

export const handlers: Handlers = {
  ...accountDeletionHandlers,
  ...authHandlers,
  ...billingHandlers,
  ...familyHandlers,
  ...inviteHandlers,
};

export const rawHandlers: RawHandler[] = [serveMediaFile];
