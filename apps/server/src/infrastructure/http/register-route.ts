import {
  ApiError,
  errorResponseSchema,
  type ParsedRouteInput,
  type RouteDefinition,
  type RouteResponse,
} from '@oftentold/contracts';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../server-dependencies';
import { type MemberActor, requireMembership, requireUser, type UserActor } from './authorization';
import type { SerializedJson } from './serialized-json';

declare module 'fastify' {
  interface FastifyInstance {
    dependencies: ServerDependencies;
  }
  interface FastifyRequest {
    actor: UserActor | MemberActor | null;
  }
}

interface ActorByAccess {
  public: null;
  user: UserActor;
  member: MemberActor;
  owner: MemberActor;
}

export type RouteContext<Route extends RouteDefinition> = ParsedRouteInput<Route> & {
  actor: ActorByAccess[Route['access']];
  ipAddress: string;
};

async function authorizeRequest(
  request: FastifyRequest,
  { access }: RouteDefinition,
): Promise<FastifyRequest['actor']> {
  if (access === 'public') return null;

  const { dependencies } = request.server;
  const user = await requireUser(dependencies, request.headers.authorization);
  if (access === 'user') return user;

  const { familyId } = request.params as { familyId: string };
  const role = await requireMembership(dependencies.database, { userId: user.userId, familyId });
  if (access === 'owner' && role !== 'owner') {
    throw new ApiError(
      'not_permitted',
      `Route requires role owner, but the caller has role ${role}`,
    );
  }
  return { ...user, familyId, role };
}

/** Authorizes before the body is read, validates the request, and strips unknown response keys. */
export function registerRoute<Route extends RouteDefinition>(
  app: FastifyInstance,
  route: Route,
  handleRequest: (context: RouteContext<Route>) => Promise<RouteResponse<Route> | SerializedJson>,
): void {
  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes,
    schema: {
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ session: [] }],
      ...(route.params && { params: route.params }),
      ...(route.query && { querystring: route.query }),
      ...(route.body && { body: route.body }),
      response: { 200: route.response, default: errorResponseSchema },
    },
    onRequest: async (request) => {
      request.actor = await authorizeRequest(request, route);
    },
    handler: ({ params, query, body, actor, ip }) =>
      handleRequest({
        params,
        query,
        body,
        actor,
        ipAddress: ip,
      } as unknown as RouteContext<Route>),
  });
}
