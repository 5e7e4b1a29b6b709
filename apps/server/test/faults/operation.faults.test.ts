import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { routes } from '@oftentold/contracts';
import { describe, expect, it } from 'vitest';
import { createFakePurchaseToken } from '../../../../dev/app/fake-purchase-token';
import { createTestClient } from '../test-client';
import { createEmptyDatabase } from '../test-database';
import { createDeployment, createTemporaryDirectory } from './deployment';
import { createRecordingFamily, uploadSpokenStory, waitForOutcome } from './recording-scenario';

const runCommand = promisify(execFile);

async function startDeploymentWithStory() {
  const deployment = await createDeployment();
  const [api, worker] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
  const family = await createRecordingFamily(api);
  const params = { familyId: family.familyId, storyId: await uploadSpokenStory(api, family) };
  await waitForOutcome(deployment.database);
  return { deployment, api, worker, family, params };
}

describe('start', () => {
  it.each([
    [{ SECRET: '' }, 'Configuration error: SECRET is missing\n'],
    [
      { STORAGE_DIRECTORY: '/nonexistent/media' },
      'Cannot use STORAGE_DIRECTORY /nonexistent/media (ENOENT)\n',
    ],
  ])('exits with one line for %o', async (overrides, expectedOutput) => {
    const api = (await createDeployment()).startEntryPoint('src/main.ts', [], overrides);

    expect([await api.exitCode, api.getOutput()]).toEqual([1, expectedOutput]);
  });

  it('refuses an empty mount point when the database lists media', async () => {
    const { deployment } = await startDeploymentWithStory();
    const api = deployment.startEntryPoint('src/main.ts', [], {
      STORAGE_DIRECTORY: await createTemporaryDirectory(),
    });

    expect([await api.exitCode, api.getOutput()]).toEqual([
      1,
      expect.stringContaining('holds none of the media files'),
    ]);
  });

  it('refuses to run a worker without its speech engine', async () => {
    const worker = (await createDeployment()).startEntryPoint('src/worker.ts', [], {
      WHISPER_COMMAND: '/nonexistent/whisper',
    });

    expect([await worker.exitCode, worker.getOutput()]).toEqual([
      1,
      expect.stringMatching(/^TRANSCRIBER whisper cannot run.*\n$/),
    ]);
  });
});

describe('shutdown', () => {
  it('ends the API with status 0 on SIGTERM', async () => {
    const api = await (await createDeployment()).startApi();
    await fetch(`${api.baseUrl}/ready`);

    expect(await api.stopProcess('SIGTERM')).toBe(0);
  });

  it('requeues the story of a terminated worker', async () => {
    const deployment = await createDeployment();
    const worker = deployment.startEntryPoint('src/worker.ts', [], { TRANSCRIBER: 'pocketsphinx' });
    const [api] = await Promise.all([
      deployment.startApi(),
      worker.waitForOutput('Worker started'),
    ]);
    await uploadSpokenStory(api, await createRecordingFamily(api));

    const exitCode = await worker.stopProcess('SIGTERM');
    await deployment.startWorker();

    expect([exitCode, await waitForOutcome(deployment.database)]).toEqual([
      0,
      { statuses: ['ready'], chargedSec: [10] },
    ]);
  });
});

describe('production API', () => {
  it('rejects a token of the fake Billing', async () => {
    const api = await (await createDeployment()).startApi();
    const { owner } = await createRecordingFamily(api);
    const purchaseToken = createFakePurchaseToken({
      purchaseId: 'purchase-1',
      planId: 'legacy',
      purchasedAt: new Date(),
    });

    await expect(
      owner.callRoute(routes.redeemPurchase, { body: { purchaseToken } }),
    ).rejects.toMatchObject({ code: 'purchase_invalid' });
  });
});

// These are the commands of docs/deployment.md.
it('restores a backup into a new database and directory', async () => {
  const { deployment, family, params } = await startDeploymentWithStory();
  const backupDirectory = await createTemporaryDirectory();
  const dumpPath = path.join(backupDirectory, 'oftentold.dump');
  await runCommand('pg_dump', [
    '--format=custom',
    '--file',
    dumpPath,
    deployment.environment.DATABASE_URL!,
  ]);
  await runCommand('rsync', [
    '--archive',
    `${deployment.environment.STORAGE_DIRECTORY}/`,
    `${backupDirectory}/media/`,
  ]);

  const restored = await createDeployment({ testDatabase: await createEmptyDatabase() });
  await runCommand('pg_restore', [
    '--no-owner',
    '--exit-on-error',
    '--dbname',
    restored.environment.DATABASE_URL!,
    dumpPath,
  ]);
  await runCommand('rsync', [
    '--archive',
    `${backupDirectory}/media/`,
    `${restored.environment.STORAGE_DIRECTORY}/`,
  ]);
  const verification = restored.startEntryPoint('src/cli.ts', ['verify-media']);
  const restoredApi = await restored.startApi();

  const { title, sentences, places } = await family.owner.callRoute(routes.getStory, { params });
  expect(
    await createTestClient(restoredApi.baseUrl, family.owner.token).callRoute(routes.getStory, {
      params,
    }),
  ).toMatchObject({ title, sentences, places });
  expect([
    await verification.exitCode,
    JSON.parse(verification.getStandardOutput()).checkedFileCount,
  ]).toEqual([0, 2]);
});
