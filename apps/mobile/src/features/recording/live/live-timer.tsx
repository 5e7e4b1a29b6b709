import { radius, spacing } from '@oftentold/tokens';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../shared/components';
import { formatTimer } from '../../../shared/i18n';
import { createThemedStyles } from '../../../shared/theme';
import { joinLabels } from '../../story/story-labels';
import type { DurationLimit } from '../recording-limits';
import type { SessionState } from '../recording-session';
import { formatRemainingTime, t } from '../recording-text';

interface LiveTimerProps {
  state: SessionState;
  limit: DurationLimit;
}

export function LiveTimer({ state: { status, durationMs }, limit }: LiveTimerProps): ReactElement {
  const styles = useStyles();
  const time = formatTimer(durationMs / 1000).padStart(5, '0');
  const remainingTime = formatRemainingTime(limit.maxDurationSec - durationMs / 1000);
  return (
    <View style={styles.container}>
      <Text
        role="timer"
        aria-label={t('live.recordedTime', { time })}
        variant="timer"
        maxFontSizeMultiplier={1.1}
      >
        {time}
      </Text>
      <View style={styles.status}>
        <View style={[styles.dot, status === 'recording' && styles.recordingDot]} />
        <Text variant="secondary" maxFontSizeMultiplier={1.5} style={styles.statusText}>
          {joinLabels([t(`live.${status}`), remainingTime])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    alignItems: 'center',
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  statusText: {
    flexShrink: 1,
  },
  dot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.controlOutline,
  },
  recordingDot: {
    backgroundColor: colors.recording,
  },
}));
