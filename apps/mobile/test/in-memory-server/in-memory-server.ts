import { ApiError, type RouteName } from '@oftentold/contracts';
import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { dispatchRoute, matchRoute } from './dispatch-route';
import type { Handlers, RawRequest, RawResponse } from './handler';
import { handlers as defaultHandlers, rawHandlers } from './handlers';
import { createServerState, type ServerState } from './state';

function readRequest(state: ServerState, config: InternalAxiosRequestConfig, url: URL): RawRequest {
  const headerEntries = Object.entries(config.headers.toJSON(true));
  const headers = Object.fromEntries(
    headerEntries.map(([name, value]) => [name.toLowerCase(), String(value)]),
  );
  const userId = state.userIdsByToken.get(headers.authorization?.replace('Bearer ', ''));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    headers,
    data: config.data,
    user: state.users.find(({ id }) => id === userId) ?? null,
  };
}

/** The API's routes behind an axios adapter. The contract suite holds it to the real server. */
export function createInMemoryServer() {
  const state = createServerState();
  /** A test assigns to a route's entry to make it fail, wait or answer differently. */
  const handlers: Handlers = { ...defaultHandlers };
  const calledRouteNames: RouteName[] = [];

  async function handleRequest(request: RawRequest, url: URL): Promise<RawResponse> {
    const match = matchRoute(request);
    if (match) {
      calledRouteNames.push(match.name);
      const query = Object.fromEntries(url.searchParams);
      const response = await dispatchRoute(state, handlers, match, request, query);
      return { status: 200, data: JSON.stringify(response) };
    }
    for (const handleRawRequest of rawHandlers) {
      const response = await handleRawRequest(state, request);
      if (response) return response;
    }
    throw new ApiError('not_found', `No route matches ${request.method} ${request.path}`);
  }

  const adapter: AxiosAdapter = async (config) => {
    const url = new URL(axios.getUri(config));
    const { status, headers, data } = await handleRequest(
      readRequest(state, config, url),
      url,
    ).catch((error): RawResponse => {
      if (!(error instanceof ApiError)) throw error;
      const { code, message, details } = error;
      return { status: error.status, data: JSON.stringify({ code, message, details }) };
    });

    const response = { status, statusText: '', headers: headers ?? {}, data, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };

  return { state, handlers, calledRouteNames, adapter };
}
