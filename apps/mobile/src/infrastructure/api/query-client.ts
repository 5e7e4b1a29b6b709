import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { onlineManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { KeyValueStorage } from '../platform/core-services';
import { hasErrorCode, isTransientError } from './api-errors';

const STALE_TIME_MS = 15_000;
const MAX_RETRY_COUNT = 1;
const STORAGE_KEY_PREFIX = 'query';

interface QueryPersistence {
  storage: KeyValueStorage;
  /** Entries of another version are discarded, because a response's shape can change. */
  version: string;
}

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && onlineManager.isOnline() && isTransientError(error);
}

function isPersistedQuery(query: { meta?: Record<string, unknown> }): boolean {
  return query.meta?.isPersisted !== false;
}

/** Each query is stored under its own key, and is read back when a screen first uses it. */
export function createQueryClient({ storage, version }: QueryPersistence): QueryClient {
  const persister = createQueryPersister({
    storage,
    buster: version,
    prefix: STORAGE_KEY_PREFIX,
    maxAge: Infinity,
    refetchOnRestore: 'always',
    filters: { predicate: isPersistedQuery },
  });

  const queryCache = new QueryCache({
    onError(error, query) {
      // The resource was deleted or the user left its family, so the last copy must not be shown.
      if (!hasErrorCode(error, 'not_found')) return;
      query.setState({ data: undefined });
      void storage.removeItem(`${STORAGE_KEY_PREFIX}-${query.queryHash}`);
    },
  });

  // The persister stores fetched data only. This also stores the result of setQueryData.
  queryCache.subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    if (event.action.manual && isPersistedQuery(event.query)) {
      void persister.persistQuery(event.query);
    }
  });

  // With networkMode 'always' an offline request fails visibly instead of waiting unseen.
  return new QueryClient({
    queryCache,
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
        retry: shouldRetryQuery,
        persister: persister.persisterFn,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
