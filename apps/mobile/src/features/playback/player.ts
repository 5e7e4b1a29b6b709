import type { MediaType } from '@oftentold/contracts';
import { createStore } from 'zustand';
import type {
  MediaProgress,
  PlaybackServices,
} from '../../infrastructure/platform/playback-services';
import { addSavedPosition, getTrackPositionMs, IDLE_STATE, type PlayerState } from './player-state';
import { SequencePlayer } from './sequence-player';
import type { Track, TrackMedia } from './track';

const SAVE_INTERVAL_MS = 5_000;
/** A seek stops this far before the end, because reaching the end starts the next track. */
const END_MARGIN_MS = 500;
/** After this much uninterrupted playback, a failure may be retried again. */
const RECOVERY_DISTANCE_MS = 2_000;

interface PlayOptions {
  positionMs?: number;
  upcomingTracks?: Track[];
}

/** The app's only player, so two recordings never play at once. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({ ...IDLE_STATE, rate: 1, savedPositions: {} }));
  private sequence: SequencePlayer | null = null;
  private media: TrackMedia | null = null;
  private pendingSeek: AbortController | null = null;
  private retryPositionMs: number | null = null;

  constructor(private readonly services: PlaybackServices) {}

  private get state(): PlayerState {
    return this.store.getState();
  }

  /** Starts at the saved position unless `positionMs` is given. */
  playTrack(track: Track, options: PlayOptions = {}): void {
    const isCurrentTrack = this.state.track?.id === track.id;
    const positionMs = options.positionMs ?? getTrackPositionMs(this.state, track.id);
    const upcomingTracks =
      options.upcomingTracks ?? (isCurrentTrack ? this.state.upcomingTracks : []);
    // A changed duration means that the story was split, so its range is stale.
    if (!isCurrentTrack || this.state.track?.durationMs !== track.durationMs) {
      this.pausePlayback();
      this.media = null;
    }
    this.retryPositionMs = null;
    this.store.setState({ track, upcomingTracks, isPlaying: true });
    this.seekTo(track, positionMs);
  }

  /** Loads `track` paused, so that a video shows its first frame. */
  loadTrack(track: Track): void {
    this.playTrack(track);
    this.pausePlayback();
  }

  pausePlayback(): void {
    this.sequence?.mediaPlayer.pausePlayback();
    this.store.setState({ isPlaying: false });
    this.saveCurrentPosition();
  }

  togglePlayback(track: Track): void {
    if (this.state.track?.id === track.id && this.state.isPlaying) this.pausePlayback();
    else this.playTrack(track);
  }

  /** For a track other than the current one, only moves its saved position. */
  seekTo(track: Track, requestedPositionMs: number): void {
    const positionMs = Math.max(0, Math.min(requestedPositionMs, track.durationMs - END_MARGIN_MS));
    this.savePosition(track.id, positionMs);
    if (this.state.track?.id === track.id) void this.loadAndSeek(track, positionMs);
  }

  seekBy(track: Track, offsetMs: number): void {
    this.seekTo(track, getTrackPositionMs(this.state, track.id) + offsetMs);
  }

  setRate(rate: number): void {
    this.store.setState({ rate });
    this.sequence?.mediaPlayer.setRate(rate);
  }

  playNext(): void {
    const [nextTrack, ...upcomingTracks] = this.state.upcomingTracks;
    if (nextTrack) this.playTrack(nextTrack, { positionMs: 0, upcomingTracks });
  }

  /** Releases the native player and removes the lock-screen controls. */
  stopPlayback(): void {
    this.saveCurrentPosition();
    this.pendingSeek?.abort();
    this.pendingSeek = null;
    this.store.setState(IDLE_STATE);
    this.sequence?.mediaPlayer.releasePlayer();
    this.sequence = null;
    this.media = null;
  }

  /** Stops the track if it is current, and otherwise removes it from the queue. */
  removeTrack(trackId: string): void {
    if (this.state.track?.id === trackId) return this.stopPlayback();
    const upcomingTracks = this.state.upcomingTracks.filter((track) => track.id !== trackId);
    this.store.setState({ upcomingTracks });
  }

  private async loadAndSeek(track: Track, positionMs: number): Promise<void> {
    this.pendingSeek?.abort();
    this.pendingSeek = new AbortController();
    const { signal } = this.pendingSeek;
    this.store.setState({ positionMs, isLoading: true, error: null });
    try {
      const sequence = this.getSequencePlayer(track.mediaType);
      if (!this.media || this.isMediaExpired()) {
        const media = await track.loadMedia();
        if (signal.aborted) return;
        this.media = media;
        sequence.setFiles(media.files, { title: track.title, artist: track.artist });
      }
      await sequence.seekTo(this.media.startMs + positionMs, signal);
      if (signal.aborted) return;
      this.pendingSeek = null;
      this.store.setState({ isLoading: false });
      sequence.mediaPlayer.setRate(this.state.rate);
      if (this.state.isPlaying) sequence.mediaPlayer.startPlayback();
    } catch (error) {
      if (!signal.aborted) this.handleError(error);
    }
  }

  private getSequencePlayer(mediaType: MediaType): SequencePlayer {
    if (this.sequence?.mediaType === mediaType) return this.sequence;
    this.sequence?.mediaPlayer.releasePlayer();
    this.sequence = new SequencePlayer(this.services, mediaType, {
      onProgress: (progress) => this.handleProgress(progress),
      onFileEnded: (positionMs) => this.handleFileEnded(positionMs),
      onEnded: () => this.handleEnded(),
      onError: (error) => this.handleError(error),
    });
    this.store.setState({ videoSurface: this.sequence.mediaPlayer.videoSurface });
    return this.sequence;
  }

  private isMediaExpired(): boolean {
    return (this.media?.expiresAtMs ?? Infinity) <= Date.now();
  }

  private handleProgress({ positionMs: timelineMs, isPlaying, isBuffering }: MediaProgress): void {
    const { track, savedPositions } = this.state;
    if (!track || !this.media || this.pendingSeek) return;
    if (isPlaying && timelineMs >= (this.media.endMs ?? Infinity)) return this.handleEnded();
    // iOS stalls without an error when a range request is refused.
    if (isBuffering && this.isMediaExpired() && this.retryPositionMs === null) {
      return this.handleError(new Error(`The media URLs of track ${track.id} expired`));
    }

    const positionMs = Math.max(0, timelineMs - this.media.startMs);
    if (positionMs - (this.retryPositionMs ?? 0) > RECOVERY_DISTANCE_MS) {
      this.retryPositionMs = null;
    }
    this.store.setState({ positionMs, isPlaying, isLoading: isPlaying && isBuffering });
    if (Math.abs(positionMs - (savedPositions[track.id] ?? 0)) >= SAVE_INTERVAL_MS) {
      this.savePosition(track.id, positionMs);
    }
  }

  private handleFileEnded(timelineMs: number): void {
    if (!this.state.track || !this.media || this.pendingSeek) return;
    this.store.setState({ isPlaying: true });
    void this.loadAndSeek(this.state.track, timelineMs - this.media.startMs);
  }

  private handleEnded(): void {
    if (this.pendingSeek) return;
    this.store.setState({ positionMs: 0 });
    if (this.state.upcomingTracks.length > 0) this.playNext();
    else this.stopPlayback();
  }

  /** Retries once with new URLs at the same position, then reports the error. */
  private handleError(error: unknown): void {
    const { track, positionMs } = this.state;
    this.media = null;
    if (track && this.retryPositionMs === null) {
      this.retryPositionMs = positionMs;
      void this.loadAndSeek(track, positionMs);
      return;
    }
    this.pendingSeek = null;
    this.pausePlayback();
    this.store.setState({ isLoading: false, error });
  }

  private saveCurrentPosition(): void {
    if (this.state.track) this.savePosition(this.state.track.id, this.state.positionMs);
  }

  private savePosition(trackId: string, positionMs: number): void {
    const savedPositions = addSavedPosition(this.state.savedPositions, trackId, positionMs);
    this.store.setState({ savedPositions });
  }
}
