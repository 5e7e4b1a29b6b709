import { useEffect } from 'react';
import type { CameraPreviewProps } from '../../src/infrastructure/platform/recording-services';
import type { FakeCoreServices } from './core-services';
import { createFakePermission } from './permission';
import { createFakeRecorder } from './recording-recorder';

export function createFakeRecordingServices({ fileStore }: FakeCoreServices) {
  const videoRecorder = createFakeRecorder(fileStore.files, 'video/mp4');
  /** `props` are those of the last preview that rendered. */
  const camera: { isAvailable: boolean; props?: CameraPreviewProps } = { isAvailable: true };
  const wakeLock = { count: 0 };

  function CameraPreview(props: CameraPreviewProps) {
    useEffect(() => void (camera.props = props));
    useEffect(() => {
      if (camera.isAvailable) camera.props?.onReady?.(videoRecorder);
      else camera.props?.onInterrupted?.();
    }, []);
    return null;
  }

  return {
    microphonePermission: createFakePermission(),
    cameraPermission: createFakePermission(),
    voiceRecorder: createFakeRecorder(fileStore.files),
    videoRecorder,
    camera,
    CameraPreview,
    wakeLock,
    acquireWakeLock() {
      wakeLock.count += 1;
      return () => void (wakeLock.count -= 1);
    },
  };
}
