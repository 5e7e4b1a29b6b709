#!/usr/bin/env node
// Stands in for the `whisper` command. --model selects a behavior, and the arguments are saved in
// --model_dir. The replayed file is real output of whisper 20250625 with random weights.
import { copyFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

const { values, positionals } = parseArgs({ strict: false });
writeFileSync(join(values.model_dir, 'arguments.json'), JSON.stringify(values));

if (values.model === 'hang') {
  setInterval(() => undefined, 1000);
} else if (values.model === 'crash') {
  console.error('RuntimeError: out of memory');
  process.exitCode = 1;
} else if (values.model === 'skip') {
  console.log(`Skipping ${positionals[0]} due to RuntimeError: Failed to load audio`);
} else {
  process.stderr.write('\r 40%|████      | 293/734 [00:03<00:04, 97.60frames/s]');
  const outputUrl = new URL('fixtures/whisper/random-weights-output.json', import.meta.url);
  copyFileSync(outputUrl, join(values.output_dir, 'speech.json'));
}
