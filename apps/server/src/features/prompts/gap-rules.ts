import { getDecade, type LifeDecade, listDecades } from '@oftentold/contracts';
import { createDecadeQuestion, createMentionQuestion } from './gap-questions';
import {
  isRemembrance,
  type LifeRecord,
  type Lifespan,
  ASSUMED_LIFESPAN_YEARS,
} from './life-record';

/** People remember their youth best, so the decade around this age is asked about first. */
const PREFERRED_AGE = 15;

export interface Gap {
  targetPersonId: string;
  kind: 'gap_decade' | 'gap_mention';
  decade: number | null;
}

export interface GapPrompt extends Gap {
  text: string;
  isRemembrance: boolean;
  sourceStoryId: string | null;
}

export interface GapContext {
  currentYear: number;
  /** The keys of gaps whose prompt was dismissed, or answered by a story that still exists. */
  closedGapKeys: ReadonlySet<string>;
}

export function getGapKey({ targetPersonId, kind, decade }: Gap): string {
  return `${targetPersonId}:${kind}:${decade}`;
}

export function listLifeDecades({ birthYear, deathYear }: Lifespan, currentYear: number): number[] {
  if (birthYear === null || birthYear > currentYear) return [];
  const endYear = Math.min(deathYear ?? birthYear + ASSUMED_LIFESPAN_YEARS, currentYear);
  return listDecades(getDecade(birthYear), getDecade(endYear));
}

function countStoriesInDecade({ stories }: LifeRecord, decade: number): number {
  return stories.filter(({ yearStart }) => yearStart !== null && getDecade(yearStart) === decade)
    .length;
}

/** Lists every decade of the person's life, with a question for each one that has no story. */
export function describeLifeDecades(
  record: LifeRecord,
  currentYear: number,
): Omit<LifeDecade, 'promptId'>[] {
  const { birthYear } = record;
  if (birthYear === null) return [];

  return listLifeDecades(record, currentYear).map((decade) => {
    const storyCount = countStoriesInDecade(record, decade);
    const question =
      storyCount > 0 ? null : createDecadeQuestion({ ...record, birthYear }, decade, currentYear);
    return { decade, storyCount, question };
  });
}

export function isGapFilled(record: LifeRecord, { decade }: Gap): boolean {
  return decade === null ? record.stories.length > 0 : countStoriesInDecade(record, decade) > 0;
}

/** Prefers a gap between two told decades, then the one nearest to `PREFERRED_AGE`. */
function planDecadePrompt(
  record: LifeRecord,
  { currentYear, closedGapKeys }: GapContext,
): GapPrompt | null {
  const { id: targetPersonId, birthYear } = record;
  if (birthYear === null) return null;

  const lifeDecades = listLifeDecades(record, currentYear);
  const toldDecades = lifeDecades.filter((decade) => countStoriesInDecade(record, decade) > 0);
  const openDecades = lifeDecades.filter(
    (decade) =>
      !toldDecades.includes(decade) &&
      !closedGapKeys.has(getGapKey({ targetPersonId, kind: 'gap_decade', decade })),
  );
  const enclosedDecades = openDecades.filter(
    (decade) => decade > Math.min(...toldDecades) && decade < Math.max(...toldDecades),
  );
  const getAgeDistance = (decade: number): number =>
    Math.abs(decade + 5 - birthYear - PREFERRED_AGE);
  const [decade] = (enclosedDecades.length > 0 ? enclosedDecades : openDecades).sort(
    (left, right) => getAgeDistance(left) - getAgeDistance(right),
  );
  if (decade === undefined) return null;

  return {
    targetPersonId,
    kind: 'gap_decade',
    decade,
    text: createDecadeQuestion({ ...record, birthYear }, decade, currentYear),
    isRemembrance: isRemembrance(record, currentYear),
    sourceStoryId: null,
  };
}

function planMentionPrompt(
  record: LifeRecord,
  { currentYear, closedGapKeys }: GapContext,
): GapPrompt | null {
  const gap: Gap = { targetPersonId: record.id, kind: 'gap_mention', decade: null };
  const [mention] = record.mentions;
  if (!mention || isGapFilled(record, gap) || closedGapKeys.has(getGapKey(gap))) return null;

  return {
    ...gap,
    text: createMentionQuestion(record, mention.tellerName, currentYear),
    isRemembrance: isRemembrance(record, currentYear),
    sourceStoryId: mention.storyId,
  };
}

/** Returns the prompts that should be open for a person: at most one of each kind. */
export function planGapPrompts(record: LifeRecord, context: GapContext): GapPrompt[] {
  const isInAnyStory = record.stories.length > 0 || record.mentions.length > 0;
  if (isRemembrance(record, context.currentYear) && !isInAnyStory) return [];

  return [planDecadePrompt(record, context), planMentionPrompt(record, context)].filter(
    (prompt) => prompt !== null,
  );
}
