import { readFile, stat } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { TUS_CONTENT_TYPE, TUS_VERSION } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { createDeployment } from './deployment';
import {
  createRecordingFamily,
  declareRecording,
  resumeUpload,
  uploadSpokenStory,
  waitForOutcome,
} from './recording-scenario';
import { waitUntil } from './wait-until';

const PIPELINE_STAGES = [
  'decoding',
  'storing',
  'transcription',
  'extraction',
  'geocoding',
] as const;

it('completes an upload after the API is killed in the middle of a chunk', async () => {
  const deployment = await createDeployment();
  const [api] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  const recording = await declareRecording(api, await createRecordingFamily(api), 20);
  const objectPath = path.join(deployment.environment.STORAGE_DIRECTORY!, recording.mediaFileId);
  const unfinishedRequest = request(`${api.baseUrl}/media/${recording.mediaFileId}`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${recording.owner.token}`,
      'tus-resumable': TUS_VERSION,
      'content-type': TUS_CONTENT_TYPE,
      'content-length': recording.content.length,
      'upload-offset': 0,
    },
  });
  // The kill resets this connection.
  unfinishedRequest.on('error', () => {}).write(recording.content.subarray(0, 300_000));
  await waitUntil('bytes are stored', async () => (await stat(objectPath)).size > 0);

  await api.stopProcess('SIGKILL');
  await resumeUpload(await deployment.startApi(), recording);

  expect(await waitForOutcome(deployment.database)).toEqual({
    statuses: ['ready'],
    chargedSec: [20],
  });
  expect((await readFile(objectPath)).equals(recording.content)).toBe(true);
});

it('finishes every story after a worker is killed in each stage', async () => {
  const deployment = await createDeployment();
  const api = await deployment.startApi();
  const family = await createRecordingFamily(api);
  // A stalled worker keeps its job locked, so each story is processed by a different worker.
  const stalledWorkers = [];
  for (const stage of PIPELINE_STAGES) {
    const worker = await deployment.startWorker(stage);
    await uploadSpokenStory(api, family);
    await worker.waitForOutput('Stalled');
    stalledWorkers.push(worker);
  }

  await Promise.all(stalledWorkers.map((worker) => worker.stopProcess('SIGKILL')));
  await deployment.startWorker();

  expect(await waitForOutcome(deployment.database)).toEqual({
    statuses: ['ready', 'ready', 'ready', 'ready', 'ready'],
    chargedSec: [10, 10, 10, 10, 10],
  });
});
