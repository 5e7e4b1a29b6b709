import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getPrintSummary, startBookExport } from './book/book-service';
import { deleteExport, listExports, startExport } from './export-service';
import { revokeQrLinks } from './qr-links/qr-link-service';
import { registerQrPageRoutes } from './qr-links/qr-page-routes';

export function registerExportRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;
  registerQrPageRoutes(app, dependencies);

  registerRoute(app, routes.createBookExport, ({ actor, params, body }) =>
    startBookExport(dependencies, actor, params.personId, body),
  );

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

  registerRoute(app, routes.getPrintSummary, ({ actor, params }) =>
    getPrintSummary(database, actor, params.personId),
  );

  registerRoute(app, routes.revokeQrLinks, async ({ actor, params }) => {
    await revokeQrLinks(database, actor, params.personId);
    return {};
  });
}
