import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportExpoProject } from './expo-cli';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

/** Exports the iOS and Android bundles. Returns the path of each module in either of them. */
export async function buildApp(outputDirectory: string): Promise<string[]> {
  // React Native ships the Hermes compiler for Linux as an x64 binary only.
  const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';
  if (!canCompileBytecode)
    console.log(`No Hermes compiler for ${process.arch}: writing JavaScript`);

  if (!process.env.EXPO_PUBLIC_API_URL) {
    console.log('EXPO_PUBLIC_API_URL is not set: the app bundles will build but cannot start');
  }

  await exportExpoProject('apps/mobile', [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', outputDirectory, '--source-maps'],
    ...(canCompileBytecode ? [] : ['--no-bytecode']),
  ]);

  const { fileMetadata } = await readJson<ExportMetadata>(
    path.join(outputDirectory, 'metadata.json'),
  );
  const sourceMaps = await Promise.all(
    PLATFORMS.map((platform) =>
      readJson<{ sources: string[] }>(
        path.join(outputDirectory, `${fileMetadata[platform].bundle}.map`),
      ),
    ),
  );
  return [...new Set(sourceMaps.flatMap((sourceMap) => sourceMap.sources))];
}
