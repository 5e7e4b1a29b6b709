import type { MediaType } from '@oftentold/contracts';

export interface TrackFile {
  uri: string;
  /** When omitted, the player measures it by loading the file. */
  durationMs?: number;
}

export interface TrackMedia {
  /** Played in order as one timeline. */
  files: TrackFile[];
  /** The track's range on that timeline. `endMs` is null when it runs to the end. */
  startMs: number;
  endMs: number | null;
  /** When the URIs stop working, in epoch milliseconds. Null for local files. */
  expiresAtMs: number | null;
}

export interface Track {
  id: string;
  /** Null for a recording that is only on this phone. The mini player does not show those. */
  storyId: string | null;
  mediaType: MediaType;
  title: string;
  artist: string;
  durationMs: number;
  /** Called before playback, and again when the URIs have expired or failed. */
  loadMedia(): Promise<TrackMedia>;
}
