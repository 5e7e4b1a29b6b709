import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { importGedcom, previewGedcomImport } from './gedcom-service';

export function registerGedcomRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  registerRoute(app, routes.previewGedcomImport, ({ actor, body }) =>
    previewGedcomImport(dependencies, actor.familyId, Buffer.from(body.fileBase64, 'base64')),
  );

  registerRoute(app, routes.importGedcom, ({ actor, body }) =>
    importGedcom(dependencies, actor, Buffer.from(body.fileBase64, 'base64')),
  );
}
