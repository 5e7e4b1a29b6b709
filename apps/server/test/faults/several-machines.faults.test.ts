import { routes } from '@oftentold/contracts';
import { expect, it } from 'vitest';
import { createS3Storage } from '../../src/infrastructure/storage/s3-storage';
import { createEmptyDatabase, type TestDatabase } from '../test-database';
import { createUploadClient } from '../upload-fixtures';
import { createDeployment } from './deployment';
import {
  createRecordingFamily,
  declareRecording,
  resumeUpload,
  uploadSpokenStory,
  waitForOutcome,
} from './recording-scenario';
import { startS3Server } from './s3-server';
import { waitUntil } from './wait-until';

const MIB = 1024 * 1024;

async function startS3Deployment(options: { testDatabase?: TestDatabase } = {}) {
  const s3 = await startS3Server();
  const deployment = await createDeployment({
    ...options,
    environment: {
      STORAGE_DIRECTORY: '',
      S3_BUCKET: s3.bucket,
      S3_ENDPOINT: s3.endpoint,
      S3_ACCESS_KEY_ID: s3.accessKeyId,
      S3_SECRET_ACCESS_KEY: s3.secretAccessKey,
    },
  });
  return { ...deployment, storage: createS3Storage(s3) };
}

it('serves one family from two APIs and two workers that start together on an empty database', async () => {
  const deployment = await startS3Deployment({ testDatabase: await createEmptyDatabase() });
  const [firstApi, secondApi] = await Promise.all([
    deployment.startApi(),
    deployment.startApi(),
    deployment.startWorker(),
    deployment.startWorker(),
  ]);
  const family = await createRecordingFamily(firstApi);
  // 19 MB, so the upload spans several S3 parts and changes process inside one.
  const recording = await declareRecording(firstApi, family, 600);

  await createUploadClient(firstApi, family.owner).sendChunk(
    recording.mediaFileId,
    0,
    recording.content.subarray(0, 9 * MIB),
  );
  await resumeUpload(secondApi, recording);
  await uploadSpokenStory(firstApi, family);
  const outcome = await waitForOutcome(deployment.database);

  expect({ ...outcome, chargedSec: outcome.chargedSec.sort() }).toEqual({
    statuses: ['ready', 'ready'],
    chargedSec: [10, 600],
  });
});

async function startS3DeploymentWithStory() {
  const deployment = await startS3Deployment();
  const [api] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  const family = await createRecordingFamily(api);
  const storyId = await uploadSpokenStory(api, family);
  await waitForOutcome(deployment.database);
  return { deployment, api, family, storyId };
}

it("serves a byte range from S3 for another API's signed URL", async () => {
  const { deployment, family, storyId } = await startS3DeploymentWithStory();
  const otherApi = await deployment.startApi();
  const story = await family.owner.callRoute(routes.getStory, {
    params: { familyId: family.familyId, storyId },
  });

  const playback = await fetch(otherApi.baseUrl + story.media.files[0]!.url, {
    headers: { range: 'bytes=4-7' },
  });

  expect([playback.status, await playback.text()]).toEqual([206, 'ftyp']);
});

it('verifies the original and the playback copy in S3', async () => {
  const { deployment } = await startS3DeploymentWithStory();

  const verification = deployment.startEntryPoint('src/cli.ts', ['verify-media']);

  expect([
    await verification.exitCode,
    JSON.parse(verification.getStandardOutput()).checkedFileCount,
  ]).toEqual([0, 2]);
});

it("removes a deleted family's complete and incomplete objects from S3", async () => {
  const { deployment, api, family } = await startS3DeploymentWithStory();
  const unfinished = await declareRecording(api, family, 20);
  await createUploadClient(api, family.owner).sendChunk(
    unfinished.mediaFileId,
    0,
    unfinished.content.subarray(0, 100_000),
  );

  async function listKeys() {
    const keys = [];
    for await (const { key } of deployment.storage.listObjects()) keys.push(key);
    return keys;
  }
  const keysBeforeDeletion = await listKeys();
  await deployment.database.deleteFrom('families').execute();
  await waitUntil('the bucket is empty', async () => (await listKeys()).length === 0);

  expect(keysBeforeDeletion).toContain(`${unfinished.mediaFileId}.part`);
});
