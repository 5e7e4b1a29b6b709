import { Directory, File, Paths } from 'expo-file-system';
import { createTusClient, IDLE_TIMEOUT_MS } from '../../../features/uploads/tus-client';
import { createApiClient } from '../../api/api-client';
import { createNativeHttpAdapter } from './http-adapter';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

const ACCEPTED_RESULT = { status: 204, body: '', headers: { 'Upload-Offset': '13' } };

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function createFixture() {
  const uploadFile = jest.spyOn(File.prototype, 'upload').mockResolvedValue(ACCEPTED_RESULT);
  const xhrAdapter = jest.fn(async () => ({ status: 204, headers: { 'upload-offset': '13' } }));
  const adapter = createNativeHttpAdapter(xhrAdapter);
  const { http } = createApiClient({ baseUrl: 'https://api.example', adapter, token: 'token' });
  const tusClient = createTusClient(http, new AbortController().signal);
  const onProgress = jest.fn();
  const chunk = { fileId: 'f1', offset: 10, bytes: new Uint8Array([1, 2, 3]), onProgress };
  return { uploadFile, xhrAdapter, http, onProgress, sendChunk: () => tusClient.sendChunk(chunk) };
}

it('sends a chunk as a PATCH request with the tus headers and the token', async () => {
  const { uploadFile, sendChunk } = createFixture();

  await sendChunk();

  expect(uploadFile.mock.lastCall).toMatchObject([
    'https://api.example/media/f1',
    {
      httpMethod: 'PATCH',
      headers: {
        Authorization: 'Bearer token',
        'Content-Type': 'application/offset+octet-stream',
        'Tus-Resumable': '1.0.0',
        'Upload-Offset': '10',
      },
    },
  ]);
});

it("uploads a file that holds the chunk's bytes", async () => {
  const { uploadFile, sendChunk } = createFixture();
  let uploadedBytes;
  uploadFile.mockImplementation(async function () {
    uploadedBytes = [...(await this.bytes())];
    return ACCEPTED_RESULT;
  });

  await sendChunk();

  expect(uploadedBytes).toEqual([1, 2, 3]);
});

it('reads the offset from a header name in any case', async () => {
  expect(await createFixture().sendChunk()).toBe(13);
});

it('reports upload progress', async () => {
  const { uploadFile, onProgress, sendChunk } = createFixture();
  uploadFile.mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 2, totalBytes: 3 });
    return ACCEPTED_RESULT;
  });

  await sendChunk();

  expect(onProgress).toHaveBeenCalledWith(2);
});

it("rejects with the server's error code", async () => {
  const { uploadFile, sendChunk } = createFixture();
  const body = JSON.stringify({ code: 'upload_offset_mismatch', message: 'Upload f1 is at 0' });
  uploadFile.mockResolvedValue({ status: 409, headers: {}, body });

  await expect(sendChunk()).rejects.toMatchObject({ code: 'upload_offset_mismatch' });
});

it('aborts the native upload after IDLE_TIMEOUT_MS', async () => {
  jest.useFakeTimers();
  const { uploadFile, sendChunk } = createFixture();
  uploadFile.mockImplementation(
    (_url, { signal }) =>
      new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(new Error('The operation was aborted.'))),
      ),
  );

  const errorResult = sendChunk().catch((error) => error);
  await jest.advanceTimersByTimeAsync(IDLE_TIMEOUT_MS);

  expect(await errorResult).toMatchObject({ code: 'unreachable' });
});

it('deletes the temporary file after a network failure', async () => {
  const { uploadFile, sendChunk } = createFixture();
  uploadFile.mockRejectedValue(new Error('Connection reset'));

  await expect(sendChunk()).rejects.toMatchObject({ code: 'unreachable' });

  expect(new Directory(Paths.cache).list()).toEqual([]);
});

it('sends the chunk through xhrAdapter when the disk is full', async () => {
  const { xhrAdapter, sendChunk } = createFixture();
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await sendChunk();

  expect(xhrAdapter).toHaveBeenCalledTimes(1);
});

it('sends a JSON body through xhrAdapter', async () => {
  const { xhrAdapter, http } = createFixture();

  await http.patch('/me', { displayName: 'Ada' });

  expect(xhrAdapter).toHaveBeenCalledTimes(1);
});
