import { createContext } from 'react';
import { useStore } from 'zustand';
import { useRequiredContext } from '../../infrastructure/use-required-context';
import type { Player } from './player';
import type { PlayerState } from './player-state';

export const PlayerContext = createContext<Player | null>(null);

export function usePlayer(): Player {
  return useRequiredContext(PlayerContext, 'PlayerContext');
}

export function usePlayerState<Value>(select: (state: PlayerState) => Value): Value {
  return useStore(usePlayer().store, select);
}

export function useIsTrackPlaying(trackId: string): boolean {
  return usePlayerState((state) => state.track?.id === trackId && state.isPlaying);
}
