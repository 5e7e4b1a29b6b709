import type { FastifyInstance } from 'fastify';
import { revokePlan } from '../../apps/server/src/features/billing/subscription-service';
import { requireUser } from '../../apps/server/src/infrastructure/http/authorization';
import { END_PERIOD_PATH } from '../app/fake-purchase-token';

/** Lets the billing panel simulate a renewal or a lapse without waiting for the period to end. */
export function registerFakeBillingRoutes(app: FastifyInstance): void {
  const { database, clock } = app.dependencies;
  app.post(END_PERIOD_PATH, async (request) => {
    const { userId } = await requireUser(app.dependencies, request.headers.authorization);
    await revokePlan(database, userId, clock.getNow());
    return {};
  });
}
