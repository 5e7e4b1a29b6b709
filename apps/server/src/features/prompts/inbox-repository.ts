import { MAX_LISTED_PROMPT_COUNT, type Prompt, type PromptState } from '@oftentold/contracts';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';
import { HAS_ANSWER, selectQuote } from './prompt-expressions';

export interface Recipient {
  familyId: string;
  userId: string;
  /** The user has a plan or a seat. */
  isRecorder: boolean;
}

type PromptRow = Omit<Prompt, 'createdAt'> & { createdAt: Date; totalCount: number };

/** Conditions in this file refer to `prompts` and to its target person as `targets`. */
const PROMPTS_WITH_TARGETS = sql`prompts left join persons targets on targets.id = prompts.target_person_id`;

const IS_REMEMBRANCE = sql<boolean>`(prompts.is_remembrance or targets.is_deceased is true)`;

/** A prompt goes to its target's linked user. It goes to the recorders when that user cannot answer alone. */
function isAddressedTo({ userId, isRecorder }: Recipient): RawBuilder<boolean> {
  const isOwnPrompt = sql`(targets.linked_user_id is not distinct from ${userId} and not ${IS_REMEMBRANCE})`;
  const needsRecorder = sql`prompts.recording_requested_by_user_id is not null`;
  return isRecorder
    ? sql`(${isOwnPrompt} or ${needsRecorder} or targets.linked_user_id is null or ${IS_REMEMBRANCE})`
    : sql`(${isOwnPrompt} and not ${needsRecorder})`;
}

function isAskedBy({ userId }: Recipient): RawBuilder<boolean> {
  return sql`(${userId} in (prompts.asked_by_user_id, prompts.recording_requested_by_user_id)) is true`;
}

async function listOpenPrompts(
  database: Database,
  { familyId, userId }: Pick<Recipient, 'familyId' | 'userId'>,
  condition: RawBuilder<boolean>,
): Promise<{ prompts: Prompt[]; totalCount: number }> {
  // The quotation is read after the limit, because it loads the source story's transcript.
  const { rows } = await sql<PromptRow>`
    select listed.*, askers.display_name as asked_by_name,
      requesters.display_name as recording_requested_by_name,
      ${selectQuote(sql`listed.source_story_id`, sql`listed.target_person_id`)} as quote
    from (
      select prompts.id, kind, text, decade, target_person_id, source_story_id, asked_by_user_id,
        recording_requested_by_user_id, prompts.created_at,
        targets.display_name as target_name, ${IS_REMEMBRANCE} as is_remembrance,
        count(*) over () as total_count,
        row_number() over (order by
          (kind = 'member_question' or recording_requested_by_user_id is not null) desc,
          targets.linked_user_id is not distinct from ${userId} desc,
          ${IS_REMEMBRANCE}, kind = 'gap_mention' desc, targets.birth_year, prompts.created_at desc, prompts.id
        ) as sort_index
      from ${PROMPTS_WITH_TARGETS}
      left join stories sources on sources.id = prompts.source_story_id
      where prompts.family_id = ${familyId} and state = 'open' and sources.deleted_at is null
        and not ${HAS_ANSWER} and ${condition}
      order by sort_index
      limit ${MAX_LISTED_PROMPT_COUNT}
    ) listed
    left join users askers on askers.id = listed.asked_by_user_id
    left join users requesters on requesters.id = listed.recording_requested_by_user_id
    order by sort_index
  `.execute(database);

  return {
    prompts: rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    totalCount: rows[0]?.totalCount ?? 0,
  };
}

export function listAddressedPrompts(
  database: Database,
  recipient: Recipient,
): Promise<{ prompts: Prompt[]; totalCount: number }> {
  return listOpenPrompts(database, recipient, isAddressedTo(recipient));
}

export async function listAskedPrompts(
  database: Database,
  recipient: Recipient,
): Promise<Prompt[]> {
  const condition = sql<boolean>`${isAskedBy(recipient)} and not ${isAddressedTo(recipient)}`;
  return (await listOpenPrompts(database, recipient, condition)).prompts;
}

export async function listTargetPrompts(
  database: Database,
  { personId, ...member }: { familyId: string; userId: string; personId: string },
): Promise<Prompt[]> {
  return (await listOpenPrompts(database, member, sql`target_person_id = ${personId}`)).prompts;
}

export interface PromptAccess extends Pick<Prompt, 'kind' | 'targetPersonId'> {
  state: PromptState;
  /** The prompt is addressed to the recipient, or they asked it. */
  isInvolved: boolean;
}

export async function findPromptAccess(
  database: Database,
  recipient: Recipient,
  promptId: string,
): Promise<PromptAccess | undefined> {
  const { rows } = await sql<PromptAccess>`
    select kind, state, target_person_id, (${isAddressedTo(recipient)} or ${isAskedBy(recipient)}) as is_involved
    from ${PROMPTS_WITH_TARGETS}
    where prompts.id = ${promptId} and prompts.family_id = ${recipient.familyId}
  `.execute(database);
  return rows[0];
}
