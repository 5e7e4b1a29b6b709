import { groupBy } from '../../../../infrastructure/group-by';
import type { ArchiveDocument, ArchivePerson, ArchiveStory } from '../archive-document';

export interface PageBook {
  person: ArchivePerson;
  stories: ArchiveStory[];
  mentioningStories: ArchiveStory[];
}

export interface PageModel {
  /** One per person who told a story or appears in one. The longest book is first. */
  books: PageBook[];
  /** The names of persons and places. */
  namesById: Map<string, string>;
  storiesById: Map<string, ArchiveStory>;
}

export function createPageModel({ persons, places, stories }: ArchiveDocument): PageModel {
  const storiesByTellerId = groupBy(stories, (story) => story.tellerPersonId);
  const mentions = stories
    .flatMap((story) => story.persons.map(({ personId }) => ({ personId, story })))
    .filter(({ personId, story }) => personId !== story.tellerPersonId)
    .sort(
      (left, right) => (left.story.yearStart ?? Infinity) - (right.story.yearStart ?? Infinity),
    );
  const mentionsByPersonId = groupBy(mentions, (mention) => mention.personId);

  return {
    books: persons
      .map((person) => ({
        person,
        stories: storiesByTellerId.get(person.id) ?? [],
        mentioningStories: (mentionsByPersonId.get(person.id) ?? []).map(({ story }) => story),
      }))
      .filter((book) => book.stories.length + book.mentioningStories.length > 0)
      .sort((left, right) => right.stories.length - left.stories.length),
    namesById: new Map([
      ...persons.map(({ id, displayName }) => [id, displayName] as const),
      ...places.map(({ id, name }) => [id, name] as const),
    ]),
    storiesById: new Map(stories.map((story) => [story.id, story])),
  };
}
