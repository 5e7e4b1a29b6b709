import type {
  Location,
  NameSpan,
  Person,
  PersonSuggestion,
  Relation,
  Sentence,
  StoryPerson,
} from '@oftentold/contracts';

export type FilingPerson = Pick<
  Person,
  'id' | 'displayName' | 'aliases' | 'birthYear' | 'deathYear' | 'gender'
>;

export interface YearRange {
  yearFrom: number | null;
  yearTo: number | null;
}

export interface KnownPlace extends Location {
  /** The ranges in which the teller is known to have lived there, from other stories or edits. */
  residences: YearRange[];
}

export interface FilingInput {
  sentences: Pick<Sentence, 'text' | 'isExcluded'>[];
  tellerPersonId: string;
  persons: FilingPerson[];
  relations: Omit<Relation, 'id'>[];
  knownPlaces: KnownPlace[];
  userTitle: string | null;
  /** The date and the main place as a user has corrected them. A generated title agrees with them. */
  userDate?: Omit<FiledDate, 'evidence'> | null;
  userPlace?: Location | null;
  promptText: string | null;
  recordedAt: Date;
}

export interface FiledDate {
  yearStart: number;
  yearEnd: number;
  isApproximate: boolean;
  /** The words that the date came from. */
  evidence: string;
}

export interface FiledPlace extends Location {
  /** Set when the teller says that they lived there. */
  residence: YearRange | null;
}

/** What the Extractor and the Geocoder conclude about one story. */
export interface Filing {
  /** Empty only when the story has no words. */
  title: string;
  date: FiledDate | null;
  /** Most important first. */
  places: FiledPlace[];
  persons: StoryPerson[];
  nameSpans: NameSpan[];
  personSuggestions: PersonSuggestion[];
  splitSentenceIndexes: number[];
}
