import type { FastifyInstance } from 'fastify';
import { registerAccountDeletionRoutes } from '../features/account-deletion/account-deletion-routes';
import { registerAtlasRoutes } from '../features/atlas/atlas-routes';
import { registerAttachmentRoutes } from '../features/attachments/attachment-routes';
import { registerAuthRoutes } from '../features/auth/auth-routes';
import { registerBillingRoutes } from '../features/billing/billing-routes';
import { registerExportRoutes } from '../features/exports/export-routes';
import { registerFamilyRoutes } from '../features/families/family-routes';
import { registerGedcomRoutes } from '../features/gedcom/gedcom-routes';
import { registerHealthRoutes } from '../features/health/health-routes';
import { registerInviteRoutes } from '../features/invites/invite-routes';
import { registerMediaRoutes } from '../features/media/media-routes';
import { registerPasskeyRoutes } from '../features/passkeys/passkey-routes';
import { registerPersonRoutes } from '../features/persons/person-routes';
import { registerPlaceRoutes } from '../features/places/place-routes';
import { registerPromptRoutes } from '../features/prompts/prompt-routes';
import { registerRecordingRoutes } from '../features/recordings/recording-routes';
import { registerSearchRoutes } from '../features/search/search-routes';
import { registerStoryRoutes } from '../features/stories/story-routes';
import { registerTranscriptRoutes } from '../features/transcripts/transcript-routes';
import { registerUploadRoutes } from '../features/uploads/upload-routes';
import type { PurchaseVerifier } from '../features/billing/purchase-verifier';
import type { ServerDependencies } from '../infrastructure/server-dependencies';

export interface ApiDependencies extends ServerDependencies {
  purchaseVerifier: PurchaseVerifier;
}

export function registerRoutes(app: FastifyInstance, dependencies: ApiDependencies): void {
  registerAccountDeletionRoutes(app, dependencies);
  registerAtlasRoutes(app, dependencies);
  registerAttachmentRoutes(app, dependencies);
  registerAuthRoutes(app, dependencies);
  registerBillingRoutes(app, dependencies);
  registerExportRoutes(app, dependencies);
  registerFamilyRoutes(app, dependencies);
  registerGedcomRoutes(app, dependencies);
  registerHealthRoutes(app, dependencies);
  registerInviteRoutes(app, dependencies);
  registerMediaRoutes(app, dependencies);
  registerPasskeyRoutes(app, dependencies);
  registerPersonRoutes(app, dependencies);
  registerPlaceRoutes(app, dependencies);
  registerPromptRoutes(app, dependencies);
  registerRecordingRoutes(app, dependencies);
  registerSearchRoutes(app, dependencies);
  registerStoryRoutes(app, dependencies);
  registerTranscriptRoutes(app, dependencies);
  registerUploadRoutes(app, dependencies);
}
