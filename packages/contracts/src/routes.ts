import { accountDeletionRoutes } from './account-deletion';
import { atlasRoutes } from './atlas';
import { attachmentRoutes } from './attachments';
import { authRoutes } from './auth';
import { billingRoutes } from './billing';
import { exportRoutes } from './exports';
import { familyRoutes } from './families';
import { gedcomRoutes } from './gedcom';
import { inviteRoutes } from './invites';
import { passkeyRoutes } from './passkeys';
import { personRoutes } from './persons';
import { placeRoutes } from './places';
import { promptRoutes } from './prompts';
import { recordingRoutes } from './recordings';
import { searchRoutes } from './search';
import { storyRoutes } from './stories';
import { transcriptRoutes } from './transcripts';

export const routes = {
  ...accountDeletionRoutes,
  ...atlasRoutes,
  ...attachmentRoutes,
  ...authRoutes,
  ...billingRoutes,
  ...exportRoutes,
  ...familyRoutes,
  ...gedcomRoutes,
  ...inviteRoutes,
  ...passkeyRoutes,
  ...personRoutes,
  ...placeRoutes,
  ...promptRoutes,
  ...recordingRoutes,
  ...searchRoutes,
  ...storyRoutes,
  ...transcriptRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
