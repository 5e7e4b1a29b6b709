import { sizes, spacing } from '@oftentold/tokens';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconButton, Text, Touchable } from '../../shared/components';
import { createThemedStyles } from '../../shared/theme';
import { t } from './playback-text';
import { usePlayer, usePlayerState } from './player-context';

const PROGRESS_HEIGHT = 3;

/** A bar in the layout flow, so it covers nothing. It renders only while a story is loaded. */
export function MiniPlayer({ bottomInset = 0 }: { bottomInset?: number }): ReactElement | null {
  const styles = useStyles();
  const router = useRouter();
  const player = usePlayer();
  const track = usePlayerState((state) => state.track);
  const isPlaying = usePlayerState((state) => state.isPlaying);
  const hasError = usePlayerState((state) => state.error !== null);
  const hasNextTrack = usePlayerState((state) => state.upcomingTracks.length > 0);
  if (!track?.storyId) return null;

  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      <ProgressLine durationMs={track.durationMs} />
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={t(isPlaying ? 'pause' : 'play')}
          variant="primary"
          onPress={() => player.togglePlayback(track)}
        />
        <Touchable
          accessibilityLabel={t('openStory', { title: track.title })}
          style={styles.titles}
          onPress={() => router.push(`/story/${track.storyId}`)}
        >
          <Text variant="serifBody" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {track.title}
          </Text>
          <Text
            variant="caption"
            color={hasError ? 'error' : 'textSecondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {hasError ? t('failedShort') : track.artist}
          </Text>
        </Touchable>
        {hasNextTrack && (
          <IconButton icon="next" label={t('next')} onPress={() => player.playNext()} />
        )}
        <IconButton icon="close" label={t('stop')} onPress={() => player.stopPlayback()} />
      </View>
    </View>
  );
}

function ProgressLine({ durationMs }: { durationMs: number }): ReactElement {
  const styles = useStyles();
  const positionMs = usePlayerState((state) => state.positionMs);
  const percent = Math.min(100, (positionMs / Math.max(1, durationMs)) * 100);

  return (
    <View aria-hidden style={styles.progressTrack}>
      <View style={[styles.progressFill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    backgroundColor: colors.surface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.sm,
  },
  titles: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.target,
    paddingLeft: spacing.md,
  },
  progressTrack: {
    backgroundColor: colors.primaryContainerBorder,
  },
  progressFill: {
    height: PROGRESS_HEIGHT,
    backgroundColor: colors.primary,
  },
}));
