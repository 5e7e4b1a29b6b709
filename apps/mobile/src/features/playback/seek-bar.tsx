import { spacing, sizes } from '@oftentold/tokens';
import Slider from '@react-native-community/slider';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../shared/components';
import { formatTimer } from '../../shared/i18n';
import { useTheme } from '../../shared/theme';
import { t } from './playback-text';
import { usePlayer, usePlayerState } from './player-context';
import { getTrackPositionMs, SKIP_MS } from './player-state';
import type { Track } from './track';
import { calculateBarHeights } from './waveform-bars';

const BAR_WIDTH = 3;
const BAR_PITCH = 6;
const MAX_BAR_LENGTH = 32;
/** Without a step, the slider has only 128 positions on Android. */
const SEEK_STEP_MS = 1_000;

interface SeekBarProps {
  track: Track;
  waveform: number[];
}

export function SeekBar({ track, waveform }: SeekBarProps): ReactElement {
  const { colors } = useTheme();
  const player = usePlayer();
  const [width, setWidth] = useState(0);
  const [dragPositionMs, setDragPositionMs] = useState<number | null>(null);
  const playerPositionMs = usePlayerState((state) => getTrackPositionMs(state, track.id));
  const positionMs = Math.min(dragPositionMs ?? playerPositionMs, track.durationMs);
  const barPaths = useMemo(() => createBarPaths(waveform, width), [waveform, width]);
  const playedBarCount = Math.ceil((positionMs / Math.max(1, track.durationMs)) * barPaths.length);
  const position = formatTimer(Math.floor(positionMs / 1000));
  const duration = formatTimer(Math.round(track.durationMs / 1000));

  function finishDrag(valueMs: number): void {
    player.seekTo(track, valueMs);
    setDragPositionMs(null);
  }

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityLabel={t('position')}
        aria-valuetext={t('positionValue', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          player.seekBy(track, nativeEvent.actionName === 'increment' ? SKIP_MS : -SKIP_MS)
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View aria-hidden>
          <View style={styles.waveform}>
            <Svg width={width} height={sizes.target} strokeWidth={BAR_WIDTH} strokeLinecap="round">
              <Path d={barPaths.slice(playedBarCount).join('')} stroke={colors.controlOutline} />
              <Path d={barPaths.slice(0, playedBarCount).join('')} stroke={colors.primary} />
            </Svg>
          </View>
          <Slider
            style={styles.slider}
            value={positionMs}
            maximumValue={track.durationMs}
            step={SEEK_STEP_MS}
            tapToSeek
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
            thumbTintColor="transparent"
            onSlidingStart={setDragPositionMs}
            onValueChange={(valueMs) =>
              setDragPositionMs((last) => (last === null ? null : valueMs))
            }
            onSlidingComplete={finishDrag}
          />
        </View>
      </View>
      <View aria-hidden style={styles.times}>
        <Text variant="mono" maxFontSizeMultiplier={1.5}>
          {position}
        </Text>
        <Text variant="mono" maxFontSizeMultiplier={1.5}>
          {duration}
        </Text>
      </View>
    </View>
  );
}

/** Without a waveform, the paths are segments of one horizontal line. */
function createBarPaths(waveform: number[], width: number): string[] {
  const barCount = Math.floor(width / BAR_PITCH);
  const pitch = (width - BAR_WIDTH) / Math.max(1, barCount - 1);
  if (waveform.length === 0) {
    return Array.from(
      { length: barCount - 1 },
      (_value, index) => `M${BAR_WIDTH / 2 + index * pitch} ${sizes.target / 2}h${pitch}`,
    );
  }
  return calculateBarHeights(waveform, barCount).map((height, barIndex) => {
    const length = Math.max(1, height * MAX_BAR_LENGTH);
    return `M${BAR_WIDTH / 2 + barIndex * pitch} ${(sizes.target - length) / 2}v${length}`;
  });
}

const styles = StyleSheet.create({
  waveform: {
    position: 'absolute',
    pointerEvents: 'none',
  },
  slider: {
    height: sizes.target,
  },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
  },
});
