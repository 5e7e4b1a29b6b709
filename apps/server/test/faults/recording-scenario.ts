import { readFile } from 'node:fs/promises';
import { routes } from '@oftentold/contracts';
import type { Database } from '../../src/infrastructure/database/database';
import { addPerson, createFamily, type FixtureServer, type TestFamily } from '../account-fixtures';
import { createRecordingInput, createUploadClient, uploadRecording } from '../upload-fixtures';
import { waitUntil } from './wait-until';

const SPOKEN_CLIP = await readFile(new URL('../fixtures/audio/lisbon-1962.wav', import.meta.url));
const WAV_HEADER_BYTES = 44;
const WAV_BYTES_PER_SEC = 32_000;

export type RecordingFamily = TestFamily & { tellerPersonId: string };

export interface DeclaredRecording {
  storyId: string;
  mediaFileId: string;
  content: Buffer;
  owner: TestFamily['owner'];
}

/** A 16 kHz mono WAV file of the spoken clip, repeated to last `durationSec`. */
export function createSpokenWav(durationSec: number): Buffer {
  const samples = Buffer.alloc(
    durationSec * WAV_BYTES_PER_SEC,
    SPOKEN_CLIP.subarray(WAV_HEADER_BYTES),
  );
  const header = Buffer.from(SPOKEN_CLIP.subarray(0, WAV_HEADER_BYTES));
  header.writeUInt32LE(samples.length + WAV_HEADER_BYTES - 8, 4);
  header.writeUInt32LE(samples.length, WAV_HEADER_BYTES - 4);
  return Buffer.concat([header, samples]);
}

export async function createRecordingFamily(api: FixtureServer): Promise<RecordingFamily> {
  const family = await createFamily(api, { plan: 'keepsake' });
  return { ...family, tellerPersonId: await addPerson(api, family, { birthYear: 1940 }) };
}

/** Uploads ten seconds of speech and returns the story's id. */
export function uploadSpokenStory(api: FixtureServer, family: RecordingFamily): Promise<string> {
  const { tellerPersonId } = family;
  return uploadRecording(api, family, {
    tellerPersonId,
    files: [createSpokenWav(10)],
    contentType: 'audio/wav',
    durationSec: 10,
  });
}

/** Saves a recording and creates its upload, without sending a byte. */
export async function declareRecording(
  api: FixtureServer,
  { familyId, owner, tellerPersonId }: RecordingFamily,
  durationSec: number,
): Promise<DeclaredRecording> {
  const content = createSpokenWav(durationSec);
  const body = createRecordingInput({
    tellerPersonId,
    files: [content],
    contentType: 'audio/wav',
    durationSec,
  });
  await owner.callRoute(routes.saveRecording, { params: { familyId }, body });
  const mediaFileId = body.segments[0]!.id;
  await createUploadClient(api, owner).createUpload(mediaFileId, content.length);
  return { storyId: body.id, mediaFileId, content, owner };
}

/** Continues from the server's offset until the server confirms the last byte, as the app does. */
export function resumeUpload(
  api: { baseUrl: string },
  { mediaFileId, content, owner }: DeclaredRecording,
): Promise<void> {
  const client = createUploadClient(api, owner);
  return waitUntil(`upload ${mediaFileId} completes`, async () => {
    const offsetHeader = (await client.getUpload(mediaFileId)).headers.get('upload-offset');
    if (offsetHeader === null) return false;
    const offset = Number(offsetHeader);
    return (
      offset === content.length ||
      (await client.sendChunk(mediaFileId, offset, content.subarray(offset))).ok
    );
  });
}

/** Waits until no story is uploading or processing, and returns the statuses and the charges. */
export async function waitForOutcome(
  database: Database,
): Promise<{ statuses: string[]; chargedSec: number[] }> {
  const listStatuses = async () =>
    (await database.selectFrom('stories').select('status').execute()).map((story) => story.status);
  await waitUntil('every story is ready or failed', async () =>
    (await listStatuses()).every((status) => status === 'ready' || status === 'failed'),
  );
  const usageEntries = await database.selectFrom('usageEntries').select('durationSec').execute();
  return {
    statuses: await listStatuses(),
    chargedSec: usageEntries.map((entry) => entry.durationSec),
  };
}
