import { motion } from '@oftentold/tokens';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { clampValue } from '../../shared/clamp-value';
import { type Camera, getPanRange, MAX_SCALE, zoomCamera } from './camera';
import type { Size } from './layout/geometry';

const DOUBLE_TAP_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_MAX_DISTANCE = 16;

/** The camera's state on the UI thread. */
interface CameraValues {
  x: SharedValue<number>;
  y: SharedValue<number>;
  scale: SharedValue<number>;
  lastPanTimeMs: SharedValue<number>;
}

export function readCamera({ x, y, scale }: CameraValues): Camera {
  'worklet';
  return { x: x.get(), y: y.get(), scale: scale.get() };
}

export function animateCamera({ x, y, scale }: CameraValues, camera: Camera): void {
  'worklet';
  const timing = { duration: motion.slowMs, easing: Easing.out(Easing.cubic) };
  x.set(withTiming(camera.x, timing));
  y.set(withTiming(camera.y, timing));
  scale.set(withTiming(camera.scale, timing));
}

/** Pan, pinch and double tap. Every handler runs on the UI thread. */
export function createCameraGesture(
  values: CameraValues,
  content: Size,
  viewport: Size,
): ComposedGesture {
  const { x, y, scale, lastPanTimeMs } = values;

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(() => {
      cancelAnimation(x);
      cancelAnimation(y);
    })
    .onChange(({ changeX, changeY }) => {
      x.set(
        clampValue(x.get() + changeX, getPanRange(content.width * scale.get(), viewport.width)),
      );
      y.set(
        clampValue(y.get() + changeY, getPanRange(content.height * scale.get(), viewport.height)),
      );
    })
    .onEnd(({ velocityX, velocityY }) => {
      lastPanTimeMs.set(Date.now());
      const rangeX = getPanRange(content.width * scale.get(), viewport.width);
      const rangeY = getPanRange(content.height * scale.get(), viewport.height);
      x.set(withDecay({ velocity: velocityX, clamp: rangeX }));
      y.set(withDecay({ velocity: velocityY, clamp: rangeY }));
    });

  const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
    const camera = zoomCamera(
      readCamera(values),
      { x: focalX, y: focalY },
      scale.get() * scaleChange,
    );
    x.set(camera.x);
    y.set(camera.y);
    scale.set(camera.scale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
    .onStart((anchor) => {
      const nextScale = scale.get() * DOUBLE_TAP_ZOOM_FACTOR;
      animateCamera(
        values,
        zoomCamera(readCamera(values), anchor, nextScale > MAX_SCALE ? 1 : nextScale),
      );
    });

  return Gesture.Simultaneous(pan, pinch, doubleTap);
}
