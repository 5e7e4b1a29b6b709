import {
  omitEmptyVariables,
  parseEnvironment,
  readConfiguration,
} from './application/configuration';
import { runEntryPoint } from './application/process-lifecycle';
import { runWorker } from './application/run-worker';
import {
  createConfiguredTranscriber,
  transcriberSettingsSchema,
} from './pipeline/transcription/configured-transcriber';

runEntryPoint(async () => {
  const configuration = readConfiguration(process.env);
  parseEnvironment(transcriberSettingsSchema, process.env);
  await runWorker(
    configuration,
    await createConfiguredTranscriber(omitEmptyVariables(process.env)),
  );
});
