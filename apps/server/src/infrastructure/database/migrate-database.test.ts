import { routes } from '@oftentold/contracts';
import { runMigrations } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect } from 'kysely';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createTestClient } from '../../../test/test-client';
import { createEmptyDatabase } from '../../../test/test-database';
import { startTestServer } from '../../../test/test-server';
import { createSession } from '../http/sessions';
import { createLogger } from '../logger';
import { createDatabase, createPool } from './database';
import { migrateDatabase } from './migrate-database';
import { MIGRATIONS } from './migrations';

const FIRST_RELEASE_MIGRATION_NAME = '017-worker-heartbeats';
const userId = '00000000-0000-4000-8000-000000000001';
const familyId = '00000000-0000-4000-8000-000000000002';
const personId = '00000000-0000-4000-8000-000000000003';
const storyId = '00000000-0000-4000-8000-000000000004';
const mediaFileId = '00000000-0000-4000-8000-000000000005';

const FIRST_RELEASE_ROWS = `
  insert into users (id, email, display_name) values ('${userId}', 'rosa@example.com', 'Rosa');
  insert into families (id, name, owner_user_id) values ('${familyId}', 'Costa', '${userId}');
  insert into memberships (family_id, user_id, role) values ('${familyId}', '${userId}', 'owner');
  insert into entitlements (user_id, plan, started_at) values ('${userId}', 'legacy', '2020-01-01');
  insert into persons (id, family_id, display_name) values ('${personId}', '${familyId}', 'Ada');
  insert into recordings (id, family_id, media_type, declared_duration_sec)
    values ('${storyId}', '${familyId}', 'audio', 60);
  insert into stories (
    id, family_id, recording_id, duration_sec, teller_person_id, recorded_by_user_id, status, title, transcript
  ) values (
    '${storyId}', '${familyId}', '${storyId}', 60, '${personId}', '${userId}', 'ready', 'The ferry', 'It was late.'
  );
  insert into media_files (id, family_id, role, recording_id, content_type, size_bytes, sha256, completed_at)
    values ('${mediaFileId}', '${familyId}', 'playback', '${storyId}', 'audio/mp4', 1, '', now());
`;

async function createFirstReleaseSchema(pool) {
  await runMigrations({ pgPool: pool });
  const migrator = new Migrator({
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    provider: { getMigrations: async () => MIGRATIONS },
  });
  const { error } = await migrator.migrateTo(FIRST_RELEASE_MIGRATION_NAME);
  if (error) throw error;
}

describe('a database of the first release', () => {
  let testDatabase, pool, server, client;

  beforeAll(async () => {
    const logger = createLogger('silent');
    testDatabase = await createEmptyDatabase();
    pool = createPool(testDatabase.url, logger);
    await createFirstReleaseSchema(pool);
    await pool.query(FIRST_RELEASE_ROWS);

    await migrateDatabase(pool, logger);

    const database = createDatabase(pool);
    server = await startTestServer({ pool, database });
    const token = await createSession(database, userId, server.clock.getNow());
    client = createTestClient(server.baseUrl, token);
  });

  afterAll(async () => {
    await server.close();
    await pool.end();
    await testDatabase.drop();
  });

  it('serves its story with the transcript excerpt and the media', async () => {
    const story = await client.callRoute(routes.getStory, { params: { familyId, storyId } });

    expect(story).toMatchObject({
      title: 'The ferry',
      excerpt: 'It was late.',
      media: { files: [{ id: mediaFileId }] },
    });
  });

  it('finds its story by title', async () => {
    const results = await client.callRoute(routes.searchFamily, {
      params: { familyId },
      query: { text: 'ferry' },
    });

    expect(results.stories).toMatchObject([{ story: { id: storyId } }]);
  });

  it('keeps its granted plan', async () => {
    expect(await client.callRoute(routes.getEntitlement, {})).toMatchObject({ plan: 'legacy' });
  });
});
