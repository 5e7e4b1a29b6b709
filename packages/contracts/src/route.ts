import type { z } from 'zod';

/**
 * `public` needs no session and `user` needs one. `member` and `owner` also need that role in the
 * family named by the `familyId` path parameter.
 */
export type RouteAccess = 'public' | 'user' | 'member' | 'owner';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  access: RouteAccess;
  summary: string;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  response: z.ZodType;
  /** Defaults to `MAX_JSON_BODY_BYTES`. */
  maxBodyBytes?: number;
}

type RequestPart = 'params' | 'query' | 'body';

/** The request that a client sends. It has one key per schema that the route defines. */
export type RouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.input<Route[Part]>;
};

/** The request after validation, as a handler receives it. */
export type ParsedRouteInput<Route extends RouteDefinition> = {
  [Part in RequestPart & keyof Route]: z.output<Route[Part]>;
};

export type RouteResponse<Route extends RouteDefinition> = z.output<Route['response']>;

export function defineRoute<const Route extends RouteDefinition>(route: Route): Route {
  return route;
}

/** Replaces each `:name` in `path` with the URL-encoded value of `params[name]`. */
export function buildRoutePath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
