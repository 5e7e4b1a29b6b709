import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { EncodedPacketSink } from 'mediabunny';
import { expect, it } from 'vitest';
import { getFixturePath } from '../../../test/media-fixtures';
import { listAudibleSeconds } from '../../../test/split-fixtures';
import { withTemporaryDirectory } from '../temporary-directory';
import { writeMaskedCopy } from './masked-copy';
import { openMediaInput } from './media-input';
import { writePlaybackCopy } from './playback-copy';
import { probeRecording } from './recording-probe';
import { decodeVideo } from './video-decoder';

const { signal } = new AbortController();

async function listFrameTimes(path: string) {
  const timesSec: number[] = [];
  for await (const sample of decodeVideo(path)) timesSec.push(sample.timestamp);
  return timesSec;
}

async function listVideoPacketData(path: string) {
  using input = openMediaInput(path);
  const packetData: Buffer[] = [];
  const track = await input.getPrimaryVideoTrack();
  for await (const { data } of new EncodedPacketSink(track).packets()) {
    packetData.push(Buffer.from(data));
  }
  return packetData;
}

/** Joins three different videos of 2 s, each of which starts with a key frame, and masks them. */
function maskVideo(range: { startMs: number; endMs: number | null }) {
  return withTemporaryDirectory(async (directory) => {
    const inputPath = join(directory, 'playback.mp4');
    const outputPath = join(directory, 'masked.mp4');
    const recording = await probeRecording({
      segmentPaths: ['vp8.webm', 'hevc-hdr-portrait.mov', 'h264.mp4'].map((name) =>
        getFixturePath(`video/${name}`),
      ),
      speechAudioPath: join(directory, 'speech.pcm'),
      maxDurationMs: Infinity,
      signal,
    });
    await writePlaybackCopy(recording, inputPath, signal);
    await writeMaskedCopy({ inputPath, outputPath, ...range });
    return {
      bytes: await readFile(outputPath),
      frameTimes: await listFrameTimes(outputPath),
      inputFrameTimes: await listFrameTimes(inputPath),
      firstInputPacket: (await listVideoPacketData(inputPath))[0],
    };
  });
}

it('keeps the sound of the range at its time in the recording', async () => {
  const { bytes } = await maskVideo({ startMs: 1_000, endMs: 5_000 });

  expect(await listAudibleSeconds(bytes)).toEqual([1, 2, 3, 4]);
});

it('leaves out the key frame before the range', async () => {
  const { bytes, firstInputPacket } = await maskVideo({ startMs: 1_000, endMs: null });

  expect(bytes.includes(firstInputPacket)).toBe(false);
});

it('shows a still picture until the first key frame of the range', async () => {
  const { frameTimes } = await maskVideo({ startMs: 1_000, endMs: null });

  expect(frameTimes.slice(0, 3).map(Math.round)).toEqual([0, 1, 2]);
});

it('keeps the frames of a range that starts at 0, and no later ones', async () => {
  const { frameTimes, inputFrameTimes } = await maskVideo({ startMs: 0, endMs: 3_000 });

  expect(frameTimes).toEqual(inputFrameTimes.filter((timeSec) => timeSec < 3));
});

it('has no picture when the range has no key frame', async () => {
  const { frameTimes } = await maskVideo({ startMs: 500, endMs: 1_500 });

  expect(frameTimes).toEqual([]);
});
