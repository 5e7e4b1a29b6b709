import type { StorySummary } from '@oftentold/contracts';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, Tables } from '../../infrastructure/database/database';

export type SummaryQuery = SelectQueryBuilder<
  Tables,
  'stories' | 'recordings',
  { summary: StorySummary }
>;

/** The fields of `storySummarySchema`. The Book route sends them without another check. */
const SUMMARY_COLUMNS = sql`
  stories.id,
  stories.teller_person_id as "tellerPersonId",
  recordings.media_type as "mediaType",
  stories.duration_sec as "durationSec",
  stories.title,
  stories.excerpt,
  stories.status,
  stories.progress_percent as "progressPercent",
  recordings.is_awaiting_quota as "isAwaitingQuota",
  stories.year_start as "yearStart",
  stories.year_end as "yearEnd",
  stories.is_date_approximate as "isDateApproximate",
  stories.chapter_decade as "chapterDecade",
  array(
    select (select json_build_object('id', id, 'name', name) from places where id = place_id)
    from unnest(stories.place_ids) as place_id
  ) as places,
  stories.person_ids as "personIds",
  to_char(stories.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as "createdAt"
`;

export const SUMMARY_JSON = sql<StorySummary>`(select to_json(fields) from (select ${SUMMARY_COLUMNS}) as fields)`;

/** Includes deleted stories. */
export function selectStorySummaries(database: Database, familyId: string): SummaryQuery {
  return database
    .selectFrom('stories')
    .innerJoin('recordings', 'recordings.id', 'stories.recordingId')
    .where('stories.familyId', '=', familyId)
    .select(SUMMARY_JSON.as('summary'));
}
