import { addAudioTrack } from './playback-audio-track';
import { addVideoTrack } from './playback-video-track';
import type { ProbedRecording } from './recording-probe';
import { writeFastStartMp4 } from './track-writer';

/**
 * Joins the segments into one fast-start MP4 file that iOS and Android both play. Only audio and
 * video packets are written, so metadata such as the location stays in the originals.
 */
export function writePlaybackCopy(
  recording: ProbedRecording,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const trackAdders = recording.hasVideo ? [addVideoTrack, addAudioTrack] : [addAudioTrack];
  return writeFastStartMp4(
    outputPath,
    (output) => trackAdders.map((addTrack) => addTrack(output, recording)),
    signal,
  );
}
