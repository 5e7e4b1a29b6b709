import { motion, spacing } from '@oftentold/tokens';
import { Image, type ImageSource } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from '../../shared/components';
import { t } from './attachment-text';
import {
  constrainTransform,
  fitSize,
  getSwipeDirection,
  MIN_SCALE,
  type Point,
  type Size,
  type StepDirection,
  zoomAroundPoint,
  type ZoomTransform,
} from './zoom-transform';

const DOUBLE_TAP_SCALE = 2.5;
const BUTTON_ZOOM_FACTOR = 1.8;
const INITIAL_SIZE: Size = { width: 1, height: 1 };

interface ZoomableImageProps {
  source: ImageSource;
  /** Shown until `source` has loaded. */
  placeholder: ImageSource | null;
  label: string;
  onError: () => void;
  onSwipe: (direction: StepDirection) => void;
}

export function ZoomableImage({
  source,
  placeholder,
  label,
  onError,
  onSwipe,
}: ZoomableImageProps): ReactElement {
  const [viewport, setViewport] = useState(INITIAL_SIZE);
  const [imageSize, setImageSize] = useState(INITIAL_SIZE);
  const scale = useSharedValue(MIN_SCALE);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function applyTransform(requested: ZoomTransform, isAnimated: boolean): void {
    'worklet';
    const next = constrainTransform(requested, fitSize(imageSize, viewport), viewport);
    const timing = { duration: motion.slowMs };
    scale.set(isAnimated ? withTiming(next.scale, timing) : next.scale);
    x.set(isAnimated ? withTiming(next.x, timing) : next.x);
    y.set(isAnimated ? withTiming(next.y, timing) : next.y);
  }

  function zoomTo(nextScale: number, viewportPoint: Point, isAnimated: boolean): void {
    'worklet';
    const current = { scale: scale.get(), x: x.get(), y: y.get() };
    const focus = {
      x: viewportPoint.x - viewport.width / 2,
      y: viewportPoint.y - viewport.height / 2,
    };
    applyTransform(zoomAroundPoint(current, nextScale, focus), isAnimated);
  }

  function zoomCenterBy(factor: number): void {
    zoomTo(scale.get() * factor, { x: viewport.width / 2, y: viewport.height / 2 }, true);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) =>
      zoomTo(scale.get() * scaleChange, { x: focalX, y: focalY }, false),
    ),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) =>
        applyTransform({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY }, false),
      ),
    // A separate one-finger gesture, so that the end of a pinch never counts as a swipe.
    Gesture.Pan()
      .maxPointers(1)
      .onEnd(({ translationX, translationY }, isSuccess) => {
        const direction = getSwipeDirection(scale.get(), { x: translationX, y: translationY });
        if (isSuccess && direction) scheduleOnRN(onSwipe, direction);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((tap) => zoomTo(scale.get() > MIN_SCALE ? MIN_SCALE : DOUBLE_TAP_SCALE, tap, true)),
  );
  const imageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={label}
          onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
          style={styles.container}
        >
          <Animated.View aria-hidden style={[styles.content, imageStyle]}>
            <Image
              source={source}
              placeholder={placeholder}
              contentFit="contain"
              placeholderContentFit="contain"
              allowDownscaling={false}
              onLoad={({ source: { width, height } }) => setImageSize({ width, height })}
              onError={onError}
              style={styles.fill}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="minus"
          label={t('zoomOut')}
          variant="tonal"
          onPress={() => zoomCenterBy(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="add"
          label={t('zoomIn')}
          variant="tonal"
          onPress={() => zoomCenterBy(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
  },
  // The parent handles every gesture.
  content: {
    flex: 1,
    pointerEvents: 'none',
  },
  fill: {
    flex: 1,
  },
  zoomButtons: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.md,
    flexDirection: 'row',
    gap: spacing.sm,
  },
});
