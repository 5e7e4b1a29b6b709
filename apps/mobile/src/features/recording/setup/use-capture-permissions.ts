import type { MediaType } from '@oftentold/contracts';
import { usePermission } from '../../../infrastructure/platform/permission';
import { useServices } from '../../../infrastructure/platform/services-context';

export type CaptureDevice = 'microphone' | 'camera';

interface CapturePermissions {
  /** The first device that `mediaType` needs and the user has refused. */
  deniedDevice: CaptureDevice | null;
  canPreviewCamera: boolean;
  /** Resolves to true when every device that the media type needs is granted. */
  requestPermissions(mediaType: MediaType): Promise<boolean>;
}

export function useCapturePermissions(mediaType: MediaType): CapturePermissions {
  const services = useServices();
  const microphone = usePermission(services.microphonePermission);
  const camera = usePermission(services.cameraPermission);

  function findDeniedDevice(): CaptureDevice | null {
    if (microphone.status === 'denied') return 'microphone';
    return mediaType === 'video' && camera.status === 'denied' ? 'camera' : null;
  }

  return {
    deniedDevice: findDeniedDevice(),
    canPreviewCamera: microphone.status === 'granted' && camera.status === 'granted',
    requestPermissions: async (requestedType) =>
      (await microphone.requestAccess()) &&
      (requestedType === 'audio' || (await camera.requestAccess())),
  };
}
