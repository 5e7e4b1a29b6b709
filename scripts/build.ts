import { rm } from 'node:fs/promises';
import path from 'node:path';
import { buildApp } from './build-app';
import { buildServer } from './build-server';
import { listDevelopmentModules } from './development-modules';
import { REPOSITORY_DIRECTORY } from './expo-cli';

const BUILDS = { server: buildServer, app: buildApp };

for (const [name, buildBundle] of Object.entries(BUILDS)) {
  const outputDirectory = path.join(REPOSITORY_DIRECTORY, 'dist', name);
  await rm(outputDirectory, { recursive: true, force: true });
  const modulePaths = await buildBundle(outputDirectory);

  const developmentModules = listDevelopmentModules(modulePaths);
  if (developmentModules.length > 0) {
    await rm(outputDirectory, { recursive: true });
    console.error(`dist/${name} holds development modules:\n${developmentModules.join('\n')}`);
    process.exit(1);
  }
  console.log(`Built dist/${name} from ${modulePaths.length} modules, none from dev/ or test/`);
}
