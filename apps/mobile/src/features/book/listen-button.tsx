import type { BookStory } from '@oftentold/contracts';
import type { ReactElement } from 'react';
import { Button } from '../../shared/components';
import { usePlayer, usePlayerState } from '../playback/player-context';
import { useStoryTrackFactory } from '../story/use-story-track';
import { t } from './book-text';

interface ListenButtonProps {
  tellerPersonId: string;
  stories: BookStory[];
}

/** Plays the book in order, from the loaded story, else from one that was left unfinished. */
export function ListenButton({ tellerPersonId, stories }: ListenButtonProps): ReactElement {
  const player = usePlayer();
  const createTrack = useStoryTrackFactory(tellerPersonId);
  const loadedIndex = usePlayerState(({ track }) =>
    stories.findIndex((story) => story.id === track?.id),
  );
  const isPlaying = usePlayerState((state) => state.isPlaying) && loadedIndex !== -1;

  function playBook(): void {
    const { savedPositions } = player.store.getState();
    const unfinishedIndex = stories.findIndex((story) => story.id in savedPositions);
    const startIndex = loadedIndex === -1 ? Math.max(0, unfinishedIndex) : loadedIndex;
    const [firstTrack, ...upcomingTracks] = stories.slice(startIndex).map(createTrack);
    if (firstTrack) player.playTrack(firstTrack, { upcomingTracks });
  }

  return (
    <Button
      size="compact"
      icon={isPlaying ? 'pause' : 'play'}
      label={t(isPlaying ? 'pause' : 'listen')}
      onPress={isPlaying ? () => player.pausePlayback() : playBook}
    />
  );
}
