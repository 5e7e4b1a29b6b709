import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { listPlaceStories, searchFamily } from './search-service';

export function registerSearchRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, routes.searchFamily, ({ params, query }) =>
    searchFamily(database, params.familyId, query.text),
  );
  registerRoute(app, routes.listPlaceStories, ({ params }) => listPlaceStories(database, params));
}
