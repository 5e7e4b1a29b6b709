import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';
import { createEmptyDatabase } from '../apps/server/test/test-database';
import { buildServer } from './build-server';
import { REPOSITORY_DIRECTORY } from './expo-cli';

it('builds a server that prepares an empty database', { timeout: 300_000 }, async () => {
  // Inside the repository, the bundle finds its dependencies without an install.
  const distDirectory = path.join(REPOSITORY_DIRECTORY, 'dist');
  await mkdir(distDirectory, { recursive: true });
  const outputDirectory = await mkdtemp(path.join(distDirectory, 'test-'));
  onTestFinished(() => rm(outputDirectory, { recursive: true }));
  const database = await createEmptyDatabase();
  onTestFinished(database.drop);
  await buildServer(outputDirectory);

  const { stdout } = await promisify(execFile)(
    process.execPath,
    [path.join(outputDirectory, 'cli.js'), 'verify-media'],
    {
      env: {
        DATABASE_URL: database.url,
        SECRET: 'a'.repeat(32),
        PUBLIC_URL: 'https://api.oftentold.example',
        SMTP_URL: 'smtp://127.0.0.1:1',
        MAIL_FROM: 'hello@oftentold.example',
        STORAGE_DIRECTORY: outputDirectory,
      },
    },
  );

  expect(JSON.parse(stdout)).toMatchObject({ checkedFileCount: 0 });
});
