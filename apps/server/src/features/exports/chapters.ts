import { getAgeRange, getDecade, type StorySummary } from '@oftentold/contracts';
import { groupBy } from '../../infrastructure/group-by';
import { formatRange, type LifeYears } from './story-labels';

type ChapterStory = Pick<StorySummary, 'chapterDecade'>;

export interface Chapter<Story> {
  title: string;
  /** The person's age during the decade. */
  caption: string | null;
  stories: Story[];
}

function isBeforeBirth(decade: number, { birthYear }: LifeYears): boolean {
  return birthYear !== null && decade < getDecade(birthYear);
}

function getChapterTitle({ chapterDecade }: ChapterStory, person: LifeYears): string {
  if (chapterDecade === null) return 'Undated';
  return isBeforeBirth(chapterDecade, person) ? 'Before I was born' : `The ${chapterDecade}s`;
}

function formatAgeRange(
  decade: number | null,
  person: LifeYears,
  currentYear: number,
): string | null {
  const ageRange = decade === null ? null : getAgeRange(decade, person, currentYear);
  return ageRange && `age ${formatRange(ageRange.firstAge, ageRange.lastAge)}`;
}

/** `stories` must be in order of `yearStart`, undated stories last. */
export function groupIntoChapters<Story extends ChapterStory>(
  stories: Story[],
  person: LifeYears,
  currentYear: number,
): Chapter<Story>[] {
  const storiesByTitle = groupBy(stories, (story) => getChapterTitle(story, person));
  return [...storiesByTitle].map(([title, chapterStories]) => ({
    title,
    caption: formatAgeRange(chapterStories[0]?.chapterDecade ?? null, person, currentYear),
    stories: chapterStories,
  }));
}
