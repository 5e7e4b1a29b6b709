import { type ReactElement, useImperativeHandle } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { PhotoCameraProps } from '../attachment-services';
import { describePickedFile } from './attachment-pickers';

export function NativePhotoCamera({ ref, onError, style }: PhotoCameraProps): ReactElement {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({}, {});
      return describePickedFile(`file://${filePath}`, null, 'image/jpeg');
    },
  }));

  return (
    <Camera
      isActive
      device="back"
      outputs={[photoOutput]}
      resizeMode="contain"
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onError={onError}
      style={style}
    />
  );
}
