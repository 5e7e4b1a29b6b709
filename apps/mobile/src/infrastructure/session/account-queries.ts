import { type Account, routes } from '@oftentold/contracts';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../api/api-context';

export const accountQueryKey = ['account'] as const;

export function useAccountQuery(): UseQueryResult<Account> {
  const { callRoute } = useApi();
  return useQuery({ queryKey: accountQueryKey, queryFn: () => callRoute(routes.getAccount) });
}
