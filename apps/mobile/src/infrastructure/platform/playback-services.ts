import type { MediaType } from '@oftentold/contracts';
import type { ReactElement } from 'react';

export const PROGRESS_INTERVAL_MS = 250;

/** `title` and `artist` appear on the lock screen. */
export interface MediaSource {
  uri: string;
  title: string;
  artist: string;
}

export interface MediaProgress {
  positionMs: number;
  /** Also true while playback waits for data. The lock screen and interruptions change it. */
  isPlaying: boolean;
  isBuffering: boolean;
}

/** Receives the events of the loaded file. A failure while loading rejects `loadSource` instead. */
export interface MediaPlayerListener {
  onProgress(progress: MediaProgress): void;
  onEnded(): void;
  onError(error: Error): void;
}

export interface LoadedMedia {
  /** Null when the container states no duration. */
  durationMs: number | null;
}

export interface PendingMediaLoad {
  resolve(media: LoadedMedia): void;
  reject(error: Error): void;
}

/** Plays one file at a time. */
export interface MediaPlayer {
  /** Replaces the file and leaves it paused. A call that a later one supersedes never settles. */
  loadSource(source: MediaSource): Promise<LoadedMedia>;
  startPlayback(): void;
  pausePlayback(): void;
  /** Can leave the player paused. */
  seekTo(positionMs: number): Promise<void>;
  setRate(rate: number): void;
  releasePlayer(): void;
  /** Fills its parent with the picture. Null for an audio player. */
  videoSurface: ReactElement | null;
}

export interface PlaybackServices {
  createMediaPlayer(mediaType: MediaType, listener: MediaPlayerListener): MediaPlayer;
}
