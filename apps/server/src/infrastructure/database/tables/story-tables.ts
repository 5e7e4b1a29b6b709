import type {
  Location,
  MediaType,
  NameSpan,
  PersonSuggestion,
  Sentence,
  StoryFailureCode,
  StoryLinkReason,
  StoryPersonRole,
  StoryStatus,
  ValueSource,
} from '@oftentold/contracts';
import type { ColumnType, Generated, GeneratedAlways } from 'kysely';

/** Written as JSON text, because node-postgres would send an array as a PostgreSQL array. */
type JsonArray<Item> = ColumnType<Item[], string | undefined, string>;

export interface StoryTables {
  recordings: {
    id: string;
    familyId: string;
    chargedUserId: string | null;
    mediaType: MediaType;
    declaredDurationSec: number;
    measuredDurationMs: number | null;
    waveform: Buffer | null;
    isAwaitingQuota: Generated<boolean>;
    isPartial: Generated<boolean>;
    partialRecordingId: string | null;
    createdAt: Generated<Date>;
  };
  stories: {
    id: Generated<string>;
    familyId: string;
    recordingId: string;
    startMs: Generated<number>;
    endMs: number | null;
    durationSec: number;
    tellerPersonId: string;
    recordedByUserId: string;
    promptId: string | null;
    promptText: string | null;
    quotedStoryId: string | null;
    status: StoryStatus;
    progressPercent: Generated<number>;
    failureCode: StoryFailureCode | null;
    isRefiling: Generated<boolean>;
    title: Generated<string>;
    titleSource: Generated<ValueSource>;
    revisionId: string | null;
    transcript: Generated<string>;
    yearStart: number | null;
    yearEnd: number | null;
    isDateApproximate: Generated<boolean>;
    dateEvidence: string | null;
    dateSource: Generated<ValueSource>;
    chapterDecade: GeneratedAlways<number | null>;
    /** Maintained by a trigger on `story_places` and `story_persons`. */
    placeIds: GeneratedAlways<string[]>;
    personIds: GeneratedAlways<string[]>;
    nameSpans: JsonArray<NameSpan>;
    personSuggestions: JsonArray<PersonSuggestion>;
    dismissedSuggestionNames: Generated<string[]>;
    splitSentenceIndexes: Generated<number[]>;
    version: Generated<number>;
    createdAt: Generated<Date>;
    deletedAt: Date | null;
  };
  transcriptRevisions: {
    id: Generated<string>;
    storyId: string;
    source: ValueSource;
    engine: string | null;
    isRoughDraft: Generated<boolean>;
    sentences: JsonArray<Sentence>;
    createdBy: string | null;
    createdAt: Generated<Date>;
  };
  places: Location & { id: Generated<string>; familyId: string };
  personPlaces: {
    id: Generated<string>;
    personId: string;
    placeId: string;
    yearFrom: number | null;
    yearTo: number | null;
    sourceStoryId: string | null;
  };
  storyPlaces: {
    id: Generated<string>;
    storyId: string;
    placeId: string;
    sortIndex: Generated<number>;
    source: ValueSource;
    isRemoved: Generated<boolean>;
  };
  storyPersons: {
    id: Generated<string>;
    storyId: string;
    personId: string;
    role: StoryPersonRole;
    source: ValueSource;
    isRemoved: Generated<boolean>;
  };
  /** A view. */
  storyLinks: {
    id: string;
    familyId: string;
    storyAId: string;
    storyBId: string;
    tellerBId: string;
    reason: StoryLinkReason;
    score: number;
    isSameMoment: boolean;
    sharedPlaceId: string | null;
    sharedPersonId: string | null;
  };
}
