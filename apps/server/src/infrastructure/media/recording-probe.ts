import { access, type FileHandle, open } from 'node:fs/promises';
import {
  decodeAudio,
  type PcmFormat,
  readAudioFormat,
  UnreadableMediaError,
} from './audio-decoder';
import { SPEECH_FORMAT, SPEECH_SAMPLES_PER_MS } from './speech-audio';
import { type ProbedTracks, probeTracks } from './track-probe';

const SPEECH_BYTES_PER_MS = SPEECH_SAMPLES_PER_MS * Int16Array.BYTES_PER_ELEMENT;

export interface ProbedSegment extends ProbedTracks {
  path: string;
  /** The segment's offset in the joined recording. */
  startMs: number;
  durationMs: number;
  audioFormat: PcmFormat | null;
  /** The time by which the audio track of a video starts after the segment. */
  audioDelayMs: number;
  /** Counted from decoded samples, so a wrong header cannot change it. */
  audioDurationMs: number;
}

export interface ProbedRecording {
  /** The readable segments, in order. */
  segments: ProbedSegment[];
  durationMs: number;
  hasAudio: boolean;
  hasVideo: boolean;
}

interface ProbeInput {
  segmentPaths: string[];
  /** Receives the joined audio as headerless 16 kHz mono PCM. */
  speechAudioPath: string;
  /** Decoding stops soon after this duration, which bounds the size of the PCM file. */
  maxDurationMs: number;
  signal: AbortSignal;
}

/** Decodes and measures the segments of a recording. An unreadable segment is left out. */
export async function probeRecording(input: ProbeInput): Promise<ProbedRecording> {
  await using speechFile = await open(input.speechAudioPath, 'w');
  const segments: ProbedSegment[] = [];
  let startMs = 0;
  for (const path of input.segmentPaths) {
    const segment = await probeSegment({ path, startMs }, speechFile, input);
    if (segment.durationMs > 0) segments.push(segment);
    startMs += segment.durationMs;
    if (startMs > input.maxDurationMs) break;
  }
  return {
    segments,
    durationMs: startMs,
    hasAudio: segments.some((segment) => segment.audioDurationMs > 0),
    hasVideo: segments.some((segment) => segment.video !== null),
  };
}

async function probeSegment(
  { path, startMs }: Pick<ProbedSegment, 'path' | 'startMs'>,
  speechFile: FileHandle,
  { maxDurationMs, signal }: ProbeInput,
): Promise<ProbedSegment> {
  // A missing file is a storage fault and must not pass for an unreadable segment.
  await access(path);
  const tracks = await probeTracks(path);
  const audioStartSec = tracks.video ? (tracks.portableAudio?.startSec ?? 0) : 0;
  const audioDelayMs = Math.max(0, Math.round(audioStartSec * 1000));
  const audioStartMs = startMs + audioDelayMs;

  let audioFormat: PcmFormat | null = null;
  let sizeBytes = 0;
  try {
    audioFormat = await readAudioFormat(path);
    for await (const samples of decodeAudio(path, SPEECH_FORMAT)) {
      signal.throwIfAborted();
      if (audioStartMs + sizeBytes / SPEECH_BYTES_PER_MS > maxDurationMs) break;
      const position = audioStartMs * SPEECH_BYTES_PER_MS + sizeBytes;
      await speechFile.write(samples, 0, samples.byteLength, position);
      sizeBytes += samples.byteLength;
    }
  } catch (error) {
    // The audio that was decoded before the error is kept.
    if (!(error instanceof UnreadableMediaError)) throw error;
  }

  const audioDurationMs = Math.ceil(sizeBytes / SPEECH_BYTES_PER_MS);
  const videoDurationMs = Math.ceil((tracks.video?.endSec ?? 0) * 1000);
  const durationMs = Math.max(audioDelayMs + audioDurationMs, videoDurationMs);
  return { ...tracks, path, startMs, durationMs, audioFormat, audioDelayMs, audioDurationMs };
}
