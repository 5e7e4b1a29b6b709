import { Command } from 'commander';
import { registerBillingCommands } from '../features/billing/billing-commands';
import { registerFamilyCommands } from '../features/families/family-commands';
import { registerGedcomCommands } from '../features/gedcom/gedcom-commands';
import { registerMediaCommands } from '../features/media/media-commands';
import type { WithDependencies } from '../infrastructure/server-dependencies';
import { registerPipelineCommands } from '../pipeline/pipeline-commands';

export function createCli(withDependencies: WithDependencies): Command {
  const program = new Command('oftentold').description(
    'Operator commands for the Oftentold server',
  );
  registerBillingCommands(program, withDependencies);
  registerFamilyCommands(program, withDependencies);
  registerGedcomCommands(program);
  registerMediaCommands(program, withDependencies);
  registerPipelineCommands(program, withDependencies);
  return program;
}
