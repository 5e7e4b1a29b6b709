import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { updateUserName } from '../auth/user-repository';
import { listMembers, updateFamilyName } from './family-repository';
import { createFamily, getAccount } from './family-service';
import { leaveFamily, removeMember, transferOwnership } from './membership-service';

export function registerFamilyRoutes(app: FastifyInstance, { database }: ServerDependencies): void {
  registerRoute(app, routes.getAccount, ({ actor }) => getAccount(database, actor.userId));

  registerRoute(app, routes.renameUser, async ({ actor, body }) => {
    await updateUserName(database, actor.userId, body.displayName);
    return {};
  });

  registerRoute(app, routes.createFamily, ({ actor, body }) =>
    createFamily(database, actor.userId, body.name),
  );

  registerRoute(app, routes.renameFamily, async ({ actor, body }) => {
    await updateFamilyName(database, actor.familyId, body.name);
    return {};
  });

  registerRoute(app, routes.listMembers, async ({ actor }) => ({
    members: await listMembers(database, actor.familyId),
  }));

  registerRoute(app, routes.removeMember, async ({ actor, params }) => {
    await removeMember(database, actor, params.userId);
    return {};
  });

  registerRoute(app, routes.leaveFamily, async ({ actor }) => {
    await leaveFamily(database, actor);
    return {};
  });

  registerRoute(app, routes.transferOwnership, async ({ actor, body }) => {
    await transferOwnership(database, actor, body.userId);
    return {};
  });
}
