import type { AtlasPlace } from '@oftentold/contracts';
import { groupBy } from '../../../infrastructure/group-by';
import { formatLifeYears, formatRange } from '../story-labels';
import type { BookSource, SourceStory } from './book-source';
import { applyTypography } from './typography';

const countryNames = new Intl.DisplayNames('en', { type: 'region' });
const nameCollator = new Intl.Collator('en');

export interface PlaceEntry {
  name: string;
  area: string | null;
  years: string | null;
  isResidence: boolean;
}

export interface IndexEntry {
  name: string;
  /** Tells two entries of the same name apart. */
  qualifier: string | null;
  storyIds: string[];
}

interface IndexTerm extends Omit<IndexEntry, 'storyIds'> {
  id: string;
}

function formatArea({ name, regionName, countryCode }: AtlasPlace): string | null {
  const areaNames = new Set([regionName, countryCode && countryNames.of(countryCode)]);
  return [...areaNames].filter((areaName) => areaName && areaName !== name).join(', ') || null;
}

function formatPlaceYears({ yearFrom, yearTo }: AtlasPlace): string | null {
  if (yearFrom === null) return yearTo === null ? null : `until ${yearTo}`;
  return yearTo === null ? `from ${yearFrom}` : formatRange(yearFrom, yearTo);
}

export function buildPlaceEntries(places: AtlasPlace[]): PlaceEntry[] {
  return places.map((place) => ({
    name: applyTypography(place.name),
    area: formatArea(place),
    years: formatPlaceYears(place),
    isResidence: place.isResidence,
  }));
}

function buildIndex(
  stories: SourceStory[],
  listTerms: (story: SourceStory) => IndexTerm[],
): IndexEntry[] {
  const entriesByTermId = new Map<string, IndexEntry>();
  for (const story of stories) {
    for (const { id, name, qualifier } of listTerms(story)) {
      const entry = entriesByTermId.get(id) ?? {
        name: applyTypography(name),
        qualifier,
        storyIds: [],
      };
      entry.storyIds.push(story.id);
      entriesByTermId.set(id, entry);
    }
  }
  return [...entriesByTermId.values()].sort((left, right) =>
    nameCollator.compare(left.name, right.name),
  );
}

/** Lists everyone who tells a story or appears in one, except the book's person. */
export function buildPersonIndex({ person, persons, stories }: BookSource): IndexEntry[] {
  const otherPersons = persons.filter(({ id }) => id !== person.id);
  const personsById = new Map(otherPersons.map((entry) => [entry.id, entry]));
  return buildIndex(stories, (story) =>
    [...new Set([story.tellerPersonId, ...story.personIds])]
      .flatMap((id) => personsById.get(id) ?? [])
      .map((entry) => ({
        id: entry.id,
        name: entry.displayName,
        qualifier: formatLifeYears(entry),
      })),
  );
}

export function buildPlaceIndex({ places, stories }: BookSource): IndexEntry[] {
  const placesByName = groupBy(places, (place) => place.name);
  return buildIndex(stories, (story) =>
    story.places.map(({ id, name }) => {
      const namesakes = placesByName.get(name) ?? [];
      const place = namesakes.find((namesake) => namesake.id === id);
      return { id, name, qualifier: place && namesakes.length > 1 ? formatArea(place) : null };
    }),
  );
}
