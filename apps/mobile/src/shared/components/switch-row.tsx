import { motion, radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { createThemedStyles } from '../theme';
import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 20;
const TRACK_INSET = 5;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the control, and one accessibility element. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fastMs }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack, isDisabled && styles.disabled]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button + 2,
    paddingVertical: spacing.md,
  },
  labels: {
    flex: 1,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_INSET,
    padding: TRACK_INSET - 1,
    borderWidth: 1,
    borderColor: colors.controlOutline,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceMuted,
  },
  activeTrack: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  disabled: {
    opacity: 0.45,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOutline,
  },
  activeThumb: {
    backgroundColor: colors.onPrimary,
  },
}));
