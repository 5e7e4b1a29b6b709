import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import { getEntitlement } from './entitlement-service';
import { deleteSeat } from './seat-repository';
import { assignSeat, getSeats } from './seat-service';
import { type BillingDependencies, redeemPurchase } from './subscription-service';

export function registerBillingRoutes(
  app: FastifyInstance,
  dependencies: BillingDependencies,
): void {
  const { database, clock } = dependencies;

  registerRoute(app, routes.getEntitlement, ({ actor }) =>
    getEntitlement(database, actor.userId, clock.getNow()),
  );

  registerRoute(app, routes.redeemPurchase, ({ actor, body }) =>
    redeemPurchase(dependencies, actor.userId, body.purchaseToken),
  );

  registerRoute(app, routes.getSeats, ({ actor }) => getSeats(dependencies, actor.familyId));

  registerRoute(app, routes.assignSeat, async ({ actor, params }) => {
    await assignSeat(dependencies, actor, params.userId);
    return {};
  });

  registerRoute(app, routes.withdrawSeat, async ({ actor, params }) => {
    await deleteSeat(database, actor.userId, params.userId);
    return {};
  });
}
