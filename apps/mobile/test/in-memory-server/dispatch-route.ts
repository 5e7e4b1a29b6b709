import { ApiError, type RouteDefinition, type RouteName, routes } from '@oftentold/contracts';
import type { z } from 'zod';
import type { Handlers, RawRequest } from './handler';
import type { ServerState } from './state';

export interface RouteMatch {
  name: RouteName;
  params: Record<string, string>;
}

const routePatterns = (Object.keys(routes) as RouteName[]).map((name) => ({
  name,
  pattern: new RegExp(`^${routes[name].path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
}));

export function matchRoute({ method, path }: RawRequest): RouteMatch | null {
  for (const { name, pattern } of routePatterns) {
    const match = routes[name].method === method ? pattern.exec(path) : null;
    if (!match) continue;
    const entries = Object.entries(match.groups ?? {});
    const params = Object.fromEntries(
      entries.map(([key, text]) => [key, decodeURIComponent(text)]),
    );
    return { name, params };
  }
  return null;
}

function parseRequestPart(schema: z.ZodType | undefined, value: unknown) {
  const result = schema?.safeParse(value);
  if (result?.error) throw new ApiError('invalid_request', result.error.message);
  return result?.data;
}

function authorizeRequest(
  state: ServerState,
  route: RouteDefinition,
  { user, headers }: RawRequest,
  familyId: string | undefined,
) {
  if (route.access === 'public') return undefined;
  if (!user) throw new ApiError('unauthenticated', 'The request has no valid session token');

  const role = state.memberships.find(
    (membership) => membership.familyId === familyId && membership.userId === user.id,
  )?.role;
  if (route.access !== 'user' && !role) {
    throw new ApiError('not_found', `familyId ${familyId} was not found`);
  }
  if (route.access === 'owner' && role !== 'owner') {
    throw new ApiError('not_permitted', `${route.path} needs role owner`);
  }
  return { userId: user.id, user, token: headers.authorization.replace('Bearer ', ''), role };
}

export async function dispatchRoute(
  state: ServerState,
  handlers: Handlers,
  { name, params }: RouteMatch,
  request: RawRequest,
  query: Record<string, string>,
): Promise<unknown> {
  const route: RouteDefinition = routes[name];
  const actor = authorizeRequest(state, route, request, params.familyId);
  const handleRoute = handlers[name] as ((input: unknown) => unknown) | undefined;
  if (!handleRoute) throw new Error(`The in-memory server has no handler for route ${name}`);

  const response = await handleRoute({
    state,
    actor,
    params: parseRequestPart(route.params, params),
    query: parseRequestPart(route.query, query),
    body: parseRequestPart(route.body, request.data && JSON.parse(request.data as string)),
  });
  return route.response.parse(response);
}
