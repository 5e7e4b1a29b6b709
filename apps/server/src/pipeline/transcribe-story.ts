import { MAX_SENTENCE_LENGTH, type Sentence } from '@oftentold/contracts';
import { saveEngineOutput } from '../features/transcripts/engine-output-service';
import type { Database } from '../infrastructure/database/database';
import { listKnownPlaces, loadFamilyTree } from './family-context';
import type { PipelineDependencies } from './pipeline-dependencies';
import type { SpeechAudio } from './prepare-recording';
import {
  findRun,
  findStory,
  increaseProgress,
  insertChunk,
  listChunks,
  lockStory,
  needsProcessing,
  type StoryRow,
  updateRun,
} from './processing-repository';
import { readAudioChunks } from './transcription/audio-chunks';
import type { TimedText, TranscriptionRequest } from './transcription/transcriber';
import { buildVocabulary } from './transcription/vocabulary';

const START_PROGRESS_PERCENT = 10;
const END_PROGRESS_PERCENT = 95;

/** Transcribes the chunks that are not stored yet. Returns false if the story is deleted first. */
export async function transcribeChunks(
  dependencies: PipelineDependencies,
  { story, speechAudio }: { story: StoryRow; speechAudio: SpeechAudio },
  signal: AbortSignal,
): Promise<boolean> {
  const { database, transcriber, logger } = dependencies;
  const { engine } = transcriber;
  const endMs = Math.min(story.endMs ?? Infinity, speechAudio.durationMs);

  function reportProgress(positionMs: number): void {
    const fraction = (positionMs - story.startMs) / (endMs - story.startMs);
    const percent =
      START_PROGRESS_PERCENT + fraction * (END_PROGRESS_PERCENT - START_PROGRESS_PERCENT);
    increaseProgress(database, story.id, Math.floor(percent)).catch((error: unknown) =>
      logger.warn({ err: error, storyId: story.id }, 'Cannot store progressPercent'),
    );
  }

  const storedChunks = await listChunks(database, story.id, engine);
  const startMs = storedChunks.at(-1)?.endMs ?? story.startMs;
  for await (const { samples, ...range } of readAudioChunks(speechAudio.path, { startMs, endMs })) {
    signal.throwIfAborted();
    const currentStory = await findStory(database, story.id);
    if (!needsProcessing(currentStory)) return false;

    reportProgress(range.startMs);
    const timedTexts = await transcriber.transcribeAudio({
      ...(await loadSpeakerContext(database, currentStory)),
      samples,
      signal,
      onProgress: (fraction) =>
        reportProgress(range.startMs + fraction * (range.endMs - range.startMs)),
    });
    const sentences = convertToSentences(timedTexts, range.startMs);
    await insertChunk(database, { storyId: story.id, engine, ...range, sentences });
    await updateRun(database, story.id, { attemptCount: 1 });
  }
  return true;
}

async function loadSpeakerContext(
  database: Database,
  story: StoryRow,
): Promise<Pick<TranscriptionRequest, 'vocabulary' | 'language'>> {
  const { tellerPersonId } = story;
  const tree = await loadFamilyTree(database, story.familyId);
  const placeNames = (await listKnownPlaces(database, story)).map((place) => place.name);
  return {
    vocabulary: buildVocabulary({ ...tree, tellerPersonId, placeNames }),
    language: tree.persons.find((person) => person.id === tellerPersonId)?.language ?? null,
  };
}

/** An engine can emit text that PostgreSQL or `sentenceSchema` would refuse. */
function convertToSentences(timedTexts: TimedText[], offsetMs: number): Sentence[] {
  return timedTexts
    .map(({ text, startMs, endMs }) => ({
      text: text
        .normalize('NFC')
        .slice(0, MAX_SENTENCE_LENGTH)
        .replace(/[\0\p{Cs}]/gu, '')
        .trim(),
      startMs: offsetMs + Math.round(startMs),
      endMs: offsetMs + Math.round(endMs),
      isExcluded: false,
    }))
    .filter((sentence) => sentence.text !== '');
}

/** Joins the stored chunks into a revision. Returns false if the story is deleted. */
export function saveTranscript(
  { database, transcriber }: PipelineDependencies,
  storyId: string,
): Promise<boolean> {
  const { engine, isRoughDraft } = transcriber;
  return database.transaction().execute(async (transaction) => {
    const story = await lockStory(transaction, storyId);
    if (!needsProcessing(story)) return false;
    // A concurrent job has already stored the revision.
    if ((await findRun(transaction, storyId))?.isTranscribed) return true;

    const chunks = await listChunks(transaction, storyId, engine);
    const sentences = chunks.flatMap((chunk) => chunk.sentences);
    await saveEngineOutput(transaction, story, { engine, isRoughDraft, sentences });
    await updateRun(transaction, storyId, { isTranscribed: true, attemptCount: 1 });
    await increaseProgress(transaction, storyId, END_PROGRESS_PERCENT);
    return true;
  });
}
