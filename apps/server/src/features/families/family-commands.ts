import { ApiError, type Family } from '@oftentold/contracts';
import type { Command } from 'commander';
import type { Database } from '../../infrastructure/database/database';
import type { WithDependencies } from '../../infrastructure/server-dependencies';
import { requireUserByEmail } from '../auth/require-user-by-email';
import { listUserFamilies, lockFamily } from './family-repository';
import { replaceOwner } from './membership-service';

function selectFamily(families: Family[], familyId: string | undefined): Family {
  const [family, ...otherFamilies] = families.filter(({ id }) => !familyId || id === familyId);
  if (family && otherFamilies.length === 0) return family;
  const familyList = families.map(({ id, name }) => `${id} (${JSON.stringify(name)})`).join(', ');
  throw new ApiError(
    'invalid_request',
    `--family must name one of the user's families: ${familyList || 'none'}`,
  );
}

async function transferOwnershipByEmail(
  database: Database,
  email: string,
  familyId: string | undefined,
): Promise<Family> {
  const user = await requireUserByEmail(database, email);
  const family = selectFamily(await listUserFamilies(database, user.id), familyId);
  await database.transaction().execute(async (transaction) => {
    await lockFamily(transaction, family.id);
    await replaceOwner(transaction, { familyId: family.id, userId: user.id });
  });
  return family;
}

export function registerFamilyCommands(program: Command, withDependencies: WithDependencies): void {
  program
    .command('transfer-ownership')
    .description('make a member the owner of their family')
    .argument('<email>', 'e-mail address of the new owner')
    .option('--family <familyId>', 'required when the user belongs to several families')
    .action((email: string, options: { family?: string }) =>
      withDependencies(async ({ database }) => {
        const family = await transferOwnershipByEmail(database, email, options.family);
        console.log(`${email} now owns ${JSON.stringify(family.name)} (${family.id})`);
      }),
    );
}
