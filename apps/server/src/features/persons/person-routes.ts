import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { resolvePersonClaim, unlinkPerson } from './person-link-service';
import { mergePersons } from './person-merge-service';
import { createPerson, deletePerson, updatePerson } from './person-service';
import { getTree } from './tree-service';

export function registerPersonRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, routes.getTree, ({ actor }) => getTree(dependencies, actor));

  registerRoute(app, routes.createPerson, ({ actor, body }) =>
    createPerson(dependencies, actor, body),
  );

  registerRoute(app, routes.updatePerson, ({ actor, params, body }) =>
    updatePerson(dependencies, actor, params.personId, body),
  );

  registerRoute(app, routes.deletePerson, async ({ actor, params }) => {
    await deletePerson(dependencies, actor, params.personId);
    return {};
  });

  registerRoute(app, routes.mergePersons, ({ actor, params, body }) =>
    mergePersons(dependencies, actor, { ...body, personId: params.personId }),
  );

  registerRoute(app, routes.resolvePersonClaim, async ({ params, body }) => {
    await resolvePersonClaim(dependencies, params, body.isApproved);
    return {};
  });

  registerRoute(app, routes.unlinkPerson, async ({ params }) => {
    await unlinkPerson(dependencies, params);
    return {};
  });
}
