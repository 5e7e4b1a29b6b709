import { ApiError, type Person, type PersonFields } from '@oftentold/contracts';
import { type Insertable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database, Tables } from '../../infrastructure/database/database';
import type { SignableMedia } from '../media/media-urls';

export type PersonRow = Omit<Person, 'photo'> & { photo: SignableMedia | null };

export interface PersonKey {
  familyId: string;
  personId: string;
}

function getTreeLockId(familyId: string): RawBuilder<number> {
  return sql`hashtextextended(${`tree:${familyId.toLowerCase()}`}, 0)`;
}

/**
 * Serializes changes to one family's persons and relations until the transaction ends. Without it,
 * two relations that are each valid could together form an ancestry cycle.
 */
export async function lockTree(transaction: Database, familyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(${getTreeLockId(familyId)})`.execute(transaction);
}

/**
 * Blocks `lockTree` until the transaction ends, so no person is deleted, merged or linked between a
 * check and a write that refers to them. Take it before any lock on a person, story or prompt.
 */
export async function lockTreeShared(transaction: Database, familyId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock_shared(${getTreeLockId(familyId)})`.execute(transaction);
}

/** Returns all persons of the family in creation order, or only `personId`. */
export function listPersonRows(
  database: Database,
  familyId: string,
  personId?: string,
): Promise<PersonRow[]> {
  const query = database
    .selectFrom('persons')
    .select([
      'id',
      'displayName',
      'aliases',
      'birthYear',
      'deathYear',
      'gender',
      'isDeceased',
      'soundsLike',
      'language',
      'linkedUserId',
      'version',
    ])
    .select(({ selectFrom }) => [
      selectFrom('stories')
        .select(({ fn }) => fn.countAll<number>().as('storyCount'))
        .whereRef('stories.tellerPersonId', '=', 'persons.id')
        .where('stories.deletedAt', 'is', null)
        .$asScalar()
        .$notNull()
        .as('storyCount'),
      jsonObjectFrom(
        selectFrom('mediaFiles')
          .select(['mediaFiles.id', 'contentType', 'sizeBytes'])
          .whereRef('mediaFiles.personId', '=', 'persons.id'),
      ).as('photo'),
    ])
    .where('familyId', '=', familyId)
    .orderBy('createdAt')
    .orderBy('id');
  return (personId ? query.where('id', '=', personId) : query).execute();
}

export async function requirePersonRow(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<PersonRow> {
  const [person] = await listPersonRows(database, familyId, personId);
  if (!person) throw new ApiError('not_found', `personId ${personId} is not in this family`);
  return person;
}

function selectPersonId(
  database: Database,
  { familyId, personId }: PersonKey,
): SelectQueryBuilder<Tables, 'persons', { id: string }> {
  return database
    .selectFrom('persons')
    .select('id')
    .where('familyId', '=', familyId)
    .where('id', '=', personId);
}

/** Also locks the row, against writers that change a person without taking `lockTree`. */
export async function requireLockedPersonRow(
  transaction: Database,
  key: PersonKey,
): Promise<PersonRow> {
  await selectPersonId(transaction, key).forNoKeyUpdate().execute();
  return requirePersonRow(transaction, key);
}

/** Also waits for a recording that is being saved for the person, which holds a key-share lock. */
export async function lockPersonForDeletion(
  transaction: Database,
  key: PersonKey,
): Promise<PersonRow> {
  await selectPersonId(transaction, key).forUpdate().execute();
  return requirePersonRow(transaction, key);
}

export function listBirthYears(
  database: Database,
  familyId: string,
): Promise<Pick<Person, 'id' | 'birthYear'>[]> {
  return database
    .selectFrom('persons')
    .select(['id', 'birthYear'])
    .where('familyId', '=', familyId)
    .execute();
}

export async function countPersons(database: Database, familyId: string): Promise<number> {
  const { personCount } = await database
    .selectFrom('persons')
    .select(({ fn }) => fn.countAll<number>().as('personCount'))
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();
  return personCount;
}

/** Includes deleted stories, because they can be restored. */
export async function hasToldStories(database: Database, personId: string): Promise<boolean> {
  const story = await database
    .selectFrom('stories')
    .select('id')
    .where('tellerPersonId', '=', personId)
    .limit(1)
    .executeTakeFirst();
  return story !== undefined;
}

/** Returns false when `person.id` belongs to another family or to a person who has been edited. */
export async function upsertUneditedPerson(
  database: Database,
  person: Insertable<Tables['persons']>,
): Promise<boolean> {
  const storedRow = await database
    .insertInto('persons')
    .values(person)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(person)
        .where('persons.familyId', '=', person.familyId)
        .where('persons.version', '=', 1),
    )
    .returning('id')
    .executeTakeFirst();
  return storedRow !== undefined;
}

export async function updatePersonFields(
  database: Database,
  personId: string,
  fields: PersonFields,
): Promise<void> {
  await database
    .updateTable('persons')
    .set((builder) => ({ ...fields, version: builder('version', '+', 1) }))
    .where('id', '=', personId)
    .execute();
}

export async function deletePersonPhoto(database: Database, personId: string): Promise<void> {
  await database.deleteFrom('mediaFiles').where('personId', '=', personId).execute();
}

export async function deletePersonRow(database: Database, personId: string): Promise<void> {
  await database.deleteFrom('persons').where('id', '=', personId).execute();
}
