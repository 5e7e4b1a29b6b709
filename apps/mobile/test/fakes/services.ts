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
    ...createFakeAccountServices(core),
    ...createFakeAtlasServices(core),
    ...createFakeAttachmentServices(core),
    ...createFakePlaybackServices(core),
    ...createFakeRecordingServices(core),
  };
}

export type FakeServices = ReturnType<typeof createFakeServices>;
