import { type AudioStatus, createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';
import {
  type LoadedMedia,
  type MediaPlayer,
  type MediaPlayerListener,
  type PendingMediaLoad,
  PROGRESS_INTERVAL_MS,
} from '../playback-services';
import { createAdtsTail, deleteAdtsTail } from './playback-adts-tail';
import { setPlaybackAudioMode } from './playback-audio-mode';

/** expo-audio's ExoPlayer answers every seek in an ADTS file by going to its start. */
function isUnseekableFile(uri: string): boolean {
  return Platform.OS === 'android' && uri.startsWith('file:') && uri.endsWith('.aac');
}

export function createNativeAudioPlayer(listener: MediaPlayerListener): MediaPlayer {
  // One native player serves every file. Android cannot start a new foreground service, and iOS
  // cannot reactivate the audio session, while the screen is locked.
  const player = createAudioPlayer(null, {
    updateInterval: PROGRESS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let pendingLoad: PendingMediaLoad | null = null;
  let sourceUri = '';
  /** Above 0 while a tail of the source file is loaded. */
  let loadedStartMs = 0;

  function replaceFile(uri: string, startMs: number): Promise<LoadedMedia> {
    loadedStartMs = startMs;
    return new Promise((resolve, reject) => {
      pendingLoad = { resolve, reject };
      player.pause();
      player.replace({ uri });
    });
  }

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
      positionMs: loadedStartMs + status.currentTime * 1000,
      isPlaying: status.playing || status.timeControlStatus === 'waitingToPlayAtSpecifiedRate',
      isBuffering: status.isBuffering,
    });
  });

  return {
    async loadSource({ uri, title, artist }) {
      await setPlaybackAudioMode();
      sourceUri = uri;
      const loadResult = replaceFile(uri, 0);
      const canSeek = !isUnseekableFile(uri);
      player.setActiveForLockScreen(
        true,
        { title, artist },
        { showSeekBackward: canSeek, showSeekForward: canSeek },
      );
      return loadResult;
    },
    startPlayback: () => player.play(),
    pausePlayback: () => player.pause(),
    async seekTo(positionMs) {
      const currentPositionMs = loadedStartMs + player.currentTime * 1000;
      if (Math.abs(positionMs - currentPositionMs) <= PROGRESS_INTERVAL_MS) return;
      if (isUnseekableFile(sourceUri)) {
        const tail = createAdtsTail(sourceUri, positionMs);
        await replaceFile(tail.uri, tail.startMs);
      } else {
        // The default tolerance on iOS is unlimited, which can miss the start of a sentence.
        await player.seekTo(positionMs / 1000, 0, 0);
      }
    },
    setRate: (rate) => player.setPlaybackRate(rate, 'high'),
    releasePlayer() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
      deleteAdtsTail();
    },
    videoSurface: null,
  };
}
