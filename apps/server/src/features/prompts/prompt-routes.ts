import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { getGaps } from './gap-service';
import { getLibraryProgress } from './prompt-repository';
import { dismissPrompt, getPromptInbox, listPersonPrompts, restorePrompt } from './prompt-service';
import { askQuestion, requestRecording, requestStoryVersion } from './question-service';

export function registerPromptRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, routes.getPromptInbox, ({ actor }) => getPromptInbox(dependencies, actor));

  registerRoute(app, routes.listPersonPrompts, async ({ actor, params }) => ({
    prompts: await listPersonPrompts(database, actor, params.personId),
  }));

  registerRoute(app, routes.getLibraryProgress, ({ actor }) => getLibraryProgress(database, actor));

  registerRoute(app, routes.getGaps, ({ params }) => getGaps(dependencies, params));

  registerRoute(app, routes.dismissPrompt, async ({ actor, params }) => {
    await dismissPrompt(dependencies, actor, params.promptId);
    return {};
  });

  registerRoute(app, routes.restorePrompt, async ({ actor, params }) => {
    await restorePrompt(dependencies, actor, params.promptId);
    return {};
  });

  registerRoute(app, routes.askQuestion, async ({ actor, body }) => ({
    promptId: await askQuestion(dependencies, actor, body),
  }));

  registerRoute(app, routes.requestStoryVersion, async ({ actor, params, body }) => ({
    promptId: await requestStoryVersion(dependencies, actor, { ...body, storyId: params.storyId }),
  }));

  registerRoute(app, routes.requestRecording, ({ actor, body }) =>
    requestRecording(dependencies, actor, body),
  );
}
