import { convertToRelation, type Relation, type Relative } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import type { PersonKey } from './person-repository';

export function listRelations(database: Database, familyId: string): Promise<Relation[]> {
  return database
    .selectFrom('relations')
    .select(['id', 'fromPersonId', 'toPersonId', 'kind', 'isFormer'])
    .where('familyId', '=', familyId)
    .orderBy('fromPersonId')
    .orderBy('toPersonId')
    .execute();
}

export async function insertRelatives(
  database: Database,
  { familyId, personId }: PersonKey,
  relatives: Relative[],
): Promise<void> {
  if (relatives.length === 0) return;
  const rows = relatives.map((relative) => ({
    familyId,
    ...convertToRelation(personId, relative),
  }));
  await database.insertInto('relations').values(rows).execute();
}

export async function deleteRelations(database: Database, relationIds: string[]): Promise<void> {
  if (relationIds.length === 0) return;
  await database.deleteFrom('relations').where('id', 'in', relationIds).execute();
}
