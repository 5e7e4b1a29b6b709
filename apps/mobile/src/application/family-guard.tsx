import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useAccountQuery } from '../infrastructure/session/account-queries';
import { FamilyContext } from '../infrastructure/session/family-context';
import { useSessionState } from '../infrastructure/session/session-context';
import { ErrorState, Screen, Skeleton, SkeletonGroup } from '../shared/components';

/** Provides the active family, or sends a user who has none to create or join one. */
export function FamilyGuard({ children }: PropsWithChildren): ReactElement {
  const accountQuery = useAccountQuery();
  const activeFamilyId = useSessionState((state) => state.activeFamilyId);
  const families = accountQuery.data?.families;
  const family = families?.find(({ id }) => id === activeFamilyId) ?? families?.[0];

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
