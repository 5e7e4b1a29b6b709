import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- One hash per pair of a year and a tag, and none for a range of more than three calendar years.
    -- Two tellers' stories are the same moment when they share a key.
    create function list_moment_keys(year_start integer, year_end integer, tag_ids uuid[]) returns bigint[]
      language sql immutable parallel safe
      return array(
        select uuid_hash_extended(tag_id, year)
        from generate_series(year_start, year_end) as year, unnest(tag_ids) as tag_id
        where year_end - year_start <= 2
      );

    -- These stay in the row, while search_vector and a long transcript are stored out of line.
    alter table stories
      add column title_vector tsvector generated always as (setweight(to_search_vector(title), 'A')) stored,
      add column excerpt text not null generated always as (
        case when length(transcript) <= 160 then transcript
        else coalesce(substring(left(transcript, 161) from '^(.+) '), left(transcript, 160)) || '…' end
      ) stored,
      add column moment_keys bigint[] not null generated always as (
        list_moment_keys(year_start, year_end, place_ids || person_ids || teller_person_id)
      ) stored;

    -- Counts a teller's stories without reading their rows.
    create index on stories (teller_person_id) where deleted_at is null;

    -- Every link appears in both directions. Filter by family_id and by story_a_id or teller_a_id.
    drop view story_links;
    create view story_links as
    select
      md5(a.id::text || b.id::text)::uuid as id,
      a.family_id,
      a.id as story_a_id, a.teller_person_id as teller_a_id,
      b.id as story_b_id, b.teller_person_id as teller_b_id,
      case when shares_place then 'place' when shares_person then 'person' else 'year' end as reason,
      is_same_moment,
      100 * is_same_moment::integer + 4 * shares_place::integer + 2 * shares_person::integer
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
      -- shares_year follows from a shared key, and is much cheaper to test.
      select shares_year and a.teller_person_id <> b.teller_person_id and a.moment_keys && b.moment_keys
        as is_same_moment
    ) as moment
    cross join lateral (
      -- A teller who appears in the other story counts only in the same moment. Otherwise every
      -- story of theirs would match.
      select a.person_ids && b.person_ids or (
        is_same_moment and (a.teller_person_id = any(b.person_ids) or b.teller_person_id = any(a.person_ids))
      ) as shares_person
    ) as people
    where a.deleted_at is null and b.deleted_at is null and (shares_year or shares_place or shares_person);
  `.execute(database);
}
