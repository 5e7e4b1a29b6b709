import {
  type AtlasPlace,
  getDecade,
  listDecades,
  type Location,
  type Position,
} from '@oftentold/contracts';
import type { MapPin } from '../../infrastructure/platform/map-messages';
import { t } from './atlas-text';

type YearRange = Pick<AtlasPlace, 'yearFrom' | 'yearTo'>;

/** Returns null when neither year is known. */
export function formatYears({ yearFrom, yearTo }: YearRange): string | null {
  if (yearFrom === null) return yearTo === null ? null : t('years.until', { year: yearTo });
  if (yearTo === null) return t('years.from', { year: yearFrom });
  return yearFrom === yearTo ? String(yearFrom) : t('years.range', { yearFrom, yearTo });
}

function listRangeDecades({ yearFrom, yearTo }: YearRange): number[] {
  const firstYear = yearFrom ?? yearTo;
  if (firstYear === null) return [];
  return listDecades(getDecade(firstYear), getDecade(yearTo ?? firstYear));
}

/** A place that was only visited belongs to the decades of its stories, not to those in between. */
function listPlaceDecades(place: AtlasPlace): number[] {
  const storyRanges = place.stories.map(({ yearStart, yearEnd }) => ({
    yearFrom: yearStart,
    yearTo: yearEnd,
  }));
  return [...(place.isResidence ? [place] : []), ...storyRanges].flatMap(listRangeDecades);
}

export function listAtlasDecades(places: AtlasPlace[]): number[] {
  return [...new Set(places.flatMap(listPlaceDecades))].sort((left, right) => left - right);
}

/** A null `decade` matches every place. */
export function isInDecade(place: AtlasPlace, decade: number | null): boolean {
  return decade === null || listPlaceDecades(place).includes(decade);
}

export function listPositions(locations: Pick<Location, 'lat' | 'lng'>[]): Position[] {
  return locations.flatMap(({ lat, lng }) => (lat === null || lng === null ? [] : [{ lat, lng }]));
}

export function createPins(
  places: AtlasPlace[],
  { decade, selectedPlaceIds }: { decade: number | null; selectedPlaceIds: string[] },
): MapPin[] {
  return places.flatMap((place) =>
    listPositions([place]).map((position) => ({
      ...position,
      placeId: place.id,
      name: place.name,
      yearFrom: place.yearFrom,
      yearTo: place.yearTo,
      yearsLabel: formatYears(place) ?? '',
      isSelected: selectedPlaceIds.includes(place.id),
      isDimmed: !isInDecade(place, decade),
    })),
  );
}
