import type { AtlasPlace, AtlasStory, Place } from '@oftentold/contracts';
import { groupBy } from '../../infrastructure/group-by';
import { listEffectiveRows, mergeYearRanges, type ResidenceRow } from './residence-rules';

export interface AtlasInput {
  places: Place[];
  stories: (AtlasStory & { placeId: string })[];
  residenceRows: (ResidenceRow & { placeId: string })[];
}

function getFirstYear(place: AtlasPlace): number {
  return place.yearFrom ?? place.yearTo ?? Number.MAX_SAFE_INTEGER;
}

function compareByLifeOrder(left: AtlasPlace, right: AtlasPlace): number {
  return getFirstYear(left) - getFirstYear(right) || left.name.localeCompare(right.name);
}

/** Omits a place that has neither a story nor years of residence. */
export function buildAtlasPlaces({ places, stories, residenceRows }: AtlasInput): AtlasPlace[] {
  const storiesByPlaceId = groupBy(stories, (story) => story.placeId);
  const rowsByPlaceId = groupBy(residenceRows, (row) => row.placeId);
  return places
    .map((place): AtlasPlace => {
      const placeStories = storiesByPlaceId.get(place.id) ?? [];
      const residence = mergeYearRanges(listEffectiveRows(rowsByPlaceId.get(place.id) ?? []));
      const years =
        residence ??
        mergeYearRanges(
          placeStories.map((story) => ({ yearFrom: story.yearStart, yearTo: story.yearEnd })),
        );
      return {
        ...place,
        yearFrom: years?.yearFrom ?? null,
        yearTo: years?.yearTo ?? null,
        isResidence: residence !== null,
        stories: placeStories,
      };
    })
    .filter((place) => place.isResidence || place.stories.length > 0)
    .sort(compareByLifeOrder);
}
