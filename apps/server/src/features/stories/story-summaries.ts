import type { StorySummary } from '@oftentold/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

/** `stories.transcript_start` holds one character more than this. */
const EXCERPT_LENGTH = 160;

/** Its `excerpt` is the start of the transcript, not yet shortened at a word boundary. */
export type StorySummaryRow = StorySummary;

/** Shortens `text` to `EXCERPT_LENGTH` at a word boundary. */
export function createExcerpt(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  const lastSpaceIndex = text.lastIndexOf(' ', EXCERPT_LENGTH);
  return `${text.slice(0, lastSpaceIndex > 0 ? lastSpaceIndex : EXCERPT_LENGTH)}…`;
}

/** Includes deleted stories. Pass each row to `convertToStorySummary`. */
export function selectStorySummaries(
  database: Database,
  familyId: string,
): SelectQueryBuilder<Tables, 'stories' | 'recordings', StorySummaryRow> {
  return database
    .selectFrom('stories')
    .innerJoin('recordings', 'recordings.id', 'stories.recordingId')
    .where('stories.familyId', '=', familyId)
    .select([
      'stories.id',
      'stories.tellerPersonId',
      'recordings.mediaType',
      'stories.durationSec',
      'stories.title',
      'stories.transcriptStart as excerpt',
      'stories.status',
      'stories.progressPercent',
      'recordings.isAwaitingQuota',
      'stories.yearStart',
      'stories.yearEnd',
      'stories.isDateApproximate',
      'stories.chapterDecade',
      sql<string>`to_char(stories.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`.as(
        'createdAt',
      ),
      sql<StorySummary['places']>`to_json(array(
        select (select json_build_object('id', id, 'name', name) from places where id = place_id)
        from unnest(stories.place_ids) as place_id
      ))`.as('places'),
      sql<string[]>`to_json(stories.person_ids)`.as('personIds'),
    ]);
}

export function convertToStorySummary(row: StorySummaryRow): StorySummary {
  return { ...row, excerpt: createExcerpt(row.excerpt) };
}
