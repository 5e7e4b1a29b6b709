import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { deleteSession } from './auth-repository';
import { requestSignInCode, verifySignInCode } from './auth-service';

export function registerAuthRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, routes.requestSignInCode, ({ body, ipAddress }) =>
    requestSignInCode(dependencies, { ...body, ipAddress }),
  );

  registerRoute(app, routes.verifySignInCode, ({ body, ipAddress }) =>
    verifySignInCode(dependencies, { ...body, ipAddress }),
  );

  registerRoute(app, routes.signOut, async ({ actor }) => {
    await deleteSession(dependencies.database, actor.sessionTokenHash);
    return {};
  });
}
