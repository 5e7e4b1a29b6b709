import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { searchPlaces } from './place-service';

export function registerPlaceRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, routes.searchPlaces, ({ params, query }) =>
    searchPlaces(database, params.familyId, query.text),
  );
}
