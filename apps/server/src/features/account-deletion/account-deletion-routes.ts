import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { deleteAccount, previewAccountDeletion } from './account-deletion-service';

export function registerAccountDeletionRoutes(
  app: FastifyInstance,
  { database }: ServerDependencies,
): void {
  registerRoute(app, routes.previewAccountDeletion, async ({ actor }) => ({
    families: await previewAccountDeletion(database, actor.userId),
  }));

  registerRoute(app, routes.deleteAccount, async ({ actor, body }) => {
    await deleteAccount(database, actor.userId, body);
    return {};
  });
}
