import { randomUUID } from 'node:crypto';
import {
  type RecordingInput,
  routes,
  type SegmentContentType,
  TUS_CONTENT_TYPE,
  TUS_VERSION,
  UPLOAD_PATH,
  type UploadDeclaration,
} from '@oftentold/contracts';
import { ChecksumHash } from '../src/infrastructure/storage/checksum';
import type { TestFamily } from './account-fixtures';

interface Server {
  baseUrl: string;
}

interface UploadClient {
  createUpload(id: string, sizeBytes: number): Promise<Response>;
  getUpload(id: string): Promise<Response>;
  sendChunk(id: string, offset: number, bytes: Uint8Array): Promise<Response>;
}

/** Sends single tus requests and leaves their status for the caller to check. */
export function createUploadClient(
  { baseUrl }: Server,
  { token }: { token: string },
): UploadClient {
  const url = baseUrl + UPLOAD_PATH;
  const headers = { authorization: `Bearer ${token}`, 'tus-resumable': TUS_VERSION };
  return {
    createUpload: (id, sizeBytes) =>
      fetch(url, {
        method: 'POST',
        headers: {
          ...headers,
          'upload-length': `${sizeBytes}`,
          'upload-metadata': `id ${btoa(id)}`,
        },
      }),
    getUpload: (id) => fetch(`${url}/${id}`, { method: 'HEAD', headers }),
    sendChunk: (id, offset, bytes) =>
      fetch(`${url}/${id}`, {
        method: 'PATCH',
        headers: { ...headers, 'content-type': TUS_CONTENT_TYPE, 'upload-offset': `${offset}` },
        body: new Uint8Array(bytes),
      }),
  };
}

export function declareFile<ContentType extends string>(
  bytes: Uint8Array,
  contentType: ContentType,
): UploadDeclaration & { contentType: ContentType } {
  const sha256 = new ChecksumHash().update(bytes).digest();
  return { id: randomUUID(), contentType, sizeBytes: bytes.length, sha256 };
}

/** Sends a declared file in one chunk. Rejects unless the server verifies it. */
export async function uploadFile(
  server: Server,
  user: { token: string },
  id: string,
  bytes: Uint8Array,
): Promise<void> {
  const client = createUploadClient(server, user);
  const creation = await client.createUpload(id, bytes.length);
  const response = creation.ok ? await client.sendChunk(id, 0, bytes) : creation;
  if (!response.ok) {
    throw new Error(`Upload ${id} failed with status ${response.status}: ${await response.text()}`);
  }
}

export interface RecordingFixture extends Partial<Omit<RecordingInput, 'segments'>> {
  tellerPersonId: string;
  /** The content of each segment. */
  files: Uint8Array[];
  contentType?: SegmentContentType;
}

export function createRecordingInput(fixture: RecordingFixture): RecordingInput {
  const { files, contentType = 'audio/aac', ...fields } = fixture;
  return {
    id: randomUUID(),
    mediaType: contentType.startsWith('video/') ? 'video' : 'audio',
    durationSec: 60,
    title: null,
    promptId: null,
    promptText: null,
    segments: files.map((bytes) => declareFile(bytes, contentType)),
    ...fields,
  };
}

/** Saves and uploads a recording as `owner`, who needs a plan. Returns the processing story's id. */
export async function uploadRecording(
  server: Server,
  { familyId, owner }: TestFamily,
  fixture: RecordingFixture,
): Promise<string> {
  const body = createRecordingInput(fixture);
  await owner.callRoute(routes.saveRecording, { params: { familyId }, body });
  for (const [index, segment] of body.segments.entries()) {
    await uploadFile(server, owner, segment.id, fixture.files[index] ?? new Uint8Array());
  }
  return body.id;
}
