import { ApiError, type RouteResponse, type Routes } from '@oftentold/contracts';
import type { Database } from '../../infrastructure/database/database';
import { SerializedJson } from '../../infrastructure/http/serialized-json';
import {
  hasPerson,
  listSerializedMentioningStories,
  listSerializedToldStories,
  listStoryLinks,
  listStorySummaries,
  mapSameMomentTellerIds,
  type PersonKey,
} from './book-repository';
import { requireStory, type StoryKey } from './story-repository';

export async function requirePerson(database: Database, personKey: PersonKey): Promise<void> {
  if (!(await hasPerson(database, personKey))) {
    throw new ApiError('not_found', `No person has id ${personKey.personId}`);
  }
}

/** `objectJson` must have at least one key. */
function appendJsonField(objectJson: string, key: string, valueJson: string): string {
  return `${objectJson.slice(0, -1)},"${key}":${valueJson}}`;
}

/** Returns a `Book`. */
export async function getBook(database: Database, personKey: PersonKey): Promise<SerializedJson> {
  const [mentioningRows, tellerIdsJsonByStoryId, toldRows] = await Promise.all([
    listSerializedMentioningStories(database, personKey),
    mapSameMomentTellerIds(database, personKey),
    listSerializedToldStories(database, personKey),
    requirePerson(database, personKey),
  ]);
  const stories = toldRows.map(({ id, json }) =>
    appendJsonField(json, 'sameMomentTellerIds', tellerIdsJsonByStoryId.get(id) ?? '[]'),
  );
  const mentioningStories = mentioningRows.map(({ json }) => json);
  return new SerializedJson(
    `{"stories":[${stories.join()}],"mentioningStories":[${mentioningStories.join()}]}`,
  );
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
