import { accountDeletionHandlers } from './account-deletion-handlers';
import { authHandlers } from './auth-handlers';
import { billingHandlers } from './billing-handlers';
import { familyHandlers } from './family-handlers';
import { inviteHandlers } from './invite-handlers';
import type { Handlers, RawHandler } from './handler';
import { serveMediaFile } from './media-files';
import { personHandlers } from './person-handlers';
import { recordingHandlers } from './recording-handlers';
import { serveUpload } from './upload-handlers';
import { placeHandlers } from './place-handlers';
import { storyHandlers } from './story-handlers';
import { transcriptHandlers } from './transcript-handlers';

export const handlers: Handlers = {
  ...accountDeletionHandlers,
  ...authHandlers,
  ...billingHandlers,
  ...familyHandlers,
  ...inviteHandlers,
  ...personHandlers,
  ...recordingHandlers,
  ...placeHandlers,
  ...storyHandlers,
  ...transcriptHandlers,
};

export const rawHandlers: RawHandler[] = [serveUpload, serveMediaFile];
