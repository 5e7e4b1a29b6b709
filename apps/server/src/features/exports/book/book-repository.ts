import {
  type AttachmentKind,
  PDF_CONTENT_TYPE,
  type Sentence,
  type StorySummary,
} from '@oftentold/contracts';
import { sql } from 'kysely';
import type { Database } from '../../../infrastructure/database/database';
import { type PersonKey, selectMentioningStoryIds } from '../../stories/book-repository';

const MAX_NOTES_PER_STORY = 3;

export interface StoryText {
  storyId: string;
  sentences: Sentence[] | null;
  isRoughDraft: boolean | null;
  promptText: string | null;
  hasPlaybackCopy: boolean;
}

export interface PrintableAttachment {
  storyId: string;
  kind: AttachmentKind;
  caption: string;
  /** The display copy of an image, or the original of a PDF. */
  mediaFileId: string;
  contentType: string;
}

export interface SameMomentAccount extends Pick<StorySummary, 'id' | 'title' | 'tellerPersonId'> {
  /** The story of the book that this account is linked to. */
  storyId: string;
}

export function listStoryTexts(database: Database, storyIds: string[]): Promise<StoryText[]> {
  return database
    .selectFrom('stories')
    .leftJoin('transcriptRevisions', 'transcriptRevisions.id', 'stories.revisionId')
    .select(['stories.id as storyId', 'sentences', 'isRoughDraft', 'promptText'])
    .select(
      sql<boolean>`exists (
        select from media_files where recording_id = stories.recording_id and role = 'playback'
      )`.as('hasPlaybackCopy'),
    )
    .where(sql<boolean>`stories.id = any(${storyIds}::uuid[])`)
    .execute();
}

/** Lists the stories that the person told or is mentioned in, without their summaries. */
export function listBookStoryStates(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<(Pick<StorySummary, 'id' | 'status'> & { hasRoughText: boolean })[]> {
  const toldStoryIds = database
    .selectFrom('stories')
    .select('id as storyId')
    .where('tellerPersonId', '=', personId);
  return database
    .selectFrom('stories')
    .leftJoin('transcriptRevisions', 'transcriptRevisions.id', 'stories.revisionId')
    .select(['stories.id', 'status'])
    .select(sql<boolean>`is_rough_draft is true and transcript <> ''`.as('hasRoughText'))
    .where('familyId', '=', familyId)
    .where('deletedAt', 'is', null)
    .where('stories.id', 'in', toldStoryIds.unionAll(selectMentioningStoryIds(database, personId)))
    .execute();
}

export function listPrintableAttachments(
  database: Database,
  familyId: string,
  storyIds: string[],
): Promise<PrintableAttachment[]> {
  return database
    .selectFrom('attachments')
    .innerJoin('mediaFiles', 'mediaFiles.attachmentId', 'attachments.id')
    .select([
      'attachments.storyId',
      'kind',
      'caption',
      'mediaFiles.id as mediaFileId',
      'contentType',
    ])
    .where('attachments.familyId', '=', familyId)
    .where(sql<boolean>`attachments.story_id = any(${storyIds}::uuid[])`)
    .where('status', '=', 'ready')
    .where(({ eb }) =>
      eb('role', '=', 'attachment_display').or('contentType', '=', PDF_CONTENT_TYPE),
    )
    .orderBy('attachments.createdAt')
    .execute();
}

/** Lists the strongest accounts by other tellers for each story that the person told. */
export async function listSameMomentAccounts(
  database: Database,
  { familyId, personId }: PersonKey,
): Promise<SameMomentAccount[]> {
  const { rows } = await sql<SameMomentAccount>`
    select links.story_a_id as story_id, stories.id, stories.title, stories.teller_person_id
    from (
      select story_a_id, story_b_id,
        row_number() over (partition by story_a_id order by score desc, story_b_id) as rank
      from story_links
      where family_id = ${familyId} and teller_a_id = ${personId} and teller_b_id <> ${personId}
        and is_same_moment
    ) as links
    join stories on stories.id = links.story_b_id
    where rank <= ${MAX_NOTES_PER_STORY}
    order by rank
  `.execute(database);
  return rows;
}

export async function getFamilyName(database: Database, familyId: string): Promise<string> {
  const family = await database
    .selectFrom('families')
    .select('name')
    .where('id', '=', familyId)
    .executeTakeFirstOrThrow();
  return family.name;
}
