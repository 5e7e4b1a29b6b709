import type { Database } from '../../infrastructure/database/database';
import { listRelations } from '../persons/relation-repository';
import type { ExistingTree, ImportPlan } from './import-plan';

/** Keeps each statement below PostgreSQL's limit of 65,535 parameters. */
const ROWS_PER_INSERT = 2_000;

async function insertInBatches<Row>(
  rows: Row[],
  insertBatch: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let offset = 0; offset < rows.length; offset += ROWS_PER_INSERT) {
    await insertBatch(rows.slice(offset, offset + ROWS_PER_INSERT));
  }
}

export async function getExistingTree(database: Database, familyId: string): Promise<ExistingTree> {
  const persons = await database
    .selectFrom('persons')
    .select(['id', 'displayName', 'birthYear'])
    .where('familyId', '=', familyId)
    .execute();
  const importedPersons = await database
    .selectFrom('importedPersons')
    .select(['importKey', 'personId'])
    .where('familyId', '=', familyId)
    .execute();
  return {
    persons,
    relations: await listRelations(database, familyId),
    personIdsByImportKey: new Map(
      importedPersons.map(({ importKey, personId }) => [importKey, personId]),
    ),
  };
}

export async function insertPlannedRows(
  transaction: Database,
  { familyId, userId }: { familyId: string; userId: string },
  plan: ImportPlan,
): Promise<void> {
  await insertInBatches(plan.newPersons, (persons) =>
    transaction
      .insertInto('persons')
      .values(persons.map((person) => ({ ...person, familyId, createdBy: userId })))
      .execute(),
  );
  await insertInBatches(plan.newImportKeys, (keys) =>
    transaction
      .insertInto('importedPersons')
      .values(keys.map((key) => ({ ...key, familyId })))
      .execute(),
  );
  await insertInBatches(plan.newRelations, (relations) =>
    transaction
      .insertInto('relations')
      .values(relations.map((relation) => ({ ...relation, familyId })))
      .execute(),
  );
}
