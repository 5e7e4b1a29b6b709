import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { useServices } from '../../infrastructure/platform/services-context';
import { Player } from './player';
import { PlayerContext } from './player-context';
import { persistPlayerSettings } from './player-persistence';

/** Playback stops when the provider unmounts, as on sign-out or a change of family. */
export function PlaybackProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [player] = useState(() => new Player(services));

  useEffect(() => {
    const stopPersisting = persistPlayerSettings(player, services.keyValueStorage);
    return () => {
      player.stopPlayback();
      stopPersisting();
    };
  }, [player, services]);

  return <PlayerContext value={player}>{children}</PlayerContext>;
}
