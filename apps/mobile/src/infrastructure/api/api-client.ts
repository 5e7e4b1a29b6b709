import {
  buildRoutePath,
  type RouteDefinition,
  type RouteInput,
  type RouteResponse,
} from '@oftentold/contracts';
import axios, { type AxiosAdapter, type AxiosInstance } from 'axios';
import { convertHttpError } from './api-errors';

const REQUEST_TIMEOUT_MS = 20_000;

interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

/** `input` is optional for a route that has no params, query or body. */
type CallArguments<Route extends RouteDefinition> = keyof RouteInput<Route> extends never
  ? [input?: RouteInput<Route>, options?: CallOptions]
  : [input: RouteInput<Route>, options?: CallOptions];

interface RequestParts {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

export interface ApiClient {
  /** Resolves to the validated response. Rejects with `ApiError` or `UnreachableError`. */
  callRoute: <Route extends RouteDefinition>(
    route: Route,
    ...callArguments: CallArguments<Route>
  ) => Promise<RouteResponse<Route>>;
  /** Converts a signed URL, which is relative to the API, to an absolute URL. */
  resolveMediaUrl: (relativeUrl: string) => string;
  /** For requests that are not JSON routes. It rejects with axios's own errors. */
  http: AxiosInstance;
}

interface ApiClientOptions {
  baseUrl: string;
  adapter: AxiosAdapter;
  /** A client keeps one token for life, so work started by one user never runs as another. */
  token?: string;
  onUnauthenticated?: () => void;
}

function createHttpClient(options: ApiClientOptions): AxiosInstance {
  const http = axios.create({
    baseURL: options.baseUrl,
    adapter: options.adapter,
    timeout: REQUEST_TIMEOUT_MS,
    headers: options.token ? { Authorization: `Bearer ${options.token}` } : {},
  });
  http.interceptors.response.use(undefined, (error: unknown) => {
    if (axios.isAxiosError(error) && error.response?.status === 401) options.onUnauthenticated?.();
    throw error;
  });
  return http;
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  const http = createHttpClient(options);

  async function callRoute<Route extends RouteDefinition>(
    route: Route,
    ...[input, callOptions]: CallArguments<Route>
  ): Promise<RouteResponse<Route>> {
    const { params, query, body } = (input ?? {}) as RequestParts;
    try {
      const response = await http.request({
        method: route.method,
        url: buildRoutePath(route.path, params),
        params: query,
        data: body,
        // Without a body axios labels a POST as a form, which the server refuses.
        headers: body === undefined ? { 'Content-Type': false } : {},
        signal: callOptions?.signal,
        timeout: callOptions?.timeoutMs,
      });
      return route.response.parse(response.data) as RouteResponse<Route>;
    } catch (error) {
      if (axios.isCancel(error)) throw error;
      throw axios.isAxiosError(error) ? convertHttpError(error) : error;
    }
  }

  return { callRoute, resolveMediaUrl: (relativeUrl) => options.baseUrl + relativeUrl, http };
}
