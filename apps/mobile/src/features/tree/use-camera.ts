import { motion } from '@oftentold/tokens';
import { useCallback, useMemo, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import {
  type AnimatedStyle,
  cancelAnimation,
  Easing,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  type Camera,
  clampValue,
  getMountedArea,
  getPanRange,
  MAX_SCALE,
  zoomCamera,
} from './camera';
import type { Rectangle, Size } from './layout/geometry';

const TIMING = { duration: motion.slowMs, easing: Easing.out(Easing.cubic) };
const DOUBLE_TAP_ZOOM_FACTOR = 1.6;
const DOUBLE_TAP_MAX_DISTANCE = 16;
const PRESS_AFTER_PAN_DELAY_MS = 150;

interface CameraView {
  mountedArea: Rectangle;
  scalePercent: number;
}

export interface CameraControls extends CameraView {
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

/** Runs pan, pinch and double tap on the UI thread. React re-renders only when the view changes. */
export function useCamera(initialCamera: Camera, content: Size, viewport: Size): CameraControls {
  const { width: contentWidth, height: contentHeight } = content;
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);
  const lastPanTimeMs = useSharedValue(0);
  const [view, setView] = useState(() => getCameraView(initialCamera, viewport));

  const getCamera = useCallback((): Camera => {
    'worklet';
    return { x: x.get(), y: y.get(), scale: scale.get() };
  }, [x, y, scale]);

  const moveCamera = useCallback(
    (camera: Camera): void => {
      'worklet';
      x.set(withTiming(camera.x, TIMING));
      y.set(withTiming(camera.y, TIMING));
      scale.set(withTiming(camera.scale, TIMING));
    },
    [x, y, scale],
  );

  useAnimatedReaction(
    () => getCameraView({ x: x.get(), y: y.get(), scale: scale.get() }, viewport),
    (current, previous) => {
      if (JSON.stringify(current) !== JSON.stringify(previous)) scheduleOnRN(setView, current);
    },
    [viewport],
  );

  const gesture = useMemo(() => {
    const pan = Gesture.Pan()
      .averageTouches(true)
      .onStart(() => [x, y, scale].forEach((value) => cancelAnimation(value)))
      .onChange(({ changeX, changeY }) => {
        x.set(
          clampValue(x.get() + changeX, getPanRange(contentWidth * scale.get(), viewport.width)),
        );
        y.set(
          clampValue(y.get() + changeY, getPanRange(contentHeight * scale.get(), viewport.height)),
        );
      })
      .onEnd(({ velocityX, velocityY }) => {
        lastPanTimeMs.set(Date.now());
        x.set(
          withDecay({
            velocity: velocityX,
            clamp: getPanRange(contentWidth * scale.get(), viewport.width),
          }),
        );
        y.set(
          withDecay({
            velocity: velocityY,
            clamp: getPanRange(contentHeight * scale.get(), viewport.height),
          }),
        );
      });

    const pinch = Gesture.Pinch().onChange(({ focalX, focalY, scaleChange }) => {
      const camera = zoomCamera(getCamera(), { x: focalX, y: focalY }, scale.get() * scaleChange);
      x.set(camera.x);
      y.set(camera.y);
      scale.set(camera.scale);
    });

    const doubleTap = Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_MAX_DISTANCE)
      .onStart((anchor) => {
        const nextScale = scale.get() * DOUBLE_TAP_ZOOM_FACTOR;
        moveCamera(zoomCamera(getCamera(), anchor, nextScale > MAX_SCALE ? 1 : nextScale));
      });

    return Gesture.Simultaneous(pan, pinch, doubleTap);
  }, [x, y, scale, lastPanTimeMs, contentWidth, contentHeight, viewport, getCamera, moveCamera]);

  // A view scales around its center, whereas the camera's origin is the top left corner.
  const contentStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() - ((1 - scale.get()) * contentWidth) / 2 },
      { translateY: y.get() - ((1 - scale.get()) * contentHeight) / 2 },
      { scale: scale.get() },
    ],
  }));

  function zoomBy(factor: number): void {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    moveCamera(zoomCamera(getCamera(), center, scale.get() * factor));
  }

  const isEndOfPan = useCallback(
    () => Date.now() - lastPanTimeMs.get() < PRESS_AFTER_PAN_DELAY_MS,
    [lastPanTimeMs],
  );

  return { ...view, gesture, contentStyle, moveCamera, zoomBy, isEndOfPan };
}
