import { ApiError } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../../infrastructure/server-dependencies';
import { sendMediaFile } from '../../media/send-media-file';
import { getOrCreateStoryClip } from '../../stories/story-media-service';
import { findLinkedStoryDetails, QR_PAGE_PATH, resolveQrToken } from './qr-link-service';
import { QR_PAGE_CONTENT_SECURITY_POLICY, renderStoryPage, renderUnavailablePage } from './qr-page';

interface TokenRequest {
  Params: { token: string };
}

/** Both routes are public. The token is the only credential, and is checked on every request. */
export function registerQrPageRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  const { database, storage } = dependencies;

  app.get<TokenRequest>(
    `${QR_PAGE_PATH}/:token`,
    { schema: { hide: true } },
    async (request, reply) => {
      const { token } = request.params;
      const details = await findLinkedStoryDetails(database, token);
      return reply
        .status(details ? 200 : 404)
        .type('text/html; charset=utf-8')
        .header('content-security-policy', QR_PAGE_CONTENT_SECURITY_POLICY)
        .send(details ? renderStoryPage(details, `${token}/media`) : renderUnavailablePage());
    },
  );

  app.route<TokenRequest>({
    method: ['GET', 'HEAD'],
    url: `${QR_PAGE_PATH}/:token/media`,
    schema: { hide: true },
    handler: async (request, reply) => {
      const storyKey = await resolveQrToken(database, request.params.token);
      if (!storyKey) throw new ApiError('not_found', 'token names no active QR link');
      const clip = await getOrCreateStoryClip(dependencies, storyKey);
      return sendMediaFile(storage, clip, request, reply);
    },
  });
}
