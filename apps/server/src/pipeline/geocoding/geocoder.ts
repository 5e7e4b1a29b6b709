import type { Location } from '@oftentold/contracts';
import type { FiledPlace, YearRange } from '../filing';

/** The `minPopulation` of words that are unlikely to be a place name. No location reaches it. */
export const UNLIKELY_POPULATION = Number.MAX_SAFE_INTEGER;
/** The `settingScore` of a plain statement that something happened at a place. */
export const MIN_SETTING_SCORE = 2;

/** Words that may name a place. Mentions that overlap are alternative readings of the words. */
export interface PlaceMention {
  name: string;
  /** Token range, end exclusive. A mention that starts at `endIndex` may be the stated region. */
  startIndex: number;
  endIndex: number;
  /** A less populous location matches only when its region is stated or the family knows it. */
  minPopulation: number;
  /** Evidence that the story happens there. Zero for an incidental mention. */
  settingScore: number;
  /** The words name a place even if the gazetteer has no entry for them. */
  isCertain: boolean;
  residence: YearRange | null;
}

interface GeocodingQuery {
  mentions: PlaceMention[];
  knownPlaces: Location[];
  countryHints: string[];
}

export interface GeocodedPlace extends FiledPlace {
  /** The teller's words for the place, such as "Bombay". Defaults to `name`. */
  spokenName?: string;
}

/** Resolves mentions to the places where a story happens, most important first. */
export interface Geocoder {
  geocodeMentions(query: GeocodingQuery): Promise<GeocodedPlace[]>;
}
