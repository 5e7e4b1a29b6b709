import { radius } from '@oftentold/tokens';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../../shared/theme';
import type { RecordingSession } from '../recording-session';
import { t } from '../recording-text';
import { convertLevelToPercent } from '../waveform';

const BAR_COUNT = 47;
const BAR_WIDTH = 3;

interface LevelBarsProps {
  session: RecordingSession;
  isActive: boolean;
  height: number;
}

/** The input levels of the last few seconds, newest on the right. */
export function LevelBars({ session, isActive, height }: LevelBarsProps): ReactElement {
  const styles = useStyles();
  const [percents, setPercents] = useState<number[]>(() => Array(BAR_COUNT).fill(0));

  useEffect(
    () =>
      session.store.subscribe(({ levelDb, durationMs }, previousState) => {
        if (levelDb === null || durationMs === previousState.durationMs) return;
        setPercents((previous) => [...previous.slice(1), convertLevelToPercent(levelDb)]);
      }),
    [session],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={t('live.inputLevel')}
      style={[styles.bars, { height }, !isActive && styles.inactive]}
    >
      {percents.map((percent, index) => (
        <View key={index} style={[styles.bar, { height: `${percent}%` }]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  inactive: {
    opacity: 0.35,
  },
  bar: {
    width: BAR_WIDTH,
    minHeight: BAR_WIDTH + 1,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
