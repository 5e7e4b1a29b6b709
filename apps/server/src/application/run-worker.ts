import { createRuleExtractor } from '../pipeline/extraction/rule-extractor';
import { createGazetteerGeocoder } from '../pipeline/geocoding/gazetteer-geocoder';
import type { Transcriber } from '../pipeline/transcription/transcriber';
import type { Configuration } from './configuration';
import { createWorker } from './create-worker';
import { openDependencies } from './open-dependencies';
import { registerShutdown } from './process-lifecycle';

/** Rejects when the job runner stops by itself, so that a process supervisor restarts the worker. */
export async function runWorker(
  configuration: Configuration,
  transcriber: Transcriber,
): Promise<void> {
  const dependencies = await openDependencies(configuration);
  const worker = createWorker({
    ...dependencies,
    transcriber,
    extractor: createRuleExtractor(),
    geocoder: createGazetteerGeocoder(dependencies.database),
  });
  const runner = await worker.start({ longJobConcurrency: configuration.workerConcurrency });

  let isShuttingDown = false;
  registerShutdown(dependencies.logger, async () => {
    isShuttingDown = true;
    await runner.stop();
    await dependencies.pool.end();
  });
  dependencies.logger.info('Worker started');

  await runner.finished;
  if (!isShuttingDown) throw new Error('The job runner stopped without a shutdown signal');
}
