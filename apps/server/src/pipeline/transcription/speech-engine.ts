import type { TimeRange } from '../../infrastructure/media/speech-audio';
import { withTemporaryDirectory } from '../../infrastructure/temporary-directory';
import { createSpeechDetector } from './speech-detector';
import type { TimedText, Transcriber, TranscriptionRequest } from './transcriber';

export interface RecognitionRequest extends TranscriptionRequest {
  /** The parts of `samples` to recognize. Never empty. */
  speechRanges: TimeRange[];
  /** An empty directory, deleted after the request. */
  workingDirectory: string;
}

/** A speech recognition program. */
export interface SpeechEngine extends Pick<Transcriber, 'engine' | 'isRoughDraft'> {
  recognizeSpeech(request: RecognitionRequest): Promise<TimedText[]>;
}

/** Gives the engine only detected speech, because engines emit false words for silence and noise. */
export async function createEngineTranscriber(
  speechEngine: SpeechEngine,
  timeoutSec: number,
): Promise<Transcriber> {
  const speechDetector = await createSpeechDetector();
  return {
    engine: speechEngine.engine,
    isRoughDraft: speechEngine.isRoughDraft,
    async transcribeAudio(request) {
      const speechRanges = await speechDetector.detectSpeech(request.samples, request.signal);
      if (speechRanges.length === 0) return [];
      return runSpeechEngine(speechEngine, { ...request, speechRanges }, timeoutSec);
    },
  };
}

export async function runSpeechEngine(
  speechEngine: SpeechEngine,
  request: Omit<RecognitionRequest, 'workingDirectory'>,
  timeoutSec: number,
): Promise<TimedText[]> {
  const timeoutSignal = AbortSignal.timeout(timeoutSec * 1000);
  const signal = AbortSignal.any([request.signal, timeoutSignal]);
  try {
    return await withTemporaryDirectory((workingDirectory) =>
      speechEngine.recognizeSpeech({ ...request, signal, workingDirectory }),
    );
  } catch (error) {
    if (!timeoutSignal.aborted) throw error;
    throw new Error(`engine ${speechEngine.engine} exceeded timeoutSec ${timeoutSec}`, {
      cause: error,
    });
  }
}
