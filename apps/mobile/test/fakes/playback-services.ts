import type { MediaType } from '@oftentold/contracts';
import type {
  LoadedMedia,
  MediaPlayer,
  MediaPlayerListener,
  MediaSource,
  PlaybackServices,
} from '../../src/infrastructure/platform/playback-services';

class FakeMediaPlayer implements MediaPlayer {
  source: MediaSource | null = null;
  positionMs = 0;
  rate = 1;
  isPlaying = false;
  isReleased = false;
  videoSurface = null;

  constructor(
    readonly mediaType: MediaType,
    readonly listener: MediaPlayerListener,
    private readonly services: FakePlaybackServices,
  ) {}

  async loadSource(source: MediaSource): Promise<LoadedMedia> {
    this.isPlaying = false;
    if (this.services.isUnplayableUri(source.uri)) throw new Error(`Cannot load ${source.uri}`);
    this.source = source;
    this.positionMs = 0;
    return { durationMs: this.services.mediaDurationsMs.get(source.uri) ?? null };
  }

  startPlayback(): void {
    this.isPlaying = true;
  }

  pausePlayback(): void {
    this.isPlaying = false;
  }

  async seekTo(positionMs: number): Promise<void> {
    this.positionMs = positionMs;
  }

  setRate(rate: number): void {
    this.rate = rate;
  }

  releasePlayer(): void {
    this.isPlaying = false;
    this.isReleased = true;
  }

  emitProgress(positionMs: number): void {
    this.positionMs = positionMs;
    this.listener.onProgress({ positionMs, isPlaying: this.isPlaying, isBuffering: false });
  }
}

interface FakePlaybackServices extends PlaybackServices {
  mediaPlayers: FakeMediaPlayer[];
  mediaDurationsMs: Map<string, number>;
  isUnplayableUri(uri: string): boolean;
}

export function createFakePlaybackServices(): FakePlaybackServices {
  const services: FakePlaybackServices = {
    mediaPlayers: [],
    mediaDurationsMs: new Map(),
    isUnplayableUri: () => false,
    createMediaPlayer(mediaType, listener) {
      const mediaPlayer = new FakeMediaPlayer(mediaType, listener, services);
      services.mediaPlayers.push(mediaPlayer);
      return mediaPlayer;
    },
  };
  return services;
}
