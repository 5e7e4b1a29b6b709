import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { registerInvitePage } from './invite-page';
import {
  createInvite,
  listInvites,
  previewInvite,
  redeemInvite,
  revokeInvite,
} from './invite-service';

export function registerInviteRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerInvitePage(app);

  registerRoute(app, routes.listInvites, async ({ actor }) => ({
    invites: await listInvites(dependencies, actor.familyId),
  }));

  registerRoute(app, routes.createInvite, ({ actor, body }) =>
    createInvite(dependencies, actor, body.personId),
  );

  registerRoute(app, routes.revokeInvite, async ({ actor, params }) => {
    await revokeInvite(dependencies.database, actor, params.inviteId);
    return {};
  });

  registerRoute(app, routes.previewInvite, ({ actor, body, ipAddress }) =>
    previewInvite(dependencies, { code: body.code, userId: actor.userId, ipAddress }),
  );

  registerRoute(app, routes.redeemInvite, ({ actor, body, ipAddress }) =>
    redeemInvite(dependencies, { code: body.code, userId: actor.userId, ipAddress }),
  );
}
