import { type Expression, type RawBuilder, sql } from 'kysely';

const MAX_QUOTE_LENGTH = 180;

/** True for a row of `prompts` that a story answers. Deleting the story opens the prompt again. */
export const HAS_ANSWER = sql<boolean>`exists (
  select from stories answers
  where answers.prompt_id = prompts.id and answers.deleted_at is null
    and (prompts.is_remembrance or prompts.target_person_id is null
      or answers.teller_person_id = prompts.target_person_id)
)`;

/**
 * Selects the first sentence of a story that names a person, or else the story's title. A long
 * sentence is cut at a word boundary. An excluded sentence is never quoted.
 */
export function selectQuote(
  storyId: Expression<string | null>,
  personId: Expression<string | null>,
): RawBuilder<string | null> {
  return sql`(
    select case when length(quote) <= ${MAX_QUOTE_LENGTH} then quote
      else regexp_replace(left(quote, ${MAX_QUOTE_LENGTH}), '\\s+\\S*$', '') || '…' end
    from stories quoted, coalesce((
      select sentence ->> 'text'
      from transcript_revisions revisions,
        jsonb_array_elements(quoted.name_spans) span,
        jsonb_extract_path(revisions.sentences, span ->> 'sentenceIndex') sentence
      where revisions.id = quoted.revision_id and span ->> 'personId' = ${personId}::text
        and sentence ->> 'isExcluded' = 'false'
      limit 1
    ), nullif(quoted.title, '')) quote
    where quoted.id = ${storyId} and quoted.deleted_at is null
  )`;
}
