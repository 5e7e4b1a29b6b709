import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../../../test/test-database';
import { createDatabase, createPool } from '../../infrastructure/database/database';
import { createLogger } from '../../infrastructure/logger';
import { loadGazetteer } from './gazetteer-loader';
import { listGazetteerMatches } from './gazetteer-repository';

const LOAD_TIMEOUT_MS = 240_000;

it(
  'replaces an outdated gazetteer once when two processes start together',
  { timeout: LOAD_TIMEOUT_MS },
  async () => {
    const testDatabase = await createTestDatabase();
    const database = createDatabase(createPool(testDatabase.url, createLogger('silent')));
    onTestFinished(async () => {
      await database.destroy();
      await testDatabase.drop();
    });
    await database.insertInto('gazetteerVersions').values({ version: 0 }).execute();

    await Promise.all([loadGazetteer(database), loadGazetteer(database)]);

    expect(await listGazetteerMatches(database, ['reykjavik'])).toHaveLength(1);
  },
);
