import type {
  Permission,
  PermissionStatus,
} from '@oftentold/mobile/src/infrastructure/platform/permission';
import type { RecordingServices } from '@oftentold/mobile/src/infrastructure/platform/recording-services';
import { BrowserCameraPreview } from './recording-camera-preview';
import { AUDIO_CONSTRAINTS, createStreamCapture, stopStream } from './recording-stream-capture';

function createDevicePermission(name: 'microphone' | 'camera'): Permission {
  async function getStatus(): Promise<PermissionStatus> {
    const { state } = await navigator.permissions.query({ name });
    return state === 'prompt' ? 'undetermined' : state;
  }

  return {
    getStatus,
    async requestAccess() {
      const status = await getStatus();
      if (status !== 'undetermined') return status;
      const constraints = name === 'camera' ? { video: true } : { audio: true };
      try {
        stopStream(await navigator.mediaDevices.getUserMedia(constraints));
        return 'granted';
      } catch {
        // The browser rejects both when the user refuses and when there is no such device.
        return 'denied';
      }
    },
  };
}

function acquireWakeLock(): () => void {
  // A browser refuses the lock in a hidden tab, and keeps recording without it.
  const sentinel = navigator.wakeLock.request('screen').catch(() => null);
  return () => void sentinel.then((lock) => lock?.release());
}

export function createBrowserRecordingServices(): RecordingServices {
  return {
    microphonePermission: createDevicePermission('microphone'),
    cameraPermission: createDevicePermission('camera'),
    voiceRecorder: {
      async prepareSegment(maxDurationSec) {
        const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
        return createStreamCapture(stream, maxDurationSec);
      },
    },
    CameraPreview: BrowserCameraPreview,
    acquireWakeLock,
  };
}
