import {
  ApiError,
  buildRoutePath,
  type ErrorCode,
  errorResponseSchema,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@oftentold/contracts';

export interface RawRouteInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface TestClient {
  /** Resolves to the validated response, or rejects with an `ApiError`. */
  callRoute<Route extends RouteDefinition>(
    route: Route,
    input: RouteInput<Route>,
  ): Promise<RouteResponse<Route>>;
  /** Sends any input, also an invalid one, and resolves to the HTTP response. */
  sendRequest(
    route: Pick<RouteDefinition, 'method' | 'path'>,
    input?: RawRouteInput,
  ): Promise<Response>;
}

export function createTestClient(baseUrl: string, token?: string): TestClient {
  const sendRequest: TestClient['sendRequest'] = (route, { params, query = {}, body } = {}) => {
    const url = new URL(buildRoutePath(route.path, params), baseUrl);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) url.searchParams.set(name, String(value));
    }
    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (body !== undefined) headers.set('content-type', 'application/json');
    return fetch(url, { method: route.method, headers, body: JSON.stringify(body) });
  };

  return {
    sendRequest,
    async callRoute<Route extends RouteDefinition>(route: Route, input: RouteInput<Route>) {
      const response = await sendRequest(route, input as RawRouteInput);
      const responseBody: unknown = await response.json();
      if (response.ok) return route.response.parse(responseBody) as RouteResponse<Route>;
      const { code, message, details } = errorResponseSchema.parse(responseBody);
      throw new ApiError(code as ErrorCode, message, details);
    },
  };
}
