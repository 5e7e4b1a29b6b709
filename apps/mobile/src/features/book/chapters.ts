import { type BookStory, getDecade, type LifeDecade, type Person } from '@oftentold/contracts';
import { formatStoryCount, type LifeYears } from '../people/person-labels';
import { formatAgeRange, formatDecade, getPersonName } from '../story/story-labels';
import { t } from './book-text';

export type Grouping = 'year' | 'place' | 'person';

export type Gap = LifeDecade & { question: string };

export interface Chapter {
  key: string;
  title: string;
  caption?: string;
  stories: BookStory[];
  /** Set for a decade of the teller's life that has no story. */
  gap?: Gap;
}

interface YearGroupingInput {
  stories: BookStory[];
  teller: LifeYears;
  lifeDecades: LifeDecade[];
}

export function groupByYear({ stories, teller, lifeDecades }: YearGroupingInput): Chapter[] {
  const birthDecade = teller.birthYear === null ? -Infinity : getDecade(teller.birthYear);
  const gaps = lifeDecades.filter((lifeDecade): lifeDecade is Gap => lifeDecade.question !== null);
  const decades = new Set([
    ...stories.flatMap((story) => story.chapterDecade ?? []),
    ...gaps.map((gap) => gap.decade),
  ]);

  const decadeChapters = [...decades]
    .filter((decade) => decade >= birthDecade)
    .sort((left, right) => left - right)
    .map((decade): Chapter => {
      const decadeStories = stories.filter((story) => story.chapterDecade === decade);
      return {
        key: String(decade),
        title: formatDecade(decade),
        caption: formatAgeRange(decade, teller),
        stories: decadeStories,
        gap: decadeStories.length === 0 ? gaps.find((gap) => gap.decade === decade) : undefined,
      };
    });

  return [
    {
      key: 'beforeBirth',
      title: t('chapters.beforeBirth'),
      stories: stories.filter((story) => (story.chapterDecade ?? Infinity) < birthDecade),
    },
    ...decadeChapters,
    {
      key: 'undated',
      title: t('chapters.undated'),
      stories: stories.filter((story) => story.chapterDecade === null),
    },
  ].filter((chapter: Chapter) => chapter.stories.length > 0 || chapter.gap);
}

/** A story appears under each of its tags. Tags keep the order of their earliest story. */
function groupByTag(
  stories: BookStory[],
  listTags: (story: BookStory) => { id: string; name: string }[],
  untaggedTitle: string,
): Chapter[] {
  const chaptersByTagId = new Map<string, Chapter>();
  const untaggedChapter: Chapter = { key: 'untagged', title: untaggedTitle, stories: [] };
  for (const story of stories) {
    const tags = listTags(story);
    if (tags.length === 0) untaggedChapter.stories.push(story);
    for (const { id, name } of tags) {
      const chapter = chaptersByTagId.get(id) ?? { key: id, title: name, stories: [] };
      chapter.stories.push(story);
      chaptersByTagId.set(id, chapter);
    }
  }
  return [...chaptersByTagId.values(), untaggedChapter]
    .filter((chapter) => chapter.stories.length > 0)
    .map((chapter) => ({ ...chapter, caption: formatStoryCount(chapter.stories.length) }));
}

export function groupByPlace(stories: BookStory[]): Chapter[] {
  return groupByTag(stories, (story) => story.places, t('chapters.noPlace'));
}

export function groupByPerson(stories: BookStory[], personsById: Map<string, Person>): Chapter[] {
  return groupByTag(
    stories,
    (story) => story.personIds.map((id) => ({ id, name: getPersonName(personsById.get(id)) })),
    t('chapters.noPerson'),
  );
}
