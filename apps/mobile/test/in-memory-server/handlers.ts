import { accountDeletionHandlers } from './account-deletion-handlers';
import { atlasHandlers } from './atlas-handlers';
import { authHandlers } from './auth-handlers';
import { billingHandlers } from './billing-handlers';
import { exportHandlers } from './export-handlers';
import { familyHandlers } from './family-handlers';
import { gedcomHandlers } from './gedcom-handlers';
import { inviteHandlers } from './invite-handlers';
import { attachmentHandlers } from './attachment-handlers';
import { searchHandlers } from './search-handlers';
import type { Handlers, RawHandler } from './handler';
import { serveMediaFile } from './media-files';
import { personHandlers } from './person-handlers';
import { promptHandlers } from './prompt-handlers';
import { recordingHandlers } from './recording-handlers';
import { serveUpload } from './upload-handlers';
import { placeHandlers } from './place-handlers';
import { storyHandlers } from './story-handlers';
import { transcriptHandlers } from './transcript-handlers';

export const handlers: Handlers = {
  ...attachmentHandlers,
  ...searchHandlers,
  ...accountDeletionHandlers,
  ...atlasHandlers,
  ...authHandlers,
  ...billingHandlers,
  ...exportHandlers,
  ...familyHandlers,
  ...gedcomHandlers,
  ...inviteHandlers,
  ...personHandlers,
  ...promptHandlers,
  ...recordingHandlers,
  ...placeHandlers,
  ...storyHandlers,
  ...transcriptHandlers,
};

export const rawHandlers: RawHandler[] = [serveUpload, serveMediaFile];
