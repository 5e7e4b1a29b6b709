import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { z } from 'zod';
import { SPEECH_SAMPLE_RATE } from '../../infrastructure/media/speech-audio';
import { StartupError } from '../../infrastructure/startup-error';
import { createPocketSphinxEngine, POCKETSPHINX_COMMAND } from './pocketsphinx-engine';
import { LETTER_TO_SOUND_COMMAND } from './pronunciations';
import { createEngineTranscriber, runSpeechEngine, type SpeechEngine } from './speech-engine';
import type { Transcriber } from './transcriber';
import { createWhisperEngine } from './whisper-engine';

type Environment = Record<string, string | undefined>;

export const transcriberSettingsSchema = z.object({
  TRANSCRIBER: z.enum(['whisper', 'pocketsphinx']).default('whisper'),
  /** For one run of the engine, which covers at most five minutes of audio. */
  TRANSCRIBER_TIMEOUT_SEC: z.coerce.number().int().min(1).max(86_400).default(3600),
  WHISPER_COMMAND: z.string().min(1).default('whisper'),
  WHISPER_MODEL: z.string().min(1).default('turbo'),
  WHISPER_MODEL_DIRECTORY: z.string().min(1).optional(),
  WHISPER_DEVICE: z.string().min(1).default('cpu'),
  WHISPER_THREAD_COUNT: z.coerce.number().int().min(1).default(2),
  POCKETSPHINX_MODEL_DIRECTORY: z.string().min(1).default('/usr/share/pocketsphinx/model/en-us'),
});
type TranscriberSettings = z.infer<typeof transcriberSettingsSchema>;

/** Rejects unless the configured engine completes a trial run, which also loads its model. */
export async function createConfiguredTranscriber(environment: Environment): Promise<Transcriber> {
  const settings = transcriberSettingsSchema.parse(environment);
  const speechEngine = createSpeechEngine(settings);
  await verifySpeechEngine(speechEngine, settings);
  return createEngineTranscriber(speechEngine, settings.TRANSCRIBER_TIMEOUT_SEC);
}

/** Returns the engine that `TRANSCRIBER` names, else the best one on `PATH`, else null. */
export async function findInstalledTranscriber(
  environment: Environment = process.env,
): Promise<Transcriber | null> {
  const engineName = environment.TRANSCRIBER ?? findInstalledEngineName(environment);
  if (!engineName) return null;
  const settings = transcriberSettingsSchema.parse({ ...environment, TRANSCRIBER: engineName });
  return createEngineTranscriber(createSpeechEngine(settings), settings.TRANSCRIBER_TIMEOUT_SEC);
}

function findInstalledEngineName(
  environment: Environment,
): TranscriberSettings['TRANSCRIBER'] | null {
  const settings = transcriberSettingsSchema.parse(environment);
  const searchDirectories = environment.PATH?.split(delimiter) ?? [];
  const isOnPath = (command: string): boolean =>
    searchDirectories.some((directory) => existsSync(join(directory, command)));

  if (isOnPath(settings.WHISPER_COMMAND)) return 'whisper';
  const hasPocketSphinx =
    [POCKETSPHINX_COMMAND, LETTER_TO_SOUND_COMMAND].every(isOnPath) &&
    existsSync(settings.POCKETSPHINX_MODEL_DIRECTORY);
  return hasPocketSphinx ? 'pocketsphinx' : null;
}

function createSpeechEngine(settings: TranscriberSettings): SpeechEngine {
  if (settings.TRANSCRIBER === 'pocketsphinx') {
    return createPocketSphinxEngine(settings.POCKETSPHINX_MODEL_DIRECTORY);
  }
  return createWhisperEngine({
    command: settings.WHISPER_COMMAND,
    model: settings.WHISPER_MODEL,
    modelDirectory: settings.WHISPER_MODEL_DIRECTORY,
    device: settings.WHISPER_DEVICE,
    threadCount: settings.WHISPER_THREAD_COUNT,
  });
}

async function verifySpeechEngine(
  speechEngine: SpeechEngine,
  settings: TranscriberSettings,
): Promise<void> {
  try {
    await runSpeechEngine(
      speechEngine,
      {
        samples: new Int16Array(SPEECH_SAMPLE_RATE),
        speechRanges: [{ startMs: 0, endMs: 1000 }],
        // A name that is in no dictionary also exercises the letter-to-sound command.
        vocabulary: [{ kind: 'person', spelling: 'Oftentold', soundsLike: null }],
        language: 'en',
        signal: new AbortController().signal,
        onProgress: () => undefined,
      },
      settings.TRANSCRIBER_TIMEOUT_SEC,
    );
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new StartupError(
      `TRANSCRIBER ${settings.TRANSCRIBER} cannot run (see docs/speech.md): ${reason}`,
      {
        cause: error,
      },
    );
  }
}
