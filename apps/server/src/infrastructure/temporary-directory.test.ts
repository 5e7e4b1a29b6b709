import { mkdir, mkdtemp, readdir, rm, stat, utimes, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createLogger } from './logger';
import { removeOrphanedDirectories, withTemporaryDirectory } from './temporary-directory';

const MINUTE_MS = 60_000;
const logger = createLogger('silent');
let rootDirectory: string;

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'oftentold-test-'));
  vi.stubEnv('TMPDIR', rootDirectory);
});

afterEach(async () => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
  await rm(rootDirectory, { recursive: true });
});

function setAge(directory: string, ageMinutes: number) {
  const modifiedAt = new Date(Date.now() - ageMinutes * MINUTE_MS);
  return utimes(directory, modifiedAt, modifiedAt);
}

async function createDirectory(name: string, ageMinutes: number) {
  const directory = path.join(rootDirectory, name);
  await mkdir(directory);
  await writeFile(path.join(directory, 'speech.pcm'), 'audio');
  await setAge(directory, ageMinutes);
}

it('removes a directory that has had no heartbeat for 15 minutes', async () => {
  await createDirectory('oftentold-temporary-a1B2c3', 16);

  await removeOrphanedDirectories(logger);

  expect(await readdir(rootDirectory)).toEqual([]);
});

it('keeps a directory with a recent heartbeat', async () => {
  await createDirectory('oftentold-temporary-a1B2c3', 14);

  await removeOrphanedDirectories(logger);

  expect(await readdir(rootDirectory)).toEqual(['oftentold-temporary-a1B2c3']);
});

it('keeps an old directory with another name', async () => {
  await createDirectory('oftentold-backup', 60);

  await removeOrphanedDirectories(logger);

  expect(await readdir(rootDirectory)).toEqual(['oftentold-backup']);
});

it('renews the modification time of a directory that is in use', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });

  await withTemporaryDirectory(async (directory) => {
    await setAge(directory, 60);

    vi.advanceTimersByTime(MINUTE_MS);

    const getAgeMs = async () => Date.now() - (await stat(directory)).mtimeMs;
    await expect.poll(getAgeMs).toBeLessThan(MINUTE_MS);
  });
});
