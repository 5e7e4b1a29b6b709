import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { registerAssociationFiles } from './association-files';
import { deletePasskey } from './passkey-repository';
import {
  finishPasskeyRegistration,
  finishPasskeySignIn,
  listPasskeys,
  startPasskeyRegistration,
  startPasskeySignIn,
} from './passkey-service';

export function registerPasskeyRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  registerAssociationFiles(app, dependencies.settings);

  registerRoute(app, routes.startPasskeyRegistration, ({ actor, ipAddress }) =>
    startPasskeyRegistration(dependencies, { userId: actor.userId, ipAddress }),
  );

  registerRoute(app, routes.finishPasskeyRegistration, ({ actor, body }) =>
    finishPasskeyRegistration(dependencies, actor.userId, body),
  );

  registerRoute(app, routes.startPasskeySignIn, ({ ipAddress }) =>
    startPasskeySignIn(dependencies, ipAddress),
  );

  registerRoute(app, routes.finishPasskeySignIn, ({ body }) =>
    finishPasskeySignIn(dependencies, body),
  );

  registerRoute(app, routes.listPasskeys, async ({ actor }) => ({
    passkeys: await listPasskeys(dependencies.database, actor.userId),
  }));

  registerRoute(app, routes.deletePasskey, async ({ actor, params }) => {
    await deletePasskey(dependencies.database, actor.userId, params.passkeyId);
    return {};
  });
}
