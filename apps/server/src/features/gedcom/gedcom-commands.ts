import { readFile } from 'node:fs/promises';
import { ApiError } from '@oftentold/contracts';
import type { Command } from 'commander';
import { systemClock } from '../../infrastructure/clock';
import { checkGedcom } from './gedcom-service';

export function registerGedcomCommands(program: Command): void {
  program
    .command('check-gedcom')
    .description(
      'print the import preview of a GEDCOM file as one JSON line; needs no configuration',
    )
    .argument('<file>', 'path of the .ged file')
    .action(async (filePath: string) => {
      const content = await readFile(filePath).catch((error: NodeJS.ErrnoException) => {
        throw new ApiError('not_found', `Cannot read ${filePath} (${error.code})`);
      });
      console.log(JSON.stringify(checkGedcom(content, systemClock.getNow())));
    });
}
