import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- True when two year ranges overlap and each spans three calendar years at most.
    create function is_same_period(a_start integer, a_end integer, b_start integer, b_end integer)
    returns boolean language sql immutable parallel safe
    return a_end - a_start <= 2 and b_end - b_start <= 2 and a_start <= b_end and b_start <= a_end;

    create view active_stories as
    select id as story_id, family_id, teller_person_id, year_start, year_end
    from stories
    where deleted_at is null and status <> 'uploading';

    -- One row for each place, person and teller of a story.
    create view story_tags as
    select active_stories.*, 'place' as kind, place_id as tag_id
    from active_stories join story_places using (story_id) where not is_removed
    union all
    select active_stories.*, 'person', person_id
    from active_stories join story_persons using (story_id) where not is_removed
    union all
    select active_stories.*, 'teller', teller_person_id
    from active_stories;

    -- One row for each tag that two stories share. A teller who appears in the other story is a
    -- shared person only within the same period: otherwise all their stories would match.
    create view shared_story_tags as
    select
      a.family_id, a.story_id as story_a_id, b.story_id as story_b_id,
      a.teller_person_id as teller_a_id, b.teller_person_id as teller_b_id,
      a.kind = 'place' as is_place, a.tag_id,
      is_same_period(a.year_start, a.year_end, b.year_start, b.year_end) as is_same_moment
    from story_tags a
    join story_tags b on b.family_id = a.family_id and b.tag_id = a.tag_id and b.story_id <> a.story_id
    where not (a.kind = 'teller' and b.kind = 'teller')
      and (
        (a.kind <> 'teller' and b.kind <> 'teller')
        or is_same_period(a.year_start, a.year_end, b.year_start, b.year_end)
      );

    -- Every link appears in both directions. Filter by family_id and story_a_id.
    create view story_links as
    select
      md5(story_a_id::text || story_b_id::text)::uuid as id,
      family_id, story_a_id, story_b_id, teller_b_id,
      case
        when count(place_id) > 0 then 'place'
        when count(person_id) > 0 then 'person'
        else 'year'
      end as reason,
      (
        100 * bool_or(is_same_moment)::integer + 4 * least(count(place_id), 3)
        + 2 * least(count(person_id), 3) + sum(year_score)
      )::double precision as score,
      bool_or(is_same_moment) as is_same_moment,
      min(place_id::text)::uuid as shared_place_id,
      min(person_id::text)::uuid as shared_person_id
    from (
      select
        family_id, story_a_id, story_b_id, teller_b_id,
        coalesce(is_same_moment, false) as is_same_moment,
        case when is_place then tag_id end as place_id,
        case when not is_place then tag_id end as person_id,
        0::double precision as year_score
      from shared_story_tags
      union all
      -- Narrower ranges score higher: 1 for two stories of the same single year.
      select
        a.family_id, a.story_id, b.story_id, b.teller_person_id, false, null, null,
        1::double precision / (1 + a.year_end - a.year_start + b.year_end - b.year_start)
      from active_stories a
      join active_stories b on b.family_id = a.family_id and b.story_id <> a.story_id
      where a.year_start <= b.year_end and b.year_start <= a.year_end
    ) as matches
    group by family_id, story_a_id, story_b_id, teller_b_id;
  `.execute(database);
}
