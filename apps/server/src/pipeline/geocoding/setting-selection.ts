import type { Location } from '@oftentold/contracts';
import {
  type GazetteerMatch,
  convertToLocation,
} from '../../features/gazetteer/gazetteer-repository';
import { createNameKey } from '../../features/gazetteer/name-key';
import type { YearRange } from '../filing';
import { type GeocodedPlace, MIN_SETTING_SCORE } from './geocoder';
import { isInside, type PlaceReading } from './place-readings';

interface Setting {
  location: Location;
  spokenName: string;
  match: GazetteerMatch | undefined;
  statedArea: GazetteerMatch | null;
  score: number;
  residence: YearRange | null;
}

const MIN_FALLBACK_SCORE = 1;
const REPETITION_BONUS = 0.5;
const STATED_AREA_BONUS = 0.5;
const MAX_PLACE_COUNT = 15;

/** Keeps the places where the story happens: towns, and areas in which no town is named. */
export function selectSettings(
  readings: PlaceReading[],
  matchByKey: Map<string, GazetteerMatch>,
  knownPlaces: Location[],
): GeocodedPlace[] {
  const settings = mergeReadings(readings, matchByKey, knownPlaces).filter(
    ({ score }) => score >= MIN_FALLBACK_SCORE,
  );
  const clearSettings = settings.filter(({ score }) => score >= MIN_SETTING_SCORE);
  const fallbacks = settings.filter(
    (setting) => isTown(setting) || setting.score > MIN_FALLBACK_SCORE,
  );
  // A clear setting that stays undecided is not replaced by an incidental place.
  const hasClearSetting =
    clearSettings.length > 0 ||
    readings.some(
      ({ mention, candidates }) =>
        mention.settingScore >= MIN_SETTING_SCORE && candidates.length > 0,
    );
  const selectedSettings = hasClearSetting ? clearSettings : sortByScore(fallbacks).slice(0, 1);
  const narrowedSettings = selectedSettings.flatMap((setting) => {
    if (selectedSettings.some((other) => isWithin(other, setting))) return [];
    return sortByScore(settings).find((other) => isWithin(other, setting)) ?? setting;
  });
  return sortByScore([...new Set(narrowedSettings)])
    .slice(0, MAX_PLACE_COUNT)
    .map(({ location, residence, spokenName }) => ({ ...location, residence, spokenName }));
}

function isTown({ location }: Setting): boolean {
  return location.kind === 'town';
}

function sortByScore(settings: Setting[]): Setting[] {
  return settings.toSorted((first, second) => second.score - first.score);
}

function isWithin(inner: Setting, outer: Setting): boolean {
  if (!outer.match || inner === outer) return false;
  if (inner.statedArea?.id === outer.match.id) return true;
  return inner.match !== undefined && isInside(inner.match, outer.match);
}

function mergeReadings(
  readings: PlaceReading[],
  matchByKey: Map<string, GazetteerMatch>,
  knownPlaces: Location[],
): Setting[] {
  const settingById = new Map<string, Setting>();
  for (const reading of readings) {
    const { mention, nameKey, statedArea, candidates } = reading;
    if (mention.settingScore === 0) continue;
    // A place that the family typed or positioned by hand outranks a homonym in the gazetteer.
    const ownPlace = statedArea
      ? undefined
      : knownPlaces.find(
          ({ gazetteerId, name }) => gazetteerId === null && createNameKey(name) === nameKey,
        );
    const chosenMatch = matchByKey.get(nameKey);
    const isOtherHomonym =
      statedArea !== null && !candidates.some(({ id }) => id === chosenMatch?.id);
    const match = ownPlace ? undefined : isOtherHomonym ? candidates[0] : chosenMatch;
    if (!match && !ownPlace && !mention.isCertain) continue;
    const id = match?.id ?? nameKey;
    const previous = settingById.get(id);
    const score = mention.settingScore + (statedArea ? STATED_AREA_BONUS : 0);
    settingById.set(id, {
      location: match
        ? convertToLocation(match)
        : (previous?.location ?? createUnlistedLocation(reading, ownPlace)),
      spokenName: previous?.spokenName ?? mention.name,
      match,
      statedArea: statedArea ?? previous?.statedArea ?? null,
      score: previous ? Math.max(previous.score, score) + REPETITION_BONUS : score,
      residence: mergeResidences(previous?.residence ?? null, mention.residence),
    });
  }
  return [...settingById.values()];
}

function createUnlistedLocation(
  { mention, statedArea }: PlaceReading,
  ownPlace: Location | undefined,
): Location {
  return {
    name: ownPlace?.name ?? mention.name,
    kind: ownPlace?.kind ?? 'town',
    gazetteerId: null,
    regionName: ownPlace?.regionName ?? (statedArea?.kind === 'region' ? statedArea.name : null),
    countryCode: ownPlace?.countryCode ?? statedArea?.countryCode ?? null,
    lat: ownPlace?.lat ?? null,
    lng: ownPlace?.lng ?? null,
  };
}

function mergeResidences(first: YearRange | null, second: YearRange | null): YearRange | null {
  if (!first || !second) return first ?? second;
  return { yearFrom: first.yearFrom ?? second.yearFrom, yearTo: second.yearTo ?? first.yearTo };
}
