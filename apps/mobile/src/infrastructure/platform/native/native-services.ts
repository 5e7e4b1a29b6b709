import type { Services } from '../services';
import { createNativeAccountServices } from './account-services';
import { createNativeAtlasServices } from './atlas-services';
import { createNativeAttachmentServices } from './attachment-services';
import { createNativeCoreServices } from './core-services';
import { createNativePlaybackServices } from './playback-services';
import { createNativeRecordingServices } from './recording-services';

export function createNativeServices(apiBaseUrl: string): Services {
  const core = createNativeCoreServices(apiBaseUrl);
  return {
    ...core,
    ...createNativeAccountServices(),
    ...createNativeAtlasServices(),
    ...createNativeAttachmentServices(core),
    ...createNativePlaybackServices(),
    ...createNativeRecordingServices(core),
  };
}
