import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import type { PersonKey } from './person-repository';

/**
 * Rewrites `personId` in the JSON columns of stories, which no foreign key covers. A null
 * `replacementId` removes the references.
 */
export async function replaceStoryReferences(
  transaction: Database,
  { familyId, personId }: PersonKey,
  replacementId: string | null,
): Promise<void> {
  const stories = await transaction
    .selectFrom('stories')
    .select(['id', 'nameSpans', 'personSuggestions'])
    .where('familyId', '=', familyId)
    .where(
      sql<boolean>`(name_spans @> ${JSON.stringify([{ personId }])}
        or person_suggestions @> ${JSON.stringify([{ candidatePersonIds: [personId] }])})`,
    )
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();

  function replaceId(id: string): string[] {
    if (id !== personId) return [id];
    return replacementId ? [replacementId] : [];
  }

  for (const story of stories) {
    const nameSpans = story.nameSpans.flatMap((span) =>
      replaceId(span.personId).map((id) => ({ ...span, personId: id })),
    );
    const personSuggestions = story.personSuggestions.map((suggestion) => ({
      ...suggestion,
      candidatePersonIds: [...new Set(suggestion.candidatePersonIds.flatMap(replaceId))],
    }));
    await transaction
      .updateTable('stories')
      .set({
        nameSpans: JSON.stringify(nameSpans),
        personSuggestions: JSON.stringify(personSuggestions),
      })
      .where('id', '=', story.id)
      .execute();
  }
}

/**
 * Moves the rows that refer to `duplicateId` to `targetId`. A row that the target already has stays
 * with the duplicate, and is deleted with it by cascade.
 */
export async function moveRowsToPerson(
  transaction: Database,
  duplicateId: string,
  targetId: string,
): Promise<void> {
  const statements = [
    sql`update stories set teller_person_id = ${targetId}, version = version + 1
        where teller_person_id = ${duplicateId}`,
    // When a story mentions both, the duplicate's row replaces one that a user had removed.
    sql`delete from story_persons where person_id = ${targetId} and is_removed and story_id in (
          select story_id from story_persons where person_id = ${duplicateId} and not is_removed)`,
    // A mention that a user added replaces an extracted one, which the next filing could drop.
    sql`delete from story_persons where person_id = ${targetId} and source = 'ai' and story_id in (
          select story_id from story_persons
          where person_id = ${duplicateId} and source = 'user' and not is_removed)`,
    sql`update story_persons set person_id = ${targetId}
        where person_id = ${duplicateId}
          and story_id not in (select story_id from story_persons where person_id = ${targetId})`,
    sql`delete from story_persons where person_id = ${targetId}
          and story_id in (select id from stories where teller_person_id = ${targetId})`,
    sql`update person_places moved set person_id = ${targetId}
        where person_id = ${duplicateId} and not exists (
          select from person_places
          where person_id = ${targetId} and place_id = moved.place_id
            and source_story_id is not distinct from moved.source_story_id)`,
    // Gap detection recreates open gap prompts. Dismissed ones move, so that they do not return.
    sql`update prompts moved set target_person_id = ${targetId}
        where target_person_id = ${duplicateId} and (
          kind = 'member_question' or state <> 'open' and not exists (
            select from prompts
            where target_person_id = ${targetId} and kind = moved.kind
              and decade is not distinct from moved.decade))`,
    sql`update media_files set person_id = ${targetId}
        where person_id = ${duplicateId}
          and not exists (select from media_files where person_id = ${targetId})`,
    sql`update invites set person_id = ${targetId} where person_id = ${duplicateId}`,
    sql`update imported_persons set person_id = ${targetId} where person_id = ${duplicateId}`,
    sql`update qr_links set person_id = ${targetId} where person_id = ${duplicateId}`,
    sql`update person_claims set person_id = ${targetId} where person_id = ${duplicateId}`,
  ];
  for (const statement of statements) await statement.execute(transaction);
}
