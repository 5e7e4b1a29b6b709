import { idSchema } from '@oftentold/contracts';
import { type Command, InvalidArgumentError } from 'commander';
import type { WithDependencies } from '../infrastructure/server-dependencies';
import { type ReprocessFilter, reprocessStories } from './reprocess-stories';

function parseFamilyId(value: string): string {
  if (!idSchema.safeParse(value).success) throw new InvalidArgumentError('Expected a UUID.');
  return value;
}

export function registerPipelineCommands(
  program: Command,
  withDependencies: WithDependencies,
): void {
  program
    .command('reprocess-stories')
    .description("Transcribe rough drafts again with the worker's engine, keeping user edits")
    .option('--family-id <id>', 'only the stories of this family', parseFamilyId)
    .option('--include-failed', 'also retry stories whose transcription or filing failed')
    .action((filter: ReprocessFilter) =>
      withDependencies(async ({ database }) => {
        const storyCount = await reprocessStories(database, filter);
        console.log(`Stories queued for the worker: ${storyCount}`);
      }),
    );
}
