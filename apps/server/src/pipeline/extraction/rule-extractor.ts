import type { FiledDate, FilingInput } from '../filing';
import type { PlaceMention } from '../geocoding/geocoder';
import type { DateCandidate, DateContext } from './dates/date-candidate';
import { listDateCandidates } from './dates/date-candidates';
import { findDecades } from './dates/decade-rule';
import { chooseMainEpisode, listEpisodes } from './dates/episodes';
import { removeFramingDates } from './dates/framing-dates';
import { chooseStoryDate } from './dates/story-date';
import type { Extraction, Extractor } from './extractor';
import { createFamilyGraph, type FamilyGraph } from './people/family-graph';
import { createNameIndex, type NameIndex } from './people/name-rule';
import type { PersonMention } from './people/person-mention';
import { findPersonMentions } from './people/person-mentions';
import { summarizePersons } from './people/story-persons';
import { listCountryHints } from './places/country-hints';
import { findPlaceMentions } from './places/place-mentions';
import { createTranscript, type Transcript } from './text/transcript';
import { createTitle } from './titles/story-title';

interface FamilyContext {
  graph: FamilyGraph;
  nameIndex: NameIndex;
  dateContext: DateContext;
}

interface Evidence {
  transcript: Transcript;
  personMentions: PersonMention[];
  dates: DateCandidate[];
  placeMentions: PlaceMention[];
}

/** A place in the title or prompt is used only when the transcript has no clear setting. */
const MAX_CAPTION_SETTING_SCORE = 1.25;

/** Extracts by rules for English, in written case or in lower case without punctuation. */
export function createRuleExtractor(): Extractor {
  return { extractStory: async (input) => extractStory(input) };
}

export function extractStory(input: FilingInput): Extraction {
  const family = createFamilyContext(input);
  const story = collectEvidence(createTranscript(input.sentences), family);
  const { transcript } = story;
  const captions = transcript.tokens.length > 0 ? collectCaptions(input, family) : [];
  const storyDates = removeFramingDates(transcript, story.dates, family.dateContext);
  const episodes = listEpisodes(transcript, storyDates);
  const dates = [
    chooseStoryDate(transcript, chooseMainEpisode(episodes)?.candidates ?? []),
    ...captions.map(chooseCaptionDate),
  ];
  return {
    ...createTitle(transcript, story.placeMentions),
    date: dates.find((date) => date !== null) ?? null,
    placeMentions: joinPlaceMentions(story, captions),
    countryHints: listCountryHints(transcript),
    ...summarizePersons(transcript, story.personMentions, input.tellerPersonId),
    splitSentenceIndexes: episodes.slice(1).map((episode) => episode.sentenceIndex),
  };
}

function createFamilyContext(input: FilingInput): FamilyContext {
  const graph = createFamilyGraph(input);
  const teller = graph.personById.get(input.tellerPersonId);
  const { recordedAt } = input;
  const latestYear = Math.min(recordedAt.getUTCFullYear(), teller?.deathYear ?? Infinity);
  return {
    graph,
    nameIndex: createNameIndex(input.persons),
    dateContext: { birthYear: teller?.birthYear ?? null, recordedAt, latestYear },
  };
}

function collectEvidence(
  transcript: Transcript,
  { graph, nameIndex, dateContext }: FamilyContext,
): Evidence {
  const personMentions = findPersonMentions(transcript, graph, nameIndex);
  const dates = listDateCandidates(transcript, personMentions, dateContext);
  const identifiedRanges = [
    ...personMentions.filter(({ candidates }) => candidates.length > 0),
    ...dates,
  ];
  const placeMentions = findPlaceMentions(transcript, identifiedRanges, dates);
  return { transcript, personMentions, dates, placeMentions };
}

/** The user's title and the answered prompt, in order of precedence. */
function collectCaptions(
  { userTitle, promptText }: FilingInput,
  family: FamilyContext,
): Evidence[] {
  const titles =
    userTitle === null ? [] : [collectEvidence(createCaptionTranscript(userTitle), family)];
  if (promptText === null) return titles;
  const prompt = collectEvidence(createCaptionTranscript(promptText), family);
  // A prompt that asks about a decade names years and places outside it, as reminders.
  const decades = findDecades(prompt.transcript, family.dateContext);
  return [
    ...titles,
    decades.length > 0 ? { ...prompt, dates: decades, placeMentions: [] } : prompt,
  ];
}

/** A prompt is phrased as a question, but it states the story's subject. */
function createCaptionTranscript(text: string): Transcript {
  const transcript = createTranscript([{ text, isExcluded: false }]);
  return {
    ...transcript,
    tokens: transcript.tokens.map((token) => ({ ...token, sentenceKind: 'statement' })),
  };
}

function chooseCaptionDate({ transcript, dates }: Evidence): FiledDate | null {
  const date = chooseStoryDate(transcript, dates);
  return date && { ...date, isApproximate: true };
}

/** Numbers the captions' tokens after the transcript's, so that their ranges do not collide. */
function joinPlaceMentions(story: Evidence, captions: Evidence[]): PlaceMention[] {
  let offset = story.transcript.tokens.length;
  const captionMentions = captions.flatMap(({ transcript, placeMentions }) => {
    const captionOffset = offset;
    offset += transcript.tokens.length;
    return placeMentions.map((mention) => ({
      ...mention,
      startIndex: mention.startIndex + captionOffset,
      endIndex: mention.endIndex + captionOffset,
      settingScore: Math.min(mention.settingScore, MAX_CAPTION_SETTING_SCORE),
      residence: null,
    }));
  });
  return [...story.placeMentions, ...captionMentions];
}
