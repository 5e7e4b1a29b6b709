import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import {
  createAttachment,
  deleteAttachment,
  listAttachments,
  updateAttachment,
} from './attachment-service';

export function registerAttachmentRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  const { database } = dependencies;

  registerRoute(app, routes.createAttachment, ({ actor, params, body }) =>
    createAttachment(database, actor, { ...body, storyId: params.storyId }),
  );
  registerRoute(app, routes.listAttachments, async ({ actor, params }) => ({
    attachments: await listAttachments(dependencies, actor, params.storyId),
  }));
  registerRoute(app, routes.updateAttachment, async ({ params, body }) => {
    await updateAttachment(database, params, body);
    return {};
  });
  registerRoute(app, routes.deleteAttachment, async ({ actor, params }) => {
    await deleteAttachment(database, actor, params.attachmentId);
    return {};
  });
}
