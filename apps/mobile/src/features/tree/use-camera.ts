import { useCallback, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { type Camera, getMountedArea, zoomCamera } from './camera';
import { animateCamera, createCameraGesture, readCamera } from './camera-gesture';
import type { Rectangle, Size } from './layout/geometry';

const PRESS_AFTER_PAN_DELAY_MS = 150;

interface CameraView {
  mountedArea: Rectangle;
  scalePercent: number;
}

interface CameraControls extends CameraView {
  gesture: ComposedGesture;
  contentStyle: AnimatedStyle<ViewStyle>;
  moveCamera: (camera: Camera) => void;
  zoomBy: (factor: number) => void;
  /** True when a press is only the release at the end of a pan. */
  isEndOfPan: () => boolean;
}

function getCameraView(camera: Camera, viewport: Size): CameraView {
  'worklet';
  return {
    mountedArea: getMountedArea(camera, viewport),
    scalePercent: Math.round(camera.scale * 20) * 5,
  };
}

/** The camera moves on the UI thread. React re-renders only when the `CameraView` changes. */
export function useCamera(
  initialCamera: Camera,
  { width, height }: Size,
  viewport: Size,
): CameraControls {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const lastPanTimeMs = useSharedValue(0);
  const values = useMemo(() => ({ x, y, scale, lastPanTimeMs }), [x, y, scale, lastPanTimeMs]);
  const [view, setView] = useState(() => getCameraView(initialCamera, viewport));

  useAnimatedReaction(
    () => getCameraView({ x: x.get(), y: y.get(), scale: scale.get() }, viewport),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) scheduleOnRN(setView, current);
    },
  );

  // A view scales around its center, whereas the camera's origin is the top left corner.
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() - ((1 - scale.get()) * width) / 2 },
      { translateY: y.get() - ((1 - scale.get()) * height) / 2 },
      { scale: scale.get() },
    ],
  }));

  const gesture = useMemo(
    () => createCameraGesture(values, { width, height }, viewport),
    [values, width, height, viewport],
  );
  const moveCamera = useCallback((camera: Camera) => animateCamera(values, camera), [values]);
  const isEndOfPan = useCallback(
    () => Date.now() - lastPanTimeMs.get() < PRESS_AFTER_PAN_DELAY_MS,
    [lastPanTimeMs],
  );

  function zoomBy(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    moveCamera(zoomCamera(readCamera(values), center, scale.get() * factor));
  }

  return { ...view, gesture, contentStyle, moveCamera, zoomBy, isEndOfPan };
}
