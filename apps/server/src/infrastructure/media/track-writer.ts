import { type EncodedPacket, FilePathTarget, Mp4OutputFormat, Output } from 'mediabunny';

/** Each step writes some media and yields the time, in seconds, that the track has reached. */
export type TrackWriter = AsyncGenerator<number, void>;

interface PacketSource<DecoderConfig> {
  add(packet: EncodedPacket, metadata: { decoderConfig: DecoderConfig }): Promise<void>;
  close(): void;
}

export async function* writePackets<DecoderConfig>(
  packets: AsyncIterable<EncodedPacket>,
  source: PacketSource<DecoderConfig>,
  decoderConfig: DecoderConfig,
): TrackWriter {
  for await (const packet of packets) {
    await source.add(packet, { decoderConfig });
    yield packet.timestamp;
  }
  source.close();
}

/** Each track that `addTracks` adds needs a `maximumPacketCount`. */
export async function writeFastStartMp4(
  outputPath: string,
  addTracks: (output: Output) => TrackWriter[] | Promise<TrackWriter[]>,
  signal?: AbortSignal,
): Promise<void> {
  const output = new Output({
    // 'reserve' puts the index first without holding the media in memory.
    format: new Mp4OutputFormat({ fastStart: 'reserve' }),
    target: new FilePathTarget(outputPath),
  });
  const writers = await addTracks(output);
  try {
    await output.start();
    await runTrackWriters(writers, signal);
  } catch (error) {
    await output.cancel();
    throw error;
  }
  await output.finalize();
}

/** Always advances the track that is furthest behind, so that the file can play while it loads. */
async function runTrackWriters(writers: TrackWriter[], signal?: AbortSignal): Promise<void> {
  let activeTracks = writers.map((writer) => ({ writer, positionSec: 0 }));
  try {
    while (activeTracks.length > 0) {
      signal?.throwIfAborted();
      const track = activeTracks.reduce((earliest, other) =>
        other.positionSec < earliest.positionSec ? other : earliest,
      );
      const step = await track.writer.next();
      if (step.done) activeTracks = activeTracks.filter((other) => other !== track);
      else track.positionSec = step.value;
    }
  } finally {
    await Promise.all(writers.map((writer) => writer.return()));
  }
}
