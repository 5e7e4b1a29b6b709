// Usage: self-killing-worker.ts DATABASE_URL STORAGE_DIRECTORY STORY_ID REQUEST_NUMBER
// Processes one story and sends itself SIGKILL during the given transcription request.
import { systemClock } from '../src/infrastructure/clock';
import { createDatabase, createPool } from '../src/infrastructure/database/database';
import { createLogger } from '../src/infrastructure/logger';
import { createDirectoryStorage } from '../src/infrastructure/storage/directory-storage';
import { processStory } from '../src/pipeline/process-story';
import { createFakeMailer } from './fake-mailer';
import { createFakePipeline } from './fake-pipeline';
import { TEST_SETTINGS } from './test-server';

const [databaseUrl, storageDirectory, storyId, requestNumber] = process.argv.slice(2);
const logger = createLogger('error');
const pipeline = createFakePipeline();
pipeline.transcriber.text = 'Before the kill.';
pipeline.transcriber.onRequest = async () => {
  if (pipeline.transcriber.requestCount === Number(requestNumber))
    process.kill(process.pid, 'SIGKILL');
};

const dependencies = {
  ...pipeline,
  database: createDatabase(createPool(databaseUrl, logger)),
  storage: createDirectoryStorage(storageDirectory),
  mailer: createFakeMailer(),
  clock: systemClock,
  logger,
  settings: TEST_SETTINGS,
};
await processStory(dependencies, storyId, new AbortController().signal);
await dependencies.database.destroy();
