import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { applyNameCorrection } from './name-correction-service';
import { splitStory } from './split-story-service';
import {
  listTranscriptRevisions,
  requireRevision,
  restoreTranscriptRevision,
  updateTranscript,
} from './transcript-service';

export function registerTranscriptRoutes(
  app: FastifyInstance,
  { database }: ServerDependencies,
): void {
  registerRoute(app, routes.updateTranscript, ({ actor, params, body }) =>
    updateTranscript(database, actor, params.storyId, body),
  );

  registerRoute(app, routes.listTranscriptRevisions, async ({ params }) => ({
    revisions: await listTranscriptRevisions(database, params),
  }));

  registerRoute(app, routes.getTranscriptRevision, ({ params }) =>
    requireRevision(database, params),
  );

  registerRoute(app, routes.restoreTranscriptRevision, async ({ params }) => {
    await restoreTranscriptRevision(database, params);
    return {};
  });

  registerRoute(app, routes.applyNameCorrection, async ({ actor, body }) => ({
    correctedStoryCount: await applyNameCorrection(database, actor, body),
  }));

  registerRoute(app, routes.splitStory, async ({ params, body }) => ({
    newStoryId: await splitStory(database, params, body),
  }));
}
