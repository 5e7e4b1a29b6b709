import type { Filing, FilingInput } from '../filing';
import type { PlaceMention } from '../geocoding/geocoder';

export interface Extraction extends Omit<Filing, 'places'> {
  /** The transcript has no salient phrase, so a title from the place and date is better. */
  isTitleWeak: boolean;
  placeMentions: PlaceMention[];
  /** ISO 3166 codes that the teller's vocabulary suggests, once for each cue. */
  countryHints: string[];
}

/** Reads the date, people, place names and title from a transcript. Rejects when it cannot. */
export interface Extractor {
  extractStory(input: FilingInput): Promise<Extraction>;
}
