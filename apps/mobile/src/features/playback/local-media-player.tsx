import type { MediaType } from '@oftentold/contracts';
import { spacing } from '@oftentold/tokens';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayer } from './player-context';
import { PlayerControls } from './player-controls';
import type { Track, TrackFile } from './track';
import { VideoFrame } from './video-frame';

const NO_WAVEFORM: number[] = [];

interface LocalMediaPlayerProps {
  id: string;
  mediaType: MediaType;
  title: string;
  files: Required<TrackFile>[];
  /** Peak levels from 0 to 100. */
  waveform?: number[];
}

/** Plays files that are stored on this phone, and stops when it unmounts. */
export function LocalMediaPlayer({
  id,
  mediaType,
  title,
  files,
  waveform = NO_WAVEFORM,
}: LocalMediaPlayerProps): ReactElement {
  const player = usePlayer();
  // The story later gets the recording's id, and must not resume at the position of the review.
  const trackId = `local:${id}`;
  const track: Track = {
    id: trackId,
    storyId: null,
    mediaType,
    title,
    artist: '',
    durationMs: files.reduce((sum, file) => sum + file.durationMs, 0),
    loadMedia: async () => ({ files, startMs: 0, endMs: null, expiresAtMs: null }),
  };

  const loadFirstFrame = useEffectEvent(() => {
    if (mediaType === 'video') player.loadTrack(track);
  });

  useEffect(() => {
    loadFirstFrame();
    return () => player.removeTrack(trackId);
  }, [player, trackId]);

  return (
    <View style={styles.container}>
      {mediaType === 'video' && <VideoFrame track={track} waveform={waveform} />}
      <PlayerControls track={track} waveform={waveform} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    gap: spacing.sm,
  },
});
