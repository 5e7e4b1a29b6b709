import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTranscriptionRequest } from '../../../test/fake-transcriber';
import { createWhiteNoise, createSilence, readFixtureSamples } from '../../../test/media-fixtures';
import { StartupError } from '../../infrastructure/startup-error';
import { createConfiguredTranscriber, findInstalledTranscriber } from './configured-transcriber';
import type { TranscriptionRequest } from './transcriber';

const FAKE_COMMAND = fileURLToPath(
  new URL('../../../test/fake-whisper-command.mjs', import.meta.url),
);
const speech = await readFixtureSamples('audio/lisbon-1962.wav');
const ada = { kind: 'person', spelling: 'Ada', soundsLike: null } as const;

let directory: string;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'oftentold-test-'));
});
afterEach(() => rmSync(directory, { recursive: true }));

function createEnvironment(overrides = {}) {
  return {
    TRANSCRIBER: 'whisper',
    WHISPER_COMMAND: FAKE_COMMAND,
    WHISPER_MODEL_DIRECTORY: directory,
    ...overrides,
  };
}

async function transcribeSamples(request: Partial<TranscriptionRequest>, environment = {}) {
  const transcriber = await findInstalledTranscriber(createEnvironment(environment));
  return transcriber.transcribeAudio(createTranscriptionRequest({ samples: speech, ...request }));
}

const hasCommandRun = () => existsSync(join(directory, 'arguments.json'));
const readArguments = () => JSON.parse(readFileSync(join(directory, 'arguments.json'), 'utf8'));

describe('the Whisper adapter', () => {
  it("times the command's words relative to the audio, including the skipped silence", async () => {
    const samples = Int16Array.from([...createSilence(3), ...speech, ...createSilence(2)]);

    const sentences = await transcribeSamples({ samples });

    expect(sentences).toEqual([
      { text: expect.stringMatching(/^ubb/), startMs: 8888, endMs: 10_288 },
    ]);
  });

  it('passes the language, and names as plain text', async () => {
    await transcribeSamples({
      language: 'pt-BR',
      vocabulary: [ada, { ...ada, spelling: '--João $(id)' }],
    });

    expect(readArguments()).toMatchObject({ language: 'pt', initial_prompt: '--João $(id), Ada.' });
  });

  it('omits a language that Whisper does not have', async () => {
    await transcribeSamples({ language: 'ga' });

    expect(readArguments()).not.toHaveProperty('language');
  });

  it("reports the command's progress", async () => {
    const onProgress = vi.fn();

    await transcribeSamples({ onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  it.each([
    ['silence', createSilence(5)],
    ['hiss', createWhiteNoise(5)],
  ])(
    "returns no words for %s and does not run the command with the family's names",
    async (_, samples) => {
      expect(await transcribeSamples({ samples, vocabulary: [ada] })).toEqual([]);
      expect(hasCommandRun()).toBe(false);
    },
  );

  it('rejects when the command exits with 0 and writes no transcript', async () => {
    await expect(transcribeSamples({}, { WHISPER_MODEL: 'skip' })).rejects.toThrow(
      'Failed to load audio',
    );
  });

  it('rejects with the error output of a failed command', async () => {
    await expect(transcribeSamples({}, { WHISPER_MODEL: 'crash' })).rejects.toThrow(
      'out of memory',
    );
  });

  it('rejects when the command exceeds the timeout', async () => {
    const environment = { WHISPER_MODEL: 'hang', TRANSCRIBER_TIMEOUT_SEC: '1' };

    await expect(transcribeSamples({}, environment)).rejects.toThrow('exceeded timeoutSec 1');
  });

  it('stops a running command when the signal aborts', async () => {
    const shutdown = new AbortController();
    const result = transcribeSamples({ signal: shutdown.signal }, { WHISPER_MODEL: 'hang' });
    await vi.waitUntil(hasCommandRun, 30_000);

    shutdown.abort();

    await expect(result).rejects.toThrow('aborted');
  });
});

describe('createConfiguredTranscriber', () => {
  it('names the engine and its model', async () => {
    const transcriber = await createConfiguredTranscriber(createEnvironment());

    expect(transcriber).toMatchObject({ engine: 'whisper:turbo', isRoughDraft: false });
  });

  it.each([
    ['the command is missing', { WHISPER_COMMAND: 'oftentold-missing-command' }],
    ['the trial run fails', { WHISPER_MODEL: 'skip' }],
    [
      'the model is missing',
      { TRANSCRIBER: 'pocketsphinx', POCKETSPHINX_MODEL_DIRECTORY: 'missing' },
    ],
  ])('refuses to start when %s', async (_, overrides) => {
    await expect(createConfiguredTranscriber(createEnvironment(overrides))).rejects.toThrow(
      StartupError,
    );
  });
});

describe('findInstalledTranscriber', () => {
  it('returns null when PATH holds no engine', async () => {
    expect(await findInstalledTranscriber({ PATH: directory })).toBeNull();
  });
});
