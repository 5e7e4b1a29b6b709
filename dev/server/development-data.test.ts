import { sql } from 'kysely';
import { expect, it } from 'vitest';
import { createFamily } from '../../apps/server/test/account-fixtures';
import { useTestServer } from '../../apps/server/test/use-test-server';
import { seedDemoFamilyOnce } from './development-data';

const server = useTestServer();

it('keeps the families of a database that is already seeded', async () => {
  const { familyId } = await createFamily(server);
  await sql`create table demo_family_seeded ()`.execute(server.database);

  await seedDemoFamilyOnce(server);

  const families = await server.database.selectFrom('families').select('id').execute();
  expect(families).toEqual([{ id: familyId }]);
});
