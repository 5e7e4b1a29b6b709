import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { deleteExport, listExports, startExport } from './export-service';

export function registerExportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, routes.createArchiveExport, ({ actor }) =>
    startExport(dependencies, actor, { kind: 'archive' }),
  );

  registerRoute(app, routes.listExports, async ({ actor }) => ({
    exports: await listExports(dependencies, actor),
  }));

  registerRoute(app, routes.deleteExport, async ({ actor, params }) => {
    await deleteExport(database, actor, params.exportId);
    return {};
  });
}
