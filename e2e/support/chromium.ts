import { existsSync } from 'node:fs';
import path from 'node:path';
import type { LaunchOptions } from '@playwright/test';

// The headless shell comes first: it has no browser UI to render for each test.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  ).find((candidatePath) => existsSync(candidatePath));
  if (executablePath) return executablePath;
  throw new Error(`PATH has none of ${EXECUTABLE_NAMES.join(', ')}. Set CHROMIUM_PATH.`);
}

/** The microphone plays the WAV file at `microphonePath` in a loop, or a beep without one. */
export function createLaunchOptions(microphonePath?: string): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--use-fake-ui-for-media-stream',
      '--use-fake-device-for-media-stream',
      '--autoplay-policy=no-user-gesture-required',
      ...(microphonePath ? [`--use-file-for-fake-audio-capture=${microphonePath}`] : []),
    ],
  };
}
