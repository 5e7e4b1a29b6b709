import type { ReactElement } from 'react';
import type { Track } from './track';

export const SKIP_MS = 10_000;
const PLAYBACK_RATES = [1, 1.25, 1.5, 2, 0.75];
const MAX_SAVED_POSITION_COUNT = 200;

/** Positions by track id, least recently saved first. */
type SavedPositions = Record<string, number>;

export interface PlayerState {
  track: Track | null;
  upcomingTracks: Track[];
  /** Whether playback is requested. It is true while loading. */
  isPlaying: boolean;
  isLoading: boolean;
  error: unknown;
  /** Relative to the start of the track's range. */
  positionMs: number;
  rate: number;
  savedPositions: SavedPositions;
  videoSurface: ReactElement | null;
}

export const IDLE_STATE = {
  track: null,
  upcomingTracks: [],
  isPlaying: false,
  isLoading: false,
  error: null,
  positionMs: 0,
  videoSurface: null,
} satisfies Partial<PlayerState>;

export function getNextRate(rate: number): number {
  return PLAYBACK_RATES[(PLAYBACK_RATES.indexOf(rate) + 1) % PLAYBACK_RATES.length] ?? 1;
}

export function getTrackPositionMs(state: PlayerState, trackId: string): number {
  return state.track?.id === trackId ? state.positionMs : (state.savedPositions[trackId] ?? 0);
}

export function addSavedPosition(
  positions: SavedPositions,
  trackId: string,
  positionMs: number,
): SavedPositions {
  const entries = Object.entries(positions).filter(([id]) => id !== trackId);
  if (positionMs > 0) entries.push([trackId, Math.round(positionMs)]);
  return Object.fromEntries(entries.slice(-MAX_SAVED_POSITION_COUNT));
}
