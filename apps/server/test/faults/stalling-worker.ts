// A worker process with the fake pipeline. It prints "Stalled" and blocks in the stage that
// STALL_STAGE names, so that a test can kill it there.
import { readConfiguration } from '../../src/application/configuration';
import { createWorker } from '../../src/application/create-worker';
import { openDependencies } from '../../src/application/open-dependencies';
import { createFakePipeline } from '../fake-pipeline';

function blockIndefinitely(): Promise<never> {
  console.log('Stalled');
  return new Promise(() => {});
}

const dependencies = {
  ...(await openDependencies(readConfiguration(process.env))),
  ...createFakePipeline(),
};
const stallsByStage = {
  decoding: () => (dependencies.storage.withLocalFile = blockIndefinitely),
  storing: () => (dependencies.storage.writeObject = blockIndefinitely),
  transcription: () => (dependencies.transcriber.transcribeAudio = blockIndefinitely),
  extraction: () => (dependencies.extractor.extractStory = blockIndefinitely),
  geocoding: () => (dependencies.geocoder.geocodeMentions = blockIndefinitely),
};
export type PipelineStage = keyof typeof stallsByStage;

stallsByStage[process.env.STALL_STAGE as PipelineStage]?.();
await createWorker(dependencies).start({ longJobConcurrency: 1 });
console.log('Worker started');
