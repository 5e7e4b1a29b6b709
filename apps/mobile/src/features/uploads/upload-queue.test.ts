import { ApiError, UPLOAD_CHUNK_SIZE_BYTES } from '@oftentold/contracts';
import { AxiosError, CanceledError } from 'axios';
import { randomUUID } from 'node:crypto';
import { createInMemoryServer } from '../../../test/in-memory-server/in-memory-server';
import {
  addFamily,
  addPerson,
  addSession,
  addUser,
  grantPlan,
} from '../../../test/in-memory-server/seed';
import { createOfflineFileStore } from '../../../test/recording-fixtures';
import { createApiClient } from '../../infrastructure/api/api-client';
import { IDLE_TIMEOUT_MS } from './tus-client';
import { UploadQueue } from './upload-queue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const TWO_CHUNKS = new Uint8Array(UPLOAD_CHUNK_SIZE_BYTES + 100);

function runQueue(durationMs = 100) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

function failRequest(config) {
  return Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
}

function stallRequest(config) {
  return new Promise((_resolve, reject) =>
    config.signal.addEventListener('abort', () => reject(new CanceledError())),
  );
}

function createFixture() {
  const server = createInMemoryServer();
  const { state } = server;
  const user = addUser(state);
  const familyId = addFamily(state, user.id).id;
  const tellerPersonId = addPerson(state, familyId).id;
  grantPlan(state, user.id, 'keepsake');
  const fileStore = createOfflineFileStore();

  const fixture = {
    server,
    state,
    user,
    familyId,
    fileStore,
    chunkOffsets: [],
    /** A test replaces this to inject faults into PATCH requests. */
    sendChunk: server.adapter,

    async startQueue(userId = user.id, connectionState = 'allowed') {
      const adapter = (config) => {
        if (config.method !== 'patch') return server.adapter(config);
        fixture.chunkOffsets.push(Number(config.headers['Upload-Offset']));
        return fixture.sendChunk(config);
      };
      const token = addSession(state, userId);
      const api = createApiClient({ baseUrl: 'https://api.oftentold.test', adapter, token });
      const queue = new UploadQueue({ userId, api, fileStore, onServerChange: async () => {} });
      await queue.loadUploads();
      queue.setConnectionState(connectionState);
      return queue;
    },

    async enqueueRecording(queue, { bytes = new Uint8Array(100), ...target } = {}) {
      const file = { id: randomUUID(), path: `captures/${randomUUID()}`, sizeBytes: bytes.length };
      fileStore.files.set(file.path, bytes);
      const id = randomUUID();
      await queue.enqueueUpload({
        id,
        familyId,
        files: [{ ...file, contentType: 'audio/aac' }],
        target: {
          kind: 'recording',
          tellerPersonId,
          mediaType: 'audio',
          durationSec: 60,
          title: null,
          promptId: null,
          promptText: null,
          ...target,
        },
      });
      await runQueue();
      return { id, path: file.path };
    },
  };
  return fixture;
}

function getStatuses(queue) {
  return queue.store.getState().uploads.map((upload) => upload.uploadStatus);
}

it('deletes the local copy after the server has verified it', async () => {
  const fixture = createFixture();

  await fixture.enqueueRecording(await fixture.startQueue());

  expect(fixture.state.stories).toMatchObject([{ status: 'processing' }]);
  expect(fixture.fileStore.files.size).toBe(0);
});

it('sends an upload from before a restart once the connection returns', async () => {
  const fixture = createFixture();
  await fixture.enqueueRecording(await fixture.startQueue(fixture.user.id, 'offline'));
  const restartedQueue = await fixture.startQueue(fixture.user.id, 'offline');
  expect(getStatuses(restartedQueue)).toEqual(['offline']);

  restartedQueue.setConnectionState('allowed');
  await runQueue();

  expect(fixture.state.stories).toMatchObject([{ status: 'processing' }]);
});

it("resumes from the server's offset after a failed chunk", async () => {
  const fixture = createFixture();
  fixture.sendChunk = (config) =>
    fixture.chunkOffsets.length === 2 ? failRequest(config) : fixture.server.adapter(config);

  await fixture.enqueueRecording(await fixture.startQueue(), { bytes: TWO_CHUNKS });
  await runQueue(2000);

  expect(fixture.chunkOffsets).toEqual([0, UPLOAD_CHUNK_SIZE_BYTES, UPLOAD_CHUNK_SIZE_BYTES]);
  expect(fixture.state.stories).toMatchObject([{ status: 'processing' }]);
});

it('fails a chunk that makes no progress for IDLE_TIMEOUT_MS', async () => {
  const fixture = createFixture();
  fixture.sendChunk = stallRequest;
  const queue = await fixture.startQueue();
  await fixture.enqueueRecording(queue);

  await runQueue(IDLE_TIMEOUT_MS);

  expect(getStatuses(queue)).toEqual(['retry_scheduled']);
});

it('lets a slow chunk continue while it makes progress', async () => {
  const fixture = createFixture();
  fixture.sendChunk = (config) => {
    setInterval(() => config.onUploadProgress({ loaded: 50 }), IDLE_TIMEOUT_MS / 2);
    return stallRequest(config);
  };
  const queue = await fixture.startQueue();
  await fixture.enqueueRecording(queue);

  await runQueue(3 * IDLE_TIMEOUT_MS);

  expect(queue.store.getState().uploads).toMatchObject([{ progressPercent: 50 }]);
  expect(fixture.chunkOffsets).toEqual([0]);
});

it('sends other uploads while one is stalled', async () => {
  const fixture = createFixture();
  const queue = await fixture.startQueue();
  fixture.sendChunk = stallRequest;
  await fixture.enqueueRecording(queue);

  fixture.sendChunk = fixture.server.adapter;
  await fixture.enqueueRecording(queue);

  expect(fixture.state.stories.map((story) => story.status)).toEqual(['uploading', 'processing']);
});

it('keeps the file and sends no byte after a 402', async () => {
  const fixture = createFixture();
  const queue = await fixture.startQueue();

  const { path } = await fixture.enqueueRecording(queue, { durationSec: 20_000 });

  expect(getStatuses(queue)).toEqual(['quota_exceeded']);
  expect(fixture.chunkOffsets).toEqual([]);
  expect(fixture.fileStore.files.has(path)).toBe(true);
});

it('restarts a file whose bytes were damaged in transit', async () => {
  const fixture = createFixture();
  fixture.sendChunk = (config) => {
    const isFirstChunk = fixture.chunkOffsets.length === 1;
    const data = isFirstChunk ? new Uint8Array(100).fill(1).buffer : config.data;
    return fixture.server.adapter({ ...config, data });
  };

  await fixture.enqueueRecording(await fixture.startQueue());
  await runQueue(2000);

  expect(fixture.chunkOffsets).toEqual([0, 0]);
  expect(fixture.state.stories).toMatchObject([{ status: 'processing' }]);
});

it('keeps the file when a captive portal answers 200', async () => {
  const fixture = createFixture();
  fixture.sendChunk = async (config) => ({ status: 200, headers: {}, data: '<html>', config });

  const { path } = await fixture.enqueueRecording(await fixture.startQueue());

  expect(fixture.fileStore.files.has(path)).toBe(true);
});

it('stops sending a deleted story and keeps its file', async () => {
  const fixture = createFixture();
  fixture.sendChunk = (config) => {
    fixture.state.stories[0].deletedAt = new Date().toISOString();
    return fixture.server.adapter(config);
  };
  const queue = await fixture.startQueue();

  const { path } = await fixture.enqueueRecording(queue);

  expect(getStatuses(queue)).toEqual(['cancelled']);
  expect(fixture.fileStore.files.has(path)).toBe(true);
});

it('keeps the file when the user has left the family', async () => {
  const fixture = createFixture();
  fixture.server.handlers.saveRecording = () => {
    throw new ApiError('not_found', 'familyId names no family of the caller');
  };
  const queue = await fixture.startQueue();

  const { path } = await fixture.enqueueRecording(queue);

  expect(getStatuses(queue)).toEqual(['access_lost']);
  expect(fixture.fileStore.files.has(path)).toBe(true);
});

it('sends a recording whose teller was deleted once it has a new teller', async () => {
  const fixture = createFixture();
  const queue = await fixture.startQueue();
  const { id } = await fixture.enqueueRecording(queue, { tellerPersonId: randomUUID() });
  const ben = addPerson(fixture.state, fixture.familyId, { displayName: 'Ben' });

  await queue.changeTeller(id, ben.id);
  await runQueue();

  expect(fixture.state.stories).toMatchObject([{ tellerPersonId: ben.id, status: 'processing' }]);
});

it("never loads another user's uploads", async () => {
  const fixture = createFixture();
  await fixture.enqueueRecording(await fixture.startQueue(fixture.user.id, 'offline'));

  const otherQueue = await fixture.startQueue(addUser(fixture.state).id);

  expect(getStatuses(otherQueue)).toEqual([]);
});

it('aborts the request and deletes the files of a removed upload', async () => {
  const fixture = createFixture();
  fixture.sendChunk = stallRequest;
  const queue = await fixture.startQueue();
  const { id } = await fixture.enqueueRecording(queue);

  await queue.removeUpload(id);

  expect(getStatuses(queue)).toEqual([]);
  expect(fixture.fileStore.files.size).toBe(0);
});

it('finishes an upload on a disk that is too full for manifest updates', async () => {
  const fixture = createFixture();
  const queue = await fixture.startQueue(fixture.user.id, 'offline');
  await fixture.enqueueRecording(queue);

  fixture.fileStore.writeText = () => Promise.reject(new Error('ENOSPC'));
  queue.setConnectionState('allowed');
  await runQueue();

  expect(fixture.state.stories).toMatchObject([{ status: 'processing' }]);
});
