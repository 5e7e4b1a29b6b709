import { createVideoPlayer, VideoView } from 'expo-video';
import { StyleSheet } from 'react-native';
import {
  type MediaPlayer,
  type MediaPlayerListener,
  type PendingMediaLoad,
  PROGRESS_INTERVAL_MS,
} from '../playback-services';
import { setPlaybackAudioMode } from './playback-audio-mode';

export function createNativeVideoPlayer(listener: MediaPlayerListener): MediaPlayer {
  const player = createVideoPlayer(null);
  player.timeUpdateEventInterval = PROGRESS_INTERVAL_MS / 1000;
  player.audioMixingMode = 'doNotMix';
  player.preservesPitch = true;
  player.staysActiveInBackground = true;
  player.showNowPlayingNotification = true;
  let pendingLoad: PendingMediaLoad | null = null;
  let rate = 1;
  let isPlayRequested = false;

  function emitProgress(): void {
    if (pendingLoad) return;
    const isBuffering = player.status === 'loading';
    if (!isBuffering) isPlayRequested = player.playing;
    listener.onProgress({
      positionMs: player.currentTime * 1000,
      isPlaying: isPlayRequested,
      isBuffering,
    });
  }

  function emitError(error: Error): void {
    if (!pendingLoad) return listener.onError(error);
    pendingLoad.reject(error);
    pendingLoad = null;
  }

  const subscriptions = [
    player.addListener('timeUpdate', emitProgress),
    player.addListener('playingChange', emitProgress),
    player.addListener('playToEnd', () => {
      if (!pendingLoad) listener.onEnded();
    }),
    player.addListener('sourceLoad', ({ duration }) => {
      pendingLoad?.resolve({ durationMs: duration > 0 ? duration * 1000 : null });
      pendingLoad = null;
    }),
    player.addListener('statusChange', ({ status, error }) => {
      if (status === 'error') emitError(new Error(error?.message ?? 'Video status is error'));
    }),
  ];

  function pausePlayback(): void {
    isPlayRequested = false;
    player.pause();
  }

  return {
    async loadSource({ uri, title, artist }) {
      await setPlaybackAudioMode();
      return new Promise((resolve, reject) => {
        pendingLoad = { resolve, reject };
        pausePlayback();
        player.replaceAsync({ uri, metadata: { title, artist } }).catch(emitError);
      });
    },
    startPlayback() {
      isPlayRequested = true;
      player.playbackRate = rate;
      player.play();
    },
    pausePlayback,
    async seekTo(positionMs) {
      player.currentTime = positionMs / 1000;
    },
    setRate(nextRate) {
      rate = nextRate;
      // Assigning playbackRate starts a paused player on iOS.
      if (player.playing) player.playbackRate = rate;
    },
    releasePlayer() {
      subscriptions.forEach((subscription) => subscription.remove());
      pausePlayback();
      player.release();
    },
    // A SurfaceView ignores its parent's rounded corners and screen transitions on Android.
    videoSurface: (
      <VideoView
        player={player}
        nativeControls={false}
        surfaceType="textureView"
        style={StyleSheet.absoluteFill}
      />
    ),
  };
}
