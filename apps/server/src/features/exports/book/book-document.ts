import type { PageSize } from '@oftentold/contracts';
import { getBookCoverColors, lightColors } from '@oftentold/tokens';
import { type Chapter, groupIntoChapters } from '../chapters';
import { formatLifeYears } from '../story-labels';
import {
  buildPersonIndex,
  buildPlaceEntries,
  buildPlaceIndex,
  type IndexEntry,
  type PlaceEntry,
} from './back-matter';
import type { BookSource, SourceStory } from './book-source';
import { buildStoryDocument, type StoryContext, type StoryDocument } from './story-document';
import { applyTypography } from './typography';

export const PORTRAIT_FILE_NAME = 'portrait.jpg';

const monthFormat = new Intl.DateTimeFormat('en', {
  month: 'long',
  year: 'numeric',
  timeZone: 'UTC',
});

/** The JSON that the templates in `typesetter/` read from `sys.inputs`. */
export interface BookDocument {
  pageSize: PageSize;
  /** An ISO 639 code, which selects the hyphenation patterns. */
  language: string;
  colors: Record<string, string>;
  name: string;
  lifeYears: string | null;
  familyName: string;
  editionDate: string;
  portraitFileName: string | null;
  hasOwnStories: boolean;
  chapters: Chapter<StoryDocument>[];
  places: PlaceEntry[];
  personIndex: IndexEntry[];
  placeIndex: IndexEntry[];
}

function listChapters({ person, stories, now }: BookSource): Chapter<SourceStory>[] {
  const toldStories = stories.filter((story) => story.tellerPersonId === person.id);
  const mentioningStories = stories.filter((story) => story.tellerPersonId !== person.id);
  return [
    ...groupIntoChapters(toldStories, person, now.getUTCFullYear()),
    { title: 'Told by others', caption: null, stories: mentioningStories },
  ].filter((chapter) => chapter.stories.length > 0);
}

export function buildBookDocument(source: BookSource): BookDocument {
  const { person, persons, stories, options } = source;
  const namesById = new Map(persons.map(({ id, displayName }) => [id, displayName]));
  const context: StoryContext = {
    personId: person.id,
    hasRoughDraftText: options.hasRoughDraftText,
    printedStoryIds: new Set(stories.map(({ id }) => id)),
    getPersonName: (personId) => applyTypography(namesById.get(personId) ?? 'A relative'),
  };
  const { accent, textSecondary } = lightColors;

  return {
    pageSize: options.pageSize,
    language: /^[a-z]{2,3}\b/.exec(person.language ?? '')?.[0] ?? 'en',
    colors: { ...getBookCoverColors(person.id), accent, textSecondary },
    name: applyTypography(person.displayName),
    lifeYears: formatLifeYears(person),
    familyName: applyTypography(source.familyName),
    editionDate: monthFormat.format(source.now),
    portraitFileName: person.photo && PORTRAIT_FILE_NAME,
    hasOwnStories: stories.some((story) => story.tellerPersonId === person.id),
    chapters: listChapters(source).map((chapter) => ({
      ...chapter,
      stories: chapter.stories.map((story) => buildStoryDocument(story, context)),
    })),
    places: buildPlaceEntries(source.places),
    personIndex: buildPersonIndex(source),
    placeIndex: buildPlaceIndex(source),
  };
}
