import { SPEECH_SAMPLES_PER_MS } from '../src/infrastructure/media/speech-audio';
import type {
  TimedText,
  Transcriber,
  TranscriptionRequest,
} from '../src/pipeline/transcription/transcriber';

const SAMPLE_TRANSCRIPT =
  'This is a sample transcript, because no speech engine is installed. We moved to Lisbon in 1962.';

export interface FakeTranscriber extends Transcriber {
  /** The transcript of every later request. */
  text: string;
  /** While set, every request is rejected with it. */
  error: Error | null;
  /** Awaited during every request, so that a test can act while a story is processing. */
  onRequest: ((request: TranscriptionRequest) => Promise<unknown>) | null;
  requestCount: number;
}

export function createFakeTranscriber(text = SAMPLE_TRANSCRIPT): FakeTranscriber {
  const transcriber: FakeTranscriber = {
    engine: 'fake',
    isRoughDraft: false,
    text,
    error: null,
    onRequest: null,
    requestCount: 0,
    async transcribeAudio(request) {
      transcriber.requestCount += 1;
      await transcriber.onRequest?.(request);
      if (transcriber.error) throw transcriber.error;
      return distributeSentences(transcriber.text, request.samples.length / SPEECH_SAMPLES_PER_MS);
    },
  };
  return transcriber;
}

function distributeSentences(text: string, durationMs: number): TimedText[] {
  const sentences = text.split(/(?<=[.?!])\s+/).filter((sentence) => sentence !== '');
  const sentenceDurationMs = Math.floor(durationMs / sentences.length);
  return sentences.map((sentence, index) => ({
    text: sentence,
    startMs: index * sentenceDurationMs,
    endMs: (index + 1) * sentenceDurationMs,
  }));
}

export function createTranscriptionRequest(
  fields: Pick<TranscriptionRequest, 'samples'> & Partial<TranscriptionRequest>,
): TranscriptionRequest {
  const { signal } = new AbortController();
  return { vocabulary: [], language: null, signal, onProgress: () => undefined, ...fields };
}

export function createFailingTranscriber() {
  return Object.assign(createFakeTranscriber(), { error: new Error('Engine is unreachable') });
}
