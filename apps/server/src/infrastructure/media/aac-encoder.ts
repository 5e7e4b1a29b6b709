import { EncodedPacket } from 'mediabunny';
import {
  AV_CHANNEL_LAYOUT_MONO,
  AV_CHANNEL_LAYOUT_STEREO,
  AV_SAMPLE_FMT_FLTP,
  AVERROR_EAGAIN,
  AVERROR_EOF,
  Codec,
  CodecContext,
  FF_ENCODER_AAC,
  FFmpegError,
  Frame,
  Packet,
  Rational,
} from 'node-av';
import type { PcmFormat } from './audio-decoder';
import { PCM_FULL_SCALE } from './speech-audio';

export const AAC_LC_CODEC = 'mp4a.40.2';
export const AAC_FRAME_COUNT_PER_PACKET = 1024;

const BITS_PER_SEC_PER_CHANNEL = 72_000;

export interface AacPacket {
  packet: EncodedPacket;
  decoderConfig: AudioDecoderConfig;
}

/** Uses NodeAV, because Mediabunny cannot select FFmpeg's fast coder, which takes a fifth of the time. */
export async function* encodeAac(
  blocks: AsyncIterable<Int16Array>,
  format: PcmFormat,
): AsyncGenerator<AacPacket> {
  using encoder = new CodecContext();
  openEncoder(encoder, format);
  const decoderConfig = {
    codec: AAC_LC_CODEC,
    sampleRate: format.sampleRate,
    numberOfChannels: format.channelCount,
    description: encoder.extraData ?? undefined,
  };

  let frameIndex = 0;
  for await (const samples of resizeBlocks(
    blocks,
    AAC_FRAME_COUNT_PER_PACKET * format.channelCount,
  )) {
    using frame = createFrame(encoder, samples, frameIndex);
    frameIndex += AAC_FRAME_COUNT_PER_PACKET;
    for (const packet of encodeFrame(encoder, frame)) yield { packet, decoderConfig };
  }
  for (const packet of encodeFrame(encoder, null)) yield { packet, decoderConfig };
}

function openEncoder(encoder: CodecContext, { sampleRate, channelCount }: PcmFormat): void {
  const codec = Codec.findEncoderByName(FF_ENCODER_AAC);
  encoder.allocContext3(codec);
  encoder.sampleRate = sampleRate;
  encoder.sampleFormat = AV_SAMPLE_FMT_FLTP;
  encoder.channelLayout = channelCount === 1 ? AV_CHANNEL_LAYOUT_MONO : AV_CHANNEL_LAYOUT_STEREO;
  encoder.timeBase = new Rational(1, sampleRate);
  encoder.bitRate = BigInt(BITS_PER_SEC_PER_CHANNEL * channelCount);
  // Passing this to open2Sync in a Dictionary makes NodeAV free the dictionary twice.
  FFmpegError.throwIfError(encoder.setOption('aac_coder', 'fast'), 'Select the fast AAC coder');
  FFmpegError.throwIfError(encoder.open2Sync(codec), 'Open the AAC encoder');
}

/** Yields blocks of exactly `length` samples. The last one is padded with silence. */
async function* resizeBlocks(
  blocks: AsyncIterable<Int16Array>,
  length: number,
): AsyncGenerator<Int16Array> {
  let output = new Int16Array(length);
  let filledCount = 0;
  for await (const block of blocks) {
    for (let offset = 0; offset < block.length;) {
      const part = block.subarray(offset, offset + length - filledCount);
      output.set(part, filledCount);
      offset += part.length;
      filledCount += part.length;
      if (filledCount < length) continue;
      yield output;
      output = new Int16Array(length);
      filledCount = 0;
    }
  }
  if (filledCount > 0) yield output;
}

function createFrame(
  encoder: CodecContext,
  interleavedSamples: Int16Array,
  frameIndex: number,
): Frame {
  const { channels, channelLayout, sampleRate, sampleFormat, timeBase } = encoder;
  const planes = new Float32Array(interleavedSamples.length);
  interleavedSamples.forEach((sample, index) => {
    const planeOffset = (index % channels) * AAC_FRAME_COUNT_PER_PACKET;
    planes[planeOffset + Math.floor(index / channels)] = sample / PCM_FULL_SCALE;
  });
  return Frame.fromAudioBuffer(Buffer.from(planes.buffer), {
    nbSamples: AAC_FRAME_COUNT_PER_PACKET,
    format: sampleFormat,
    sampleRate,
    channelLayout,
    timeBase,
    pts: BigInt(frameIndex),
  });
}

/** A null frame flushes the encoder. */
function* encodeFrame(encoder: CodecContext, frame: Frame | null): Generator<EncodedPacket> {
  FFmpegError.throwIfError(encoder.sendFrameSync(frame), 'Send a frame to the AAC encoder');
  using packet = new Packet();
  packet.alloc();
  while (true) {
    const status = encoder.receivePacketSync(packet);
    if (status === AVERROR_EAGAIN || status === AVERROR_EOF) return;
    FFmpegError.throwIfError(status, 'Receive a packet from the AAC encoder');
    const { data, pts, duration } = packet;
    // The priming packet comes before time 0.
    if (!data || pts < 0) continue;
    const { sampleRate } = encoder;
    yield new EncodedPacket(data, 'key', Number(pts) / sampleRate, Number(duration) / sampleRate);
  }
}
