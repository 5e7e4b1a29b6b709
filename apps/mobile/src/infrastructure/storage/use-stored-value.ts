import { useQuery, useQueryClient } from '@tanstack/react-query';
import { reportError } from '../monitoring/monitoring';
import { useServices } from '../platform/services-context';

interface StoredValue {
  /** Undefined while it is being read, and null when nothing readable is stored. */
  value: string | null | undefined;
  setValue(value: string): void;
}

/** A preference in `keyValueStorage`. Every component that uses `key` sees each change. */
export function useStoredValue(key: string): StoredValue {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  const queryKey = ['stored-values', key];
  const query = useQuery({
    queryKey,
    queryFn: () => keyValueStorage.getItem(key),
    staleTime: 'static',
    meta: { isPersisted: false },
  });

  return {
    value: query.isError ? null : query.data,
    setValue(value) {
      queryClient.setQueryData(queryKey, value);
      keyValueStorage.setItem(key, value).catch(reportError);
    },
  };
}
