import type { GazetteerMatch } from '../../features/gazetteer/gazetteer-repository';
import { createNameKey } from '../../features/gazetteer/name-key';
import { MIN_SETTING_SCORE, type PlaceMention, UNLIKELY_POPULATION } from './geocoder';

/** A mention that is taken as a place name, with the locations that it can mean. */
export interface PlaceReading {
  mention: PlaceMention;
  nameKey: string;
  /** Empty for a place that the gazetteer lacks. */
  candidates: GazetteerMatch[];
  /** The region or country that is stated directly after the name. */
  statedArea: GazetteerMatch | null;
}

/** GeoNames' alternate names collide with ordinary words, so they need a larger town. */
const ALTERNATE_NAME_FACTOR = 10;
/** A city also matches when the stated country is historical: "Danzig, Germany". */
const MIN_CITY_POPULATION = 100_000;
/** A word that is unlikely to be a name is read as a town only when it is this long. */
const MIN_QUALIFIED_NAME_LENGTH = 4;

export function isInside(location: GazetteerMatch, area: GazetteerMatch): boolean {
  return (
    area.kind !== 'town' &&
    location.id !== area.id &&
    `${location.areaCode}.`.startsWith(`${area.areaCode}.`)
  );
}

/** Reads the mentions from left to right, taking the longest name that matches at each position. */
export function listPlaceReadings(
  mentions: PlaceMention[],
  matchesByKey: Map<string, GazetteerMatch[]>,
  knownKeys: Set<string>,
): PlaceReading[] {
  const sortedMentions = mentions.toSorted(
    (first, second) => first.startIndex - second.startIndex || second.endIndex - first.endIndex,
  );
  const getMatches = (mention: PlaceMention): GazetteerMatch[] =>
    matchesByKey.get(createNameKey(mention.name)) ?? [];
  const areaMentionByStartIndex = new Map(
    sortedMentions
      .filter((mention) => getMatches(mention).some((match) => match.kind !== 'town'))
      .toReversed()
      .map((mention) => [mention.startIndex, mention]),
  );

  const readings: PlaceReading[] = [];
  let nextIndex = 0;
  for (const mention of sortedMentions) {
    if (mention.startIndex < nextIndex) continue;
    const areaMention = areaMentionByStartIndex.get(mention.endIndex);
    const areas = areaMention
      ? getMatches(areaMention).filter((match) => match.kind !== 'town')
      : [];
    const reading = readMention(mention, getMatches(mention), areas, knownKeys);
    if (!reading) continue;
    readings.push(reading);
    nextIndex = reading.statedArea && areaMention ? areaMention.endIndex : mention.endIndex;
  }
  return readings;
}

function readMention(
  mention: PlaceMention,
  matches: GazetteerMatch[],
  areas: GazetteerMatch[],
  knownKeys: Set<string>,
): PlaceReading | null {
  const nameKey = createNameKey(mention.name);
  const createReading = (
    candidates: GazetteerMatch[],
    statedArea: GazetteerMatch | null,
  ): PlaceReading => ({
    mention,
    nameKey,
    candidates,
    statedArea,
  });

  if (canBeQualified(mention, nameKey)) {
    for (const area of areas) {
      const containedMatches = matches.filter((match) => isInside(match, area));
      if (containedMatches.length > 0) return createReading(containedMatches, area);
    }
  }

  const isKnown =
    knownKeys.has(nameKey) &&
    (mention.settingScore >= MIN_SETTING_SCORE || mention.minPopulation < UNLIKELY_POPULATION);
  const plausibleMatches = matches.filter(
    ({ population, isPrimary }) =>
      isKnown || population >= mention.minPopulation * (isPrimary ? 1 : ALTERNATE_NAME_FACTOR),
  );
  const [statedArea] = areas;
  const isListedArea = plausibleMatches.some(
    (match) => match.kind !== 'town' && match.population >= MIN_CITY_POPULATION,
  );
  if (!statedArea || (isListedArea && !plausibleMatches.some(isCity))) {
    return plausibleMatches.length > 0 || mention.isCertain || isKnown
      ? createReading(plausibleMatches, null)
      : null;
  }

  const cities = plausibleMatches.filter(isCity);
  if (cities.length > 0 && (statedArea.kind === 'country' || !mention.isCertain)) {
    return createReading(cities, statedArea.kind === 'country' ? statedArea : null);
  }
  return mention.isCertain ? createReading([], statedArea) : null;
}

/** "In Normal, Illinois" names a town, and "in honor of George Washington" does not. */
function canBeQualified({ minPopulation, settingScore }: PlaceMention, nameKey: string): boolean {
  if (minPopulation === 0) return true;
  const isLikely = minPopulation <= MIN_CITY_POPULATION / 2 || settingScore >= MIN_SETTING_SCORE;
  return isLikely && nameKey.length >= MIN_QUALIFIED_NAME_LENGTH;
}

function isCity(match: GazetteerMatch): boolean {
  return match.kind === 'town' && match.population >= MIN_CITY_POPULATION;
}
