import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, CommonResolutions, useVideoOutput } from 'react-native-vision-camera';
import { reportError } from '../../monitoring/monitoring';
import { type CameraPreviewProps, VIDEO_BITS_PER_SECOND } from '../recording-services';
import { useServices } from '../services-context';
import { createVideoRecorder, VIDEO_FILE_TYPE } from './recording-video-recorder';

export function NativeCameraPreview({
  position,
  onReady,
  onInterrupted,
}: CameraPreviewProps): ReactElement {
  const services = useServices();
  // enablePersistentRecorder stays off: on iOS it uses a writer that makes no movie fragments.
  const videoOutput = useVideoOutput({
    targetResolution: CommonResolutions.HD_16_9,
    targetBitRate: VIDEO_BITS_PER_SECOND,
    enableAudio: true,
    fileType: VIDEO_FILE_TYPE,
  });

  return (
    <Camera
      isActive
      device={position}
      outputs={[videoOutput]}
      resizeMode="cover"
      // Android's default SurfaceView ignores its parent's rounded corners and screen transitions.
      implementationMode="compatible"
      onStarted={() => onReady?.(createVideoRecorder(videoOutput, services))}
      onInterruptionStarted={() => onInterrupted?.()}
      onError={(error) => {
        reportError(error);
        onInterrupted?.();
      }}
      style={StyleSheet.absoluteFill}
    />
  );
}
