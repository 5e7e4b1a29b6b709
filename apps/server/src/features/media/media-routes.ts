import { idSchema } from '@oftentold/contracts';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { ServerDependencies } from '../../infrastructure/server-dependencies';
import { requireGrantedMediaFile } from './media-service';
import { sendMediaFile } from './send-media-file';

export function registerMediaRoutes(app: FastifyInstance, dependencies: ServerDependencies): void {
  app.withTypeProvider<ZodTypeProvider>().route({
    method: ['GET', 'HEAD'],
    url: '/files/:mediaFileId',
    schema: {
      summary: 'Read a media file, or a byte range of it, through a signed URL',
      security: [],
      params: z.object({ mediaFileId: idSchema }),
      querystring: z.object({
        user: idSchema,
        expires: z.coerce.number().int(),
        signature: z.string(),
      }),
    },
    handler: async (request, reply) => {
      const { user, expires, signature } = request.query;
      const grant = {
        mediaFileId: request.params.mediaFileId,
        userId: user,
        expiresAtSec: expires,
      };
      const file = await requireGrantedMediaFile(dependencies, grant, signature);
      return sendMediaFile(dependencies.storage, file, request, reply);
    },
  });
}
