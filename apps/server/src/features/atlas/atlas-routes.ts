import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getAtlas, updatePlacePosition, updateResidence } from './atlas-service';

export function registerAtlasRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, routes.getAtlas, ({ params }) => getAtlas(database, params));

  registerRoute(app, routes.updateResidence, async ({ params, body }) => {
    await updateResidence(database, params, body);
    return {};
  });

  registerRoute(app, routes.updatePlacePosition, async ({ params, body }) => {
    await updatePlacePosition(database, params, body);
    return {};
  });
}
