import { radius, sizes, spacing } from '@oftentold/tokens';
import { Image, type ImageSource } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconButton } from '../../shared/components';
import { createThemedStyles, ThemeScope } from '../../shared/theme';
import { t } from './playback-text';
import { usePlayerState } from './player-context';
import { PlayerControls } from './player-controls';
import type { Track } from './track';

interface VideoFrameProps {
  track: Track;
  waveform: number[];
  posterSource?: ImageSource | null;
}

/** The picture of a video track, with a full-screen mode. It is dark in both color schemes. */
export function VideoFrame(props: VideoFrameProps): ReactElement {
  return (
    <ThemeScope scheme="dark">
      <VideoFrameContent {...props} />
    </ThemeScope>
  );
}

function VideoFrameContent({ track, waveform, posterSource }: VideoFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const picture = <VideoPicture trackId={track.id} posterSource={posterSource} />;
  const exitFullScreen = (): void => setIsFullScreen(false);

  return (
    <View style={styles.frame}>
      {/* Android can attach a player to one view at a time. */}
      {!isFullScreen && picture}
      <View style={styles.fullScreenButton}>
        <IconButton
          icon="fit"
          label={t('fullScreen')}
          variant="tonal"
          onPress={() => setIsFullScreen(true)}
        />
      </View>
      {isFullScreen && (
        <Modal animationType="fade" statusBarTranslucent onRequestClose={exitFullScreen}>
          <StatusBar style="light" />
          <View
            style={[styles.fullScreen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
          >
            <IconButton icon="close" label={t('exitFullScreen')} onPress={exitFullScreen} />
            {picture}
            <View style={styles.controls}>
              <PlayerControls track={track} waveform={waveform} />
            </View>
          </View>
        </Modal>
      )}
    </View>
  );
}

interface VideoPictureProps {
  trackId: string;
  posterSource?: ImageSource | null;
}

function VideoPicture({ trackId, posterSource }: VideoPictureProps): ReactElement {
  const styles = useStyles();
  const videoSurface = usePlayerState((state) =>
    state.track?.id === trackId ? state.videoSurface : null,
  );

  return (
    <View aria-hidden style={styles.picture}>
      {posterSource ? (
        <Image source={posterSource} contentFit="contain" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon name="video" size={sizes.target} color="controlOutline" />
      )}
      {videoSurface}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 10,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  fullScreenButton: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
  },
  fullScreen: {
    flex: 1,
    backgroundColor: colors.background,
  },
  controls: {
    padding: spacing.gutter,
  },
}));
