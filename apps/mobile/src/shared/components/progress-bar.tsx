import { type ColorName, radius } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessibility label. */
  label: string;
  color?: ColorName;
}

export function ProgressBar({
  progress,
  label,
  color = 'primary',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  fill: {
    height: '100%',
    borderRadius: radius.pill,
  },
}));
