import type { MediaType } from '@oftentold/contracts';
import type {
  MediaPlayer,
  MediaPlayerListener,
  MediaProgress,
  MediaSource,
  PlaybackServices,
} from '../../infrastructure/platform/playback-services';
import type { TrackFile } from './track';

type Metadata = Omit<MediaSource, 'uri'>;

interface SequencePlayerListener extends MediaPlayerListener {
  /** A file other than the last has ended. The next one starts at `positionMs`. */
  onFileEnded(positionMs: number): void;
}

/** Maps several files to one timeline. All positions are relative to the first file's start. */
export class SequencePlayer {
  readonly mediaPlayer: MediaPlayer;
  private files: TrackFile[] = [];
  private metadata: Metadata = { title: '', artist: '' };
  private loadedFileIndex: number | null = null;
  private loadedFileStartMs = 0;
  private filePositionMs = 0;

  constructor(
    services: PlaybackServices,
    readonly mediaType: MediaType,
    private readonly listener: SequencePlayerListener,
  ) {
    this.mediaPlayer = services.createMediaPlayer(mediaType, {
      onProgress: (progress) => this.handleProgress(progress),
      onEnded: () => this.handleEnded(),
      onError: (error) => listener.onError(error),
    });
  }

  setFiles(files: TrackFile[], metadata: Metadata): void {
    this.files = files.map((file) => ({ ...file }));
    this.metadata = metadata;
    this.loadedFileIndex = null;
  }

  /** Loads the file that contains `positionMs`, and each earlier file of unknown duration. */
  async seekTo(positionMs: number, signal: AbortSignal): Promise<void> {
    let fileStartMs = 0;
    for (const [fileIndex, file] of this.files.entries()) {
      if (file.durationMs === undefined) await this.loadFile(fileIndex, file, signal);
      if (signal.aborted) return;
      const fileEndMs = fileStartMs + (file.durationMs ?? Infinity);
      if (positionMs < fileEndMs || fileIndex === this.files.length - 1) {
        await this.loadFile(fileIndex, file, signal);
        if (signal.aborted) return;
        this.loadedFileStartMs = fileStartMs;
        return this.mediaPlayer.seekTo(positionMs - fileStartMs);
      }
      fileStartMs = fileEndMs;
    }
    throw new Error(`Cannot seek to positionMs ${positionMs}: files is empty`);
  }

  private async loadFile(fileIndex: number, file: TrackFile, signal: AbortSignal): Promise<void> {
    if (this.loadedFileIndex === fileIndex) return;
    this.loadedFileIndex = null;
    const { durationMs } = await this.mediaPlayer.loadSource({ uri: file.uri, ...this.metadata });
    if (signal.aborted) return;
    this.loadedFileIndex = fileIndex;
    file.durationMs ??= durationMs ?? undefined;
  }

  private handleProgress(progress: MediaProgress): void {
    this.filePositionMs = progress.positionMs;
    this.listener.onProgress({
      ...progress,
      positionMs: this.loadedFileStartMs + progress.positionMs,
    });
  }

  private handleEnded(): void {
    const file = this.loadedFileIndex === null ? undefined : this.files[this.loadedFileIndex];
    if (!file) return;
    if (file === this.files.at(-1)) return this.listener.onEnded();
    file.durationMs ??= this.filePositionMs;
    this.listener.onFileEnded(this.loadedFileStartMs + file.durationMs);
  }
}
