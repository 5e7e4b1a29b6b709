import { startTemporaryDirectoryCleanup } from '../infrastructure/temporary-directory';
import { createRuleExtractor } from '../pipeline/extraction/rule-extractor';
import { createGazetteerGeocoder } from '../pipeline/geocoding/gazetteer-geocoder';
import type { Transcriber } from '../pipeline/transcription/transcriber';
import type { Configuration } from './configuration';
import { createWorker } from './create-worker';
import { openDependencies } from './open-dependencies';
import { registerShutdown } from './process-lifecycle';

export async function runWorker(
  configuration: Configuration,
  transcriber: Transcriber,
): Promise<void> {
  const dependencies = await openDependencies(configuration);
  startTemporaryDirectoryCleanup(dependencies.logger);
  const worker = createWorker({
    ...dependencies,
    transcriber,
    extractor: createRuleExtractor(),
    geocoder: createGazetteerGeocoder(dependencies.database),
  });
  const runner = await worker.start({ longJobConcurrency: configuration.workerConcurrency });

  registerShutdown(dependencies.logger, async () => {
    await runner.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info('Worker started');
}
