import type { Sentence, Story } from '@oftentold/contracts';
import { usePlayer, usePlayerState } from '../../playback/player-context';
import type { Track } from '../../playback/track';
import { useStoryTrack } from '../use-story-track';
import { findSentenceIndex } from './paragraphs';

/** A seek can land slightly before its target, which would highlight the previous sentence. */
const SEEK_TOLERANCE_MS = 100;

interface TranscriptPlayback {
  track: Track;
  /** Null unless the story is loaded without an error. */
  spokenSentenceIndex: number | null;
  playSentence(sentence: Sentence): void;
}

/** Renders its caller once per sentence, not on each progress event. */
export function useTranscriptPlayback(story: Story): TranscriptPlayback {
  const player = usePlayer();
  const track = useStoryTrack(story);
  const { startMs } = story.media;
  const spokenSentenceIndex = usePlayerState((state) =>
    state.track?.id === story.id && state.error === null
      ? findSentenceIndex(story.sentences, startMs + state.positionMs + SEEK_TOLERANCE_MS)
      : null,
  );

  return {
    track,
    spokenSentenceIndex,
    playSentence: (sentence) => player.playTrack(track, { positionMs: sentence.startMs - startMs }),
  };
}
