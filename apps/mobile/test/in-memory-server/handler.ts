import {
  ApiError,
  type MembershipRole,
  type ParsedRouteInput,
  type RouteName,
  type RouteResponse,
  type Routes,
  type User,
} from '@oftentold/contracts';
import type { ServerState } from './state';

/** `actor` is undefined on a public route, and `role` on a route without `familyId`. */
export type HandlerInput<Name extends RouteName> = ParsedRouteInput<Routes[Name]> & {
  state: ServerState;
  actor: { userId: string; user: User; token: string; role: MembershipRole };
};

/** The response passes through the route's schema, which drops extra fields such as `familyId`. */
export type Handlers = {
  [Name in RouteName]?: (
    input: HandlerInput<Name>,
  ) => RouteResponse<Routes[Name]> | Promise<RouteResponse<Routes[Name]>>;
};

export interface RawRequest {
  method: string;
  path: string;
  /** Names are in lower case. */
  headers: Record<string, string>;
  data: unknown;
  /** Null without a valid session. */
  user: User | null;
}

export interface RawResponse {
  status: number;
  headers?: Record<string, string>;
  data?: unknown;
}

/** Serves a request that is not a JSON route. It returns null for a request that is not its own. */
export type RawHandler = (
  state: ServerState,
  request: RawRequest,
) => RawResponse | null | Promise<RawResponse | null>;

export function requireEntity<Entity extends { id: string; familyId: string }>(
  entities: Entity[],
  familyId: string,
  id: string,
): Entity {
  const entity = entities.find((entry) => entry.id === id && entry.familyId === familyId);
  if (!entity) throw new ApiError('not_found', `id ${id} is not in familyId ${familyId}`);
  return entity;
}
