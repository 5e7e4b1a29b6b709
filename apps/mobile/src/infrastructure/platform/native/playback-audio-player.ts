import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import {
  type MediaPlayer,
  type MediaPlayerListener,
  type PendingMediaLoad,
  PROGRESS_INTERVAL_MS,
} from '../playback-services';
import { setPlaybackAudioMode } from './playback-audio-mode';

export function createNativeAudioPlayer(listener: MediaPlayerListener): MediaPlayer {
  // One native player serves every file. Android cannot start a new foreground service, and iOS
  // cannot reactivate the audio session, while the screen is locked.
  const player = createAudioPlayer(null, {
    updateInterval: PROGRESS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let pendingLoad: PendingMediaLoad | null = null;

  function settleLoad(load: PendingMediaLoad, status: AudioStatus): void {
    if (status.error) {
      pendingLoad = null;
      load.reject(new Error(status.error));
    } else if (status.isLoaded && player.isLoaded) {
      // `status` can be a queued event of the previous file, so `player` is read as well.
      pendingLoad = null;
      load.resolve({ durationMs: player.duration > 0 ? player.duration * 1000 : null });
    }
  }

  const subscription = player.addListener('playbackStatusUpdate', (status) => {
    if (pendingLoad) return settleLoad(pendingLoad, status);
    if (status.error) return listener.onError(new Error(status.error));
    if (status.didJustFinish) return listener.onEnded();
    listener.onProgress({
      positionMs: status.currentTime * 1000,
      isPlaying: status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate',
      isBuffering: status.isBuffering,
    });
  });

  return {
    async load({ uri, title, artist }) {
      await setPlaybackAudioMode();
      return new Promise((resolve, reject) => {
        pendingLoad = { resolve, reject };
        player.pause();
        player.replace({ uri });
        player.setActiveForLockScreen(
          true,
          { title, artist },
          { showSeekBackward: true, showSeekForward: true },
        );
      });
    },
    play: () => player.play(),
    pause: () => player.pause(),
    async seek(positionMs) {
      // On Android any seek in an ADTS file goes to its start, so resuming must not seek.
      if (Math.abs(positionMs - player.currentTime * 1000) <= PROGRESS_INTERVAL_MS) return;
      // The default tolerance on iOS is unlimited, which can miss the start of a sentence.
      await player.seekTo(positionMs / 1000, 0, 0);
    },
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    release() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
    videoSurface: null,
  };
}
