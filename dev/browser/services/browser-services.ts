import type { Services } from '@oftentold/mobile/src/infrastructure/platform/services';
import { createBrowserAccountServices } from './account-services';
import { createBrowserAtlasServices } from './atlas-services';
import { createBrowserAttachmentServices } from './attachment-services';
import { createBrowserCoreServices } from './core-services';
import { createBrowserPlaybackServices } from './playback-services';
import { createBrowserRecordingServices } from './recording-services';

export function createBrowserServices(apiBaseUrl: string): Services {
  const core = createBrowserCoreServices(apiBaseUrl);
  return {
    ...core,
    ...createBrowserAccountServices(core),
    ...createBrowserAtlasServices(),
    ...createBrowserAttachmentServices(core),
    ...createBrowserPlaybackServices(),
    ...createBrowserRecordingServices(),
  };
}
