import { FilePathTarget, Mp4OutputFormat, Output } from 'mediabunny';
import { addAudioTrack } from './playback-audio-track';
import { addVideoTrack } from './playback-video-track';
import type { ProbedRecording } from './recording-probe';
import { runTrackWriters } from './track-writer';

/**
 * Joins the segments into one fast-start MP4 file that iOS and Android both play. Only audio and
 * video packets are written, so metadata such as the location stays in the originals.
 */
export async function writePlaybackCopy(
  recording: ProbedRecording,
  outputPath: string,
  signal: AbortSignal,
): Promise<void> {
  const output = new Output({
    // 'reserve' puts the index first without holding the media in memory.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(outputPath),
  });
  const videoWriters = recording.hasVideo ? [addVideoTrack(output, recording)] : [];
  const audioWriter = addAudioTrack(output, recording);
  try {
    await output.start();
    await runTrackWriters([...videoWriters, audioWriter], signal);
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
}
