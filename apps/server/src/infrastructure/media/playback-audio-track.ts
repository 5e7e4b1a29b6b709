import { EncodedAudioPacketSource, EncodedPacketSink, type Output } from 'mediabunny';
import { AAC_FRAME_COUNT_PER_PACKET, type AacPacket, encodeAac } from './aac-encoder';
import { decodeAudio, type PcmFormat, UnreadableMediaError } from './audio-decoder';
import { openMediaInput, haveSameConfiguration } from './media-input';
import type { ProbedRecording, ProbedSegment } from './recording-probe';
import type { TrackWriter } from './track-writer';

const AAC_SAMPLE_RATES = [16_000, 22_050, 24_000, 32_000, 44_100, 48_000];
const DEFAULT_SAMPLE_RATE = 44_100;
// Covers the encoder's priming and flush packets.
const SPARE_PACKET_COUNT = 16;
const MAX_COPY_MISMATCH_MS = 150;

/** Adds an AAC track that joins the segments. Packets are copied when they all allow it. */
export function addAudioTrack(
  output: Output,
  { segments, durationMs }: ProbedRecording,
): TrackWriter {
  const source = new EncodedAudioPacketSource('aac');
  const tracks = segments.map((segment) => segment.portableAudio);
  if (segments.every(canCopyAudio) && haveSameConfiguration(tracks)) {
    const maximumPacketCount = tracks.reduce((sum, track) => sum + (track?.packetCount ?? 0), 0);
    output.addAudioTrack(source, { maximumPacketCount });
    return writeAacPackets(readAacPackets(segments), source);
  }

  const format = choosePlaybackFormat(segments);
  const packetCount = Math.ceil(countFrames(durationMs, format) / AAC_FRAME_COUNT_PER_PACKET);
  output.addAudioTrack(source, { maximumPacketCount: packetCount + SPARE_PACKET_COUNT });
  return writeAacPackets(encodeAac(readJoinedAudio(segments, format), format), source);
}

async function* writeAacPackets(
  packets: AsyncIterable<AacPacket>,
  source: EncodedAudioPacketSource,
): TrackWriter {
  for await (const { packet, decoderConfig } of packets) {
    await source.add(packet, { decoderConfig });
    yield packet.timestamp;
  }
  source.close();
}

/** Packets whose timestamps disagree with the decoded duration are corrupt or have gaps. */
function canCopyAudio(segment: ProbedSegment): boolean {
  if (!segment.portableAudio) return false;
  const endTimesMs = [
    segment.portableAudio.endSec * 1000,
    segment.audioDelayMs + segment.audioDurationMs,
  ];
  return endTimesMs.every((endMs) => Math.abs(endMs - segment.durationMs) <= MAX_COPY_MISMATCH_MS);
}

async function* readAacPackets(segments: ProbedSegment[]): AsyncGenerator<AacPacket> {
  for (const segment of segments) {
    using input = openMediaInput(segment.path);
    const [track] = await input.getAudioTracks();
    const decoderConfig = await track?.getDecoderConfig();
    if (!track || !decoderConfig) throw new Error(`path ${segment.path} has no AAC track`);

    for await (const packet of new EncodedPacketSink(track).packets()) {
      // Priming and padding packets would overlap the adjacent segments.
      if (packet.timestamp < 0 || packet.timestamp * 1000 >= segment.durationMs) continue;
      const timestamp = segment.startMs / 1000 + packet.timestamp;
      yield { packet: packet.clone({ timestamp }), decoderConfig };
    }
  }
}

function choosePlaybackFormat(segments: ProbedSegment[]): PcmFormat {
  const formats = segments.flatMap((segment) => segment.audioFormat ?? []);
  const highestRate = Math.max(...formats.map((format) => format.sampleRate));
  return {
    sampleRate: AAC_SAMPLE_RATES.find((rate) => rate >= highestRate) ?? DEFAULT_SAMPLE_RATE,
    channelCount: formats.some((format) => format.channelCount > 1) ? 2 : 1,
  };
}

async function* readJoinedAudio(
  segments: ProbedSegment[],
  format: PcmFormat,
): AsyncGenerator<Int16Array> {
  for (const segment of segments) yield* readPaddedAudio(segment, format);
}

/** Yields exactly the segment's duration, with silence wherever it has no audio. */
async function* readPaddedAudio(
  segment: ProbedSegment,
  format: PcmFormat,
): AsyncGenerator<Int16Array> {
  const endFrameIndex = countFrames(segment.startMs + segment.durationMs, format);
  const delayFrameCount = countFrames(segment.audioDelayMs, format);
  let remainingFrameCount = endFrameIndex - countFrames(segment.startMs, format) - delayFrameCount;

  yield* generateSilence(delayFrameCount, format);
  try {
    for await (const samples of decodeAudio(segment.path, format)) {
      if (remainingFrameCount <= 0) break;
      const keptSamples = samples.subarray(0, remainingFrameCount * format.channelCount);
      remainingFrameCount -= keptSamples.length / format.channelCount;
      yield keptSamples;
    }
  } catch (error) {
    // The probe met the same error and measured the segment up to it.
    if (!(error instanceof UnreadableMediaError)) throw error;
  }
  yield* generateSilence(remainingFrameCount, format);
}

function* generateSilence(frameCount: number, format: PcmFormat): Generator<Int16Array> {
  for (let remaining = frameCount; remaining > 0; remaining -= format.sampleRate) {
    yield new Int16Array(Math.min(remaining, format.sampleRate) * format.channelCount);
  }
}

function countFrames(durationMs: number, format: PcmFormat): number {
  return Math.round((durationMs * format.sampleRate) / 1000);
}
