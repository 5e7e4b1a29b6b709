import { MAX_MENTION_GAP_COUNT, type PromptState } from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { lockTreeShared } from '../persons/person-repository';
import type { GapPrompt } from './gap-rules';
import { isInScope, type PersonScope } from './life-record-repository';
import { HAS_ANSWER, selectQuote } from './prompt-expressions';

export interface StoredGapPrompt extends GapPrompt {
  id: string;
  state: PromptState;
  hasAnswer: boolean;
}

/** Serializes changes to one family's prompts, and keeps their targets, until the transaction ends. */
export async function lockFamilyPrompts(transaction: Database, familyId: string): Promise<void> {
  await lockTreeShared(transaction, familyId);
  await sql`select pg_advisory_xact_lock(hashtextextended(${`prompts:${familyId}`}, 0))`.execute(
    transaction,
  );
}

export function listGapPrompts(database: Database, scope: PersonScope): Promise<StoredGapPrompt[]> {
  return database
    .selectFrom('prompts')
    .select([
      'id',
      'state',
      'kind',
      'targetPersonId',
      'decade',
      'text',
      'isRemembrance',
      'sourceStoryId',
    ])
    .select(HAS_ANSWER.as('hasAnswer'))
    .where('familyId', '=', scope.familyId)
    .where('kind', 'in', ['gap_decade', 'gap_mention'])
    .where(isInScope('targetPersonId', scope))
    .$castTo<StoredGapPrompt>()
    .execute();
}

/** A closed gap prompt drops its source story, so that purging the story does not delete the row. */
export async function markGapPromptsAnswered(
  database: Database,
  promptIds: string[],
): Promise<void> {
  await database
    .updateTable('prompts')
    .set({ state: 'answered', sourceStoryId: null, recordingRequestedByUserId: null })
    .where(sql<boolean>`id = any(${promptIds})`)
    .execute();
}

export async function deletePrompts(database: Database, promptIds: string[]): Promise<void> {
  await database
    .deleteFrom('prompts')
    .where(sql<boolean>`id = any(${promptIds})`)
    .execute();
}

/** The rows are sent as one JSON parameter, because a statement takes at most 65,535 parameters. */
export async function upsertOpenGapPrompts(
  database: Database,
  { familyId, prompts, now }: { familyId: string; prompts: GapPrompt[]; now: Date },
): Promise<void> {
  await sql`
    insert into prompts (family_id, created_at, target_person_id, kind, decade, text, is_remembrance, source_story_id)
    select ${familyId}, ${now}, planned.*
    from json_to_recordset(${JSON.stringify(prompts)}) as planned (
      "targetPersonId" uuid, kind text, decade integer, text text, "isRemembrance" boolean, "sourceStoryId" uuid
    )
    on conflict (target_person_id, kind, decade) where kind in ('gap_decade', 'gap_mention')
    do update set state = 'open', text = excluded.text, is_remembrance = excluded.is_remembrance,
      source_story_id = excluded.source_story_id
  `.execute(database);
}

export interface UntoldMention {
  personId: string;
  mentionCount: number;
  quote: string | null;
}

/** Lists the people whom a teller's stories name and who have told none, most mentioned first. */
export async function listUntoldMentions(
  database: Database,
  { familyId, tellerPersonId }: { familyId: string; tellerPersonId: string },
): Promise<UntoldMention[]> {
  const { rows } = await sql<UntoldMention>`
    select person_id, mention_count,
      ${selectQuote(sql`mentions.newest_story_id`, sql`mentions.person_id`)} as quote
    from (
      select person_id, count(*) as mention_count,
        (array_agg(story_id order by stories.created_at desc, story_id))[1] as newest_story_id
      from story_persons join stories on stories.id = story_persons.story_id
      where family_id = ${familyId} and teller_person_id = ${tellerPersonId}
        and deleted_at is null and not is_removed
      group by person_id
    ) mentions
    where not exists (
      select from stories where teller_person_id = mentions.person_id and deleted_at is null
    )
    order by mention_count desc, person_id
    limit ${MAX_MENTION_GAP_COUNT}
  `.execute(database);
  return rows;
}

export async function listFamilyIds(
  database: Database,
  { afterId, limit }: { afterId: string | undefined; limit: number },
): Promise<string[]> {
  const query = database.selectFrom('families').select('id').orderBy('id').limit(limit);
  const families = await (afterId ? query.where('id', '>', afterId) : query).execute();
  return families.map((family) => family.id);
}
