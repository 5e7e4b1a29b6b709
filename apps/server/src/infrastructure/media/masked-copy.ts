import { Readable } from 'node:stream';
import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type Input,
  type Output,
} from 'mediabunny';
import { AAC_FRAME_COUNT_PER_PACKET, encodeAac } from './aac-encoder';
import type { MediaCut } from './cut-media';
import { openMediaInput } from './media-input';
import { type TrackWriter, writeFastStartMp4, writePackets } from './track-writer';

// The encoder's first packets also carry its version string.
const SILENCE_PACKET_COUNT = 4;
// The first key frame is also written at time 0 and at the start of the range.
const REPEATED_PACKET_COUNT = 2;

interface SecondsRange {
  startSec: number;
  endSec: number;
}

/**
 * Copies a range of a playback copy and keeps its timestamps, so that a position means the same in
 * both files. Before the range there is silence and a still picture. The file ends with the range.
 */
export async function writeMaskedCopy(cut: MediaCut): Promise<void> {
  const range = { startSec: cut.startMs / 1000, endSec: (cut.endMs ?? Infinity) / 1000 };
  using input = openMediaInput(cut.inputPath);
  await writeFastStartMp4(cut.outputPath, async (output) => [
    ...(await addMaskedVideoTrack(output, input, range)),
    await addMaskedAudioTrack(output, input, range),
  ]);
}

async function addMaskedAudioTrack(
  output: Output,
  input: Input,
  { startSec, endSec }: SecondsRange,
): Promise<TrackWriter> {
  const track = await input.getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error('input has no AAC track');
  const silentData = await encodeSilentPacket(decoderConfig);
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source, {
    maximumPacketCount: (await track.computePacketStats()).packetCount,
  });

  async function* readPackets(sink: EncodedPacketSink): AsyncGenerator<EncodedPacket> {
    for await (const packet of sink.packets()) {
      if (packet.timestamp + packet.duration > endSec) return;
      yield packet.timestamp < startSec ? packet.clone({ data: silentData }) : packet;
    }
  }
  return writePackets(readPackets(new EncodedPacketSink(track)), source, decoderConfig);
}

async function encodeSilentPacket(decoderConfig: AudioDecoderConfig): Promise<Uint8Array> {
  const { sampleRate, numberOfChannels: channelCount } = decoderConfig;
  const samples = new Int16Array(SILENCE_PACKET_COUNT * AAC_FRAME_COUNT_PER_PACKET * channelCount);
  let data: Uint8Array = new Uint8Array();
  for await (const { packet } of encodeAac(Readable.from([samples]), {
    sampleRate,
    channelCount,
  })) {
    data = packet.data;
  }
  return data;
}

/**
 * The frames between the start of the range and its first key frame depend on pictures from before
 * the range, so that key frame replaces them. A range without a key frame gets no video track.
 */
async function addMaskedVideoTrack(
  output: Output,
  input: Input,
  range: SecondsRange,
): Promise<TrackWriter[]> {
  const track = await input.getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) return [];
  const sink = new EncodedPacketSink(track);
  const keyPacket = await findFirstKeyPacket(sink, range);
  if (!keyPacket) return [];

  const source = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(source, {
    maximumPacketCount: (await track.computePacketStats()).packetCount + REPEATED_PACKET_COUNT,
    rotation: await track.getRotation(),
    flip: await track.getFlip(),
  });
  return [writePackets(readVideoPackets(sink, keyPacket, range), source, decoderConfig)];
}

async function findFirstKeyPacket(
  sink: EncodedPacketSink,
  { startSec, endSec }: SecondsRange,
): Promise<EncodedPacket | null> {
  let packet = (await sink.getKeyPacket(startSec)) ?? (await sink.getFirstKeyPacket());
  if (packet && packet.timestamp < startSec) packet = await sink.getNextKeyPacket(packet);
  return packet && packet.timestamp < endSec ? packet : null;
}

async function* readVideoPackets(
  sink: EncodedPacketSink,
  keyPacket: EncodedPacket,
  { startSec, endSec }: SecondsRange,
): AsyncGenerator<EncodedPacket> {
  for (const timestamp of new Set([0, startSec])) {
    if (timestamp + keyPacket.duration <= keyPacket.timestamp) yield keyPacket.clone({ timestamp });
  }
  for await (const packet of sink.packets(keyPacket)) {
    if (packet.timestamp >= endSec) return;
    // In an open group of pictures, frames that follow the key frame can be shown before it.
    if (packet.timestamp >= keyPacket.timestamp) yield packet;
  }
}
