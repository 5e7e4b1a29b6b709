import type {
  PhotoCameraProps,
  PickedFile,
} from '@oftentold/mobile/src/infrastructure/platform/attachment-services';
import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

async function captureFrame(video: HTMLVideoElement): Promise<PickedFile> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  const uri = URL.createObjectURL(blob);
  return { uri, name: 'photo.jpg', contentType: blob.type, sizeBytes: blob.size };
}

export function BrowserPhotoCamera({ ref, onError, style }: PhotoCameraProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const streamPromise = navigator.mediaDevices.getUserMedia({ video: true });
    streamPromise.then(
      (stream) => {
        if (videoRef.current) videoRef.current.srcObject = stream;
      },
      (error: Error) => reportError(error),
    );
    return () => {
      streamPromise.then(
        (stream) => stream.getTracks().forEach((track) => track.stop()),
        // The failure was reported above.
        () => undefined,
      );
    };
  }, []);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!videoRef.current) throw new Error('The camera preview is not mounted');
      return captureFrame(videoRef.current);
    },
  }));

  return (
    <View style={style}>
      <video ref={videoRef} autoPlay muted style={{ height: '100%', objectFit: 'cover' }} />
    </View>
  );
}
