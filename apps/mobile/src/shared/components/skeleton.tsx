import { radius as radiusTokens, spacing } from '@oftentold/tokens';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { commonText } from '../i18n';
import { useTheme } from '../theme';

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({
  width = '100%',
  height = 20,
  radius = radiusTokens.control,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style]}
    />
  );
}

interface SkeletonGroupProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses its skeletons, unless Reduce Motion is on, and exposes them as one progress indicator. */
export function SkeletonGroup({ style, children }: SkeletonGroupProps): ReactElement {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={commonText('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: {
    gap: spacing.md,
  },
});
