import { routes } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import { registerRoute } from '../../infrastructure/http/register-route';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { signMedia } from '../media/media-urls';
import { getBook, listLinkedStories } from './book-service';
import { deleteStory, listDeletedStories, restoreStory } from './deleted-story-service';
import { getOrCreateStoryClip, getStoryMedia } from './story-media-service';
import { requireStory } from './story-repository';
import { getStory, reprocessStory } from './story-service';
import { updateStory } from './story-update-service';

export function registerStoryRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database } = dependencies;

  registerRoute(app, routes.getBook, ({ params }) => getBook(database, params));

  registerRoute(app, routes.getStory, ({ actor, params }) =>
    getStory(dependencies, actor, params.storyId),
  );

  registerRoute(app, routes.getStoryMedia, async ({ actor, params }) =>
    getStoryMedia(dependencies, actor.userId, await requireStory(database, params)),
  );

  registerRoute(app, routes.createStoryClip, async ({ actor, params }) =>
    signMedia(dependencies, actor.userId, await getOrCreateStoryClip(dependencies, params)),
  );

  registerRoute(app, routes.listLinkedStories, ({ params, query }) =>
    listLinkedStories(database, params, query.limit),
  );

  registerRoute(app, routes.updateStory, async ({ actor, params, body }) => {
    await updateStory(database, actor, params.storyId, body);
    return getStory(dependencies, actor, params.storyId);
  });

  registerRoute(app, routes.reprocessStory, async ({ actor, params }) => {
    await reprocessStory(database, params);
    return getStory(dependencies, actor, params.storyId);
  });

  registerRoute(app, routes.deleteStory, async ({ actor, params }) => {
    await deleteStory(dependencies, actor, params.storyId);
    return {};
  });

  registerRoute(app, routes.listDeletedStories, async ({ actor }) => ({
    stories: await listDeletedStories(database, actor),
  }));

  registerRoute(app, routes.restoreStory, async ({ actor, params }) => {
    await restoreStory(database, actor, params.storyId);
    return {};
  });
}
