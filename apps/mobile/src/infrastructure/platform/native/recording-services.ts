import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { reportError } from '../../monitoring/monitoring';
import type { CoreServices } from '../core-services';
import type { RecordingServices } from '../recording-services';
import { NativeCameraPreview } from './recording-camera-preview';
import { cameraPermission, microphonePermission } from './recording-permissions';
import { nativeVoiceRecorder } from './recording-voice-recorder';

export function createNativeRecordingServices({ createId }: CoreServices): RecordingServices {
  return {
    microphonePermission,
    cameraPermission,
    voiceRecorder: nativeVoiceRecorder,
    CameraPreview: NativeCameraPreview,
    acquireWakeLock() {
      const tag = createId();
      activateKeepAwakeAsync(tag).catch(reportError);
      return () => void deactivateKeepAwake(tag).catch(reportError);
    },
  };
}
