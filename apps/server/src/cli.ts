import { readConfiguration } from './application/configuration';
import { createCli } from './application/create-cli';
import { openDependencies } from './application/open-dependencies';
import { runEntryPoint } from './application/process-lifecycle';

const program = createCli(async (use) => {
  const dependencies = await openDependencies(readConfiguration(process.env));
  try {
    await use(dependencies);
  } finally {
    await dependencies.pool.end();
  }
});

runEntryPoint(() => program.parseAsync());
