import { type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from '../../infrastructure/database/database';

export interface QuotingStory {
  id: string;
  familyId: string;
  promptText: string;
  quotedStoryId: string | null;
}

/** Lists the stories whose `promptText` ends with a closing quotation mark. */
export function listQuotingStories(database: Database, familyId: string): Promise<QuotingStory[]> {
  return database
    .selectFrom('stories')
    .select(['id', 'familyId', 'promptText', 'quotedStoryId'])
    .where('familyId', '=', familyId)
    .where('promptText', 'like', '%”')
    .$narrowType<{ promptText: string }>()
    .orderBy('id')
    .execute();
}

/** A long quotation ends with an ellipsis that its source does not have. */
function containsQuote(quote: Expression<string>): RawBuilder<boolean> {
  const words = sql`rtrim(${quote}, '…')`;
  return sql`deleted_at is null and (strpos(title, ${words}) > 0 or strpos(transcript, ${words}) > 0)`;
}

/** Returns the ids of the stories whose `quote` is still in their `quotedStoryId`. */
export async function listValidQuotingStoryIds(
  database: Database,
  stories: { id: string; quotedStoryId: string | null; quote: string }[],
): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select quoting.id
    from json_to_recordset(${JSON.stringify(stories)}) as quoting (id uuid, "quotedStoryId" uuid, quote text)
    join stories on stories.id = quoting."quotedStoryId"
    where ${containsQuote(sql`quoting.quote`)}
  `.execute(database);
  return new Set(rows.map((story) => story.id));
}

/** Finds another story of the family whose title or transcript contains `quote`. */
export async function findQuotedStoryId(
  database: Database,
  { id, familyId }: QuotingStory,
  quote: string,
): Promise<string | undefined> {
  const quotedStory = await database
    .selectFrom('stories')
    .select('id')
    .where('familyId', '=', familyId)
    .where('id', '<>', id)
    .where(containsQuote(sql.val(quote)))
    .limit(1)
    .executeTakeFirst();
  return quotedStory?.id;
}
