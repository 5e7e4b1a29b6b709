import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- Read-only copies of story_places and story_persons, without removed rows. They let a book or
    -- a list of links read one row per story.
    alter table stories
      add column place_ids uuid[] not null default '{}',
      add column person_ids uuid[] not null default '{}';

    create function copy_story_tags() returns trigger language plpgsql as $$
    begin
      -- Locking first gives the update a snapshot that includes every earlier writer.
      perform from stories where id in (old.story_id, new.story_id) for no key update;
      update stories set
        place_ids = array(
          select place_id from story_places where story_id = stories.id and not is_removed order by sort_index
        ),
        person_ids = array(select person_id from story_persons where story_id = stories.id and not is_removed)
      where id in (old.story_id, new.story_id);
      return null;
    end $$;
    create trigger copy_story_tags after insert or update or delete on story_places
      for each row execute function copy_story_tags();
    create trigger copy_story_tags after insert or update or delete on story_persons
      for each row execute function copy_story_tags();

    -- Every link appears in both directions. Filter by family_id and by story_a_id or teller_a_id.
    create view story_links as
    select
      md5(a.id::text || b.id::text)::uuid as id,
      a.family_id,
      a.id as story_a_id, a.teller_person_id as teller_a_id, a.year_start as year_start_a,
      b.id as story_b_id, b.teller_person_id as teller_b_id, b.year_start as year_start_b,
      case when shares_place then 'place' when shares_person then 'person' else 'year' end as reason,
      is_same_period and (shares_place or shares_person) as is_same_moment,
      100 * (is_same_period and (shares_place or shares_person))::integer
        + 4 * shares_place::integer + 2 * shares_person::integer
        -- Narrower ranges score higher: 1 for two stories of the same single year.
        + case when shares_year then 1.0::float8 / (1 + a.year_end - a.year_start + b.year_end - b.year_start) else 0 end
        as score,
      (select id from unnest(a.place_ids) as id where id = any(b.place_ids) limit 1) as shared_place_id,
      (
        select id from unnest(a.person_ids || a.teller_person_id) as id
        where shares_person and id = any(b.person_ids || b.teller_person_id) limit 1
      ) as shared_person_id
    from stories a
    join stories b on b.family_id = a.family_id and b.id <> a.id
    cross join lateral (
      select
        a.place_ids && b.place_ids as shares_place,
        (a.year_start <= b.year_end and b.year_start <= a.year_end) is true as shares_year
    ) as overlap
    cross join lateral (
      -- Both ranges span three calendar years at most.
      select shares_year and a.year_end - a.year_start <= 2 and b.year_end - b.year_start <= 2 as is_same_period
    ) as period
    cross join lateral (
      -- A teller who appears in the other story counts only within the same period. Otherwise every
      -- story of theirs would match.
      select a.person_ids && b.person_ids or (
        is_same_period and (a.teller_person_id = any(b.person_ids) or b.teller_person_id = any(a.person_ids))
      ) as shares_person
    ) as people
    where a.deleted_at is null and b.deleted_at is null and (shares_year or shares_place or shares_person);
  `.execute(database);
}
