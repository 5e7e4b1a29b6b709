import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Expo takes its entry point from the package.json in `projectPath`, relative to the repository. */
export function spawnExpo(
  projectPath: string,
  cliArguments: string[],
  options: SpawnOptions = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
    ...options,
    cwd: path.join(REPOSITORY_DIRECTORY, projectPath),
    // No command here needs an Expo account or Expo's servers.
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env, ...options.env },
  });
}

export async function exportExpoProject(
  projectPath: string,
  cliArguments: string[],
): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectPath, ['export', ...cliArguments]), 'exit');
  if (exitCode !== 0) throw new Error(`expo export in ${projectPath} exited with code ${exitCode}`);
}
