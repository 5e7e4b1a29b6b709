import { radius, sizes, spacing } from '@oftentold/tokens';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { FieldMessage, IconButton, Text, Touchable, useIsOnline } from '../../shared/components';
import { formatNumber } from '../../shared/i18n';
import { createThemedStyles, useTheme } from '../../shared/theme';
import { t } from './playback-text';
import { useIsTrackPlaying, usePlayer, usePlayerState } from './player-context';
import { getNextRate, SKIP_MS } from './player-state';
import { SeekBar } from './seek-bar';
import type { Track } from './track';

interface PlayerControlsProps {
  track: Track;
  waveform: number[];
  /** A control for the end of the row, opposite the speed. */
  trailing?: ReactNode;
}

export function PlayerControls({ track, waveform, trailing }: PlayerControlsProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const player = usePlayer();
  const isOnline = useIsOnline();
  const isPlaying = useIsTrackPlaying(track.id);
  const isLoading = usePlayerState((state) => state.track?.id === track.id && state.isLoading);
  const hasError = usePlayerState((state) => state.track?.id === track.id && state.error !== null);

  return (
    <View>
      {hasError && (
        <View style={styles.error}>
          <FieldMessage error={t(isOnline || track.storyId === null ? 'failed' : 'offline')} />
        </View>
      )}
      <SeekBar track={track} waveform={waveform} />
      <View style={styles.row}>
        <RateButton />
        <IconButton
          icon="skipBack"
          label={t('skipBack')}
          size={sizes.button}
          onPress={() => player.seekBy(track, -SKIP_MS)}
        />
        <View>
          <IconButton
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'play')}
            variant="primary"
            size={sizes.play}
            onPress={() => player.togglePlayback(track)}
          />
          {isPlaying && isLoading && (
            <ActivityIndicator aria-hidden color={colors.onPrimary} style={styles.spinner} />
          )}
        </View>
        <IconButton
          icon="skipForward"
          label={t('skipForward')}
          size={sizes.button}
          onPress={() => player.seekBy(track, SKIP_MS)}
        />
        <View style={styles.slot}>{trailing}</View>
      </View>
    </View>
  );
}

function RateButton(): ReactElement {
  const styles = useStyles();
  const player = usePlayer();
  const rate = usePlayerState((state) => state.rate);
  const formattedRate = formatNumber(rate, 2);

  return (
    <Touchable
      accessibilityLabel={t('rateLabel', { rate: formattedRate })}
      style={styles.slot}
      onPress={() => player.setRate(getNextRate(rate))}
    >
      <Text variant="label" maxFontSizeMultiplier={1.2}>
        {t('rate', { rate: formattedRate })}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  error: {
    paddingTop: spacing.sm,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
  },
  slot: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
  },
  spinner: {
    position: 'absolute',
    inset: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
