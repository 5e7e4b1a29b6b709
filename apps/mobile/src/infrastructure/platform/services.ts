import type { AccountServices } from './account-services';
import type { AtlasServices } from './atlas-services';
import type { AttachmentServices } from './attachment-services';
import type { CoreServices } from './core-services';
import type { PlaybackServices } from './playback-services';
import type { RecordingServices } from './recording-services';

/** Everything that the app needs from the platform. An entry point passes it to `registerApp`. */
export type Services = CoreServices &
  AccountServices &
  AtlasServices &
  AttachmentServices &
  PlaybackServices &
  RecordingServices;
