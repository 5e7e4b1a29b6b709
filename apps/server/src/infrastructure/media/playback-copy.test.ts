import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EncodedPacketSink } from 'mediabunny';
import sharp from 'sharp';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { createSilentWav, getFixturePath, readFixture } from '../../../test/media-fixtures';
import { openMediaInput } from './media-input';
import { writePlaybackCopy } from './playback-copy';
import { writePoster } from './poster';
import { probeRecording } from './recording-probe';
import { findPeakAmplitude, readSpeechSamples } from './speech-audio';

const { signal } = new AbortController();
const adts = readFixture('audio/tone.aac');
const h264 = readFixture('video/h264.mp4');
const hdrPortrait = readFixture('video/hevc-hdr-portrait.mov');

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'oftentold-test-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function probeFiles(files: Buffer[], maxDurationMs = Infinity) {
  const segmentPaths = files.map((_, index) => join(directory, `segment-${index}`));
  files.forEach((file, index) => writeFileSync(segmentPaths[index], file));
  return probeRecording({
    segmentPaths,
    speechAudioPath: join(directory, 'speech.pcm'),
    maxDurationMs,
    signal,
  });
}

async function createPlaybackCopy(files: Buffer[]) {
  const path = join(directory, 'playback.mp4');
  await writePlaybackCopy(await probeFiles(files), path, signal);
  using input = openMediaInput(path);
  const videoTrack = await input.getPrimaryVideoTrack();
  return {
    path,
    bytes: readFileSync(path),
    durationSec: await input.computeDuration(),
    audioCodec: await (await input.getPrimaryAudioTrack()).getCodecParameterString(),
    videoConfig: await videoTrack?.getDecoderConfig(),
  };
}

/** Decodes `file` and returns, for each whole second, whether its middle is audible. */
async function listAudibleSeconds(file: Buffer) {
  const { durationMs } = await probeFiles([file]);
  const results: boolean[] = [];
  for (let startMs = 400; startMs < durationMs; startMs += 1000) {
    const samples = await readSpeechSamples(join(directory, 'speech.pcm'), {
      startMs,
      endMs: startMs + 200,
    });
    results.push(findPeakAmplitude(samples) > 1000);
  }
  return results;
}

async function readFirstPacket(name: string, trackType: 'audio' | 'video') {
  using input = openMediaInput(getFixturePath(name));
  const track = (await input.getTracks()).find(({ type }) => type === trackType);
  return Buffer.from((await new EncodedPacketSink(track).getPacket(1)).data);
}

describe('audio', () => {
  it.each([
    'tone.aac',
    'tone.m4a',
    'tone-lossless.m4a',
    'tone.mp3',
    'tone.ogg',
    'tone.flac',
    'tone.webm',
    'tone.caf',
  ])('converts %s to audible AAC-LC of the same duration', async (name) => {
    const copy = await createPlaybackCopy([readFixture(`audio/${name}`)]);

    expect(copy.audioCodec).toBe('mp4a.40.2');
    expect(copy.durationSec).toBeCloseTo(2, 0);
    expect(await listAudibleSeconds(copy.bytes)).toEqual([true, true]);
  });

  it('copies AAC packets without encoding them again', async () => {
    const { bytes } = await createPlaybackCopy([readFixture('audio/tone.m4a')]);

    expect(bytes.includes(await readFirstPacket('audio/tone.m4a', 'audio'))).toBe(true);
  });

  it('puts the index before the media data', async () => {
    const { bytes } = await createPlaybackCopy([adts]);

    expect(bytes.indexOf('moov')).toBeLessThan(bytes.indexOf('mdat'));
  });

  it('joins segments of different formats in order', async () => {
    const { bytes } = await createPlaybackCopy([
      adts,
      createSilentWav(1),
      readFixture('audio/tone.mp3'),
    ]);

    expect(await listAudibleSeconds(bytes)).toEqual([true, true, false, true, true]);
  });

  it('keeps the other segments when one is unreadable', async () => {
    const truncatedM4a = readFixture('audio/tone.m4a').subarray(0, 3000);

    const copy = await createPlaybackCopy([adts, truncatedM4a, Buffer.alloc(0), adts]);

    expect(copy.durationSec).toBeCloseTo(4, 0);
  });

  it('keeps the audio after corrupt bytes in the middle of a file', async () => {
    const mp3 = readFixture('audio/tone.mp3').fill(0x55, 2000, 2300);

    expect((await probeFiles([mp3])).durationMs).toBeGreaterThan(1700);
  });

  it('stops decoding soon after maxDurationMs', async () => {
    expect((await probeFiles([createSilentWav(60)], 5_000)).durationMs).toBe(6_000);
  });

  it('does not follow a playlist to another file', async () => {
    writeFileSync(join(directory, 'other.aac'), adts);

    const recording = await probeFiles([Buffer.from('ffconcat version 1.0\nfile other.aac\n')]);

    expect(recording.segments).toEqual([]);
  });

  it('rejects for a missing file instead of leaving its segment out', async () => {
    const paths = {
      segmentPaths: [join(directory, 'missing')],
      speechAudioPath: join(directory, 'speech.pcm'),
    };

    await expect(probeRecording({ ...paths, maxDurationMs: Infinity, signal })).rejects.toThrow(
      'ENOENT',
    );
  });
});

describe('a segment left by a killed app', () => {
  it.each(['tone.aac', 'tone.webm'])('is recovered from the first half of %s', async (name) => {
    const file = readFixture(`audio/${name}`);

    const copy = await createPlaybackCopy([file.subarray(0, Math.floor(file.length / 2))]);

    expect(await listAudibleSeconds(copy.bytes)).toEqual([true]);
  });

  it('is recovered from a WAV file whose header says that it is empty', async () => {
    const wav = createSilentWav(3);
    createSilentWav(0).copy(wav);

    expect((await probeFiles([wav])).durationMs).toBe(3_000);
  });

  it('is recovered from a CAF file whose data size is unset', async () => {
    const caf = readFixture('audio/tone.caf');
    caf.writeBigInt64BE(-1n, caf.indexOf('data') + 4);

    expect((await probeFiles([caf])).durationMs).toBe(2_000);
  });
});

describe('video', () => {
  it('joins H.264 segments without encoding them again', async () => {
    const copy = await createPlaybackCopy([h264, h264]);

    expect(copy.durationSec).toBeCloseTo(4, 1);
    expect(copy.bytes.includes(await readFirstPacket('video/h264.mp4', 'video'))).toBe(true);
  });

  it('converts 10-bit HDR HEVC to upright, standard-range, 8-bit H.264', async () => {
    const { videoConfig } = await createPlaybackCopy([hdrPortrait]);

    expect(videoConfig).toMatchObject({
      codec: expect.stringMatching(/^avc1\.64/),
      codedWidth: 96,
      codedHeight: 160,
      colorSpace: { transfer: 'bt709' },
    });
  });

  it('joins segments of different codecs and orientations', async () => {
    const copy = await createPlaybackCopy([readFixture('video/vp8.webm'), hdrPortrait]);

    expect(copy.videoConfig).toMatchObject({ codedWidth: 160, codedHeight: 96 });
    expect(copy.durationSec).toBeCloseTo(4, 0);
  });

  it('keeps the sound in step after a segment without an audio track', async () => {
    const { bytes } = await createPlaybackCopy([readFixture('video/soundless.mp4'), h264]);

    expect(await listAudibleSeconds(bytes)).toEqual([false, false, true, true]);
  });

  it("leaves out the original's location", async () => {
    const { bytes } = await createPlaybackCopy([h264]);

    expect([h264.includes('loci'), bytes.includes('loci')]).toEqual([true, false]);
  });

  it('writes an upright poster for a rotated video', async () => {
    const posterPath = join(directory, 'poster.jpg');

    await writePoster(
      { path: getFixturePath('video/hevc-hdr-portrait.mov'), durationMs: 2000 },
      posterPath,
    );

    expect(await sharp(posterPath).metadata()).toMatchObject({
      format: 'jpeg',
      width: 96,
      height: 160,
    });
  });
});
