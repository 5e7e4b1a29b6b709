import type { CameraPreviewProps } from '@oftentold/mobile/src/infrastructure/platform/recording-services';
import { type CSSProperties, type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { AUDIO_CONSTRAINTS, createStreamCapture, stopStream } from './recording-stream-capture';

export function BrowserCameraPreview({
  position,
  onReady,
  onInterrupted,
}: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);

  const handleStream = useEffectEvent((stream: MediaStream) => {
    if (videoRef.current) videoRef.current.srcObject = stream;
    onReady?.({
      prepareSegment: async (maxDurationSec) => createStreamCapture(stream.clone(), maxDurationSec),
    });
  });
  const handleError = useEffectEvent(() => onInterrupted?.());

  useEffect(() => {
    let isMounted = true;
    const facingMode = position === 'front' ? 'user' : 'environment';
    const request = navigator.mediaDevices.getUserMedia({
      audio: AUDIO_CONSTRAINTS,
      video: { facingMode, width: 1280, height: 720 },
    });
    request.then((stream) => isMounted && handleStream(stream), handleError);
    return () => {
      isMounted = false;
      // handleError has already reported a failed request.
      request.then(stopStream, () => {});
    };
  }, [position]);

  return <video ref={videoRef} autoPlay muted playsInline style={videoStyle} />;
}

const videoStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};
