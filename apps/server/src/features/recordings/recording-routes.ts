import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { saveRecording } from './recording-service';

export function registerRecordingRoutes(
  app: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  registerRoute(app, routes.saveRecording, ({ actor, body }) =>
    saveRecording(dependencies, actor, body),
  );
}
