import type { ReactElement } from 'react';
import { IconButton } from '../../shared/components';
import { t } from './playback-text';
import { useIsTrackPlaying, usePlayer } from './player-context';
import type { Track } from './track';

/** The small play control of a card. Its label names the track. */
export function PlayButton({ track }: { track: Track }): ReactElement {
  const player = usePlayer();
  const isPlaying = useIsTrackPlaying(track.id);

  return (
    <IconButton
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'pauseTitle' : 'playTitle', { title: track.title })}
      variant={isPlaying ? 'primary' : 'tonal'}
      onPress={() => player.togglePlayback(track)}
    />
  );
}
