import { copyFile, cp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';
import { REPOSITORY_DIRECTORY } from './expo-cli';

const ENTRY_NAMES = ['main', 'worker', 'cli'];
/** The book's templates and compiler script, which the bundle finds beside itself. */
const TYPESETTER_PATH = 'apps/server/src/features/exports/book/typesetter';
const WORKSPACE_SCOPE = '@oftentold/';

interface PackageManifest {
  name: string;
  version: string;
  dependencies: Record<string, string>;
  engines?: Record<string, string>;
}

async function readManifest(packagePath: string): Promise<PackageManifest> {
  const filePath = path.join(REPOSITORY_DIRECTORY, packagePath, 'package.json');
  return JSON.parse(await readFile(filePath, 'utf8')) as PackageManifest;
}

/**
 * Bundles the workspace code and leaves third-party packages to `npm install` in `outputDirectory`.
 * Returns the path of each bundled module, relative to the repository.
 */
export async function buildServer(outputDirectory: string): Promise<string[]> {
  const { name, version, dependencies: allDependencies } = await readManifest('apps/server');
  const { engines } = await readManifest('.');
  const dependencies = Object.fromEntries(
    Object.entries(allDependencies).filter(([key]) => !key.startsWith(WORKSPACE_SCOPE)),
  );

  const { metafile } = await build({
    absWorkingDir: REPOSITORY_DIRECTORY,
    entryPoints: ENTRY_NAMES.map((entryName) => `apps/server/src/${entryName}.ts`),
    outdir: outputDirectory,
    external: Object.keys(dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    // A plain node20 target would strip the import attributes that JSON modules need.
    target: 'node20.19',
    sourcemap: true,
    metafile: true,
  });

  await cp(
    path.join(REPOSITORY_DIRECTORY, TYPESETTER_PATH),
    path.join(outputDirectory, 'typesetter'),
    { recursive: true },
  );

  const manifest = { name, version, private: true, type: 'module', engines, dependencies };
  await writeFile(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
  // npm keeps the locked version of each package that the server needs, and prunes the others.
  for (const fileName of ['package-lock.json', '.npmrc']) {
    await copyFile(path.join(REPOSITORY_DIRECTORY, fileName), path.join(outputDirectory, fileName));
  }
  return Object.keys(metafile.inputs);
}
