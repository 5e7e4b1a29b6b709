import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { expect, it } from 'vitest';
import { createFakeTranscriber } from '../../test/fake-transcriber';
import { createSilentWav } from '../../test/media-fixtures';
import { uploadStory } from '../../test/pipeline-fixtures';
import { useTestServer } from '../../test/use-test-server';
import { withTemporaryDirectory } from '../infrastructure/temporary-directory';
import { MAX_ATTEMPT_COUNT } from './process-story';

const WORKER_PATH = fileURLToPath(new URL('../../test/self-killing-worker.ts', import.meta.url));
const server = useTestServer();

async function runKilledWorker(storyId: string, requestNumber: number) {
  const workerArguments = [
    server.databaseUrl,
    server.storageDirectory,
    storyId,
    `${requestNumber}`,
  ];
  const [, exitSignal] = await withTemporaryDirectory((directory) => {
    const options = { stdio: 'inherit', env: { ...process.env, TMPDIR: directory } } as const;
    return once(
      spawn(process.execPath, ['--import', 'tsx', WORKER_PATH, ...workerArguments], options),
      'exit',
    );
  });
  expect(exitSignal).toBe('SIGKILL');
}

it('resumes at the unfinished chunk after the worker is killed', async () => {
  const { storyId, getStory } = await uploadStory(server, {
    files: [createSilentWav(310)],
    durationSec: 310,
  });
  await runKilledWorker(storyId, 2);

  await server.runJobs({ transcriber: createFakeTranscriber('After the kill.') });

  expect(await getStory()).toMatchObject({
    status: 'ready',
    sentences: [{ text: 'Before the kill.' }, { text: 'After the kill.' }],
  });
});

it('fails a story that kills the worker on every attempt', async () => {
  const { storyId, getStory } = await uploadStory(server);
  for (let count = 0; count < MAX_ATTEMPT_COUNT; count += 1) await runKilledWorker(storyId, 1);

  await server.runJobs();

  expect(await getStory()).toMatchObject({ status: 'failed', failureCode: 'transcription_failed' });
});
