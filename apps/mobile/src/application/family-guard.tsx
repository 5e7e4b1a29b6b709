import { useQueryClient } from '@tanstack/react-query';
import { Redirect } from 'expo-router';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { hasErrorCode } from '../infrastructure/api/api-errors';
import { accountQueryKey, useAccountQuery } from '../infrastructure/session/account-queries';
import { FamilyContext } from '../infrastructure/session/family-context';
import { useSessionState } from '../infrastructure/session/session-context';
import { ErrorState, Screen, Skeleton, SkeletonGroup } from '../shared/components';

/** A removed member gets `not_found` for everything in the family. The account then omits it. */
function useAccountRefreshOnNotFound(): void {
  const queryClient = useQueryClient();
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (
          event.query.queryKey[0] === 'families' &&
          hasErrorCode(event.action.error, 'not_found')
        ) {
          void queryClient.invalidateQueries({ queryKey: accountQueryKey });
        }
      }),
    [queryClient],
  );
}

/** Provides the active family, or redirects a user who has none to /start. */
export function FamilyGuard({ children }: PropsWithChildren): ReactElement {
  const accountQuery = useAccountQuery();
  const activeFamilyId = useSessionState((state) => state.activeFamilyId);
  const families = accountQuery.data?.families;
  const family = families?.find(({ id }) => id === activeFamilyId) ?? families?.[0];
  useAccountRefreshOnNotFound();

  if (family) {
    // The key discards screen state that refers to the previous family.
    return (
      <FamilyContext key={family.id} value={family}>
        {children}
      </FamilyContext>
    );
  }
  if (families && !accountQuery.isFetching) return <Redirect href="/start" />;
  if (accountQuery.isError) {
    return (
      <Screen>
        <ErrorState error={accountQuery.error} onRetry={accountQuery.refetch} />
      </Screen>
    );
  }
  return (
    <Screen>
      <SkeletonGroup>
        <Skeleton width={160} height={16} />
        <Skeleton width={220} height={40} />
      </SkeletonGroup>
    </Screen>
  );
}
