import type { Command } from 'commander';
import type { WithDependencies } from '../../infrastructure/server-dependencies';
import { hasProblems, verifyMedia } from './media-verification';

export function registerMediaCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('verify-media')
    .description(
      'hash every media file and report missing, corrupt and orphaned ones as one JSON line',
    )
    .action(() =>
      withDependencies(async (dependencies) => {
        const report = await verifyMedia(dependencies);
        console.log(JSON.stringify(report));
        if (hasProblems(report)) process.exitCode = 1;
      }),
    );
}
