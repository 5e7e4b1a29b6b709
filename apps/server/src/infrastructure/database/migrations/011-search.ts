import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;

    -- The 'simple' configuration does not stem, because a family speaks several languages.
    -- Punctuation becomes a space, so that the parser never reads words as a host name or a tag.
    -- Chinese and Japanese have no spaces, so each of their characters becomes a word.
    create function to_search_vector(content text) returns tsvector
      language sql immutable parallel safe
      return to_tsvector('simple', regexp_replace(
        regexp_replace(unaccent('unaccent', content), '[[:punct:]]', ' ', 'g'),
        '[\\u3040-\\u30ff\\u3400-\\u9fff]', ' \\& ', 'g'
      ));

    create function to_name_vector(display_name text, aliases text[]) returns tsvector
      language sql immutable parallel safe
      return to_search_vector(display_name || ' ' || array_to_string(aliases, ' '));

    -- A tsvector holds at most 1 MB. 500,000 characters are about ten hours of speech.
    alter table stories add column search_vector tsvector generated always as (
      setweight(to_search_vector(title), 'A')
        || to_search_vector(coalesce(year_start::text, '') || ' ' || left(transcript, 500000))
    ) stored;

    create index on stories using gin (search_vector);
    create index on persons using gin (to_name_vector(display_name, aliases));
    create index on places using gin (to_search_vector(name));
  `.execute(database);
}
