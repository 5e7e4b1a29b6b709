import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { ApiError, MAX_JSON_BODY_BYTES } from '@oftentold/contracts';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z, type ZodType } from 'zod';
import { sendErrorResponse } from '../infrastructure/http/error-handler';
import { SerializedJson } from '../infrastructure/http/serialized-json';
import { type ApiDependencies, registerRoutes } from './register-routes';

/** A socket that transfers nothing for this long is closed. */
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
/** With Node's default of 16 KiB, an upload pauses its socket after every read. */
const SOCKET_BUFFER_BYTES = 1024 * 1024;

/** Logs the route pattern and never the URL, which can hold a search text, a code or a signature. */
function registerRequestLog(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, durationMs },
      'Request',
    );
  });
}

/** Strips unknown keys. The type provider's serializer uses `encode`, which zod cannot compile. */
function createSerializer(schema: ZodType): (body: unknown) => string {
  let compiledSchema: ZodType | undefined;
  return (body) => {
    if (body instanceof SerializedJson) return body.text;
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(body));
  };
}

async function registerOpenApiDocument(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Oftentold API', version: '1.0.0' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** The caller can register further plugins and routes before it calls `listen`. */
export async function createServer(dependencies: ApiDependencies): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    http: { highWaterMark: SOCKET_BUFFER_BYTES },
    connectionTimeout: SOCKET_IDLE_TIMEOUT_MS,
    trustProxy: (_address, hopIndex) => hopIndex < dependencies.settings.trustedProxyCount,
    frameworkErrors: sendErrorResponse,
  });
  app.decorate('dependencies', dependencies);
  app.decorateRequest('actor', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler<ZodType>(({ schema }) => createSerializer(schema));
  app.setErrorHandler(sendErrorResponse);
  app.setNotFoundHandler((request) => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  app.addHook('onRequest', async (_request, reply) => {
    void reply.header('cache-control', 'no-store');
  });

  await app.register(helmet, { crossOriginResourcePolicy: { policy: 'same-site' } });
  await registerOpenApiDocument(app);
  registerRequestLog(app);
  registerRoutes(app, dependencies);
  return app;
}
