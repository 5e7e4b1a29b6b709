import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createAdtsBytes, MEDIA_FIXTURES_DIRECTORY } from '../../../test/fakes/recording-recorder';
import {
  createOfflineFileStore,
  createRecordingSetup,
  USER_ID,
} from '../../../test/recording-fixtures';
import { DraftStore } from './draft-store';
import { importRecording } from './recording-import';

const LEGACY = { monthlyMinutes: 900, video: true };

function readFixture(name) {
  return new Uint8Array(readFileSync(join(MEDIA_FIXTURES_DIRECTORY, name)));
}

/** Keeps the header of a WAV file and sets every sample to 0. */
function createSilentWav() {
  const bytes = readFixture('audio/lisbon-1962.wav');
  return bytes.fill(0, Buffer.from(bytes).indexOf('data') + 8);
}

/** Appends an `id3 ` chunk with a UTF-16 title, as audio editors write for a non-ASCII title. */
function createWavWithUtf16Tag() {
  const text = Buffer.concat([Buffer.of(1), Buffer.from('\ufeffAvó', 'utf16le'), Buffer.of(0)]);
  const frame = Buffer.concat([Buffer.from('TIT2'), Buffer.of(0, 0, 0, text.length, 0, 0), text]);
  const tag = Buffer.concat([Buffer.from('ID3'), Buffer.of(3, 0, 0, 0, 0, 0, frame.length), frame]);
  const chunk = Buffer.concat([Buffer.from('id3 '), Buffer.of(tag.length, 0, 0, 0), tag]);
  const bytes = Buffer.concat([readFixture('audio/lisbon-1962.wav'), chunk]);
  bytes.writeUInt32LE(bytes.length - 8, 4);
  return new Uint8Array(bytes);
}

async function importBytes(bytes, entitlement = LEGACY) {
  const fileStore = createOfflineFileStore();
  const draftStore = new DraftStore(fileStore, USER_ID);
  fileStore.temporaryFiles.set('file:///cache/picked', bytes);
  const setup = createRecordingSetup();
  const context = { fileStore, draftStore, createId: randomUUID, setup, entitlement };
  const result = await importRecording('file:///cache/picked', context);
  return {
    result,
    fileStore,
    draft: result.draftId && (await draftStore.loadDraft(result.draftId)),
  };
}

it.each([
  ['audio/tone.m4a', 'audio/mp4'],
  ['audio/tone-lossless.m4a', 'audio/mp4'],
  ['audio/tone.mp3', 'audio/mpeg'],
  ['audio/tone.aac', 'audio/aac'],
  ['audio/tone.ogg', 'audio/ogg'],
  ['audio/tone.flac', 'audio/flac'],
  ['audio/lisbon-1962.wav', 'audio/wav'],
  ['video/h264.mp4', 'video/mp4'],
  ['video/hevc-hdr-portrait.mov', 'video/quicktime'],
])('imports %s as %s', async (name, contentType) => {
  const { draft } = await importBytes(readFixture(name));

  expect(draft).toMatchObject({
    mediaType: contentType.split('/')[0],
    segments: [{ contentType }],
  });
});

it('imports a WAV whose ID3 tag is UTF-16', async () => {
  const { draft } = await importBytes(createWavWithUtf16Tag());

  expect(draft).toMatchObject({ segments: [{ contentType: 'audio/wav' }] });
});

it('measures the duration before anything is charged', async () => {
  const { draft } = await importBytes(createAdtsBytes(95_000));

  expect(draft.durationSec).toBe(95);
});

it.each([
  ['an empty file', 'empty', () => new Uint8Array(), LEGACY],
  ['a text file', 'unreadable', () => new Uint8Array(Buffer.from('Dear Ada, '.repeat(99))), LEGACY],
  ['a truncated M4A', 'unreadable', () => readFixture('audio/tone.m4a').slice(0, 200), LEGACY],
  ['a video without an audio track', 'no_audio', () => readFixture('video/soundless.mp4'), LEGACY],
  ['a WAV of zero samples', 'no_audio', createSilentWav, LEGACY],
  [
    'a video on a voice-only plan',
    'video_plan_required',
    () => readFixture('video/h264.mp4'),
    { monthlyMinutes: 300, video: false },
  ],
  [
    'audio longer than monthlyMinutes',
    'longer_than_plan',
    () => createAdtsBytes(70_000),
    { monthlyMinutes: 1, video: false },
  ],
])('refuses %s as %s and stores nothing', async (_name, refusal, createBytes, entitlement) => {
  const { result, fileStore } = await importBytes(createBytes(), entitlement);

  expect(result).toEqual({ refusal });
  expect(fileStore.files.size).toBe(0);
});
