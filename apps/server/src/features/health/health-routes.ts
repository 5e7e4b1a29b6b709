import { ApiError } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';

export function registerHealthRoutes(
  app: FastifyInstance,
  { database, storage, logger }: ServerDependencies,
): void {
  app.get(
    '/health',
    { schema: { summary: 'Answer while the process runs', security: [] } },
    () => ({ status: 'ok' }),
  );

  app.get(
    '/ready',
    { schema: { summary: 'Check the database and the media storage', security: [] } },
    async () => {
      try {
        await Promise.all([sql`select 1`.execute(database), storage.requireAccess()]);
      } catch (error) {
        logger.warn({ err: error }, 'Readiness check failed');
        throw new ApiError(
          'service_unavailable',
          'The database or the media storage is unreachable',
        );
      }
      return { status: 'ok' };
    },
  );
}
