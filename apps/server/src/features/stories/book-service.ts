import { ApiError, type RouteResponse, type Routes } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { SerializedJson } from '../../infrastructure/http/serialized-json';
import {
  hasPerson,
  listStoryLinks,
  listStorySummaries,
  type PersonKey,
  serializeMentioningStories,
  serializeToldStories,
} from './book-repository';
import { requireStory, type StoryKey } from './story-repository';

export async function requirePerson(database: Database, personKey: PersonKey): Promise<void> {
  if (!(await hasPerson(database, personKey))) {
    throw new ApiError('not_found', `No person has id ${personKey.personId}`);
  }
}

export async function getBook(database: Database, personKey: PersonKey): Promise<SerializedJson> {
  const [stories, mentioningStories] = await Promise.all([
    serializeToldStories(database, personKey),
    serializeMentioningStories(database, personKey),
    requirePerson(database, personKey),
  ]);
  return new SerializedJson(`{"stories":${stories},"mentioningStories":${mentioningStories}}`);
}

export async function listLinkedStories(
  database: Database,
  storyKey: StoryKey,
  limit: number,
): Promise<RouteResponse<Routes['listLinkedStories']>> {
  const linkRows = await listStoryLinks(database, await requireStory(database, storyKey), limit);
  const stories = await listStorySummaries(
    database,
    storyKey.familyId,
    linkRows.map((row) => row.storyBId),
  );
  const storiesById = new Map(stories.map((story) => [story.id, story]));
  const links = linkRows.flatMap((row) => {
    const story = storiesById.get(row.storyBId);
    return story ? [{ ...row, story }] : [];
  });
  return { links, totalCount: linkRows[0]?.totalCount ?? 0 };
}
