import type { AxiosAdapter } from 'axios';
import { createFakeAccountServices } from './account-services';
import { createFakeAtlasServices } from './atlas-services';
import { createFakeAttachmentServices } from './attachment-services';
import { createFakeCoreServices } from './core-services';
import { createFakePlaybackServices } from './playback-services';
import { createFakeRecordingServices } from './recording-services';

export function createFakeServices(serverAdapter: AxiosAdapter) {
  const core = createFakeCoreServices(serverAdapter);
  return {
    ...core,
    ...createFakeAccountServices(),
    ...createFakeAtlasServices(),
    ...createFakeAttachmentServices(core),
    ...createFakePlaybackServices(),
    ...createFakeRecordingServices(core),
  };
}
