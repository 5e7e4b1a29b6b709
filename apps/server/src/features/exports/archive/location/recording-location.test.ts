import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { ALL_FORMATS, BufferSource, EncodedPacketSink, Input } from 'mediabunny';
import { describe, expect, it } from 'vitest';
import { readFixture } from '../../../../../test/media-fixtures';
import { withTemporaryDirectory } from '../../../../infrastructure/temporary-directory';
import { applyOverwrites } from './overwrites';
import { withSanitizedRecording } from './recording-location';

const LATITUDE = '38.7251';

function removeLocation(bytes: Buffer) {
  return withTemporaryDirectory(async (directory) => {
    const filePath = path.join(directory, 'recording');
    await writeFile(filePath, bytes);
    return withSanitizedRecording(filePath, buffer);
  });
}

async function describeTracks(bytes: Buffer) {
  using input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const tracks = [];
  for (const track of [...(await input.getVideoTracks()), ...(await input.getAudioTracks())]) {
    const packets = [];
    for await (const { data } of new EncodedPacketSink(track).packets()) packets.push(data);
    const rotation = track.isVideoTrack() ? await track.getRotation() : null;
    tracks.push({ rotation, data: Buffer.concat(packets).toString('base64') });
  }
  return tracks;
}

describe.each([
  'user-data.mov',
  'metadata-keys.mp4',
  'route-track.mp4',
  'route-track-fragmented.mp4',
  'tagged.m4a',
  'tagged.wav',
  'tagged.mp3',
  'tagged.flac',
  'tagged.ogg',
  'tagged.webm',
])('%s', (fileName) => {
  const recording = readFixture(`location/${fileName}`);

  it('loses its position', async () => {
    expect(recording.includes(LATITUDE)).toBe(true);
    expect((await removeLocation(recording)).includes(LATITUDE)).toBe(false);
  });

  it('keeps its audio and video packets and its rotation', async () => {
    const expectedTracks = await describeTracks(recording);

    expect(expectedTracks).not.toEqual([]);
    expect(await describeTracks(await removeLocation(recording))).toEqual(expectedTracks);
  });
});

it.each(['audio/tone.aac', 'audio/tone.caf', 'audio/tone.webm', 'audio/tone.mp3'])(
  'leaves %s, which has no descriptive tags, unchanged',
  async (fixtureName) => {
    const recording = readFixture(fixtureName);

    expect((await removeLocation(recording)).equals(recording)).toBe(true);
  },
);

it('leaves an MP4 file that was cut off before its index unchanged', async () => {
  const recording = readFixture('location/tagged.m4a').subarray(0, 600);

  expect(await removeLocation(recording)).toEqual(recording);
});

it('keeps the samples of a WAV file whose data size was never written', async () => {
  const recording = readFixture('location/tagged.wav');
  const samplesOffset = recording.indexOf('data') + 8;
  recording.writeUInt32LE(0, samplesOffset - 4);

  const result = await removeLocation(recording);

  expect(result.subarray(samplesOffset)).toEqual(recording.subarray(samplesOffset));
});

it('applies an overwrite that spans two chunks', () => {
  const chunks = [Buffer.from('aaaa'), Buffer.from('bbbb')];

  chunks.forEach((chunk, index) =>
    applyOverwrites(chunk, index * 4, [{ start: 2, end: 6, text: 'free' }]),
  );

  expect(chunks.join('')).toBe('aafreebb');
});
