import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { encodeSpeechWav, sliceSpeechSamples } from '../../infrastructure/media/speech-audio';
import { runCommand } from './run-command';
import type { RecognitionRequest, SpeechEngine } from './speech-engine';
import type { TimedText } from './transcriber';
import { findWhisperLanguage } from './whisper-languages';
import { parseWhisperOutput } from './whisper-output';
import { buildWhisperPrompt } from './whisper-prompt';

// A line of the progress bar, such as " 40%|████   | 3000/7500 [00:31<00:46, 96.1frames/s]".
const PROGRESS_PATTERN = /(\d+)%\|.*frames\/s/;

interface WhisperOptions {
  command: string;
  model: string;
  /** Defaults to Whisper's own cache directory. */
  modelDirectory?: string;
  device: string;
  threadCount: number;
}

export function createWhisperEngine(options: WhisperOptions): SpeechEngine {
  return {
    engine: `whisper:${options.model}`,
    isRoughDraft: false,
    recognizeSpeech: (request) => recognizeWithWhisper(options, request),
  };
}

async function recognizeWithWhisper(
  options: WhisperOptions,
  request: RecognitionRequest,
): Promise<TimedText[]> {
  const { samples, speechRanges, workingDirectory, signal } = request;
  const audioPath = join(workingDirectory, 'speech.wav');
  const outputPath = join(workingDirectory, 'speech.json');
  const speechParts = speechRanges.map((range) => sliceSpeechSamples(samples, range));
  await writeFile(audioPath, encodeSpeechWav(speechParts));

  const prompt = buildWhisperPrompt(request.vocabulary);
  const language = findWhisperLanguage(request.language);
  // The --name=value form keeps a value that starts with a dash from being read as an option.
  const commandArguments = [
    audioPath,
    ...listModelArguments(options),
    '--task=transcribe',
    '--word_timestamps=True',
    '--condition_on_previous_text=False',
    '--output_format=json',
    `--output_dir=${workingDirectory}`,
    '--verbose=False',
    ...(prompt ? [`--initial_prompt=${prompt}`, '--carry_initial_prompt=True'] : []),
    ...(language ? [`--language=${language}`] : []),
  ];
  const { stdout } = await runCommand(options.command, commandArguments, {
    signal,
    onStderr(text) {
      const percent = PROGRESS_PATTERN.exec(text)?.[1];
      if (percent) request.onProgress(Number(percent) / 100);
    },
  });

  // When transcription fails, Whisper prints the reason and still exits with code 0.
  if (!existsSync(outputPath)) {
    throw new Error(`command ${options.command} wrote no transcript: ${stdout}`);
  }
  return parseWhisperOutput(await readFile(outputPath, 'utf8'), { speechRanges, prompt });
}

function listModelArguments(options: WhisperOptions): string[] {
  return [
    `--model=${options.model}`,
    ...(options.modelDirectory ? [`--model_dir=${options.modelDirectory}`] : []),
    `--device=${options.device}`,
    `--fp16=${options.device === 'cpu' ? 'False' : 'True'}`,
    `--threads=${options.threadCount}`,
  ];
}
