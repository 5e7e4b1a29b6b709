import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { sliceSpeechSamples } from '../../infrastructure/media/speech-audio';
import { parsePocketSphinxOutput } from './pocketsphinx-output';
import { listNameVariants } from './pocketsphinx-vocabulary';
import { runCommand } from './run-command';
import type { RecognitionRequest, SpeechEngine } from './speech-engine';
import type { TimedText } from './transcriber';

export const POCKETSPHINX_COMMAND = 'pocketsphinx_batch';

const UTTERANCE_START_PATTERN = /Decoding '(\d+)'/;
const ENGLISH_TAG_PATTERN = /^en(?:-|$)/i;

export function createPocketSphinxEngine(modelDirectory: string): SpeechEngine {
  return {
    engine: 'pocketsphinx',
    isRoughDraft: true,
    async recognizeSpeech(request) {
      // The model is English. For another language its output would be false words and names.
      if (request.language && !ENGLISH_TAG_PATTERN.test(request.language)) return [];
      return recognizeWithPocketSphinx(modelDirectory, request);
    },
  };
}

async function recognizeWithPocketSphinx(
  modelDirectory: string,
  { samples, speechRanges, vocabulary, workingDirectory, signal, onProgress }: RecognitionRequest,
): Promise<TimedText[]> {
  const dictionary = await readFile(join(modelDirectory, 'cmudict-en-us.dict'), 'utf8');
  const variants = await listNameVariants(vocabulary, dictionary, signal);
  const variantLines = variants.map(({ headword, phones }) => `${headword} ${phones.join(' ')}\n`);
  const dictionaryPath = join(workingDirectory, 'dictionary.dict');
  await writeFile(dictionaryPath, dictionary + variantLines.join(''));

  const controlPath = join(workingDirectory, 'utterances.ctl');
  await writeFile(controlPath, speechRanges.map((_, index) => `${index}\n`).join(''));
  for (const [index, range] of speechRanges.entries()) {
    await writeFile(join(workingDirectory, `${index}.raw`), sliceSpeechSamples(samples, range));
  }

  const outputPath = join(workingDirectory, 'words.seg');
  const commandOptions = {
    '-hmm': join(modelDirectory, 'en-us'),
    '-lm': join(modelDirectory, 'en-us.lm.bin'),
    '-dict': dictionaryPath,
    '-ctl': controlPath,
    '-adcin': 'yes',
    '-cepdir': workingDirectory,
    '-cepext': '.raw',
    // Removing silent frames would shift the word times.
    '-remove_silence': 'no',
    '-hypseg': outputPath,
  };
  await runCommand(POCKETSPHINX_COMMAND, Object.entries(commandOptions).flat(), {
    signal,
    onStderr(text) {
      const utteranceIndex = UTTERANCE_START_PATTERN.exec(text)?.[1];
      if (utteranceIndex) onProgress(Number(utteranceIndex) / speechRanges.length);
    },
  });
  return parsePocketSphinxOutput(await readFile(outputPath, 'utf8'), { speechRanges, variants });
}
