import type { ReactElement } from 'react';
import { ErrorState } from './error-state';

interface QueryFallbackProps {
  query: { error: unknown; refetch: () => unknown };
  skeleton: ReactElement;
}

/** Renders a query that has no data: `ErrorState` after a failure, and `skeleton` until then. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  return query.error ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
