import { once } from 'node:events';
import { rm, statfs, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { routes } from '@oftentold/contracts';
import { SMTPServer } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../../../dev/server/free-port';
import { createTestClient } from '../test-client';
import { withAdminClient } from '../test-database';
import { createUploadClient } from '../upload-fixtures';
import { startProcess } from './child-process';
import { createDeployment, createTemporaryDirectory } from './deployment';
import {
  createRecordingFamily,
  declareRecording,
  resumeUpload,
  uploadSpokenStory,
  waitForOutcome,
} from './recording-scenario';
import { waitUntil } from './wait-until';

describe('database outage', () => {
  function setDatabaseAvailable(databaseName: string, isAvailable: boolean) {
    return withAdminClient(async (client) => {
      await client.query(`alter database ${databaseName} allow_connections ${isAvailable}`);
      await client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1',
        [databaseName],
      );
    });
  }

  it('finishes the uploading and the processing stories without a restart', async () => {
    const deployment = await createDeployment();
    const [api, worker] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
    const family = await createRecordingFamily(api);
    const unfinishedRecording = await declareRecording(api, family, 10);
    await Promise.all([
      uploadSpokenStory(api, family),
      uploadSpokenStory(api, family),
      uploadSpokenStory(api, family),
    ]);

    await setDatabaseAvailable(deployment.databaseName, false);
    await worker.waitForOutput('Worker heartbeat failed');
    const readinessDuringOutage = (await fetch(`${api.baseUrl}/ready`)).status;
    await setDatabaseAvailable(deployment.databaseName, true);
    await resumeUpload(api, unfinishedRecording);

    expect(readinessDuringOutage).toBe(503);
    expect(await waitForOutcome(deployment.database)).toEqual({
      statuses: ['ready', 'ready', 'ready', 'ready'],
      chargedSec: [10, 10, 10, 10],
    });
  });
});

describe('full disk', () => {
  /** Mounts a 4 MiB file system in a private namespace, which needs no root and ends with the test. */
  async function mountSmallVolume() {
    const mountPoint = await createTemporaryDirectory();
    const script = 'mount -t tmpfs -o size=4m tmpfs "$0" && echo Mounted && exec sleep infinity';
    const mountProcess = startProcess('unshare', [
      '--map-root-user',
      '--mount',
      'sh',
      '-c',
      script,
      mountPoint,
    ]);
    await mountProcess.waitForOutput('Mounted');
    return `/proc/${mountProcess.pid}/root${mountPoint}`;
  }

  /** Returns a function that frees the space again. */
  async function fillVolume(directory: string, freeBytes: number) {
    const { bavail, bsize } = await statfs(directory);
    const fillerPath = path.join(directory, 'filler');
    await writeFile(fillerPath, Buffer.alloc(bavail * bsize - freeBytes));
    return () => rm(fillerPath);
  }

  it('completes an upload that ran out of space once space is freed', async () => {
    const volume = await mountSmallVolume();
    const deployment = await createDeployment({ environment: { STORAGE_DIRECTORY: volume } });
    const [api] = await Promise.all([deployment.startApi(), deployment.startWorker()]);
    const recording = await declareRecording(api, await createRecordingFamily(api), 20);
    const freeSpace = await fillVolume(volume, 100_000);

    // The server may close the connection before the client has sent the whole chunk.
    const isAccepted = await createUploadClient(api, recording.owner)
      .sendChunk(recording.mediaFileId, 0, recording.content)
      .then(
        (response) => response.ok,
        () => false,
      );
    await freeSpace();
    await resumeUpload(api, recording);

    expect(isAccepted).toBe(false);
    expect(await waitForOutcome(deployment.database)).toEqual({
      statuses: ['ready'],
      chargedSec: [20],
    });
  });

  it('fails a story that has no space for its playback copy, and finishes it on retry', async () => {
    const volume = await mountSmallVolume();
    const deployment = await createDeployment({ environment: { STORAGE_DIRECTORY: volume } });
    const api = await deployment.startApi();
    const family = await createRecordingFamily(api);
    const storyId = await uploadSpokenStory(api, family);
    const freeSpace = await fillVolume(volume, 0);

    await deployment.startWorker();
    const outcomeOnFullDisk = await waitForOutcome(deployment.database);
    await freeSpace();
    await family.owner.callRoute(routes.reprocessStory, {
      params: { familyId: family.familyId, storyId },
    });

    expect(outcomeOnFullDisk).toEqual({ statuses: ['failed'], chargedSec: [10] });
    expect(await waitForOutcome(deployment.database)).toEqual({
      statuses: ['ready'],
      chargedSec: [10],
    });
  });
});

describe('SMTP outage', () => {
  async function startSmtpServer(port: number, recipients: string[]) {
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      onData(stream, session, acknowledge) {
        recipients.push(...session.envelope.rcptTo.map((recipient) => recipient.address));
        stream.on('end', acknowledge).resume();
      },
    });
    await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
    return () => new Promise<void>((resolve) => smtpServer.close(resolve));
  }

  it('refuses a code request with 503 and delivers the next one after recovery', async () => {
    const smtpPort = await findFreePort();
    const recipients: string[] = [];
    const stopSmtpServer = await startSmtpServer(smtpPort, recipients);
    const api = await (
      await createDeployment()
    ).startApi({ SMTP_URL: `smtp://127.0.0.1:${smtpPort}` });
    const requestCode = () =>
      createTestClient(api.baseUrl).sendRequest(routes.requestSignInCode, {
        body: { email: 'ada@example.com' },
      });

    await stopSmtpServer();
    const statusDuringOutage = (await requestCode()).status;
    onTestFinished(await startSmtpServer(smtpPort, recipients));
    await waitUntil('a code is sent', async () => (await requestCode()).ok);

    expect([statusDuringOutage, recipients]).toEqual([503, ['ada@example.com']]);
  });
});
