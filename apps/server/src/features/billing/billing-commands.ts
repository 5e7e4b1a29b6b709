import { ApiError, type PlanId, planIdSchema } from '@oftentold/contracts';
import { Argument, type Command, InvalidArgumentError } from 'commander';
import type { WithDependencies } from '../../infrastructure/server-dependencies';
import { requireUserByEmail } from '../auth/require-user-by-email';
import { addMonths } from './billing-periods';
import { grantPlan, revokePlan } from './subscription-service';

function parseMonthCount(text: string): number {
  if (!/^[1-9]\d{0,2}$/.test(text))
    throw new InvalidArgumentError('It must be an integer from 1 to 999.');
  return Number(text);
}

export function registerBillingCommands(
  program: Command,
  withDependencies: WithDependencies,
): void {
  program
    .command('grant-plan')
    .description("replace a user's plan at once")
    .argument('<email>', 'e-mail address of a user who has signed in before')
    .addArgument(new Argument('<plan>', 'plan id').choices(planIdSchema.options))
    .option(
      '--months <monthCount>',
      'end the plan after this many months (default: never)',
      parseMonthCount,
    )
    .action((email: string, planId: PlanId, options: { months?: number }) =>
      withDependencies(async ({ database, clock }) => {
        const user = await requireUserByEmail(database, email);
        const now = clock.getNow();
        const expiresAt = options.months ? addMonths(now, options.months) : null;
        await grantPlan(database, { userId: user.id, planId, now, expiresAt });
        console.log(
          `${user.email} has plan ${planId} until ${expiresAt?.toISOString() ?? 'it is revoked'}`,
        );
      }),
    );

  program
    .command('revoke-plan')
    .description("end a user's plan at once; their stories stay readable")
    .argument('<email>', 'e-mail address of the user')
    .action((email: string) =>
      withDependencies(async ({ database, clock }) => {
        const user = await requireUserByEmail(database, email);
        if (!(await revokePlan(database, user.id, clock.getNow()))) {
          throw new ApiError('not_found', `${user.email} has no active plan`);
        }
        console.log(`${user.email} no longer has a plan`);
      }),
    );
}
