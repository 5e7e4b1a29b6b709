import { createContext } from 'react';
import { useRequiredContext } from '../use-required-context';
import type { ApiClient } from './api-client';

export const ApiContext = createContext<ApiClient | null>(null);

/** Returns the client of the current session. Its identity changes on sign-in and sign-out. */
export function useApi(): ApiClient {
  return useRequiredContext(ApiContext, 'ApiContext');
}
