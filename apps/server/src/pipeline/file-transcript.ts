import type { Location } from '@oftentold/contracts';
import type { Extractor } from './extraction/extractor';
import { createSettingTitle } from './extraction/titles/setting-title';
import type { FiledDate, Filing, FilingInput, KnownPlace } from './filing';
import type { Geocoder } from './geocoding/geocoder';

export interface FilingStages {
  extractor: Extractor;
  geocoder: Geocoder;
}

export async function fileTranscript(
  { extractor, geocoder }: FilingStages,
  input: FilingInput,
): Promise<Filing> {
  const { placeMentions, countryHints, isTitleWeak, ...extraction } =
    await extractor.extractStory(input);
  const { knownPlaces } = input;
  const places = await geocoder.geocodeMentions({
    mentions: placeMentions,
    knownPlaces,
    countryHints,
  });
  const mainPlace = input.userPlace === undefined ? places[0] : (input.userPlace ?? undefined);
  const date = extraction.date ?? inferDateFromResidence(mainPlace, knownPlaces);
  const placeNames = places.map(({ name }) => name);
  const { userDate: titleDate = date } = input;
  const settingTitle = isTitleWeak ? createSettingTitle(mainPlace, titleDate) : null;
  return {
    ...extraction,
    title: settingTitle ?? placeNames.reduce(restoreCase, extraction.title),
    date,
    places: places.map(({ spokenName, ...place }) => place),
    personSuggestions: extraction.personSuggestions.filter(
      ({ name }) => !placeNames.includes(name),
    ),
  };
}

/** A title from lower-case speech gets the gazetteer's capitals: "Moving to New York". */
function restoreCase(title: string, placeName: string): string {
  const spokenName = placeName.replace(/ City$/, '');
  const index = ` ${title.toLowerCase()} `.indexOf(` ${spokenName.toLowerCase()} `);
  if (index < 0) return title;
  return title.slice(0, index) + spokenName + title.slice(index + spokenName.length);
}

/** An undated story inherits the teller's only known range of residence at its main place. */
function inferDateFromResidence(
  mainPlace: Location | undefined,
  knownPlaces: KnownPlace[],
): FiledDate | null {
  if (!mainPlace) return null;
  const knownPlace = knownPlaces.find(
    ({ gazetteerId, name }) => gazetteerId === mainPlace.gazetteerId && name === mainPlace.name,
  );
  const [residence, ...otherResidences] = knownPlace?.residences ?? [];
  if (!residence || residence.yearFrom === null || otherResidences.length > 0) return null;
  return {
    yearStart: residence.yearFrom,
    yearEnd: residence.yearTo ?? residence.yearFrom,
    isApproximate: true,
    evidence: mainPlace.name,
  };
}
