import type { MediaType } from '@oftentold/contracts';
import type {
  MediaPlayer,
  MediaPlayerListener,
  PendingMediaLoad,
  PlaybackServices,
} from '@oftentold/mobile/src/infrastructure/platform/playback-services';
import { createElement } from 'react';

function createBrowserMediaPlayer(
  mediaType: MediaType,
  listener: MediaPlayerListener,
): MediaPlayer {
  const element = document.createElement(mediaType);
  element.preload = 'auto';
  element.style.cssText = 'width: 100%; height: 100%; object-fit: contain';
  const listenerController = new AbortController();
  let pendingLoad: PendingMediaLoad | null = null;

  function addListener(eventName: keyof HTMLMediaElementEventMap, handleEvent: () => void): void {
    element.addEventListener(eventName, handleEvent, { signal: listenerController.signal });
  }

  function emitProgress(): void {
    if (pendingLoad) return;
    listener.onProgress({
      positionMs: element.currentTime * 1000,
      isPlaying: !element.paused,
      isBuffering: !element.paused && element.readyState < element.HAVE_FUTURE_DATA,
    });
  }

  for (const eventName of ['timeupdate', 'playing', 'pause', 'waiting'] as const) {
    addListener(eventName, emitProgress);
  }
  addListener('ended', () => listener.onEnded());
  addListener('loadedmetadata', () => {
    // WebM from MediaRecorder has an infinite duration.
    const durationMs = Number.isFinite(element.duration) ? element.duration * 1000 : null;
    pendingLoad?.resolve({ durationMs });
    pendingLoad = null;
  });
  addListener('error', () => {
    const error = new Error(`MediaError code ${element.error?.code}`);
    if (pendingLoad) pendingLoad.reject(error);
    else listener.onError(error);
    pendingLoad = null;
  });

  function attachElement(container: HTMLDivElement | null): void {
    container?.append(element);
  }

  return {
    loadSource: ({ uri }) =>
      new Promise((resolve, reject) => {
        pendingLoad = { resolve, reject };
        element.src = uri;
      }),
    startPlayback() {
      element.play().catch((error: Error) => {
        // A pause or a new source aborts a pending play request.
        if (error.name !== 'AbortError') listener.onError(error);
      });
    },
    pausePlayback: () => element.pause(),
    async seekTo(positionMs) {
      element.currentTime = positionMs / 1000;
    },
    setRate(rate) {
      element.playbackRate = rate;
    },
    releasePlayer() {
      listenerController.abort();
      element.removeAttribute('src');
      element.load();
    },
    videoSurface:
      mediaType === 'video'
        ? createElement('div', { ref: attachElement, style: { position: 'absolute', inset: 0 } })
        : null,
  };
}

export function createBrowserPlaybackServices(): PlaybackServices {
  return { createMediaPlayer: createBrowserMediaPlayer };
}
